from collections.abc import Callable
from dataclasses import dataclass
from functools import cached_property
from itertools import chain

import numpy as np
from numpy.typing import NDArray

from regions.geometry import Coordinate, compute_offsets, decode_polyline, find_longest_segment
from regions.restrictions import Restriction
from routing.edges import Edge, trace_edges
from routing.engine import Json
from routing.road_network import RoadNetwork
from routing.route_request import Exclusion
from routing.verifier import Crossing, find_crossings, merge_crossings


@dataclass(frozen=True)
class TracedPath:
    """An engine leg with every restriction that it crosses, and the exclusions that led to it."""

    engine_leg: Json
    coordinates: list[Coordinate]
    # `coordinates` as an array, converted once.
    points: NDArray[np.float64]
    edges: list[Edge]
    crossings: list[Crossing]
    exclusions: tuple[Exclusion, ...]
    # Into `PathSearch.relaxations`: the strictest options under which a path was found.
    relaxation_index: int

    @property
    def polyline(self) -> str:
        return str(self.engine_leg["shape"])

    @property
    def distance_m(self) -> float:
        return float(round(self.engine_leg["summary"]["length"] * 1000))

    @property
    def duration_s(self) -> float:
        return float(round(self.engine_leg["summary"]["time"], 1))

    @cached_property
    def offsets_m(self) -> NDArray[np.float64]:
        return compute_offsets(self.points)

    def measure_span(self, start_index: int, end_index: int) -> float:
        return float(self.offsets_m[end_index] - self.offsets_m[start_index])

    def select_crossings(self, predicate: Callable[[Restriction], bool]) -> list[Crossing]:
        """Return the merged crossings whose restriction satisfies `predicate`."""
        return merge_crossings(item for item in self.crossings if predicate(item.restriction))

    def create_exclusion(self, edge: Edge) -> Exclusion:
        """Close the driven part of `edge`, in the driven direction only.

        A stop on the same edge stays reachable from the other side.
        """
        line = self.coordinates[edge.start_index : edge.end_index + 1]
        # The engine may have driven any of the ways that overlap here.
        return Exclusion(
            *find_longest_segment(line), radius_m=1 if edge.overlapping_road_ids else 0
        )


def trace_path(
    network: RoadNetwork,
    engine_leg: Json,
    exclusions: tuple[Exclusion, ...] = (),
    relaxation_index: int = 0,
) -> TracedPath:
    coordinates = decode_polyline(engine_leg["shape"])
    points = np.fromiter(chain.from_iterable(coordinates), np.float64).reshape(-1, 2)
    edges = trace_edges(network.region, points)
    crossings = find_crossings(network, points, edges)
    return TracedPath(
        engine_leg, coordinates, points, edges, crossings, exclusions, relaxation_index
    )
