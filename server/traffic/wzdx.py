"""Reader for Work Zone Data Exchange (WZDx) 4 feeds."""

import gzip
import json
import zlib
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from typing import Any

from regions.geometry import Coordinate, compute_bearing, compute_turn_angle

GZIP_MAGIC = b"\x1f\x8b"
DIRECTION_BEARINGS_DEG = {"northbound": 0, "eastbound": 90, "southbound": 180, "westbound": 270}
MAX_DIRECTION_ERROR_DEG = 90


class WzdxFileError(Exception):
    """The file is not a WZDx feed."""


class MalformedEventError(Exception):
    """One feature of a feed lacks a required field or has an invalid value."""


@dataclass(frozen=True)
class WzdxFeed:
    publisher: str
    features: list[Any]


@dataclass(frozen=True)
class WorkZone:
    event_id: str
    positions: list[Coordinate]
    heading_deg: float | None
    road_name: str
    is_closure: bool
    starts_at: datetime
    ends_at: datetime


def read_feed(path: Path) -> WzdxFeed:
    """Read a plain or gzipped feed."""
    try:
        content = path.read_bytes()
        document = json.loads(gzip.decompress(content) if content[:2] == GZIP_MAGIC else content)
    except (OSError, EOFError, ValueError, zlib.error) as error:
        raise WzdxFileError(f"{path}: cannot be read as JSON: {error}") from error
    match document:
        case {"feed_info": {"publisher": str(publisher)}, "features": list(features)} | {
            "road_event_feed_info": {"publisher": str(publisher)},
            "features": list(features),
        }:
            return WzdxFeed(publisher, features)
    raise WzdxFileError(f"{path}: not a WZDx feed: feed_info.publisher or features is missing")


def parse_work_zone(feature: Any) -> WorkZone | None:
    """Return the work zone that `feature` describes, or None for a detour or another event type."""
    match feature:
        case {"properties": {"core_details": {"event_type": str(kind)}}} if kind != "work-zone":
            return None
        case {
            "id": str(event_id),
            "geometry": {
                "type": "LineString" | "MultiPoint",
                "coordinates": [_, *_] as points,
            },
            "properties": {
                "core_details": {"road_names": [str(road_name), *_]} as details,
                "start_date": str(start_date),
                "end_date": str(end_date),
            } as properties,
        } if "\0" not in event_id + road_name:
            positions = [_parse_position(point) for point in points]
            starts_at, ends_at = _parse_time(start_date), _parse_time(end_date)
            if ends_at <= starts_at:
                raise MalformedEventError(f"end_date {end_date} is not after {start_date}")
            return WorkZone(
                event_id=event_id,
                positions=positions,
                heading_deg=_find_heading_deg(positions, str(details.get("direction"))),
                road_name=road_name.strip(),
                is_closure=properties.get("vehicle_impact") == "all-lanes-closed",
                starts_at=starts_at,
                ends_at=ends_at,
            )
    raise MalformedEventError("id, geometry, road_names, start_date or end_date is invalid")


def _parse_position(coordinate: Any) -> Coordinate:
    match coordinate:
        case [float() | int() as lng, float() | int() as lat, *_] if (
            abs(lng) <= 180 and abs(lat) <= 90
        ):
            return float(lng), float(lat)
    raise MalformedEventError(f"coordinate {coordinate!r} is not a longitude and a latitude")


def _parse_time(text: str) -> datetime:
    try:
        time = datetime.fromisoformat(text)
    except ValueError as error:
        raise MalformedEventError(f"{text!r} is not an RFC 3339 time") from error
    if time.tzinfo is None:
        raise MalformedEventError(f"{text!r} has no time zone")
    return time


def _find_heading_deg(positions: list[Coordinate], direction: str) -> float | None:
    """Return the heading at the start, or None, which warns both directions.

    A direction names a carriageway, and a northbound road can run east. So the heading comes from
    the geometry, and only when the geometry as a whole agrees with the direction.
    """
    start = positions[0]
    second = next((position for position in positions if position != start), None)
    if second is None or direction not in DIRECTION_BEARINGS_DEG:
        return None
    overall_deg = compute_bearing(start, positions[-1])
    if compute_turn_angle(overall_deg, DIRECTION_BEARINGS_DEG[direction]) > MAX_DIRECTION_ERROR_DEG:
        return None
    return compute_bearing(start, second)
