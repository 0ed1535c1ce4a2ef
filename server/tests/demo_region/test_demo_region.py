import json
from pathlib import Path

import osmium
import pytest
from shapely import LineString, Point

from dev.demo_region import write_demo_region

LOCATIONS_PATH = Path(__file__).parents[3] / "dev" / "demo-locations.json"
LOCATIONS = json.loads(LOCATIONS_PATH.read_text())
TOLERANCE_DEGREES = 0.0001


@pytest.fixture(scope="module")
def region_path(tmp_path_factory):
    output_path = tmp_path_factory.mktemp("demo_region") / "demo.osm.pbf"
    write_demo_region(output_path)
    return output_path


def read_objects(region_path, osm_filter):
    return osmium.FileProcessor(region_path).with_locations().with_filter(osm_filter)


def get_location(key):
    return Point(LOCATIONS[key]["lng"], LOCATIONS[key]["lat"])


def test_output_is_deterministic(region_path, tmp_path):
    write_demo_region(tmp_path / "second.osm.pbf")

    assert (tmp_path / "second.osm.pbf").read_bytes() == region_path.read_bytes()


def test_objects_are_sorted_by_type_and_id(region_path):
    keys = [(item.type_str(), item.id) for item in osmium.FileProcessor(region_path)]

    assert keys == sorted(set(keys))


def test_header_box_contains_every_road(region_path):
    box = osmium.FileProcessor(region_path).header.box()
    roads = read_objects(region_path, osmium.filter.KeyFilter("maxspeed"))

    assert all(box.contains(node.location) for road in roads for node in road.nodes)


def test_roads_form_one_connected_network(region_path):
    roads = read_objects(region_path, osmium.filter.KeyFilter("maxspeed"))
    unreached = [{node.ref for node in road.nodes} for road in roads]
    reached = unreached.pop()

    while adjacent := [nodes for nodes in unreached if not nodes.isdisjoint(reached)]:
        unreached = [nodes for nodes in unreached if nodes.isdisjoint(reached)]
        reached.update(*adjacent)

    assert unreached == []


def test_named_park_locations_match_the_region(region_path):
    parks = {
        node.tags["name"]: Point(node.lon, node.lat)
        for node in read_objects(region_path, osmium.filter.KeyFilter("capacity"))
    }
    park_keys = [key for key in LOCATIONS if "park" in key.lower()]

    distances = [parks[LOCATIONS[key]["label"]].distance(get_location(key)) for key in park_keys]

    assert max(distances) < TOLERANCE_DEGREES


@pytest.mark.parametrize(
    ("key", "tag"),
    [
        ("lowBridge", ("maxheight", "3.5")),
        ("deadEndLowBridge", ("maxheight", "10'6\"")),
        ("weightLimit", ("maxweight", "5 st")),
        ("tunnel", ("tunnel", "yes")),
    ],
)
def test_named_restriction_locations_match_the_region(region_path, key, tag):
    [line] = [
        LineString([(node.lon, node.lat) for node in way.nodes])
        for way in read_objects(region_path, osmium.filter.TagFilter(tag))
    ]

    assert line.distance(get_location(key)) < TOLERANCE_DEGREES
