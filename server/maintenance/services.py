from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.shortcuts import get_object_or_404
from rest_framework.exceptions import ValidationError

from accounts.models import User
from core.idempotency import create_once
from maintenance.models import MaintenanceTask, ServiceLog
from maintenance.selectors import select_tasks
from vehicles.models import RvProfile


def lock_rv(user: User, rv_id: UUID) -> RvProfile:
    return get_object_or_404(user.rvs.select_for_update(), id=rv_id)


def advance_odometer(rv_id: UUID, reading_km: int | None) -> None:
    """Raise the RV's odometer to `reading_km`. A lower reading leaves it unchanged."""
    if reading_km is not None:
        is_behind = Q(odometer_km=None) | Q(odometer_km__lt=reading_km)
        RvProfile.objects.filter(is_behind, id=rv_id).update(odometer_km=reading_km)


def save_task(task: MaintenanceTask) -> None:
    if task.interval_days is None and task.interval_km is None:
        message = "A task needs intervalDays, intervalKm or both."
        raise ValidationError({"intervalDays": message, "intervalKm": message})
    task.save()


def create_task(user: User, values: dict[str, Any]) -> MaintenanceTask:
    def create_row() -> MaintenanceTask:
        rv = lock_rv(user, values["rv_id"])
        task = MaintenanceTask(user=user, **values)
        save_task(task)
        advance_odometer(rv.id, task.initial_odometer_km)
        return select_tasks(user).get(id=task.id)

    return create_once(select_tasks(user), values["id"], create_row)


@transaction.atomic
def update_task(user: User, task_id: UUID, changes: dict[str, Any]) -> MaintenanceTask:
    # The RV is locked before the task, in the same order as in `create_service_log`.
    rv = lock_rv(user, get_object_or_404(user.maintenance_tasks, id=task_id).rv_id)
    task = get_object_or_404(rv.maintenance_tasks.select_for_update(), id=task_id)
    for attribute, value in changes.items():
        setattr(task, attribute, value)
    save_task(task)
    advance_odometer(rv.id, changes.get("initial_odometer_km"))
    if "name" in changes:
        task.service_logs.update(task_name=task.name)
    return select_tasks(user).get(id=task_id)


def create_service_log(user: User, values: dict[str, Any]) -> ServiceLog:
    """Log a service. If another device deleted the task, the log is kept without it."""

    def create_row() -> ServiceLog:
        rv = lock_rv(user, values["rv_id"])
        task = rv.maintenance_tasks.select_for_update().filter(id=values["task_id"]).first()
        if task is None and MaintenanceTask.objects.filter(id=values["task_id"]).exists():
            raise ValidationError({"taskId": "The task does not belong to the RV in rvId."})
        task_values = {"task_name": task.name} if task else {"task_id": None}
        log = ServiceLog.objects.create(user=user, **{**values, **task_values})
        advance_odometer(rv.id, log.odometer_km)
        return log

    return create_once(user.service_logs.all(), values["id"], create_row)
