"""Routes trips through the real engine, on the generated demo region."""

import shutil
from itertools import cycle, islice

import pytest
from django.test import override_settings

from core.errors import ApiError
from core.region_directory import get_current_region_link, get_region_directory
from dev.demo_region import write_demo_region
from dev.seeds.trips import LOCATIONS
from offline_packs.corridor import CORRIDOR_RADIUS_M
from regions.geometry import METERS_PER_DEGREE, decode_polyline
from regions.importer import BuildSteps, import_region
from routing.models import RestrictionOverride, Route
from tests.factories import create_rv
from tests.trips.builders import build_stop, create_trip, update_trip
from trips.models import Trip
from trips.route_planning import get_complete_route


@pytest.fixture(scope="module")
def demo_data_directory(tmp_path_factory):
    data_directory = tmp_path_factory.mktemp("demo")
    extract_path = data_directory / "demo.osm.pbf"
    write_demo_region(extract_path)
    with override_settings(DATA_DIRECTORY=data_directory):
        import_region([extract_path], BuildSteps())
    return data_directory


@pytest.fixture(autouse=True)
def use_demo_region(isolate_data_directory, settings, demo_data_directory):
    settings.DATA_DIRECTORY = demo_data_directory


def build_stops(*location_keys):
    return [build_stop(**LOCATIONS[key]) for key in location_keys]


def route_trip(client, trip):
    response = client.post(f"/trips/{trip['id']}/route")
    assert response.status_code == 200, response.json()
    return response.json()


@pytest.fixture
def trip(client):
    """A routed trip whose two legs each go around a 3.5 m bridge."""
    created = create_trip(
        client, stops=build_stops("juniperFlats", "parkPastLowBridge", "lakesidePark")
    )
    route_trip(client, created)
    return created


def test_legs_join_into_one_route_for_the_active_rv(client, trip):
    (route,) = route_trip(client, trip)["sections"]

    assert [stop["label"] for stop in route["stops"]] == [stop["label"] for stop in trip["stops"]]
    assert route["distanceM"] == pytest.approx(sum(leg["distanceM"] for leg in route["legs"]), 1e-4)
    assert [(each["legIndex"], each["limitM"]) for each in route["avoidedRestrictions"]] == [
        (0, 3.5),
        (1, 3.5),
    ]


def test_an_unchanged_trip_keeps_its_route(client, trip):
    first, second = route_trip(client, trip), route_trip(client, trip)

    assert (second["computedLegCount"], second["sections"]) == (0, first["sections"])


def test_a_search_that_an_edit_overtakes_keeps_the_newer_route(client, trip):
    stale_trip = Trip.objects.get(id=trip["id"])
    update_trip(client, trip, stops=trip["stops"][:2])
    (route,) = route_trip(client, trip)["sections"]

    get_complete_route(stale_trip)

    assert client.get(f"/trips/{trip['id']}").json()["routeId"] == route["id"]


def test_the_trip_summarises_its_route(client, trip):
    (route,) = route_trip(client, trip)["sections"]

    stored = client.get(f"/trips/{trip['id']}").json()

    assert stored["routeId"] == route["id"]
    assert stored["routeSummary"]["distanceM"] == route["distanceM"]


def test_changing_the_stops_clears_the_summary(client, trip):
    saved = update_trip(client, trip, stops=trip["stops"][::-1]).json()

    assert (saved["routeId"], saved["routeSummary"]) == (None, None)


def create_twenty_stop_trip(client):
    stops = build_stops(*islice(cycle(["juniperFlats", "nearbyPark", "lakesidePark"]), 20))
    for index, stop in enumerate(stops):
        stop["lat"] += index * 1e-5
    trip = create_trip(client, stops=stops)
    assert route_trip(client, trip)["computedLegCount"] == 19
    return trip


def test_relocating_one_of_twenty_stops_computes_two_legs(client):
    trip = create_twenty_stop_trip(client)
    trip["stops"][10].update(LOCATIONS["silverFord"])

    update_trip(client, trip)

    assert route_trip(client, trip)["computedLegCount"] == 2


