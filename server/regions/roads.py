import re
from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum
from functools import lru_cache

from regions.geometry import Coordinate

type Tags = Mapping[str, str]

KPH_PER_MPH = 1.609344


class Structure(StrEnum):
    BRIDGE = "bridge"
    TUNNEL = "tunnel"
    ROAD = "road"


def get_structure(tags: Tags) -> Structure:
    if tags.get("bridge", "no") != "no":
        return Structure.BRIDGE
    if tags.get("tunnel", "no") != "no":
        return Structure.TUNNEL
    return Structure.ROAD


@lru_cache(maxsize=256)
def parse_speed_kph(text: str) -> int | None:
    match = re.fullmatch(r"([0-9]{1,3}) ?(mph)?", text)
    return round(int(match[1]) * (KPH_PER_MPH if match[2] else 1)) if match else None


def get_speed_limit_kph(tags: Tags, is_forward: bool) -> int | None:
    """Return the posted limit, never a default."""
    directed_key = "maxspeed:forward" if is_forward else "maxspeed:backward"
    return parse_speed_kph(tags.get(directed_key) or tags.get("maxspeed", ""))


def split_refs(ref: str | None) -> list[str]:
    return [part.strip() for part in (ref or "").split(";") if part.strip()]


@dataclass(frozen=True, slots=True)
class Road:
    """A way that cars may drive. `tags` are normalised by `regions.engine_tags`."""

    id: int
    node_ids: list[int]
    coordinates: list[Coordinate]
    tags: Tags

    @property
    def name(self) -> str | None:
        return self.tags.get("name")

    @property
    def ref(self) -> str | None:
        return self.tags.get("ref")

    @property
    def structure(self) -> Structure:
        return get_structure(self.tags)

    @property
    def can_drive_forward(self) -> bool:
        return self.tags.get("oneway") != "-1"

    @property
    def can_drive_backward(self) -> bool:
        return self.tags.get("oneway") != "yes"
