import uuid

from django.conf import settings
from django.db import models
from django.utils import timezone

MAX_ROAD_NAME_LENGTH = 200


class TrafficKind(models.TextChoices):
    JAM = "jam"
    CLOSURE = "closure"
    INCIDENT = "incident"


class TrafficSource(models.TextChoices):
    DRIVER = "driver"
    MODERATOR = "moderator"
    WORK_ZONE = "workZone"


class TrafficAlertQuerySet(models.QuerySet["TrafficAlert"]):
    def filter_active(self) -> "TrafficAlertQuerySet":
        now = timezone.now()
        return self.filter(starts_at__lte=now, expires_at__gt=now)


class TrafficAlert(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    kind = models.CharField(max_length=16, choices=TrafficKind)
    source = models.CharField(max_length=16, choices=TrafficSource)
    lat = models.FloatField()
    lng = models.FloatField()
    heading_deg = models.FloatField(null=True, help_text="Null applies to both directions.")
    polyline = models.TextField(
        blank=True,
        default="",
        db_default="",
        help_text="The line of a work zone, with precision 6. Empty for an alert at one point.",
    )
    # The bounding box of `polyline`.
    west = models.FloatField(null=True)
    south = models.FloatField(null=True)
    east = models.FloatField(null=True)
    north = models.FloatField(null=True)
    road_name = models.CharField(max_length=MAX_ROAD_NAME_LENGTH, blank=True)
    delay_s = models.PositiveIntegerField()
    is_confirmed = models.BooleanField(
        default=False, help_text="Only a confirmed closure reroutes drivers."
    )
    starts_at = models.DateTimeField(default=timezone.now)
    expires_at = models.DateTimeField(db_index=True)
    publisher = models.TextField(blank=True, help_text="The WZDx feed of a work zone.")
    reporter = models.ForeignKey(
        settings.AUTH_USER_MODEL, null=True, on_delete=models.SET_NULL, related_name="+"
    )

    objects = TrafficAlertQuerySet.as_manager()

    class Meta:
        indexes = [models.Index(fields=["lat", "lng"]), models.Index(fields=["south", "west"])]

    def __str__(self) -> str:
        return f"{self.kind} at {self.lat},{self.lng}"


class TrafficVote(models.Model):
    alert = models.ForeignKey(TrafficAlert, on_delete=models.CASCADE, related_name="votes")
    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+")
    is_present = models.BooleanField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["alert", "user"], name="one_traffic_vote_per_user")
        ]

    def __str__(self) -> str:
        return f"{'confirm' if self.is_present else 'clear'} {self.alert_id}"
