"""Converts Valhalla's maneuvers to the API's."""

import re
from bisect import bisect_left
from itertools import filterfalse

from regions.roads import Tags, split_refs
from routing.engine import Json
from routing.paths import TracedPath
from routing.route_enums import LaneDirection, ManeuverType

# By `DirectionsLeg.Maneuver.Type` in Valhalla's directions.proto.
MANEUVER_TYPES = {
    1: ManeuverType.DEPART,
    2: ManeuverType.DEPART,
    3: ManeuverType.DEPART,
    4: ManeuverType.ARRIVE,
    5: ManeuverType.ARRIVE_RIGHT,
    6: ManeuverType.ARRIVE_LEFT,
    8: ManeuverType.CONTINUE,
    9: ManeuverType.SLIGHT_RIGHT,
    10: ManeuverType.RIGHT,
    11: ManeuverType.SHARP_RIGHT,
    12: ManeuverType.UTURN_RIGHT,
    13: ManeuverType.UTURN_LEFT,
    14: ManeuverType.SHARP_LEFT,
    15: ManeuverType.LEFT,
    16: ManeuverType.SLIGHT_LEFT,
    17: ManeuverType.RAMP_STRAIGHT,
    18: ManeuverType.RAMP_RIGHT,
    19: ManeuverType.RAMP_LEFT,
    20: ManeuverType.EXIT_RIGHT,
    21: ManeuverType.EXIT_LEFT,
    22: ManeuverType.KEEP_STRAIGHT,
    23: ManeuverType.KEEP_RIGHT,
    24: ManeuverType.KEEP_LEFT,
    25: ManeuverType.MERGE,
    26: ManeuverType.ROUNDABOUT_ENTER,
    27: ManeuverType.ROUNDABOUT_EXIT,
    28: ManeuverType.FERRY_ENTER,
    29: ManeuverType.FERRY_EXIT,
    37: ManeuverType.MERGE_RIGHT,
    38: ManeuverType.MERGE_LEFT,
}
MAX_EDGES_BEFORE_ANNOUNCED_ROAD = 4
ARRIVAL_SIDES = {
    ManeuverType.ARRIVE: "",
    ManeuverType.ARRIVE_LEFT: ", on the left",
    ManeuverType.ARRIVE_RIGHT: ", on the right",
}


def get_maneuver_type(engine_maneuver: Json) -> ManeuverType:
    return MANEUVER_TYPES.get(engine_maneuver["type"], ManeuverType.CONTINUE)


def build_maneuvers(path: TracedPath) -> list[Json]:
    return [
        build_maneuver(maneuver, find_announced_road(path, maneuver))
        for maneuver in path.engine_leg["maneuvers"]
    ]


def find_announced_road(path: TracedPath, engine_maneuver: Json) -> Tags | None:
    """Return the tags of the road that Valhalla's instruction names.

    A turn lane or a median crossing can come before that road.
    """
    names = engine_maneuver.get("begin_street_names", []) + engine_maneuver.get("street_names", [])
    start_index = engine_maneuver["begin_shape_index"]
    first = bisect_left(path.edges, start_index, key=lambda edge: edge.start_index)
    for edge in path.edges[first : first + MAX_EDGES_BEFORE_ANNOUNCED_ROAD + 1]:
        refs = split_refs(edge.tags.get("ref"))
        # Valhalla appends a direction to a ref: "I 17 North".
        has_ref = any(f"{name} ".startswith(f"{ref} ") for name in names for ref in refs)
        if has_ref or edge.tags.get("name") in names:
            return edge.tags
    return None


def build_maneuver(engine_maneuver: Json, road: Tags | None) -> Json:
    sign = engine_maneuver.get("sign", {})
    lanes = [build_lane(lane) for lane in engine_maneuver.get("lanes", [])]
    branches = get_sign_texts(sign, "exit_branch_elements")
    return {
        "type": get_maneuver_type(engine_maneuver).value,
        "instruction": engine_maneuver["instruction"],
        "distanceM": round(engine_maneuver["length"] * 1000),
        "durationS": round(engine_maneuver["time"], 1),
        "shapeIndex": engine_maneuver["begin_shape_index"],
        "roadName": road.get("name") if road else next(filterfalse(is_ref, branches), None),
        "roadRefs": split_refs(road.get("ref")) if road else list(filter(is_ref, branches)),
        "exitNumber": "/".join(get_sign_texts(sign, "exit_number_elements")) or None,
        "toward": get_sign_texts(sign, "exit_toward_elements"),
        "roundaboutExit": engine_maneuver.get("roundabout_exit_count"),
        "lanes": [";".join(lane["directions"]) for lane in lanes] or None,
        "laneDetails": lanes,
    }


def is_ref(sign_text: str) -> bool:
    return bool(re.match(r"[A-Z]{1,3}[ -]\d", sign_text))


def get_sign_texts(sign: Json, key: str) -> list[str]:
    return [element["text"] for element in sign.get(key, [])]


def decode_lane_directions(mask: int) -> list[str]:
    return [direction.value for bit, direction in enumerate(LaneDirection) if mask >> bit & 1]


def build_lane(engine_lane: Json) -> Json:
    usable_mask = engine_lane.get("active", engine_lane.get("valid"))
    return {
        "directions": decode_lane_directions(engine_lane["directions"]) or ["none"],
        "usable": usable_mask is not None,
        "activeDirection": next(iter(decode_lane_directions(usable_mask or 0)), None),
    }


def name_arrival(maneuver: Json, label: str) -> Json:
    """Put the stop's `label` into an arrival's instruction. Other maneuvers are unchanged."""
    side = ARRIVAL_SIDES.get(maneuver["type"])
    if side is None or not label:
        return maneuver
    return {**maneuver, "instruction": f"Arrive at {label}{side}."}
