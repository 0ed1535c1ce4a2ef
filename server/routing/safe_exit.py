"""Leads a driver who starts on a closed road off it."""

import heapq
from collections.abc import Iterator

from regions.geometry import Coordinate, compute_distance, encode_polyline
from regions.restrictions import Restriction, RestrictionKind
from regions.roads import Structure
from routing.engine import CAR_COSTING, build_location
from routing.path_search import PathSearch
from routing.paths import TracedPath, trace_path

MAX_CLOSED_ROAD_COUNT = 300
MAX_EXIT_COUNT = 12


def is_physical_barrier(restriction: Restriction) -> bool:
    """True for what can damage the vehicle or collapse under it, whatever the law allows."""
    if restriction.kind is RestrictionKind.WEIGHT:
        return restriction.structure is Structure.BRIDGE
    return restriction.kind in {RestrictionKind.HEIGHT, RestrictionKind.WIDTH}


def find_exit_paths(search: PathSearch, car_path: TracedPath) -> list[TracedPath]:
    """Return the paths from the origin to an open road that pass no barrier, shortest first."""
    # Without the heading: the shortest exit may be behind the driver.
    origin = {**build_location(car_path.coordinates[0]), "minimum_reachability": 0}
    costing = {**CAR_COSTING, "shortest": True}
    exit_paths = []
    for node in find_exit_nodes(search, car_path):
        destination = {**build_location(node), "minimum_reachability": 0}
        leg = search.engine.find_leg(origin, destination, costing, search.options.exclusions)
        path = trace_path(search.engine, search.network, leg) if leg else None
        if path and not path.select_crossings(
            lambda item: search.is_closed(item) and is_physical_barrier(item)
        ):
            exit_paths.append(path)
    return sorted(exit_paths, key=lambda path: path.distance_m)


def find_exit_nodes(search: PathSearch, car_path: TracedPath) -> list[Coordinate]:
    """Return the nearest nodes at which the closed roads around the origin meet an open road."""
    origin = car_path.coordinates[0]
    pending = [(0.0, car_path.edges[0].road_id)]
    seen_road_ids = {pending[0][1]}
    exit_nodes: set[Coordinate] = set()
    for _ in range(MAX_CLOSED_ROAD_COUNT):
        if not pending or len(exit_nodes) >= MAX_EXIT_COUNT:
            break
        _, road_id = heapq.heappop(pending)
        for node, other_road_id in iterate_junctions(search, road_id):
            if not search.is_on_closed_road(node):
                exit_nodes.add(node)
            elif other_road_id not in seen_road_ids:
                seen_road_ids.add(other_road_id)
                heapq.heappush(pending, (compute_distance([origin], [node]), other_road_id))
    return sorted(exit_nodes, key=lambda node: compute_distance([origin], [node]))[:MAX_EXIT_COUNT]


def iterate_junctions(search: PathSearch, road_id: int) -> Iterator[tuple[Coordinate, int]]:
    """Yield each node that the road shares with another road, and that road's id."""
    road = search.network.store.get_road(road_id)
    coordinates_by_node_id = dict(zip(road.node_ids, road.coordinates, strict=True))
    for other in search.network.store.find_connected_roads(road):
        for node_id in coordinates_by_node_id.keys() & other.node_ids:
            yield coordinates_by_node_id[node_id], other.id


def join_paths(search: PathSearch, exit_path: TracedPath, onward_path: TracedPath) -> TracedPath:
    """Describe both paths as one, so that the junction between them gets its maneuver."""
    coordinates = exit_path.coordinates + onward_path.coordinates[1:]
    leg = search.engine.describe_line(encode_polyline(coordinates))
    return trace_path(search.engine, search.network, leg)
