from dataclasses import fields
from itertools import pairwise
from typing import Any

from drf_spectacular.utils import extend_schema_serializer
from rest_framework import serializers

from core.fields import BoundingBox, BoundingBoxField
from regions.valhalla_tiles import MAX_LEG_DISTANCE_M
from routing.route_request import (
    Exclusion,
    LegOptions,
    RoadType,
    Stop,
    compute_great_circle_distance,
)
from routing.route_serializers import JsonSerializer
from routing.schema_enums import list_values
from routing.vehicle import Vehicle
from vehicles import limits
from vehicles.models import RvType

MAX_STOP_COUNT = 50
MAX_EXCLUDED_POINT_COUNT = 100
MAX_BBOX_SIDE_DEG = 2


def create_range_field(value_range: tuple[float, float], **options: Any) -> serializers.FloatField:
    return serializers.FloatField(min_value=value_range[0], max_value=value_range[1], **options)


def create_heading_field(**options: Any) -> serializers.FloatField:
    return create_range_field((0, 360), required=False, allow_null=True, **options)


class PositionSerializer(JsonSerializer):
    lat = create_range_field((-90, 90))
    lng = create_range_field((-180, 180))


class RoutePointSerializer(PositionSerializer):
    label = serializers.CharField(  # type: ignore[assignment]
        max_length=200, required=False, allow_blank=True
    )


class ExcludedPointSerializer(PositionSerializer):
    headingDeg = create_heading_field(help_text="Closes only this direction of the road.")


class VehicleSerializer(JsonSerializer):
    """The whole combination. An absent field takes the value that closes the most roads."""

    heightM = create_range_field(limits.HEIGHT_RANGE_M, source="height_m")
    lengthM = create_range_field(
        (limits.LENGTH_RANGE_M[0], limits.LENGTH_RANGE_M[1] + limits.TOW_LENGTH_RANGE_M[1]),
        source="length_m",
    )
    weightKg = create_range_field(
        (limits.WEIGHT_RANGE_KG[0], limits.WEIGHT_RANGE_KG[1] + limits.TOW_WEIGHT_RANGE_KG[1]),
        source="weight_kg",
    )
    widthM = create_range_field(limits.WIDTH_RANGE_M, source="width_m", required=False)
    type = serializers.ChoiceField(RvType.choices, required=False, allow_null=True)
    towing = serializers.BooleanField(required=False)
    carriesPropane = serializers.BooleanField(source="carries_propane", required=False)


def read_vehicle(data: dict[str, Any]) -> Vehicle:
    names = {field.name for field in fields(Vehicle)}
    return Vehicle(**{name: value for name, value in data.items() if name in names})


@extend_schema_serializer(component_name="Route")
class RouteRequestSerializer(VehicleSerializer):
    stops = serializers.ListField(
        child=RoutePointSerializer(),
        min_length=2,
        max_length=MAX_STOP_COUNT,
        help_text="The origin, then each destination.",
    )
    headingDeg = create_heading_field()
    avoidRoadTypes = serializers.ListField(
        child=serializers.ChoiceField(list_values(RoadType)),
        max_length=len(RoadType),
        required=False,
    )
    excludedPoints = serializers.ListField(
        child=ExcludedPointSerializer(), max_length=MAX_EXCLUDED_POINT_COUNT, required=False
    )
    rvId = serializers.UUIDField(required=False, allow_null=True)
    tripId = serializers.UUIDField(required=False, allow_null=True)

    def validate_stops(self, values: list[dict[str, Any]]) -> list[Stop]:
        stops = [Stop(**value) for value in values]
        for index, (origin, destination) in enumerate(pairwise(stops)):
            if compute_great_circle_distance(origin, destination) > MAX_LEG_DISTANCE_M:
                message = f"Stops {index} and {index + 1} are more than 5,000 km apart."
                raise serializers.ValidationError(message)
        return stops


def read_leg_options(data: dict[str, Any]) -> LegOptions:
    return LegOptions(
        heading_deg=data.get("headingDeg"),
        avoided_road_types=frozenset(map(RoadType, data.get("avoidRoadTypes", []))),
        exclusions=tuple(
            Exclusion((point["lng"], point["lat"]), point.get("headingDeg"))
            for point in data.get("excludedPoints", [])
        ),
    )


class RestrictionQuerySerializer(VehicleSerializer):
    bbox = BoundingBoxField()

    def validate_bbox(self, bbox: BoundingBox) -> BoundingBox:
        sides = (bbox.east - bbox.west, bbox.north - bbox.south)
        if not all(0 <= side <= MAX_BBOX_SIDE_DEG for side in sides):
            raise serializers.ValidationError(
                f"A side may span {MAX_BBOX_SIDE_DEG} degrees at most."
            )
        return bbox
