"""What one source states about a park, and how several sources combine."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from typing import Any

from campgrounds.choices import Amenity, Discount, ParkType

MIN_SITE_LENGTH_M = 3
MAX_SITE_LENGTH_M = 60
# The trailer limit of a park that takes only motorhomes. No trailer fits it.
NO_TRAILERS_LENGTH_M = 0.0

SCALAR_FIELDS = ("name", "locality", "address", "description", "phone", "website", "site_count")


@dataclass
class CampgroundFacts:
    """An empty string, None or a missing dictionary key means that the source is silent."""

    name: str = ""
    lat: float | None = None
    lng: float | None = None
    locality: str = ""
    address: str = ""
    description: str = ""
    phone: str = ""
    website: str = ""
    site_count: int | None = None
    max_site_length_m: float | None = None
    max_trailer_length_m: float | None = None
    types: list[str] = field(default_factory=list)
    amenities: dict[str, bool] = field(default_factory=dict)
    discounts: dict[str, bool] = field(default_factory=dict)
    is_closed: bool = False


def merge_facts(sources: Sequence[CampgroundFacts]) -> dict[str, Any]:
    """Return Campground field values for `sources`, which are in order of precedence."""
    located = next((facts for facts in sources if facts.lat is not None), None)
    if located is None or any(facts.is_closed for facts in sources):
        return {"is_listed": False}

    # Both lengths come from one source, so that a correction replaces the pair.
    measured = next(
        (facts for facts in sources if facts.max_site_length_m or facts.max_trailer_length_m),
        located,
    )
    refuses_trailers = any(facts.max_trailer_length_m == NO_TRAILERS_LENGTH_M for facts in sources)
    amenities = _merge_statements(facts.amenities for facts in sources)
    discounts = _merge_statements(facts.discounts for facts in sources)
    return {
        **{name: _get_first_value(sources, name) for name in SCALAR_FIELDS},
        "is_listed": True,
        "lat": located.lat,
        "lng": located.lng,
        "max_site_length_m": measured.max_site_length_m,
        "max_trailer_length_m": (
            NO_TRAILERS_LENGTH_M if refuses_trailers else measured.max_trailer_length_m
        ),
        "types": _merge_types(sources),
        "amenities": [name for name in Amenity.values if amenities.get(name)],
        "absent_amenities": [name for name in Amenity.values if amenities.get(name) is False],
        "discounts": [name for name in Discount.values if discounts.get(name)],
    }


def _get_first_value(sources: Sequence[CampgroundFacts], field_name: str) -> Any:
    values = [getattr(facts, field_name) for facts in sources]
    return next((value for value in values if value), values[0])


def _merge_statements(statements: Iterable[Mapping[str, bool]]) -> dict[str, bool]:
    merged: dict[str, bool] = {}
    for statement in statements:
        merged = {**statement, **merged}
    return merged


def _merge_types(sources: Sequence[CampgroundFacts]) -> list[str]:
    types = {park_type for facts in sources for park_type in facts.types}
    # "Private" is often inferred from the name alone, so a public operator overrules it.
    if types - {ParkType.PRIVATE, ParkType.KOA}:
        types.discard(ParkType.PRIVATE)
    return [name for name in ParkType.values if name in types]
