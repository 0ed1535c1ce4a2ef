from rest_framework import serializers

from core.fields import BoundingBoxField
from traffic.models import MAX_ROAD_NAME_LENGTH, TrafficAlert, TrafficKind


class TrafficAlertSerializer(serializers.ModelSerializer[TrafficAlert]):
    """An alert as every client sees it. It never identifies the reporter."""

    class Meta:
        model = TrafficAlert
        fields = [
            "id",
            "kind",
            "source",
            "lat",
            "lng",
            "headingDeg",
            "polyline",
            "roadName",
            "delayS",
            "isConfirmed",
            "expiresAt",
        ]
        extra_kwargs = {
            "headingDeg": {"source": "heading_deg"},
            "polyline": {"read_only": True},
            "roadName": {"source": "road_name"},
            "delayS": {"source": "delay_s"},
            "isConfirmed": {"source": "is_confirmed"},
            "expiresAt": {"source": "expires_at"},
        }


class TrafficQuerySerializer(serializers.Serializer[None]):
    bbox = BoundingBoxField()


class TrafficReportSerializer(serializers.Serializer[None]):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(TrafficKind.choices)
    lat = serializers.FloatField(min_value=-90, max_value=90)
    lng = serializers.FloatField(min_value=-180, max_value=180)
    headingDeg = serializers.FloatField(
        source="heading_deg", min_value=0, max_value=360, allow_null=True, default=None
    )
    roadName = serializers.CharField(
        source="road_name", max_length=MAX_ROAD_NAME_LENGTH, allow_blank=True, default=""
    )


class TrafficVoteSerializer(serializers.Serializer[None]):
    isPresent = serializers.BooleanField(source="is_present")
