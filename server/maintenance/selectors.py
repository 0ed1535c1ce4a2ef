from django.db.models import OuterRef, QuerySet, Subquery
from django.db.models.functions import Coalesce

from accounts.models import User
from maintenance.models import MaintenanceTask, ServiceLog


def select_tasks(user: User) -> QuerySet[MaintenanceTask]:
    """Return the user's tasks, annotated with `last_done_at` and `last_odometer_km`.

    The log with the latest date sets both, whatever the order in which logs arrived. Logs dated
    before `initial_done_at` are history only.
    """
    logs = ServiceLog.objects.filter(
        task=OuterRef("pk"), done_at__gte=OuterRef("initial_done_at")
    ).order_by("-done_at", "-created_at")
    return user.maintenance_tasks.annotate(
        last_done_at=Coalesce(Subquery(logs.values("done_at")[:1]), "initial_done_at"),
        last_odometer_km=Coalesce(
            Subquery(logs.exclude(odometer_km=None).values("odometer_km")[:1]),
            "initial_odometer_km",
        ),
    )
