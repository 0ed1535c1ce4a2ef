from dataclasses import dataclass
from enum import StrEnum

from regions.geometry import Coordinate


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
