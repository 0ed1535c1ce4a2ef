"""Endpoints for RVers. The moderators' are in queue_views."""

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.permissions import IsVerified
from core.validation import validate_input
from moderation import flags, submissions
from moderation.models import VerificationRequest
from moderation.serializers import (
    CorrectionSerializer,
    FlagSerializer,
    SubmissionSerializer,
    SuggestionSerializer,
    VerificationSerializer,
)


class FlagCreateView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(request=FlagSerializer, responses={201: FlagSerializer})
    def post(self, request: Request) -> Response:
        values = validate_input(FlagSerializer, request.data)
        flag = flags.create_flag(get_request_user(request), values)
        return Response(FlagSerializer(flag).data, status=201)


class VerificationListView(ListAPIView[VerificationRequest]):
    permission_classes = [IsAuthenticated]
    serializer_class = VerificationSerializer
    queryset = VerificationRequest.objects.none()

    def get_queryset(self) -> QuerySet[VerificationRequest]:
        return VerificationRequest.objects.filter(user=get_request_user(self.request))

    @extend_schema(responses={201: VerificationSerializer})
    def post(self, request: Request) -> Response:
        values = validate_input(VerificationSerializer, request.data)
        verification = submissions.request_verification(get_request_user(request), values)
        return Response(VerificationSerializer(verification).data, status=201)


class SuggestionCreateView(APIView):
    permission_classes = [IsVerified]

    @extend_schema(request=SuggestionSerializer, responses={201: SubmissionSerializer})
    def post(self, request: Request) -> Response:
        values = validate_input(SuggestionSerializer, request.data)
        suggestion = submissions.suggest_campground(get_request_user(request), values)
        return Response(SubmissionSerializer(suggestion).data, status=201)


class CorrectionCreateView(APIView):
    permission_classes = [IsVerified]

    @extend_schema(request=CorrectionSerializer, responses={201: SubmissionSerializer})
    def post(self, request: Request) -> Response:
        values = validate_input(CorrectionSerializer, request.data)
        correction = submissions.suggest_correction(get_request_user(request), values)
        return Response(SubmissionSerializer(correction).data, status=201)
