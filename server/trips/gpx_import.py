"""Reads the stops of a GPX file. Its geometry is discarded: routes are computed for the RV."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace

from gpxpy.geo import haversine_distance
from gpxpy.gpx import GPX, GPXRoutePoint, GPXTrackPoint, GPXWaypoint

from core.errors import ApiError
from trips.gpx_export import NIGHTS_TAG
from trips.gpx_parser import parse_gpx
from trips.limits import (
    MAX_LABEL_LENGTH,
    MAX_NAME_LENGTH,
    MAX_NIGHTS,
    MAX_STOP_COUNT,
)

SHAPING_POINT_TAG = "{http://www.garmin.com/xmlschemas/TripExtensions/v1}ShapingPoint"
SAME_POSITION_TOLERANCE_M = 5

type GpxPoint = GPXRoutePoint | GPXTrackPoint | GPXWaypoint


@dataclass(frozen=True)
class ImportedStop:
    label: str
    lat: float
    lng: float
    nights: int = 0


@dataclass(frozen=True)
class ImportedTrip:
    name: str | None
    stops: list[ImportedStop]
    skipped_waypoint_count: int


def read_gpx_trip(content: bytes) -> ImportedTrip:
    """Take stops from the routes, else the waypoints, else the tracks. Raises ApiError."""
    gpx = parse_gpx(content)
    waypoints = [_create_stop(point) for point in gpx.waypoints]
    stops = _read_route_stops(gpx)
    if not stops and len(waypoints) >= 2:
        stops = _merge_days([waypoints])
    stops = stops or _read_track_stops(gpx) or waypoints

    if not stops:
        raise ApiError(400, "gpx_no_stops", "The file has no waypoint, route or track point.")
    if len(stops) > MAX_STOP_COUNT:
        detail = f"The file has {len(stops)} stops; the limit is {MAX_STOP_COUNT}."
        raise ApiError(400, "gpx_too_many_stops", detail)

    names = [gpx.name, *(route.name for route in gpx.routes), *(track.name for track in gpx.tracks)]
    return ImportedTrip(
        name=next(filter(None, (normalize_text(name, MAX_NAME_LENGTH) for name in names)), None),
        stops=stops,
        skipped_waypoint_count=sum(
            not any(_is_same_position(waypoint, stop) for stop in stops) for waypoint in waypoints
        ),
    )


def normalize_text(text: str | None, max_length: int) -> str:
    """Collapse whitespace to single spaces and truncate to max_length."""
    return " ".join((text or "").split())[:max_length].strip()


def _read_route_stops(gpx: GPX) -> list[ImportedStop]:
    days = []
    for route in gpx.routes:
        points = [point for point in route.points if not _is_shaping_point(point)]
        if any(_has_name(point) for point in points):
            points = _select_named_points_and_ends(points)
        days.append([_create_stop(point) for point in points])
    return _merge_days(days)


def _read_track_stops(gpx: GPX) -> list[ImportedStop]:
    tracks = (
        [point for segment in track.segments for point in segment.points] for track in gpx.tracks
    )
    return _merge_days(
        [_create_stop(point) for point in _select_named_points_and_ends(points)]
        for points in tracks
    )


def _select_named_points_and_ends[Point: GpxPoint](points: Sequence[Point]) -> list[Point]:
    end_indices = (0, len(points) - 1)
    return [point for index, point in enumerate(points) if _has_name(point) or index in end_indices]


def _merge_days(days: Iterable[list[ImportedStop]]) -> list[ImportedStop]:
    """Concatenate days without consecutive duplicates. A stop shared by two days is overnight."""
    stops: list[ImportedStop] = []
    for day in days:
        for index, stop in enumerate(day):
            is_repeated = bool(stops) and _is_same_position(stops[-1], stop)
            if not is_repeated or (index > 0 and stop.label != stops[-1].label):
                stops.append(stop)
            elif index == 0 and len(stops) > 1:
                stops[-1] = replace(stops[-1], nights=min(stops[-1].nights + 1, MAX_NIGHTS))
    return stops


def _create_stop(point: GpxPoint) -> ImportedStop:
    lat, lng = point.latitude, point.longitude
    if not (-90 <= lat <= 90 and -180 <= lng <= 180):
        raise ApiError(400, "gpx_invalid", f"The point lat={lat}, lon={lng} is out of range.")
    label = normalize_text(point.name, MAX_LABEL_LENGTH) or f"{lat:.5f}, {lng:.5f}"
    return ImportedStop(label=label, lat=lat, lng=lng, nights=_read_nights(point))


def _read_nights(point: GpxPoint) -> int:
    for extension in point.extensions:
        if extension.tag == NIGHTS_TAG:
            text = (extension.text or "").strip()
            if not (text.isdecimal() and len(text) <= 3 and int(text) <= MAX_NIGHTS):
                raise ApiError(400, "gpx_invalid", f"nights={text!r} is not 0 to {MAX_NIGHTS}.")
            return int(text)
    return 0


def _has_name(point: GpxPoint) -> bool:
    return bool(point.name and point.name.strip())


def _is_shaping_point(point: GpxPoint) -> bool:
    return any(extension.tag == SHAPING_POINT_TAG for extension in point.extensions)


def _is_same_position(first: ImportedStop, second: ImportedStop) -> bool:
    distance_m = haversine_distance(first.lat, first.lng, second.lat, second.lng)
    return distance_m <= SAME_POSITION_TOLERANCE_M
