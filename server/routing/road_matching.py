"""Finds the roads that a position means, with the help of a road name or a heading."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

import numpy as np

from regions.geometry import (
    Coordinate,
    compute_bbox,
    compute_bearing_at,
    compute_distance,
    compute_length,
    compute_turn_angle,
    interpolate_point,
    interpolate_points,
    locate_point,
    project_to_meters,
)
from regions.road_store import RoadStore
from regions.roads import Road, split_refs

MAX_POINT_DISTANCE_M = 50
MAX_HEADING_DIFFERENCE_DEG = 45
SAMPLE_INTERVAL_M = 10
# A road this much farther than the nearest one may be the underpass below it.
AMBIGUOUS_DISTANCE_M = 10


@dataclass(frozen=True)
class RoadMatch:
    road: Road
    span_m: tuple[float, float]


def get_road_name(road: Road) -> str:
    return road.name or road.ref or ""


def normalize_name(name: str) -> str:
    return re.sub(r"[\W_]", "", name.casefold())


def has_name(road: Road, road_name: str) -> bool:
    """Compare with the name and each ref. `road_name` may list alternatives, split by `;`.

    A blank `road_name` matches a road that has neither.
    """
    names = split_refs(road.name) + split_refs(road.ref) or [""]
    expected_names = set(map(normalize_name, split_refs(road_name) or [""]))
    return not expected_names.isdisjoint(map(normalize_name, names))


def find_roads_near(
    store: RoadStore, position: Coordinate, distance_m: float = MAX_POINT_DISTANCE_M
) -> list[Road]:
    """Return the roads within `distance_m` of `position`, nearest first."""
    roads = store.find_roads(compute_bbox([position], distance_m))
    distances = {road.id: compute_distance([position], road.coordinates) for road in roads}
    near_roads = [road for road in roads if distances[road.id] <= distance_m]
    return sorted(near_roads, key=lambda road: distances[road.id])


def find_candidate_names(store: RoadStore, position: Coordinate) -> set[str]:
    """Return the names of the roads that `position` may mean. An unnamed road gives ""."""
    roads = find_roads_near(store, position)
    distances_m = [compute_distance([position], road.coordinates) for road in roads]
    return {
        get_road_name(road)
        for road, distance_m in zip(roads, distances_m, strict=True)
        if distance_m <= distances_m[0] + AMBIGUOUS_DISTANCE_M
    }


def is_along_heading(road: Road, position: Coordinate, heading_deg: float) -> bool:
    """True if `road` can be driven in about that direction where it passes `position`."""
    bearing = compute_bearing_at(road.coordinates, locate_point(road.coordinates, position))
    angle = compute_turn_angle(bearing, heading_deg)
    return (road.can_drive_forward and angle <= MAX_HEADING_DIFFERENCE_DEG) or (
        road.can_drive_backward and angle >= 180 - MAX_HEADING_DIFFERENCE_DEG
    )


def snap_to_road(road: Road, position: Coordinate) -> Coordinate:
    return interpolate_point(road.coordinates, locate_point(road.coordinates, position))


def match_roads(
    store: RoadStore, position: Coordinate, road_name: str, radius_m: float
) -> list[RoadMatch]:
    if radius_m == 0:
        return list(match_point(store, position, road_name))
    return list(match_circle(store, position, road_name, radius_m))


def match_point(store: RoadStore, position: Coordinate, road_name: str) -> Iterator[RoadMatch]:
    """Yield the nearest point of the road, and of a divided road's other carriageway."""
    roads = [road for road in find_roads_near(store, position) if has_name(road, road_name)]
    for road in roads:
        offset_m = locate_point(road.coordinates, position)
        is_alongside = 1 < offset_m < compute_length(road.coordinates) - 1
        is_one_way = road.can_drive_forward != road.can_drive_backward
        if road is roads[0] or (road_name and is_alongside and is_one_way):
            yield RoadMatch(road, (offset_m, offset_m))


def match_circle(
    store: RoadStore, center: Coordinate, road_name: str, radius_m: float
) -> Iterator[RoadMatch]:
    for road in store.find_roads(compute_bbox([center], radius_m)):
        if not has_name(road, road_name):
            continue
        length_m = compute_length(road.coordinates)
        offsets = np.append(np.arange(0, length_m, SAMPLE_INTERVAL_M), length_m)
        samples = project_to_meters(interpolate_points(road.coordinates, offsets), center)
        inside = offsets[np.hypot(*samples.T) <= radius_m]
        if len(inside):
            yield RoadMatch(road, (float(inside[0]), float(inside[-1])))
