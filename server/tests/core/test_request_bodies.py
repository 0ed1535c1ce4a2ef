import httpx
import pytest

from config.asgi import application


def post_raw(client, body):
    return client.post("/rvs", body, content_type="application/json")


@pytest.mark.parametrize("body", [b"{", b"[" * 100_000, b'{"name": "\xff"}', b'{"a": NaN}'])
def test_malformed_json_is_a_400(client, body):
    response = post_raw(client, body)

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")


def test_json_over_the_limit_is_a_413(client, settings):
    assert post_raw(client, b" " * (settings.MAX_JSON_BODY_BYTES + 1)).status_code == 413


def test_unknown_path_has_the_error_shape(client):
    assert client.get("/missing").json() == {"code": "not_found", "detail": "Not found."}


async def test_oversized_request_is_refused_from_its_headers(settings):
    headers = {"Content-Length": str(settings.MAX_REQUEST_BODY_BYTES + 1)}
    async with httpx.AsyncClient(transport=httpx.ASGITransport(application)) as client:
        response = await client.post("http://testserver/rvs", headers=headers)

    assert response.status_code == 413
