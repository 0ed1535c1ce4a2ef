"""Routes the legs of one trip, computing only those that are not stored."""

from collections.abc import Sequence

from django.db import transaction
from django.utils import timezone

from core.errors import ApiError
from core.region_directory import get_region_directory
from routing.errors import RouteError
from routing.legs import Stop
from routing.services import compute_leg
from routing.vehicle import Vehicle
from trips.cache_keys import compute_cache_key
from trips.limits import MAX_STOP_COUNT
from trips.models import CachedLeg, Trip
from trips.override_scope import load_override_index
from trips.services import lock_trip
from vehicles.models import RvProfile

# Legs outlive the edit that removed them, so that undo and an accepted detour need no search.
MAX_CACHED_LEG_COUNT = 2 * MAX_STOP_COUNT


def get_trip_rv(trip: Trip) -> RvProfile:
    rvs = {rv.id: rv for rv in trip.user.rvs.all()}
    for rv_id in (trip.rv_id, trip.user.active_rv_id):
        if rv_id in rvs:
            return rvs[rv_id]
    raise ApiError(422, "rv_required", "The trip has no RV, and the user has no active RV.")


def resolve_legs(
    trip: Trip, vehicle: Vehicle, stop_pairs: Sequence[tuple[Stop, Stop]]
) -> tuple[list[CachedLeg], int]:
    """Return one outcome per (origin, destination), and the number that had to be computed.

    A change of RV or road data invalidates every leg, and an override only the legs near it.
    """
    # Loaded before any search, so that a leg is never marked with an override that it has not seen.
    override_index = load_override_index()
    region_version = get_region_directory().name
    keys = [
        compute_cache_key(
            region_version, vehicle, origin.lat, origin.lng, destination.lat, destination.lng
        )
        for origin, destination in stop_pairs
    ]
    outcomes = {
        cached.cache_key: cached
        for cached in trip.cached_legs.filter(cache_key__in=keys)
        if cached.overrides_key == override_index.compute_overrides_key(cached.leg)
    }
    computed = []
    for key, (origin, destination) in zip(keys, stop_pairs, strict=True):
        if key not in outcomes:
            outcome = outcomes[key] = _compute_outcome(trip, key, origin, destination, vehicle)
            outcome.overrides_key = override_index.compute_overrides_key(outcome.leg)
            computed.append(outcome)
    if computed:
        _store_legs(trip, computed, keys)
    return [outcomes[key] for key in keys], len(computed)


def _compute_outcome(
    trip: Trip, cache_key: str, origin: Stop, destination: Stop, vehicle: Vehicle
) -> CachedLeg:
    outcome = CachedLeg(trip=trip, cache_key=cache_key, used_at=timezone.now())
    try:
        outcome.leg = compute_leg(origin, destination, vehicle)
    except RouteError as error:
        outcome.failure = {
            "code": error.code,
            "limitingRestrictions": error.limiting_restrictions,
            "stopIndex": error.stop_index,
        }
    return outcome


@transaction.atomic
def _store_legs(trip: Trip, computed: list[CachedLeg], used_keys: list[str]) -> None:
    lock_trip(trip.id)
    CachedLeg.objects.bulk_create(
        computed,
        update_conflicts=True,
        unique_fields=["trip", "cache_key"],
        update_fields=["overrides_key", "leg", "failure"],
    )
    trip.cached_legs.filter(cache_key__in=used_keys).update(used_at=timezone.now())
    evicted = trip.cached_legs.order_by("-used_at")[MAX_CACHED_LEG_COUNT:]
    trip.cached_legs.filter(id__in=evicted.values("id")).delete()
