import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack
from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest
from django.db import connection
from django.utils import timezone

from core.region_directory import get_region_directory
from regions.importer import BuildSteps, import_region
from routing import engine, path_search, services
from routing.models import Route
from routing.road_network import open_region
from tests.factories import create_client, create_pro_user, create_user
from tests.routing.conftest import MOTORHOME
from tests.routing.drawn_map import write_drawn_map
from trips.models import Trip

POINT = {"lat": 39.6, "lng": -116.6}
REQUEST = {"stops": [POINT, POINT], **MOTORHOME}
LOW_BRIDGE = {"maxheight": "3.5"}


@pytest.mark.parametrize(
    ("fields", "invalid_field"),
    [
        ({"heightM": 38}, "heightM"),
        ({"heightM": "NaN"}, "heightM"),
        ({"heightM": None}, "heightM"),
        ({"lengthM": 0}, "lengthM"),
        ({"weightKg": 9}, "weightKg"),
        ({"widthM": 8.5}, "widthM"),
        ({"type": "boat"}, "type"),
        ({"headingDeg": 361}, "headingDeg"),
        ({"avoidRoadTypes": ["hills"]}, "avoidRoadTypes.0"),
        ({"stops": "home"}, "stops"),
        ({"stops": [POINT]}, "stops"),
        ({"stops": [POINT] * 51}, "stops"),
        ({"stops": [POINT, {"lat": 91, "lng": 0}]}, "stops.1.lat"),
        ({"stops": [POINT, {"lat": 48.8, "lng": 2.3}]}, "stops"),
    ],
    ids=lambda value: str(value)[:40],
)
def test_invalid_field_is_named_before_any_routing(client, fields, invalid_field):
    response = client.post("/routes", {**REQUEST, **fields})

    assert response.status_code == 400
    assert list(response.json()["fieldErrors"]) == [invalid_field]


def test_routing_before_any_import_is_503_with_cause(client):
    response = client.post("/routes", REQUEST)

    assert (response.status_code, response.json()["code"]) == (503, "no_region")


def test_routing_needs_sign_in(anonymous_client):
    assert anonymous_client.post("/routes", REQUEST).status_code == 401


def test_stored_route_equals_response(draw_bypass):
    region = draw_bypass(LOW_BRIDGE)
    route = region.get_route("AD")

    assert region.client.get(f"/routes/{route['id']}").json() == route


def test_route_is_hidden_from_other_users(draw_bypass, client):
    route = draw_bypass({}).get_route("AD")

    assert client.get(f"/routes/{route['id']}").status_code == 404


def test_expired_route_is_deleted_by_next_request(draw_bypass):
    region = draw_bypass({})
    region.get_route("AD")
    Route.objects.update(expires_at=timezone.now() - timedelta(seconds=1))

    route = region.get_route("AD")

    assert [str(row.id) for row in Route.objects.all()] == [route["id"]]


@pytest.mark.parametrize(("stops", "expected_status"), [("AD", 201), ("ADE", 403)])
def test_free_user_routes_to_one_destination(draw_bypass, stops, expected_status):
    region = draw_bypass({})
    region.client = create_client(create_user())

    assert region.post_route(stops, tripId=uuid4()).status_code == expected_status


def test_expired_member_routes_all_stops_of_own_trip(draw_bypass):
    region = draw_bypass({})
    member = create_pro_user(expires_in=timedelta(days=-1))
    trip = Trip.objects.create(id=uuid4(), user=member, name="Summer")
    region.client = create_client(member)

    assert region.post_route("ADE", tripId=trip.id).status_code == 201


def test_routes_are_rate_limited(draw_bypass, monkeypatch):
    monkeypatch.setattr(
        services, "ROUTE_RATE_LIMIT", replace(services.ROUTE_RATE_LIMIT, request_count=1)
    )
    region = draw_bypass({})

    assert [region.post_route("AD").status_code for _ in range(2)] == [201, 429]


