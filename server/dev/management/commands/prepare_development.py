import pkgutil
from importlib import import_module
from typing import Any

from django.core.management import BaseCommand, call_command
from django.db import transaction

from accounts.models import User
from core.region_directory import find_region_directory
from dev import seeds
from dev.database import create_database_if_absent
from dev.region import import_development_region

# Later seeds refer to the rows that these create.
FIRST_SEEDS = ["accounts", "campgrounds"]


class Command(BaseCommand):
    help = "Create and migrate the development database, import a region and seed once."
    requires_system_checks: list[str] = []

    def handle(self, *args: Any, **options: Any) -> None:
        create_database_if_absent()
        call_command("migrate", verbosity=0)
        if find_region_directory() is None:
            import_development_region()
        if not User.objects.exists():
            self.run_seeds()

    @transaction.atomic
    def run_seeds(self) -> None:
        names = {module.name for module in pkgutil.iter_modules(seeds.__path__)}
        for name in [*FIRST_SEEDS, *sorted(names.difference(FIRST_SEEDS))]:
            self.stdout.write(f"Seeding {name}")
            import_module(f"dev.seeds.{name}").seed()
