"""Flags, speeds and signs from the importer's normalised tags. No restriction tag is read here."""

from dataclasses import dataclass
from pathlib import Path

import osmium

from offline_packs.road_graph.graph_format import EdgeFlag, NodeKind, RoadClass
from regions.roads import Road, Structure, Tags, get_speed_limit_kph, parse_speed_kph, split_refs

TOP_SPEED_KPH = 105
# The defaults follow the server's engine, so that a reroute does not make the ETA jump.
CLASS_SPEEDS_KPH = (105, 90, 75, 60, 50, 40, 35, 25)
DRIVEWAY_SPEEDS_KPH = {"parking_aisle": 15, "driveway": 10, "drive-through": 10}
TRACK_SPEED_KPH = 15
FERRY_SPEED_KPH = 15
LINK_SPEED_FACTOR = 0.85
ROUNDABOUT_SPEED_FACTOR = 0.5
UNPAVED_SPEED_FACTOR = 0.5

GATE_BARRIERS = {"gate", "lift_gate", "swing_gate", "sliding_beam", "yes"}
LANE_DIRECTIONS = {
    "through": "through",
    "sharp_left": "sharpLeft",
    "left": "left",
    "slight_left": "slightLeft",
    "slight_right": "slightRight",
    "right": "right",
    "sharp_right": "sharpRight",
    "reverse": "uturn",
    "merge_to_left": "mergeLeft",
    "merge_to_right": "mergeRight",
}


@dataclass(frozen=True)
class NodeAttributes:
    kinds: dict[int, NodeKind]
    exit_numbers: dict[int, str]


def read_node_attributes(extract_path: Path) -> NodeAttributes:
    attributes = NodeAttributes(kinds={}, exit_numbers={})
    nodes = osmium.FileProcessor(extract_path, osmium.osm.NODE)
    for node in nodes.with_filter(osmium.filter.KeyFilter("access", "barrier", "highway")):
        tags = dict(node.tags)
        if kind := get_node_kind(tags):
            attributes.kinds[node.id] = kind
        if tags.get("highway") == "motorway_junction" and "ref" in tags:
            attributes.exit_numbers[node.id] = tags["ref"]
    return attributes


def get_node_kind(tags: Tags) -> NodeKind:
    if tags.get("access") == "no":
        return NodeKind.BLOCKED
    if tags.get("barrier") in GATE_BARRIERS:
        return NodeKind.PRIVATE_GATE if tags.get("access") == "private" else NodeKind.GATE
    if tags.get("highway") == "traffic_signals":
        return NodeKind.TRAFFIC_SIGNAL
    return NodeKind.PLAIN


def get_road_class(road: Road) -> RoadClass:
    if is_ferry(road):
        return RoadClass.TERTIARY
    highway = road.tags.get("highway", "").removesuffix("_link")
    return RoadClass.__members__.get(highway.upper(), RoadClass.SERVICE)


def is_ferry(road: Road) -> bool:
    return "highway" not in road.tags


def is_link(road: Road) -> bool:
    return road.tags.get("highway", "").endswith("_link")


def is_roundabout(road: Road) -> bool:
    return road.tags.get("junction") in ("roundabout", "circular")


def get_road_flags(road: Road, is_unpaved: bool) -> int:
    tags = road.tags
    conditions = (
        (EdgeFlag.FORWARD, road.can_drive_forward),
        (EdgeFlag.BACKWARD, road.can_drive_backward),
        (EdgeFlag.LINK, is_link(road)),
        (EdgeFlag.ROUNDABOUT, is_roundabout(road)),
        (EdgeFlag.UNPAVED, is_unpaved),
        (EdgeFlag.LOCAL_ACCESS, "access" in tags),
        (EdgeFlag.DRIVEWAY, tags.get("service") in DRIVEWAY_SPEEDS_KPH),
        (EdgeFlag.TOLL, tags.get("toll") == "yes"),
        (EdgeFlag.FERRY, is_ferry(road)),
        (EdgeFlag.TUNNEL, road.structure is Structure.TUNNEL),
    )
    return get_road_class(road) + sum(flag for flag, is_set in conditions if is_set)


def get_speed_limits_kph(tags: Tags) -> list[int | None]:
    """Return the posted limit in the forward and in the backward direction."""
    return [get_speed_limit_kph(tags, is_forward) for is_forward in (True, False)]


def estimate_default_speed_kph(road: Road, is_unpaved: bool) -> float:
    if is_ferry(road):
        return FERRY_SPEED_KPH
    if road.tags["highway"] == "track":
        return TRACK_SPEED_KPH
    speed_kph: float = CLASS_SPEEDS_KPH[get_road_class(road)]
    speed_kph = DRIVEWAY_SPEEDS_KPH.get(road.tags.get("service", ""), speed_kph)
    if is_link(road):
        speed_kph *= LINK_SPEED_FACTOR
    if is_roundabout(road):
        speed_kph *= ROUNDABOUT_SPEED_FACTOR
    return speed_kph * UNPAVED_SPEED_FACTOR if is_unpaved else speed_kph


def estimate_speed_kph(road: Road, is_unpaved: bool) -> int:
    posted_kph = min(filter(None, get_speed_limits_kph(road.tags)), default=None)
    truck_limit_kph = parse_speed_kph(road.tags.get("maxspeed:hgv", "")) or TOP_SPEED_KPH
    speed_kph = posted_kph or estimate_default_speed_kph(road, is_unpaved)
    return round(min(speed_kph, truck_limit_kph, TOP_SPEED_KPH))


def parse_lanes(value: str | None) -> list[list[str]] | None:
    """Convert a `turn:lanes` value to each lane's directions, from the left."""
    if not value:
        return None
    return [
        [LANE_DIRECTIONS.get(direction.strip(), "none") for direction in lane.split(";")]
        for lane in value.split("|")
    ]


def get_directed_tags(road: Road, key: str) -> list[str | None]:
    """Return `key` in the forward and the backward direction. The plain key needs a one-way."""
    plain_value = road.tags.get(key)
    return [
        road.tags.get(f"{key}:forward", None if road.can_drive_backward else plain_value),
        road.tags.get(f"{key}:backward", None if road.can_drive_forward else plain_value),
    ]


def build_signs(road: Road, exit_numbers: dict[int, str]) -> dict[str, object]:
    """Return what guidance shows and speaks for `road`, without empty values."""
    tags = road.tags
    speed_limits_kph = get_speed_limits_kph(tags)
    lanes = [parse_lanes(value) for value in get_directed_tags(road, "turn:lanes")]
    signs: dict[str, object] = {
        "name": road.name,
        "refs": split_refs(road.ref),
        "limitsKph": any(speed_limits_kph) and speed_limits_kph,
        "lanes": any(lanes) and lanes,
    }
    if is_link(road):
        first_node_id = road.node_ids[0 if road.can_drive_forward else -1]
        signs["exit"] = tags.get("junction:ref") or exit_numbers.get(first_node_id)
        toward_keys = ("destination:ref", "destination:street", "destination")
        signs["toward"] = [name for key in toward_keys for name in split_refs(tags.get(key))]
    return {key: value for key, value in signs.items() if value}
