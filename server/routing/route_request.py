from dataclasses import dataclass
from enum import StrEnum

from regions.geometry import Coordinate, compute_great_circle_distance
from regions.valhalla_tiles import MAX_LEG_DISTANCE_M


class RoadType(StrEnum):
    TOLLS = "tolls"
    HIGHWAYS = "highways"
    FERRIES = "ferries"


@dataclass(frozen=True)
class Stop:
    lat: float
    lng: float
    label: str = ""

    @property
    def coordinate(self) -> Coordinate:
        return self.lng, self.lat


def is_leg_too_long(origin: Stop, destination: Stop) -> bool:
    distance_m = compute_great_circle_distance(origin.coordinate, destination.coordinate)
    return distance_m > MAX_LEG_DISTANCE_M


@dataclass(frozen=True)
class Exclusion:
    """Closes the graph edge at `coordinate`: in the direction `heading_deg`, or else in both."""

    coordinate: Coordinate
    heading_deg: float | None = None


@dataclass(frozen=True)
class LegOptions:
    heading_deg: float | None = None
    avoided_road_types: frozenset[RoadType] = frozenset()
    exclusions: tuple[Exclusion, ...] = ()
