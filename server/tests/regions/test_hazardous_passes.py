import math
from itertools import pairwise

import pytest

from regions.geometry import METERS_PER_DEGREE, compute_length
from regions.hazardous_passes import find_hazardous_passes, get_pass_group_keys
from regions.roads import Road

STEP_M = 50


def build_line(sections):
    """Return a line on the equator. Each section is (length in metres, degrees turned per km)."""
    points = [(0.0, 0.0)]
    for length_m, degrees_per_km in sections:
        for step in range(length_m // STEP_M):
            bearing = math.radians(degrees_per_km * STEP_M / 1000 / 2 * (-1) ** step)
            x, y = points[-1]
            points.append((x + STEP_M * math.cos(bearing), y + STEP_M * math.sin(bearing)))
    return [(x / METERS_PER_DEGREE, y / METERS_PER_DEGREE) for x, y in points]


def split_into_roads(line, road_count=1, **tags):
    """Split `line` into roads of equal length, every second one of them reversed."""
    boundaries = [index * (len(line) - 1) // road_count for index in range(road_count + 1)]
    roads = []
    for road_id, (start, end) in enumerate(pairwise(boundaries)):
        indexes = list(range(start, end + 1))[:: -1 if road_id % 2 else 1]
        roads.append(Road(road_id, indexes, [line[index] for index in indexes], tags))
    return roads


def measure_passes(roads):
    return sum(compute_length(item.coordinates) for item in find_hazardous_passes(roads))


@pytest.mark.parametrize(("degrees_per_km", "is_pass"), [(430, False), (470, True)])
def test_curvature_threshold_is_450_degrees_per_km(degrees_per_km, is_pass):
    roads = split_into_roads(build_line([(4000, degrees_per_km)]))

    assert (measure_passes(roads) > 0) is is_pass


def test_short_winding_section_is_no_pass():
    assert measure_passes(split_into_roads(build_line([(3000, 0), (1000, 900), (3000, 0)]))) == 0


def test_pass_spans_ways_and_omits_straight_approaches():
    line = build_line([(3000, 0), (2000, 900), (3000, 0)])

    passes = list(find_hazardous_passes(split_into_roads(line, road_count=6)))

    offsets_m = [lng * METERS_PER_DEGREE for item in passes for lng, _ in item.coordinates]
    assert (min(offsets_m), max(offsets_m)) == pytest.approx((3000, 4850), abs=150)


@pytest.mark.parametrize(
    ("incline", "length_m", "is_pass"),
    [
        ("8%", 1100, True),
        ("-10%", 1100, True),
        ("5°", 1100, True),
        ("7.9%", 5000, False),
        ("12%", 900, False),
        ("up", 5000, False),
    ],
)
def test_grade_threshold_is_8_percent_for_1_km(incline, length_m, is_pass):
    roads = split_into_roads(build_line([(length_m, 0)]), road_count=2, incline=incline)

    assert (measure_passes(roads) > 0) is is_pass


@pytest.mark.parametrize(
    ("tags", "expected_keys"),
    [
        ({"highway": "primary", "ref": "VT 15;VT 108", "name": "Main"}, ["VT 15", "VT 108"]),
        ({"highway": "tertiary", "name": "Gap Road"}, ["Gap Road"]),
        ({"highway": "primary", "ref": "VT 108", "oneway": "yes"}, []),
        ({"highway": "residential", "name": "Gap Road"}, []),
    ],
)
def test_two_way_main_roads_are_grouped_by_ref_or_name(tags, expected_keys):
    (road,) = split_into_roads(build_line([(100, 0)]), **tags)

    assert get_pass_group_keys(road) == expected_keys
