"""The RV parks of `campgrounds.csv`, each with an access road that ends in a loop."""

import csv
from pathlib import Path
from random import Random

from shapely import LineString, Point

from dev.demo_region.geometry import (
    build_curve,
    build_outline,
    get_offset_point,
    parse_kilometre_point,
)
from dev.demo_region.osm_document import OsmDocument, Tags
from dev.demo_region.road_network import RoadNetwork

CAMPGROUNDS_PATH = Path(__file__).with_name("campgrounds.csv")
OPTIONAL_TAG_COLUMNS = ("operator", "maxlength", "capacity", "addr:city", "description")
LOOP_RADII_M = (75, 50)
GROUNDS_RADII_M = (135, 105)


def build_tags(row: dict[str, str], row_index: int) -> Tags:
    tags = {"tourism": "caravan_site", "name": row["name"], "addr:state": "NV"}
    tags |= {key: row[key] for key in OPTIONAL_TAG_COLUMNS if row[key]}
    tags |= dict(pair.split("=") for pair in row["other_tags"].split("|") if pair)
    if tags.get("fee") != "no":
        slug = row["name"].lower().replace(" ", "-").replace("'", "")
        tags |= {
            "phone": f"+1 775-555-01{row_index + 10}",
            "website": f"https://example.com/{slug}",
        }
    return tags


def add_campgrounds(network: RoadNetwork, document: OsmDocument, random: Random) -> None:
    with CAMPGROUNDS_PATH.open(encoding="utf-8", newline="") as file:
        rows = list(csv.DictReader(file))
    for row_index, row in enumerate(rows):
        anchor = parse_kilometre_point([float(row["x_km"]), float(row["y_km"])])
        road_line = network.find_nearest_road(anchor, row["road"]).line
        turnoff_m = road_line.project(anchor)
        turnoff = road_line.interpolate(turnoff_m)
        center = get_offset_point(road_line, turnoff_m, float(row["right_offset_m"]))

        loop = LineString(build_outline(center, LOOP_RADII_M, random, 0).exterior.coords)
        entrance = min(map(Point, loop.coords), key=turnoff.distance)
        road_tags = {"highway": "service", "surface": row["surface"], "maxspeed": "15 mph"}
        short_name = " ".join(
            row["name"].removesuffix(" RV Park").removesuffix(" Campground").split()[:2]
        )
        driveway = build_curve([turnoff, entrance], random, 35, spacing_m=220)
        network.add_road(driveway, road_tags | {"name": f"{short_name} Drive"})
        network.add_road(loop, road_tags | {"name": f"{short_name} Loop"})

        document.add_area(build_outline(center, GROUNDS_RADII_M, random, 0.2), {"landuse": "grass"})
        document.add_node(center, build_tags(row, row_index))
