from collections.abc import Mapping
from typing import Any

from rest_framework import serializers

from core.region_directory import get_region_directory
from routing.models import (
    OverrideKind,
    RestrictionOverride,
    RestrictionReportKind,
    RestrictionReportState,
)
from routing.request_serializers import create_heading_field, create_range_field
from routing.road_network import match_override
from routing.route_serializers import JsonSerializer

LIMIT_RANGE_M = (0.5, 40)
MAX_CLEARANCE_M = 10
LIMIT_RANGE_KG = (100, 100_000)
MAX_RADIUS_M = 50_000
PASS_KINDS = {OverrideKind.HAZARDOUS_PASS, OverrideKind.NOT_HAZARDOUS_PASS}
LIMIT_FIELDS = {"limit_m": "limitM", "limit_kg": "limitKg"}


def get_limit_attribute(kind: str) -> str | None:
    if kind in PASS_KINDS:
        return None
    return "limit_kg" if kind == OverrideKind.WEIGHT else "limit_m"


def validate_limit(kind: str, values: Mapping[str, Any], is_required: bool) -> None:
    """Check that `values` has only the limit, in metres or in kilograms, that `kind` takes."""
    for attribute, field in LIMIT_FIELDS.items():
        is_expected = attribute == get_limit_attribute(kind)
        if values.get(attribute) is not None and not is_expected:
            raise serializers.ValidationError({field: f"Kind {kind} does not take this field."})
        if values.get(attribute) is None and is_expected and is_required:
            raise serializers.ValidationError({field: f"Kind {kind} requires this field."})
    is_clearance = kind in {OverrideKind.HEIGHT, OverrideKind.WIDTH}
    if is_clearance and (values.get("limit_m") or 0) > MAX_CLEARANCE_M:
        raise serializers.ValidationError({"limitM": f"At most {MAX_CLEARANCE_M} metres."})


class LimitSerializer(JsonSerializer):
    limitM = create_range_field(LIMIT_RANGE_M, source="limit_m", required=False, allow_null=True)
    limitKg = create_range_field(LIMIT_RANGE_KG, source="limit_kg", required=False, allow_null=True)


class LocatedLimitSerializer(LimitSerializer):
    lat = create_range_field((-90, 90))
    lng = create_range_field((-180, 180))
    roadName = serializers.CharField(
        source="road_name", max_length=200, required=False, allow_blank=True
    )
    note = serializers.CharField(max_length=500, required=False, allow_blank=True)
    createdAt = serializers.DateTimeField(source="created_at", read_only=True)


class RestrictionOverrideSerializer(LocatedLimitSerializer):
    id = serializers.UUIDField(read_only=True)
    kind = serializers.ChoiceField(OverrideKind.choices)
    radiusM = serializers.IntegerField(
        source="radius_m",
        min_value=0,
        max_value=MAX_RADIUS_M,
        required=False,
        help_text="The override covers the named road within this distance. 0 is one point.",
    )
    sourceUrl = serializers.URLField(
        source="source_url", max_length=500, required=False, allow_blank=True
    )
    isMatched = serializers.SerializerMethodField(
        "is_matched", help_text="False if the current road data has no such road there."
    )

    def is_matched(self, override: RestrictionOverride) -> bool:
        return bool(match_override(get_region_directory(), override))

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        validate_limit(attrs["kind"], attrs, is_required=True)
        if attrs["kind"] in PASS_KINDS and not attrs.get("radius_m"):
            raise serializers.ValidationError({"radiusM": "A pass needs a radius above zero."})
        return attrs


class RestrictionReportSerializer(LocatedLimitSerializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(RestrictionReportKind.choices)
    headingDeg = create_heading_field(source="heading_deg")
    state = serializers.ChoiceField(RestrictionReportState.choices, read_only=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        validate_limit(attrs["kind"], attrs, is_required=False)
        return attrs


class RestrictionReportUpdateSerializer(LimitSerializer):
    kind = serializers.ChoiceField(RestrictionReportKind.choices, required=False)
    roadName = serializers.CharField(
        source="road_name", max_length=200, required=False, allow_blank=True
    )
    note = serializers.CharField(max_length=500, required=False, allow_blank=True)


class RestrictionReportAcceptanceSerializer(LimitSerializer):
    """Corrections to the report. An absent field takes the report's value."""

    lat = create_range_field((-90, 90), required=False)
    lng = create_range_field((-180, 180), required=False)
