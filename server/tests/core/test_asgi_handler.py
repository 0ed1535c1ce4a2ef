import asyncio
import threading

import httpx
import pytest
from django.http import HttpResponse
from django.urls import path

from core.asgi_handler import SynchronousASGIHandler

barrier = threading.Barrier(2)
urlpatterns = [
    path("thread", lambda request: HttpResponse(threading.current_thread().name)),
    path("barrier", lambda request: HttpResponse(barrier.wait(timeout=30))),
]
pytestmark = [pytest.mark.urls(__name__), pytest.mark.django_db]


@pytest.fixture
def asgi_client():
    transport = httpx.ASGITransport(SynchronousASGIHandler())
    return httpx.AsyncClient(transport=transport, base_url="http://testserver")


async def test_successive_requests_share_a_thread(asgi_client):
    first_response = await asgi_client.get("/thread")
    second_response = await asgi_client.get("/thread")

    assert first_response.text == second_response.text


async def test_concurrent_requests_run_at_the_same_time(asgi_client):
    responses = await asyncio.gather(asgi_client.get("/barrier"), asgi_client.get("/barrier"))

    assert [response.status_code for response in responses] == [200, 200]
