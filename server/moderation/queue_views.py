"""Endpoints for moderators."""

from uuid import UUID

from django.db.models import Prefetch, QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.permissions import IsModerator
from campgrounds.models import Campground
from campgrounds.selectors import select_closed_campgrounds
from campgrounds.serializers import CampgroundSerializer
from campgrounds.services import reopen_campground
from core.validation import validate_input
from moderation import flags, selectors, submissions
from moderation import queue_serializers as serializers
from moderation.models import (
    CaseState,
    ModerationCase,
    SubmissionState,
    Suggestion,
    VerificationRequest,
)
from moderation.pagination import (
    LatestAlertPagination,
    LatestChangePagination,
    OldestFirstPagination,
    QueuePagination,
)
from reviews.selectors import select_processed_photos
from routing.models import RestrictionReport, RestrictionReportState
from support.models import SupportTicket, TicketState
from support.services import answer_ticket, close_ticket
from traffic.models import TrafficAlert, TrafficSource
from traffic.serializers import TrafficAlertSerializer


class CountsView(APIView):
    permission_classes = [IsModerator]

    @extend_schema(responses=serializers.ModerationCountsSerializer)
    def get(self, request: Request) -> Response:
        pending = SubmissionState.PENDING
        open_reports = RestrictionReport.objects.filter(state=RestrictionReportState.OPEN)
        return Response(
            {
                "cases": ModerationCase.objects.filter(state=CaseState.OPEN).count(),
                "verifications": VerificationRequest.objects.filter(state=pending).count(),
                "suggestions": Suggestion.objects.filter(state=pending).count(),
                "tickets": SupportTicket.objects.filter(state=TicketState.OPEN).count(),
                "reports": open_reports.count(),
            }
        )


@extend_schema_view(get=extend_schema(parameters=[serializers.CaseQuerySerializer]))
class CaseListView(ListAPIView[ModerationCase]):
    permission_classes = [IsModerator]
    pagination_class = QueuePagination
    serializer_class = serializers.ModerationCaseSerializer

    def get_queryset(self) -> QuerySet[ModerationCase]:
        query = validate_input(serializers.CaseQuerySerializer, self.request.query_params)
        return (
            ModerationCase.objects.filter(state=query["state"])
            .select_related("review__user", "review__campground", "tip__user", "tip__campground")
            .prefetch_related("flags", Prefetch("review__photos", select_processed_photos()))
        )


class CaseDecisionView(APIView):
    permission_classes = [IsModerator]

    @extend_schema(request=serializers.CaseVerdictSerializer, responses={204: None})
    def post(self, request: Request, pk: UUID) -> Response:
        values = validate_input(serializers.CaseVerdictSerializer, request.data)
        flags.decide_case(pk, values["decision"])
        return Response(status=204)


class VerificationQueueView(ListAPIView[VerificationRequest]):
    permission_classes = [IsModerator]
    pagination_class = OldestFirstPagination
    serializer_class = serializers.PendingVerificationSerializer
    queryset = VerificationRequest.objects.filter(state=SubmissionState.PENDING).select_related(
        "user"
    )


class VerificationDecisionView(APIView):
    permission_classes = [IsModerator]

    @extend_schema(request=serializers.SubmissionVerdictSerializer, responses={204: None})
    def post(self, request: Request, pk: UUID) -> Response:
        values = validate_input(serializers.SubmissionVerdictSerializer, request.data)
        submissions.decide_verification(pk, values["decision"])
        return Response(status=204)


class SuggestionQueueView(ListAPIView[Suggestion]):
    permission_classes = [IsModerator]
    pagination_class = OldestFirstPagination
    serializer_class = serializers.PendingSuggestionSerializer
    queryset = selectors.select_pending_suggestions()


class SuggestionDecisionView(APIView):
    permission_classes = [IsModerator]

    @extend_schema(request=serializers.SubmissionVerdictSerializer, responses={204: None})
    def post(self, request: Request, pk: UUID) -> Response:
        values = validate_input(serializers.SubmissionVerdictSerializer, request.data)
        submissions.decide_suggestion(pk, values["decision"])
        return Response(status=204)


class ClosedParkListView(ListAPIView[Campground]):
    permission_classes = [IsModerator]
    pagination_class = LatestChangePagination
    serializer_class = CampgroundSerializer
    queryset = select_closed_campgrounds()


class ParkReopeningView(APIView):
    permission_classes = [IsModerator]

    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, pk: UUID) -> Response:
        reopen_campground(pk)
        return Response(status=204)


class TrafficAlertListView(ListAPIView[TrafficAlert]):
    permission_classes = [IsModerator]
    pagination_class = LatestAlertPagination
    serializer_class = TrafficAlertSerializer

    def get_queryset(self) -> QuerySet[TrafficAlert]:
        return TrafficAlert.objects.filter_active().exclude(source=TrafficSource.WORK_ZONE)


@extend_schema_view(get=extend_schema(parameters=[serializers.TicketQuerySerializer]))
class TicketQueueView(ListAPIView[SupportTicket]):
    permission_classes = [IsModerator]
    pagination_class = QueuePagination
    serializer_class = serializers.ReceivedTicketSerializer

    def get_queryset(self) -> QuerySet[SupportTicket]:
        query = validate_input(serializers.TicketQuerySerializer, self.request.query_params)
        return SupportTicket.objects.filter(state=query["state"]).select_related("user")


class TicketReplyView(APIView):
    permission_classes = [IsModerator]

    @extend_schema(request=serializers.TicketReplySerializer, responses={204: None})
    def post(self, request: Request, pk: UUID) -> Response:
        answer_ticket(pk, validate_input(serializers.TicketReplySerializer, request.data)["reply"])
        return Response(status=204)


class TicketCloseView(APIView):
    permission_classes = [IsModerator]

    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, pk: UUID) -> Response:
        close_ticket(pk)
        return Response(status=204)
