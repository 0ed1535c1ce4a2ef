import httpx
import pytest

from config.asgi import application

KIB = 1024
MIB = 1024 * KIB


async def send_headers(headers):
    """Send a request that the view answers with 405."""
    async with httpx.AsyncClient(transport=httpx.ASGITransport(application)) as client:
        return await client.put("http://testserver/auth/code", headers=headers)


def post_raw(client, body):
    return client.post("/rvs", body, content_type="application/json")


@pytest.mark.parametrize("body", [b"{", b"[" * 100_000, b'{"name": "\xff"}', b'{"a": NaN}'])
def test_malformed_json_is_a_400(client, body):
    response = post_raw(client, body)

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")


@pytest.mark.parametrize("field", ["name", "type", "heightM", "towing", "id"])
def test_deepest_json_that_parses_is_a_field_error(client, field):
    body = f'{{"{field}": {"[" * 1023}{"]" * 1023}}}'

    assert field in post_raw(client, body).json()["fieldErrors"]


def test_unknown_path_has_the_error_shape(client):
    assert client.get("/missing").json() == {"code": "not_found", "detail": "Not found."}


@pytest.mark.parametrize(
    ("content_type", "byte_count", "expected_status"),
    [
        ("application/json", 256 * KIB, 405),
        ("application/json", 256 * KIB + 1, 413),
        ("multipart/form-data; boundary=x", 16 * MIB, 405),
        ("multipart/form-data; boundary=x", 16 * MIB + 1, 413),
    ],
)
async def test_size_is_judged_from_the_headers(db, content_type, byte_count, expected_status):
    headers = {"Content-Type": content_type, "Content-Length": str(byte_count)}

    assert (await send_headers(headers)).status_code == expected_status


async def test_body_of_unknown_size_is_refused():
    assert (await send_headers({"Transfer-Encoding": "chunked"})).status_code == 411
