from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from core.region_directory import get_region_directory
from core.validation import validate_input
from routing import services
from routing.models import Route
from routing.request_serializers import (
    RestrictionQuerySerializer,
    RouteRequestSerializer,
    read_leg_options,
    read_vehicle,
)
from routing.restriction_lists import list_exceeded_restrictions
from routing.road_network import load_road_network
from routing.route_serializers import (
    RestrictionListSerializer,
    RouteErrorSerializer,
    RouteSerializer,
)


class CreatedRouteResponse(Response):
    """Deletes the user's expired routes once the response is sent, so that no driver waits."""

    def __init__(self, route: Route) -> None:
        super().__init__(services.serialize_route(route), status=201)
        self.user = route.user

    def close(self) -> None:
        try:
            services.delete_expired_routes(self.user)
        finally:
            super().close()


class RouteListView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        request=RouteRequestSerializer, responses={201: RouteSerializer, 422: RouteErrorSerializer}
    )
    def post(self, request: Request) -> Response:
        data = validate_input(RouteRequestSerializer, request.data)
        route = services.request_route(
            get_request_user(request),
            data["stops"],
            read_vehicle(data),
            read_leg_options(data),
            data.get("rvId"),
            data.get("tripId"),
        )
        return CreatedRouteResponse(route)


class RouteDetailView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(responses=RouteSerializer)
    def get(self, request: Request, route_id: UUID) -> Response:
        route = get_object_or_404(get_request_user(request).routes, pk=route_id)
        return Response(services.serialize_route(route))


class RestrictionListView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(parameters=[RestrictionQuerySerializer], responses=RestrictionListSerializer)
    def get(self, request: Request) -> Response:
        # A plain dictionary: in a QueryDict, an absent boolean would read as false.
        data = validate_input(RestrictionQuerySerializer, request.query_params.dict())
        network = load_road_network(get_region_directory())
        results = list_exceeded_restrictions(network, data["bbox"], read_vehicle(data))
        return Response({"results": results, "next": None})
