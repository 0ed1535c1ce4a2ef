from datetime import timedelta

from django.utils import timezone

from dev.demo_accounts import get_demo_user
from maintenance.models import MaintenanceTask, ServiceLog

# Days ago, km ago, cost in cents and notes.
type DemoService = tuple[int, int, int | None, str]

# Name, interval in days, interval in km and services.
DEMO_TASKS: list[tuple[str, int, int | None, list[DemoService]]] = [
    (
        "Inspect roof seals",
        90,
        None,
        [(196, 9100, None, ""), (104, 5200, 2899, "Resealed the bathroom vent.")],
    ),
    (
        "Change engine oil",
        365,
        8047,
        [(410, 15300, 16450, ""), (150, 7500, 17900, "Filter and 7 quarts.")],
    ),
    ("Service the generator", 365, None, [(140, 7100, 21400, "Oil, air filter and spark plug.")]),
    ("Check tires", 30, None, [(9, 640, None, "100 psi front, 95 psi rear.")]),
]


def seed() -> None:
    user = get_demo_user("pro")
    rv = user.rvs.earliest("created_at")
    today = timezone.now().date()
    for name, interval_days, interval_km, services in DEMO_TASKS:
        task = MaintenanceTask.objects.create(
            user=user,
            rv=rv,
            name=name,
            interval_days=interval_days,
            interval_km=interval_km,
            initial_done_at=today - timedelta(days=services[0][0]),
        )
        for days_ago, km_ago, cost_cents, notes in services:
            ServiceLog.objects.create(
                user=user,
                rv=rv,
                task=task,
                task_name=name,
                done_at=today - timedelta(days=days_ago),
                odometer_km=round(rv.odometer_km or 0) - km_ago,
                cost_cents=cost_cents,
                notes=notes,
            )
