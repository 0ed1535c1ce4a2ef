"""Parses an extract into `roads.sqlite`, and into `roads.osm.pbf` for Valhalla."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from contextlib import closing
from dataclasses import replace
from pathlib import Path

import osmium
from tqdm import tqdm

from core.osm_tags import read_tags
from regions.approaches import build_approach_polylines, find_structure_name
from regions.engine_tags import build_node_tags, build_way_tags
from regions.geometry import compute_offsets
from regions.hazardous_passes import find_hazardous_passes, get_pass_group_keys
from regions.report import ImportReport
from regions.restrictions import (
    DIMENSION_KINDS,
    POSTED_KINDS,
    Restriction,
    Rule,
    create_restriction,
)
from regions.road_store import RoadStoreWriter
from regions.roads import Road, Tags
from regions.segment_index import SegmentIndexWriter
from regions.tag_parser import has_node_rules, parse_node_rules, parse_way_rules
from regions.way_reader import CarWay, NodeRun, open_way_reader

ENGINE_EXTRACT_FILENAME = "roads.osm.pbf"
# Far above every OpenStreetMap way id. For the later parts of a way that has gaps.
FIRST_GENERATED_ROAD_ID = 10**11


def import_roads(
    extract_path: Path, region_directory: Path, report: ImportReport, shows_progress: bool
) -> None:
    with (
        open_way_reader(extract_path) as ways,
        closing(RoadStoreWriter(region_directory)) as store,
        osmium.SimpleWriter(region_directory / ENGINE_EXTRACT_FILENAME) as writer,
    ):
        importer = RoadImporter(extract_path, store, writer, report)
        importer.copy_nodes()
        importer.copy_ways(ways, shows_progress)
        importer.copy_relations()
        importer.add_posted_restrictions()
        importer.add_hazardous_passes()
        importer.segment_index.write_files(region_directory)


class RoadImporter:
    """The passes of one import, in the order in which `import_roads` calls them."""

    def __init__(
        self,
        extract_path: Path,
        store: RoadStoreWriter,
        writer: osmium.SimpleWriter,
        report: ImportReport,
    ) -> None:
        self.extract_path = extract_path
        self.store = store
        self.writer = writer
        self.report = report
        self.segment_index = SegmentIndexWriter()
        self.restricted_node_tags: dict[int, Tags] = {}
        # These wait for the last road, because their approaches lie on other roads.
        self.posted_restrictions: list[Restriction] = []
        self.road_ids_by_pass_group: defaultdict[str, list[int]] = defaultdict(list)

    def copy_nodes(self) -> None:
        nodes = osmium.FileProcessor(self.extract_path, osmium.osm.NODE)
        nodes.with_filter(osmium.filter.EmptyTagFilter()).handler_for_filtered(self.writer)
        for node in nodes:
            assert isinstance(node, osmium.osm.Node)
            tags = read_tags(node)
            if has_node_rules(tags):
                self.restricted_node_tags[node.id] = tags
            self.writer.add_node(node.replace(tags=build_node_tags(tags)))

    def copy_ways(self, ways: Iterable[CarWay], shows_progress: bool) -> None:
        later_parts: list[tuple[NodeRun, Tags]] = []
        for way in tqdm(ways, desc="Parsing roads", unit=" ways", disable=not shows_progress):
            self.report.incomplete_way_count += not way.is_complete
            if way.runs:
                self.add_road(way.id, way.runs[0], way.tags)
                later_parts += [(run, way.tags) for run in way.runs[1:]]
        for road_id, (run, part_tags) in enumerate(later_parts, FIRST_GENERATED_ROAD_ID):
            self.add_road(road_id, run, part_tags)

    def copy_relations(self) -> None:
        relations = osmium.FileProcessor(self.extract_path, osmium.osm.RELATION)
        for relation in relations.with_filter(osmium.filter.KeyFilter("type")):
            assert isinstance(relation, osmium.osm.Relation)
            tags = relation.tags
            if tags["type"] == "restriction" or tags.get("route") == "road":
                self.writer.add_relation(relation)

    def add_road(self, road_id: int, run: NodeRun, tags: Tags) -> None:
        rules = parse_way_rules(tags)
        engine_tags = build_way_tags(tags, rules)
        node_ids, coordinates = zip(*run, strict=True)
        road = Road(road_id, list(node_ids), list(coordinates), engine_tags)
        self.writer.add_way(
            osmium.osm.mutable.Way(id=road_id, nodes=road.node_ids, tags=engine_tags)
        )
        self.store.add_road(road)
        self.segment_index.add_road(road)
        self.report.road_count += 1
        for key in get_pass_group_keys(road):
            self.road_ids_by_pass_group[key].append(road_id)

        self.report_unreadable_limits(f"way {road_id}", tags, rules)
        restrictions = [create_restriction(rule, road) for rule in rules]
        for restriction in [*restrictions, *self.parse_node_restrictions(road, tags)]:
            if restriction.kind in POSTED_KINDS:
                self.posted_restrictions.append(restriction)
            else:
                self.add_restriction(restriction, [])

    def parse_node_restrictions(self, road: Road, way_tags: Tags) -> Iterator[Restriction]:
        if self.restricted_node_tags.keys().isdisjoint(road.node_ids):
            return
        for index, node_id in enumerate(road.node_ids):
            if node_tags := self.restricted_node_tags.get(node_id):
                rules = parse_node_rules(node_tags, way_tags)
                self.report_unreadable_limits(f"node {node_id}", node_tags, rules)
                offset_m = float(compute_offsets(road.coordinates)[index])
                yield from (create_restriction(rule, road, (offset_m, offset_m)) for rule in rules)

    def report_unreadable_limits(self, label: str, tags: Tags, rules: list[Rule]) -> None:
        if any(rule.kind in DIMENSION_KINDS and rule.limit is None for rule in rules):
            pairs = [f"{key}={tags[key]}" for key in tags if key.startswith(("max", "barrier"))]
            self.report.unreadable_limits.append(f"{label}: {', '.join(pairs)}")

    def add_restriction(self, restriction: Restriction, approach_polylines: list[str]) -> None:
        self.store.add_restriction(restriction, approach_polylines)
        counts = self.report.restriction_counts
        counts[restriction.kind.value] = counts.get(restriction.kind.value, 0) + 1

    def add_posted_restrictions(self) -> None:
        for restriction in self.posted_restrictions:
            approach_polylines = build_approach_polylines(self.store, restriction)
            road_name = restriction.road_name or find_structure_name(self.store, restriction)
            self.add_restriction(replace(restriction, road_name=road_name), approach_polylines)

    def add_hazardous_passes(self) -> None:
        for key, road_ids in sorted(self.road_ids_by_pass_group.items()):
            restrictions = list(find_hazardous_passes(self.store.get_roads(road_ids)))
            for restriction in restrictions:
                self.add_restriction(restriction, [])
            if restrictions:
                self.report.hazardous_pass_names.append(key)
