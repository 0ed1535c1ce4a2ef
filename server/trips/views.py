from datetime import timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.http import HttpResponse
from django.utils.decorators import method_decorator
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.generics import GenericAPIView, ListAPIView, RetrieveDestroyAPIView
from rest_framework.parsers import MultiPartParser
from rest_framework.permissions import BasePermission, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import get_request_user
from accounts.permissions import IsPro
from core.compression import compress_response
from core.rate_limits import RateLimit, enforce_rate_limit
from core.validation import validate_input
from routing.legs import Stop
from trips import serializers, services
from trips.detours import compute_detours
from trips.gpx_export import write_gpx_trip
from trips.gpx_import import read_gpx_trip
from trips.models import Trip
from trips.route_planning import plan_trip_route

GPX_MEDIA_TYPE = "application/gpx+xml"
ROUTING_RATE_LIMIT = RateLimit("trip-routing", 120, timedelta(minutes=1))
IMPORT_RATE_LIMIT = RateLimit("trip-import", 20, timedelta(minutes=1))


class OwnedTripView(GenericAPIView[Trip]):
    """Reading, routing, exporting and deleting stay available after Pro expires."""

    permission_classes: list[type[BasePermission]] = [IsAuthenticated]
    serializer_class = serializers.TripSerializer
    queryset = Trip.objects.none()
    lookup_field = "id"

    def get_queryset(self) -> QuerySet[Trip]:
        return get_request_user(self.request).trips.select_related("route_plan")


@method_decorator(compress_response, name="dispatch")
class TripListView(OwnedTripView, ListAPIView[Trip]):
    """The caller's trips, newest first."""


class TripDetailView(OwnedTripView, RetrieveDestroyAPIView[Trip]):
    def get_permissions(self) -> list[BasePermission]:
        return [IsPro() if self.request.method == "PUT" else IsAuthenticated()]

    @extend_schema(responses={200: serializers.TripSerializer, 201: serializers.TripSerializer})
    def put(self, request: Request, id: UUID) -> Response:  # noqa: A002
        """Create or replace a trip. A stale `version` gets 409 `version_conflict`."""
        content = validate_input(serializers.TripSerializer, request.data)
        base_version = content.pop("version")
        trip, is_created = services.save_trip(get_request_user(request), id, base_version, content)
        return Response(serializers.TripSerializer(trip).data, status=201 if is_created else 200)

    def perform_destroy(self, instance: Trip) -> None:
        services.delete_trip(instance)


@method_decorator(compress_response, name="dispatch")
class TripRouteView(OwnedTripView):
    @extend_schema(request=None, responses=serializers.TripRouteSerializer)
    def post(self, request: Request, **kwargs: object) -> Response:
        """Route the trip for its RV, computing only the legs that changed."""
        trip = self.get_object()
        enforce_rate_limit(ROUTING_RATE_LIMIT, trip.user_id)
        return Response(serializers.TripRouteSerializer(plan_trip_route(trip)).data)


class TripDetoursView(OwnedTripView):
    permission_classes = [IsPro]

    @extend_schema(
        request=serializers.DetourQuerySerializer, responses=serializers.DetourListSerializer
    )
    def post(self, request: Request, **kwargs: object) -> Response:
        """Measure the detour to each point. Points without a safe route are omitted."""
        trip = self.get_object()
        query = validate_input(serializers.DetourQuerySerializer, request.data)
        enforce_rate_limit(ROUTING_RATE_LIMIT, trip.user_id)
        detours = compute_detours(
            trip,
            Stop(**query["origin"]),
            Stop(**query["destination"]),
            [Stop(**point) for point in query["points"]],
        )
        return Response(serializers.DetourListSerializer({"results": detours}).data)


class TripGpxView(OwnedTripView):
    @extend_schema(responses={(200, GPX_MEDIA_TYPE): OpenApiTypes.STR})
    def get(self, request: Request, **kwargs: object) -> HttpResponse:
        """Export the stops as GPX 1.1."""
        trip = self.get_object()
        disposition = content_disposition_header(True, f"{trip.name}.gpx")
        return HttpResponse(
            write_gpx_trip(trip),
            content_type=f"{GPX_MEDIA_TYPE}; charset=utf-8",
            headers={"Content-Disposition": disposition},
        )


class TripImportView(OwnedTripView):
    permission_classes = [IsPro]
    parser_classes = [MultiPartParser]

    @extend_schema(
        request=serializers.GpxUploadSerializer, responses={201: serializers.GpxImportSerializer}
    )
    def post(self, request: Request) -> Response:
        """Create a trip from the stops of a GPX file."""
        user = get_request_user(request)
        enforce_rate_limit(IMPORT_RATE_LIMIT, user.id)
        file = validate_input(serializers.GpxUploadSerializer, request.data)["file"]
        imported = read_gpx_trip(file.read())
        result = {
            "trip": services.create_imported_trip(user, imported, file.name),
            "skippedWaypointCount": imported.skipped_waypoint_count,
        }
        return Response(serializers.GpxImportSerializer(result).data, status=201)
