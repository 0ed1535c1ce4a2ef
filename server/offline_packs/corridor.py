"""The area around a route that a pack covers, and the map tiles that touch it."""

import math
from collections.abc import Sequence

import numpy as np
import shapely
from numpy.typing import NDArray
from pmtiles.tile import zxy_to_tileid
from shapely import affinity
from shapely.geometry.base import BaseGeometry

from maps.classification import MAX_ZOOM

CORRIDOR_RADIUS_M = 20_000
METRES_PER_DEGREE = 111_000
SIMPLIFICATION_TOLERANCE_DEG = 0.0005
# A degree of longitude is taken as constant along one part, which spans 2 degrees at most.
MAX_SEGMENT_LENGTH_DEG = 0.1
SEGMENTS_PER_PART = 20
CHILD_TILE_OFFSETS = np.array([[0, 0], [0, 1], [1, 0], [1, 1]])


def build_corridor(coordinates: Sequence[tuple[float, float]]) -> BaseGeometry:
    """Buffer a route's (lng, lat) coordinates by `CORRIDOR_RADIUS_M`."""
    line = shapely.simplify(shapely.LineString(coordinates), SIMPLIFICATION_TOLERANCE_DEG)
    if line.length > 0:
        line = shapely.segmentize(line, MAX_SEGMENT_LENGTH_DEG)
    points = shapely.get_coordinates(line)
    corridor = shapely.union_all(
        [
            _buffer_part(points[start : start + SEGMENTS_PER_PART + 1])
            for start in range(0, len(points) - 1, SEGMENTS_PER_PART)
        ]
    )
    shapely.prepare(corridor)
    return corridor


def list_corridor_tile_ids(corridor: BaseGeometry) -> list[int]:
    """Return the PMTiles ids of the tiles that touch `corridor`, at every zoom, ascending."""
    tile_ids: list[int] = []
    tiles = np.array([[0, 0]])
    for zoom in range(MAX_ZOOM + 1):
        tiles = tiles[shapely.intersects(corridor, _create_tile_boxes(tiles, zoom))]
        tile_ids += (zxy_to_tileid(zoom, x, y) for x, y in tiles.tolist())
        tiles = (tiles[:, np.newaxis] * 2 + CHILD_TILE_OFFSETS).reshape(-1, 2)
    return sorted(tile_ids)


def _buffer_part(points: NDArray[np.float64]) -> BaseGeometry:
    lng_scale = math.cos(math.radians(np.abs(points[:, 1]).max()))
    scaled_line = affinity.scale(shapely.LineString(points), xfact=lng_scale, origin=(0, 0))
    buffer = scaled_line.buffer(CORRIDOR_RADIUS_M / METRES_PER_DEGREE)
    return affinity.scale(buffer, xfact=1 / lng_scale, origin=(0, 0))


def _create_tile_boxes(tiles: NDArray[np.int_], zoom: int) -> NDArray[np.object_]:
    corners = np.stack([tiles, tiles + 1]) / 2**zoom
    west, east = corners[..., 0] * 360 - 180
    north, south = np.degrees(np.arctan(np.sinh(np.pi * (1 - 2 * corners[..., 1]))))
    return np.asarray(shapely.box(west, south, east, north))
