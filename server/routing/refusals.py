"""Explains why a leg has no route."""

from dataclasses import replace

from routing.engine import build_location
from routing.errors import RouteError, RouteErrorCode
from routing.path_search import MAX_STOP_DISTANCE_M, PathSearch
from routing.paths import TracedPath
from routing.restriction_lists import list_avoided_restrictions
from routing.road_matching import find_roads_near
from routing.road_network import RoadNetwork
from routing.route_request import Stop

MAX_REACHABILITY_CHECK_COUNT = 3


def explain_missing_car_path(network: RoadNetwork, origin: Stop, destination: Stop) -> RouteError:
    for stop_index, stop in enumerate([origin, destination]):
        if not find_roads_near(network.store, stop.coordinate, MAX_STOP_DISTANCE_M):
            return RouteError(RouteErrorCode.OUTSIDE_COVERAGE, stop_index)
    return RouteError(RouteErrorCode.NO_SAFE_ROUTE, 1)


def find_last_reachable_index(search: PathSearch, car_path: TracedPath) -> int:
    """Return the start of the last closure of `car_path` that the vehicle can drive up to."""
    start_indexes = {item.start_index for item in car_path.select_crossings(search.is_closed)}
    first_index, *later_indexes = sorted(start_indexes)
    for index in reversed(later_indexes[-MAX_REACHABILITY_CHECK_COUNT:]):
        destination = {**build_location(car_path.coordinates[index]), "minimum_reachability": 0}
        approach_search = replace(search, destination=destination, search_count=0)
        if approach_search.find_legal_path(search.options.exclusions):
            return index
    return first_index


def create_route_error(
    code: RouteErrorCode, search: PathSearch, car_path: TracedPath, reachable_index: int = 0
) -> RouteError:
    """Name the closures of `car_path`. Those before `reachable_index` have a detour."""
    limiting = {
        item.restriction
        for item in car_path.crossings
        if item.end_index > reachable_index and search.is_closed(item.restriction)
    }
    not_limiting = [item for item in car_path.crossings if item.restriction not in limiting]
    return RouteError(code, 1, list_avoided_restrictions(search.vehicle, car_path, not_limiting))
