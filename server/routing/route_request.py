import math
from dataclasses import dataclass
from enum import StrEnum

from regions.geometry import METERS_PER_DEGREE, Coordinate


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


def compute_great_circle_distance(first: Stop, second: Stop) -> float:
    first_lat, second_lat = math.radians(first.lat), math.radians(second.lat)
    lng_cosine = math.cos(math.radians(second.lng - first.lng))
    cosine = (
        math.sin(first_lat) * math.sin(second_lat)
        + math.cos(first_lat) * math.cos(second_lat) * lng_cosine
    )
    return math.degrees(math.acos(max(-1, min(1, cosine)))) * METERS_PER_DEGREE


@dataclass(frozen=True)
class Exclusion:
    """Closes the graph edge at `coordinate`: in the direction `heading_deg`, or else in both."""

    coordinate: Coordinate
    heading_deg: float | None = None
    # Above zero, it closes every edge within this distance instead of the nearest one.
    radius_m: int = 0


@dataclass(frozen=True)
class LegOptions:
    heading_deg: float | None = None
    avoided_road_types: frozenset[RoadType] = frozenset()
    exclusions: tuple[Exclusion, ...] = ()
