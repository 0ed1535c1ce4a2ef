"""`road_index.sqlite`: the graph tiles of a whole region, built once at import."""

import sqlite3
from array import array
from collections import Counter
from collections.abc import Iterator, Sequence
from contextlib import closing
from dataclasses import dataclass
from itertools import chain
from pathlib import Path

import numpy as np
import orjson

from offline_packs.road_graph.dead_ends import find_dead_end_edges
from offline_packs.road_graph.graph_format import (
    FORMAT_VERSION,
    ROAD_CLASS_MASK,
    EdgeFlag,
    FloatArray,
    IntArray,
    NodeKind,
)
from offline_packs.road_graph.road_attributes import (
    NodeAttributes,
    build_signs,
    estimate_speed_kph,
    get_road_flags,
    read_node_attributes,
)
from offline_packs.road_graph.tile_encoder import EdgeAttributes, TileEncoder
from offline_packs.road_graph.topology import Adjacency, RoadVertices, Topology, build_topology
from offline_packs.road_graph.turn_restrictions import TurnResolver, read_turn_relations
from regions.restrictions import Restriction, RestrictionKind
from regions.road_import import ENGINE_EXTRACT_FILENAME
from regions.road_store import IN_JSON_LIST, RoadStore, encode_ids

INDEX_FILENAME = "road_index.sqlite"
SCHEMA = f"""
PRAGMA user_version = {FORMAT_VERSION};
CREATE TABLE tiles (
    key INTEGER PRIMARY KEY, restriction_span_count INTEGER,
    content BLOB, edge_road_ids BLOB, edge_offsets BLOB
);
"""


@dataclass(frozen=True)
class IndexedTile:
    """A tile without its restrictions, and the part of a road that each of its edges covers."""

    key: int
    content: bytes
    edge_road_ids: IntArray
    edge_offsets_m: FloatArray


@dataclass(frozen=True)
class RoadTable:
    """One row per road, in id order."""

    ids: IntArray
    flags: IntArray
    speeds_kph: IntArray
    sign_indexes: IntArray
    restriction_counts: IntArray
    signs: list[bytes]
    vertices: RoadVertices


def is_stored_as_flag(restriction: Restriction) -> bool:
    return restriction.kind in (RestrictionKind.UNPAVED, RestrictionKind.FERRY)


def build_road_index(region_directory: Path) -> None:
    """Write the index of the roads in `region_directory`. Runs without Django."""
    extract_path = region_directory / ENGINE_EXTRACT_FILENAME
    nodes = read_node_attributes(extract_path)
    with closing(RoadStore(region_directory)) as store:
        roads = read_road_table(store, nodes)
    barrier_ids = [node_id for node_id, kind in nodes.kinds.items() if kind >= NodeKind.GATE]
    topology = build_topology(roads.vertices, barrier_ids)
    adjacency = Adjacency(topology.node_ids)
    edge_road_ids = roads.ids[topology.road_indexes]
    resolver = TurnResolver(edge_road_ids, adjacency)
    sequences = [
        sequence
        for relation in read_turn_relations(extract_path)
        for sequence in resolver.find_forbidden_sequences(relation)
    ]
    attributes = build_edge_attributes(roads, topology, adjacency)
    encoder = TileEncoder(topology, attributes, nodes.kinds, sequences)
    rows = (
        (
            tile_key,
            int(roads.restriction_counts[topology.road_indexes[edges]].sum()),
            encoder.encode_tile(tile_key),
            edge_road_ids[edges].tobytes(),
            topology.offsets_m[edges].tobytes(),
        )
        for tile_key, edges in encoder.edges_by_tile.items()
    )
    with closing(sqlite3.connect(region_directory / INDEX_FILENAME)) as connection, connection:
        connection.executescript(SCHEMA)
        connection.executemany("INSERT INTO tiles VALUES (?, ?, ?, ?, ?)", rows)


