import uuid

from django.db import models

from accounts.models import User
from vehicles.models import RvProfile

MAX_NAME_LENGTH = 60


class MaintenanceTask(models.Model):
    """A recurring task. `initial_*` describe the last service before any was logged."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="maintenance_tasks")
    rv = models.ForeignKey(RvProfile, on_delete=models.CASCADE, related_name="maintenance_tasks")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    interval_days = models.PositiveIntegerField(null=True)
    interval_km = models.PositiveIntegerField(null=True)
    initial_done_at = models.DateField()
    initial_odometer_km = models.PositiveIntegerField(null=True)
    notes = models.TextField(blank=True)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = (
            models.CheckConstraint(
                name="maintenance_task_has_interval",
                condition=models.Q(interval_days__isnull=False)
                | models.Q(interval_km__isnull=False),
            ),
        )

    def __str__(self) -> str:
        return self.name


class ServiceLog(models.Model):
    """A completed service. It outlives its task, so it keeps its own copy of the name."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="service_logs")
    rv = models.ForeignKey(RvProfile, on_delete=models.CASCADE, related_name="service_logs")
    task = models.ForeignKey(
        MaintenanceTask, null=True, on_delete=models.SET_NULL, related_name="service_logs"
    )
    task_name = models.CharField(max_length=MAX_NAME_LENGTH)
    done_at = models.DateField()
    odometer_km = models.PositiveIntegerField(null=True)
    cost_cents = models.PositiveIntegerField(null=True)
    notes = models.TextField(blank=True)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        indexes = (
            models.Index(fields=["task", "-done_at", "-created_at"], name="service_log_by_task"),
            models.Index(fields=["user", "created_at"], name="service_log_by_user"),
        )

    def __str__(self) -> str:
        return f"{self.task_name} on {self.done_at}"
