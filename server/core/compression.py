"""Gzip for large JSON views. zlib-ng takes half the time of Django's decorator."""

from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.middleware.gzip import re_accepts_gzip
from django.utils.cache import patch_vary_headers
from django.utils.decorators import decorator_from_middleware
from django.utils.deprecation import MiddlewareMixin
from zlib_ng import zlib_ng

COMPRESSION_LEVEL = 6
GZIP_WINDOW_BITS = 31
MIN_COMPRESSED_BYTES = 200


class CompressionMiddleware(MiddlewareMixin):
    def process_response(
        self, request: HttpRequest, response: HttpResponseBase
    ) -> HttpResponseBase:
        if not isinstance(response, HttpResponse) or len(response.content) < MIN_COMPRESSED_BYTES:
            return response
        patch_vary_headers(response, ["Accept-Encoding"])
        if re_accepts_gzip.search(request.headers.get("Accept-Encoding", "")):
            response.content = zlib_ng.compress(
                response.content, COMPRESSION_LEVEL, GZIP_WINDOW_BITS
            )
            response["Content-Encoding"] = "gzip"
        return response


compress_response = decorator_from_middleware(CompressionMiddleware)
