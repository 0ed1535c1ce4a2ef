"""Leads a driver who starts on a closed road off it."""

import heapq
from collections.abc import Iterator

from regions.geometry import (
    Coordinate,
    compute_bearing_at,
    compute_distance,
    compute_turn_angle,
    encode_polyline,
)
from regions.restrictions import Restriction, RestrictionKind
from regions.roads import Structure
from routing.engine import CAR_COSTING, Json, build_location
from routing.maneuvers import MANEUVER_TYPES
from routing.path_search import PathSearch
from routing.paths import TracedPath, trace_path
from routing.route_enums import ManeuverType

MAX_CLOSED_ROAD_COUNT = 300
MAX_EXIT_COUNT = 12
MAX_SEARCH_COUNT_PER_EXIT = 4
BEARING_DISTANCE_M = 3
MAX_STRAIGHT_ANGLE_DEG = 30


def is_physical_barrier(restriction: Restriction) -> bool:
    """True for what can damage the vehicle or collapse under it, whatever the law allows."""
    if restriction.kind is RestrictionKind.WEIGHT:
        return restriction.structure is Structure.BRIDGE
    return restriction.kind in {RestrictionKind.HEIGHT, RestrictionKind.WIDTH}


def find_exit_paths(search: PathSearch, car_path: TracedPath) -> list[TracedPath]:
    """Return the paths from the origin to an open road that pass no barrier, shortest first."""
    # Without the heading: the shortest exit may be behind the driver.
    origin = {**build_location(car_path.coordinates[0]), "minimum_reachability": 0}
    paths = (find_exit_path(search, origin, node) for node in find_exit_nodes(search, car_path))
    exit_paths = [path for path in paths if path and not reenters_closed_road(search, path)]
    return sorted(exit_paths, key=lambda path: path.distance_m)


def find_exit_path(search: PathSearch, origin: Json, node: Coordinate) -> TracedPath | None:
    """Return the shortest path to `node` that passes no barrier."""
    destination = {**build_location(node), "minimum_reachability": 0}
    costing = {**CAR_COSTING, "shortest": True}
    exclusions = list(search.options.exclusions)
    for _ in range(MAX_SEARCH_COUNT_PER_EXIT):
        leg = search.engine.find_leg(origin, destination, costing, exclusions)
        if leg is None:
            return None
        path = trace_path(search.network, leg)
        barriers = path.select_crossings(
            lambda item: search.is_closed(item) and is_physical_barrier(item)
        )
        if not barriers:
            return path
        exclusions += [path.create_exclusion(edge) for item in barriers for edge in item.edges]
    return None


def reenters_closed_road(search: PathSearch, path: TracedPath) -> bool:
    """True if `path` reaches an open road and then crosses a closed one."""
    end_index = 0
    for crossing in path.select_crossings(search.is_closed):
        if crossing.start_index > end_index:
            return True
        end_index = max(end_index, crossing.end_index)
    return False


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
    """Join both into one leg, in which the onward departure becomes a turn."""
    junction_index = len(exit_path.coordinates) - 1
    coordinates = exit_path.coordinates + onward_path.coordinates[1:]
    departure, *later_maneuvers = (
        {**maneuver, "begin_shape_index": maneuver["begin_shape_index"] + junction_index}
        for maneuver in onward_path.engine_leg["maneuvers"]
    )
    turn = convert_to_turn(
        departure,
        compute_bearing_at(exit_path.coordinates, exit_path.offsets_m[-1] - BEARING_DISTANCE_M),
        compute_bearing_at(onward_path.coordinates, BEARING_DISTANCE_M),
    )
    leg = {
        "shape": encode_polyline(coordinates),
        "summary": {
            "length": (exit_path.distance_m + onward_path.distance_m) / 1000,
            "time": exit_path.duration_s + onward_path.duration_s,
        },
        "maneuvers": [*exit_path.engine_leg["maneuvers"][:-1], turn, *later_maneuvers],
    }
    return trace_path(search.network, leg)


def convert_to_turn(departure: Json, bearing_before: float, bearing_after: float) -> Json:
    angle = (bearing_after - bearing_before) % 360
    if compute_turn_angle(bearing_before, bearing_after) < MAX_STRAIGHT_ANGLE_DEG:
        maneuver_type, action = ManeuverType.CONTINUE, "Continue"
    elif angle < 180:
        maneuver_type, action = ManeuverType.RIGHT, "Turn right"
    else:
        maneuver_type, action = ManeuverType.LEFT, "Turn left"
    names = "/".join(departure.get("begin_street_names") or departure.get("street_names", []))
    engine_type = next(number for number, value in MANEUVER_TYPES.items() if value is maneuver_type)
    instruction = f"{action} onto {names}." if names else f"{action}."
    return {**departure, "type": engine_type, "instruction": instruction}
