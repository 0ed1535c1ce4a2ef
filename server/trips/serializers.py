import re
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from routing.route_serializers import AvoidedRestrictionSerializer, RouteSerializer
from routing.schema_enums import ENUM_NAMES
from routing.services import serialize_route
from trips import limits
from trips.cache_keys import compute_stops_key
from trips.models import RoutePlan, Trip, TripStop
from trips.route_planning import TripRoute

CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\ufffe\uffff]")


def reject_control_characters(text: str) -> None:
    """XML cannot represent most of them, so such a name could not be exported."""
    if CONTROL_CHARACTER_PATTERN.search(text):
        raise serializers.ValidationError("Control characters are not allowed.")


class TripPositionSerializer(serializers.Serializer[Any]):
    lat = serializers.FloatField(min_value=-90, max_value=90)
    lng = serializers.FloatField(min_value=-180, max_value=180)


class TripStopSerializer(TripPositionSerializer):
    id = serializers.UUIDField()
    order = serializers.IntegerField(read_only=True)
    label = serializers.CharField(  # type: ignore[assignment]
        max_length=limits.MAX_LABEL_LENGTH, validators=[reject_control_characters]
    )
    campgroundId = serializers.UUIDField(allow_null=True, default=None)
    nights = serializers.IntegerField(min_value=0, max_value=limits.MAX_NIGHTS, default=0)


class TripRouteSummarySerializer(serializers.Serializer[Any]):
    distanceM = serializers.FloatField()
    durationS = serializers.FloatField()
    outline = TripPositionSerializer(many=True, help_text="The route, simplified for a thumbnail.")


class TripSerializer(serializers.Serializer[Trip]):
    id = serializers.UUIDField(read_only=True)
    userId = serializers.UUIDField(source="user_id", read_only=True)
    version = serializers.IntegerField(
        min_value=0, help_text="In a request, the version that was edited; 0 creates the trip."
    )
    name = serializers.CharField(
        max_length=limits.MAX_NAME_LENGTH, validators=[reject_control_characters]
    )
    stops = serializers.ListField(child=TripStopSerializer(), max_length=limits.MAX_STOP_COUNT)
    rvId = serializers.UUIDField(
        source="rv_id", allow_null=True, default=None, help_text="null selects the active RV."
    )
    startDate = serializers.DateField(source="start_date", allow_null=True, default=None)
    dailyLimitS = serializers.IntegerField(
        source="daily_limit_s",
        min_value=limits.DAILY_LIMIT_RANGE_S[0],
        max_value=limits.DAILY_LIMIT_RANGE_S[1],
        allow_null=True,
        default=None,
    )
    dailyLimitM = serializers.IntegerField(
        source="daily_limit_m",
        min_value=limits.DAILY_LIMIT_RANGE_M[0],
        max_value=limits.DAILY_LIMIT_RANGE_M[1],
        allow_null=True,
        default=None,
    )
    routeId = serializers.SerializerMethodField("get_route_id")
    routeSummary = serializers.SerializerMethodField("get_route_summary")
    updatedAt = serializers.DateTimeField(source="updated_at", read_only=True)

    @extend_schema_field(serializers.UUIDField(allow_null=True))
    def get_route_id(self, trip: Trip) -> str | None:
        summary = get_current_summary(trip)
        return summary["routeId"] if summary else None

    @extend_schema_field(TripRouteSummarySerializer(allow_null=True))
    def get_route_summary(self, trip: Trip) -> dict[str, Any] | None:
        summary = get_current_summary(trip)
        # The stored JSON has this shape already, and a nested serializer would cost 1 ms a trip.
        return summary and {key: summary[key] for key in ("distanceM", "durationS", "outline")}

    def validate_stops(self, stops: list[dict[str, Any]]) -> list[TripStop]:
        if len({stop["id"] for stop in stops}) < len(stops):
            raise serializers.ValidationError("Each stop needs a unique id.")
        return [
            TripStop(
                id=str(stop["id"]),
                label=stop["label"],
                lat=stop["lat"],
                lng=stop["lng"],
                campgroundId=str(stop["campgroundId"]) if stop["campgroundId"] else None,
                nights=stop["nights"],
            )
            for stop in stops
        ]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["daily_limit_s"] and attrs["daily_limit_m"]:
            raise serializers.ValidationError("Set dailyLimitS or dailyLimitM, not both.")
        return attrs

    def to_representation(self, instance: Trip) -> dict[str, Any]:
        data = super().to_representation(instance)
        data["stops"] = [{**stop, "order": order} for order, stop in enumerate(data["stops"])]
        return data


def get_current_summary(trip: Trip) -> dict[str, Any] | None:
    plan: RoutePlan | None = getattr(trip, "route_plan", None)
    return plan.summary if plan and plan.stops_key == compute_stops_key(trip) else None


class LegFailureSerializer(serializers.Serializer[Any]):
    origin = TripPositionSerializer()
    destination = TripPositionSerializer()
    code = serializers.ChoiceField(ENUM_NAMES["RouteErrorCode"])
    stopIndex = serializers.IntegerField(help_text="The stop at fault: 0 is the leg's origin.")
    limitingRestrictions = AvoidedRestrictionSerializer(many=True)


class TripRouteSerializer(serializers.Serializer[TripRoute]):
    rvId = serializers.UUIDField(source="rv.id")
    sections = serializers.SerializerMethodField(
        help_text="One route for each run of consecutive routable legs, in travel order."
    )
    failures = LegFailureSerializer(many=True)
    computedLegCount = serializers.IntegerField(
        source="computed_leg_count", help_text="The number of legs that were not cached."
    )

    @extend_schema_field(RouteSerializer(many=True))
    def get_sections(self, trip_route: TripRoute) -> list[dict[str, Any]]:
        return [serialize_route(section) for section in trip_route.sections]


class DetourQuerySerializer(serializers.Serializer[Any]):
    origin = TripPositionSerializer()
    destination = TripPositionSerializer()
    points = serializers.ListField(
        child=TripPositionSerializer(), min_length=1, max_length=limits.MAX_DETOUR_POINT_COUNT
    )


class DetourSerializer(serializers.Serializer[Any]):
    pointIndex = serializers.IntegerField(source="point_index")
    arrivalDistanceM = serializers.FloatField(source="arrival_distance_m")
    arrivalDurationS = serializers.FloatField(source="arrival_duration_s")
    addedDistanceM = serializers.FloatField(source="added_distance_m")
    addedDurationS = serializers.FloatField(source="added_duration_s")


class DetourListSerializer(serializers.Serializer[Any]):
    results = DetourSerializer(many=True)


class GpxUploadSerializer(serializers.Serializer[Any]):
    file = serializers.FileField(allow_empty_file=True)


class GpxImportSerializer(serializers.Serializer[Any]):
    trip = TripSerializer()
    skippedWaypointCount = serializers.IntegerField(
        help_text="The number of waypoints that are not on the file's route."
    )
