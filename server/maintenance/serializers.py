from datetime import date, timedelta

from django.utils import timezone
from rest_framework import serializers

from maintenance.models import MAX_NAME_LENGTH, MaintenanceTask, ServiceLog
from vehicles.limits import MAX_ODOMETER_KM

MAX_INTERVAL_DAYS = 7305
MAX_INTERVAL_KM = 500_000
MAX_COST_CENTS = 100_000_000
MAX_NOTES_LENGTH = 2000
EARLIEST_SERVICE_DATE = date(1950, 1, 1)
MAX_UTC_OFFSET = timedelta(hours=14)


def validate_service_date(service_date: date) -> None:
    """Refuse a date that has not begun in any time zone, since the client's zone is unknown."""
    if service_date > (timezone.now() + MAX_UTC_OFFSET).date():
        raise serializers.ValidationError(f"The date {service_date} is in the future.")
    if service_date < EARLIEST_SERVICE_DATE:
        raise serializers.ValidationError(f"The date must not precede {EARLIEST_SERVICE_DATE}.")


def build_optional_integer(source: str, min_value: int, max_value: int) -> serializers.IntegerField:
    return serializers.IntegerField(
        source=source, min_value=min_value, max_value=max_value, allow_null=True, required=False
    )


class NotesSerializer(serializers.Serializer[None]):
    notes = serializers.CharField(
        max_length=MAX_NOTES_LENGTH, allow_blank=True, allow_null=True, required=False
    )

    def validate_notes(self, notes: str | None) -> str:
        return notes or ""


class MaintenanceTaskChangesSerializer(NotesSerializer):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    intervalDays = build_optional_integer("interval_days", 1, MAX_INTERVAL_DAYS)
    intervalKm = build_optional_integer("interval_km", 1, MAX_INTERVAL_KM)
    lastDoneAt = serializers.DateField(source="initial_done_at", validators=[validate_service_date])
    lastOdometerKm = build_optional_integer("initial_odometer_km", 0, MAX_ODOMETER_KM)


class NewMaintenanceTaskSerializer(MaintenanceTaskChangesSerializer):
    id = serializers.UUIDField()
    rvId = serializers.UUIDField(source="rv_id")


class NewServiceLogSerializer(NotesSerializer):
    id = serializers.UUIDField()
    rvId = serializers.UUIDField(source="rv_id")
    taskId = serializers.UUIDField(source="task_id")
    taskName = serializers.CharField(
        source="task_name",
        max_length=MAX_NAME_LENGTH,
        help_text="Used if the task no longer exists.",
    )
    doneAt = serializers.DateField(source="done_at", validators=[validate_service_date])
    odometerKm = build_optional_integer("odometer_km", 0, MAX_ODOMETER_KM)
    costCents = build_optional_integer("cost_cents", 0, MAX_COST_CENTS)


class MaintenanceTaskSerializer(serializers.Serializer[MaintenanceTask]):
    id = serializers.UUIDField()
    userId = serializers.UUIDField(source="user_id")
    rvId = serializers.UUIDField(source="rv_id")
    name = serializers.CharField()
    intervalDays = serializers.IntegerField(source="interval_days", allow_null=True)
    intervalKm = serializers.IntegerField(source="interval_km", allow_null=True)
    lastDoneAt = serializers.DateField(source="last_done_at")
    lastOdometerKm = serializers.IntegerField(source="last_odometer_km", allow_null=True)
    initialDoneAt = serializers.DateField(source="initial_done_at")
    initialOdometerKm = serializers.IntegerField(source="initial_odometer_km", allow_null=True)
    notes = serializers.CharField()


class ServiceLogSerializer(serializers.Serializer[ServiceLog]):
    id = serializers.UUIDField()
    rvId = serializers.UUIDField(source="rv_id")
    taskId = serializers.UUIDField(source="task_id", allow_null=True)
    taskName = serializers.CharField(source="task_name")
    doneAt = serializers.DateField(source="done_at")
    odometerKm = serializers.IntegerField(source="odometer_km", allow_null=True)
    costCents = serializers.IntegerField(source="cost_cents", allow_null=True)
    notes = serializers.CharField()
