from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from core.pagination import ResultsPagination
from core.validation import validate_input
from traffic import services
from traffic.models import TrafficAlert
from traffic.serializers import (
    TrafficAlertSerializer,
    TrafficQuerySerializer,
    TrafficReportSerializer,
    TrafficVoteSerializer,
)


class TrafficPagination(ResultsPagination):
    page_size = 500
    ordering = "id"


@extend_schema_view(get=extend_schema(parameters=[TrafficQuerySerializer]))
class TrafficListView(ListAPIView[TrafficAlert]):
    permission_classes = [IsAuthenticated]
    serializer_class = TrafficAlertSerializer
    pagination_class = TrafficPagination
    queryset = TrafficAlert.objects.none()

    def get_queryset(self) -> QuerySet[TrafficAlert]:
        query = validate_input(TrafficQuerySerializer, self.request.query_params)
        return services.find_active_alerts(query["bbox"])

    @extend_schema(request=TrafficReportSerializer, responses={201: TrafficAlertSerializer})
    def post(self, request: Request) -> Response:
        report = services.TrafficReport(**validate_input(TrafficReportSerializer, request.data))
        alert = services.report_alert(get_request_user(request), report)
        return Response(TrafficAlertSerializer(alert).data, status.HTTP_201_CREATED)


class TrafficReportView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(responses={204: None})
    def delete(self, request: Request, **kwargs: UUID) -> Response:
        """Withdraw the caller's report of this alert."""
        services.withdraw_report(get_request_user(request), kwargs["id"])
        return Response(status=status.HTTP_204_NO_CONTENT)


class TrafficVoteView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(request=TrafficVoteSerializer, responses={204: None})
    def put(self, request: Request, **kwargs: UUID) -> Response:
        vote = validate_input(TrafficVoteSerializer, request.data)
        services.vote_on_alert(get_request_user(request), kwargs["id"], vote["is_present"])
        return Response(status=status.HTTP_204_NO_CONTENT)
