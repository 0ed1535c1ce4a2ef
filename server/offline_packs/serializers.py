from typing import Any

from rest_framework import serializers

from offline_packs.models import OfflinePack, OfflinePackState
from offline_packs.pack_format import PackSectionName
from offline_packs.services import PackEstimate


def create_bbox_field() -> serializers.ListField:
    return serializers.ListField(child=serializers.FloatField(), min_length=4, max_length=4)


class PackTripSerializer(serializers.Serializer[None]):
    tripId = serializers.UUIDField(source="trip_id")


class PackEstimateSerializer(serializers.Serializer[PackEstimate]):
    routeId = serializers.UUIDField(source="route_id")
    bbox = create_bbox_field()
    sizeBytes = serializers.IntegerField(source="size_bytes")


class PackSectionSerializer(serializers.Serializer[Any]):
    name = serializers.ChoiceField(PackSectionName.choices)
    offset = serializers.IntegerField()
    length = serializers.IntegerField()
    chunkHashes = serializers.ListField(
        child=serializers.CharField(), help_text="The SHA-256 of each chunk, in hexadecimal."
    )


class PackManifestSerializer(serializers.Serializer[Any]):
    formatVersion = serializers.IntegerField()
    chunkSizeBytes = serializers.IntegerField()
    sections = PackSectionSerializer(many=True)


class OfflinePackSerializer(serializers.Serializer[OfflinePack]):
    id = serializers.UUIDField()
    tripId = serializers.UUIDField(source="trip_id")
    routeId = serializers.UUIDField(source="route_id")
    state = serializers.ChoiceField(OfflinePackState.choices)
    bbox = create_bbox_field()
    sizeBytes = serializers.IntegerField(source="size_bytes")
    manifest = PackManifestSerializer(allow_null=True)
