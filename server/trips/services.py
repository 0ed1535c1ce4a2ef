"""Saving and deleting trips."""

import uuid
from collections.abc import Mapping
from pathlib import PurePath
from typing import Any

from django.db import transaction
from rest_framework.exceptions import NotFound

from accounts.models import User
from core.errors import ApiError
from live.events import get_user_topic, publish_event
from routing.models import Route
from trips.gpx_import import ImportedTrip, normalize_text
from trips.limits import MAX_NAME_LENGTH
from trips.models import Trip, TripStop


@transaction.atomic
def save_trip(
    user: User, trip_id: uuid.UUID, base_version: int, content: Mapping[str, Any]
) -> tuple[Trip, bool]:
    """Create (base_version 0) or replace a trip. Return it, and whether it was created."""
    trips = Trip.objects.select_for_update()
    if base_version == 0:
        trip, is_created = trips.get_or_create(id=trip_id, defaults={"user": user, **content})
    else:
        trip, is_created = lock_trip(trip_id), False
    if trip.user_id != user.id:
        raise NotFound

    if not is_created:
        # Equal content is a retry whose first response was lost, not a conflict.
        if all(getattr(trip, field) == value for field, value in content.items()):
            return trip, False
        if trip.version != base_version:
            detail = f"version is {base_version}, but the stored trip has version {trip.version}."
            raise ApiError(409, "version_conflict", detail)
        for field, value in content.items():
            setattr(trip, field, value)
        trip.version += 1
        trip.save()

    publish_trip_changed(trip)
    return trip, is_created


def create_imported_trip(user: User, imported: ImportedTrip, file_name: str) -> Trip:
    stops = [
        TripStop(
            id=str(uuid.uuid4()),
            label=stop.label,
            lat=stop.lat,
            lng=stop.lng,
            campgroundId=None,
            nights=stop.nights,
        )
        for stop in imported.stops
    ]
    name = imported.name or normalize_text(PurePath(file_name).stem, MAX_NAME_LENGTH) or "GPX"
    trip, _ = save_trip(user, uuid.uuid4(), 0, {"name": name, "stops": stops})
    return trip


@transaction.atomic
def delete_trip(trip: Trip) -> None:
    lock_trip(trip.id)
    publish_event(get_user_topic(trip.user_id), {"type": "trip.deleted", "tripId": str(trip.id)})
    Route.objects.filter(user_id=trip.user_id, trip_id=trip.id).delete()
    trip.delete()


def lock_trip(trip_id: uuid.UUID) -> Trip:
    """Lock the row until the transaction ends. Raise a 404 if the trip does not exist."""
    trip = Trip.objects.select_for_update().filter(id=trip_id).first()
    if trip is None:
        raise NotFound
    return trip


def publish_trip_changed(trip: Trip) -> None:
    event = {"type": "trip.changed", "tripId": str(trip.id), "version": trip.version}
    publish_event(get_user_topic(trip.user_id), event)
