"""A leg's warnings: details for the client to format, and sentences without figures."""

from collections.abc import Callable, Iterator
from itertools import groupby

from regions.geometry import compute_distance
from regions.restrictions import CLOSING_KINDS, Restriction
from routing.edges import Edge
from routing.engine import Json
from routing.path_search import PathSearch
from routing.paths import TracedPath
from routing.restriction_lists import get_entry_position, serialize_limit, serialize_position
from routing.route_enums import WarningKind
from routing.route_request import RoadType, Stop
from routing.u_turns import find_u_turn_edges

MAX_SILENT_STOP_OFFSET_M = 100

SENTENCES = {
    WarningKind.HAZARDOUS_PASS: "This route crosses a steep or winding mountain pass{road}.",
    WarningKind.UNPAVED: "Part of this route is unpaved{road}.",
    WarningKind.FERRY: "This route takes a ferry. Check that it carries your RV.",
    WarningKind.TRUCK_BAN: "Trucks are banned{road}. Check that the signs allow RVs.",
    WarningKind.TRUCK_WEIGHT: "Your RV is over the weight limit for trucks{road}.",
    WarningKind.HAZMAT: "Hazardous loads are banned{road}. Check the rules for propane.",
    WarningKind.UNKNOWN_LIMIT: "There may be an unposted size or weight limit{road}.",
    WarningKind.DESTINATION_ONLY: "Your RV is allowed{road} only to reach or leave your stop.",
    WarningKind.STARTS_ON_CLOSED_ROAD: "You start where your RV is not allowed{road}.",
    WarningKind.U_TURN: "This route needs a U-turn{road}. Check that there is room.",
    WarningKind.STOP_OFFSET: "The route does not reach one of your stops exactly.",
    WarningKind.TOLL: "Tolls cannot be avoided{road}.",
    WarningKind.HIGHWAY: "A highway cannot be avoided{road}.",
}
AVOIDABLE_EDGES: dict[RoadType, tuple[WarningKind, Callable[[Edge], bool]]] = {
    RoadType.TOLLS: (WarningKind.TOLL, lambda edge: edge.is_toll),
    RoadType.HIGHWAYS: (WarningKind.HIGHWAY, lambda edge: edge.is_motorway),
}


def format_warning(warning: Json) -> str:
    road = f" on {warning['roadName']}" if warning["roadName"] else " on an unnamed road"
    return SENTENCES[warning["kind"]].format(road=road)


def list_warnings(
    search: PathSearch, path: TracedPath, origin: Stop, destination: Stop
) -> list[Json]:
    warnings = [
        *iterate_restriction_warnings(search, path),
        *iterate_edge_warnings(search, path),
        *iterate_stop_warnings(path, origin, destination),
    ]
    return sorted(warnings, key=lambda warning: warning["startIndex"])


def create_warning(kind: WarningKind, path: TracedPath, start_index: int, end_index: int) -> Json:
    return {
        "kind": kind.value,
        "legIndex": 0,
        "startIndex": start_index,
        "endIndex": end_index,
        **serialize_position(path.coordinates[start_index]),
        "roadName": None,
        "distanceM": round(path.measure_span(start_index, end_index)),
        **serialize_limit(None),
    }


def get_warning_kind(restriction: Restriction) -> WarningKind:
    if restriction.kind not in CLOSING_KINDS:
        return WarningKind(restriction.kind.value)
    if restriction.is_destination_only:
        return WarningKind.DESTINATION_ONLY
    return WarningKind.STARTS_ON_CLOSED_ROAD


def iterate_restriction_warnings(search: PathSearch, path: TracedPath) -> Iterator[Json]:
    for crossing in path.select_crossings(search.vehicle.is_affected_by):
        restriction = crossing.restriction
        kind = get_warning_kind(restriction)
        yield {
            **create_warning(kind, path, crossing.start_index, crossing.end_index),
            **serialize_position(get_entry_position(path, crossing)),
            **serialize_limit(restriction),
            "roadName": restriction.road_name,
        }


def iterate_edge_warnings(search: PathSearch, path: TracedPath) -> Iterator[Json]:
    spans = [
        (WarningKind.U_TURN, edge, edge.start_index)
        for edge in find_u_turn_edges(path, search.options.heading_deg)
    ]
    for road_type, (kind, is_avoided) in AVOIDABLE_EDGES.items():
        if road_type in search.options.avoided_road_types:
            runs = [list(edges) for is_run, edges in groupby(path.edges, is_avoided) if is_run]
            spans += [(kind, edges[0], edges[-1].end_index) for edges in runs]
    for kind, first_edge, end_index in spans:
        warning = create_warning(kind, path, first_edge.start_index, end_index)
        yield {**warning, "roadName": first_edge.tags.get("name") or first_edge.tags.get("ref")}


def iterate_stop_warnings(path: TracedPath, origin: Stop, destination: Stop) -> Iterator[Json]:
    for stop, index in ((origin, 0), (destination, len(path.coordinates) - 1)):
        offset_m = compute_distance([stop.coordinate], [path.coordinates[index]])
        if offset_m > MAX_SILENT_STOP_OFFSET_M:
            yield {
                **create_warning(WarningKind.STOP_OFFSET, path, index, index),
                **serialize_position(stop.coordinate),
                "distanceM": round(offset_m),
            }
