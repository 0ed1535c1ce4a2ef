"""`segments.npy`: every road segment, sorted by the longitude of its midpoint.

It maps the vertices of a route back to roads exactly. Valhalla's own `edge_walk` fails or picks
another edge on routes that start, end or turn round near a junction.
"""

from array import array
from itertools import chain
from pathlib import Path
from typing import NamedTuple

import numpy as np
from numpy.typing import ArrayLike, NDArray

from regions.roads import Road

SEGMENTS_FILENAME = "segments.npy"
KEYS_FILENAME = "segment_keys.npy"
UNITS_PER_DEGREE = 1e7
# A polyline rounds coordinates to ten units.
TOLERANCE_UNITS = 11

SEGMENT_TYPE = np.dtype(
    [
        ("road_id", np.int64),
        ("start", np.int32, 2),
        ("end", np.int32, 2),
        ("starts_at_junction", np.bool_),
        ("ends_at_junction", np.bool_),
    ]
)


def convert_to_units(coordinates: ArrayLike) -> NDArray[np.int64]:
    return np.asarray(np.rint(np.asarray(coordinates) * UNITS_PER_DEGREE), dtype=np.int64)


def compute_keys(points: NDArray[np.int64]) -> NDArray[np.int32]:
    return ((points[:-1, 0] + points[1:, 0]) // 2).astype(np.int32)


class SegmentIndexWriter:
    def __init__(self) -> None:
        self.road_ids = array("q")
        self.node_ids = array("q")
        self.coordinates = array("d")

    def add_road(self, road: Road) -> None:
        self.road_ids.extend([road.id] * len(road.node_ids))
        self.node_ids.extend(road.node_ids)
        self.coordinates.extend(chain.from_iterable(road.coordinates))

    def write_files(self, region_directory: Path) -> None:
        road_ids = np.asarray(self.road_ids)
        points = convert_to_units(self.coordinates).reshape(-1, 2)
        _, inverse, counts = np.unique(self.node_ids, return_inverse=True, return_counts=True)
        is_junction = counts[inverse] > 1
        keys = compute_keys(points)
        starts = np.flatnonzero(road_ids[:-1] == road_ids[1:])
        starts = starts[np.argsort(keys[starts], kind="stable")]

        segments = np.empty(len(starts), SEGMENT_TYPE)
        segments["road_id"] = road_ids[starts]
        segments["start"], segments["end"] = points[starts], points[starts + 1]
        segments["starts_at_junction"] = is_junction[starts]
        segments["ends_at_junction"] = is_junction[starts + 1]
        np.save(region_directory / SEGMENTS_FILENAME, segments)
        np.save(region_directory / KEYS_FILENAME, keys[starts])


class SegmentMatch(NamedTuple):
    """The part of a line between two indexes lies on the road `road_id`, without a junction."""

    start_index: int
    end_index: int
    road_id: int
    is_forward: bool
    starts_at_junction: bool
    ends_at_junction: bool


class SegmentIndex:
    def __init__(self, region_directory: Path) -> None:
        # Plain views of the mapped files: `np.memmap` runs Python code for each derived array.
        self.segments = np.asarray(np.load(region_directory / SEGMENTS_FILENAME, mmap_mode="r"))
        self.keys = np.asarray(np.load(region_directory / KEYS_FILENAME, mmap_mode="r"))

    def match_segments(self, line: ArrayLike) -> list[SegmentMatch]:
        """Match each segment of `line` that joins two neighbouring nodes of a road, in order."""
        points = convert_to_units(line)
        keys = compute_keys(points)
        firsts = np.searchsorted(self.keys, keys - TOLERANCE_UNITS)
        counts = np.searchsorted(self.keys, keys + TOLERANCE_UNITS, side="right") - firsts
        # One candidate for each pair of a line segment and a stored segment with a close key.
        line_indexes = np.repeat(np.arange(len(keys)), counts)
        ranks = np.arange(len(line_indexes)) - np.repeat(np.cumsum(counts) - counts, counts)
        candidates = self.segments.take(firsts[line_indexes] + ranks)

        # `take` and `compress` copy rows several times faster than indexing does.
        starts, ends = points.take(line_indexes, axis=0), points.take(line_indexes + 1, axis=0)
        is_forward = is_close(candidates["start"], starts) & is_close(candidates["end"], ends)
        is_backward = is_close(candidates["end"], starts) & is_close(candidates["start"], ends)
        is_match = is_forward | is_backward
        segments = candidates.compress(is_match)
        return merge_matches(line_indexes[is_match], segments, is_forward[is_match])


def merge_matches(
    line_indexes: NDArray[np.int64], segments: NDArray[np.void], is_forward: NDArray[np.bool_]
) -> list[SegmentMatch]:
    """Join the consecutive segments of each edge. A segment of several roads stays separate."""
    if len(segments) == 0:
        return []
    first_flags, last_flags = segments["starts_at_junction"], segments["ends_at_junction"]
    starts_at_junction = np.where(is_forward, first_flags, last_flags)
    ends_at_junction = np.where(is_forward, last_flags, first_flags)
    is_unique = np.bincount(line_indexes)[line_indexes] == 1
    continues_previous = (
        (np.diff(line_indexes) == 1)
        & (np.diff(segments["road_id"]) == 0)
        & (is_forward[1:] == is_forward[:-1])
        & (is_unique[1:] & is_unique[:-1])
        & ~starts_at_junction[1:]
    )
    firsts = np.flatnonzero(np.append(True, ~continues_previous))
    lasts = np.append(firsts[1:], len(segments)) - 1
    columns = (
        line_indexes[firsts],
        line_indexes[lasts] + 1,
        segments["road_id"][firsts],
        is_forward[firsts],
        starts_at_junction[firsts],
        ends_at_junction[lasts],
    )
    return list(map(SegmentMatch, *(column.tolist() for column in columns)))


def is_close(first: NDArray[np.int32], second: NDArray[np.int64]) -> NDArray[np.bool_]:
    lng_distances = np.abs(first[:, 0] - second[:, 0])
    lat_distances = np.abs(first[:, 1] - second[:, 1])
    return np.asarray(np.maximum(lng_distances, lat_distances) <= TOLERANCE_UNITS)
