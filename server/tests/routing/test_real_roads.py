"""Known trips on the sample extracts, for a 13'4", 42 ft, 24,000 lb RV unless stated."""

from functools import cache

import pytest
from django.test import override_settings

from regions.importer import BuildSteps, import_region
from regions.report import read_report
from routing import road_network

RV = {"heightM": 4.064, "lengthM": 12.8, "weightKg": 10_886}
FLAGSTAFF = (35.1983, -111.6513)
DUMMERSTON_WEST, DUMMERSTON_EAST = (42.929138, -72.612858), (42.934782, -72.578525)
VERNON_NORTH, VERNON_SOUTH = (42.762031, -72.513028), (42.727405, -72.463077)
STOWE, JEFFERSONVILLE = (44.465431, -72.687372), (44.643726, -72.829256)


@pytest.fixture(scope="module")
def import_extract(sample_data_directory, tmp_path_factory):
    @cache
    def import_once(name):
        data_directory = tmp_path_factory.mktemp(name)
        with override_settings(DATA_DIRECTORY=data_directory):
            import_region([sample_data_directory / "osm" / f"{name}.osm.pbf"], BuildSteps())
        return data_directory

    return import_once


@pytest.fixture
def request_route(import_extract, settings, client):
    def request(extract_name, origin, destination, **fields):
        settings.DATA_DIRECTORY = import_extract(extract_name)
        stops = [{"lat": lat, "lng": lng} for lat, lng in (origin, destination)]
        return client.post("/routes", {"stops": stops, **RV, **fields}).json()

    return request


def get_distance_km(route):
    return pytest.approx(route["distanceM"] / 1000, rel=0.03)


def list_avoided(route):
    return {(item["kind"], item["limitM"]) for item in route["avoidedRestrictions"]}


def get_added_time_ratio(route):
    (car_route,) = route["carRoutes"]
    return pytest.approx(car_route["addedDurationS"] / car_route["durationS"], abs=0.05)


def test_covered_bridge_is_avoided_on_paved_roads(request_route):
    route = request_route("brattleboro-vermont", DUMMERSTON_WEST, DUMMERSTON_EAST)

    assert get_distance_km(route) == 21
    assert list_avoided(route) == {("height", 3.353)}
    assert route["avoidedRestrictions"][0]["roadName"] == "East West Road"
    assert route["warnings"] == []


def test_low_rv_takes_covered_bridge(request_route):
    route = request_route("brattleboro-vermont", DUMMERSTON_WEST, DUMMERSTON_EAST, heightM=3.0)

    assert get_distance_km(route) == 4.2


def test_underpass_inside_margin_is_avoided(request_route):
    route = request_route("brattleboro-vermont", VERNON_NORTH, VERNON_SOUTH)

    assert get_distance_km(route) == 7.6
    assert [item["marginOnly"] for item in route["avoidedRestrictions"]] == [True]


def test_lower_rv_takes_underpass(request_route):
    route = request_route("brattleboro-vermont", VERNON_NORTH, VERNON_SOUTH, heightM=3.8)

    assert get_distance_km(route) == 6.5


def test_stop_on_covered_bridge_is_refused(request_route):
    error = request_route("brattleboro-vermont", DUMMERSTON_EAST, (42.936622, -72.612789))

    assert error["code"] == "no_safe_route"
    assert [item["limitM"] for item in error["limitingRestrictions"]] == [3.353]


def test_smugglers_notch_is_avoided(request_route):
    route = request_route("northern-vermont", STOWE, JEFFERSONVILLE)

    assert get_distance_km(route) == 41
    assert list_avoided(route) == {("hazardousPass", None), ("length", 12.192)}
    assert get_added_time_ratio(route) == 0.19


def test_smugglers_notch_is_avoided_without_its_override(request_route, monkeypatch):
    monkeypatch.setattr(road_network, "load_shipped_overrides", list)
    uncached_builder = road_network.build_road_network.__wrapped__
    monkeypatch.setattr(road_network, "build_road_network", uncached_builder)

    route = request_route("northern-vermont", STOWE, JEFFERSONVILLE)

    assert get_distance_km(route) == 41
    assert list_avoided(route) == {("hazardousPass", None)}


@pytest.mark.parametrize(
    ("extract_name", "expected_names"),
    [("brattleboro-vermont", []), ("northern-vermont", ["VT 108", "VT 17"])],
)
def test_vermont_has_only_its_two_known_passes(import_extract, extract_name, expected_names):
    report = read_report(import_extract(extract_name) / "regions" / "current")

    assert report.hazardous_pass_names == expected_names


def test_oak_creek_canyon_is_avoided_from_sedona(request_route):
    route = request_route("northern-arizona", (34.8697, -111.7610), FLAGSTAFF)

    assert get_distance_km(route) == 94
    assert list_avoided(route) == {("hazardousPass", None)}
    assert get_added_time_ratio(route) == 0.34


def test_oak_creek_canyon_is_driven_from_inside(request_route):
    route = request_route("northern-arizona", (34.9436, -111.7528), FLAGSTAFF)

    assert get_distance_km(route) == 37
    assert route["warnings"] == ["This route crosses a steep or winding mountain pass on AZ 89A."]


def test_mingus_mountain_is_avoided(request_route):
    route = request_route("northern-arizona", (34.7578, -112.4538), (34.7713, -112.0574))

    assert get_distance_km(route) == 108
    assert get_added_time_ratio(route) == 0.27


def test_stop_beyond_extract_is_outside_coverage(request_route):
    error = request_route("northern-arizona", FLAGSTAFF, (35.95, -111.5))

    assert error["code"] == "outside_coverage"


def test_ways_with_missing_nodes_are_counted(import_extract):
    report = read_report(import_extract("imperial-county") / "regions" / "current")

    assert report.incomplete_way_count == 9
