"""Encodes the part of each tile that depends only on the imported roads."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass

import numpy as np
import orjson

from offline_packs.road_graph.graph_format import (
    EDGE_IDS_PER_TILE,
    TILE_COLUMN_COUNT,
    TILE_SIZE_UNITS,
    IntArray,
    NodeKind,
    encode_column,
    encode_json_column,
    encode_varints,
)
from offline_packs.road_graph.topology import Adjacency, Topology
from offline_packs.road_graph.turn_restrictions import EdgeSequence


@dataclass(frozen=True)
class EdgeAttributes:
    """One row per edge of the topology. `sign_indexes` point into `signs`, which hold JSON."""

    flags: IntArray
    speeds_kph: IntArray
    sign_indexes: IntArray
    signs: Sequence[bytes]


class TileEncoder:
    def __init__(
        self,
        topology: Topology,
        attributes: EdgeAttributes,
        node_kinds: Mapping[int, NodeKind],
        forbidden_sequences: Iterable[EdgeSequence],
    ) -> None:
        self.topology = topology
        self.attributes = attributes
        self.node_kinds = node_kinds

        order = np.argsort(topology.tile_keys, kind="stable")
        keys, starts = np.unique(topology.tile_keys[order], return_index=True)
        self.edges_by_tile = dict(zip(keys.tolist(), np.split(order, starts[1:]), strict=True))
        self.local_edges = np.empty_like(order)
        for edges in self.edges_by_tile.values():
            self.local_edges[edges] = np.arange(len(edges))

        self.sequences_by_tile: defaultdict[int, list[list[int]]] = defaultdict(list)
        for sequence in forbidden_sequences:
            tile_key = int(topology.tile_keys[sequence[0] >> 1])
            self.sequences_by_tile[tile_key].append(self.get_edge_ids(np.array(sequence)).tolist())

    def get_edge_ids(self, directed_edges: IntArray) -> IntArray:
        edges = directed_edges >> 1
        local_directed_edges = 2 * self.local_edges[edges] + (directed_edges & 1)
        edge_ids: IntArray = self.topology.tile_keys[edges] * EDGE_IDS_PER_TILE
        return edge_ids + local_directed_edges

    def encode_tile(self, tile_key: int) -> bytes:
        topology, attributes, edges = self.topology, self.attributes, self.edges_by_tile[tile_key]
        # Nodes are in id order, so the border nodes, whose ids are negative, come first.
        adjacency = Adjacency(topology.node_ids[edges])
        first_exits = adjacency.exits[adjacency.exit_offsets[:-1]]
        origin = np.array(divmod(tile_key, TILE_COLUMN_COUNT)[::-1]) * TILE_SIZE_UNITS
        node_vertices = topology.vertex_indexes[edges].ravel()[first_exits]
        node_x, node_y = (topology.vertex_units[node_vertices] - origin).T
        border_edge_ids = self.find_border_edge_ids(edges, first_exits[adjacency.node_ids < 0])
        sign_indexes, edge_signs = np.unique(attributes.sign_indexes[edges], return_inverse=True)
        columns = (
            node_x,
            node_y,
            [self.node_kinds.get(node_id, 0) for node_id in adjacency.node_ids.tolist()],
            adjacency.exit_offsets,
            adjacency.exits,
            border_edge_ids // EDGE_IDS_PER_TILE,
            border_edge_ids % EDGE_IDS_PER_TILE,
            adjacency.start_nodes,
            topology.headings[edges].ravel(),
            np.rint(np.diff(topology.offsets_m[edges]).ravel()),
            attributes.flags[edges],
            attributes.speeds_kph[edges],
            edge_signs,
            *self.encode_shapes(edges),
        )
        documents = (
            [orjson.loads(attributes.signs[index]) for index in sign_indexes.tolist()],
            self.sequences_by_tile[tile_key],
        )
        return b"".join([*map(encode_column, columns), *map(encode_json_column, documents)])

    def find_border_edge_ids(self, edges: IntArray, border_exits: IntArray) -> IntArray:
        """Return, for each border node, the directed edge that continues in the next tile."""
        inner_edges = edges[border_exits >> 1]
        # The continuation is the adjacent edge of the same road.
        is_last_node = (border_exits & 1) == 1
        return self.get_edge_ids(np.where(is_last_node, 2 * inner_edges + 2, 2 * inner_edges - 1))

    def encode_shapes(self, edges: IntArray) -> tuple[IntArray, IntArray]:
        """Return each edge's byte offset, and the (x, y) deltas of all inner vertices."""
        first_vertices, last_vertices = self.topology.vertex_indexes[edges].T
        counts = last_vertices - first_vertices - 1
        count_offsets = np.concatenate([[0], np.cumsum(counts)])
        ranks = np.arange(count_offsets[-1]) - np.repeat(count_offsets[:-1], counts)
        vertices = np.repeat(first_vertices + 1, counts) + ranks
        units = self.topology.vertex_units
        content, byte_counts = encode_varints((units[vertices] - units[vertices - 1]).ravel())
        byte_offsets = np.concatenate([[0], np.cumsum(byte_counts)])
        return byte_offsets[2 * count_offsets], content.astype(np.int64)
