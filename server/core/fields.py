from typing import Any, NamedTuple

from rest_framework import serializers


class BoundingBox(NamedTuple):
    west: float
    south: float
    east: float
    north: float


class BoundingBoxField(serializers.CharField):
    """A `west,south,east,north` query parameter. West above east crosses the antimeridian."""

    def __init__(self, **options: Any) -> None:
        super().__init__(help_text="west,south,east,north in degrees", **options)

    def run_validation(self, data: Any = serializers.empty) -> BoundingBox:
        text = super().run_validation(data)
        try:
            box = BoundingBox(*map(float, text.split(",")))
        except (TypeError, ValueError):
            raise serializers.ValidationError("Expected west,south,east,north.") from None
        if not (abs(box.west) <= 180 and abs(box.east) <= 180):
            raise serializers.ValidationError("Longitudes must be between -180 and 180.")
        if not -90 <= box.south <= box.north <= 90:
            raise serializers.ValidationError("Latitudes must be between -90 and 90, south first.")
        return box
