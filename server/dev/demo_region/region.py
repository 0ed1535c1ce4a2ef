"""Builds the region that `geography.toml` and `campgrounds.csv` describe."""

import tomllib
from pathlib import Path
from random import Random
from typing import Any

from shapely import LineString, Point

from dev.demo_region.campgrounds import add_campgrounds
from dev.demo_region.geometry import (
    build_curve,
    build_outline,
    build_switchbacks,
    get_offset_point,
    parse_kilometre_point,
)
from dev.demo_region.interstate import add_interstate
from dev.demo_region.osm_document import OsmDocument
from dev.demo_region.road_network import RoadNetwork, find_crossings
from dev.demo_region.towns import add_town

GEOGRAPHY_PATH = Path(__file__).with_name("geography.toml")
STREAM_BRIDGE_LENGTH_M = 40

type Row = dict[str, Any]


def parse_points(row: Row) -> list[Point]:
    return [parse_kilometre_point(point) for point in row["points"]]


def add_roads(network: RoadNetwork, rows: list[Row]) -> None:
    """Add `rows` in order; each road's ends snap to the roads before it."""
    for row in rows:
        random = Random(row["tags"]["name"])
        points = parse_points(row)
        if network.roads:
            points[0], points[-1] = network.snap_point(points[0]), network.snap_point(points[-1])
        if row.get("switchbacks"):
            line = build_switchbacks(points[0], points[-1], random)
        else:
            line = build_curve(points, random, row.get("amplitude_m", 0))
        network.add_road(line, {"surface": "asphalt"} | row["tags"])


def add_waterways(document: OsmDocument, rows: list[Row]) -> dict[str, LineString]:
    lines = {}
    for row in rows:
        name = row["tags"]["name"]
        lines[name] = build_curve(parse_points(row), Random(name), 130, spacing_m=300)
        document.add_way(map(Point, lines[name].coords), row["tags"])
    return lines


def add_sections(network: RoadNetwork, rows: list[Row], obstacles: dict[str, LineString]) -> None:
    """Tag a stretch of each road, centred on `near` or on where it crosses an obstacle."""
    for row in rows:
        center = parse_kilometre_point(row["near"])
        road = network.find_nearest_road(center, row["road"])
        if "crossing" in row:
            center = find_crossings(road.line, obstacles[row["crossing"]])[0]
        center = road.line.interpolate(road.line.project(center) + row.get("offset_m", 0))
        network.tag_section(road, center, row["length_m"], row["tags"])


def add_nodes(network: RoadNetwork, document: OsmDocument, rows: list[Row]) -> None:
    """Add places and points of interest; those with a `road` are moved to its side."""
    for row in rows:
        point = parse_kilometre_point(row["near"])
        if "road" in row:
            line = network.find_nearest_road(point, row["road"]).line
            point = get_offset_point(line, line.project(point), 25)
        document.add_node(point, row["tags"])


def write_demo_region(output_path: Path) -> None:
    """Write the region in the format of `output_path`'s suffix: `.osm.pbf` or `.osm`."""
    geography = tomllib.loads(GEOGRAPHY_PATH.read_text(encoding="utf-8"))
    document = OsmDocument()
    network = RoadNetwork()

    for area in geography["areas"]:
        radii = parse_kilometre_point(area["radii"])
        center = parse_kilometre_point(area["center"])
        outline = build_outline(center, (radii.x, radii.y), Random(center.wkt), area["roughness"])
        document.add_area(outline, area["tags"])
    waterways = add_waterways(document, geography["waterways"])
    railway = build_curve(parse_points(geography["railway"]), Random("railway"), 0)
    document.add_way(map(Point, railway.coords), geography["railway"]["tags"])

    add_roads(network, geography["roads"])
    add_interstate(network, document, geography["interstate"])
    add_sections(network, geography["sections"], waterways | {"railway": railway})
    for town in geography["towns"]:
        add_town(network, document, town, Random(town["tags"]["name"]))
    roundabout = geography["roundabout"]
    network.add_roundabout(parse_kilometre_point(roundabout["center"]), 24, roundabout["tags"])
    add_campgrounds(network, document, Random("campgrounds"))
    for waterway in waterways.values():
        network.add_bridges(waterway, STREAM_BRIDGE_LENGTH_M)
    add_nodes(network, document, geography["nodes"])

    network.write_ways(document)
    document.write_file(output_path)
