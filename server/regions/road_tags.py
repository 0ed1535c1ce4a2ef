"""What a way's tags say about cars: access, one-way traffic and surface."""

import re
from enum import Enum, auto

from regions.roads import Tags

MAJOR_HIGHWAYS = {"motorway", "trunk", "primary", "secondary", "tertiary"}
CAR_HIGHWAYS = {
    *MAJOR_HIGHWAYS,
    *(f"{highway}_link" for highway in MAJOR_HIGHWAYS),
    *("unclassified", "residential", "living_street", "service", "road", "track"),
}
# From the most specific key to the most general.
CAR_ACCESS_KEYS = ("motorcar", "motor_vehicle", "vehicle", "access")
OPEN_VALUES = {"yes", "designated", "permissive", "public", "official", "unknown"}
LOCAL_VALUES = {"destination", "customers", "delivery", "private", "permit", "residents"}
BLOCKED_VALUES = {
    *("no", "agricultural", "forestry", "emergency", "military"),
    *("psv", "bus", "discouraged", "official_use_only"),
}
BLOCKING_BARRIERS = {
    *("bollard", "block", "chain", "bar", "cycle_barrier", "motorcycle_barrier", "kissing_gate"),
    *("stile", "turnstile", "fence", "wall", "jersey_barrier", "barrier_board", "debris", "log"),
}

PAVED_SURFACES = re.compile(
    r"asphalt|paved|concrete|cement|chip_?seal|paving_stones|sett|(unhewn_)?cobblestone|bricks?"
    r"|metal|steel|wood|tarmac|bitum|blacktop"
)
ROUGH_SMOOTHNESS = {"very_bad", "horrible", "very_horrible", "impassable"}
FOREST_ROAD_REF = re.compile(r"(^|;)\s*(FR|FS|FSR|NF|NFS|NFSR|USFS|FDR)[ -]?\d", re.IGNORECASE)
FOREST_ROAD_NAME = re.compile(
    r"forest (service|development)|forest (road|rd|route|trail) \d|forest \d", re.IGNORECASE
)


class Access(Enum):
    OPEN = auto()
    LOCAL = auto()
    BLOCKED = auto()


def find_car_access(tags: Tags, suffix: str = "") -> Access | None:
    """Return the access that the most specific recognised key gives, or None without one."""
    for key in CAR_ACCESS_KEYS:
        if key + suffix not in tags:
            continue
        values = {value.strip() for value in tags[key + suffix].split(";")}
        if values & OPEN_VALUES:
            return Access.OPEN
        if values & LOCAL_VALUES:
            return Access.LOCAL
        if values & BLOCKED_VALUES:
            return Access.BLOCKED
    return None


def get_drivable_directions(tags: Tags) -> tuple[bool, bool]:
    """Return whether a car may drive the way (forward, backward)."""
    if not is_car_road(tags):
        return False, False
    is_implied_oneway = (
        tags.get("junction") in {"roundabout", "circular"} or tags.get("highway") == "motorway"
    )
    oneway = tags.get("oneway", "yes" if is_implied_oneway else "no")
    return (
        oneway not in {"-1", "reverse"} and find_car_access(tags, ":forward") is not Access.BLOCKED,
        oneway not in {"yes", "true", "1"}
        and find_car_access(tags, ":backward") is not Access.BLOCKED,
    )


def is_car_road(tags: Tags) -> bool:
    access = find_car_access(tags)
    if tags.get("route") == "ferry":
        return access in {Access.OPEN, Access.LOCAL}
    return (
        tags.get("highway") in CAR_HIGHWAYS
        and access is not Access.BLOCKED
        and tags.get("area") != "yes"
        and tags.get("impassable") != "yes"
        and tags.get("service") != "emergency_access"
        and tags.get("hov") != "designated"
        # Its direction depends on the time of day, which is not evaluated.
        and tags.get("oneway") != "reversible"
    )


def is_node_blocked(tags: Tags) -> bool:
    access = find_car_access(tags)
    if access is not None:
        return access is Access.BLOCKED
    return tags.get("barrier") in BLOCKING_BARRIERS and tags.get("bollard") != "rising"


def is_rough(tags: Tags) -> bool:
    return (
        tags.get("4wd_only", "no") != "no"
        or tags.get("smoothness") in ROUGH_SMOOTHNESS
        or tags.get("tracktype") in {"grade4", "grade5"}
    )


def is_unpaved(tags: Tags) -> bool:
    """True for every track, and for a forest road that has no `surface`."""
    if tags.get("highway") == "track":
        return True
    if "surface" in tags:
        surfaces = tags["surface"].lower().split(";")
        return not all(PAVED_SURFACES.match(surface.strip()) for surface in surfaces)
    return tags.get("tracktype", "grade1") != "grade1" or is_forest_road(tags)


def is_forest_road(tags: Tags) -> bool:
    if FOREST_ROAD_REF.search(tags.get("ref", "")):
        return True
    return any(FOREST_ROAD_NAME.search(tags.get(key, "")) for key in ("name", "ref"))