def assert_unavailable(response):
    assert (response.status_code, response.json()["code"]) == (503, "routing_unavailable")
    assert not Route.objects.exists()


def test_engine_error_is_503(draw_bypass, monkeypatch):
    def fail(actor, request):
        raise RuntimeError("tile is corrupt")

    monkeypatch.setattr(engine.Actor, "route", fail)

    assert_unavailable(draw_bypass({}).post_route("AD"))


def test_busy_pool_is_503(draw_bypass, monkeypatch):
    region = draw_bypass({})
    monkeypatch.setattr(engine, "POOL_TIMEOUT_S", 0.01)
    pool = open_region(get_region_directory()).engine_pool

    with ExitStack() as stack:
        for _ in range(engine.POOL_SIZE):
            stack.enter_context(pool.acquire_engine())
        assert_unavailable(region.post_route("AD"))


def test_reaching_search_bound_is_503(draw_bypass, monkeypatch):
    monkeypatch.setattr(path_search, "MAX_SEARCH_COUNT", 2)

    assert_unavailable(draw_bypass({}, node_tags=LOW_BRIDGE).post_route("AD"))


def test_line_that_cannot_be_verified_is_503(draw_bypass, monkeypatch):
    off_road_leg = {"shape": "_ibE_ibE_ibE_ibE"}
    monkeypatch.setattr(engine.Engine, "find_leg", lambda *arguments: off_road_leg)

    assert_unavailable(draw_bypass({}).post_route("AD"))


@pytest.mark.django_db(transaction=True)
def test_import_during_traffic_fails_no_request(tmp_path, client, settings):
    settings.RATE_LIMIT_MULTIPLIER = 1000
    drawing = """
        A-B-C-D
          E-F
    """
    ways = {"AB": {}, "BC": {}, "CD": {}, "BEFC": {}}
    open_path, closed_path = tmp_path / "open.osm", tmp_path / "closed.osm"
    positions = write_drawn_map(open_path, drawing, ways)
    write_drawn_map(closed_path, drawing, {**ways, "BC": LOW_BRIDGE})
    stops = [{"lat": positions[name][0], "lng": positions[name][1]} for name in "AD"]
    import_region([open_path], BuildSteps())
    is_imported = threading.Event()

    def post_route():
        return client.post("/routes", {**REQUEST, "stops": stops})

    def post_until_imported():
        responses = [post_route()]
        while not is_imported.wait(0.02):
            responses.append(post_route())
        responses.append(post_route())
        connection.close()
        return responses

    with ThreadPoolExecutor(1) as executor:
        traffic = executor.submit(post_until_imported)
        try:
            import_region([closed_path], BuildSteps())
        finally:
            is_imported.set()
    responses = traffic.result()

    assert {response.status_code for response in responses} == {201}
    assert [len(responses[index].json()["avoidedRestrictions"]) for index in (0, -1)] == [0, 1]


class TestRestrictionList:
    QUERY = {"bbox": "-116.7,39.5,-116.5,39.7", "lengthM": 11, "weightKg": 9000}

    @pytest.mark.parametrize(("height_m", "expected_limits"), [(3.4, []), (3.8, [3.5])])
    def test_lists_only_exceeded_limits(self, draw_bypass, height_m, expected_limits):
        client = draw_bypass(LOW_BRIDGE).client

        results = client.get("/restrictions", {**self.QUERY, "heightM": height_m}).json()["results"]

        assert [item["limitM"] for item in results] == expected_limits

    def test_absent_propane_counts_as_aboard(self, draw_bypass):
        client = draw_bypass({"hazmat": "no", "tunnel": "yes"}).client

        results = client.get("/restrictions", {**self.QUERY, "heightM": 3}).json()["results"]

        assert [item["kind"] for item in results] == ["propaneTunnel"]

    def test_large_bbox_is_refused(self, client):
        response = client.get(
            "/restrictions", {**self.QUERY, "heightM": 3, "bbox": "-120,30,-110,40"}
        )

        assert list(response.json()["fieldErrors"]) == ["bbox"]
