"""Derives hazardous passes from curvature and grade. OpenStreetMap has no tag for them."""

import math
import re
from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import groupby

import numpy as np
from numpy.typing import NDArray

from regions.geometry import Coordinate, compute_length, compute_segment_vectors, interpolate_points
from regions.restrictions import Restriction, RestrictionKind, Rule, create_restriction
from regions.roads import Road, split_refs

PASS_HIGHWAYS = {"trunk", "primary", "secondary", "tertiary"}
SAMPLE_INTERVAL_M = 10
CURVATURE_WINDOW_M = 3000
MIN_CURVATURE_DEG_PER_M = 450 / 1000
# A winding window can begin on a straight. The pass begins where this much road winds as well.
TRIM_WINDOW_M = 200
MIN_GRADE_PERCENT = 8
MIN_GRADE_LENGTH_M = 1000

type Span = tuple[float, float]


@dataclass(frozen=True)
class ChainLink:
    """A road within a chain of roads that are joined end to end."""

    road: Road
    is_reversed: bool
    start_m: float
    end_m: float


def get_pass_group_keys(road: Road) -> list[str]:
    """Return the refs or the name by which `road` is merged, or nothing if it cannot be a pass."""
    is_two_way = road.can_drive_forward and road.can_drive_backward
    if road.tags.get("highway") not in PASS_HIGHWAYS or not is_two_way:
        return []
    return split_refs(road.ref) or [road.name or f"way {road.id}"]


def find_hazardous_passes(roads: list[Road]) -> Iterator[Restriction]:
    """Yield the hazardous parts of `roads`, which share a group key."""
    rule = Rule(RestrictionKind.HAZARDOUS_PASS)
    for chain in build_chains(roads):
        for start_m, end_m in merge_spans([*find_winding_spans(chain), *find_steep_spans(chain)]):
            for link in chain:
                if start_m <= link.start_m and link.end_m <= end_m:
                    yield create_restriction(rule, link.road)
                elif span := clip_span(link, start_m, end_m):
                    yield create_restriction(rule, link.road, span)


def clip_span(link: ChainLink, start_m: float, end_m: float) -> Span | None:
    """Convert offsets along the chain to offsets along the link's road."""
    start_m, end_m = max(start_m, link.start_m), min(end_m, link.end_m)
    if end_m - start_m < 1:
        return None
    if link.is_reversed:
        return link.end_m - end_m, link.end_m - start_m
    return start_m - link.start_m, end_m - link.start_m


def build_chains(roads: list[Road]) -> Iterator[list[ChainLink]]:
    """Join `roads` wherever exactly two of them end at one node."""
    roads_by_end: defaultdict[int, list[Road]] = defaultdict(list)
    for road in roads:
        roads_by_end[road.node_ids[0]].append(road)
        roads_by_end[road.node_ids[-1]].append(road)
    visited_ids: set[int] = set()
    # Chains start at loose ends and forks. What remains after those is closed loops.
    for node_id in sorted(roads_by_end, key=lambda node_id: len(roads_by_end[node_id]) == 2):
        for road in roads_by_end[node_id]:
            if road.id not in visited_ids:
                yield follow_chain(road, node_id, roads_by_end, visited_ids)


def follow_chain(
    road: Road, node_id: int, roads_by_end: dict[int, list[Road]], visited_ids: set[int]
) -> list[ChainLink]:
    chain: list[ChainLink] = []
    while True:
        visited_ids.add(road.id)
        is_reversed = road.node_ids[0] != node_id
        start_m = chain[-1].end_m if chain else 0
        end_m = start_m + compute_length(road.coordinates)
        chain.append(ChainLink(road, is_reversed, start_m, end_m))
        node_id = road.node_ids[0 if is_reversed else -1]
        following = [other for other in roads_by_end[node_id] if other.id not in visited_ids]
        if len(roads_by_end[node_id]) != 2 or not following:
            return chain
        road = following[0]


def find_winding_spans(chain: list[ChainLink]) -> Iterator[Span]:
    length_m = chain[-1].end_m
    if length_m < CURVATURE_WINDOW_M:
        return
    line: list[Coordinate] = []
    for link in chain:
        line += link.road.coordinates[:: -1 if link.is_reversed else 1]
    samples = interpolate_points(line, np.arange(0, length_m, SAMPLE_INTERVAL_M))
    east, north = compute_segment_vectors(samples).T
    turns_deg = np.degrees(np.abs(np.diff(np.unwrap(np.arctan2(east, north)))))
    total_turn_deg = np.concatenate([[0.0], np.cumsum(turns_deg)])

    trim_starts = find_winding_windows(total_turn_deg, TRIM_WINDOW_M)
    starts = find_winding_windows(total_turn_deg, CURVATURE_WINDOW_M).tolist()
    for start_m, end_m in merge_spans((start, start + CURVATURE_WINDOW_M) for start in starts):
        inside = trim_starts[(trim_starts >= start_m) & (trim_starts + TRIM_WINDOW_M <= end_m)]
        yield float(inside[0]), float(inside[-1]) + TRIM_WINDOW_M


def find_winding_windows(total_turn_deg: NDArray[np.float64], window_m: int) -> NDArray[np.int64]:
    """Return the offset of each window of `window_m` that reaches the curvature threshold."""
    sample_count = window_m // SAMPLE_INTERVAL_M
    window_turns = total_turn_deg[sample_count:] - total_turn_deg[:-sample_count]
    return np.flatnonzero(window_turns >= MIN_CURVATURE_DEG_PER_M * window_m) * SAMPLE_INTERVAL_M


def find_steep_spans(chain: list[ChainLink]) -> Iterator[Span]:
    for is_steep, group in groupby(chain, lambda link: parse_grade(link.road) >= MIN_GRADE_PERCENT):
        links = list(group)
        if is_steep and links[-1].end_m - links[0].start_m >= MIN_GRADE_LENGTH_M:
            yield links[0].start_m, links[-1].end_m


def parse_grade(road: Road) -> float:
    """Return the absolute `incline` in percent, or 0 unless it is numeric."""
    match = re.fullmatch(r"[+-]?(\d+(?:[.,]\d+)?) ?(%|°)?", road.tags.get("incline", "").strip())
    if not match:
        return 0
    number = float(match[1].replace(",", "."))
    return math.tan(math.radians(number)) * 100 if match[2] == "°" else number


def merge_spans(spans: Iterable[Span]) -> list[Span]:
    merged: list[Span] = []
    for start_m, end_m in sorted(spans):
        if merged and start_m <= merged[-1][1]:
            merged[-1] = (merged[-1][0], max(merged[-1][1], end_m))
        else:
            merged.append((start_m, end_m))
    return merged
