from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from traffic.importer import import_work_zones
from traffic.wzdx import WzdxFileError


class Command(BaseCommand):
    help = "Import WZDx 4 feeds, plain or gzipped. Each replaces its publisher's work zones."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("paths", nargs="+", type=Path, metavar="FILE")

    def handle(self, *args: Any, paths: list[Path], **options: Any) -> None:
        try:
            report = import_work_zones(paths)
        except WzdxFileError as error:
            raise CommandError(str(error)) from error
        self.stdout.write(
            f"Imported: {report.active_count} active, {report.future_count} future\n"
            f"Skipped: {report.ended_count} ended, {report.malformed_count} malformed, "
            f"{report.other_type_count} of another event type\n"
            f"Withdrawn by the publisher: {report.withdrawn_count}"
        )
