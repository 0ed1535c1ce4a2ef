import gzip

import pytest

SEDONA_TILE_PATH = "/tiles/14/3105/6496"


def test_tile_is_served_gzipped_and_cacheable(anonymous_client, current_region):
    response = anonymous_client.get(SEDONA_TILE_PATH, HTTP_ACCEPT="application/x-protobuf")

    assert response["Content-Encoding"] == "gzip"
    assert response["Cache-Control"] == "public, max-age=86400"
    assert b"Sedona" in gzip.decompress(response.content)


def test_tile_outside_the_region_is_empty(anonymous_client, current_region):
    assert anonymous_client.get("/tiles/14/0/0").status_code == 204


def test_unchanged_tile_is_not_sent_again(anonymous_client, current_region):
    etag = anonymous_client.get(SEDONA_TILE_PATH)["ETag"]

    response = anonymous_client.get(SEDONA_TILE_PATH, HTTP_IF_NONE_MATCH=etag)

    assert (response.status_code, response["Cache-Control"]) == (304, "public, max-age=86400")


def test_tile_before_any_import_is_an_error(anonymous_client):
    response = anonymous_client.get(SEDONA_TILE_PATH)

    assert (response.status_code, response.json()["code"]) == (503, "no_region")


@pytest.mark.parametrize("address", ["15/0/0", "2/4/0", "2/0/4", "999999999999/0/0"])
def test_invalid_tile_address_is_not_found(anonymous_client, current_region, address):
    assert anonymous_client.get(f"/tiles/{address}").status_code == 404
