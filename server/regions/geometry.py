"""Geometry on (lng, lat) coordinates, in metres and compass degrees."""

import math
from collections.abc import Sequence

import numpy as np
import shapely
from numpy.typing import ArrayLike, NDArray
from valhalla.midgard import utils as valhalla_geometry

type Coordinate = tuple[float, float]
type Bbox = tuple[float, float, float, float]

METERS_PER_DEGREE = 111_195.0
POLYLINE_SCALE = 1e6


def decode_polyline(polyline: str) -> list[Coordinate]:
    coordinates: list[Coordinate] = valhalla_geometry.decode_polyline(polyline, 6, "lnglat")
    return coordinates


def encode_polyline(coordinates: Sequence[Coordinate]) -> str:
    """Encode `coordinates` in Google's polyline format with precision 6."""
    scaled = np.rint(np.asarray(coordinates)[:, ::-1] * POLYLINE_SCALE).astype(np.int64)
    deltas = np.diff(scaled, axis=0, prepend=[[0, 0]]).ravel()
    zigzag_values = (deltas << 1) ^ (deltas >> 63)
    # One row per value, one column per 5-bit chunk.
    remainders = zigzag_values[:, None] >> (5 * np.arange(7))
    characters = (remainders & 0x1F) + np.where(remainders >= 0x20, 0x20, 0) + 63
    is_used = remainders > 0
    is_used[:, 0] = True
    return bytes(characters[is_used].astype(np.uint8)).decode("ascii")


def project_to_meters(coordinates: ArrayLike, origin: Coordinate) -> NDArray[np.float64]:
    """Project onto a plane around `origin`. Accurate within some tens of kilometres of it."""
    scale = np.array([math.cos(math.radians(origin[1])), 1.0]) * METERS_PER_DEGREE
    return (np.asarray(coordinates, dtype=np.float64) - origin) * scale


def compute_segment_vectors(coordinates: ArrayLike) -> NDArray[np.float64]:
    """Return the east and north extent of each segment, in metres."""
    points = np.asarray(coordinates, dtype=np.float64)
    vectors = np.diff(points, axis=0) * METERS_PER_DEGREE
    vectors[:, 0] *= np.cos(np.radians((points[:-1, 1] + points[1:, 1]) / 2))
    return vectors


def compute_offsets(coordinates: ArrayLike) -> NDArray[np.float64]:
    """Return each vertex's distance along the line from the first vertex."""
    return np.concatenate([[0.0], np.cumsum(np.hypot(*compute_segment_vectors(coordinates).T))])


def compute_length(coordinates: Sequence[Coordinate]) -> float:
    return float(compute_offsets(coordinates)[-1])


def compute_bearing(start: Coordinate, end: Coordinate) -> float:
    east = (end[0] - start[0]) * math.cos(math.radians(start[1]))
    return math.degrees(math.atan2(east, end[1] - start[1])) % 360


def compute_turn_angle(bearing_before: float, bearing_after: float) -> float:
    """Return the change of bearing, from 0 to 180."""
    return abs((bearing_after - bearing_before + 180) % 360 - 180)


def interpolate_points(coordinates: ArrayLike, offsets_m: ArrayLike) -> NDArray[np.float64]:
    """Return the points at `offsets_m` along the line, clamped to its ends."""
    points = np.asarray(coordinates, dtype=np.float64)
    vertex_offsets = compute_offsets(points)
    offsets = np.asarray(offsets_m, dtype=np.float64)
    return np.column_stack([np.interp(offsets, vertex_offsets, axis) for axis in points.T])


def interpolate_point(coordinates: Sequence[Coordinate], offset_m: float) -> Coordinate:
    lng, lat = interpolate_points(coordinates, [offset_m])[0].tolist()
    return lng, lat


def compute_midpoint(coordinates: Sequence[Coordinate]) -> Coordinate:
    points = np.asarray(coordinates, dtype=np.float64)
    offsets = compute_offsets(points)
    lng, lat = (float(np.interp(offsets[-1] / 2, offsets, axis)) for axis in points.T)
    return lng, lat


def compute_bearing_at(coordinates: Sequence[Coordinate], offset_m: float) -> float:
    """Return the line's bearing at `offset_m`."""
    before, after = interpolate_points(coordinates, [offset_m - 0.5, offset_m + 0.5]).tolist()
    return compute_bearing(tuple(before), tuple(after))


def find_longest_segment(line: Sequence[Coordinate]) -> tuple[Coordinate, float]:
    """Return a point inside the longest segment of `line`, and that segment's bearing."""
    index = int(np.argmax(np.hypot(*compute_segment_vectors(line).T)))
    start, end = line[index], line[index + 1]
    # Off centre, because the middle of a bridge is often where another road passes under it.
    point = (0.6 * start[0] + 0.4 * end[0], 0.6 * start[1] + 0.4 * end[1])
    return point, compute_bearing(start, end)


def slice_line(coordinates: Sequence[Coordinate], start_m: float, end_m: float) -> list[Coordinate]:
    """Return the part between two offsets: one coordinate when they are equal."""
    start = interpolate_point(coordinates, start_m)
    if start_m == end_m:
        return [start]
    inner_vertices = [
        coordinate
        for coordinate, offset in zip(coordinates, compute_offsets(coordinates), strict=True)
        if start_m < offset < end_m
    ]
    return [start, *inner_vertices, interpolate_point(coordinates, end_m)]


def project_geometry(coordinates: Sequence[Coordinate], origin: Coordinate) -> shapely.Geometry:
    points = project_to_meters(coordinates, origin)
    return shapely.Point(points[0]) if len(points) == 1 else shapely.LineString(points)


def compute_distance(first: Sequence[Coordinate], second: Sequence[Coordinate]) -> float:
    """Return the shortest distance between two lines. A line of one coordinate is a point."""
    origin = first[0]
    return float(
        shapely.distance(project_geometry(first, origin), project_geometry(second, origin))
    )


def locate_point(coordinates: Sequence[Coordinate], point: Coordinate) -> float:
    """Return the offset along the line that is nearest to `point`."""
    points = project_to_meters(coordinates, point)
    projected_offset = shapely.LineString(points).project(shapely.Point(0, 0))
    projected_offsets = np.concatenate([[0.0], np.cumsum(np.hypot(*np.diff(points, axis=0).T))])
    return float(np.interp(projected_offset, projected_offsets, compute_offsets(coordinates)))


def compute_bbox(coordinates: Sequence[Coordinate], padding_m: float = 0) -> Bbox:
    """Return (west, south, east, north), grown by `padding_m` on each side."""
    lngs, lats = zip(*coordinates, strict=True)
    lat_padding = padding_m / METERS_PER_DEGREE
    lng_padding = lat_padding / max(math.cos(math.radians(lats[0])), 0.01)
    return (
        min(lngs) - lng_padding,
        min(lats) - lat_padding,
        max(lngs) + lng_padding,
        max(lats) + lat_padding,
    )