def test_reordering_one_of_twenty_stops_computes_three_legs(client):
    trip = create_twenty_stop_trip(client)
    trip["stops"].insert(15, trip["stops"].pop(4))

    update_trip(client, trip)

    assert route_trip(client, trip)["computedLegCount"] == 3


def test_editing_the_rv_recomputes_every_leg(client, user, trip):
    user.rvs.update(height_m=3.0)

    result = route_trip(client, trip)

    assert (result["computedLegCount"], result["sections"][0]["avoidedRestrictions"]) == (2, [])


def test_the_trips_own_rv_wins_over_the_active_one(client, user, trip):
    van = create_rv(user, height_m=2.8)
    update_trip(client, trip, rvId=str(van.id))

    result = route_trip(client, trip)

    assert (result["rvId"], result["sections"][0]["vehicle"]["heightM"]) == (str(van.id), 2.8)


def test_a_deleted_rv_gives_way_to_the_active_one(client, user, trip):
    van = create_rv(user, height_m=2.8)
    update_trip(client, trip, rvId=str(van.id))
    van.delete()

    assert route_trip(client, trip)["rvId"] == str(user.active_rv_id)


def test_routing_needs_an_rv(client, user, trip):
    user.rvs.all().delete()

    assert client.post(f"/trips/{trip['id']}/route").json()["code"] == "rv_required"


def test_the_outline_of_a_trip_that_retraces_its_roads_is_small(client):
    location_keys = islice(cycle(["juniperFlats", "parkPastPass"]), 4)
    trip = create_trip(client, stops=build_stops(*location_keys))
    route_trip(client, trip)

    outline = client.get(f"/trips/{trip['id']}").json()["routeSummary"]["outline"]

    assert 10 < len(outline) < 100


def create_override(position, north_m=0, **values):
    lat = position["lat"] + north_m / METERS_PER_DEGREE
    return RestrictionOverride.objects.create(
        kind="height", limit_m=3, lat=lat, lng=position["lng"], **values
    )


def get_route_id(client, trip):
    return route_trip(client, trip)["sections"][0]["id"]


def get_northernmost_position(client, trip):
    line = decode_polyline(route_trip(client, trip)["sections"][0]["polyline"])
    lng, lat = max(line, key=lambda coordinate: coordinate[1])
    return {"lat": lat, "lng": lng}


