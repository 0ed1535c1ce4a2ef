from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils.decorators import method_decorator
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from campgrounds import selectors, serializers, summaries
from campgrounds.models import Campground, SavedCampground
from core.compression import compress_response
from core.validation import validate_input


@method_decorator(compress_response, name="dispatch")
class CampgroundListView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="campgrounds_list",
        parameters=[serializers.CampgroundQuerySerializer],
        responses=serializers.CampgroundPageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(serializers.CampgroundQuerySerializer, request.query_params)
        campgrounds = selectors.select_listed_campgrounds(query.get("bbox"), query.get("q", ""))
        page, cursor = summaries.load_summary_page(campgrounds, query.get("cursor"), query["limit"])
        return Response({"results": page, "next": cursor})


@method_decorator(compress_response, name="dispatch")
class CampgroundChangesView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        parameters=[serializers.ChangesQuerySerializer],
        responses=serializers.CampgroundChangesSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(serializers.ChangesQuerySerializer, request.query_params)
        changes = summaries.load_changes(query.get("updated_since"), query["limit"])
        return Response(
            {
                "results": changes.results,
                "deletedIds": changes.deleted_ids,
                "nextUpdatedSince": changes.next_updated_since,
                "hasMore": changes.has_more,
            }
        )


class SavedCampgroundListView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(responses=serializers.SavedCampgroundsSerializer)
    def get(self, request: Request) -> Response:
        saved = SavedCampground.objects.filter(
            user=get_request_user(request), campground__is_listed=True
        ).order_by("-created_at")
        return Response({"campgroundIds": list(saved.values_list("campground_id", flat=True))})


class SavedCampgroundView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(request=None, responses={204: None})
    def put(self, request: Request, pk: UUID) -> Response:
        campground = get_object_or_404(Campground, id=pk)
        SavedCampground.objects.get_or_create(user=get_request_user(request), campground=campground)
        return Response(status=204)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        user = get_request_user(request)
        SavedCampground.objects.filter(user=user, campground_id=pk).delete()
        return Response(status=204)
