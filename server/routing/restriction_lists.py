"""The API's lists of restrictions: on a route, near it, avoided by it, and on the map."""

from collections.abc import Iterable
from itertools import compress, pairwise

import numpy as np
import shapely
from numpy.typing import NDArray

from regions.geometry import (
    Bbox,
    Coordinate,
    compute_bbox,
    compute_midpoint,
    project_geometry,
    project_to_meters,
)
from regions.restrictions import (
    CLOSING_KINDS,
    SIZE_KINDS,
    WEIGHT_KINDS,
    Restriction,
    RestrictionKind,
    Rule,
)
from routing.engine import Json
from routing.paths import TracedPath
from routing.road_network import RoadNetwork
from routing.vehicle import Vehicle
from routing.verifier import Crossing

NEARBY_DISTANCE_M = 2000
# A path is searched in pieces of this length, which keeps bounding boxes and projections tight.
SEARCH_PIECE_LENGTH_M = 20_000
MAX_MAP_RESTRICTION_COUNT = 500


def serialize_limit(rule: Rule | None) -> Json:
    if rule is None or rule.limit is None:
        return {"limitM": None, "limitKg": None}
    return {
        "limitM": rule.limit / 1000 if rule.kind in SIZE_KINDS else None,
        "limitKg": rule.limit if rule.kind in WEIGHT_KINDS else None,
    }


def serialize_position(position: Coordinate) -> Json:
    return {"lat": round(position[1], 6), "lng": round(position[0], 6)}


def serialize_restriction(restriction: Restriction, position: Coordinate) -> Json:
    return {
        "kind": restriction.kind.value,
        **serialize_limit(restriction),
        **serialize_position(position),
        "roadName": restriction.road_name,
        "structure": restriction.structure.value,
        "appliesTo": restriction.applies_to.value,
        "destinationOnly": restriction.is_destination_only,
    }


def get_entry_position(path: TracedPath, crossing: Crossing) -> Coordinate:
    restriction = crossing.restriction
    return restriction.position if restriction.is_point else path.coordinates[crossing.start_index]


def list_route_restrictions(path: TracedPath) -> list[Json]:
    return [
        serialize_restriction(crossing.restriction, get_entry_position(path, crossing))
        | {"shapeIndex": crossing.start_index}
        for crossing in path.select_crossings(lambda item: item.kind in CLOSING_KINDS)
    ]


def list_avoided_restrictions(
    vehicle: Vehicle, car_path: TracedPath, driven_crossings: list[Crossing]
) -> list[Json]:
    """Return the closures and passes of `car_path` that are not among `driven_crossings`."""
    driven = {crossing.restriction for crossing in driven_crossings}
    avoided = []
    for crossing in car_path.select_crossings(
        lambda item: vehicle.violates(item) or item.kind is RestrictionKind.HAZARDOUS_PASS
    ):
        restriction = crossing.restriction
        if restriction in driven:
            continue
        line = car_path.coordinates[crossing.start_index : crossing.end_index + 1]
        position = restriction.position if restriction.is_point else compute_midpoint(line)
        avoided.append(
            serialize_restriction(restriction, position)
            | {"marginOnly": vehicle.violates_only_margin(restriction), "legIndex": 0}
        )
    return avoided


def list_nearby_restrictions(network: RoadNetwork, path: TracedPath) -> list[Json]:
    piece_starts = np.arange(0, path.offsets_m[-1] + 1, SEARCH_PIECE_LENGTH_M)
    indexes = [*np.searchsorted(path.offsets_m, piece_starts).tolist(), len(path.coordinates)]
    nearby: dict[Restriction, list[str]] = {}
    for start_index, end_index in pairwise(indexes):
        piece = path.points[start_index : end_index + 1]
        if len(piece) > 1:
            nearby |= find_restrictions_near_line(network, piece)
    return merge_nearby_restrictions(
        serialize_restriction(restriction, restriction.position) | {"approachPolylines": approaches}
        for restriction, approaches in nearby.items()
    )


def find_restrictions_near_line(
    network: RoadNetwork, line: NDArray[np.float64]
) -> dict[Restriction, list[str]]:
    origin = tuple(line[0].tolist())
    lngs, lats = line.T
    extremes = [origin, (lngs.min(), lats.min()), (lngs.max(), lats.max())]
    candidates = network.find_posted_restrictions(compute_bbox(extremes, NEARBY_DISTANCE_M))
    if not candidates:
        return {}
    geometry = shapely.LineString(project_to_meters(line, origin))
    shapely.prepare(geometry)
    geometries = [project_geometry(item.coordinates, origin) for item in candidates]
    is_near = shapely.dwithin(geometry, geometries, NEARBY_DISTANCE_M)
    return dict(compress(candidates.items(), is_near))


def merge_nearby_restrictions(items: Iterable[Json]) -> list[Json]:
    """Join the entries of one limit: a node has a row for each road through it."""
    merged: dict[tuple[object, ...], Json] = {}
    for item in items:
        key = tuple(value for name, value in item.items() if name != "approachPolylines")
        earlier = merged[key]["approachPolylines"] if key in merged else []
        polylines = list(dict.fromkeys(earlier + item["approachPolylines"]))
        merged[key] = {**item, "approachPolylines": polylines}
    return list(merged.values())


def list_exceeded_restrictions(network: RoadNetwork, bbox: Bbox, vehicle: Vehicle) -> list[Json]:
    """Return the posted limits in `bbox` that `vehicle` violates, heights first."""
    exceeded = {
        (item.kind, item.limit, *serialize_position(item.position).values()): item
        for item in network.find_posted_restrictions(bbox)
        if vehicle.violates(item)
    }
    ordered = sorted(exceeded.values(), key=lambda item: item.kind is not RestrictionKind.HEIGHT)
    return [
        serialize_restriction(item, item.position)
        | {"marginOnly": vehicle.violates_only_margin(item)}
        for item in ordered[:MAX_MAP_RESTRICTION_COUNT]
    ]
