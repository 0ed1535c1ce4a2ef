import uuid

from django.db import models

from accounts.models import User


class Route(models.Model):
    """A verified route. `body` is its JSON without the columns of this model."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="routes")
    # Not foreign keys: trips depends on routing, and `body` records the vehicle's figures.
    trip_id = models.UUIDField(null=True, db_index=True)
    rv_id = models.UUIDField(null=True)
    body = models.JSONField()
    computed_at = models.DateTimeField(auto_now_add=True)
    # Null for a trip's planned route, which lives as long as the trip uses it.
    expires_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [models.Index(fields=["user", "expires_at"])]

    def __str__(self) -> str:
        return str(self.id)


class OverrideKind(models.TextChoices):
    HEIGHT = "height"
    WIDTH = "width"
    LENGTH = "length"
    WEIGHT = "weight"
    HAZARDOUS_PASS = "hazardousPass"
    NOT_HAZARDOUS_PASS = "notHazardousPass"


class RestrictionOverride(models.Model):
    """A correction to the map data, on the road `road_name` within `radius_m` of a position.

    A radius of zero is one point. Rows are created and deleted, never updated: the routing
    revision depends on that.
    """

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    kind = models.CharField(max_length=20, choices=OverrideKind)
    limit_m = models.FloatField(null=True)
    limit_kg = models.FloatField(null=True)
    lat = models.FloatField()
    lng = models.FloatField()
    road_name = models.CharField(max_length=200, blank=True)
    radius_m = models.PositiveIntegerField(default=0)
    note = models.CharField(max_length=500, blank=True)
    source_url = models.URLField(max_length=500, blank=True)
    created_by = models.ForeignKey(User, on_delete=models.SET_NULL, null=True, related_name="+")
    created_at = models.DateTimeField(auto_now_add=True)

    def __str__(self) -> str:
        return f"{self.kind} on {self.road_name}"


class RestrictionReportKind(models.TextChoices):
    HEIGHT = "height"
    WEIGHT = "weight"


class RestrictionReportState(models.TextChoices):
    OPEN = "open"
    ACCEPTED = "accepted"
    DISMISSED = "dismissed"


class RestrictionReport(models.Model):
    """A driver's report of a limit. It changes no route until a moderator accepts it."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="restriction_reports")
    kind = models.CharField(max_length=10, choices=RestrictionReportKind)
    lat = models.FloatField()
    lng = models.FloatField()
    heading_deg = models.FloatField(null=True)
    road_name = models.CharField(max_length=200, blank=True)
    limit_m = models.FloatField(null=True)
    limit_kg = models.FloatField(null=True)
    note = models.CharField(max_length=500, blank=True)
    state = models.CharField(
        max_length=10, choices=RestrictionReportState, default=RestrictionReportState.OPEN
    )
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        indexes = [models.Index(fields=["state", "created_at"])]

    def __str__(self) -> str:
        return f"{self.kind} report {self.id}"
