"""A region's imported restrictions together with the overrides, cached per process."""

from collections import defaultdict
from collections.abc import Callable, Collection, Sequence
from dataclasses import dataclass
from functools import cache, lru_cache
from pathlib import Path

import orjson
import shapely
from django.db import connection

from regions.approaches import build_approach_polylines
from regions.geometry import Bbox, Coordinate, compute_bbox
from regions.report import read_report
from regions.restrictions import (
    DIMENSION_KINDS,
    POSTED_KINDS,
    Restriction,
    RestrictionKind,
    Rule,
    create_restriction,
)
from regions.road_store import RoadStore
from regions.roads import Tags
from regions.segment_index import SegmentIndex
from routing.engine import EnginePool
from routing.models import OverrideKind, RestrictionOverride
from routing.road_matching import RoadMatch, find_candidate_names, match_roads
from routing.route_request import Exclusion
from routing.vehicle import round_half_up

SHIPPED_OVERRIDES_PATH = Path(__file__).with_name("shipped_overrides.json")
MAX_CACHED_ROAD_COUNT = 20_000


@dataclass(frozen=True)
class Region:
    """What never changes within one imported version."""

    store: RoadStore
    segment_index: SegmentIndex
    engine_pool: EnginePool
    data_date: str | None
    get_road_tags: Callable[[int], Tags]


@lru_cache(maxsize=2)
def open_region(region_directory: Path) -> Region:
    data_date = read_report(region_directory).data_date
    store = RoadStore(region_directory)
    return Region(
        store,
        SegmentIndex(region_directory),
        EnginePool(region_directory),
        data_date,
        lru_cache(MAX_CACHED_ROAD_COUNT)(lambda road_id: store.get_tags([road_id])[road_id]),
    )


@cache
def load_shipped_overrides() -> list[RestrictionOverride]:
    """Return the overrides that come with the server, as unsaved rows."""
    rows = orjson.loads(SHIPPED_OVERRIDES_PATH.read_bytes())
    return [RestrictionOverride(**row) for row in rows]


def match_override(region_directory: Path, override: RestrictionOverride) -> list[RoadMatch]:
    position = (override.lng, override.lat)
    return match_position(region_directory, position, override.road_name, override.radius_m)


def find_overridden_roads(region_directory: Path, override: RestrictionOverride) -> list[RoadMatch]:
    """If an import has renamed its road, a limit applies to the roads now at its position."""
    matches = match_override(region_directory, override)
    if matches or override.kind not in DIMENSION_KINDS:
        return matches
    position = (override.lng, override.lat)
    names = find_candidate_names(open_region(region_directory).store, position)
    return [
        match
        for name in sorted(names)
        # With a radius, a blank name would match every unnamed road in the circle.
        for match in match_position(
            region_directory, position, name, override.radius_m if name else 0
        )
    ]


# A new override rebuilds the network, and the other overrides need no second match.
@lru_cache(maxsize=20_000)
def match_position(
    region_directory: Path, position: Coordinate, road_name: str, radius_m: int
) -> list[RoadMatch]:
    return match_roads(open_region(region_directory).store, position, road_name, radius_m)


def build_override_rule(override: RestrictionOverride) -> Rule:
    limit = override.limit_kg if override.limit_m is None else override.limit_m * 1000
    return Rule(RestrictionKind(override.kind), None if limit is None else round_half_up(limit))


class RoadNetwork:
    def __init__(self, region_directory: Path, overrides: Sequence[RestrictionOverride]) -> None:
        self.region = open_region(region_directory)
        self.store = self.region.store
        self.removed_pass_road_ids: set[int] = set()
        added: list[Restriction] = []
        for override in overrides:
            for match in find_overridden_roads(region_directory, override):
                if override.kind == OverrideKind.NOT_HAZARDOUS_PASS:
                    self.removed_pass_road_ids.add(match.road.id)
                else:
                    rule = build_override_rule(override)
                    added.append(create_restriction(rule, match.road, match.span_m))

        self.override_restrictions = [item for item in added if not self.is_removed(item)]
        self.overrides_by_road_id: defaultdict[int, list[Restriction]] = defaultdict(list)
        for restriction in self.override_restrictions:
            self.overrides_by_road_id[restriction.road_id].append(restriction)
        self.posted_overrides = [item for item in added if item.kind in POSTED_KINDS]
        self.posted_override_index = shapely.STRtree(
            [shapely.box(*compute_bbox(item.coordinates)) for item in self.posted_overrides]
        )
        # The exclusions of each stretch that a search has avoided, by road id.
        self.stretch_cache: dict[Restriction, dict[int, list[Exclusion]]] = {}
        self.get_approach_polylines = cache(
            lambda restriction: build_approach_polylines(self.store, restriction)
        )

    def is_removed(self, restriction: Restriction) -> bool:
        return (
            restriction.kind is RestrictionKind.HAZARDOUS_PASS
            and restriction.road_id in self.removed_pass_road_ids
        )

    def get_restrictions(self, road_ids: Collection[int]) -> list[Restriction]:
        imported = self.store.get_restrictions(road_ids)
        restrictions = [item for item in imported if not self.is_removed(item)]
        for road_id in road_ids:
            restrictions += self.overrides_by_road_id.get(road_id, [])
        return restrictions

    def find_posted_restrictions(self, bbox: Bbox) -> dict[Restriction, list[str]]:
        """Return the restrictions of `POSTED_KINDS` in `bbox`, with their approach polylines."""
        approaches = self.store.find_posted_restrictions(bbox)
        for index in self.posted_override_index.query(shapely.box(*bbox)):
            restriction = self.posted_overrides[index]
            approaches[restriction] = self.get_approach_polylines(restriction)
        return approaches


def get_override_revision() -> str:
    """Return a value that changes whenever a moderator adds or deletes an override."""
    # Every route runs this. Compiling the ORM's aggregate takes longer than the query.
    with connection.cursor() as cursor:
        cursor.execute(
            f"SELECT count(*), max(created_at) FROM {RestrictionOverride._meta.db_table}"
        )
        count, newest = cursor.fetchone()
    return f"{count}@{newest}"


def load_road_network(region_directory: Path) -> RoadNetwork:
    return build_road_network(region_directory, get_override_revision())


@lru_cache(maxsize=2)
def build_road_network(region_directory: Path, override_revision: str) -> RoadNetwork:
    """`override_revision` is only the cache key."""
    overrides = [*load_shipped_overrides(), *RestrictionOverride.objects.all()]
    return RoadNetwork(region_directory, overrides)
