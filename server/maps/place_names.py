"""Reduces place names and queries to one comparable form."""

import re
import unicodedata

WORD_ABBREVIATIONS = {"saint": "st", "sainte": "ste", "fort": "ft", "mount": "mt"}
IGNORED_CHARACTER_PATTERN = re.compile(r"[\u0300-\u036f'’ʻ]")
SEPARATOR_PATTERN = re.compile(r"[^a-z0-9]+")


def split_place_name(name: str) -> list[str]:
    """Return lower-case words without accents or punctuation."""
    text = IGNORED_CHARACTER_PATTERN.sub("", unicodedata.normalize("NFKD", name).lower())
    return [word for word in SEPARATOR_PATTERN.split(text) if word]


def normalize_place_name(name: str) -> str:
    return " ".join(WORD_ABBREVIATIONS.get(word, word) for word in split_place_name(name))


def list_name_spellings(name: str) -> set[str]:
    """Return the abbreviated and the spelled-out form, so that "sai" finds "St. George"."""
    expansions = {abbreviation: word for word, abbreviation in WORD_ABBREVIATIONS.items()}
    abbreviated = normalize_place_name(name)
    return {abbreviated, " ".join(expansions.get(word, word) for word in abbreviated.split())}
