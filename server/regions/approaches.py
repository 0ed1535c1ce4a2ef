"""The roads that lead into a restriction, so that only a driver heading for it is warned."""

from collections.abc import Iterator

from regions.geometry import (
    Coordinate,
    compute_bbox,
    compute_bearing,
    compute_length,
    compute_turn_angle,
    encode_polyline,
    slice_line,
)
from regions.restrictions import Direction, Restriction
from regions.road_store import RoadStore
from regions.roads import Road, Structure

APPROACH_LENGTH_M = 800
# How far an approach continues into a restricted stretch.
OVERLAP_LENGTH_M = 50
MAX_CONTINUATION_ANGLE_DEG = 45
MAX_UNNAMED_ROAD_COUNT = 3


def build_approach_polylines(store: RoadStore, restriction: Restriction) -> list[str]:
    """Return one polyline, in travel order, for each direction that `restriction` applies to."""
    road = store.get_road(restriction.road_id)
    road_length = compute_length(road.coordinates)
    start_m, end_m = restriction.span_m or (0, road_length)
    overlap_m = min(OVERLAP_LENGTH_M, (end_m - start_m) / 2)
    lines = []
    if road.can_drive_forward and restriction.direction is not Direction.BACKWARD:
        lines.append(slice_line(road.coordinates, 0, start_m + overlap_m))
    if road.can_drive_backward and restriction.direction is not Direction.FORWARD:
        lines.append(slice_line(road.coordinates[::-1], 0, road_length - end_m + overlap_m))
    return [
        encode_polyline(extend_backward(store, road, line))
        for line in lines
        if compute_length(line) > 0.5
    ]


def extend_backward(store: RoadStore, road: Road, line: list[Coordinate]) -> list[Coordinate]:
    """Prepend the roads that continue into `line`, and cut the result to the approach length."""
    visited_ids = {road.id}
    while (length := compute_length(line)) < APPROACH_LENGTH_M:
        bearing = compute_bearing(line[0], line[1])
        candidates = []
        for other, incoming in find_incoming_lines(store, line[0]):
            angle = compute_turn_angle(compute_bearing(*incoming[-2:]), bearing)
            is_same_road = bool(road.name) and other.name == road.name and angle < 135
            if other.id not in visited_ids and (is_same_road or angle < MAX_CONTINUATION_ANGLE_DEG):
                candidates.append(((not is_same_road, angle), other, incoming))
        if not candidates:
            return line
        _, road, incoming = min(candidates, key=lambda candidate: candidate[0])
        visited_ids.add(road.id)
        line = incoming[:-1] + line
    return slice_line(line, length - APPROACH_LENGTH_M, length)


def find_incoming_lines(
    store: RoadStore, node: Coordinate
) -> Iterator[tuple[Road, list[Coordinate]]]:
    """Yield each part of a road that can be driven to `node`, in travel order."""
    for road in store.find_roads(compute_bbox([node])):
        if node not in road.coordinates:
            continue
        index = road.coordinates.index(node)
        if road.can_drive_forward and index > 0:
            yield road, road.coordinates[: index + 1]
        if road.can_drive_backward and index < len(road.coordinates) - 1:
            yield road, road.coordinates[index:][::-1]


def find_structure_name(store: RoadStore, restriction: Restriction) -> str | None:
    """Name an unnamed bridge or tunnel after the nearest road of its class that continues it."""
    if restriction.structure is Structure.ROAD:
        return None
    roads = [store.get_road(restriction.road_id)]
    for _ in range(MAX_UNNAMED_ROAD_COUNT):
        roads = [
            other
            for road in roads
            for other in store.find_connected_roads(road)
            if other.tags.get("highway") == road.tags.get("highway")
            and {other.node_ids[0], other.node_ids[-1]} & {road.node_ids[0], road.node_ids[-1]}
        ]
        if name := next((road.name for road in roads if road.name), None):
            return name
    return None
