"""Curve and outline construction. Coordinates are metres east and north of the region's origin."""

import math
from collections.abc import Sequence
from itertools import pairwise
from random import Random

import numpy as np
from shapely import LineString, Point, Polygon

ORIGIN_LAT = 38.5
ORIGIN_LNG = -116.4
METRES_PER_DEGREE_LAT = 111_000
METRES_PER_DEGREE_LNG = 86_900
WIDTH_M = 60_000
HEIGHT_M = 40_000

SMOOTHING_ITERATIONS = 4
SIMPLIFY_TOLERANCE_M = 0.5


def convert_to_lng_lat(point: Point) -> tuple[float, float]:
    return (
        round(ORIGIN_LNG + point.x / METRES_PER_DEGREE_LNG, 7),
        round(ORIGIN_LAT + point.y / METRES_PER_DEGREE_LAT, 7),
    )


def parse_kilometre_point(coordinates: Sequence[float]) -> Point:
    return Point(coordinates[0] * 1000, coordinates[1] * 1000)


def smooth_line(points: Sequence[Point]) -> LineString:
    """Round the corners with Chaikin's algorithm. The first and last point do not move."""
    vertices = np.array([(point.x, point.y) for point in points])
    for _ in range(SMOOTHING_ITERATIONS):
        starts, ends = vertices[:-1], vertices[1:]
        cuts = np.stack([0.75 * starts + 0.25 * ends, 0.25 * starts + 0.75 * ends], axis=1)
        vertices = np.vstack([vertices[:1], cuts.reshape(-1, 2), vertices[-1:]])
    return LineString(LineString(vertices).simplify(SIMPLIFY_TOLERANCE_M).coords)


def get_offset_point(line: LineString, distance_m: float, right_offset_m: float) -> Point:
    """Return the point `distance_m` along `line` and `right_offset_m` to its right."""
    center = line.interpolate(distance_m)
    behind = line.interpolate(max(distance_m - 1, 0))
    ahead = line.interpolate(distance_m + 1)
    scale = right_offset_m / behind.distance(ahead)
    return Point(center.x + (ahead.y - behind.y) * scale, center.y - (ahead.x - behind.x) * scale)


def build_parallel_line(line: LineString, right_offset_m: float) -> LineString:
    return LineString(line.offset_curve(-right_offset_m).coords)


def build_curve(
    points: Sequence[Point], random: Random, amplitude_m: float, spacing_m: float = 700
) -> LineString:
    """Follow `points`, deviating by up to `amplitude_m` about every `spacing_m`."""
    displaced = [points[0]]
    for start, end in pairwise(points):
        segment = LineString([start, end])
        step_count = round(segment.length / spacing_m) if amplitude_m else 1
        for step in range(1, step_count):
            offset_m = random.uniform(-amplitude_m, amplitude_m)
            displaced.append(
                get_offset_point(segment, segment.length * step / step_count, offset_m)
            )
        displaced.append(end)
    return smooth_line(displaced)


def build_switchbacks(start: Point, end: Point, random: Random) -> LineString:
    """Climb from `start` to `end` in hairpin turns, well over 450 degrees per kilometre."""
    axis = LineString([start, end])
    turn_count = round(axis.length / 95)
    hairpins = [
        get_offset_point(
            axis, axis.length * index / turn_count, (-1) ** index * random.uniform(120, 230)
        )
        for index in range(1, turn_count)
    ]
    return smooth_line([start, *hairpins, end])


def build_outline(
    center: Point, radii_m: tuple[float, float], random: Random, roughness: float
) -> Polygon:
    """Return an ellipse whose radius varies by about `roughness`, like a natural boundary."""
    angles = np.linspace(0, math.tau, 360 if roughness else 32, endpoint=False)
    scale = np.ones_like(angles)
    for harmonic in range(2, 32):
        amplitude = roughness * random.uniform(0.3, 1) / harmonic**1.15
        scale += amplitude * np.sin(harmonic * angles + random.uniform(0, math.tau))
    eastings = center.x + radii_m[0] * scale * np.cos(angles)
    northings = center.y + radii_m[1] * scale * np.sin(angles)
    return Polygon(np.column_stack([eastings, northings]))
