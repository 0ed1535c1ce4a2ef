from collections.abc import Mapping
from typing import Any

from rest_framework import exceptions


class ApiError(exceptions.APIException):
    """An error with a machine-readable `code`. `extra` adds properties to the response body."""

    def __init__(
        self, status_code: int, code: str, detail: str, extra: Mapping[str, Any] | None = None
    ) -> None:
        super().__init__(detail, code)
        self.status_code = status_code
        self.code = code
        self.extra = extra or {}
