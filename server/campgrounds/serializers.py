from typing import Any

from django.utils import timezone
from rest_framework import serializers

from campgrounds.choices import Amenity, Discount, ParkType
from campgrounds.models import Campground, SourceRecord
from campgrounds.selectors import count_weeks_since
from core.fields import BoundingBoxField

MAX_PAGE_SIZE = 5000


def build_choice_list(choices: Any, **options: Any) -> serializers.ListField:
    return serializers.ListField(
        child=serializers.ChoiceField(choices.choices), max_length=len(choices), **options
    )


class CampgroundSerializer(serializers.Serializer[Campground]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    locality = serializers.CharField()
    types = build_choice_list(ParkType)
    discounts = build_choice_list(Discount)
    amenities = build_choice_list(Amenity)
    maxSiteLengthM = serializers.FloatField(source="max_site_length_m", allow_null=True)
    maxTrailerLengthM = serializers.FloatField(
        source="max_trailer_length_m",
        allow_null=True,
        help_text="0 where trailers are not allowed.",
    )
    avgRating = serializers.FloatField(source="avg_rating", allow_null=True)
    reviewCount = serializers.IntegerField(source="review_count")
    avgDownMbps = serializers.FloatField(source="avg_down_mbps", allow_null=True)
    thumbnailPath = serializers.CharField(source="thumbnail_path", allow_null=True)
    tabletWeeks = serializers.SerializerMethodField("get_weeks_since_update")
    dataChangedAt = serializers.DateTimeField(source="data_changed_at")
    updatedAt = serializers.DateTimeField(source="updated_at")

    def get_weeks_since_update(self, campground: Campground) -> int:
        return count_weeks_since(campground.data_changed_at, timezone.now())


class CampgroundSourceSerializer(serializers.ModelSerializer[SourceRecord]):
    class Meta:
        model = SourceRecord
        fields = ["source", "url"]


class CampgroundQuerySerializer(serializers.Serializer[None]):
    bbox = BoundingBoxField(required=False)
    q = serializers.CharField(required=False, allow_blank=True, max_length=100)
    cursor = serializers.UUIDField(required=False)
    limit = serializers.IntegerField(default=500, min_value=1, max_value=MAX_PAGE_SIZE)


class CampgroundPageSerializer(serializers.Serializer[None]):
    results = CampgroundSerializer(many=True)
    next = serializers.CharField(allow_null=True)


class ChangesQuerySerializer(serializers.Serializer[None]):
    updatedSince = serializers.DateTimeField(
        source="updated_since",
        required=False,
        help_text="The previous response's nextUpdatedSince, with its microseconds.",
    )
    limit = serializers.IntegerField(default=MAX_PAGE_SIZE, min_value=1, max_value=MAX_PAGE_SIZE)


class CampgroundChangesSerializer(serializers.Serializer[None]):
    results = CampgroundSerializer(many=True)
    deletedIds = serializers.ListField(child=serializers.UUIDField())
    nextUpdatedSince = serializers.DateTimeField(allow_null=True)
    hasMore = serializers.BooleanField()


class SavedCampgroundsSerializer(serializers.Serializer[None]):
    campgroundIds = serializers.ListField(child=serializers.UUIDField())
