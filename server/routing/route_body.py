"""Joins legs into the JSON of one route."""

from collections.abc import Sequence
from typing import Literal, get_args

from regions.geometry import Coordinate, decode_polyline, encode_polyline
from routing.engine import Json
from routing.legs import Leg
from routing.maneuvers import name_arrival
from routing.restriction_lists import merge_nearby_restrictions
from routing.route_enums import WarningKind
from routing.route_request import Stop
from routing.route_warnings import format_warning
from routing.vehicle import Vehicle

type IndexedList = Literal[
    "maneuvers",
    "speedLimits",
    "tunnels",
    "warningDetails",
    "routeRestrictions",
    "avoidedRestrictions",
    "carRoutes",
]
INDEXED_LISTS: tuple[IndexedList, ...] = get_args(IndexedList.__value__)
SHAPE_INDEX_KEYS = ("shapeIndex", "startIndex", "endIndex")


def build_route_body(stops: Sequence[Stop], vehicle: Vehicle, legs: Sequence[Leg]) -> Json:
    coordinates: list[Coordinate] = []
    leg_summaries = []
    lists: dict[str, list[Json]] = {name: [] for name in INDEXED_LISTS}
    for leg_index, (leg, destination) in enumerate(zip(legs, stops[1:], strict=True)):
        start_index = len(coordinates)
        coordinates += decode_polyline(leg["polyline"])
        leg_summaries.append(
            {
                "distanceM": leg["distanceM"],
                "durationS": leg["durationS"],
                "startIndex": start_index,
                "endIndex": len(coordinates) - 1,
            }
        )
        for name in INDEXED_LISTS:
            lists[name] += [shift_indexes(item, leg_index, start_index) for item in leg[name]]
        lists["maneuvers"][-1] = name_arrival(lists["maneuvers"][-1], destination.label)

    warnings = remove_repeated_stop_warnings(lists["warningDetails"])
    return {
        **lists,
        "roadDataDate": legs[0]["roadDataDate"],
        "stops": [{"lat": stop.lat, "lng": stop.lng, "label": stop.label} for stop in stops],
        "vehicle": serialize_vehicle(vehicle),
        "polyline": legs[0]["polyline"] if len(legs) == 1 else encode_polyline(coordinates),
        "distanceM": sum(leg["distanceM"] for leg in legs),
        "durationS": round(sum(leg["durationS"] for leg in legs), 1),
        "legs": leg_summaries,
        "warnings": list(dict.fromkeys(map(format_warning, warnings))),
        "warningDetails": warnings,
        "nearbyRestrictions": merge_nearby_restrictions(
            item for leg in legs for item in leg["nearbyRestrictions"]
        ),
    }


def shift_indexes(item: Json, leg_index: int, start_index: int) -> Json:
    shifted = item | {key: item[key] + start_index for key in SHAPE_INDEX_KEYS if key in item}
    return shifted | {"legIndex": leg_index} if "legIndex" in item else shifted


def remove_repeated_stop_warnings(warnings: list[Json]) -> list[Json]:
    """A stop between two legs is reported by both. Keep the first report."""
    unique: dict[object, Json] = {}
    for index, warning in enumerate(warnings):
        is_stop_offset = warning["kind"] == WarningKind.STOP_OFFSET
        unique.setdefault((warning["lat"], warning["lng"]) if is_stop_offset else index, warning)
    return list(unique.values())


def serialize_vehicle(vehicle: Vehicle) -> Json:
    return {
        "heightM": vehicle.height_m,
        "lengthM": vehicle.length_m,
        "weightKg": vehicle.weight_kg,
        "widthM": vehicle.width_m,
        "type": vehicle.type,
        "towing": vehicle.towing,
        "carriesPropane": vehicle.carries_propane,
    }
