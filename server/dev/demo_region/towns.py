"""Street grids with their land use. Each grid is laid out around a highway that runs north."""

from random import Random
from typing import Any

import shapely
from shapely import LineString, MultiLineString, Point, Polygon, box
from shapely.affinity import translate

from dev.demo_region.geometry import parse_kilometre_point
from dev.demo_region.osm_document import OsmDocument
from dev.demo_region.road_network import RoadNetwork

BLOCK_SIZE_M = 170
TRIM_CHOICES = (0, 0, 0, 1)
STREET_TAGS = {"highway": "residential", "surface": "asphalt", "maxspeed": "25 mph"}


def build_streets(names: list[str], reach: int, random: Random) -> dict[str, tuple[int, int, int]]:
    """Return `(offset, start, end)` in blocks per name. Outer streets are shorter.

    Half of `names` lie on each side of offset 0, which belongs to the through road.
    """
    half_count = len(names) // 2
    offsets = [*range(-half_count, 0), *range(1, half_count + 1)]
    streets = {}
    for name, offset in zip(names, offsets, strict=True):
        longest = reach - abs(offset) // 6
        streets[name] = (
            offset,
            -longest + random.choice(TRIM_CHOICES),
            longest - random.choice(TRIM_CHOICES),
        )
    return streets


def add_town(
    network: RoadNetwork, document: OsmDocument, town: dict[str, Any], random: Random
) -> None:
    center = parse_kilometre_point(town["center"])

    def get_corner(column: float, row: float) -> Point:
        return translate(center, column * BLOCK_SIZE_M, row * BLOCK_SIZE_M)

    def get_blocks(west: float, south: float, east: float, north: float) -> Polygon:
        southwest, northeast = get_corner(west, south), get_corner(east, north)
        return box(southwest.x, southwest.y, northeast.x, northeast.y)

    streets = build_streets(town["streets"], len(town["avenues"]) // 2, random)
    avenues = build_streets(town["avenues"], len(town["streets"]) // 2, random)
    lines = {
        name: LineString([get_corner(start, row), get_corner(end, row)])
        for name, (row, start, end) in streets.items()
    } | {
        name: LineString([get_corner(column, start), get_corner(column, end)])
        for name, (column, start, end) in avenues.items()
    }
    for name, line in lines.items():
        network.add_road(line, STREET_TAGS | {"name": name})

    built_up_area = MultiLineString(list(lines.values())).buffer(220).buffer(-150).simplify(8)
    document.add_area(shapely.get_parts(built_up_area)[0], {"landuse": "residential"})
    for area in town["areas"]:
        document.add_area(get_blocks(*area["blocks"]), area["tags"])
    document.add_node(get_corner(0.3, 0.3), town["tags"])
