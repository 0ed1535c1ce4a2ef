"""The server's part. The app's tests in test/lib/offlineRouting route over the graphs."""

import sqlite3
import struct
from contextlib import closing

import numpy as np
import pytest
import shapely

from core.region_directory import get_region_directory
from offline_packs.road_graph.builder import (
    build_road_graph,
    estimate_road_graph_size,
    find_tile_keys,
)
from offline_packs.road_graph.graph_format import (
    FORMAT_VERSION,
    TILE_COLUMN_COUNT,
    encode_column,
    encode_varints,
)
from offline_packs.road_graph.road_index import INDEX_FILENAME, build_road_index
from routing.models import RestrictionOverride
from tests.routing.drawn_map import import_drawn_map

pytestmark = pytest.mark.django_db


@pytest.fixture(scope="module")
def imported_map(tmp_path_factory):
    data_directory = tmp_path_factory.mktemp("data")
    ways = {"AB": {"name": "West Road"}, "BC": {}, "CmD": {"name": "East Road"}}
    positions = import_drawn_map(data_directory, "A-B----C-m-D", ways, cell_size_m=5000)
    build_road_index(data_directory / "regions" / "current")
    return data_directory, positions


@pytest.fixture
def positions(imported_map, settings):
    settings.DATA_DIRECTORY, positions = imported_map
    return positions


def create_corridor(positions, names):
    return shapely.LineString([positions[name][::-1] for name in names]).buffer(0.02)


def build_graph(positions, names, directory):
    path = directory / "graph"
    build_road_graph(get_region_directory(), create_corridor(positions, names), path)
    return path.read_bytes()


def test_graph_starts_with_its_magic_and_version(positions, tmp_path):
    graph = build_graph(positions, "AD", tmp_path)

    assert struct.unpack_from("<4sI", graph) == (b"RWRG", FORMAT_VERSION)


def test_graph_holds_only_the_roads_of_the_corridor(positions, tmp_path):
    graph = build_graph(positions, "AB", tmp_path)

    assert b"West Road" in graph
    assert b"East Road" not in graph


def test_new_graph_includes_a_moderators_override(positions, tmp_path):
    lat, lng = positions["m"]
    assert b'"height",3210' not in build_graph(positions, "AD", tmp_path)

    RestrictionOverride.objects.create(
        kind="height", limit_m=3.21, lat=lat, lng=lng, road_name="East Road"
    )

    assert b'"height",3210' in build_graph(positions, "AD", tmp_path)


def test_estimate_is_within_five_percent(positions, tmp_path):
    estimate = estimate_road_graph_size(get_region_directory(), create_corridor(positions, "AD"))

    assert estimate == pytest.approx(len(build_graph(positions, "AD", tmp_path)), rel=0.05)


def test_index_of_another_format_asks_for_a_new_import(tmp_path):
    with closing(sqlite3.connect(tmp_path / INDEX_FILENAME)) as connection:
        connection.execute(f"PRAGMA user_version = {FORMAT_VERSION + 1}")

    with pytest.raises(ValueError, match="Import again"):
        estimate_road_graph_size(tmp_path, shapely.box(0, 0, 1, 1))


def test_diagonal_corridor_leaves_out_the_corners_of_its_bounding_box():
    corridor = shapely.LineString([(0.01, 0.02), (0.99, 0.98)]).buffer(0.001)

    keys = find_tile_keys(corridor)

    assert keys[0] + 19 * TILE_COLUMN_COUNT + 19 == keys[-1]
    assert keys[0] + 19 not in keys


@pytest.mark.parametrize(("largest", "item_size"), [(255, 1), (256, 2), (65_535, 2), (65_536, 4)])
def test_column_takes_the_narrowest_item_size(largest, item_size):
    column = encode_column([0, 0, 0, largest])

    assert column[:4] == struct.pack("<I", 4 << 3 | item_size)
    assert len(column) == 4 + 4 * item_size


@pytest.mark.parametrize("value", [-1, 2**32])
def test_column_refuses_a_value_that_would_wrap(value):
    with pytest.raises(ValueError, match="outside"):
        encode_column([value])


def test_varints_use_zigzag_and_a_continuation_bit():
    content, byte_counts = encode_varints(np.array([0, -1, 63, 64, -5000]))

    assert content.tobytes().hex(" ") == "00 01 7e 80 01 8f 4e"
    assert byte_counts.tolist() == [1, 1, 1, 2, 2]
