"""The search for a path between two stops that violates no restriction."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from functools import cached_property, partial

from regions.geometry import Coordinate, compute_distance
from regions.restrictions import Direction, Restriction
from routing.edges import MATCH_TOLERANCE_M
from routing.engine import CAR_COSTING, Engine, Json, build_location, build_vehicle_costing
from routing.errors import RoutingUnavailableError
from routing.paths import TracedPath, trace_path
from routing.road_matching import find_roads_near
from routing.road_network import RoadNetwork
from routing.route_request import Exclusion, LegOptions, RoadType
from routing.stretches import create_crossing_exclusions
from routing.vehicle import Vehicle

MAX_SEARCH_COUNT = 120
MAX_STOP_DISTANCE_M = 2000
# Far from both stops, Valhalla skips minor roads unless this is set.
EXHAUSTIVE_OPTION = "disable_hierarchy_pruning"

PREFERENCE_OPTIONS = {
    RoadType.TOLLS: "use_tolls",
    RoadType.HIGHWAYS: "use_highways",
    RoadType.FERRIES: "use_ferry",
}


@dataclass
class PathSearch:
    """The searches of one leg. `origin` and `destination` are Valhalla locations."""

    engine: Engine
    network: RoadNetwork
    vehicle: Vehicle
    options: LegOptions
    origin: Json
    destination: Json
    # The roads on which the stops lie. A stretch never excludes them whole.
    stop_road_ids: set[int] = field(default_factory=set)
    search_count: int = 0

    @cached_property
    def relaxations(self) -> list[Json]:
        return list(iterate_relaxations(self.options.avoided_road_types))

    def is_closed(self, restriction: Restriction) -> bool:
        """True if no path may cross `restriction`, not even to reach a stop."""
        return not restriction.is_destination_only and self.vehicle.violates(restriction)

    def find_car_path(self) -> TracedPath | None:
        return self.find_path(CAR_COSTING, self.options.exclusions, range(len(self.relaxations)))

    def find_legal_path(
        self, exclusions: Sequence[Exclusion], relaxation_indexes: Sequence[int] | None = None
    ) -> TracedPath | None:
        """Search with the vehicle's figures, and exclude what the verifier rejects."""
        costing = build_vehicle_costing(self.vehicle)
        relaxation_indexes = relaxation_indexes or range(len(self.relaxations))
        while path := self.find_path(costing, exclusions, relaxation_indexes):
            violations = path.select_crossings(self.is_closed)
            if not violations:
                return path
            exclusions = list(path.exclusions)
            for crossing in violations:
                exclusions += create_crossing_exclusions(
                    self.network, path, crossing, self.stop_road_ids
                )
        return None

    def find_path(
        self, costing: Json, exclusions: Sequence[Exclusion], relaxation_indexes: Sequence[int]
    ) -> TracedPath | None:
        self.search_count += 1
        if self.search_count > MAX_SEARCH_COUNT:
            raise RoutingUnavailableError(f"No verified route after {MAX_SEARCH_COUNT} searches.")
        exclusions = tuple(dict.fromkeys(exclusions))
        for index in relaxation_indexes:
            if leg := self.find_engine_leg(costing | self.relaxations[index], exclusions):
                return trace_path(self.network, leg, exclusions, index)
        return None

    def find_engine_leg(self, costing: Json, exclusions: Sequence[Exclusion]) -> Json | None:
        find_leg = partial(self.engine.find_leg, self.origin, self.destination)
        # If one stop is cut off, Valhalla expands from the other up to the same cost. Dirt roads
        # cost so much that this can cover the region. By distance it fails within kilometres.
        if EXHAUSTIVE_OPTION in costing and not find_leg(costing | {"shortest": True}, exclusions):
            return None
        return find_leg(costing, exclusions)

    def pin_stops(self, path: TracedPath) -> None:
        """Fix both ends where `path` has them, so that no later search moves a stop."""
        self.origin = pin_location(self.origin, path.coordinates[0])
        self.destination = pin_location(self.destination, path.coordinates[-1])
        self.stop_road_ids = {edge.road_id for edge in path.edges[:1] + path.edges[-1:]}

    def is_on_closed_road(self, coordinate: Coordinate) -> bool:
        """True if each road at `coordinate` is closed there in every drivable direction."""
        roads = find_roads_near(self.network.store, coordinate, MATCH_TOLERANCE_M)
        for road in roads:
            directions = {
                item.direction
                for item in self.network.get_restrictions([road.id])
                if self.is_closed(item)
                and compute_distance([coordinate], item.coordinates) <= MATCH_TOLERANCE_M
            }
            if Direction.BOTH not in directions and (
                (road.can_drive_forward and Direction.FORWARD not in directions)
                or (road.can_drive_backward and Direction.BACKWARD not in directions)
            ):
                return False
        return bool(roads)


def iterate_relaxations(avoided_road_types: frozenset[RoadType]) -> Iterator[Json]:
    """Yield costing options from the strictest to the one that finds any existing path."""
    preferences: Json = {PREFERENCE_OPTIONS[road_type]: 0 for road_type in avoided_road_types}
    paved = {**preferences, "exclude_unpaved": True}
    exhaustive = {EXHAUSTIVE_OPTION: True}
    if avoided_road_types:
        strict = paved | {f"exclude_{road_type}": True for road_type in avoided_road_types}
        yield strict
        yield strict | exhaustive
    yield paved
    yield paved | exhaustive
    yield preferences
    yield preferences | exhaustive


def build_stop_location(coordinate: Coordinate, heading_deg: float | None = None) -> Json:
    return {**build_location(coordinate, heading_deg), "search_cutoff": MAX_STOP_DISTANCE_M}


def pin_location(location: Json, coordinate: Coordinate) -> Json:
    # The displayed position decides on which side of the road the stop is announced.
    displayed = {"display_lon": location["lon"], "display_lat": location["lat"]}
    return {**location, **displayed, **build_location(coordinate), "minimum_reachability": 0}
