"""Improves a legal path by avoiding what an RV should use only when it has to."""

import math
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import partial

from regions.engine_tags import is_penalized_by_engine
from regions.geometry import Coordinate
from regions.restrictions import Restriction, RestrictionKind
from routing.edges import MATCH_TOLERANCE_M, Edge
from routing.engine import TRUCK_BAN_PENALTY_S
from routing.path_search import PathSearch
from routing.paths import TracedPath
from routing.road_matching import find_roads_near
from routing.route_request import Exclusion
from routing.stretches import create_crossing_exclusions
from routing.u_turns import find_u_turn_edges
from routing.verifier import Crossing

MAX_PASS_DURATION_RATIO = 1.5
# A divided road can offer dozens of median crossings, and each attempt rules out one.
MAX_U_TURN_ATTEMPT_COUNT = 48
MAX_ADDED_UNPAVED_DISTANCE_M = 100
TRUCK_KINDS = {RestrictionKind.TRUCK_BAN, RestrictionKind.TRUCK_WEIGHT}


@dataclass(frozen=True)
class Defect:
    """A part of a path that a preference rejects. Exclusions are computed only when needed."""

    road_ids: frozenset[int]
    create_exclusions: Callable[[], list[Exclusion]]

    def overlaps_any(self, others: Sequence["Defect"]) -> bool:
        return any(not self.road_ids.isdisjoint(other.road_ids) for other in others)


@dataclass(frozen=True)
class Preference:
    find_defects: Callable[[PathSearch, TracedPath], list[Defect]]
    max_duration_ratio: float = math.inf
    max_added_duration_s: float = math.inf
    max_attempt_count: int = 12
    # A legal rule: its detour may take any effort, and any road that is not closed.
    is_mandatory: bool = False


def create_defect(
    search: PathSearch, path: TracedPath, crossing: Crossing, kept_road_ids: set[int]
) -> Defect:
    return Defect(
        frozenset(edge.road_id for edge in crossing.edges),
        lambda: create_crossing_exclusions(search.network, path, crossing, kept_road_ids),
    )


def split_at_stops(
    path: TracedPath, crossings: list[Crossing]
) -> tuple[list[Crossing], list[Crossing]]:
    """Split into the crossings that run unbroken from either stop, and those in between."""
    return split_at_indexes(crossings, 0, len(path.coordinates) - 1)


def split_at_indexes(
    crossings: list[Crossing], head_index: int, tail_index: int
) -> tuple[list[Crossing], list[Crossing]]:
    """Split into the crossings that run unbroken from either index, and those in between."""
    for crossing in crossings:
        if crossing.start_index <= head_index:
            head_index = max(head_index, crossing.end_index)
    for crossing in sorted(crossings, key=lambda crossing: -crossing.end_index):
        if crossing.end_index >= tail_index:
            tail_index = min(tail_index, crossing.start_index)
    between = [
        crossing
        for crossing in crossings
        if crossing.restriction.is_point
        or (head_index < crossing.start_index and crossing.end_index < tail_index)
    ]
    return [crossing for crossing in crossings if crossing not in between], between


def is_unpaved(restriction: Restriction) -> bool:
    return restriction.kind is RestrictionKind.UNPAVED


def touches_open_road(search: PathSearch, coordinate: Coordinate) -> bool:
    return any(
        not any(map(search.vehicle.violates, search.network.get_restrictions([road.id])))
        for road in find_roads_near(search.network.store, coordinate, MATCH_TOLERANCE_M)
    )


def find_destination_only_defects(search: PathSearch, path: TracedPath) -> list[Defect]:
    crossings = path.select_crossings(search.vehicle.violates)
    if not crossings:
        return []
    # A stop at a junction with an open road is not on the restricted road.
    head_index = -1 if touches_open_road(search, path.coordinates[0]) else 0
    last_index = len(path.coordinates) - 1
    tail_index = last_index + 1 if touches_open_road(search, path.coordinates[-1]) else last_index
    at_stops, between = split_at_indexes(crossings, head_index, tail_index)
    access_road_ids = {edge.road_id for crossing in at_stops for edge in crossing.edges}
    kept_road_ids = search.stop_road_ids | access_road_ids
    return [create_defect(search, path, crossing, kept_road_ids) for crossing in between]


def find_unpaved_defects(search: PathSearch, path: TracedPath) -> list[Defect]:
    _, between = split_at_stops(path, path.select_crossings(is_unpaved))
    # Only the driven edges: the connected dirt roads may be the only way to a stop.
    return [
        Defect(
            frozenset(edge.road_id for edge in crossing.edges),
            partial(create_edge_exclusions, path, crossing.edges),
        )
        for crossing in between
    ]


