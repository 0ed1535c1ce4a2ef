"""Facts stated in the HTML description of a RIDB facility, read one sentence at a time."""

import re
from dataclasses import dataclass

from campgrounds.choices import Amenity
from campgrounds.importing import values
from campgrounds.importing.names import compile_pattern

RV_WORD = r"\bRV['’]?s?\b|(?<!horse )(?<!boat )\btrailers?\b|\bmotor ?homes?\b|recreational vehicle"
RV_MENTION = compile_pattern(RV_WORD)
RV_REFUSAL = compile_pattern(
    rf"\bno ({RV_WORD})(?![ -]*(hook|dump|over|longer))"
    rf"|({RV_WORD})(,| and| or| campers| trailers)* are (not (allowed|permitted)|prohibited)"
    rf"|(not (suitable|recommended) for|not accommodate) ({RV_WORD})(?! (with|over))"
)
OTHER_LOCATION = compile_pattern(r"\b(nearest|nearby|miles?|town|marina|complex|visitor center)\b")
NEGATION = compile_pattern(r"\b(no|not|without|non|nor|prohibited|bring|pack in)\b|n['’]t\b")
SITE_LENGTH_PATTERNS = (
    compile_pattern(r"max(?:imum|\.)? (?:\w+ ){0,3}length\D{0,30}(\d{2,3}) ?(?:feet|foot|ft|')"),
    compile_pattern(
        r"(?:RVs?|trailers?|spurs?)\b.{0,40}?"
        r"(?:up to|less than|from \d+ to) (\d{2,3}) ?(?:feet|foot|ft|')"
    ),
)
AMENITY_PATTERNS = {
    Amenity.ELECTRIC: compile_pattern(r"\belectric(al)? (hook|site|service)|\belectricity\b"),
    Amenity.DUMP_STATION: compile_pattern(r"\bdump station"),
    Amenity.DRINKING_WATER: compile_pattern(r"\b(drinking|potable) water"),
    Amenity.TOILETS: compile_pattern(r"\btoilets?\b|\brestrooms?\b"),
    Amenity.SHOWERS: compile_pattern(r"(?<!rain )(?<!afternoon )(?<!portable )\bshowers\b"),
    Amenity.PULL_THROUGH: compile_pattern(r"\bpull[- ]?(through|thru)"),
}
# Sections about the surroundings name other campgrounds and their amenities.
IGNORED_SECTION = compile_pattern(r"^(nearby attractions|recreation|natural features|charges)")


@dataclass(frozen=True)
class DescriptionFacts:
    overview: str
    takes_rvs: bool | None
    max_site_length_m: float | None
    amenities: dict[str, bool]


def parse_description(markup: str) -> DescriptionFacts:
    sections = [values.convert_html_to_text(part) for part in re.split(r"(?=<h2>)", markup)]
    sections = [section for section in sections if section and not IGNORED_SECTION.match(section)]
    sentences = [
        sentence
        for sentence in re.split(r"(?<=[.!?])\s+|\n", "\n".join(sections))
        if not OTHER_LOCATION.search(sentence)
    ]
    overview = sections[0].removeprefix("Overview\n") if sections else ""
    return DescriptionFacts(
        overview=values.shorten_description(overview),
        takes_rvs=_parse_rv_access(sentences),
        max_site_length_m=_parse_site_length(sentences),
        amenities=_parse_amenities(sentences),
    )


def _parse_rv_access(sentences: list[str]) -> bool | None:
    """A caveat such as "will not accommodate larger RVs" still means that some RVs fit."""
    mentions = [sentence for sentence in sentences if RV_MENTION.search(sentence)]
    if not mentions:
        return None
    return not any(RV_REFUSAL.search(sentence) for sentence in mentions)


def _parse_site_length(sentences: list[str]) -> float | None:
    lengths = (
        values.convert_site_length(match[1])
        for sentence in sentences
        for pattern in SITE_LENGTH_PATTERNS
        for match in pattern.finditer(sentence)
    )
    return max(filter(None, lengths), default=None)


def _parse_amenities(sentences: list[str]) -> dict[str, bool]:
    """A sentence with a negation proves nothing, because its scope is unclear."""
    affirmative_sentences = [sentence for sentence in sentences if not NEGATION.search(sentence)]
    return {
        amenity.value: True
        for amenity, pattern in AMENITY_PATTERNS.items()
        if any(pattern.search(sentence) for sentence in affirmative_sentences)
    }
