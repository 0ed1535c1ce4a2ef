"""Splits roads into edges at junctions, barriers and tile borders."""

from collections.abc import Collection, Iterator
from dataclasses import dataclass

import numpy as np

from offline_packs.road_graph.graph_format import (
    HEADING_UNITS,
    TILE_COLUMN_COUNT,
    TILE_SIZE_UNITS,
    BoolArray,
    FloatArray,
    IntArray,
    convert_to_units,
    get_tile_keys,
)
from regions.geometry import compute_offsets

# A heading is measured over this much road, so that the last kerb radius does not decide it.
HEADING_SAMPLE_LENGTH_M = 20


@dataclass(frozen=True)
class RoadVertices:
    """The vertices of all roads, concatenated in road order."""

    road_indexes: IntArray
    node_ids: IntArray
    coordinates: FloatArray


@dataclass(frozen=True)
class Topology:
    """One row per edge, in road order. An edge lies wholly inside its tile.

    Arrays of two columns hold the value at the edge's first and at its last vertex. A road that
    crosses a tile border ends one edge and starts the next at a node with a negative id.
    """

    road_indexes: IntArray
    tile_keys: IntArray
    node_ids: IntArray
    # From the first node of the edge's road.
    offsets_m: FloatArray
    # The direction in which the edge leaves each of its nodes.
    headings: IntArray
    vertex_indexes: IntArray
    vertex_units: IntArray


@dataclass(frozen=True)
class BorderVertices:
    """Two rows per crossing: the last vertex in one tile, and the first vertex in the next."""

    segment_indexes: IntArray
    fractions: FloatArray
    tile_keys: IntArray


def build_topology(vertices: RoadVertices, split_node_ids: Collection[int]) -> Topology:
    """Build the edges. `split_node_ids` become graph nodes even in the middle of a road."""
    is_node = find_graph_nodes(vertices, split_node_ids)
    units = convert_to_units(vertices.coordinates)
    tile_keys = get_tile_keys(units)
    distances_m = compute_offsets(vertices.coordinates)
    borders = find_border_vertices(vertices.road_indexes, units, tile_keys)

    segments, fractions = borders.segment_indexes, borders.fractions
    border_units = units[segments] + fractions[:, None] * (units[segments + 1] - units[segments])
    border_distances_m = np.interp(segments + fractions, np.arange(len(units)), distances_m)
    border_node_ids = -1 - np.arange(len(segments)) // 2
    positions = segments + 1
    road_indexes = np.insert(vertices.road_indexes, positions, vertices.road_indexes[segments])
    all_node_ids = np.insert(vertices.node_ids, positions, border_node_ids)
    all_tile_keys = np.insert(tile_keys, positions, borders.tile_keys)
    all_distances_m = np.insert(distances_m, positions, border_distances_m)

    node_vertices = np.flatnonzero(np.insert(is_node, positions, True))
    ends = np.column_stack([node_vertices[:-1], node_vertices[1:]])
    is_one_road = road_indexes[ends[:, 0]] == road_indexes[ends[:, 1]]
    is_one_tile = all_tile_keys[ends[:, 0]] == all_tile_keys[ends[:, 1]]
    ends = ends[is_one_road & is_one_tile]

    edge_roads = road_indexes[ends[:, 0]]
    road_starts_m = distances_m[np.searchsorted(vertices.road_indexes, edge_roads)]
    first_segments = np.insert(np.arange(len(units)), positions, segments)[ends[:, 0]]
    return Topology(
        road_indexes=edge_roads,
        tile_keys=all_tile_keys[ends[:, 0]],
        node_ids=all_node_ids[ends],
        offsets_m=all_distances_m[ends] - road_starts_m[:, None],
        headings=compute_headings(vertices.coordinates, distances_m, is_node, first_segments),
        vertex_indexes=ends,
        vertex_units=np.insert(units, positions, np.rint(border_units).astype(np.int64), axis=0),
    )


def find_graph_nodes(vertices: RoadVertices, split_node_ids: Collection[int]) -> BoolArray:
    node_ids, use_counts = np.unique(vertices.node_ids, return_counts=True)
    graph_node_ids = np.union1d(node_ids[use_counts > 1], np.fromiter(split_node_ids, np.int64))
    is_first = np.diff(vertices.road_indexes, prepend=-1) != 0
    is_last = np.diff(vertices.road_indexes, append=-1) != 0
    is_node: BoolArray = is_first | is_last | np.isin(vertices.node_ids, graph_node_ids)
    return is_node


def find_border_vertices(
    road_indexes: IntArray, units: IntArray, tile_keys: IntArray
) -> BorderVertices:
    is_crossing = (np.diff(tile_keys) != 0) & (np.diff(road_indexes) == 0)
    rows: list[tuple[int, float, int]] = []
    for segment in np.flatnonzero(is_crossing).tolist():
        tile_key = int(tile_keys[segment])
        for fraction, key_step in sorted(find_crossings(*units[segment : segment + 2].tolist())):
            rows += [(segment, fraction, tile_key), (segment, fraction, tile_key + key_step)]
            tile_key += key_step
    segments, fractions, keys = np.array(rows, dtype=np.float64).reshape(-1, 3).T
    return BorderVertices(segments.astype(np.int64), fractions, keys.astype(np.int64))


def find_crossings(start: list[int], end: list[int]) -> Iterator[tuple[float, int]]:
    """Yield the fraction of the segment and the change of tile key at each border."""
    for first, last, key_step in zip(start, end, (1, TILE_COLUMN_COUNT), strict=True):
        low, high = sorted((first // TILE_SIZE_UNITS, last // TILE_SIZE_UNITS))
        for border in range(low + 1, high + 1):
            fraction = (border * TILE_SIZE_UNITS - first) / (last - first)
            yield fraction, key_step if last > first else -key_step


def compute_headings(
    coordinates: FloatArray, distances_m: FloatArray, is_node: BoolArray, first_segments: IntArray
) -> IntArray:
    """Return the headings at the junctions that enclose each edge, ignoring tile borders."""
    node_vertices = np.flatnonzero(is_node)
    following = np.searchsorted(node_vertices, first_segments, side="right")
    ends = node_vertices[np.column_stack([following - 1, following])]
    sample_lengths_m = np.minimum(np.diff(distances_m[ends]), HEADING_SAMPLE_LENGTH_M)
    samples_m = distances_m[ends] + sample_lengths_m * np.array([1, -1])
    lngs, lats = coordinates.T
    east = (np.interp(samples_m, distances_m, lngs) - lngs[ends]) * np.cos(np.radians(lats[ends]))
    north = np.interp(samples_m, distances_m, lats) - lats[ends]
    turns = np.arctan2(east, north) / (2 * np.pi)
    headings: IntArray = np.rint(turns * HEADING_UNITS).astype(np.int64) % HEADING_UNITS
    return headings


class Adjacency:
    """The directed edges that leave each node. Directed edge `2 * edge + 1` runs backward."""

    def __init__(self, start_node_ids: IntArray) -> None:
        self.node_ids, self.start_nodes = np.unique(start_node_ids.ravel(), return_inverse=True)
        self.exits = np.argsort(self.start_nodes, kind="stable")
        self.exit_offsets = np.concatenate([[0], np.cumsum(np.bincount(self.start_nodes))])

    def get_exits(self, node: int) -> list[int]:
        exits: list[int] = self.exits[
            self.exit_offsets[node] : self.exit_offsets[node + 1]
        ].tolist()
        return exits
