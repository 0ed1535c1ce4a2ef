"""Collects nodes and ways, and writes them as a sorted OSM file."""

from collections.abc import Iterable
from pathlib import Path

import osmium
from osmium.osm.mutable import Node, Way
from shapely import Point, Polygon

from dev.demo_region.geometry import HEIGHT_M, WIDTH_M, convert_to_lng_lat

type Tags = dict[str, str]
type LngLat = tuple[float, float]

DATA_TIMESTAMP = "2026-10-01T00:00:00Z"


class OsmDocument:
    """Ids follow insertion order, and points at the same location share one node."""

    def __init__(self) -> None:
        self._node_ids: dict[LngLat, int] = {}
        self._node_tags: dict[int, Tags] = {}
        self._ways: list[tuple[list[int], Tags]] = []

    def add_node(self, point: Point, tags: Tags) -> int:
        node_id = self._node_ids.setdefault(convert_to_lng_lat(point), len(self._node_ids) + 1)
        self._node_tags.setdefault(node_id, {}).update(tags)
        return node_id

    def add_way(self, points: Iterable[Point], tags: Tags) -> None:
        self._ways.append(([self.add_node(point, {}) for point in points], tags))

    def add_area(self, polygon: Polygon, tags: Tags) -> None:
        self.add_way(map(Point, polygon.exterior.coords), tags)

    def write_file(self, output_path: Path) -> None:
        header = osmium.io.Header()
        header.add_box(
            osmium.osm.Box(
                osmium.osm.Location(*convert_to_lng_lat(Point(0, 0))),
                osmium.osm.Location(*convert_to_lng_lat(Point(WIDTH_M, HEIGHT_M))),
            )
        )
        header.set("sorting", "Type_then_ID")
        header.set("osmosis_replication_timestamp", DATA_TIMESTAMP)
        with osmium.SimpleWriter(output_path, header=header, overwrite=True) as writer:
            for location, node_id in self._node_ids.items():
                tags = self._node_tags[node_id]
                writer.add_node(
                    Node(
                        id=node_id,
                        version=1,
                        timestamp=DATA_TIMESTAMP,
                        location=location,
                        tags=tags,
                    )
                )
            for way_id, (node_ids, tags) in enumerate(self._ways, start=1):
                writer.add_way(
                    Way(id=way_id, version=1, timestamp=DATA_TIMESTAMP, nodes=node_ids, tags=tags)
                )
