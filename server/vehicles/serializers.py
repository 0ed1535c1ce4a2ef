from typing import Any

from rest_framework import serializers

from vehicles.models import TRAILER_TYPES, RvProfile

TOW_FIELDS = {"towLengthM": "tow_length_m", "towWeightKg": "tow_weight_kg"}


class RvProfileSerializer(serializers.ModelSerializer[RvProfile]):
    id = serializers.UUIDField(required=False)
    userId = serializers.UUIDField(source="user_id", read_only=True)

    class Meta:
        model = RvProfile
        fields = [
            "id",
            "userId",
            "name",
            "type",
            "heightM",
            "lengthM",
            "widthM",
            "weightKg",
            "towing",
            "towLengthM",
            "towWeightKg",
            "carriesPropane",
            "odometerKm",
        ]
        extra_kwargs = {
            "heightM": {"source": "height_m"},
            "lengthM": {"source": "length_m"},
            "widthM": {"source": "width_m"},
            "weightKg": {"source": "weight_kg"},
            "towLengthM": {"source": "tow_length_m"},
            "towWeightKg": {"source": "tow_weight_kg"},
            "carriesPropane": {"source": "carries_propane"},
            "odometerKm": {"source": "odometer_km"},
        }

    def get_resulting_value(self, attrs: dict[str, Any], attribute: str) -> Any:
        return attrs.get(attribute, getattr(self.instance, attribute, None))

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        is_trailer = self.get_resulting_value(attrs, "type") in TRAILER_TYPES
        if not is_trailer and not self.get_resulting_value(attrs, "towing"):
            return {**attrs, **dict.fromkeys(TOW_FIELDS.values())}
        errors = {
            field: "This field is required for a trailer and for an RV that tows."
            for field, attribute in TOW_FIELDS.items()
            if self.get_resulting_value(attrs, attribute) is None
        }
        if errors:
            raise serializers.ValidationError(errors)
        return attrs
