from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.shortcuts import get_object_or_404
from django.utils import timezone

from core.background import dispatch_task
from core.errors import ApiError
from core.region_directory import get_region_directory
from offline_packs.contents import PackContents
from offline_packs.models import OfflinePack, OfflinePackState
from offline_packs.pack_format import FORMAT_VERSION, MAX_PACK_SIZE_BYTES
from offline_packs.tasks import build_pack
from routing.models import Route
from trips.models import Trip
from trips.route_planning import get_complete_route
from trips.services import lock_trip

# An older pack is rebuilt, so that a new download has recent reviews and tips.
MAX_REUSED_PACK_AGE = timedelta(days=1)
BUILD_TIMEOUT = timedelta(minutes=30)


@dataclass(frozen=True)
class PackEstimate:
    route_id: UUID
    bbox: list[float]
    size_bytes: int


def estimate_trip_pack(trip: Trip) -> PackEstimate:
    """Every visit to a downloaded trip asks, so an existing pack answers without a new estimate."""
    route = get_complete_route(trip)
    pack = OfflinePack.objects.filter(route=route, state=OfflinePackState.READY).first()
    return PackEstimate(route.id, pack.bbox, pack.size_bytes) if pack else estimate_pack(route)


def estimate_pack(route: Route) -> PackEstimate:
    """Raise a 422 `pack_too_large` if the estimate exceeds the limit."""
    contents = PackContents(route, get_region_directory())
    size_bytes = contents.estimate_size()
    if size_bytes > MAX_PACK_SIZE_BYTES:
        detail = f"The pack needs {size_bytes} bytes; the limit is {MAX_PACK_SIZE_BYTES}."
        sizes = {"sizeBytes": size_bytes, "maxSizeBytes": MAX_PACK_SIZE_BYTES}
        raise ApiError(422, "pack_too_large", f"{detail} Split the trip.", sizes)
    return PackEstimate(route.id, contents.bbox, size_bytes)


def request_pack(trip: Trip) -> OfflinePack:
    """Return a pack for the trip's current route, and queue its build unless one is usable."""
    route = get_complete_route(trip)
    if pack := _find_usable_pack(trip, route):
        return pack
    estimate = estimate_pack(route)
    with transaction.atomic():
        # The lock makes concurrent requests from two devices share one build.
        lock_trip(trip.id)
        # An edit may have replaced the route since. After a 404, the app asks again.
        get_object_or_404(Route.objects.only("id"), id=route.id)
        if pack := _find_usable_pack(trip, route):
            return pack
        pack = OfflinePack.objects.create(
            trip=trip, route=route, bbox=estimate.bbox, size_bytes=estimate.size_bytes
        )
        dispatch_task(build_pack, str(pack.id))
    return pack


def _find_usable_pack(trip: Trip, route: Route) -> OfflinePack | None:
    now = timezone.now()
    is_building = Q(state=OfflinePackState.QUEUED, created_at__gt=now - BUILD_TIMEOUT)
    is_recent = Q(
        state=OfflinePackState.READY,
        created_at__gt=now - MAX_REUSED_PACK_AGE,
        manifest__formatVersion=FORMAT_VERSION,
    )
    return OfflinePack.objects.filter(is_building | is_recent, trip=trip, route=route).first()
