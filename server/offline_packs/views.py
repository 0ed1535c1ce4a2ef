from pathlib import Path
from uuid import UUID

from django.core.files.storage import FileSystemStorage
from django.db import connection
from django.db.models import QuerySet
from django.http import HttpResponseBase, HttpResponseRedirect
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.permissions import IsPro
from core.validation import validate_input
from maps.negotiation import FixedContentNegotiation
from offline_packs import services
from offline_packs.models import OfflinePack, OfflinePackState
from offline_packs.range_response import create_range_response
from offline_packs.serializers import (
    OfflinePackSerializer,
    PackEstimateSerializer,
    PackTripSerializer,
)
from trips.models import Trip

BINARY_MEDIA_TYPE = "application/octet-stream"


def get_own_trip(request: Request, data: object) -> Trip:
    trip_id = validate_input(PackTripSerializer, data)["trip_id"]
    return get_object_or_404(Trip, id=trip_id, user=get_request_user(request))


def select_own_packs(request: Request) -> QuerySet[OfflinePack]:
    return OfflinePack.objects.filter(trip__user=get_request_user(request))


class PackEstimateView(APIView):
    permission_classes = [IsPro]

    @extend_schema(parameters=[PackTripSerializer], responses=PackEstimateSerializer)
    def get(self, request: Request) -> Response:
        estimate = services.estimate_trip_pack(get_own_trip(request, request.query_params))
        return Response(PackEstimateSerializer(estimate).data)


class PackListView(APIView):
    permission_classes = [IsPro]

    @extend_schema(request=PackTripSerializer, responses={202: OfflinePackSerializer})
    def post(self, request: Request) -> Response:
        pack = services.request_pack(get_own_trip(request, request.data))
        return Response(OfflinePackSerializer(pack).data, status=202)


class PackView(APIView):
    permission_classes = [IsPro]

    @extend_schema(responses=OfflinePackSerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        pack = get_object_or_404(select_own_packs(request), id=pk)
        return Response(OfflinePackSerializer(pack).data)


class PackFileView(APIView):
    permission_classes = [IsPro]
    content_negotiation_class = FixedContentNegotiation

    @extend_schema(
        description="Honours Range and If-Range. The ETag is the pack's id, in double quotes.",
        responses={
            (200, BINARY_MEDIA_TYPE): OpenApiTypes.BINARY,
            (206, BINARY_MEDIA_TYPE): OpenApiTypes.BINARY,
            302: None,
            416: None,
        },
    )
    def get(self, request: Request, pk: UUID) -> HttpResponseBase:
        packs = select_own_packs(request).only("file")
        pack = get_object_or_404(packs, id=pk, state=OfflinePackState.READY)
        if not isinstance(pack.file.storage, FileSystemStorage):
            # S3Storage would download the whole object to read a range; its URLs are signed.
            return HttpResponseRedirect(pack.file.url)
        # A streaming response would otherwise hold a pooled connection until the client finishes.
        connection.close()
        return create_range_response(request, Path(pack.file.path), etag=f'"{pack.id}"')
