from typing import Any

from django.db.models import Model
from django.utils.decorators import method_decorator
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response

from core.compression import compress_response


@method_decorator(compress_response, name="dispatch")
class ColumnListView[Row: Model](ListAPIView[Row]):
    # For a long list whose serializer only renames columns or annotations. Rows go from the query
    # to the renderer without model instances or serializer fields, which take most of the time.
    # A docstring would become the description of each subclass's operations.

    def list(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        fields = self.get_serializer().fields  # type: ignore[attr-defined]
        columns = {name: field.source for name, field in fields.items()}
        queryset = self.get_queryset()
        ordering = self.paginator.get_ordering(request, queryset, self)  # type: ignore[union-attr]
        cursor_column = ordering[0].removeprefix("-")
        page: Any = self.paginate_queryset(queryset.values(*{*columns.values(), cursor_column}))
        return self.get_paginated_response(
            [{name: row[column] for name, column in columns.items()} for row in page]
        )
