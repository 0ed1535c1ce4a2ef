"""In-memory prefix search over places."""

import math
import re
from bisect import bisect_left, bisect_right
from collections.abc import Mapping, Sequence

import numpy as np
import shapely
from numpy.typing import NDArray
from shapely.geometry.base import BaseGeometry

from maps.place_names import list_name_spellings, normalize_place_name, split_place_name
from maps.places import SETTLEMENT_KINDS, Place

ZIP_PLUS_FOUR_PATTERN = re.compile(r"\s*(\d{5})[ -]?\d{1,4}\s*")
MAX_STATE_NAME_WORDS = 3
# A prefix match ranks like an exact match this many times farther away.
PREFIX_DISTANCE_FACTOR = 10
# "Flag" means Flagstaff rather than a slightly nearer Flagstone Park.
MINOR_PLACE_DISTANCE_FACTOR = 3
MIN_RANKED_DISTANCE_DEG = 0.05


class PlaceIndex:
    def __init__(self, places: Sequence[Place], state_names: Mapping[str, str]) -> None:
        self._places = places
        self._lats = np.array([place.lat for place in places])
        self._lngs = np.array([place.lng for place in places])
        self._populations = np.array([place.population for place in places])
        self._state_codes = np.array([place.state_code for place in places])
        self._kind_factors = np.array(
            [1 if p.kind in SETTLEMENT_KINDS else MINOR_PLACE_DISTANCE_FACTOR for p in places]
        )
        self._state_names = {code: name.lower() for code, name in state_names.items()}

        entries = sorted(
            (key, is_full_name, place_index)
            for place_index, place in enumerate(places)
            for key, is_full_name in _list_keys(place.name)
        )
        self._keys = [key for key, _, _ in entries]
        self._is_full_name = np.array([is_full_name for _, is_full_name, _ in entries])
        self._place_indexes = np.array([place_index for _, _, place_index in entries])

    def search_places(
        self, query: str, origin: tuple[float, float] | None, limit: int
    ) -> list[Place]:
        """Return matches nearest to `origin` (lat, lng) first, or largest first without one."""
        if zip_match := ZIP_PLUS_FOUR_PATTERN.fullmatch(query):
            query = zip_match[1]
        words = split_place_name(query)
        if not words:
            return []
        matches = [self._match_name(words, None)]
        for state_word_count in range(1, min(MAX_STATE_NAME_WORDS, len(words) - 1) + 1):
            if state_codes := self._match_states(" ".join(words[-state_word_count:])):
                matches.append(self._match_name(words[:-state_word_count], state_codes))
        place_indexes = np.concatenate([indexes for indexes, _ in matches])
        is_exact = np.concatenate([flags for _, flags in matches])

        costs = self._compute_costs(place_indexes, origin)
        costs *= np.where(is_exact, 1, PREFIX_DISTANCE_FACTOR) * self._kind_factors[place_indexes]
        # A place can match under several keys, so more than `limit` matches are needed.
        ranked_indexes = place_indexes[np.argsort(costs, kind="stable")[: limit * 8]].tolist()
        return [self._places[index] for index in dict.fromkeys(ranked_indexes)][:limit]

    def list_places_within(self, area: BaseGeometry) -> list[Place]:
        is_inside = shapely.contains_xy(area, self._lngs, self._lats)
        return [self._places[index] for index in np.flatnonzero(is_inside).tolist()]

    def _match_name(
        self, words: Sequence[str], state_codes: Sequence[str] | None
    ) -> tuple[NDArray[np.int_], NDArray[np.bool_]]:
        """Return the matching place indexes, and for each whether its whole name matched."""
        # The last word may be unfinished, so it stays as typed: "saint" must not find "Stowe".
        abbreviated_words = [*normalize_place_name(" ".join(words[:-1])).split(), words[-1]]
        key_ranges = [
            self._find_keys(prefix) for prefix in {" ".join(words), " ".join(abbreviated_words)}
        ]
        key_indexes = np.concatenate([indexes for indexes, _ in key_ranges])
        is_whole_key = np.concatenate([indexes < end for indexes, end in key_ranges])
        place_indexes = self._place_indexes[key_indexes]
        is_exact = is_whole_key & self._is_full_name[key_indexes]
        if state_codes is None:
            return place_indexes, is_exact
        is_in_state = np.isin(self._state_codes[place_indexes], state_codes)
        return place_indexes[is_in_state], is_exact[is_in_state]

    def _find_keys(self, prefix: str) -> tuple[NDArray[np.int_], int]:
        """Return the indexes of the keys that start with `prefix`, and where the equal ones end."""
        # "~" sorts after every character of a key.
        start, end = bisect_left(self._keys, prefix), bisect_left(self._keys, prefix + "~")
        return np.arange(start, end), bisect_right(self._keys, prefix)

    def _match_states(self, text: str) -> list[str]:
        if text.upper() in self._state_names:
            return [text.upper()]
        return [code for code, name in self._state_names.items() if name.startswith(text)]

    def _compute_costs(
        self, place_indexes: NDArray[np.int_], origin: tuple[float, float] | None
    ) -> NDArray[np.float64]:
        if origin is None:
            return np.asarray(1 / (self._populations[place_indexes] + 1.0))
        lat, lng = origin
        lng_offsets = (self._lngs[place_indexes] - lng) * math.cos(math.radians(lat))
        distances = np.hypot(self._lats[place_indexes] - lat, lng_offsets)
        return np.asarray(distances + MIN_RANKED_DISTANCE_DEG)


def _list_keys(name: str) -> set[tuple[str, bool]]:
    """Return each spelling from each of its words on, flagged when it is the full name."""
    return {
        (" ".join(words[start:]), start == 0)
        for words in map(str.split, list_name_spellings(name))
        for start in range(len(words))
    }
