from typing import Any

from drf_spectacular.utils import extend_schema_serializer
from rest_framework import serializers

from maps.places import Place, PlaceKind


class PlaceQuerySerializer(serializers.Serializer[None]):
    query = serializers.CharField(max_length=100)
    lat = serializers.FloatField(min_value=-90, max_value=90, required=False)
    lng = serializers.FloatField(min_value=-180, max_value=180, required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("lat" in attrs) != ("lng" in attrs):
            missing_field = "lng" if "lat" in attrs else "lat"
            raise serializers.ValidationError({missing_field: "lat and lng must be sent together."})
        return attrs


class PlaceSerializer(serializers.Serializer[Place]):
    name = serializers.CharField()
    kind = serializers.ChoiceField(PlaceKind.choices)
    area = serializers.CharField(allow_blank=True)
    lat = serializers.FloatField()
    lng = serializers.FloatField()


@extend_schema_serializer(many=False)
class PlaceListSerializer(serializers.Serializer[Any]):
    results = PlaceSerializer(many=True)
    next = serializers.CharField(allow_null=True)
