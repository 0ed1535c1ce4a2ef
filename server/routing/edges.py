"""Splits a line into the road edges that it follows."""

from dataclasses import dataclass
from itertools import groupby
from operator import attrgetter

import numpy as np
import shapely
from numpy.typing import NDArray

from regions.geometry import (
    compute_bbox,
    compute_segment_vectors,
    project_to_meters,
)
from regions.road_store import RoadStore
from regions.roads import Tags, get_speed_limit_kph
from regions.segment_index import SegmentIndex, SegmentMatch
from routing.road_network import Region

# Covers the rounding of a polyline, which is 0.1 m.
MATCH_TOLERANCE_M = 0.5
PARTIAL_SEGMENT_TOLERANCE_M = 0.25


class UnmatchedLineError(RuntimeError):
    """The line leaves the imported roads, so it cannot be verified."""


@dataclass(slots=True)
class Edge:
    """The part of a line between two junctions, by index into the line."""

    road_id: int
    is_forward: bool
    start_index: int
    end_index: int
    tags: Tags
    # Other roads that the map draws over the same nodes.
    overlapping_road_ids: tuple[int, ...]

    @property
    def speed_limit_kph(self) -> int | None:
        return get_speed_limit_kph(self.tags, self.is_forward)

    @property
    def is_tunnel(self) -> bool:
        return self.tags.get("tunnel", "no") != "no"

    @property
    def is_toll(self) -> bool:
        return self.tags.get("toll") == "yes"

    @property
    def is_motorway(self) -> bool:
        return self.tags.get("highway") in {"motorway", "motorway_link"}

    @property
    def is_roundabout(self) -> bool:
        return self.tags.get("junction") in {"roundabout", "circular"}


def trace_edges(region: Region, line: NDArray[np.float64]) -> list[Edge]:
    """Return edges that cover `line` without a gap, or none if it has no length."""
    edges: list[Edge] = []
    previous: SegmentMatch | None = None
    for matches in match_line(region.store, region.segment_index, line):
        overlapping_ids: tuple[int, ...] = ()
        if len(matches) > 1:
            matches.sort(key=lambda match: rank_match(match, region.get_road_tags(match.road_id)))
            overlapping_ids = tuple({other.road_id for other in matches} - {matches[0].road_id})
        match = matches[0]
        if previous is None or starts_new_edge(previous, match):
            start_index = edges[-1].end_index if edges else 0
            tags = region.get_road_tags(match.road_id)
            edges.append(
                Edge(match.road_id, match.is_forward, start_index, 0, tags, overlapping_ids)
            )
        edges[-1].end_index = match.end_index
        previous = match
    if edges:
        edges[-1].end_index = len(line) - 1
    return edges


def starts_new_edge(previous: SegmentMatch, match: SegmentMatch) -> bool:
    return (
        match.starts_at_junction
        or previous.ends_at_junction
        or match.road_id != previous.road_id
        or match.is_forward != previous.is_forward
    )


def rank_match(match: SegmentMatch, tags: Tags) -> tuple[bool, bool]:
    """Among overlapping roads, the engine takes one that is open in this direction, and paved."""
    is_wrong_way = tags.get("oneway") == ("-1" if match.is_forward else "yes")
    return is_wrong_way, tags["surface"] != "asphalt"


def match_line(
    store: RoadStore, index: SegmentIndex, line: NDArray[np.float64]
) -> list[list[SegmentMatch]]:
    """Return the alternative matches of each part, in order. Unmatched slivers are left out."""
    match_groups = []
    end_index = 0
    for start_index, group in groupby(index.match_segments(line), attrgetter("start_index")):
        if end_index < start_index:
            match_groups += match_gap(store, line, end_index, start_index)
        matches = list(group)
        match_groups.append(matches)
        end_index = matches[0].end_index
    return match_groups + match_gap(store, line, end_index, len(line) - 1)


def match_gap(
    store: RoadStore, line: NDArray[np.float64], start_index: int, end_index: int
) -> list[list[SegmentMatch]]:
    """Match the segments between two indexes of `line`, which the segment index does not hold."""
    lengths_m = np.hypot(*compute_segment_vectors(line[start_index : end_index + 1]).T).tolist()
    return [
        match_partial_segment(store, line, line_index)
        for line_index, length_m in enumerate(lengths_m, start_index)
        if length_m > MATCH_TOLERANCE_M
    ]


def match_partial_segment(
    store: RoadStore, line: NDArray[np.float64], line_index: int
) -> list[SegmentMatch]:
    """Match a segment that starts or ends between two nodes, as the ends of a route do."""
    start, end = line[line_index : line_index + 2].tolist()
    inner_points = [
        (start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction)
        for fraction in (0.1, 0.9)
    ]
    projected_points = list(map(shapely.Point, project_to_meters(inner_points, start)))
    matches = []
    for road in store.find_roads(compute_bbox([inner_points[0]], MATCH_TOLERANCE_M)):
        road_line = shapely.LineString(project_to_meters(road.coordinates, start))
        if shapely.dwithin(road_line, projected_points, PARTIAL_SEGMENT_TOLERANCE_M).all():
            start_m, end_m = (road_line.project(point) for point in projected_points)
            matches.append(
                SegmentMatch(line_index, line_index + 1, road.id, start_m < end_m, False, False)
            )
    if not matches:
        raise UnmatchedLineError(f"No road joins {start} and {end}.")
    return matches
