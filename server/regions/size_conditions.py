"""Rewrites access conditions on a vehicle's size or weight as limit tags."""

import re
from collections.abc import Iterator

from regions.road_tags import CAR_ACCESS_KEYS
from regions.roads import Tags

CONDITIONAL_ACCESS_KEYS = [f"{key}:conditional" for key in CAR_ACCESS_KEYS]
FORBIDDING_STATEMENT = re.compile(r"(?:^|;)\s*(?:no|private|destination)\s*@\s*(\([^)]*\)|[^;]*)")
SIZE_CONDITION = re.compile(
    r"(height|width|length|weight(?:rating)?)\s*>=?\s*(.+?)\s*(?=\band\b|\bor\b|[;)]|$)"
)


def convert_size_conditions(tags: Tags) -> Iterator[tuple[str, str]]:
    """Yield ("maxweight", "7.5 t") for `access:conditional=no @ (weight>7.5 t)`."""
    for key in CONDITIONAL_ACCESS_KEYS:
        if key in tags:
            for condition in FORBIDDING_STATEMENT.findall(tags[key].lower()):
                for quantity, value in SIZE_CONDITION.findall(condition):
                    yield f"max{quantity}", value
