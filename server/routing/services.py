from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime, timedelta
from itertools import pairwise
from uuid import UUID
from zlib import crc32

from django.utils import timezone

from accounts.models import User
from core.errors import ApiError
from core.rate_limits import RateLimit, enforce_rate_limit
from core.region_directory import get_region_directory
from routing.engine import Json
from routing.errors import RouteError
from routing.legs import Leg, route_leg
from routing.models import Route
from routing.road_network import SHIPPED_OVERRIDES_PATH, get_override_revision, load_road_network
from routing.route_body import build_route_body
from routing.route_request import LegOptions, Stop
from routing.vehicle import Vehicle

ROUTE_RATE_LIMIT = RateLimit("route", 120, timedelta(minutes=1))
ROUTE_RETENTION = timedelta(days=7)


def compute_leg(origin: Stop, destination: Stop, vehicle: Vehicle) -> Leg:
    """Return one verified leg, or raise `RouteError` or a 503."""
    return compute_legs([origin, destination], vehicle, LegOptions())[0]


def compute_legs(stops: Sequence[Stop], vehicle: Vehicle, options: LegOptions) -> list[Leg]:
    network = load_road_network(get_region_directory())
    legs = []
    for leg_index, (origin, destination) in enumerate(pairwise(stops)):
        # A leg may leave any later stop in either direction.
        leg_options = options if leg_index == 0 else replace(options, heading_deg=None)
        try:
            legs.append(route_leg(network, origin, destination, vehicle, leg_options))
        except RouteError as error:
            raise error.move_to_leg(leg_index) from error
    return legs


def create_route(
    user: User,
    stops: Sequence[Stop],
    vehicle: Vehicle,
    legs: Sequence[Leg],
    rv_id: UUID | None = None,
    trip_id: UUID | None = None,
    expires_at: datetime | None = None,
) -> Route:
    body = build_route_body(stops, vehicle, legs)
    return Route.objects.create(
        user=user, rv_id=rv_id, trip_id=trip_id, body=body, expires_at=expires_at
    )


def request_route(
    user: User,
    stops: Sequence[Stop],
    vehicle: Vehicle,
    options: LegOptions,
    rv_id: UUID | None,
    trip_id: UUID | None,
) -> Route:
    """Compute and store a route for one drive."""
    if len(stops) > 2 and not may_route_several_destinations(user, trip_id):
        raise ApiError(403, "pro_required", "A route with several destinations needs Pro.")
    enforce_rate_limit(ROUTE_RATE_LIMIT, user.id)
    legs = compute_legs(stops, vehicle, options)
    expires_at = timezone.now() + ROUTE_RETENTION
    return create_route(user, stops, vehicle, legs, rv_id, trip_id, expires_at)


def delete_expired_routes(user: User) -> None:
    user.routes.filter(expires_at__lt=timezone.now()).delete()


def may_route_several_destinations(user: User, trip_id: UUID | None) -> bool:
    """A member whose Pro has expired can still drive an existing trip."""
    if user.has_active_pro:
        return True
    return trip_id is not None and user.trips.filter(pk=trip_id).exists()


def serialize_route(route: Route) -> Json:
    return {
        "id": route.id,
        "tripId": route.trip_id,
        "rvId": route.rv_id,
        "computedAt": route.computed_at,
        **route.body,
    }


def get_routing_revision() -> str:
    """Return a value that changes with the road data and with every override."""
    shipped_checksum = crc32(SHIPPED_OVERRIDES_PATH.read_bytes())
    return f"{get_region_directory().name}/{shipped_checksum:x}/{get_override_revision()}"
