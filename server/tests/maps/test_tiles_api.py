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


def test_tile_before_any_import_is_empty_and_not_cached(anonymous_client):
    response = anonymous_client.get(SEDONA_TILE_PATH)

    assert (response.status_code, response["Cache-Control"]) == (204, "no-store")


@pytest.mark.parametrize("address", ["15/0/0", "2/4/0", "2/0/4", "999999999999/0/0"])
def test_invalid_tile_address_is_not_found(anonymous_client, current_region, address):
    assert anonymous_client.get(f"/tiles/{address}").status_code == 404
