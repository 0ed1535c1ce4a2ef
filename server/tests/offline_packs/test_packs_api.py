import gzip
import hashlib
import json
from datetime import timedelta
from pathlib import Path

import pytest
from asgiref.sync import async_to_sync
from django.core.files.storage import FileSystemStorage
from django.core.management import call_command
from django.test import override_settings
from django.utils import timezone
from pmtiles.reader import MemorySource, all_tiles
from pmtiles.tile import zxy_to_tileid
from storages.backends.s3 import S3Storage

from core.region_directory import get_region_directory
from dev.demo_region import write_demo_region
from maps.services import load_tile_archive
from offline_packs import services, tasks
from offline_packs.models import OfflinePack
from offline_packs.tasks import build_pack
from routing.models import RestrictionOverride, Route
from tests.campgrounds.factories import (
    create_campground,
    create_verified_client,
    post_review,
    post_tip,
)
from tests.factories import create_client, create_pro_user, create_rv
from tests.trips.builders import build_stop, create_trip, update_trip

pytestmark = pytest.mark.django_db(transaction=True)

LOCATIONS = json.loads((Path(__file__).parents[3] / "dev" / "demo-locations.json").read_text())


@pytest.fixture(scope="module")
def region_data_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("data")
    write_demo_region(directory / "demo.osm.pbf")
    with override_settings(DATA_DIRECTORY=directory):
        call_command("import_region", str(directory / "demo.osm.pbf"), verbosity=0)
    return directory


@pytest.fixture
def user(settings, region_data_directory):
    settings.DATA_DIRECTORY = region_data_directory
    member = create_pro_user()
    member.active_rv_id = create_rv(member).id
    member.save()
    return member


@pytest.fixture
def trip(client):
    stops = [build_stop(**LOCATIONS[name]) for name in ("juniperFlats", "nearbyPark")]
    return create_trip(client, stops=stops)


@pytest.fixture
def pack(client, trip):
    return request_pack(client, trip)


def request_pack(client, trip):
    pack_id = client.post("/packs", {"tripId": trip["id"]}).json()["id"]
    return client.get(f"/packs/{pack_id}").json()


def get_file(client, pack, **headers):
    return client.get(f"/packs/{pack['id']}/file", headers=headers)


@async_to_sync
async def read_parts(response):
    return [part async for part in response.streaming_content]


def read_body(response):
    return b"".join(read_parts(response))


def read_section(client, pack, name):
    section = next(each for each in pack["manifest"]["sections"] if each["name"] == name)
    byte_range = f"bytes={section['offset']}-{section['offset'] + section['length'] - 1}"
    return read_body(get_file(client, pack, Range=byte_range))


def read_json_section(client, pack, name):
    return json.loads(gzip.decompress(read_section(client, pack, name)))


def list_pack_files(settings):
    return [path.name.partition(".")[0] for path in (settings.MEDIA_ROOT / "packs").iterdir()]


def test_estimate_is_within_15_percent_of_the_pack(client, trip):
    estimate = client.get("/packs/estimate", {"tripId": trip["id"]}).json()
    pack = request_pack(client, trip)

    assert estimate["sizeBytes"] == pytest.approx(pack["sizeBytes"], rel=0.15)
    assert estimate["routeId"] == pack["routeId"]


def test_estimate_of_a_built_pack_is_its_size(client, trip, pack):
    estimate = client.get("/packs/estimate", {"tripId": trip["id"]}).json()

    assert estimate == {key: pack[key] for key in ("routeId", "bbox", "sizeBytes")}


def test_every_chunk_matches_its_hash(client, trip, monkeypatch):
    monkeypatch.setattr("offline_packs.pack_format.CHUNK_SIZE_BYTES", 10_000)
    pack = request_pack(client, trip)

    for section in pack["manifest"]["sections"]:
        content = read_section(client, pack, section["name"])
        chunks = [content[start : start + 10_000] for start in range(0, len(content), 10_000)]
        assert [hashlib.sha256(chunk).hexdigest() for chunk in chunks] == section["chunkHashes"]


