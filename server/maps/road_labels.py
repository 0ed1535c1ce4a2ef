"""Short road names and route shields for map labels."""

import re

DIRECTION_ABBREVIATIONS = {
    "North": "N",
    "South": "S",
    "East": "E",
    "West": "W",
    "Northeast": "NE",
    "Northwest": "NW",
    "Southeast": "SE",
    "Southwest": "SW",
}
SUFFIX_ABBREVIATIONS = {
    "Avenue": "Ave",
    "Boulevard": "Blvd",
    "Circle": "Cir",
    "Court": "Ct",
    "Drive": "Dr",
    "Freeway": "Fwy",
    "Highway": "Hwy",
    "Lane": "Ln",
    "Parkway": "Pkwy",
    "Place": "Pl",
    "Road": "Rd",
    "Street": "St",
    "Terrace": "Ter",
    "Trail": "Trl",
}
NETWORK_BY_PREFIX = {"I": "interstate", "US": "us"}
LOCAL_ROUTE_PREFIXES = {"CR", "FR", "FS", "NF", "FH", "TH"}
ROUTE_REF_PATTERN = re.compile(r"([A-Z]{1,3})[ -](\d{1,4}[A-Z]?)")


def abbreviate_road_name(name: str) -> str:
    """Shorten "East Butler Avenue" to "E Butler Ave", but keep "West" in "West Street"."""
    words = name.split()
    if len(words) > 2 and words[1] not in DIRECTION_ABBREVIATIONS:
        words[0] = DIRECTION_ABBREVIATIONS.get(words[0], words[0])
    if len(words) > 1:
        words[-1] = SUFFIX_ABBREVIATIONS.get(words[-1], words[-1])
    return " ".join(words)


def parse_route_shield(ref: str) -> dict[str, str]:
    """Return `network` and `shield_text` for the first plain route of an OSM `ref`, if any."""
    for route in ref.split(";"):
        match = ROUTE_REF_PATTERN.fullmatch(route.strip())
        if match and match[1] not in LOCAL_ROUTE_PREFIXES:
            return {"network": NETWORK_BY_PREFIX.get(match[1], "state"), "shield_text": match[2]}
    return {}
