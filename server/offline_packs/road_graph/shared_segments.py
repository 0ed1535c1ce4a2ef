"""Two ways over the same nodes are one roadway, so a sign on either holds for both.

The server's verifier applies that rule to each route. A pack stores the restriction on both ways.
"""

from collections.abc import Iterator
from dataclasses import replace
from itertools import pairwise

from regions.geometry import compute_offsets
from regions.restrictions import POSTED_KINDS, Direction, Restriction, create_restriction
from regions.road_store import RoadStore
from regions.roads import Road

type Segment = tuple[int, int]


def copy_to_shared_segments(store: RoadStore, restriction: Restriction) -> Iterator[Restriction]:
    """Yield `restriction` on each segment of another road that its span covers."""
    if restriction.kind not in POSTED_KINDS:
        return
    road = store.get_road(restriction.road_id)
    rule = replace(restriction, direction=Direction.BOTH)
    start_m, end_m = restriction.span_m or (0, float("inf"))
    spans = measure_segments(road)
    for other in store.find_connected_roads(road):
        other_spans = measure_segments(other)
        for first_id, second_id in pairwise(road.node_ids):
            other_span = other_spans.get((first_id, second_id))
            first_m, second_m = spans[first_id, second_id]
            if other_span is None or start_m > second_m or end_m < first_m:
                continue
            sign = 1 if other_span[0] <= other_span[1] else -1
            low_m, high_m = sorted(
                other_span[0] + sign * (offset_m - first_m)
                for offset_m in (max(start_m, first_m), min(end_m, second_m))
            )
            yield create_restriction(rule, other, (low_m, high_m))


def measure_segments(road: Road) -> dict[Segment, tuple[float, float]]:
    """Map each pair of neighbouring node ids, in both orders, to their offsets along `road`."""
    nodes = list(zip(road.node_ids, compute_offsets(road.coordinates).tolist(), strict=True))
    return {
        (first_id, second_id): (first_m, second_m)
        for ordered_nodes in (nodes[::-1], nodes)
        for (first_id, first_m), (second_id, second_m) in pairwise(ordered_nodes)
    }