def test_tiles_equal_those_of_the_region(client, pack):
    archive = load_tile_archive(get_region_directory())

    tiles = dict(all_tiles(MemorySource(read_section(client, pack, "tiles"))))

    assert max(zoom for zoom, _, _ in tiles) == 14
    assert tiles == {address: archive.read_tile(zxy_to_tileid(*address)) for address in tiles}


def test_pack_has_the_route(client, pack):
    assert read_json_section(client, pack, "route")["id"] == pack["routeId"]


def test_pack_has_only_the_places_of_the_corridor(client, pack):
    names = {place["name"] for place in read_json_section(client, pack, "places")}

    assert "Juniper Flats" in names
    assert "Silver Ford" not in names


def test_pack_has_the_reviews_and_tips_of_the_corridor(client, trip):
    nearby_park = create_campground(name="Nearby", lat=38.7, lng=-116.2)
    create_campground(name="In the corner of the bbox", lat=38.81, lng=-116.01)
    post_review(create_verified_client(), nearby_park)
    post_tip(create_verified_client(), nearby_park)

    details = read_json_section(client, request_pack(client, trip), "campgrounds")

    assert [(d["name"], len(d["reviews"]), len(d["tips"])) for d in details] == [("Nearby", 1, 1)]


def test_unchanged_trip_reuses_its_pack(client, trip, pack):
    assert request_pack(client, trip)["id"] == pack["id"]


def test_old_pack_is_superseded(client, trip, pack, settings):
    OfflinePack.objects.update(created_at=timezone.now() - timedelta(days=2))

    new_pack = request_pack(client, trip)

    assert get_file(client, pack).status_code == 404
    assert list_pack_files(settings) == [new_pack["id"]]


def test_pack_of_a_changed_trip_is_superseded(client, trip, pack, settings):
    update_trip(client, trip, stops=[*trip["stops"], build_stop(**LOCATIONS["silverFord"])])

    new_pack = request_pack(client, trip)

    assert new_pack["routeId"] != pack["routeId"]
    assert list_pack_files(settings) == [new_pack["id"]]


def test_pack_is_superseded_after_the_rv_changes(client, user, trip, pack):
    client.patch(f"/rvs/{user.active_rv_id}", {"heightM": 4.1})

    route = read_json_section(client, request_pack(client, trip), "route")

    assert route["vehicle"]["heightM"] == 4.1


def test_pack_is_superseded_after_an_override(client, trip, pack):
    RestrictionOverride.objects.create(kind="height", limit_m=3, lat=38.7, lng=-116)

    assert request_pack(client, trip)["id"] != pack["id"]


def test_route_replaced_during_the_request_is_not_found(client, trip, monkeypatch):
    estimate_pack = services.estimate_pack

    def estimate_then_delete_route(route):
        Route.objects.all().delete()
        return estimate_pack(route)

    monkeypatch.setattr(services, "estimate_pack", estimate_then_delete_route)

    assert client.post("/packs", {"tripId": trip["id"]}).status_code == 404


def test_concurrent_redelivery_keeps_the_file_in_overwriting_storage(client, pack, monkeypatch):
    monkeypatch.setattr(OfflinePack.file.field, "storage", FileSystemStorage(allow_overwrite=True))
    OfflinePack.objects.update(state="queued")
    store_pack_file = tasks._store_pack_file

    def store_after_other_delivery(queued_pack):
        monkeypatch.setattr(tasks, "_store_pack_file", store_pack_file)
        build_pack(pack["id"])
        store_pack_file(queued_pack)

    monkeypatch.setattr(tasks, "_store_pack_file", store_after_other_delivery)

    build_pack(pack["id"])

    assert get_file(client, pack, Range="bytes=0-6").status_code == 206


def test_deleting_the_account_deletes_the_file(user, pack, settings):
    user.delete()

    assert list_pack_files(settings) == []


