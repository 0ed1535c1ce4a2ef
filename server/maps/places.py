"""The searchable place, and its file in a region directory."""

from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

import orjson
from django.db import models

PLACES_FILE_NAME = "places.json"


class PlaceKind(models.TextChoices):
    CITY = "city"
    TOWN = "town"
    VILLAGE = "village"
    HAMLET = "hamlet"
    NEIGHBORHOOD = "neighborhood"
    POSTAL_CODE = "postalCode"
    FUEL = "fuel"
    DUMP_STATION = "dumpStation"
    REST_AREA = "restArea"
    LANDMARK = "landmark"


SETTLEMENT_KINDS = {PlaceKind.CITY, PlaceKind.TOWN, PlaceKind.VILLAGE, PlaceKind.HAMLET}


@dataclass(frozen=True, slots=True)
class Place:
    name: str
    kind: PlaceKind
    # The state code, preceded by the town for anything smaller than a town: "Sedona, AZ".
    area: str
    lat: float
    lng: float
    population: int = 0

    @property
    def state_code(self) -> str:
        return self.area.rpartition(" ")[2]


def write_places(places: Sequence[Place], path: Path) -> None:
    path.write_bytes(orjson.dumps(places))


def read_places(path: Path) -> list[Place]:
    rows = orjson.loads(path.read_bytes())
    return [Place(**{**row, "kind": PlaceKind(row["kind"])}) for row in rows]
