from typing import Any

from django.core.management import BaseCommand

from dev.database import drop_database


class Command(BaseCommand):
    help = "Drop the database that DATABASE_URL names, so that the next start seeds again."
    requires_system_checks: list[str] = []

    def handle(self, *args: Any, **options: Any) -> None:
        drop_database()