def find_u_turn_defects(search: PathSearch, path: TracedPath) -> list[Defect]:
    return [
        Defect(frozenset([edge.road_id]), partial(create_edge_exclusions, path, [edge]))
        for edge in find_u_turn_edges(path, search.options.heading_deg)
    ]


def create_edge_exclusions(path: TracedPath, edges: Sequence[Edge]) -> list[Exclusion]:
    return [path.create_exclusion(edge) for edge in edges]


def find_pass_defects(search: PathSearch, path: TracedPath) -> list[Defect]:
    crossings = path.select_crossings(lambda item: item.kind is RestrictionKind.HAZARDOUS_PASS)
    return [create_defect(search, path, crossing, search.stop_road_ids) for crossing in crossings]


def find_truck_rule_defects(search: PathSearch, path: TracedPath) -> list[Defect]:
    def is_unpenalized_truck_rule(restriction: Restriction) -> bool:
        is_penalized = is_penalized_by_engine(restriction) and not restriction.is_point
        return (
            restriction.kind in TRUCK_KINDS
            and not is_penalized
            and search.vehicle.is_affected_by(restriction)
        )

    _, between = split_at_stops(path, path.select_crossings(is_unpenalized_truck_rule))
    return [create_defect(search, path, crossing, search.stop_road_ids) for crossing in between]


# From the strongest to the weakest. A detour never adds a defect of its own or a stronger kind.
PREFERENCES = [
    Preference(find_destination_only_defects, is_mandatory=True),
    Preference(find_unpaved_defects),
    Preference(find_u_turn_defects, max_attempt_count=MAX_U_TURN_ATTEMPT_COUNT),
    Preference(find_pass_defects, max_duration_ratio=MAX_PASS_DURATION_RATIO),
    Preference(find_truck_rule_defects, max_added_duration_s=TRUCK_BAN_PENALTY_S),
]


def apply_preferences(search: PathSearch, path: TracedPath) -> TracedPath:
    for index in range(len(PREFERENCES)):
        path = DetourSearch(search, PREFERENCES[: index + 1], path).remove_defects()
    return path


class DetourSearch:
    """Applies the last of `preferences` to `path`, without breaking the others."""

    def __init__(
        self, search: PathSearch, preferences: Sequence[Preference], path: TracedPath
    ) -> None:
        self.search = search
        self.preferences = preferences
        self.preference = preferences[-1]
        self.path = path
        self.attempt_count = 0
        self.max_duration_s = min(
            max(path.duration_s, 1) * self.preference.max_duration_ratio,
            path.duration_s + self.preference.max_added_duration_s,
        )

    def remove_defects(self) -> TracedPath:
        for defect in self.preference.find_defects(self.search, self.path):
            # An earlier detour may have removed this defect too.
            if defect.overlaps_any(self.preference.find_defects(self.search, self.path)):
                self.path = self.find_detour(defect) or self.path
        return self.path

    def find_detour(self, defect: Defect) -> TracedPath | None:
        exclusions = self.path.exclusions
        relaxation_indexes = None if self.preference.is_mandatory else [self.path.relaxation_index]
        rejected = [defect]
        while self.has_attempts_left():
            self.attempt_count += 1
            added = [exclusion for item in rejected for exclusion in item.create_exclusions()]
            detour = self.search.find_legal_path([*exclusions, *added], relaxation_indexes)
            if detour is None or not self.is_acceptable(detour):
                return None
            rejected = self.find_rejected_defects(detour, defect)
            if not rejected:
                return detour
            exclusions = detour.exclusions
        return None

    def has_attempts_left(self) -> bool:
        preference = self.preference
        return preference.is_mandatory or self.attempt_count < preference.max_attempt_count

    def is_acceptable(self, detour: TracedPath) -> bool:
        added_unpaved_m = measure_unpaved_distance(detour) - measure_unpaved_distance(self.path)
        return detour.duration_s <= self.max_duration_s and (
            self.preference.is_mandatory or added_unpaved_m <= MAX_ADDED_UNPAVED_DISTANCE_M
        )

    def find_rejected_defects(self, detour: TracedPath, avoided: Defect) -> list[Defect]:
        """Return the defects that `detour` adds, and what it keeps of `avoided`."""
        rejected = []
        for preference in self.preferences:
            existing = preference.find_defects(self.search, self.path)
            for defect in preference.find_defects(self.search, detour):
                is_kept = preference is self.preference and defect.overlaps_any([avoided])
                if is_kept or not defect.overlaps_any(existing):
                    rejected.append(defect)
        return rejected


def measure_unpaved_distance(path: TracedPath) -> float:
    crossings = path.select_crossings(is_unpaved)
    return sum(path.measure_span(item.start_index, item.end_index) for item in crossings)
