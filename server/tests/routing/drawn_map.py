"""Small maps drawn as text, which tests run through the real importer and engine.

Each letter or digit of a drawing is a node. A way is named by its nodes: "ABC" runs from A
through B to C. Other characters only help the reader.
"""

import math
from textwrap import dedent

import osmium
from django.test import override_settings

from regions.geometry import METERS_PER_DEGREE
from regions.importer import BuildSteps, import_region

NORTH_LAT = 39.6
WEST_LNG = -116.6


def locate_nodes(drawing, cell_size_m):
    """Return {node name: (lat, lng)}."""
    lat_step = cell_size_m / METERS_PER_DEGREE
    lng_step = lat_step / math.cos(math.radians(NORTH_LAT))
    return {
        name: (round(NORTH_LAT - row * lat_step, 6), round(WEST_LNG + column * lng_step, 6))
        for row, line in enumerate(dedent(drawing).strip("\n").splitlines())
        for column, name in enumerate(line)
        if name.isalnum()
    }


def write_map(path, positions, ways, nodes=None, relations=()):
    """Write an OpenStreetMap file. A way is a secondary road named after its nodes by default.

    `ways` maps a sequence of node names to tags, in which None removes a default. A node that is
    not in `positions` is missing from the file. A relation is (from way, via, to way, tags).
    """
    names = dict.fromkeys([*positions, *(name for way in ways for name in way)])
    node_ids = {name: index for index, name in enumerate(names, 1)}
    way_ids = {way: index for index, way in enumerate(ways, 1)}
    with osmium.SimpleWriter(path, overwrite=True) as writer:
        for name, (lat, lng) in positions.items():
            tags = (nodes or {}).get(name, {})
            writer.add(osmium.osm.mutable.Node(id=node_ids[name], location=(lng, lat), tags=tags))
        for way, way_tags in ways.items():
            tags = {"highway": "secondary", "name": "".join(way), **way_tags}
            tags = {key: value for key, value in tags.items() if value is not None}
            way_nodes = [node_ids[name] for name in way]
            writer.add(osmium.osm.mutable.Way(id=way_ids[way], nodes=way_nodes, tags=tags))
        for index, (from_way, via, to_way, tags) in enumerate(relations, 1):
            members = [
                ("w", way_ids[from_way], "from"),
                ("w", way_ids[via], "via") if via in way_ids else ("n", node_ids[via], "via"),
                ("w", way_ids[to_way], "to"),
            ]
            tags = {"type": "restriction", **tags}
            writer.add(osmium.osm.mutable.Relation(id=index, members=members, tags=tags))


def write_drawn_map(path, drawing, ways, nodes=None, relations=(), cell_size_m=100):
    positions = locate_nodes(drawing, cell_size_m)
    write_map(path, positions, ways, nodes, relations)
    return positions


def import_map(data_directory, positions, ways, nodes=None, relations=()):
    """Make the map the current region of `data_directory`, without a basemap."""
    data_directory.mkdir(parents=True, exist_ok=True)
    path = data_directory / "drawn-map.osm.pbf"
    write_map(path, positions, ways, nodes, relations)
    with override_settings(DATA_DIRECTORY=data_directory):
        return import_region([path], BuildSteps())


def import_drawn_map(data_directory, drawing, ways, nodes=None, relations=(), cell_size_m=100):
    positions = locate_nodes(drawing, cell_size_m)
    import_map(data_directory, positions, ways, nodes, relations)
    return positions
