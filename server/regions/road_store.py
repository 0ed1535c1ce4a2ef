"""`roads.sqlite`: a region's roads and restrictions, indexed by id and by position."""

import sqlite3
import threading
from array import array
from collections.abc import Collection, Iterable, Iterator, Sequence
from itertools import chain
from pathlib import Path
from typing import Any

import orjson

from regions.geometry import Bbox, Coordinate, compute_bbox
from regions.restrictions import POSTED_KINDS, Direction, Restriction, RestrictionKind, VehicleClass
from regions.roads import Road, Structure, Tags

ROAD_STORE_FILENAME = "roads.sqlite"
PAGE_SIZE = 5000

# A failed import is discarded, so it needs no journal. The R-tree outgrows the default cache.
SCHEMA = """
PRAGMA journal_mode = OFF;
PRAGMA cache_size = -64000;
CREATE TABLE roads (id INTEGER PRIMARY KEY, node_ids BLOB, coordinates BLOB, tags BLOB);
CREATE VIRTUAL TABLE road_bounds USING rtree(id, west, east, south, north);
CREATE TABLE restrictions (
    id INTEGER PRIMARY KEY, kind TEXT, limit_value INTEGER, direction TEXT, applies_to TEXT,
    is_destination_only INTEGER, road_id INTEGER, road_name TEXT, structure TEXT,
    start_m REAL, end_m REAL, coordinates BLOB, lng REAL, lat REAL, approach_polylines BLOB
);
CREATE INDEX restrictions_by_road ON restrictions (road_id);
CREATE VIRTUAL TABLE posted_bounds USING rtree(id, west, east, south, north);
"""
INTERSECTS_BBOX = "east >= ? AND north >= ? AND west <= ? AND south <= ?"
IN_JSON_LIST = "IN (SELECT value FROM json_each(?))"

type Row = tuple[Any, ...]


class RoadStore:
    """Reads the store of `region_directory`. One instance may serve several threads."""

    # A finished store never changes, so a query needs no file lock.
    uri_options = "mode=ro&immutable=1"

    def __init__(self, region_directory: Path) -> None:
        uri = f"{(region_directory / ROAD_STORE_FILENAME).resolve().as_uri()}?{self.uri_options}"
        self.connection = sqlite3.connect(uri, uri=True, check_same_thread=False)
        self.lock = threading.Lock()

    def close(self) -> None:
        self.connection.close()

    def select_rows(self, query: str, parameters: Sequence[object]) -> list[Row]:
        with self.lock:
            return self.connection.execute(query, parameters).fetchall()

    def iterate_rows(self, table: str) -> Iterator[Row]:
        query = f"SELECT * FROM {table} WHERE id > ? ORDER BY id LIMIT {PAGE_SIZE}"
        last_id = 0
        while rows := self.select_rows(query, [last_id]):
            yield from rows
            last_id = rows[-1][0]

    def iterate_roads(self) -> Iterator[Road]:
        return map(decode_road, self.iterate_rows("roads"))

    def get_roads(self, road_ids: Collection[int]) -> list[Road]:
        query = f"SELECT * FROM roads WHERE id {IN_JSON_LIST}"
        return [decode_road(row) for row in self.select_rows(query, [encode_ids(road_ids)])]

    def get_road(self, road_id: int) -> Road:
        (road,) = self.get_roads([road_id])
        return road

    def get_tags(self, road_ids: Collection[int]) -> dict[int, Tags]:
        query = f"SELECT id, tags FROM roads WHERE id {IN_JSON_LIST}"
        rows = self.select_rows(query, [encode_ids(road_ids)])
        return {road_id: orjson.loads(tags) for road_id, tags in rows}

    def find_roads(self, bbox: Bbox) -> list[Road]:
        """Return the roads whose bounding box intersects `bbox`."""
        query = f"SELECT roads.* FROM road_bounds JOIN roads USING (id) WHERE {INTERSECTS_BBOX}"
        return [decode_road(row) for row in self.select_rows(query, bbox)]

    def find_connected_roads(self, road: Road) -> list[Road]:
        """Return the other roads that share a node with `road`."""
        node_ids = set(road.node_ids)
        return [
            other
            for other in self.find_roads(compute_bbox(road.coordinates))
            if other.id != road.id and not node_ids.isdisjoint(other.node_ids)
        ]

    def iterate_restrictions(self) -> Iterator[Restriction]:
        return map(decode_restriction, self.iterate_rows("restrictions"))

    def get_restrictions(self, road_ids: Collection[int]) -> list[Restriction]:
        query = f"SELECT * FROM restrictions WHERE road_id {IN_JSON_LIST}"
        return [decode_restriction(row) for row in self.select_rows(query, [encode_ids(road_ids)])]

    def find_posted_restrictions(self, bbox: Bbox) -> dict[Restriction, list[str]]:
        """Return the restrictions of `POSTED_KINDS` in `bbox`, with their approach polylines."""
        query = (
            "SELECT restrictions.* FROM posted_bounds JOIN restrictions USING (id)"
            f" WHERE {INTERSECTS_BBOX}"
        )
        rows = self.select_rows(query, bbox)
        return {decode_restriction(row): orjson.loads(row[-1]) for row in rows}


