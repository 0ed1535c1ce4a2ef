import pytest

STEEP = {"incline": "9%", "name": "Summit Road", "maxspeed": "60"}
LEVEL = {"maxspeed": "60"}


@pytest.fixture
def short_detour_region(draw_map):
    """The detour adds 40% to the time from A to D, and 67% from B to C."""
    drawing = """
        A-B--1--C-D
          |     |
          E-----F
    """
    ways = {"AB": LEVEL, "BC": STEEP, "CD": LEVEL, "BEFC": LEVEL}
    return draw_map(drawing, ways, cell_size_m=2000)


def test_pass_is_avoided_below_50_percent_more_time(short_detour_region):
    route = short_detour_region.get_route("AD")

    assert short_detour_region.list_nodes(route["polyline"]) == "ABEFCD"
    assert [item["kind"] for item in route["avoidedRestrictions"]] == ["hazardousPass"]
    assert route["warnings"] == []


def test_pass_is_used_with_named_warning_above_50_percent(short_detour_region):
    route = short_detour_region.get_route("BC")

    assert route["warnings"] == [
        "This route crosses a steep or winding mountain pass on Summit Road."
    ]
    assert route["avoidedRestrictions"] == []


def test_rule_applies_to_each_leg(short_detour_region):
    assert short_detour_region.get_path("ABCD") == "ABBCCD"


def test_stop_on_pass_is_reachable(short_detour_region):
    assert short_detour_region.get_warning_kinds("A1") == ["hazardousPass"]


def test_unavoidable_pass_does_not_excuse_avoidable_one(draw_map):
    drawing = """
        A--B-C--D-G
             E--F
    """
    ways = {"AB": STEEP, "BC": LEVEL, "CD": {**STEEP, "name": "Ridge Road"}, "DG": LEVEL}
    region = draw_map(drawing, {**ways, "CEFD": LEVEL}, cell_size_m=1000)

    assert region.get_path("AG") == "ABCEFDG"


def test_override_removes_pass(short_detour_region, moderator_client):
    point = short_detour_region.get_point("1")
    override = {**point, "kind": "notHazardousPass", "radiusM": 500}

    moderator_client.post("/moderation/restriction-overrides", override)

    assert short_detour_region.get_path("AD") == "ABCD"
