"""Cleaning of the field values that every source has."""

import html
import re
import textwrap
import unicodedata
from collections.abc import Mapping
from typing import Any

import nh3

from campgrounds.facts import MAX_SITE_LENGTH_M, MIN_SITE_LENGTH_M
from campgrounds.importing.records import SkipReason, SkipRecordError

METERS_PER_FOOT = 0.3048
MAX_DESCRIPTION_LENGTH = 700
ACRONYMS = frozenset({"RV", "KOA", "BLM", "OHV", "ATV", "NRA", "NF", "CCC", "LTVA", "II"})
MINOR_WORDS = frozenset({"OF", "THE", "AND", "AT", "ON", "IN"})


def clean_text(value: str | None) -> str:
    """Compose accents, collapse white space, and drop the characters that PostgreSQL refuses."""
    text = unicodedata.normalize("NFC", value or "")
    return " ".join(re.sub("[\0\ud800-\udfff]", "", text).split())


def convert_html_to_text(markup: str) -> str:
    """Return plain text in which every block element ends a line."""
    with_line_breaks = re.sub(r"</(p|li|h\d|div|tr)>|<br\s*/?>", "\n", clean_text(markup))
    text = html.unescape(nh3.clean(with_line_breaks, tags=set()))
    return "\n".join(filter(None, map(clean_text, text.splitlines())))


def shorten_description(text: str | None) -> str:
    return textwrap.shorten(clean_text(text), MAX_DESCRIPTION_LENGTH, placeholder="…")


def clean_name(value: str | None) -> str:
    """Return the name, in title case when the source has it in capitals."""
    name = clean_text(value)
    if not name:
        raise SkipRecordError(SkipReason.UNNAMED)
    return re.sub(r"[^\W\d_]+(?:['’]S\b)?", _capitalize_word, name) if name.isupper() else name


def _capitalize_word(match: re.Match[str]) -> str:
    word = match.group()
    if word in ACRONYMS:
        return word
    return word.lower() if word in MINOR_WORDS and match.start() > 0 else word.capitalize()


def clean_website(value: str | None) -> str:
    """Return the first address as an http(s) URL, or "" for any other scheme."""
    address = clean_text(value).split(";")[0].strip()
    if re.fullmatch(r"[\w-]+(\.[\w-]+)+(/\S*)?", address):
        return f"https://{address}"
    return address if re.fullmatch(r"https?://\S+", address, re.IGNORECASE) else ""


def clean_phone(value: str | None) -> str:
    """Return the first number, as (NXX) NXX-XXXX when it is North American."""
    text = clean_text(value)
    match = re.search(r"(?<!\d)1?(\d{3})[ .)-]*(\d{3})[ .-]*(\d{4})(?!\d)", text)
    is_foreign = text.startswith("+") and not text.startswith("+1")
    if is_foreign:
        return text.split(";")[0]
    return "({}) {}-{}".format(*match.groups()) if match else ""


def format_locality(city: str | None, state: str | None) -> str:
    city = clean_text(city)
    city = city.title() if city.isupper() else city
    return ", ".join(filter(None, [city, clean_text(state)]))


def parse_count(value: Any) -> int | None:
    """Return a positive count. The sources write 0 for an unknown count."""
    text = str(value).strip()
    return int(text) or None if re.fullmatch(r"\d{1,5}", text) else None


def check_site_length(length_m: float) -> float | None:
    """Return `length_m`, or None for placeholders such as 0 and 10,000 ft."""
    return round(length_m, 3) if MIN_SITE_LENGTH_M <= length_m <= MAX_SITE_LENGTH_M else None


def convert_site_length(length_ft: Any) -> float | None:
    return check_site_length(float(length_ft or 0) * METERS_PER_FOOT)


def parse_position(lat: Any, lng: Any) -> tuple[float, float]:
    try:
        position = round(float(lat), 6), round(float(lng), 6)
    except (TypeError, ValueError):
        raise SkipRecordError(SkipReason.BAD_COORDINATES, f"lat={lat!r}, lng={lng!r}") from None
    if not (abs(position[0]) <= 90 and abs(position[1]) <= 180) or 0 in position:
        raise SkipRecordError(SkipReason.BAD_COORDINATES, f"lat={lat}, lng={lng}")
    return position


def parse_us_position(lat: Any, lng: Any) -> tuple[float, float]:
    """Parse the position of a federal site. A swapped or unsigned pair is refused, not guessed."""
    position = parse_position(lat, lng)
    if not (17 <= position[0] <= 72 and -180 <= position[1] <= -64):
        raise SkipRecordError(SkipReason.BAD_COORDINATES, f"lat={lat}, lng={lng}")
    return position


def drop_unknown(statements: Mapping[Any, bool | None]) -> dict[str, bool]:
    return {str(name): value for name, value in statements.items() if value is not None}
