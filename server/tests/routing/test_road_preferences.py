import pytest

from tests.routing.bypass import BYPASS, DIRECT

DIRT = {"surface": "dirt"}
FERRY = {"highway": None, "route": "ferry", "motor_vehicle": "yes", "duration": "00:01"}


def test_jeep_road_is_closed_even_to_reach_stop(draw_bypass):
    error = draw_bypass({"4wd_only": "yes"}).get_error("A1")

    assert [item["kind"] for item in error["limitingRestrictions"]] == ["roughRoad"]


def test_dirt_shortcut_is_not_taken(draw_bypass):
    assert draw_bypass(DIRT).get_path("AD") == BYPASS


def test_dirt_road_reaches_stop_with_warning(draw_bypass):
    route = draw_bypass(DIRT).get_route("A1")

    assert route["warnings"] == ["Part of this route is unpaved on Mill Road."]


def test_stop_on_dirt_road_is_left_towards_nearest_pavement(draw_bypass):
    assert draw_bypass(DIRT).get_path("1D") == "1BEFCD"


def test_dirt_access_to_paved_stop_opens_no_other_shortcut(draw_map):
    drawing = """
        A-BC-D-E-F
        |    |
        |    |
        |    |
        |    |
        |    |
        |    |
        |    |
        G----H
    """
    ways = {"AB": {}, "BC": DIRT, "CD": {}, "AGHD": {}, "DE": DIRT, "EF": {}}

    assert draw_map(drawing, ways).get_path("AF") == "AGHDEF"


def test_speed_is_capped_at_105_kph(draw_map):
    region = draw_map(
        "A----B", {"AB": {"highway": "motorway", "maxspeed": "80 mph"}}, cell_size_m=2000
    )

    route = region.get_route("AB")

    assert route["distanceM"] / route["durationS"] * 3.6 == pytest.approx(105, abs=0.5)


@pytest.mark.parametrize(
    ("tags", "road_type", "warning_kind"),
    [({"toll": "yes"}, "tolls", "toll"), ({"highway": "motorway"}, "highways", "highway")],
)
class TestAvoidedRoadType:
    def test_is_used_by_default(self, draw_bypass, tags, road_type, warning_kind):
        assert draw_bypass(tags).get_path("AD") == DIRECT

    def test_is_avoided_on_request(self, draw_bypass, tags, road_type, warning_kind):
        assert draw_bypass(tags).get_path("AD", avoidRoadTypes=[road_type]) == BYPASS

    def test_warns_when_unavoidable(self, draw_bypass, tags, road_type, warning_kind):
        kinds = draw_bypass(tags).get_warning_kinds("A1", avoidRoadTypes=[road_type])

        assert kinds == [warning_kind]


@pytest.fixture
def ferry_region(draw_map):
    drawing = """
        A-BC-D
        |    |
        |    |
        |    |
        E----F
    """
    return draw_map(drawing, {"AB": {}, "BC": FERRY, "CD": {}, "AEFD": {}}, cell_size_m=2000)


def test_ferry_warns(ferry_region):
    assert ferry_region.get_warning_kinds("AD") == ["ferry"]


def test_ferry_is_avoided_on_request(ferry_region):
    assert ferry_region.get_path("AD", avoidRoadTypes=["ferries"]) == "AEFD"


def test_excluded_point_closes_its_road(draw_bypass):
    region = draw_bypass({})

    assert region.get_path("AD", excludedPoints=[region.get_point("1")]) == BYPASS


def test_excluded_point_with_heading_leaves_other_direction_open(draw_bypass):
    region = draw_bypass({})
    westbound_closure = {**region.get_point("1"), "headingDeg": 270}

    assert region.get_path("AD", excludedPoints=[westbound_closure]) == DIRECT
