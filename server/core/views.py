from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.conf import settings
from django.db import DatabaseError, connection
from django.http import FileResponse, HttpRequest, HttpResponse, HttpResponseBase, JsonResponse
from django.views.static import serve
from redis import RedisError

from core.region_directory import find_region_directory


def get_health(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"status": "ok"})


def get_readiness(request: HttpRequest) -> JsonResponse:
    checks = {
        "database": is_database_reachable(),
        "channelLayer": is_channel_layer_reachable(),
        "region": find_region_directory() is not None,
    }
    return JsonResponse(checks, status=200 if all(checks.values()) else 503)


def is_database_reachable() -> bool:
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except DatabaseError:
        return False
    return True


def is_channel_layer_reachable() -> bool:
    channel_layer = get_channel_layer()
    assert channel_layer is not None
    try:
        async_to_sync(channel_layer.group_send)("readiness", {"type": "readiness"})
    except (RedisError, OSError):
        return False
    return True


def serve_planner(request: HttpRequest, path: str = "") -> HttpResponseBase:
    """Serve the planner's build. Vite puts a content hash in every name under `assets/`."""
    response: HttpResponseBase = serve(
        request, path or "index.html", str(settings.PLANNER_DIRECTORY)
    )
    if isinstance(response, FileResponse):
        # Under ASGI, Django warns about a file response and then reads it whole anyway.
        with response.file_to_stream as file:  # type: ignore[union-attr]
            response = HttpResponse(file.read(), headers=response.headers)
    is_hashed = path.startswith("assets/")
    response["Cache-Control"] = "public, max-age=31536000, immutable" if is_hashed else "no-cache"
    return response
