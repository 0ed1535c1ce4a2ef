from typing import Any

from django.http import JsonResponse

# Parsed JSON can take 80 times its size in memory. The largest valid body is under 100 KiB.
MAX_JSON_BODY_BYTES = 256 * 1024
MAX_UPLOAD_BODY_BYTES = 16 * 1024 * 1024


class BodyLimitMiddleware:
    """Refuse an oversized body from its headers. Django reads a body whole before any view."""

    def __init__(self, application: Any) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Any, send: Any) -> None:
        refusal = find_refusal(dict(scope["headers"]))
        if refusal is None:
            await self.application(scope, receive, send)
            return
        headers = [(b"content-type", b"application/json"), (b"connection", b"close")]
        await send(
            {"type": "http.response.start", "status": refusal.status_code, "headers": headers}
        )
        await send({"type": "http.response.body", "body": refusal.content})


def find_refusal(headers: dict[bytes, bytes]) -> JsonResponse | None:
    is_upload = headers.get(b"content-type", b"").startswith(b"multipart/form-data")
    limit = MAX_UPLOAD_BODY_BYTES if is_upload else MAX_JSON_BODY_BYTES
    if b"transfer-encoding" in headers:
        detail = "A request body needs a Content-Length header."
        return JsonResponse({"code": "length_required", "detail": detail}, status=411)
    if int(headers.get(b"content-length", 0)) > limit:
        detail = f"This request's body may have {limit} bytes at most."
        return JsonResponse({"code": "body_too_large", "detail": detail}, status=413)
    return None
