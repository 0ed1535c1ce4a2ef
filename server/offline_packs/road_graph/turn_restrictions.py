"""Converts turn restriction relations to sequences of directed edges that may not be driven."""

from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import osmium

from offline_packs.road_graph.graph_format import IntArray
from offline_packs.road_graph.topology import Adjacency
from regions.roads import Tags

# In order of precedence. A conditional restriction always applies: times are not evaluated.
RESTRICTION_KEYS = (
    "restriction:hgv",
    "restriction:motorcar",
    "restriction",
    "restriction:conditional",
)
EXEMPTING_MODES = {"motorcar", "motor_vehicle"}

type EdgeSequence = list[int]


@dataclass(frozen=True)
class TurnRelation:
    is_mandatory: bool
    from_road_ids: list[int]
    via_node_ids: list[int]
    via_road_ids: list[int]
    to_road_ids: list[int]


def read_turn_relations(extract_path: Path) -> Iterator[TurnRelation]:
    relations = osmium.FileProcessor(extract_path, osmium.osm.RELATION)
    for relation in relations.with_filter(osmium.filter.TagFilter(("type", "restriction"))):
        assert isinstance(relation, osmium.osm.Relation)
        value = get_restriction_value(dict(relation.tags))
        if not value.startswith(("no_", "only_")) or "_on_red" in value:
            continue
        members = [((member.role, member.type), member.ref) for member in relation.members]
        member_ids = [
            [member_id for member_role, member_id in members if member_role == role]
            for role in (("from", "w"), ("via", "n"), ("via", "w"), ("to", "w"))
        ]
        yield TurnRelation(value.startswith("only_"), *member_ids)


def get_restriction_value(tags: Tags) -> str:
    exempted_modes = {mode.strip() for mode in tags.get("except", "").split(";")}
    if exempted_modes & EXEMPTING_MODES:
        return ""
    return next((tags[key] for key in RESTRICTION_KEYS if key in tags), "")


class TurnResolver:
    """Resolves relations against the edges. One whose members do not connect yields nothing."""

    def __init__(self, edge_road_ids: IntArray, adjacency: Adjacency) -> None:
        """`edge_road_ids` is ascending, and a road's edges are in the order of its nodes."""
        self.edge_road_ids = edge_road_ids
        self.adjacency = adjacency

    def find_forbidden_sequences(self, relation: TurnRelation) -> Iterator[EdgeSequence]:
        sequences = list(self.find_described_sequences(relation))
        if not relation.is_mandatory:
            yield from sequences
            return
        for sequence in sequences:
            for length in range(1, len(sequence)):
                for exit_edge in self.adjacency.get_exits(self.get_end_node(sequence[length - 1])):
                    candidate = [*sequence[:length], exit_edge]
                    if all(other[: length + 1] != candidate for other in sequences):
                        yield candidate

    def find_described_sequences(self, relation: TurnRelation) -> Iterator[EdgeSequence]:
        if not relation.via_node_ids and not relation.via_road_ids:
            return
        for from_road_id in relation.from_road_ids:
            for traversal in self.get_traversals(from_road_id):
                end_node_id = self.adjacency.node_ids[self.get_end_node(traversal[-1])]
                if relation.via_road_ids or end_node_id in relation.via_node_ids:
                    yield from self.extend_sequence(
                        traversal[-1:], relation.via_road_ids, relation.to_road_ids
                    )

    def extend_sequence(
        self, sequence: EdgeSequence, via_road_ids: list[int], to_road_ids: list[int]
    ) -> Iterator[EdgeSequence]:
        """Follow `via_road_ids`, which mappers list in any order, then enter each to-road."""
        end_node = self.get_end_node(sequence[-1])
        for road_id in via_road_ids or to_road_ids:
            for traversal in self.get_traversals(road_id):
                if self.adjacency.start_nodes[traversal[0]] != end_node:
                    continue
                if via_road_ids:
                    remaining_ids = [other for other in via_road_ids if other != road_id]
                    yield from self.extend_sequence(
                        sequence + traversal, remaining_ids, to_road_ids
                    )
                else:
                    yield [*sequence, traversal[0]]

    def get_traversals(self, road_id: int) -> list[EdgeSequence]:
        """Return the road's directed edges forward and backward, or nothing if it is absent."""
        first, end = np.searchsorted(self.edge_road_ids, [road_id, road_id + 1]).tolist()
        forward = list(range(2 * first, 2 * end, 2))
        return [forward, [edge + 1 for edge in reversed(forward)]] if forward else []

    def get_end_node(self, directed_edge: int) -> int:
        return int(self.adjacency.start_nodes[directed_edge ^ 1])
