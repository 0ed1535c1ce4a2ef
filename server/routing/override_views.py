from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import generics
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.permissions import IsModerator
from core.pagination import ResultsPagination
from core.validation import validate_input
from routing import override_services
from routing.models import RestrictionOverride, RestrictionReport, RestrictionReportState
from routing.override_serializers import (
    RestrictionOverrideSerializer,
    RestrictionReportAcceptanceSerializer,
    RestrictionReportSerializer,
    RestrictionReportUpdateSerializer,
)


class OverrideListView(generics.ListCreateAPIView[RestrictionOverride]):
    permission_classes = [IsModerator]
    serializer_class = RestrictionOverrideSerializer
    queryset = RestrictionOverride.objects.all()

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        moderator = get_request_user(self.request)
        serializer.instance = override_services.create_override(
            moderator, serializer.validated_data
        )


class OverrideDetailView(generics.DestroyAPIView[RestrictionOverride]):
    permission_classes = [IsModerator]
    serializer_class = RestrictionOverrideSerializer
    queryset = RestrictionOverride.objects.all()


class ReportListView(generics.ListCreateAPIView[RestrictionReport]):
    permission_classes = [IsAuthenticated]
    serializer_class = RestrictionReportSerializer
    queryset = RestrictionReport.objects.none()

    def get_queryset(self) -> QuerySet[RestrictionReport]:
        return get_request_user(self.request).restriction_reports.all()

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        user = get_request_user(self.request)
        serializer.instance = override_services.create_report(user, serializer.validated_data)


class ReportDetailView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(request=RestrictionReportUpdateSerializer, responses=RestrictionReportSerializer)
    def patch(self, request: Request, report_id: UUID) -> Response:
        values = validate_input(RestrictionReportUpdateSerializer, request.data)
        report = override_services.update_report(get_request_user(request), report_id, values)
        return Response(RestrictionReportSerializer(report).data)


class OldestFirstPagination(ResultsPagination):
    ordering = "created_at"


class ReportQueueView(generics.ListAPIView[RestrictionReport]):
    permission_classes = [IsModerator]
    serializer_class = RestrictionReportSerializer
    pagination_class = OldestFirstPagination
    queryset = RestrictionReport.objects.filter(state=RestrictionReportState.OPEN)


class ReportAcceptanceView(APIView):
    permission_classes = [IsModerator]

    @extend_schema(
        request=RestrictionReportAcceptanceSerializer,
        responses={201: RestrictionOverrideSerializer},
    )
    def post(self, request: Request, report_id: UUID) -> Response:
        corrections = validate_input(RestrictionReportAcceptanceSerializer, request.data)
        override = override_services.accept_report(
            get_request_user(request), report_id, corrections
        )
        return Response(RestrictionOverrideSerializer(override).data, status=201)


class ReportDismissalView(APIView):
    permission_classes = [IsModerator]

    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, report_id: UUID) -> Response:
        override_services.dismiss_report(report_id)
        return Response(status=204)
