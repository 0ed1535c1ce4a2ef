import pytest

from regions.geometry import METERS_PER_DEGREE, decode_polyline
from routing.errors import RouteError
from routing.route_request import Stop
from routing.services import compute_leg
from routing.vehicle import Vehicle

LOW_BRIDGE = {"maxheight": "3.5"}


def post_with_offset_destination(region, offset_m):
    destination = region.get_point("D")
    destination["lat"] += offset_m / METERS_PER_DEGREE
    return region.post_route("", stops=[region.get_point("A"), destination])


def test_stop_within_100_m_of_road_has_no_warning(draw_bypass):
    assert post_with_offset_destination(draw_bypass({}), 90).json()["warningDetails"] == []


def test_stop_over_100_m_from_road_warns_with_distance(draw_bypass):
    (warning,) = post_with_offset_destination(draw_bypass({}), 1900).json()["warningDetails"]

    assert (warning["kind"], warning["distanceM"]) == ("stopOffset", 1900)


def test_stop_over_2_km_from_road_is_outside_coverage(draw_bypass):
    response = post_with_offset_destination(draw_bypass({}), 2100)

    assert response.status_code == 422
    assert (response.json()["code"], response.json()["stopIndex"]) == ("outside_coverage", 1)


def test_leg_to_another_continent_is_outside_coverage(draw_bypass):
    origin = Stop(**draw_bypass({}).get_point("A"))

    with pytest.raises(RouteError) as caught:
        compute_leg(origin, Stop(-33.9, 151.2), Vehicle(3.8, 11, 9000))

    assert (caught.value.code, caught.value.stop_index) == ("outside_coverage", 1)


def test_origin_near_end_of_low_bridge_is_not_moved_past_it(draw_bypass):
    region = draw_bypass(LOW_BRIDGE)
    origin = region.get_point("C")
    origin["lng"] -= 3 / METERS_PER_DEGREE

    assert region.get_error("", stops=[origin, region.get_point("D")])["code"] == "no_safe_exit"


def test_heading_keeps_driver_on_overpass_off_low_road_below(draw_map):
    drawing = """
            C
        A-------B
            1
            |
            D
    """
    region = draw_map(drawing, {"AB": {"bridge": "yes"}, "CD": LOW_BRIDGE}, cell_size_m=8)

    assert region.get_route("1B", headingDeg=90)["maneuvers"][0]["roadName"] == "AB"


def test_destination_on_restriction_is_refused_with_its_name(draw_bypass):
    error = draw_bypass(LOW_BRIDGE).get_error("A1")

    (restriction,) = error["limitingRestrictions"]
    assert error["code"] == "no_safe_route"
    assert (restriction["limitM"], restriction["roadName"]) == (3.5, "Mill Road")


def test_destination_behind_restriction_is_not_moved_to_reachable_road(draw_map):
    drawing = """
        A---B-C-1-D
            E-----F
    """
    region = draw_map(drawing, {"AB": {}, "BC": LOW_BRIDGE, "CD": {}, "BEF": {}}, cell_size_m=20)

    assert region.get_error("A1")["limitingRestrictions"][0]["kind"] == "height"


@pytest.mark.parametrize(
    ("bypass_tags", "expected_names"), [({}, ["DG"]), (LOW_BRIDGE, ["BC", "DG"])]
)
def test_refusal_names_only_restrictions_without_detour(draw_map, bypass_tags, expected_names):
    drawing = """
        A---B---C---D---G---H
            E-------F
    """
    ways = {"AB": {}, "BC": LOW_BRIDGE, "CD": {}, "DG": LOW_BRIDGE, "GH": {}, "BEFD": bypass_tags}

    error = draw_map(drawing, ways).get_error("AH")

    assert [item["roadName"] for item in error["limitingRestrictions"]] == expected_names


def test_junction_at_end_of_restriction_is_reachable(draw_bypass):
    assert draw_bypass(LOW_BRIDGE).get_path("AC") == "ABEFC"


def test_error_names_failing_leg(draw_bypass):
    error = draw_bypass(LOW_BRIDGE).get_error("AD1")

    assert (error["stopIndex"], error["limitingRestrictions"][0]["legIndex"]) == (2, 1)


