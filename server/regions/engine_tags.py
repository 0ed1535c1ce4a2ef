"""The tags of the extract's copy, from which Valhalla builds its graph.

Valhalla misreads US units and has no RV access class, so the copy holds only parsed values. RV
bans are written as axle limits, which no RV request uses otherwise. Rules that have no encoding
here (points, exemptions, one-way bans) are enforced by the verifier.
"""

from collections.abc import Iterable

from regions.restrictions import (
    CLOSING_KINDS,
    DIMENSION_KINDS,
    Direction,
    RestrictionKind,
    Rule,
    VehicleClass,
)
from regions.road_tags import Access, find_car_access, get_drivable_directions, is_node_blocked
from regions.roads import Tags

MOTORHOME_BAN_AXLE_LOAD_T = 1
TRAILER_BAN_AXLE_COUNT = 2
# In metres or tonnes. Valhalla ignores a limit of zero.
MINIMUM_ENGINE_LIMIT = 0.2

UNPAVED_KINDS = {RestrictionKind.UNPAVED, RestrictionKind.ROUGH_ROAD}
# `maxspeed:hgv` caps the speed. The truck network is the only per-metre preference that truck
# costing offers, so it holds every paved road.
PAVED_TAGS = {"surface": "asphalt", "maxspeed:hgv": "105", "hgv:national_network": "yes"}
UNPAVED_TAGS = {"surface": "gravel", "maxspeed:hgv": "40"}
# Valhalla's default for a track is walking pace. It drives this at 15 km/h.
TRACK_TAGS = {"maxspeed:practical": "20"}

COPIED_WAY_KEYS = {
    *("highway", "route", "service", "junction", "bridge", "tunnel", "layer", "toll", "duration"),
    *("name", "ref", "destination", "lanes", "turn", "maxspeed", "incline"),
}
COPIED_NODE_KEYS = {"highway", "barrier", "ref", "name", "exit_to", "direction", "traffic_signals"}


def build_way_tags(tags: Tags, rules: list[Rule]) -> dict[str, str]:
    engine_tags = copy_tags(tags, COPIED_WAY_KEYS)
    can_drive_forward, can_drive_backward = get_drivable_directions(tags)
    if can_drive_forward != can_drive_backward:
        engine_tags["oneway"] = "yes" if can_drive_forward else "-1"
    if find_car_access(tags) is Access.LOCAL:
        engine_tags["access"] = "destination"

    is_unpaved = any(rule.kind in UNPAVED_KINDS for rule in rules)
    engine_tags |= UNPAVED_TAGS if is_unpaved else PAVED_TAGS
    if tags.get("highway") == "track" and "maxspeed" not in tags:
        engine_tags |= TRACK_TAGS
    if any(is_penalized_by_engine(rule) for rule in rules):
        engine_tags["hgv"] = "no"

    for rule in rules:
        if rule.kind in CLOSING_KINDS and not rule.is_destination_only:
            engine_tags |= encode_closing_rule(rule)
    return engine_tags


def is_penalized_by_engine(rule: Rule) -> bool:
    """True if the rule is written as `hgv=no`, which requests turn into an entry penalty."""
    return (
        rule.kind is RestrictionKind.TRUCK_BAN
        and rule.direction is Direction.BOTH
        and rule.applies_to is VehicleClass.ALL
    )


def encode_closing_rule(rule: Rule) -> dict[str, str]:
    if rule.kind in DIMENSION_KINDS:
        if rule.applies_to is not VehicleClass.ALL:
            return {}
        suffix = "" if rule.direction is Direction.BOTH else f":{rule.direction}"
        limit = max((rule.limit or 0) / 1000, MINIMUM_ENGINE_LIMIT)
        return {f"max{rule.kind}{suffix}": f"{limit:.2f}"}
    if rule.direction is not Direction.BOTH:
        return {}
    if rule.kind is RestrictionKind.PROPANE_TUNNEL:
        return {"hazmat": "no"}
    ban_tags = {}
    if rule.applies_to is not VehicleClass.TRAILER:
        ban_tags["maxaxleload"] = str(MOTORHOME_BAN_AXLE_LOAD_T)
    if rule.applies_to is not VehicleClass.MOTORHOME:
        ban_tags["maxaxles"] = str(TRAILER_BAN_AXLE_COUNT)
    return ban_tags


def build_node_tags(tags: Tags) -> dict[str, str]:
    if is_node_blocked(tags):
        # Valhalla reads the access of a node between junctions only if it is a barrier.
        return {"access": "no", "barrier": "bollard"}
    engine_tags = copy_tags(tags, COPIED_NODE_KEYS)
    access = find_car_access(tags)
    if access is not None:
        engine_tags["access"] = "private" if access is Access.LOCAL else "yes"
        engine_tags["motorcar"] = "yes"
    return engine_tags


def copy_tags(tags: Tags, keys: Iterable[str]) -> dict[str, str]:
    """Return the tags whose key is in `keys`, with or without qualifiers."""
    return {key: value for key, value in tags.items() if key.partition(":")[0] in keys}
