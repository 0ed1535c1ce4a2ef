from typing import Any

from django.db import transaction
from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.generics import GenericAPIView, ListCreateAPIView, RetrieveUpdateDestroyAPIView
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from accounts.authentication import get_request_user
from accounts.serializers import UserSerializer
from core.pagination import ResultsPagination
from vehicles import services
from vehicles.models import RvProfile
from vehicles.serializers import RvProfileSerializer


class RvPagination(ResultsPagination):
    ordering = "created_at"


class OwnedRvView(GenericAPIView[RvProfile]):
    permission_classes = [IsAuthenticated]
    serializer_class = RvProfileSerializer
    queryset = RvProfile.objects.none()
    lookup_field = "id"

    def get_queryset(self) -> QuerySet[RvProfile]:
        return get_request_user(self.request).rvs.all()


class RvListView(OwnedRvView, ListCreateAPIView[RvProfile]):
    pagination_class = RvPagination

    def perform_create(self, serializer: BaseSerializer[RvProfile]) -> None:
        user = get_request_user(self.request)
        serializer.instance = services.create_rv(user, serializer.validated_data)


class RvDetailView(OwnedRvView, RetrieveUpdateDestroyAPIView[RvProfile]):
    @transaction.atomic
    def update(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        # Validation reads the stored RV. A stale copy would erase a concurrent edit's tow figures.
        self.get_queryset().select_for_update().filter(id=kwargs["id"]).first()
        return super().update(request, *args, **kwargs)

    def perform_update(self, serializer: BaseSerializer[RvProfile]) -> None:
        assert serializer.instance is not None
        services.update_rv(serializer.instance, serializer.validated_data)

    def perform_destroy(self, instance: RvProfile) -> None:
        services.delete_rv(instance)


class ActivateRvView(OwnedRvView):
    @extend_schema(request=None, responses=UserSerializer)
    def post(self, request: Request, **kwargs: object) -> Response:
        return Response(UserSerializer(services.activate_rv(self.get_object())).data)
