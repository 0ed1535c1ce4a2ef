from typing import Any

from rest_framework.request import Request

from core.pagination import ResultsPagination


class OldestFirstPagination(ResultsPagination):
    page_size = 20
    ordering = "created_at"


class QueuePagination(OldestFirstPagination):
    """Open items wait their turn. Decided ones are looked up, usually soon after the decision."""

    def get_ordering(self, request: Request, queryset: Any, view: Any) -> tuple[str, ...]:
        is_open = request.query_params.get("state", "open") == "open"
        return ("created_at",) if is_open else ("-created_at",)


class LatestChangePagination(OldestFirstPagination):
    ordering = "-data_changed_at"


class LatestAlertPagination(OldestFirstPagination):
    ordering = "-starts_at"
