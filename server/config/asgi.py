import gc
import os

import django
from asgiref.sync import sync_to_async
from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.handlers.asgi import ASGIHandler
from django.http import HttpRequest, HttpResponseBase
from django.urls import path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# Django must be set up before the modules below import models.
django.setup(set_prefix=False)

from core.body_limit import BodyLimitMiddleware  # noqa: E402
from live.consumers import LiveConsumer  # noqa: E402


class SynchronousASGIHandler(ASGIHandler):
    """Run the middleware, the view and the renderer in one call on the request's thread.

    All of them are synchronous. `ASGIHandler` switches threads for each one separately.
    """

    def load_middleware(self, is_async: bool = False) -> None:
        super().load_middleware(is_async=False)

    async def get_response_async(self, request: HttpRequest) -> HttpResponseBase:
        return await sync_to_async(self.get_response)(request)


application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(SynchronousASGIHandler()),
        "websocket": URLRouter([path("live", LiveConsumer.as_asgi())]),  # type: ignore[list-item, arg-type]
    }
)

# A route allocates thousands of short-lived tuples, which reference counting frees. At the default
# threshold of 700, the cycle collector scans them several times in each request.
gc.set_threshold(20_000)