class RoadStoreWriter(RoadStore):
    """Creates the store. Nothing is durable until `close`."""

    uri_options = "mode=rwc"

    def __init__(self, region_directory: Path) -> None:
        super().__init__(region_directory)
        self.connection.executescript(SCHEMA)

    def close(self) -> None:
        self.connection.commit()
        super().close()

    def add_road(self, road: Road) -> None:
        node_ids = array("q", road.node_ids).tobytes()
        row = (road.id, node_ids, encode_coordinates(road.coordinates), orjson.dumps(road.tags))
        self.connection.execute("INSERT INTO roads VALUES (?, ?, ?, ?)", row)
        self.add_bounds("road_bounds", road.id, road.coordinates)

    def add_restriction(self, restriction: Restriction, approaches: Sequence[str] = ()) -> None:
        row = (
            restriction.kind,
            restriction.limit,
            restriction.direction,
            restriction.applies_to,
            restriction.is_destination_only,
            restriction.road_id,
            restriction.road_name,
            restriction.structure,
            *(restriction.span_m or (None, None)),
            encode_coordinates(restriction.coordinates),
            *restriction.position,
            orjson.dumps(approaches),
        )
        query = f"INSERT INTO restrictions VALUES (NULL{', ?' * len(row)})"
        row_id = self.connection.execute(query, row).lastrowid
        if restriction.kind in POSTED_KINDS:
            self.add_bounds("posted_bounds", row_id, restriction.coordinates)

    def add_bounds(self, table: str, row_id: int | None, coordinates: Sequence[Coordinate]) -> None:
        west, south, east, north = compute_bbox(coordinates)
        query = f"INSERT INTO {table} VALUES (?, ?, ?, ?, ?)"
        self.connection.execute(query, (row_id, west, east, south, north))


def encode_ids(ids: Collection[int]) -> str:
    return orjson.dumps(list(ids)).decode()


def encode_coordinates(coordinates: Iterable[Coordinate]) -> bytes:
    return array("d", chain.from_iterable(coordinates)).tobytes()


def decode_coordinates(encoded: bytes) -> list[Coordinate]:
    values = array("d", encoded)
    return list(zip(values[::2], values[1::2], strict=True))


def decode_road(row: Row) -> Road:
    road_id, node_ids, coordinates, tags = row
    return Road(
        road_id, array("q", node_ids).tolist(), decode_coordinates(coordinates), orjson.loads(tags)
    )


def decode_restriction(row: Row) -> Restriction:
    kind, limit, direction, applies_to, is_destination_only = row[1:6]
    road_id, road_name, structure, start_m, end_m, coordinates, lng, lat = row[6:14]
    return Restriction(
        RestrictionKind(kind),
        limit,
        Direction(direction),
        VehicleClass(applies_to),
        bool(is_destination_only),
        road_id=road_id,
        road_name=road_name,
        structure=Structure(structure),
        span_m=None if start_m is None else (start_m, end_m),
        coordinates=tuple(decode_coordinates(coordinates)),
        position=(lng, lat),
    )
