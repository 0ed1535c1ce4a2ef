"""Builds road graphs of drawn maps for the app's tests: one JSON line in, one JSON line out.

It runs the importer and the graph builder, but needs neither Valhalla's tiles nor a database.
"""

import base64
import json
import sys
import tempfile
import traceback
from pathlib import Path

import django
import shapely

django.setup()

from offline_packs.road_graph.builder import write_road_graph  # noqa: E402
from offline_packs.road_graph.road_index import build_road_index  # noqa: E402
from regions.report import ImportReport, write_report  # noqa: E402
from regions.road_import import import_roads  # noqa: E402
from routing.models import RestrictionOverride  # noqa: E402
from routing.road_network import RoadNetwork  # noqa: E402
from tests.routing.drawn_map import write_drawn_map  # noqa: E402


def create_override(positions, at, **fields):
    lat, lng = positions[at]
    return RestrictionOverride(lat=lat, lng=lng, **fields)


def build_drawn_graph(directory, message):
    extract_path = directory / "drawn-map.osm.pbf"
    positions = write_drawn_map(
        extract_path,
        message["drawing"],
        message["ways"],
        message.get("nodes"),
        message.get("turns", []),
        message.get("cellSizeM", 100),
    )
    region_directory = directory / message.get("regionVersion", "drawn")
    region_directory.mkdir()
    report = ImportReport([extract_path.name], "2026-01-01", is_data_date_estimated=False)
    import_roads(extract_path, region_directory, report, shows_progress=False)
    write_report(region_directory, report)
    build_road_index(region_directory)

    overrides = [create_override(positions, **fields) for fields in message.get("overrides", [])]
    corners = [positions[name][::-1] for name in message.get("corridor", positions)]
    corridor = shapely.MultiPoint(corners).envelope.buffer(0.001)
    graph_path = directory / "graph"
    write_road_graph(
        region_directory, RoadNetwork(region_directory, overrides), corridor, graph_path
    )
    return {"graph": base64.b64encode(graph_path.read_bytes()).decode(), "positions": positions}


if __name__ == "__main__":
    for line in sys.stdin:
        with tempfile.TemporaryDirectory() as temporary_directory:
            try:
                reply = build_drawn_graph(Path(temporary_directory), json.loads(line))
            except Exception:
                # Fails the test that drew this map, and keeps the process for the others.
                reply = {"error": traceback.format_exc()}
        print(json.dumps(reply), flush=True)