def test_unconnected_stops_have_no_route(draw_map):
    error = draw_map("A--B  C--D", {"AB": {}, "CD": {}}).get_error("AD")

    assert (error["code"], error["limitingRestrictions"]) == ("no_safe_route", [])


def test_identical_stops_give_empty_route(draw_bypass):
    assert draw_bypass({}).get_route("11")["distanceM"] == 0


def test_fifty_stops_give_consecutive_legs(draw_bypass):
    route = draw_bypass(LOW_BRIDGE).get_route("AD" * 25)

    legs = route["legs"]
    assert len(legs) == 49
    assert [leg["startIndex"] for leg in legs[1:]] == [leg["endIndex"] + 1 for leg in legs[:-1]]
    assert legs[-1]["endIndex"] == len(decode_polyline(route["polyline"])) - 1
    assert route["distanceM"] == sum(leg["distanceM"] for leg in legs)


def test_each_leg_ends_with_arrival_at_its_label(draw_bypass):
    region = draw_bypass({})
    labels = {"A": "", "D": "Pine {Camp}", "E": "Lake"}
    stops = [{**region.get_point(name), "label": label} for name, label in labels.items()]

    route = region.get_route("", stops=stops)

    arrivals = [item for item in route["maneuvers"] if item["type"] == "arrive"]
    assert [item["instruction"] for item in arrivals] == [
        "Arrive at Pine {Camp}.",
        "Arrive at Lake.",
    ]
    assert [item["shapeIndex"] for item in arrivals] == [leg["endIndex"] for leg in route["legs"]]


class TestStartOnClosedRoad:
    def test_driver_takes_shortest_exit_with_warning(self, draw_bypass):
        region = draw_bypass({"motorhome": "no"})

        assert region.get_path("1D") == "1BEFCD"
        assert region.get_warning_kinds("1D") == ["startsOnClosedRoad"]

    def test_exit_junction_has_maneuver(self, draw_bypass):
        maneuvers = draw_bypass({"motorhome": "no"}).get_route("1D")["maneuvers"]

        assert (maneuvers[1]["type"], maneuvers[1]["shapeIndex"]) == ("left", 1)
        assert maneuvers[1]["instruction"] == "Turn left onto BEFC."

    def test_exit_avoids_nearer_low_bridge(self, draw_map):
        drawing = """
            A-B-C-1--------D-E
              |            |
              F------------G
        """
        ban = {"motorhome": "no"}
        ways = {"AB": {}, "BC": {**ban, **LOW_BRIDGE}, "CD": ban, "DE": {}, "BFGD": {}}

        assert draw_map(drawing, ways).get_path("1A") == "1DGFBA"

    def test_exit_goes_around_low_bridge_on_closed_roads(self, draw_map):
        drawing = """
            A-1-B---C-D
                E---F
        """
        ban = {"motorhome": "no"}
        ways = {"AB": ban, "BC": LOW_BRIDGE, "BEFC": ban, "CD": {}}

        assert draw_map(drawing, ways).get_path("1D") == "1BEFCD"

    def test_exit_enters_no_second_closed_road(self, draw_map):
        drawing = """
              B-1-C
              |   |
              E-F-G
              |
              D
        """
        ban = {"motorhome": "no"}
        ways = {"BC": ban, "CG": {}, "GF": {}, "FE": ban, "BE": LOW_BRIDGE, "ED": {}}

        assert draw_map(drawing, ways).get_error("1D")["code"] == "no_safe_route"

    @pytest.mark.parametrize(
        "tags", [LOW_BRIDGE, {"maxwidth": "2"}, {"maxweight": "5 st", "bridge": "yes"}], ids=str
    )
    def test_physical_limit_has_no_exit(self, draw_bypass, tags):
        assert draw_bypass(tags).get_error("1D")["code"] == "no_safe_exit"

    def test_weight_limit_without_bridge_has_exit(self, draw_bypass):
        assert draw_bypass({"maxweight": "12 st"}).get_path("1A", weightKg=12_000) == "1BA"
