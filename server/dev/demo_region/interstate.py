"""The divided interstate, with its interchanges and rest area."""

from typing import Any

from shapely import LineString, Point

from dev.demo_region.geometry import (
    build_parallel_line,
    get_offset_point,
    parse_kilometre_point,
    smooth_line,
)
from dev.demo_region.osm_document import OsmDocument, Tags
from dev.demo_region.road_network import BRIDGE_TAGS, RoadNetwork, find_crossings

CARRIAGEWAY_OFFSET_M = 16
RAMP_LENGTH_M = 480
RAMP_TERMINAL_OFFSET_M = 120
EXIT_LANE_LENGTH_M = 600
RAMP_TAGS = {"highway": "motorway_link", "oneway": "yes", "maxspeed": "35 mph", "lanes": "1"}


def build_carriageways(interstate: dict[str, Any]) -> dict[str, LineString]:
    """Return one line per compass direction, each drawn in its direction of travel."""
    centerline = smooth_line([parse_kilometre_point(point) for point in interstate["points"]])
    return {
        "East": build_parallel_line(centerline, CARRIAGEWAY_OFFSET_M),
        "West": build_parallel_line(centerline.reverse(), CARRIAGEWAY_OFFSET_M),
    }


def build_ramp(carriageway: LineString, gore_m: float, terminal: Point) -> LineString:
    """Return a line that leaves `carriageway` at `gore_m` and ends at `terminal`."""
    span_m = carriageway.project(terminal) - gore_m
    terminal_offset_m = carriageway.distance(terminal)
    return smooth_line(
        [
            carriageway.interpolate(gore_m),
            get_offset_point(carriageway, gore_m + 0.35 * span_m, 0.18 * terminal_offset_m),
            get_offset_point(carriageway, gore_m + 0.8 * span_m, 0.95 * terminal_offset_m),
            terminal,
        ]
    )


def add_ramp_pair(
    network: RoadNetwork, carriageway: LineString, terminal: Point, off_tags: Tags, on_tags: Tags
) -> Point:
    """Add an exit lane, an off-ramp to `terminal` and an on-ramp from it. Returns the gore."""
    terminal_m = carriageway.project(terminal)
    gore_m = terminal_m - RAMP_LENGTH_M
    lane_center = carriageway.interpolate(gore_m - EXIT_LANE_LENGTH_M / 2)
    network.tag_section(
        network.find_nearest_road(lane_center),
        lane_center,
        EXIT_LANE_LENGTH_M,
        {"lanes": "3", "turn:lanes": "through|through|slight_right"},
    )
    off_ramp = network.add_road(build_ramp(carriageway, gore_m, terminal), RAMP_TAGS | off_tags)
    if "junction:ref" in off_tags:
        network.tag_section(off_ramp, terminal, 300, {"lanes": "2", "turn:lanes": "left|right"})
    on_ramp = build_ramp(carriageway, terminal_m + RAMP_LENGTH_M, terminal).reverse()
    network.add_road(on_ramp, RAMP_TAGS | on_tags)
    return carriageway.interpolate(gore_m)


def add_interstate(network: RoadNetwork, document: OsmDocument, interstate: dict[str, Any]) -> None:
    carriageways = build_carriageways(interstate)
    cross_roads = [
        network.find_nearest_road(parse_kilometre_point(exit_row["near"]), exit_row["road"])
        for exit_row in interstate["exits"]
    ]
    for direction, carriageway in carriageways.items():
        network.add_road(carriageway, interstate["tags"])
        on_tags = {
            "destination": interstate["control_cities"][direction],
            "destination:ref": f"{interstate['tags']['ref']} {direction}",
        }
        terminal_line = build_parallel_line(carriageway, RAMP_TERMINAL_OFFSET_M)
        for exit_row, cross_road in zip(interstate["exits"], cross_roads, strict=True):
            terminal = find_crossings(terminal_line, cross_road.line)[0]
            off_tags = {"junction:ref": exit_row["ref"], **exit_row["signs"]}
            gore = add_ramp_pair(network, carriageway, terminal, off_tags, on_tags)
            network.tagged_junctions.append(
                (gore, {"highway": "motorway_junction", "ref": exit_row["ref"]})
            )

    eastbound = carriageways["East"]
    for cross_road in cross_roads:
        overpass_center = find_crossings(eastbound, cross_road.line)[0]
        network.tag_section(cross_road, overpass_center, 130, BRIDGE_TAGS)

    rest_area = interstate["rest_area"]
    rest_area_m = eastbound.project(parse_kilometre_point(rest_area["near"]))
    parking = get_offset_point(eastbound, rest_area_m, 70)
    add_ramp_pair(network, eastbound, parking, {"destination": "Rest Area"}, {})
    document.add_node(get_offset_point(eastbound, rest_area_m, 85), rest_area["tags"])