def test_an_override_on_the_route_is_obeyed(client, trip):
    (route,) = route_trip(client, trip)["sections"]
    line = decode_polyline(route["polyline"])
    lng, lat = line[route["legs"][0]["endIndex"] // 2]

    create_override({"lat": lat, "lng": lng})

    sections = route_trip(client, trip)["sections"]
    assert not any((lng, lat) in decode_polyline(section["polyline"]) for section in sections)


def test_a_recomputed_leg_is_stored(client, trip):
    create_override(LOCATIONS["tunnel"])

    assert [route_trip(client, trip)["computedLegCount"] for _ in range(2)] == [2, 0]


def test_deleting_a_nearby_override_recomputes_the_legs(client, trip):
    override = create_override(LOCATIONS["tunnel"])
    route_trip(client, trip)
    override.delete()

    assert route_trip(client, trip)["computedLegCount"] == 2


@pytest.mark.parametrize(
    ("north_m", "radius_m", "is_route_kept"),
    [(CORRIDOR_RADIUS_M + 8000, 0, False), (60_000, 40_000, False), (60_000, 0, True)],
)
def test_only_an_override_that_can_reach_the_pack_replaces_the_route(
    client, trip, north_m, radius_m, is_route_kept
):
    route_id = get_route_id(client, trip)

    create_override(get_northernmost_position(client, trip), north_m, radius_m=radius_m)

    assert (get_route_id(client, trip) == route_id) is is_route_kept


def test_a_distant_override_recomputes_only_a_failed_leg(client):
    stops = build_stops("juniperFlats", "nearbyPark", "parkBehindLowBridge")
    trip = create_trip(client, stops=stops)
    route_trip(client, trip)

    create_override(LOCATIONS["tunnel"], north_m=500_000)

    assert route_trip(client, trip)["computedLegCount"] == 1


def test_new_road_data_recomputes_every_leg(client, trip, settings, tmp_path):
    region_directory = get_region_directory()
    settings.DATA_DIRECTORY = tmp_path
    link = get_current_region_link()
    shutil.copytree(region_directory, link.with_name("newer"))
    link.symlink_to("newer")

    assert route_trip(client, trip)["computedLegCount"] == 2


def test_a_blocked_leg_is_marked_and_the_others_are_kept(client):
    stops = build_stops("juniperFlats", "nearbyPark", "parkBehindLowBridge")

    result = route_trip(client, create_trip(client, stops=stops))

    (failure,) = result["failures"]
    assert (failure["code"], failure["destination"]["lat"]) == ("no_safe_route", stops[2]["lat"])
    assert failure["limitingRestrictions"][0]["roadName"] == "Trestle Canyon Road"
    assert [len(section["legs"]) for section in result["sections"]] == [1]


def test_a_stop_outside_the_road_data_splits_the_trip(client):
    keys = ["juniperFlats", "nearbyPark", "outsideCoverage", "silverFord", "parkByInterstate"]

    result = route_trip(client, create_trip(client, stops=build_stops(*keys)))

    assert [failure["stopIndex"] for failure in result["failures"]] == [1, 0]
    assert [section["stops"][0]["label"] for section in result["sections"]] == [
        LOCATIONS["juniperFlats"]["label"],
        LOCATIONS["silverFord"]["label"],
    ]


def test_a_leg_over_the_distance_limit_is_marked(client):
    stops = [*build_stops("juniperFlats"), build_stop("Paris", 48.86, 2.35)]

    result = route_trip(client, create_trip(client, stops=stops))

    assert [failure["code"] for failure in result["failures"]] == ["outside_coverage"]


def test_the_same_stop_twice_in_a_row_is_a_leg_of_no_length(client):
    trip = create_trip(client, stops=build_stops("juniperFlats", "nearbyPark", "nearbyPark"))

    assert route_trip(client, trip)["sections"][0]["legs"][1]["distanceM"] < 5


def test_an_incomplete_trip_has_no_complete_route(client):
    create_trip(client, stops=build_stops("juniperFlats", "nearbyPark", "parkBehindLowBridge"))

    with pytest.raises(ApiError, match="without a safe route"):
        get_complete_route(Trip.objects.get())


def test_an_expired_member_still_gets_the_route(client, trip, expire_pro):
    expire_pro()

    assert len(route_trip(client, trip)["sections"][0]["legs"]) == 2


def test_a_new_route_replaces_the_stored_one(client, trip):
    update_trip(client, trip, stops=trip["stops"][:2])

    (route,) = route_trip(client, trip)["sections"]

    assert str(Route.objects.get().id) == route["id"]


def test_deleting_a_trip_deletes_its_routes(client, trip):
    client.delete(f"/trips/{trip['id']}")

    assert not Route.objects.exists()


def request_detours(client, trip, *location_keys):
    origin, destination = trip["stops"][:2]
    points = [LOCATIONS[key] for key in location_keys]
    body = {"origin": origin, "destination": destination, "points": points}
    return client.post(f"/trips/{trip['id']}/detours", body).json()["results"]


def test_a_detour_equals_what_the_stop_adds_to_the_route(client, trip):
    distance_before_m = route_trip(client, trip)["sections"][0]["distanceM"]
    (detour,) = request_detours(client, trip, "nearbyPark")
    trip["stops"].insert(1, *build_stops("nearbyPark"))
    update_trip(client, trip)

    distance_after_m = route_trip(client, trip)["sections"][0]["distanceM"]

    assert detour["addedDistanceM"] == pytest.approx(distance_after_m - distance_before_m, abs=1)


def test_a_point_without_a_safe_route_has_no_detour(client, trip):
    detours = request_detours(client, trip, "parkBehindLowBridge", "nearbyPark")

    assert [detour["pointIndex"] for detour in detours] == [1]
