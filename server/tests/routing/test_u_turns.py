import pytest

EAST = 90
ONE_WAY = {"oneway": "yes", "name": "Main Street"}
DEAD_END_DRAWING = """
    A--1--B--C---------D
          |  |         |
          G  F---------E
"""


def test_driver_goes_round_block_instead_of_into_dead_end(draw_map):
    region = draw_map(DEAD_END_DRAWING, {"ABC": {}, "CDEFC": {"oneway": "yes"}, "BG": {}})

    assert region.get_path("1A", headingDeg=EAST) == "1BCDEFCBA"
    assert region.get_warning_kinds("1A", headingDeg=EAST) == []


def test_unavoidable_turn_round_warns(draw_map):
    ways = {"ABC": {}, "CDEFC": {"oneway": "yes", "maxheight": "3"}, "BG": {}}

    assert draw_map(DEAD_END_DRAWING, ways).get_warning_kinds("1A", headingDeg=EAST) == ["uTurn"]


@pytest.mark.parametrize(
    ("loop_tags", "expected_kinds"), [({}, ["uTurn"]), ({"junction": "roundabout"}, [])]
)
def test_turning_circle_is_u_turn_unless_roundabout(draw_map, loop_tags, expected_kinds):
    drawing = """
                    E
        A---1------B D
                    C
    """
    region = draw_map(drawing, {"AB": {}, "BCDEB": {"oneway": "yes", **loop_tags}}, cell_size_m=20)

    assert region.get_warning_kinds("1A", headingDeg=EAST) == expected_kinds


def test_leg_leaves_stop_in_either_direction(draw_map):
    region = draw_map(DEAD_END_DRAWING, {"ABC": {}, "CDEFC": {"oneway": "yes"}, "BG": {}})

    assert region.get_path("A1A", headingDeg=EAST) == "A11A"
    assert region.get_warning_kinds("A1A", headingDeg=EAST) == []


def test_banned_turn_is_not_made_by_way_of_dead_end(draw_map):
    drawing = """
           H--------I
           |        |
        G--B--C     |
           |        |
           A--------J
    """
    ways = {"AB": {}, "BG": {}, "BC": {}, "BHIJA": {}, "GH": {}}
    no_left_turn = ("AB", "B", "BG", {"restriction": "no_left_turn"})

    assert draw_map(drawing, ways, relations=[no_left_turn]).get_path("AG") == "ABHG"


@pytest.mark.parametrize(
    ("loop_tags", "expected_kinds"), [({}, []), ({"maxheight": "3"}, ["uTurn"])]
)
def test_median_u_turn_is_made_only_without_alternative(draw_map, loop_tags, expected_kinds):
    drawing = """
                                      I---------------------J
                                      |                     |
                                      |                     |
                                      |                     |
                                      |                     |
        F---------E-------------------D                     |
        A---------B-------------------C---------------------K
    """
    ways = {"ABC": ONE_WAY, "DEF": ONE_WAY, "BE": {"name": None}, "CKJID": loop_tags}

    assert draw_map(drawing, ways, cell_size_m=15).get_warning_kinds("AF") == expected_kinds


def test_driver_passes_many_median_crossings_to_avoid_u_turn(use_map):
    crossing_count = 20
    eastbound = [f"east{index}" for index in range(crossing_count + 2)]
    westbound = [f"west{index}" for index in range(crossing_count + 2)]
    positions = {"south": (39.59, -116.55), "north": (39.61, -116.55)}
    for index, (east, west) in enumerate(zip(eastbound, westbound, strict=True)):
        positions[east] = (39.6, -116.6 + index * 0.002)
        positions[west] = (39.60013, -116.6 + index * 0.002)
    ways = {
        tuple(eastbound): ONE_WAY,
        tuple(reversed(westbound)): ONE_WAY,
        (eastbound[-1], "south", "north", westbound[-1]): {},
        **{pair: {"name": None} for pair in zip(eastbound[1:-1], westbound[1:-1], strict=True)},
    }

    assert use_map(positions, ways).get_warning_kinds(["east0", "west0"]) == []
