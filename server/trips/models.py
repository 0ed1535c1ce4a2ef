import uuid
from typing import TypedDict

from django.db import models

from accounts.models import User
from trips.limits import MAX_NAME_LENGTH


class TripStop(TypedDict):
    id: str
    label: str
    lat: float
    lng: float
    campgroundId: str | None
    nights: int


class Trip(models.Model):
    """A versioned document: every save replaces all of it, so `stops` is one JSON column."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="trips")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    stops = models.JSONField(default=list)
    # Not a foreign key: null, or the id of a deleted RV, selects the user's active RV.
    rv_id = models.UUIDField(null=True)
    start_date = models.DateField(null=True)
    daily_limit_s = models.PositiveIntegerField(null=True)
    daily_limit_m = models.PositiveIntegerField(null=True)
    version = models.PositiveIntegerField(default=1)
    created_at = models.DateTimeField(auto_now_add=True)
    updated_at = models.DateTimeField(auto_now=True)

    def __str__(self) -> str:
        return self.name


class CachedLeg(models.Model):
    """The outcome of routing between two positions: exactly one of `leg` and `failure` is set."""

    trip = models.ForeignKey(Trip, on_delete=models.CASCADE, related_name="cached_legs")
    cache_key = models.CharField(max_length=64)
    # The overrides that could matter to this outcome when it was computed.
    overrides_key = models.CharField(max_length=64, db_default="")
    leg = models.JSONField(null=True)
    failure = models.JSONField(null=True)
    used_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["trip", "cache_key"], name="unique_leg_per_trip")
        ]

    def __str__(self) -> str:
        return self.cache_key


class RoutePlan(models.Model):
    """A trip's latest routing result.

    `section_route_ids` has one Route for each run of consecutive routable legs. `summary` is set
    when the plan has no failure, and describes the trip while `stops_key` matches its stops.
    """

    trip = models.OneToOneField(Trip, on_delete=models.CASCADE, related_name="route_plan")
    cache_key = models.CharField(max_length=64)
    stops_key = models.CharField(max_length=64)
    section_route_ids = models.JSONField()
    summary = models.JSONField(null=True)

    def __str__(self) -> str:
        return self.cache_key
