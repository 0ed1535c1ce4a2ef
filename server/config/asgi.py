import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# Django must be set up before the modules below import models.
django_application = get_asgi_application()

from core.body_limit import BodyLimitMiddleware  # noqa: E402
from live.consumers import LiveConsumer  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(django_application),
        "websocket": URLRouter([path("live", LiveConsumer.as_asgi())]),  # type: ignore[list-item, arg-type]
    }
)
