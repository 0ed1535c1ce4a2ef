"""Finds every stored restriction that a line crosses. The engine's own opinion plays no part."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass, replace
from functools import cache

import numpy as np
import shapely
from numpy.typing import NDArray

from regions.geometry import (
    Coordinate,
    project_geometry,
    project_to_meters,
    slice_line,
)
from regions.restrictions import CLOSING_KINDS, POSTED_KINDS, Direction, Restriction
from routing.edges import MATCH_TOLERANCE_M, Edge
from routing.road_network import RoadNetwork

# A line that only touches the end of a stretch does not cross it.
STRETCH_INSET_M = 1.0


@dataclass(frozen=True)
class Crossing:
    """A restriction between two indexes of a line, with the edges that carry it."""

    restriction: Restriction
    start_index: int
    end_index: int
    edges: tuple[Edge, ...]


def find_crossings(
    network: RoadNetwork, points: NDArray[np.float64], edges: Sequence[Edge]
) -> list[Crossing]:
    """Return one crossing for each edge and restriction that applies in its travel direction."""
    road_ids = {road_id for edge in edges for road_id in (edge.road_id, *edge.overlapping_road_ids)}
    restrictions_by_road_id: defaultdict[int, list[Restriction]] = defaultdict(list)
    for restriction in network.get_restrictions(road_ids):
        restrictions_by_road_id[restriction.road_id].append(restriction)
    # Cached for this call only: a prepared geometry is not thread-safe.
    get_geometry = cache(project_restriction)
    crossings = []
    for edge in edges:
        if edge.road_id not in restrictions_by_road_id and not edge.overlapping_road_ids:
            continue
        for restriction in select_edge_restrictions(edge, restrictions_by_road_id):
            if restriction.span_m is None:
                crossings.append(Crossing(restriction, edge.start_index, edge.end_index, (edge,)))
                continue
            line = points[edge.start_index : edge.end_index + 1]
            if overlap := find_overlap(restriction, get_geometry(restriction), line):
                start_index, end_index = (edge.start_index + index for index in overlap)
                crossings.append(Crossing(restriction, start_index, end_index, (edge,)))
    return sorted(crossings, key=lambda crossing: crossing.start_index)


def select_edge_restrictions(
    edge: Edge, restrictions_by_road_id: Mapping[int, list[Restriction]]
) -> Iterator[Restriction]:
    opposite = Direction.BACKWARD if edge.is_forward else Direction.FORWARD
    for restriction in restrictions_by_road_id.get(edge.road_id, ()):
        if restriction.direction is not opposite:
            yield restriction
    # Two ways over the same nodes are one roadway, so a sign on either holds for both.
    for road_id in edge.overlapping_road_ids:
        for restriction in restrictions_by_road_id.get(road_id, ()):
            if restriction.kind in POSTED_KINDS:
                yield restriction


def project_restriction(restriction: Restriction) -> shapely.Geometry:
    """Return the restricted part of a road, in metres from its first coordinate."""
    restricted: Sequence[Coordinate] = restriction.coordinates
    start_m, end_m = restriction.span_m or (0, 0)
    if end_m - start_m > 3 * STRETCH_INSET_M:
        restricted = slice_line(restricted, STRETCH_INSET_M, end_m - start_m - STRETCH_INSET_M)
    geometry = project_geometry(restricted, restriction.coordinates[0])
    shapely.prepare(geometry)
    return geometry


def find_overlap(
    restriction: Restriction, geometry: shapely.Geometry, line: NDArray[np.float64]
) -> tuple[int, int] | None:
    """Return the indexes that enclose the overlap. `line` is a part of the restriction's road."""
    points = project_to_meters(line, restriction.coordinates[0])
    end_segments = shapely.linestrings([points[:2], points[-2:]])
    if shapely.dwithin(geometry, end_segments, MATCH_TOLERANCE_M).all():
        return 0, len(line) - 1
    segments = shapely.linestrings(np.stack([points[:-1], points[1:]], axis=1))
    indexes = np.flatnonzero(shapely.dwithin(geometry, segments, MATCH_TOLERANCE_M))
    return (int(indexes[0]), int(indexes[-1]) + 1) if len(indexes) else None


def merge_crossings(crossings: Iterable[Crossing]) -> list[Crossing]:
    """Join touching crossings that a driver sees as one. `crossings` are in travel order."""
    merged: list[Crossing] = []
    last_index_by_key: dict[object, int] = {}
    for crossing in crossings:
        item = crossing.restriction
        # A pass or a dirt road is one hazard, however often its name changes.
        road_name = item.road_name if item.kind in CLOSING_KINDS else None
        key = (item.kind, item.limit, item.applies_to, item.is_destination_only, road_name)
        index = last_index_by_key.get(key)
        if index is None or merged[index].end_index < crossing.start_index:
            last_index_by_key[key] = len(merged)
            merged.append(crossing)
        else:
            previous = merged[index]
            end_index = max(previous.end_index, crossing.end_index)
            merged[index] = replace(
                previous, end_index=end_index, edges=previous.edges + crossing.edges
            )
    return merged
