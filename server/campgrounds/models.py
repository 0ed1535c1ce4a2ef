import uuid

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.db import models

from campgrounds.choices import Amenity, Discount, ParkType, SourceName


class Campground(models.Model):
    """A directory entry. Write it only through `campgrounds.services`, which stamps updated_at."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    # Rows are never deleted: an unlisted row is the tombstone that the delta sync reports.
    is_listed = models.BooleanField(default=True)

    # Merged from the source records.
    name = models.TextField()
    lat = models.FloatField()
    lng = models.FloatField()
    locality = models.TextField(blank=True)
    address = models.TextField(blank=True)
    description = models.TextField(blank=True)
    phone = models.TextField(blank=True)
    website = models.TextField(blank=True)
    types = ArrayField(models.TextField(choices=ParkType), default=list)
    discounts = ArrayField(models.TextField(choices=Discount), default=list)
    amenities = ArrayField(models.TextField(choices=Amenity), default=list)
    absent_amenities = ArrayField(models.TextField(choices=Amenity), default=list)
    site_count = models.PositiveIntegerField(null=True)
    max_site_length_m = models.FloatField(null=True)
    max_trailer_length_m = models.FloatField(null=True)
    data_changed_at = models.DateTimeField()

    # Derived from the reviews.
    avg_rating = models.FloatField(null=True)
    review_count = models.PositiveIntegerField(default=0)
    avg_down_mbps = models.FloatField(null=True)
    thumbnail_path = models.TextField(null=True)  # noqa: DJ001 (null in the API without a photo)

    # Strictly increasing in commit order, so it is the position of the delta sync.
    updated_at = models.DateTimeField(unique=True)

    # The table also has the generated column summary_members; see campgrounds.summaries.

    class Meta:
        indexes = [models.Index(fields=["lat", "lng"], name="campground_position")]

    def __str__(self) -> str:
        return self.name


class SourceRecord(models.Model):
    """One source's CampgroundFacts about a park."""

    campground = models.ForeignKey(Campground, models.CASCADE, related_name="source_records")
    source = models.TextField(choices=SourceName)
    external_id = models.TextField()
    url = models.TextField(blank=True)
    facts = models.JSONField()
    # Set when the source no longer describes an open RV park. The link stays for its return.
    is_withdrawn = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["source", "external_id"], name="unique_source_record")
        ]

    def __str__(self) -> str:
        return f"{self.source}:{self.external_id}"


class SavedCampground(models.Model):
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    campground = models.ForeignKey(Campground, models.CASCADE, related_name="+")
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "campground"], name="unique_saved_campground")
        ]

    def __str__(self) -> str:
        return f"{self.user_id} saved {self.campground_id}"
