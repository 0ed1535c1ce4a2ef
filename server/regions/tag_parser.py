"""Turns the tags of an OpenStreetMap way or node into rules. docs/routing.md states them."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, replace

from regions.limit_values import UNLIMITED_WORDS, SpecialValue, parse_limit_values
from regions.restrictions import Direction, RestrictionKind, Rule, VehicleClass
from regions.road_tags import is_rough, is_unpaved
from regions.roads import Structure, Tags, get_structure
from regions.size_conditions import CONDITIONAL_ACCESS_KEYS, convert_size_conditions

LIMIT_KINDS_BY_KEY = {
    "maxheight": RestrictionKind.HEIGHT,
    "maxwidth": RestrictionKind.WIDTH,
    "maxlength": RestrictionKind.LENGTH,
    "maxweight": RestrictionKind.WEIGHT,
    "maxweightrating": RestrictionKind.WEIGHT,
}
ACCESS_KEYS = {"motorhome", "trailer", "caravan", "hgv", "hazmat"}
RULE_KEYS = ACCESS_KEYS | LIMIT_KINDS_BY_KEY.keys()

ACCESS_QUALIFIERS = {"conditional", "lanes", "forward", "backward", "both_ways"}
TRUCK_QUALIFIERS = {"hgv", "hgv_articulated"}
TRAILER_QUALIFIERS = {"trailer", "caravan", "hgv_articulated"}
# A key with any other qualifier, such as `:bus` or `:source`, says nothing about RVs.
LIMIT_QUALIFIERS = {
    *ACCESS_QUALIFIERS,
    *TRUCK_QUALIFIERS,
    *TRAILER_QUALIFIERS,
    *("physical", "legal", "left", "right", "motorhome", "motorcar", "motor_vehicle", "vehicle"),
}

PERMITTED_VALUES = {"yes", "designated", "permissive"}
DESTINATION_VALUES = {"destination", "customers", "local"}
FORBIDDEN_VALUES = {"no", "private", "delivery", "agricultural", "forestry", "permit"}
PARKWAY_HIGHWAYS = {"motorway", "motorway_link", "trunk", "trunk_link"}


@dataclass(frozen=True)
class Clause:
    """One statement of a tag. `maxweight:hgv:conditional=5 @ wet; 9 @ dry` has two."""

    key: str
    qualifiers: frozenset[str]
    value: str
    condition: str

    @property
    def directions(self) -> list[Direction]:
        both = [Direction.FORWARD, Direction.BACKWARD]
        return [direction for direction in both if direction in self.qualifiers] or both


def parse_way_rules(tags: Tags) -> list[Rule]:
    rules = parse_tag_rules(tags, tags)
    if tags.get("route") == "ferry":
        rules.append(Rule(RestrictionKind.FERRY))
    elif is_rough(tags):
        rules.append(Rule(RestrictionKind.ROUGH_ROAD))
    elif is_unpaved(tags):
        rules.append(Rule(RestrictionKind.UNPAVED))
    return rules


def has_node_rules(tags: Tags) -> bool:
    return is_height_restrictor(tags) or any(
        key.partition(":")[0] in RULE_KEYS or key in CONDITIONAL_ACCESS_KEYS for key in tags
    )


def parse_node_rules(node_tags: Tags, way_tags: Tags) -> list[Rule]:
    """Return the rules of a node on a way. A node has no direction, so they apply to both."""
    rules = [
        replace(rule, direction=Direction.BOTH) for rule in parse_tag_rules(node_tags, way_tags)
    ]
    return list(dict.fromkeys(rules))


def is_height_restrictor(tags: Tags) -> bool:
    return tags.get("barrier") == "height_restrictor"


def parse_tag_rules(tags: Tags, way_tags: Tags) -> list[Rule]:
    clauses = list(parse_clauses(tags))
    if not clauses and not is_height_restrictor(tags):
        return []
    rules: list[Rule] = []
    for clause in clauses:
        is_limit = clause.key in LIMIT_KINDS_BY_KEY
        for rule in (parse_limit if is_limit else parse_ban)(clause, way_tags):
            is_exempt = rule.is_destination_only or has_destination_exemption(clause, clauses)
            rules.extend(
                replace(rule, direction=direction, is_destination_only=is_exempt)
                for direction in clause.directions
            )
    has_height = any(
        rule.kind is RestrictionKind.HEIGHT and rule.applies_to is VehicleClass.ALL
        for rule in rules
    )
    if is_height_restrictor(tags) and not has_height:
        rules.append(Rule(RestrictionKind.HEIGHT))
    return merge_directions(select_lowest_limits(rules))


def parse_clauses(tags: Tags) -> Iterator[Clause]:
    for full_key, text in [*tags.items(), *convert_size_conditions(tags)]:
        if full_key.partition(":")[0] not in RULE_KEYS:
            continue
        key, *qualifier_list = full_key.split(":")
        qualifiers = frozenset(qualifier_list)
        if not qualifiers <= (ACCESS_QUALIFIERS if key in ACCESS_KEYS else LIMIT_QUALIFIERS):
            continue
        # A semicolon separates clauses unless it is inside a condition.
        statements = re.findall(r"(?:\([^)]*\)|[^;])+", text) if "@" in text else [text]
        for statement in statements:
            value, separator, condition = statement.lower().partition("@")
            # In `none @ destination; delivery`, the last word belongs to the condition.
            if separator or len(statements) == 1 or value.strip()[:1].isdigit():
                yield Clause(key, qualifiers - {"conditional"}, value.strip(), condition)


def has_destination_exemption(clause: Clause, clauses: Iterable[Clause]) -> bool:
    lifting_values = PERMITTED_VALUES if clause.key in ACCESS_KEYS else UNLIMITED_WORDS
    # A clearance is physical even where `maxheight:physical` is not tagged.
    is_physical = clause.key == "maxheight" or "physical" in clause.qualifiers
    return not is_physical and any(
        other.key == clause.key
        and other.qualifiers <= clause.qualifiers
        and other.value in lifting_values
        and "destination" in re.split(r"\s*[;,]\s*", other.condition.strip("() "))
        for other in clauses
    )


def parse_limit(clause: Clause, way_tags: Tags) -> Iterator[Rule]:
    value_kind = kind = LIMIT_KINDS_BY_KEY[clause.key]
    # In the US, `maxlength:hgv_articulated` measures a semi-trailer from kingpin to rear axle.
    if kind is RestrictionKind.LENGTH and "hgv_articulated" in clause.qualifiers:
        return
    applies_to: VehicleClass | None = get_qualified_class(clause)
    is_truck_weight = kind is RestrictionKind.WEIGHT and bool(clause.qualifiers & TRUCK_QUALIFIERS)
    if is_truck_weight and get_structure(way_tags) is not Structure.BRIDGE:
        kind = RestrictionKind.TRUCK_WEIGHT
        applies_to = remove_permitted_classes(get_qualified_class(clause), way_tags)
    if applies_to is None:
        return
    for value in parse_limit_values(value_kind, clause.value):
        if value is SpecialValue.UNKNOWN:
            yield Rule(RestrictionKind.UNKNOWN_LIMIT, applies_to=applies_to)
        elif value is not SpecialValue.UNLIMITED:
            yield Rule(kind, value if isinstance(value, int) else None, applies_to=applies_to)


def get_qualified_class(clause: Clause) -> VehicleClass:
    if clause.qualifiers & TRAILER_QUALIFIERS:
        return VehicleClass.TRAILER
    return VehicleClass.MOTORHOME if "motorhome" in clause.qualifiers else VehicleClass.ALL


def remove_permitted_classes(applies_to: VehicleClass, tags: Tags) -> VehicleClass | None:
    """Narrow a truck rule to the classes that `motorhome=yes` or `trailer=yes` do not exempt."""
    classes = {VehicleClass.MOTORHOME, VehicleClass.TRAILER}
    if applies_to is not VehicleClass.ALL:
        classes = {applies_to}
    if tags.get("motorhome") in PERMITTED_VALUES:
        classes.discard(VehicleClass.MOTORHOME)
    if tags.get("trailer") in PERMITTED_VALUES:
        classes.discard(VehicleClass.TRAILER)
    return VehicleClass.ALL if len(classes) == 2 else next(iter(classes), None)


def parse_ban(clause: Clause, way_tags: Tags) -> Iterator[Rule]:
    # One open lane keeps the road open.
    values = {value.strip() for value in re.split(r"[|;:]", clause.value)}
    if not values <= FORBIDDEN_VALUES | DESTINATION_VALUES:
        return
    applies_to: VehicleClass | None = VehicleClass.ALL
    if clause.key == "motorhome":
        kind, applies_to = RestrictionKind.MOTORHOME_BAN, VehicleClass.MOTORHOME
    elif clause.key == "hgv":
        is_parkway = way_tags.get("highway") in PARKWAY_HIGHWAYS
        kind = RestrictionKind.PARKWAY if is_parkway else RestrictionKind.TRUCK_BAN
        applies_to = remove_permitted_classes(VehicleClass.ALL, way_tags)
    elif clause.key == "hazmat":
        is_tunnel = way_tags.get("tunnel", "no") != "no"
        kind = RestrictionKind.PROPANE_TUNNEL if is_tunnel else RestrictionKind.HAZMAT
    else:
        kind, applies_to = RestrictionKind.TRAILER_BAN, VehicleClass.TRAILER
    if applies_to is not None:
        is_destination_only = bool(values & DESTINATION_VALUES)
        yield Rule(kind, applies_to=applies_to, is_destination_only=is_destination_only)


def select_lowest_limits(rules: Iterable[Rule]) -> list[Rule]:
    """Keep the lowest of the rules that differ only in `limit`. An unreadable one is lowest."""
    lowest: dict[Rule, Rule] = {}
    for rule in sorted(rules, key=lambda rule: rule.limit or 0):
        lowest.setdefault(replace(rule, limit=None), rule)
    return list(lowest.values())


def merge_directions(rules: list[Rule]) -> list[Rule]:
    """Replace each pair of equal forward and backward rules with one for both directions."""
    undirected = [replace(rule, direction=Direction.BOTH) for rule in rules]
    merged = (
        both if undirected.count(both) == 2 else rule
        for rule, both in zip(rules, undirected, strict=True)
    )
    return list(dict.fromkeys(merged))
