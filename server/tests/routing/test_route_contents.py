import pytest

from regions.geometry import compute_length, decode_polyline
from routing.route_serializers import RouteSerializer

LOW_BRIDGE = {"maxheight": "3.5"}


def test_avoided_restriction_is_explained_and_is_no_warning(draw_bypass):
    region = draw_bypass({**LOW_BRIDGE, "bridge": "covered"})

    route = region.get_route("AD")

    assert route["warnings"] == []
    assert route["avoidedRestrictions"] == [
        {
            "kind": "height",
            "limitM": 3.5,
            "limitKg": None,
            "lat": pytest.approx(region.get_point("N")["lat"], abs=2e-6),
            "lng": pytest.approx(region.get_point("N")["lng"], abs=2e-6),
            "roadName": "Mill Road",
            "structure": "bridge",
            "appliesTo": "all",
            "destinationOnly": False,
            "marginOnly": False,
            "legIndex": 0,
        }
    ]


def test_car_route_gives_line_and_added_time(draw_bypass):
    region = draw_bypass(LOW_BRIDGE)

    route = region.get_route("AD")

    (car_route,) = route["carRoutes"]
    assert region.list_nodes(car_route["polyline"]) == "ABNCD"
    assert car_route["addedDurationS"] == pytest.approx(route["durationS"] - car_route["durationS"])


@pytest.mark.parametrize(("height_m", "is_margin_only"), [(3.5, True), (3.501, False)])
def test_closure_by_margin_alone_is_marked(draw_bypass, height_m, is_margin_only):
    route = draw_bypass(LOW_BRIDGE).get_route("AD", heightM=height_m)

    assert route["avoidedRestrictions"][0]["marginOnly"] is is_margin_only


def test_limits_that_rv_fits_are_listed_on_route(draw_bypass):
    route = draw_bypass(LOW_BRIDGE).get_route("AD", heightM=3)

    assert [(item["limitM"], item["shapeIndex"]) for item in route["routeRestrictions"]] == [
        (3.5, 1)
    ]
    assert route["carRoutes"] == []


def test_nearby_restriction_has_approach_from_each_side(draw_bypass):
    region = draw_bypass({}, node_tags=LOW_BRIDGE)

    (restriction,) = region.get_route("EF")["nearbyRestrictions"]

    approaches = restriction["approachPolylines"]
    assert [region.list_nodes(polyline) for polyline in approaches] == ["ABN", "DCN"]
    assert compute_length(decode_polyline(approaches[0])) == pytest.approx(800, abs=1)


def test_restriction_over_2_km_away_is_not_nearby(draw_map):
    region = draw_map(
        "A-B-C-D-E-F",
        {"ABC": {}, "CD": LOW_BRIDGE, "DE": {}, "EF": {"maxheight": "3"}},
        cell_size_m=350,
    )

    route = region.get_route("AB")

    assert [item["limitM"] for item in route["nearbyRestrictions"]] == [3.5]


def test_speed_limits_and_tunnels_are_spans(draw_bypass):
    route = draw_bypass({"maxspeed": "45 mph", "tunnel": "yes"}).get_route("AD")

    assert route["speedLimits"] == [{"startIndex": 1, "endIndex": 3, "speedKph": 72}]
    assert route["tunnels"] == [{"startIndex": 1, "endIndex": 3}]


@pytest.fixture
def interchange_region(draw_map):
    drawing = """
        A---------B-------------C
                          D
                          |
                  F-------E-----G
    """
    motorway = {"highway": "motorway", "name": None, "ref": "I 80", "lanes": "3"}
    ramp = {"highway": "motorway_link", "name": None, "oneway": "yes", "destination": "Elko;Ely"}
    ways = {
        "AB": {**motorway, "turn:lanes": "through|through|through;slight_right"},
        "BC": motorway,
        "BDE": ramp,
        "FEG": {"name": "Mill Road", "ref": "NV 375", "maxlength": "60'", "maxspeed": "50"},
    }
    return draw_map(drawing, ways, {"B": {"highway": "motorway_junction", "ref": "12"}})


def test_exit_has_number_destinations_and_lanes(interchange_region):
    maneuver = interchange_region.get_route("AG")["maneuvers"][1]

    assert (maneuver["type"], maneuver["exitNumber"]) == ("exitRight", "12")
    assert maneuver["toward"] == ["Elko", "Ely"]
    assert maneuver["lanes"] == ["through", "through", "through;slightRight"]
    assert [lane["usable"] for lane in maneuver["laneDetails"]] == [False, False, True]
    assert maneuver["laneDetails"][2]["activeDirection"] == "slightRight"


def test_turn_separates_road_name_from_refs(interchange_region):
    maneuver = interchange_region.get_route("AG")["maneuvers"][2]

    assert (maneuver["type"], maneuver["roadName"]) == ("left", "Mill Road")
    assert maneuver["roadRefs"] == ["NV 375"]


def test_roundabout_has_exit_count(draw_map):
    drawing = """
               G
               |
               E
        A-----B D-----H
               C
               |
               I
    """
    roundabout = {"junction": "roundabout", "name": None}
    region = draw_map(
        drawing, {"AB": {}, "BCDEB": roundabout, "CI": {}, "DH": {}, "EG": {}}, cell_size_m=20
    )

    maneuver = region.get_route("AH")["maneuvers"][1]

    assert (maneuver["type"], maneuver["roundaboutExit"]) == ("roundaboutEnter", 2)


def assert_matches_schema(route):
    serializer = RouteSerializer(data=route)
    assert serializer.is_valid(), serializer.errors
    assert RouteSerializer(serializer.validated_data).data == route


def test_route_with_lanes_matches_schema(interchange_region):
    assert_matches_schema(interchange_region.get_route("AG"))


def test_route_with_warning_and_explanation_matches_schema(draw_bypass):
    assert_matches_schema(draw_bypass({"motorhome": "no"}).get_route("1DA"))
