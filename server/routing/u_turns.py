"""Finds where a path turns round."""

from collections.abc import Iterator

from regions.geometry import Coordinate, compute_bearing, compute_bearing_at, compute_turn_angle
from routing.edges import Edge
from routing.maneuvers import get_maneuver_type
from routing.paths import TracedPath
from routing.route_enums import ManeuverType

U_TURN_TYPES = {ManeuverType.UTURN_LEFT, ManeuverType.UTURN_RIGHT}
MIN_REVERSAL_ANGLE_DEG = 120
MAX_RETRACE_ANGLE_DEG = 10
# A shorter loop that returns along the same road is a turning circle. A longer one is a block.
MAX_TURNING_LOOP_LENGTH_M = 150


def find_u_turn_edges(path: TracedPath, heading_deg: float | None) -> list[Edge]:
    """Return the edge that follows each U-turn, in travel order."""
    indexes = {
        maneuver["begin_shape_index"]
        for maneuver in path.engine_leg["maneuvers"]
        if get_maneuver_type(maneuver) in U_TURN_TYPES
    }
    indexes.update(find_return_indexes(path))
    if heading_deg is not None and path.edges:
        bearing = compute_bearing_at(path.coordinates[: path.edges[0].end_index + 1], 2)
        if compute_turn_angle(heading_deg, bearing) > MIN_REVERSAL_ANGLE_DEG:
            indexes.add(0)
    return [edge for edge in path.edges if edge.start_index in indexes]


def find_return_indexes(path: TracedPath) -> Iterator[int]:
    """Yield each index at which the path starts back along the edge that it just came from."""
    forward_road_ids = {edge.road_id for edge in path.edges if edge.is_forward}
    if forward_road_ids.isdisjoint(edge.road_id for edge in path.edges if not edge.is_forward):
        return
    edge_index_by_end: dict[Coordinate, int] = {}
    for edge_index, edge in enumerate(path.edges):
        node = path.coordinates[edge.start_index]
        # The edge before a dead end, and the edge before a loop that returns to this node.
        for earlier_index in {edge_index - 1, edge_index_by_end.get(node, -1)} - {-1}:
            earlier = path.edges[earlier_index]
            if is_reversed(path, earlier, edge) and is_turning_loop(
                path, path.edges[earlier_index + 1 : edge_index]
            ):
                yield edge.start_index
        if edge_index > 0:
            edge_index_by_end[node] = edge_index - 1


def is_turning_loop(path: TracedPath, edges: list[Edge]) -> bool:
    """True for a short loop that is no roundabout, and for no loop at all."""
    length_m = sum(path.measure_span(edge.start_index, edge.end_index) for edge in edges)
    return length_m <= MAX_TURNING_LOOP_LENGTH_M and not any(edge.is_roundabout for edge in edges)


def is_reversed(path: TracedPath, earlier: Edge, later: Edge) -> bool:
    node = path.coordinates[later.start_index]
    if earlier.road_id != later.road_id or earlier.is_forward == later.is_forward:
        return False
    # The direction on the way is not enough: a way can return to one of its own nodes.
    bearing_back = compute_bearing(node, path.coordinates[earlier.end_index - 1])
    bearing_out = compute_bearing(node, path.coordinates[later.start_index + 1])
    return compute_turn_angle(bearing_back, bearing_out) < MAX_RETRACE_ANGLE_DEG