def test_redelivered_task_builds_nothing(pack, settings):
    build_pack(pack["id"])

    assert list_pack_files(settings) == [pack["id"]]


def test_failed_build_is_reported_and_not_reused(client, trip, pack, monkeypatch):
    OfflinePack.objects.update(state="queued", manifest=None)
    with monkeypatch.context() as patch:
        patch.setattr("offline_packs.tasks.MAX_PACK_SIZE_BYTES", 1)
        with pytest.raises(ValueError, match="exceeds"):
            build_pack(pack["id"])

    assert client.get(f"/packs/{pack['id']}").json()["state"] == "failed"
    assert request_pack(client, trip)["state"] == "ready"


def test_pack_over_the_limit_is_refused_with_both_sizes(client, trip, monkeypatch):
    monkeypatch.setattr("offline_packs.services.MAX_PACK_SIZE_BYTES", 1000)

    body = client.post("/packs", {"tripId": trip["id"]}).json()

    assert (body["code"], body["maxSizeBytes"]) == ("pack_too_large", 1000)
    assert body["sizeBytes"] > 1000
    assert not OfflinePack.objects.exists()


def test_range_returns_exactly_those_bytes(client, pack):
    response = get_file(client, pack, Range="bytes=0-6", If_Range=f'"{pack["id"]}"')

    assert (response.status_code, read_body(response)) == (206, b"PMTiles")
    assert response["Content-Range"] == f"bytes 0-6/{pack['sizeBytes']}"


def test_file_is_streamed_in_bounded_parts(client, pack, monkeypatch):
    monkeypatch.setattr("offline_packs.range_response.READ_SIZE_BYTES", 10_000)

    parts = read_parts(get_file(client, pack, **{"Accept-Encoding": "gzip"}))

    assert max(map(len, parts)) == 10_000


def test_stale_if_range_returns_the_whole_file(client, pack):
    response = get_file(client, pack, Range="bytes=0-6", If_Range='"another"')

    assert (response.status_code, len(read_body(response))) == (200, pack["sizeBytes"])


def test_range_past_the_end_is_unsatisfiable(client, pack):
    assert get_file(client, pack, Range=f"bytes={pack['sizeBytes']}-").status_code == 416


def test_file_on_s3_redirects_to_a_signed_url(client, pack, monkeypatch):
    storage = S3Storage(
        bucket_name="packs",
        endpoint_url="http://127.0.0.1:9",
        access_key="test",
        secret_key="test",
        signature_version="s3v4",
    )
    monkeypatch.setattr(OfflinePack.file.field, "storage", storage)

    response = get_file(client, pack, Range="bytes=0-6")

    assert response.status_code == 302
    assert f"/{OfflinePack.objects.get().file.name}?" in response["Location"]
    assert "X-Amz-Signature=" in response["Location"]


def test_only_the_owner_reaches_a_pack(trip, pack):
    other_client = create_client(create_pro_user())

    responses = [
        other_client.get("/packs/estimate", {"tripId": trip["id"]}),
        other_client.post("/packs", {"tripId": trip["id"]}),
        other_client.get(f"/packs/{pack['id']}"),
        get_file(other_client, pack),
    ]

    assert [response.status_code for response in responses] == [404] * 4


def test_expired_member_gets_no_pack(client, user, trip, pack):
    user.pro_expires_at = timezone.now() - timedelta(days=1)
    user.save()

    responses = [client.post("/packs", {"tripId": trip["id"]}), get_file(client, pack)]

    assert [response.status_code for response in responses] == [403, 403]


def test_trip_without_a_route_gets_no_pack(client):
    response = client.post("/packs", {"tripId": create_trip(client)["id"]})

    assert (response.status_code, response.json()["code"]) == (422, "trip_route_incomplete")


def test_malformed_trip_id_is_named(client):
    assert "tripId" in client.post("/packs", {"tripId": "1"}).json()["fieldErrors"]
