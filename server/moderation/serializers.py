"""What RVers send to the moderators."""

from django.core.validators import URLValidator
from rest_framework import serializers

from campgrounds.choices import Amenity, Discount, ParkType
from campgrounds.facts import MAX_SITE_LENGTH_M, MIN_SITE_LENGTH_M
from campgrounds.serializers import build_choice_list
from moderation.models import (
    Flag,
    FlagState,
    FlagTargetType,
    SubmissionState,
    Suggestion,
    VerificationRequest,
)


class FlagSerializer(serializers.Serializer[Flag]):
    id = serializers.UUIDField()
    targetType = serializers.ChoiceField(FlagTargetType.choices, source="target_type")
    targetId = serializers.UUIDField(source="target_id")
    reason = serializers.CharField(max_length=500)
    state = serializers.ChoiceField(FlagState.choices, read_only=True)


class SubmissionSerializer[Row](serializers.Serializer[Row]):
    id = serializers.UUIDField()
    state = serializers.ChoiceField(SubmissionState.choices, read_only=True)
    createdAt = serializers.DateTimeField(source="created_at", read_only=True)


class VerificationSerializer(SubmissionSerializer[VerificationRequest]):
    message = serializers.CharField(min_length=10, max_length=1000)


class ProposedFactsSerializer(SubmissionSerializer[Suggestion]):
    discounts = build_choice_list(Discount, required=False)
    amenities = build_choice_list(Amenity, required=False)
    maxSiteLengthM = serializers.FloatField(
        source="max_site_length_m",
        min_value=MIN_SITE_LENGTH_M,
        max_value=MAX_SITE_LENGTH_M,
        required=False,
        allow_null=True,
    )
    note = serializers.CharField(max_length=1000, required=False, allow_blank=True)


class SuggestionSerializer(ProposedFactsSerializer):
    name = serializers.CharField(min_length=2, max_length=120)
    lat = serializers.FloatField(min_value=-90, max_value=90)
    lng = serializers.FloatField(min_value=-180, max_value=180)
    types = build_choice_list(ParkType, required=False)
    phone = serializers.CharField(max_length=40, required=False, allow_blank=True)
    website = serializers.CharField(
        max_length=300,
        required=False,
        allow_blank=True,
        validators=[URLValidator(schemes=["http", "https"])],
    )


class CorrectionSerializer(ProposedFactsSerializer):
    campgroundId = serializers.UUIDField(source="campground_id")
    isClosed = serializers.BooleanField(source="is_closed", required=False)
