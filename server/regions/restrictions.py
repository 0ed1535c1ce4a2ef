"""What the importer knows about who may use a road, in integer millimetres and kilograms."""

from dataclasses import dataclass
from enum import StrEnum

from regions.geometry import Coordinate, compute_midpoint, slice_line
from regions.roads import Road, Structure


class RestrictionKind(StrEnum):
    HEIGHT = "height"
    WIDTH = "width"
    LENGTH = "length"
    WEIGHT = "weight"
    MOTORHOME_BAN = "motorhomeBan"
    TRAILER_BAN = "trailerBan"
    PARKWAY = "parkway"
    PROPANE_TUNNEL = "propaneTunnel"
    ROUGH_ROAD = "roughRoad"
    TRUCK_BAN = "truckBan"
    TRUCK_WEIGHT = "truckWeight"
    HAZMAT = "hazmat"
    UNKNOWN_LIMIT = "unknownLimit"
    UNPAVED = "unpaved"
    HAZARDOUS_PASS = "hazardousPass"
    FERRY = "ferry"


SIZE_KINDS = frozenset({RestrictionKind.HEIGHT, RestrictionKind.WIDTH, RestrictionKind.LENGTH})
WEIGHT_KINDS = frozenset({RestrictionKind.WEIGHT, RestrictionKind.TRUCK_WEIGHT})
DIMENSION_KINDS = SIZE_KINDS | {RestrictionKind.WEIGHT}
# What a road sign shows. Maps and off-route warnings list these.
POSTED_KINDS = DIMENSION_KINDS | {
    RestrictionKind.MOTORHOME_BAN,
    RestrictionKind.TRAILER_BAN,
    RestrictionKind.PARKWAY,
    RestrictionKind.PROPANE_TUNNEL,
}
# Every other kind is advisory: it warns or costs time, and never closes a road.
CLOSING_KINDS = POSTED_KINDS | {RestrictionKind.ROUGH_ROAD}


class Direction(StrEnum):
    """A travel direction, relative to the order of the road's nodes."""

    BOTH = "both"
    FORWARD = "forward"
    BACKWARD = "backward"


class VehicleClass(StrEnum):
    ALL = "all"
    MOTORHOME = "motorhome"
    TRAILER = "trailer"


@dataclass(frozen=True, slots=True)
class Rule:
    """A restriction without a position. A dimension whose `limit` is None is unreadable."""

    kind: RestrictionKind
    limit: int | None = None
    direction: Direction = Direction.BOTH
    applies_to: VehicleClass = VehicleClass.ALL
    is_destination_only: bool = False


@dataclass(frozen=True, slots=True, kw_only=True)
class Restriction(Rule):
    """A rule on one road.

    `span_m` holds offsets from the road's first node, or None for the whole road. Equal offsets
    are a point, and `coordinates` then has one item.
    """

    road_id: int
    road_name: str | None
    structure: Structure
    span_m: tuple[float, float] | None
    coordinates: tuple[Coordinate, ...]
    position: Coordinate

    @property
    def is_point(self) -> bool:
        return len(self.coordinates) == 1


def create_restriction(
    rule: Rule, road: Road, span_m: tuple[float, float] | None = None
) -> Restriction:
    coordinates = road.coordinates if span_m is None else slice_line(road.coordinates, *span_m)
    return Restriction(
        rule.kind,
        rule.limit,
        rule.direction,
        rule.applies_to,
        rule.is_destination_only,
        road_id=road.id,
        road_name=road.name or road.ref,
        structure=road.structure,
        span_m=span_m,
        coordinates=tuple(coordinates),
        position=compute_midpoint(coordinates),
    )
