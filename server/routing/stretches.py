"""Excludes a whole restricted stretch at once, so that a search cannot rejoin it further on."""

from collections import deque
from collections.abc import Iterator
from itertools import pairwise

from regions.geometry import compute_distance, compute_offsets, find_longest_segment, slice_line
from regions.restrictions import Direction, Restriction
from regions.roads import Road
from routing.edges import MATCH_TOLERANCE_M
from routing.paths import TracedPath
from routing.road_network import RoadNetwork
from routing.route_request import Exclusion
from routing.verifier import Crossing

MAX_STRETCH_ROAD_COUNT = 200


def create_crossing_exclusions(
    network: RoadNetwork, path: TracedPath, crossing: Crossing, kept_road_ids: set[int]
) -> list[Exclusion]:
    """Exclude the driven edges of `crossing`, and the rest of its stretch but `kept_road_ids`."""
    driven_edges = crossing.edges
    exclusions = []
    restriction = crossing.restriction
    if not restriction.is_point and restriction.direction is Direction.BOTH:
        if restriction not in network.stretch_cache:
            network.stretch_cache[restriction] = find_stretch_exclusions(network, restriction)
        stretch = network.stretch_cache[restriction]
        excluded_road_ids = stretch.keys() - kept_road_ids
        driven_edges = tuple(
            edge
            for edge in driven_edges
            if edge.overlapping_road_ids or edge.road_id not in excluded_road_ids
        )
        exclusions = [item for road_id in sorted(excluded_road_ids) for item in stretch[road_id]]
    return [*map(path.create_exclusion, driven_edges), *exclusions]


def find_stretch_exclusions(network: RoadNetwork, first: Restriction) -> dict[int, list[Exclusion]]:
    """Follow the rule of `first` along connected roads. Return an exclusion for each edge."""
    exclusions: dict[int, list[Exclusion]] = {}
    pending = deque([first])
    seen = {first}
    while pending and len(exclusions) < MAX_STRETCH_ROAD_COUNT:
        restriction = pending.popleft()
        road = network.store.get_road(restriction.road_id)
        connected_roads = network.store.find_connected_roads(road)
        exclusions.setdefault(road.id, []).extend(exclude_edges(restriction, road, connected_roads))
        road_ids = [road.id, *(other.id for other in connected_roads)]
        for other in network.get_restrictions(road_ids):
            if other not in seen and is_continuation(restriction, other):
                seen.add(other)
                pending.append(other)
    return exclusions


def is_continuation(restriction: Restriction, other: Restriction) -> bool:
    return (
        other.kind is restriction.kind
        and other.limit == restriction.limit
        and other.direction is restriction.direction
        and other.applies_to is restriction.applies_to
        and other.is_destination_only == restriction.is_destination_only
        and not other.is_point
        and compute_distance(restriction.coordinates, other.coordinates) <= MATCH_TOLERANCE_M
    )


def exclude_edges(
    restriction: Restriction, road: Road, connected_roads: list[Road]
) -> Iterator[Exclusion]:
    offsets = compute_offsets(road.coordinates).tolist()
    start_m, end_m = restriction.span_m or (0, offsets[-1])
    junction_ids = {node_id for other in connected_roads for node_id in other.node_ids}
    junction_offsets = [
        offset
        for node_id, offset in zip(road.node_ids, offsets, strict=True)
        if node_id in junction_ids and start_m + 1 < offset < end_m - 1
    ]
    for edge_start_m, edge_end_m in pairwise([start_m, *junction_offsets, end_m]):
        if edge_start_m < edge_end_m:
            point, _ = find_longest_segment(slice_line(road.coordinates, edge_start_m, edge_end_m))
            yield Exclusion(point)
