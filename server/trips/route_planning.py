"""Joins a trip's legs into routes. A leg without a safe route splits the trip into sections."""

from dataclasses import dataclass
from datetime import datetime
from itertools import groupby, pairwise
from typing import Any

from django.db import transaction
from django.utils import timezone
from shapely import LineString

from core.errors import ApiError
from regions.geometry import decode_polyline
from routing.legs import Stop
from routing.models import Route
from routing.services import ROUTE_RETENTION, create_route
from routing.vehicle import Vehicle
from trips.cache_keys import compute_cache_key, compute_stops_key
from trips.leg_cache import get_trip_rv, resolve_legs
from trips.models import CachedLeg, RoutePlan, Trip
from trips.services import lock_trip, publish_trip_changed
from vehicles.models import RvProfile

# The outline deviates from the route by at most this fraction of the route's extent.
OUTLINE_TOLERANCE_RATIO = 1 / 200


@dataclass(frozen=True)
class TripRoute:
    rv: RvProfile
    sections: list[Route]
    failures: list[dict[str, Any]]
    computed_leg_count: int


def plan_trip_route(trip: Trip) -> TripRoute:
    """Route the trip for its RV. Section ids are stable until a routing input changes."""
    rv = get_trip_rv(trip)
    vehicle = Vehicle.from_rv_profile(rv)
    stops = [Stop(stop["lat"], stop["lng"], stop["label"]) for stop in trip.stops]
    if len(stops) < 2:
        return TripRoute(rv, sections=[], failures=[], computed_leg_count=0)

    outcomes, computed_leg_count = resolve_legs(trip, vehicle, list(pairwise(stops)))
    failures = [
        {"origin": stops[index], "destination": stops[index + 1], **outcome.failure}
        for index, outcome in enumerate(outcomes)
        if outcome.failure
    ]
    sections = _get_or_create_sections(trip, rv, vehicle, stops, outcomes)
    return TripRoute(rv, sections, failures, computed_leg_count)


def get_complete_route(trip: Trip) -> Route:
    """Return the current route through all stops, or raise a 422."""
    trip_route = plan_trip_route(trip)
    if trip_route.failures or not trip_route.sections:
        detail = "The trip has fewer than 2 stops, or a leg without a safe route."
        raise ApiError(422, "trip_route_incomplete", detail)
    return trip_route.sections[0]


@transaction.atomic
def _get_or_create_sections(
    trip: Trip, rv: RvProfile, vehicle: Vehicle, stops: list[Stop], outcomes: list[CachedLeg]
) -> list[Route]:
    current_trip = lock_trip(trip.id)
    stops_key = compute_stops_key(trip)
    if stops_key != compute_stops_key(current_trip):
        # The trip was edited during the search. Its newer plan, and that plan's packs, must stay.
        expires_at = timezone.now() + ROUTE_RETENTION
        return _create_sections(trip, rv, vehicle, stops, outcomes, expires_at)

    leg_keys = [(outcome.cache_key, outcome.overrides_key) for outcome in outcomes]
    cache_key = compute_cache_key(stops_key, rv.id, stops, leg_keys)

    plan = RoutePlan.objects.filter(trip=trip).first()
    if plan:
        stored_routes = Route.objects.filter(id__in=plan.section_route_ids)
        if plan.cache_key == cache_key:
            return sorted(stored_routes, key=lambda r: plan.section_route_ids.index(str(r.id)))
        stored_routes.delete()

    sections = _create_sections(trip, rv, vehicle, stops, outcomes)
    is_complete = not any(outcome.failure for outcome in outcomes)
    RoutePlan.objects.update_or_create(
        trip=trip,
        defaults={
            "cache_key": cache_key,
            "stops_key": stops_key,
            "section_route_ids": [str(section.id) for section in sections],
            "summary": _summarize_route(sections[0]) if is_complete else None,
        },
    )
    publish_trip_changed(current_trip)
    return sections


def _create_sections(
    trip: Trip,
    rv: RvProfile,
    vehicle: Vehicle,
    stops: list[Stop],
    outcomes: list[CachedLeg],
    expires_at: datetime | None = None,
) -> list[Route]:
    sections = []
    for is_routable, run in groupby(range(len(outcomes)), lambda i: not outcomes[i].failure):
        if is_routable:
            indexes = list(run)
            section_stops = stops[indexes[0] : indexes[-1] + 2]
            legs: list[Any] = [outcomes[index].leg for index in indexes]
            sections.append(
                create_route(trip.user, section_stops, vehicle, legs, rv.id, trip.id, expires_at)
            )
    return sections


def _summarize_route(route: Route) -> dict[str, Any]:
    line = LineString(decode_polyline(route.body["polyline"]))
    west, south, east, north = line.bounds
    tolerance = max(east - west, north - south) * OUTLINE_TOLERANCE_RATIO
    # Preserving topology would keep nearly every vertex of a road that the trip drives twice.
    outline = line.simplify(tolerance, preserve_topology=False)
    return {
        "routeId": str(route.id),
        "distanceM": route.body["distanceM"],
        "durationS": route.body["durationS"],
        "outline": [{"lat": lat, "lng": lng} for lng, lat in outline.coords],
    }
