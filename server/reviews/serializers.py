from typing import Any

from rest_framework import serializers

from campgrounds.choices import Amenity
from campgrounds.serializers import (
    CampgroundSerializer,
    CampgroundSourceSerializer,
    build_choice_list,
)
from reviews.models import Carrier, ContentStatus, Photo, Review, Tip, TipCategory

MAX_DOWN_MBPS = 2000


def build_optional_score() -> serializers.IntegerField:
    return serializers.IntegerField(min_value=1, max_value=5, required=False, allow_null=True)


class PhotoSerializer(serializers.Serializer[Photo]):
    id = serializers.UUIDField()
    path = serializers.CharField(help_text="Relative to the API's address.")
    thumbnailPath = serializers.CharField(source="thumbnail_path")
    width = serializers.IntegerField()
    height = serializers.IntegerField()


class PhotoUploadSerializer(serializers.Serializer[None]):
    id = serializers.UUIDField()
    file = serializers.FileField()


class ContributionSerializer[Row](serializers.Serializer[Row]):
    id = serializers.UUIDField()
    campgroundId = serializers.UUIDField(source="campground_id")
    userId = serializers.UUIDField(source="user_id", read_only=True, allow_null=True)
    authorName = serializers.CharField(source="author_name", read_only=True, allow_null=True)
    status = serializers.ChoiceField(ContentStatus.choices, read_only=True)
    createdAt = serializers.DateTimeField(source="created_at", read_only=True)


class ReviewSerializer(ContributionSerializer[Review]):
    overall = serializers.IntegerField(min_value=1, max_value=5)
    sewer = build_optional_score()
    water = build_optional_score()
    spacing = build_optional_score()
    downMbps = serializers.FloatField(
        source="down_mbps", min_value=0, max_value=MAX_DOWN_MBPS, required=False, allow_null=True
    )
    carrier = serializers.ChoiceField(Carrier.choices, required=False, allow_null=True)
    towParking = serializers.BooleanField(source="tow_parking", required=False, allow_null=True)
    text = serializers.CharField(min_length=20, max_length=2000)
    isSuperseded = serializers.BooleanField(source="is_superseded", read_only=True)
    photos = PhotoSerializer(many=True, read_only=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs.get("down_mbps") is not None and not attrs.get("carrier"):
            raise serializers.ValidationError({"carrier": "Required when downMbps is given."})
        return attrs


class TipSerializer(ContributionSerializer[Tip]):
    category = serializers.ChoiceField(TipCategory.choices)
    text = serializers.CharField(min_length=5, max_length=500)


class ScoreSummarySerializer(serializers.Serializer[None]):
    average = serializers.FloatField(allow_null=True)
    count = serializers.IntegerField()


class CampgroundScoresSerializer(serializers.Serializer[None]):
    overall = ScoreSummarySerializer()
    sewer = ScoreSummarySerializer()
    water = ScoreSummarySerializer()
    spacing = ScoreSummarySerializer()


class TowParkingSummarySerializer(serializers.Serializer[None]):
    yesCount = serializers.IntegerField(source="yes_count")
    noCount = serializers.IntegerField(source="no_count")


class CarrierSpeedSerializer(serializers.Serializer[None]):
    carrier = serializers.ChoiceField(Carrier.choices)
    medianDownMbps = serializers.FloatField(source="median_down_mbps")
    reportCount = serializers.IntegerField(source="report_count")


class CampgroundDetailSerializer(CampgroundSerializer):
    """Serializes a campground that reviews.details has given its `feedback` attribute."""

    description = serializers.CharField()
    address = serializers.CharField()
    phone = serializers.CharField()
    website = serializers.CharField()
    siteCount = serializers.IntegerField(source="site_count", allow_null=True)
    absentAmenities = build_choice_list(Amenity, source="absent_amenities")
    sources = CampgroundSourceSerializer(source="feedback.sources", many=True)
    scores = CampgroundScoresSerializer(source="feedback.scores")
    ratingCounts = serializers.ListField(
        source="feedback.rating_counts", child=serializers.IntegerField()
    )
    towParking = TowParkingSummarySerializer(source="feedback.tow_parking")
    carrierSpeeds = CarrierSpeedSerializer(source="feedback.carrier_speeds", many=True)
    photos = PhotoSerializer(source="feedback.photos", many=True)
    reviews = ReviewSerializer(source="feedback.reviews", many=True)
    hasMoreReviews = serializers.BooleanField(source="feedback.has_more_reviews")
    tips = TipSerializer(source="feedback.tips", many=True)
    hasMoreTips = serializers.BooleanField(source="feedback.has_more_tips")
    nextReviewAllowedAt = serializers.DateTimeField(allow_null=True)
