from uuid import UUID

from django.db.models import QuerySet
from django.http import Http404, HttpResponse
from django.shortcuts import get_object_or_404
from django.utils.decorators import method_decorator
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.parsers import MultiPartParser
from rest_framework.permissions import AllowAny, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.permissions import IsVerified
from campgrounds.selectors import get_listed_campground, select_listed_campgrounds
from core.compression import compress_response
from core.validation import validate_input
from maps.negotiation import FixedContentNegotiation
from reviews import selectors, serializers, services
from reviews.details import serialize_campground_details
from reviews.models import Review, Tip
from reviews.photos import add_photo

PHOTO_CACHE_CONTROL = "private, max-age=604800"


@method_decorator(compress_response, name="dispatch")
class CampgroundDetailView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(responses=serializers.CampgroundDetailSerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        details = serialize_campground_details(select_listed_campgrounds().filter(id=pk))
        if not details:
            raise Http404
        latest_review = services.find_latest_review(get_request_user(request), pk)
        allowed_at = services.get_next_review_time(latest_review)
        return Response({**details[0], "nextReviewAllowedAt": allowed_at})


@method_decorator(compress_response, name="dispatch")
class CampgroundReviewListView(ListAPIView[Review]):
    permission_classes = [IsAuthenticated]
    serializer_class = serializers.ReviewSerializer
    queryset = Review.objects.none()

    def get_queryset(self) -> QuerySet[Review]:
        campground = get_listed_campground(self.kwargs["pk"])
        return selectors.select_visible_reviews().filter(campground=campground)


@method_decorator(compress_response, name="dispatch")
class CampgroundTipListView(ListAPIView[Tip]):
    permission_classes = [IsAuthenticated]
    serializer_class = serializers.TipSerializer
    queryset = Tip.objects.none()

    def get_queryset(self) -> QuerySet[Tip]:
        campground = get_listed_campground(self.kwargs["pk"])
        return selectors.select_visible_tips().filter(campground=campground)


class ReviewCreateView(APIView):
    permission_classes = [IsVerified]

    @extend_schema(
        request=serializers.ReviewSerializer, responses={201: serializers.ReviewSerializer}
    )
    def post(self, request: Request) -> Response:
        values = validate_input(serializers.ReviewSerializer, request.data)
        review = services.create_review(get_request_user(request), values)
        return Response(serializers.ReviewSerializer(review).data, status=201)


class TipCreateView(APIView):
    permission_classes = [IsVerified]

    @extend_schema(request=serializers.TipSerializer, responses={201: serializers.TipSerializer})
    def post(self, request: Request) -> Response:
        values = validate_input(serializers.TipSerializer, request.data)
        tip = services.create_tip(get_request_user(request), values)
        return Response(serializers.TipSerializer(tip).data, status=201)


class PhotoCreateView(APIView):
    permission_classes = [IsVerified]
    parser_classes = [MultiPartParser]

    @extend_schema(
        request=serializers.PhotoUploadSerializer, responses={201: serializers.PhotoSerializer}
    )
    def post(self, request: Request, pk: UUID) -> Response:
        values = validate_input(serializers.PhotoUploadSerializer, request.data)
        photo = add_photo(get_request_user(request), pk, values["id"], values["file"])
        return Response(serializers.PhotoSerializer(photo).data, status=201)


class PhotoFileView(APIView):
    """Serves a photo by its unguessable id, so that image views need no token."""

    authentication_classes = []
    permission_classes = [AllowAny]
    content_negotiation_class = FixedContentNegotiation
    file_field = "image"

    @extend_schema(responses={(200, "image/jpeg"): OpenApiTypes.BINARY})
    def get(self, request: Request, pk: UUID) -> HttpResponse:
        photo = get_object_or_404(selectors.select_visible_photos(), id=pk)
        with getattr(photo, self.file_field).open("rb") as file:
            headers = {"Cache-Control": PHOTO_CACHE_CONTROL}
            return HttpResponse(file.read(), content_type="image/jpeg", headers=headers)
