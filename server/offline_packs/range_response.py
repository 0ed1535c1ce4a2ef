"""Serves a local file by HTTP range request, in bounded memory."""

from collections.abc import AsyncIterator
from pathlib import Path

from asgiref.sync import sync_to_async
from django.http import HttpResponse, HttpResponseBase, StreamingHttpResponse
from rest_framework.request import Request
from werkzeug.http import parse_range_header

READ_SIZE_BYTES = 256 * 1024


def create_range_response(request: Request, path: Path, etag: str) -> HttpResponseBase:
    size = path.stat().st_size
    headers = {"ETag": etag, "Accept-Ranges": "bytes", "Cache-Control": "private, no-store"}
    requested_range = parse_range_header(request.headers.get("Range"))
    start, end, status = 0, size, 200
    if requested_range and request.headers.get("If-Range", etag) == etag:
        bounds = requested_range.range_for_length(size)
        if bounds is None:
            return HttpResponse(status=416, headers={"Content-Range": f"bytes */{size}"})
        (start, end), status = bounds, 206
        headers["Content-Range"] = f"bytes {start}-{end - 1}/{size}"
    return StreamingHttpResponse(
        _stream_file(path, start, end),
        status=status,
        content_type="application/octet-stream",
        headers={**headers, "Content-Length": str(end - start)},
    )


async def _stream_file(path: Path, start: int, end: int) -> AsyncIterator[bytes]:
    """Under ASGI, Django reads a synchronous iterator into memory whole."""
    with path.open("rb") as file:
        file.seek(start)
        for offset in range(start, end, READ_SIZE_BYTES):
            yield await sync_to_async(file.read)(min(READ_SIZE_BYTES, end - offset))
