from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum

from regions.geometry import Coordinate

type Tags = Mapping[str, str]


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
