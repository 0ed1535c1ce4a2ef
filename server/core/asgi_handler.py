from concurrent.futures import ThreadPoolExecutor
from typing import Any

from asgiref.sync import ThreadSensitiveContext, sync_to_async
from django.core.handlers.asgi import ASGIHandler
from django.http import HttpRequest, HttpResponseBase

MAX_IDLE_THREAD_COUNT = 16


class SynchronousASGIHandler(ASGIHandler):
    """Run the middleware, the view and the renderer in one call on a reused thread.

    All of them are synchronous. `ASGIHandler` switches threads for each one separately, and
    starts a thread, with its own database wrapper, for each request.
    """

    def __init__(self) -> None:
        super().__init__()
        self.idle_executors: list[ThreadPoolExecutor] = []

    def load_middleware(self, is_async: bool = False) -> None:
        super().load_middleware(is_async=False)

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        executor = self.idle_executors.pop() if self.idle_executors else ThreadPoolExecutor(1)
        async with ThreadSensitiveContext(executor=executor):
            await super().__call__(scope, receive, send)
        # After an exception the thread may still be busy, so its executor is left to be collected.
        if len(self.idle_executors) < MAX_IDLE_THREAD_COUNT:
            self.idle_executors.append(executor)

    async def get_response_async(self, request: HttpRequest) -> HttpResponseBase:
        return await sync_to_async(self.get_response)(request)
