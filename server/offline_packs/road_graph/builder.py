"""Cuts the road graph of a corridor from the region's index."""

from contextlib import closing
from pathlib import Path
from shutil import copyfileobj
from tempfile import TemporaryFile

import numpy as np
import shapely
from django.utils import timezone
from shapely.geometry.base import BaseGeometry

from offline_packs.road_graph.graph_format import (
    TILE_COLUMN_COUNT,
    TILE_SIZE_UNITS,
    UNITS_PER_DEGREE,
    convert_to_units,
    encode_header,
)
from offline_packs.road_graph.restriction_encoder import encode_restrictions
from offline_packs.road_graph.road_index import RoadIndex
from regions.report import read_report
from routing.road_network import RoadNetwork, load_road_network

ESTIMATED_HEADER_BYTES = 128
DIRECTORY_BYTES_PER_TILE = 8
# The restriction columns of a tile that has no restriction.
EMPTY_RESTRICTION_BYTES = 24
ESTIMATED_BYTES_PER_SPAN = 50


def build_road_graph(region_directory: Path, corridor: BaseGeometry, output_path: Path) -> None:
    """Write every tile that touches `corridor` (lng/lat), with the active overrides applied."""
    write_road_graph(region_directory, load_road_network(region_directory), corridor, output_path)


def write_road_graph(
    region_directory: Path, network: RoadNetwork, corridor: BaseGeometry, output_path: Path
) -> None:
    # A tile without roads is listed too: it tells the phone that the pack covers that area.
    tile_sizes = dict.fromkeys(find_tile_keys(corridor), 0)
    metadata = {
        "regionVersion": region_directory.resolve().name,
        "roadDataDate": read_report(region_directory).data_date,
        "builtAtMs": round(timezone.now().timestamp() * 1000),
    }
    with (
        closing(RoadIndex(region_directory)) as index,
        TemporaryFile() as tile_file,
        output_path.open("wb") as output_file,
    ):
        for tile in index.iterate_tiles(list(tile_sizes)):
            restrictions = network.get_restrictions(set(tile.edge_road_ids.tolist()))
            content = tile.content + encode_restrictions(tile, restrictions, network.store)
            tile_sizes[tile.key] = tile_file.write(content)
        output_file.write(encode_header(metadata, list(tile_sizes), list(tile_sizes.values())))
        tile_file.seek(0)
        copyfileobj(tile_file, output_file)


def estimate_road_graph_size(region_directory: Path, corridor: BaseGeometry) -> int:
    """Estimate the bytes that `build_road_graph` writes, without reading a tile."""
    tile_keys = find_tile_keys(corridor)
    with closing(RoadIndex(region_directory)) as index:
        road_tile_count, size_bytes, span_count = index.measure_tiles(tile_keys)
    directory_bytes = ESTIMATED_HEADER_BYTES + len(tile_keys) * DIRECTORY_BYTES_PER_TILE
    restriction_bytes = (
        road_tile_count * EMPTY_RESTRICTION_BYTES + span_count * ESTIMATED_BYTES_PER_SPAN
    )
    return directory_bytes + size_bytes + restriction_bytes


def find_tile_keys(corridor: BaseGeometry) -> list[int]:
    """Return the keys of the tiles that intersect `corridor`, in ascending order."""
    first, last = convert_to_units(np.reshape(corridor.bounds, (2, 2))) // TILE_SIZE_UNITS
    rows, columns = np.mgrid[first[1] : last[1] + 1, first[0] : last[0] + 1].reshape(2, -1)
    size_deg = TILE_SIZE_UNITS / UNITS_PER_DEGREE
    west, south = columns * size_deg - 180, rows * size_deg - 90
    shapely.prepare(corridor)
    boxes = shapely.box(west, south, west + size_deg, south + size_deg)
    keys: list[int] = (rows * TILE_COLUMN_COUNT + columns)[
        shapely.intersects(corridor, boxes)
    ].tolist()
    return keys