def read_road_table(store: RoadStore, nodes: NodeAttributes) -> RoadTable:
    unpaved_road_ids = set()
    restriction_counts: Counter[int] = Counter()
    for restriction in store.iterate_restrictions():
        restriction_counts[restriction.road_id] += not is_stored_as_flag(restriction)
        if restriction.kind is RestrictionKind.UNPAVED:
            unpaved_road_ids.add(restriction.road_id)

    rows, node_ids, coordinates = array("q"), array("q"), array("d")
    sign_indexes: dict[bytes, int] = {}
    for road in store.iterate_roads():
        is_unpaved = road.id in unpaved_road_ids
        signs = orjson.dumps(build_signs(road, nodes.exit_numbers))
        rows.extend(
            (
                road.id,
                get_road_flags(road, is_unpaved),
                estimate_speed_kph(road, is_unpaved),
                sign_indexes.setdefault(signs, len(sign_indexes)),
                restriction_counts[road.id],
                len(road.node_ids),
            )
        )
        node_ids.extend(road.node_ids)
        coordinates.extend(chain.from_iterable(road.coordinates))

    ids, flags, speeds_kph, signs_column, counts, vertex_counts = np.reshape(rows, (-1, 6)).T
    vertices = RoadVertices(
        road_indexes=np.repeat(np.arange(len(ids)), vertex_counts),
        node_ids=np.asarray(node_ids),
        coordinates=np.reshape(coordinates, (-1, 2)),
    )
    return RoadTable(ids, flags, speeds_kph, signs_column, counts, list(sign_indexes), vertices)


def build_edge_attributes(
    roads: RoadTable, topology: Topology, adjacency: Adjacency
) -> EdgeAttributes:
    road_indexes = topology.road_indexes
    flags = roads.flags[road_indexes]
    flags[find_dead_end_edges(adjacency, flags & ROAD_CLASS_MASK)] |= EdgeFlag.DEAD_END
    flags[np.diff(road_indexes, prepend=-1) != 0] |= EdgeFlag.STARTS_ROAD
    flags[np.diff(road_indexes, append=-1) != 0] |= EdgeFlag.ENDS_ROAD
    return EdgeAttributes(
        flags, roads.speeds_kph[road_indexes], roads.sign_indexes[road_indexes], roads.signs
    )


class RoadIndex:
    """Reads the index of `region_directory`."""

    def __init__(self, region_directory: Path) -> None:
        path = (region_directory / INDEX_FILENAME).resolve()
        self.connection = sqlite3.connect(f"{path.as_uri()}?mode=ro", uri=True)
        (version,) = self.connection.execute("PRAGMA user_version").fetchone()
        if version != FORMAT_VERSION:
            self.close()
            raise ValueError(f"{path} has format {version}, not {FORMAT_VERSION}. Import again.")

    def close(self) -> None:
        self.connection.close()

    def measure_tiles(self, tile_keys: Sequence[int]) -> tuple[int, int, int]:
        """Return how many of the tiles hold a road, their bytes, and their restriction spans."""
        query = (
            "SELECT count(*), total(length(content)), total(restriction_span_count)"
            f" FROM tiles WHERE key {IN_JSON_LIST}"
        )
        row = self.connection.execute(query, [encode_ids(tile_keys)]).fetchone()
        tile_count, size_bytes, span_count = map(int, row)
        return tile_count, size_bytes, span_count

    def iterate_tiles(self, tile_keys: Sequence[int]) -> Iterator[IndexedTile]:
        """Yield, in key order, those of `tile_keys` that hold a road."""
        query = (
            "SELECT key, content, edge_road_ids, edge_offsets"
            f" FROM tiles WHERE key {IN_JSON_LIST} ORDER BY key"
        )
        for key, content, ids, offsets in self.connection.execute(query, [encode_ids(tile_keys)]):
            offsets_m = np.frombuffer(offsets, np.float64).reshape(-1, 2)
            yield IndexedTile(key, content, np.frombuffer(ids, np.int64), offsets_m)
