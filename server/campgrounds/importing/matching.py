"""Recognition of records that describe the same park."""

import math
import re
from collections import defaultdict
from dataclasses import dataclass
from difflib import SequenceMatcher
from itertools import product
from uuid import UUID

from django.utils.text import slugify

from campgrounds.choices import SourceName
from campgrounds.facts import CampgroundFacts
from campgrounds.importing.names import CAMPGROUND_NAME, RV_NAME
from regions.geometry import METERS_PER_DEGREE

SAME_WEBSITE_RADIUS_M = 3000
SAME_NAME_RADIUS_M = 2000
GENERIC_NAME_RADIUS_M = 750
SIMILAR_NAME_RADIUS_M = 500
# Two OSM elements, or an "RV park" and a "campground", can be neighbours with one name.
NEIGHBOR_RADIUS_M = 200
# Two sources that put a park on the same spot mean one park, whatever they call it.
SAME_POSITION_RADIUS_M = 75
MIN_SPELLING_SIMILARITY = 0.9
CELL_SIZE_DEG = 0.09  # Wider than SAME_WEBSITE_RADIUS_M up to 72 degrees of latitude.

GENERIC_WORD = re.compile(
    r"the|and|at|of|[ck]ampgrounds?|camp(ing|sites?)?|cg|sites?|area|rv|park|resort|recreation"
    r"|national|state"
)
QUALIFIER_WORD = re.compile(
    r"north|south|east|west|upper|lower|middle|little|big|old|new|horse|equestrian|overflow"
    r"|annex|primitive|dispersed|ii|\d+"
)
GENERIC_PHRASE = re.compile(
    r"\b(loops?(-([a-z]|\d+)\b)+|[a-z]-loop|rv-village|drive-in|and-group)\b"
)
NAME_SUFFIX = re.compile(r"( - |, | \().*")


@dataclass(frozen=True)
class MatchKey:
    source: str
    lat: float
    lng: float
    words: tuple[str, ...]
    # The words before a suffix such as " - South Rim" or ", Milepost 54.8".
    leading_words: tuple[str, ...]
    # None when the name says both "RV" and "campground", or neither.
    is_rv_park: bool | None
    # True for a name such as "RV Campground" or "Campground Loop A".
    has_generic_name: bool
    website: str


def build_match_key(source: str, facts: CampgroundFacts) -> MatchKey:
    if facts.lat is None or facts.lng is None:
        raise ValueError(f"facts of {facts.name!r} have no position")
    has_rv_name = RV_NAME.search(facts.name) is not None
    has_campground_name = CAMPGROUND_NAME.search(facts.name) is not None
    return MatchKey(
        source=source,
        lat=facts.lat,
        lng=facts.lng,
        words=_get_distinctive_words(facts.name),
        leading_words=_get_distinctive_words(NAME_SUFFIX.sub("", facts.name)),
        is_rv_park=None if has_rv_name == has_campground_name else has_rv_name,
        has_generic_name=all(map(GENERIC_WORD.fullmatch, _split_words(facts.name))),
        website=facts.website,
    )


def _split_words(name: str) -> list[str]:
    slug = slugify(re.sub(r"[/_]", " ", name)).replace("saint-", "st-")
    return [word for word in GENERIC_PHRASE.sub("", slug).split("-") if word]


def _get_distinctive_words(name: str) -> tuple[str, ...]:
    words = _split_words(name)
    distinctive = [word.removesuffix("s") for word in words if not GENERIC_WORD.fullmatch(word)]
    return tuple(distinctive or words)


class ParkIndex:
    """A grid of known records, each with the id of its campground."""

    def __init__(self) -> None:
        self._cells: dict[tuple[int, int], list[tuple[MatchKey, UUID]]] = defaultdict(list)
        self._sources: dict[UUID, set[str]] = defaultdict(set)

    def add_record(self, key: MatchKey, campground_id: UUID) -> None:
        self._cells[_get_cell(key)].append((key, campground_id))
        self._sources[campground_id].add(key.source)

    def find_campground(self, key: MatchKey) -> UUID | None:
        """Return the campground of the best matching record: same name first, then nearest."""
        row, column = _get_cell(key)
        matches = []
        for cell in product(range(row - 1, row + 2), range(column - 1, column + 2)):
            for other, campground_id in self._cells.get(cell, []):
                distance_m = _measure_distance(key, other)
                if self._is_match(key, other, campground_id, distance_m):
                    differences = (key.words != other.words, key.is_rv_park != other.is_rv_park)
                    matches.append((differences, distance_m, campground_id))
        return min(matches)[2] if matches else None

    def _is_match(
        self, key: MatchKey, other: MatchKey, campground_id: UUID, distance_m: float
    ) -> bool:
        """An agency lists each park once, and an RV park beside its campground is another park."""
        agencies = self._sources[campground_id] - {SourceName.OSM}
        if distance_m > SAME_WEBSITE_RADIUS_M or key.source in agencies:
            return False
        if distance_m <= SAME_POSITION_RADIUS_M and key.source != other.source:
            return True
        has_agency = bool(agencies) or key.source != SourceName.OSM
        if has_agency and _differ_by_kind(key, other):
            return False
        return distance_m <= _get_match_radius(key, other)


def _get_cell(key: MatchKey) -> tuple[int, int]:
    return math.floor(key.lat / CELL_SIZE_DEG), math.floor(key.lng / CELL_SIZE_DEG)


def _measure_distance(first: MatchKey, second: MatchKey) -> float:
    east_deg = (first.lng - second.lng) * math.cos(math.radians(first.lat))
    return math.hypot(first.lat - second.lat, east_deg) * METERS_PER_DEGREE


def _get_match_radius(first: MatchKey, second: MatchKey) -> float:
    """Return the distance within which two names mean one park, or -1 for unrelated names."""
    if "".join(first.words) == "".join(second.words):
        if _differ_by_kind(first, second):
            return NEIGHBOR_RADIUS_M
        has_same_website = bool(first.website) and first.website == second.website
        return SAME_WEBSITE_RADIUS_M if has_same_website else SAME_NAME_RADIUS_M
    if first.source == second.source:
        return NEIGHBOR_RADIUS_M if _is_abbreviation(first, second) else -1
    if first.has_generic_name or second.has_generic_name:
        return GENERIC_NAME_RADIUS_M
    is_similar = (
        _is_abbreviation(first, second)
        or first.leading_words == second.leading_words
        or _is_respelling(first, second)
    )
    return SIMILAR_NAME_RADIUS_M if is_similar else -1


def _is_abbreviation(first: MatchKey, second: MatchKey) -> bool:
    """True for "Hoh" and "Hoh Rainforest", false for "Pines" and "Upper Pines"."""
    shorter, longer = sorted((set(first.words), set(second.words)), key=len)
    return bool(shorter) and shorter <= longer and not _differ_by_qualifier(first, second)


def _is_respelling(first: MatchKey, second: MatchKey) -> bool:
    similarity = SequenceMatcher(None, "".join(first.words), "".join(second.words)).ratio()
    return similarity >= MIN_SPELLING_SIMILARITY and not _differ_by_qualifier(first, second)


def _differ_by_qualifier(first: MatchKey, second: MatchKey) -> bool:
    return any(map(QUALIFIER_WORD.fullmatch, set(first.words) ^ set(second.words)))


def _differ_by_kind(first: MatchKey, second: MatchKey) -> bool:
    return {first.is_rv_park, second.is_rv_park} == {True, False}
