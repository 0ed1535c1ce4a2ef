"""What moderators see and decide."""

from base64 import b64encode
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from accounts.models import User
from campgrounds.choices import Amenity, Discount, ParkType
from campgrounds.serializers import CampgroundSerializer, build_choice_list
from moderation.models import (
    CaseDecision,
    CaseState,
    FlagState,
    FlagTargetType,
    ModerationCase,
    SubmissionDecision,
    Suggestion,
)
from moderation.serializers import SubmissionSerializer, VerificationSerializer
from reviews.models import ContentStatus
from support.models import TicketState
from support.serializers import TicketSerializer


class SenderSerializer(serializers.Serializer[User]):
    displayName = serializers.CharField(source="display_name")
    email = serializers.EmailField()
    createdAt = serializers.DateTimeField(source="created_at")


class ModerationCountsSerializer(serializers.Serializer[dict[str, int]]):
    cases = serializers.IntegerField()
    verifications = serializers.IntegerField()
    suggestions = serializers.IntegerField()
    tickets = serializers.IntegerField()
    reports = serializers.IntegerField()


class CaseQuerySerializer(serializers.Serializer[None]):
    state = serializers.ChoiceField(CaseState.choices, default=CaseState.OPEN.value)


class ModerationCaseSerializer(serializers.Serializer[ModerationCase]):
    id = serializers.UUIDField()
    state = serializers.ChoiceField(CaseState.choices)
    targetType = serializers.ChoiceField(FlagTargetType.choices, source="target_type")
    targetId = serializers.UUIDField(source="content.id")
    status = serializers.ChoiceField(ContentStatus.choices, source="content.status")
    campgroundId = serializers.UUIDField(source="content.campground_id")
    campgroundName = serializers.CharField(source="content.campground.name")
    authorName = serializers.CharField(source="content.author_name", allow_null=True)
    text = serializers.CharField(source="content.text")
    overall = serializers.IntegerField(source="review.overall", allow_null=True)
    thumbnailUris = serializers.SerializerMethodField("get_thumbnail_uris")
    reasons = serializers.SerializerMethodField()
    createdAt = serializers.DateTimeField(source="created_at")

    def get_thumbnail_uris(self, case: ModerationCase) -> list[str]:
        """Data URIs, because the photo endpoint serves nothing of a hidden review."""
        uris = []
        for photo in case.review.photos.all() if case.review else []:
            with photo.thumbnail.open("rb") as file:
                uris.append(f"data:image/jpeg;base64,{b64encode(file.read()).decode()}")
        return uris

    def get_reasons(self, case: ModerationCase) -> list[str]:
        """The open flags of an open case, and every flag of a decided one."""
        is_decided = case.state != CaseState.OPEN
        flags = case.flags.all()
        return [flag.reason for flag in flags if is_decided or flag.state == FlagState.OPEN]


class CaseVerdictSerializer(serializers.Serializer[None]):
    decision = serializers.ChoiceField(CaseDecision.choices)


class SubmissionVerdictSerializer(serializers.Serializer[None]):
    decision = serializers.ChoiceField(SubmissionDecision.choices)


class PendingVerificationSerializer(VerificationSerializer):
    sender = SenderSerializer(source="user")


def build_statement_list(choices: Any, facts_key: str, is_present: bool) -> serializers.ListField:
    """A list of the names that `facts[facts_key]` maps to `is_present`."""

    @extend_schema_field(build_choice_list(choices))
    class StatementListField(serializers.ListField):
        def to_representation(self, data: Any) -> list[str]:
            return [name for name in choices.values if data.get(name) is is_present]

    return StatementListField(source=f"facts.{facts_key}")


class PendingSuggestionSerializer(SubmissionSerializer[Suggestion]):
    sender = SenderSerializer(source="user")
    campground = CampgroundSerializer(allow_null=True, help_text="Null for a new park.")
    nearbyParkName = serializers.CharField(
        source="nearby_park_name",
        allow_null=True,
        help_text="A listed park that a new one may duplicate.",
    )
    note = serializers.CharField()
    name = serializers.CharField(source="facts.name")
    lat = serializers.FloatField(source="facts.lat", allow_null=True)
    lng = serializers.FloatField(source="facts.lng", allow_null=True)
    phone = serializers.CharField(source="facts.phone")
    website = serializers.CharField(source="facts.website")
    types = build_choice_list(ParkType, source="facts.types")
    maxSiteLengthM = serializers.FloatField(source="facts.max_site_length_m", allow_null=True)
    isClosed = serializers.BooleanField(source="facts.is_closed")
    addedAmenities = build_statement_list(Amenity, "amenities", is_present=True)
    removedAmenities = build_statement_list(Amenity, "amenities", is_present=False)
    addedDiscounts = build_statement_list(Discount, "discounts", is_present=True)
    removedDiscounts = build_statement_list(Discount, "discounts", is_present=False)


class TicketQuerySerializer(serializers.Serializer[None]):
    state = serializers.ChoiceField(TicketState.choices, default=TicketState.OPEN.value)


class ReceivedTicketSerializer(TicketSerializer):
    sender = SenderSerializer(source="user")


class TicketReplySerializer(serializers.Serializer[None]):
    reply = serializers.CharField(max_length=4000)
