"""Computes one verified leg. docs/routing.md describes the steps."""

from collections.abc import Callable
from dataclasses import replace
from itertools import groupby
from typing import TypedDict

from regions.geometry import Coordinate
from regions.valhalla_tiles import MAX_LEG_DISTANCE_M
from routing.detours import apply_preferences
from routing.edges import Edge
from routing.engine import Json, build_location
from routing.errors import RouteErrorCode
from routing.maneuvers import build_maneuvers
from routing.path_search import PathSearch, build_stop_location
from routing.paths import TracedPath
from routing.refusals import create_route_error, explain_missing_car_path, find_last_reachable_index
from routing.restriction_lists import (
    list_avoided_restrictions,
    list_nearby_restrictions,
    list_route_restrictions,
)
from routing.road_matching import find_roads_near, is_along_heading, snap_to_road
from routing.road_network import RoadNetwork
from routing.route_request import LegOptions, Stop, compute_great_circle_distance
from routing.route_warnings import list_warnings
from routing.safe_exit import find_exit_paths, join_paths
from routing.vehicle import Vehicle

__all__ = ["Leg", "Stop", "route_leg"]

GPS_ERROR_M = 15


class Leg(TypedDict):
    """The fields of a route that belong to one leg, with indexes into the leg's own polyline."""

    polyline: str
    distanceM: float
    durationS: float
    roadDataDate: str | None
    maneuvers: list[Json]
    speedLimits: list[Json]
    tunnels: list[Json]
    warningDetails: list[Json]
    routeRestrictions: list[Json]
    nearbyRestrictions: list[Json]
    avoidedRestrictions: list[Json]
    carRoutes: list[Json]


def route_leg(
    network: RoadNetwork, origin: Stop, destination: Stop, vehicle: Vehicle, options: LegOptions
) -> Leg:
    if compute_great_circle_distance(origin, destination) > MAX_LEG_DISTANCE_M:
        raise explain_missing_car_path(network, origin, destination)
    origin_coordinate = locate_driver(network, origin.coordinate, options.heading_deg)
    with network.region.engine_pool.acquire_engine() as engine:
        search = PathSearch(
            engine,
            network,
            vehicle,
            options,
            build_stop_location(origin_coordinate, options.heading_deg),
            build_stop_location(destination.coordinate),
        )
        car_path = search.find_car_path()
        if car_path is None:
            raise explain_missing_car_path(network, origin, destination)
        search.pin_stops(car_path)
        path = find_vehicle_path(search, car_path)
    return build_leg(search, path, car_path, origin, destination)


def locate_driver(
    network: RoadNetwork, position: Coordinate, heading_deg: float | None
) -> Coordinate:
    """Prefer a road that fits the heading. Valhalla would take the nearest, even an underpass."""
    if heading_deg is not None:
        for road in find_roads_near(network.store, position, GPS_ERROR_M):
            if is_along_heading(road, position, heading_deg):
                return snap_to_road(road, position)
    return position


def find_vehicle_path(search: PathSearch, car_path: TracedPath) -> TracedPath:
    if not car_path.select_crossings(search.is_closed):
        return apply_preferences(search, car_path)
    if search.is_on_closed_road(car_path.coordinates[0]):
        return find_path_from_closed_road(search, car_path)
    path = find_preferred_path(search, car_path)
    if path is None:
        reachable_index = find_last_reachable_index(search, car_path)
        raise create_route_error(RouteErrorCode.NO_SAFE_ROUTE, search, car_path, reachable_index)
    return path


def find_preferred_path(search: PathSearch, car_path: TracedPath) -> TracedPath | None:
    if search.is_on_closed_road(car_path.coordinates[-1]):
        return None
    path = search.find_legal_path(search.options.exclusions)
    return apply_preferences(search, path) if path else None


def find_path_from_closed_road(search: PathSearch, car_path: TracedPath) -> TracedPath:
    exit_paths = find_exit_paths(search, car_path)
    if not exit_paths:
        raise create_route_error(RouteErrorCode.NO_SAFE_EXIT, search, car_path)
    for exit_path in exit_paths:
        onward_search = replace(
            search,
            origin={**build_location(exit_path.coordinates[-1]), "minimum_reachability": 0},
            options=replace(search.options, heading_deg=None),
        )
        if onward_path := find_preferred_path(onward_search, car_path):
            return join_paths(search, exit_path, onward_path)
    raise create_route_error(RouteErrorCode.NO_SAFE_ROUTE, search, car_path)


def build_leg(
    search: PathSearch, path: TracedPath, car_path: TracedPath, origin: Stop, destination: Stop
) -> Leg:
    network = search.network
    avoided_restrictions = list_avoided_restrictions(search.vehicle, car_path, path.crossings)
    car_route = {
        "legIndex": 0,
        "polyline": car_path.polyline,
        "distanceM": car_path.distance_m,
        "durationS": car_path.duration_s,
        "addedDurationS": round(max(path.duration_s - car_path.duration_s, 0), 1),
    }
    speed_limits = list_spans(path.edges, lambda edge: edge.speed_limit_kph)
    return {
        "polyline": path.polyline,
        "distanceM": path.distance_m,
        "durationS": path.duration_s,
        "roadDataDate": network.region.data_date,
        "maneuvers": build_maneuvers(path),
        "speedLimits": [{**span, "speedKph": speed_kph} for span, speed_kph in speed_limits],
        "tunnels": [span for span, _ in list_spans(path.edges, lambda edge: edge.is_tunnel)],
        "warningDetails": list_warnings(search, path, origin, destination),
        "routeRestrictions": list_route_restrictions(path),
        "nearbyRestrictions": list_nearby_restrictions(network, path),
        "avoidedRestrictions": avoided_restrictions,
        "carRoutes": [car_route] if avoided_restrictions else [],
    }


def list_spans[Value](
    edges: list[Edge], get_value: Callable[[Edge], Value]
) -> list[tuple[Json, Value]]:
    """Return each run of edges that share a truthy value, with that value."""
    runs = [(list(run), value) for value, run in groupby(edges, get_value) if value]
    return [
        ({"startIndex": run[0].start_index, "endIndex": run[-1].end_index}, value)
        for run, value in runs
    ]
