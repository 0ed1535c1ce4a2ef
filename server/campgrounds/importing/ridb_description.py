"""Facts stated in the HTML description of a RIDB facility, read one sentence at a time."""

import re
from dataclasses import dataclass

from campgrounds.choices import Amenity
from campgrounds.importing import values
from campgrounds.importing.names import compile_pattern
from campgrounds.importing.rv_statements import (
    NEGATION,
    RvStatements,
    is_rv_offer,
    parse_rv_statements,
    split_sentences,
)

OTHER_FACILITY = compile_pattern(r"\b(nearest|nearby)\b")
LANDMARK = compile_pattern(r"\b(miles?|town|marina|complex|visitor center)\b")
AMENITY_PATTERNS = {
    Amenity.ELECTRIC: compile_pattern(
        r"(?<!non-)(?<!non )\belectric(al)? (hook|site|service)|\belectricity\b"
    ),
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
    rv_statements: RvStatements
    amenities: dict[str, bool]


def parse_description(markup: str) -> DescriptionFacts:
    sections = [values.convert_html_to_text(part) for part in re.split(r"(?=<h2>)", markup)]
    sections = [section for section in sections if section and not IGNORED_SECTION.match(section)]
    sentences = list(filter(_is_about_facility, split_sentences("\n".join(sections))))
    overview = sections[0].removeprefix("Overview\n") if sections else ""
    return DescriptionFacts(
        overview=values.shorten_description(overview),
        rv_statements=parse_rv_statements(sentences),
        amenities=_parse_amenities(sentences),
    )


def _is_about_facility(sentence: str) -> bool:
    """A landmark locates either another facility or, in an offer of RV sites, this one."""
    if OTHER_FACILITY.search(sentence):
        return False
    return not LANDMARK.search(sentence) or ("sites" in sentence and is_rv_offer(sentence))


def _parse_amenities(sentences: list[str]) -> dict[str, bool]:
    """A sentence with a negation proves nothing, because its scope is unclear."""
    affirmative_sentences = [sentence for sentence in sentences if not NEGATION.search(sentence)]
    return {
        amenity.value: True
        for amenity, pattern in AMENITY_PATTERNS.items()
        if any(pattern.search(sentence) for sentence in affirmative_sentences)
    }
