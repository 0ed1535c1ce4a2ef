import gc
import os

import django
from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.signals import request_started
from django.db import close_old_connections, reset_queries
from django.urls import path

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

# Django must be set up before the modules below import models.
django.setup(set_prefix=False)

from core.asgi_handler import SynchronousASGIHandler  # noqa: E402
from core.body_limit import BodyLimitMiddleware  # noqa: E402
from live.consumers import LiveConsumer  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(SynchronousASGIHandler()),
        "websocket": URLRouter([path("live", LiveConsumer.as_asgi())]),  # type: ignore[list-item, arg-type]
    }
)

# These receivers cost a thread switch and have nothing to do: no query log is kept, and
# `request_finished` has already returned the thread's connection to the pool.
request_started.disconnect(close_old_connections)
request_started.disconnect(reset_queries)

# A route allocates thousands of short-lived tuples, which reference counting frees. At the default
# threshold of 700, the cycle collector scans them several times in each request.
gc.set_threshold(20_000)
