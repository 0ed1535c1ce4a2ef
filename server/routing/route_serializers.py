"""The schema of a route. Responses are built as plain JSON, and tested against this schema.

Every index is into the route's one decoded polyline.
"""

from typing import Any

from rest_framework import serializers

from routing.schema_enums import ENUM_NAMES
from vehicles.models import RvType


class JsonSerializer(serializers.Serializer[Any]):
    pass


class RestrictionSerializer(JsonSerializer):
    kind = serializers.ChoiceField(ENUM_NAMES["RestrictionKind"])
    limitM = serializers.FloatField(
        allow_null=True, help_text="Null on a height, width or length: unreadable, so closed."
    )
    limitKg = serializers.FloatField(allow_null=True)
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    roadName = serializers.CharField(allow_null=True)
    structure = serializers.ChoiceField(ENUM_NAMES["RoadStructure"])
    appliesTo = serializers.ChoiceField(ENUM_NAMES["VehicleClass"])
    destinationOnly = serializers.BooleanField(help_text="It is lifted to reach or leave a stop.")


class RouteRestrictionSerializer(RestrictionSerializer):
    shapeIndex = serializers.IntegerField()


class NearbyRestrictionSerializer(RestrictionSerializer):
    approachPolylines = serializers.ListField(
        child=serializers.CharField(),
        help_text="The road into the restriction, in travel order, for each direction.",
    )


class ExceededRestrictionSerializer(RestrictionSerializer):
    marginOnly = serializers.BooleanField(help_text="Only the 0.1 m height margin closes it.")


class AvoidedRestrictionSerializer(ExceededRestrictionSerializer):
    legIndex = serializers.IntegerField()


class RestrictionListSerializer(JsonSerializer):
    results = ExceededRestrictionSerializer(many=True)
    next = serializers.CharField(allow_null=True)


class LaneSerializer(JsonSerializer):
    directions = serializers.ListField(child=serializers.ChoiceField(ENUM_NAMES["LaneDirection"]))
    usable = serializers.BooleanField()
    activeDirection = serializers.ChoiceField(ENUM_NAMES["LaneDirection"], allow_null=True)


class ManeuverSerializer(JsonSerializer):
    type = serializers.ChoiceField(ENUM_NAMES["ManeuverType"])
    instruction = serializers.CharField()
    distanceM = serializers.FloatField(help_text="From this maneuver to the next.")
    durationS = serializers.FloatField()
    shapeIndex = serializers.IntegerField()
    roadName = serializers.CharField(allow_null=True)
    roadRefs = serializers.ListField(child=serializers.CharField())
    exitNumber = serializers.CharField(allow_null=True)
    toward = serializers.ListField(child=serializers.CharField())
    roundaboutExit = serializers.IntegerField(allow_null=True)
    lanes = serializers.ListField(child=serializers.CharField(), allow_null=True)
    laneDetails = LaneSerializer(many=True)


class RouteSpanSerializer(JsonSerializer):
    startIndex = serializers.IntegerField()
    endIndex = serializers.IntegerField()


class RouteLegSerializer(RouteSpanSerializer):
    distanceM = serializers.FloatField()
    durationS = serializers.FloatField()


class SpeedLimitSerializer(RouteSpanSerializer):
    speedKph = serializers.IntegerField()


class RouteWarningSerializer(RouteSpanSerializer):
    kind = serializers.ChoiceField(ENUM_NAMES["RouteWarningKind"])
    legIndex = serializers.IntegerField()
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    roadName = serializers.CharField(allow_null=True)
    distanceM = serializers.FloatField(
        help_text="The span's length. For stopOffset, the distance from the stop to the route."
    )
    limitM = serializers.FloatField(allow_null=True)
    limitKg = serializers.FloatField(allow_null=True)


class CarRouteSerializer(JsonSerializer):
    legIndex = serializers.IntegerField()
    polyline = serializers.CharField()
    distanceM = serializers.FloatField()
    durationS = serializers.FloatField()
    addedDurationS = serializers.FloatField(help_text="How much longer the RV's leg takes.")


class RouteStopSerializer(JsonSerializer):
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    label = serializers.CharField(allow_blank=True)  # type: ignore[assignment]


class RouteVehicleSerializer(JsonSerializer):
    heightM = serializers.FloatField()
    lengthM = serializers.FloatField()
    weightKg = serializers.FloatField()
    widthM = serializers.FloatField()
    type = serializers.ChoiceField(RvType.choices, allow_null=True)
    towing = serializers.BooleanField()
    carriesPropane = serializers.BooleanField()


class RouteSerializer(JsonSerializer):
    id = serializers.UUIDField()
    tripId = serializers.UUIDField(allow_null=True)
    rvId = serializers.UUIDField(allow_null=True)
    computedAt = serializers.DateTimeField()
    roadDataDate = serializers.DateField(allow_null=True, help_text="Null if unknown.")
    stops = RouteStopSerializer(many=True)
    vehicle = RouteVehicleSerializer()
    polyline = serializers.CharField(help_text="Precision 6.")
    distanceM = serializers.FloatField()
    durationS = serializers.FloatField()
    legs = RouteLegSerializer(many=True)
    maneuvers = ManeuverSerializer(many=True)
    speedLimits = SpeedLimitSerializer(many=True)
    tunnels = RouteSpanSerializer(many=True)
    warnings = serializers.ListField(child=serializers.CharField())
    warningDetails = RouteWarningSerializer(many=True)
    routeRestrictions = RouteRestrictionSerializer(many=True)
    nearbyRestrictions = NearbyRestrictionSerializer(many=True)
    avoidedRestrictions = AvoidedRestrictionSerializer(many=True)
    carRoutes = CarRouteSerializer(many=True)


class RouteErrorSerializer(JsonSerializer):
    code = serializers.ChoiceField(ENUM_NAMES["RouteErrorCode"])
    detail = serializers.CharField()
    stopIndex = serializers.IntegerField()
    limitingRestrictions = AvoidedRestrictionSerializer(many=True)
