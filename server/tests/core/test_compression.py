import gzip

from django.http import HttpResponse

from core.compression import compress_response

CONTENT = b"campground " * 100
view = compress_response(lambda request: HttpResponse(CONTENT))


def test_response_is_gzipped_for_a_client_that_accepts_it(rf):
    response = view(rf.get("/", headers={"Accept-Encoding": "br, gzip"}))

    assert response["Content-Encoding"] == "gzip"
    assert gzip.decompress(response.content) == CONTENT


def test_response_is_unchanged_for_other_clients(rf):
    assert view(rf.get("/")).content == CONTENT
