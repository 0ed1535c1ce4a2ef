import uuid
from typing import Any

from django.conf import settings
from django.db import models
from django.utils import timezone

from campgrounds.models import Campground

SCORE_FIELDS = ("overall", "sewer", "water", "spacing")


class ContentStatus(models.TextChoices):
    VISIBLE = "visible"
    HIDDEN = "hidden"


class Carrier(models.TextChoices):
    VERIZON = "verizon"
    ATT = "att"
    T_MOBILE = "tMobile"
    STARLINK = "starlink"
    PARK_WIFI = "parkWifi"
    OTHER = "other"


class TipCategory(models.TextChoices):
    DO = "do"
    EAT = "eat"
    OTHER = "other"


class Contribution(models.Model):
    """Text about a campground that outlives its author's account."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    campground = models.ForeignKey(Campground, models.CASCADE, related_name="%(class)ss")
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+")
    text = models.TextField()
    status = models.TextField(choices=ContentStatus, default=ContentStatus.VISIBLE)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return f"{self._meta.model_name} {self.id}"

    @property
    def author_name(self) -> str | None:
        return self.user.display_name if self.user else None


class Review(Contribution):
    # Shared by one author's reviews of one park. It keeps the older ones out of the averages
    # after the account is deleted, and links nothing across parks.
    series_id = models.UUIDField(default=uuid.uuid4)
    is_superseded = models.BooleanField(default=False)
    overall = models.PositiveSmallIntegerField()
    sewer = models.PositiveSmallIntegerField(null=True)
    water = models.PositiveSmallIntegerField(null=True)
    spacing = models.PositiveSmallIntegerField(null=True)
    down_mbps = models.FloatField(null=True)
    carrier = models.TextField(choices=Carrier, null=True)  # noqa: DJ001 (optional enum)
    tow_parking = models.BooleanField(null=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q((f"{name}__range", (1, 5))), name=f"review_{name}_range"
            )
            for name in SCORE_FIELDS
        ]


class Tip(Contribution):
    category = models.TextField(choices=TipCategory)


def build_photo_name(photo: Any, file_name: str) -> str:
    return f"photos/{photo.id}-{file_name}"


class Photo(models.Model):
    """A review's photo. `upload` is never served, and is deleted once `image` exists."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    review = models.ForeignKey(Review, models.CASCADE, related_name="photos")
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    upload = models.FileField(upload_to=build_photo_name, blank=True)
    image = models.FileField(upload_to=build_photo_name, blank=True)
    thumbnail = models.FileField(upload_to=build_photo_name, blank=True)
    width = models.PositiveIntegerField()
    height = models.PositiveIntegerField()
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"photo {self.id}"

    @property
    def path(self) -> str:
        return f"/photos/{self.id}"

    @property
    def thumbnail_path(self) -> str:
        return f"{self.path}/thumbnail"
