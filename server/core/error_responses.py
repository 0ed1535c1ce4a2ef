"""The API's error body: `{code, detail, fieldErrors?}`."""

import logging
from collections.abc import Iterator
from typing import Any

from django.db import OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.views import exception_handler

from core.errors import ApiError

logger = logging.getLogger(__name__)


def flatten_field_errors(detail: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, str]]:
    """Yield (dotted field path, message) pairs, such as ("stops.0.lat", "...")."""
    if isinstance(detail, dict):
        for key, value in detail.items():
            yield from flatten_field_errors(value, (*path, str(key)))
    elif isinstance(detail, list):
        for index, item in enumerate(detail):
            item_path = path if isinstance(item, str) else (*path, str(index))
            yield from flatten_field_errors(item, item_path)
    else:
        yield ".".join(path) or "non_field_errors", str(detail)


def build_error_body(error: exceptions.APIException) -> dict[str, Any]:
    if isinstance(error, exceptions.ValidationError):
        field_errors: dict[str, list[str]] = {}
        for field, message in flatten_field_errors(error.detail):
            field_errors.setdefault(field, []).append(message)
        detail = " ".join(f"{field}: {messages[0]}" for field, messages in field_errors.items())
        return {"code": "invalid", "detail": detail, "fieldErrors": field_errors}
    body = {"code": getattr(error.detail, "code", error.default_code), "detail": str(error.detail)}
    return {**body, **error.extra} if isinstance(error, ApiError) else body


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, Http404):
        error = exceptions.NotFound()
    elif isinstance(error, OperationalError):
        logger.error("Database operation failed: %s", type(error.__cause__).__name__)
        error = ApiError(503, "database_unavailable", "The database is unavailable.")
    response = exception_handler(error, context)
    if response is not None and isinstance(error, exceptions.APIException):
        response.data = build_error_body(error)
    return response


def render_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "bad_request", "detail": "The request is malformed."}, status=400)


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "not_found", "detail": "Not found."}, status=404)


def render_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"code": "server_error", "detail": "Internal server error."}, status=500)
