"""Finds where a path turns round."""

from collections.abc import Iterator

from regions.geometry import compute_bearing, compute_bearing_at, compute_turn_angle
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
    for edge_index, edge in enumerate(path.edges):
        # The edges between the two passes form the loop, which is empty at a dead end.
        for earlier in reversed(path.edges[max(edge_index - 6, 0) : edge_index]):
            if path.measure_span(earlier.end_index, edge.start_index) > MAX_TURNING_LOOP_LENGTH_M:
                break
            if earlier.is_roundabout:
                break
            if is_reversed(path, earlier, edge):
                yield edge.start_index
                break


def is_reversed(path: TracedPath, earlier: Edge, later: Edge) -> bool:
    node = path.coordinates[later.start_index]
    if earlier.road_id != later.road_id or path.coordinates[earlier.end_index] != node:
        return False
    # The direction on the way is not enough: a way can return to one of its own nodes.
    bearing_back = compute_bearing(node, path.coordinates[earlier.end_index - 1])
    bearing_out = compute_bearing(node, path.coordinates[later.start_index + 1])
    return compute_turn_angle(bearing_back, bearing_out) < MAX_RETRACE_ANGLE_DEG
