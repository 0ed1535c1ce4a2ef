from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from core.list_views import ColumnListView
from core.pagination import ResultsPagination
from core.validation import validate_input
from maintenance import services
from maintenance.models import MaintenanceTask, ServiceLog
from maintenance.selectors import select_tasks
from maintenance.serializers import (
    MaintenanceTaskChangesSerializer,
    MaintenanceTaskSerializer,
    NewMaintenanceTaskSerializer,
    NewServiceLogSerializer,
    ServiceLogSerializer,
)


class MaintenancePagination(ResultsPagination):
    """Large pages, oldest first: the phone stores every row for offline use."""

    page_size = 1000
    ordering = "created_at"


class TaskListView(ColumnListView[MaintenanceTask]):
    permission_classes = [IsAuthenticated]
    serializer_class = MaintenanceTaskSerializer
    pagination_class = MaintenancePagination
    queryset = MaintenanceTask.objects.none()

    def get_queryset(self) -> QuerySet[MaintenanceTask]:
        return select_tasks(get_request_user(self.request))

    @extend_schema(request=NewMaintenanceTaskSerializer, responses={201: MaintenanceTaskSerializer})
    def post(self, request: Request) -> Response:
        values = validate_input(NewMaintenanceTaskSerializer, request.data)
        task = services.create_task(get_request_user(request), values)
        return Response(MaintenanceTaskSerializer(task).data, status=201)


class TaskDetailView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(request=MaintenanceTaskChangesSerializer, responses=MaintenanceTaskSerializer)
    def patch(self, request: Request, task_id: UUID) -> Response:
        changes = MaintenanceTaskChangesSerializer(data=request.data, partial=True)
        changes.is_valid(raise_exception=True)
        task = services.update_task(get_request_user(request), task_id, changes.validated_data)
        return Response(MaintenanceTaskSerializer(task).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, task_id: UUID) -> Response:
        """Delete a task and keep its service logs. Repeating the request also gives 204."""
        get_request_user(request).maintenance_tasks.filter(id=task_id).delete()
        return Response(status=204)


class ServiceLogListView(ColumnListView[ServiceLog]):
    permission_classes = [IsAuthenticated]
    serializer_class = ServiceLogSerializer
    pagination_class = MaintenancePagination
    queryset = ServiceLog.objects.none()

    def get_queryset(self) -> QuerySet[ServiceLog]:
        return get_request_user(self.request).service_logs.all()

    @extend_schema(request=NewServiceLogSerializer, responses={201: ServiceLogSerializer})
    def post(self, request: Request) -> Response:
        values = validate_input(NewServiceLogSerializer, request.data)
        log = services.create_service_log(get_request_user(request), values)
        return Response(ServiceLogSerializer(log).data, status=201)


class ServiceLogDetailView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(responses={204: None})
    def delete(self, request: Request, log_id: UUID) -> Response:
        """Delete a service log. Repeating the request also gives 204."""
        get_request_user(request).service_logs.filter(id=log_id).delete()
        return Response(status=204)
