from argparse import ArgumentParser
from datetime import date
from functools import partial
from pathlib import Path
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError
from django.utils.module_loading import import_string

from maps.basemap import BasemapError, build_basemap
from regions.errors import RegionImportError
from regions.importer import BuildSteps, import_region
from regions.report import ImportReport

MAX_PRINTED_LIMIT_COUNT = 50


class Command(BaseCommand):
    help = "Builds road data, restrictions and the basemap from OpenStreetMap files."
    # The checks load every view, and the import uses none.
    requires_system_checks = []

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("files", nargs="+", type=Path, help=".osm.pbf or .osm files")
        parser.add_argument(
            "--data-date",
            type=date.fromisoformat,
            help="the date of the data (YYYY-MM-DD), for files whose header lacks it",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        steps = BuildSteps(
            extract_steps=[partial(build_basemap, tippecanoe_path=settings.TIPPECANOE_PATH)],
            road_steps=[import_string(path) for path in settings.REGION_BUILD_STEPS],
        )
        shows_progress = options["verbosity"] > 0
        try:
            report = import_region(options["files"], steps, options["data_date"], shows_progress)
        except (RegionImportError, BasemapError) as error:
            raise CommandError(str(error)) from error
        self.stdout.write(format_report(report))


def format_report(report: ImportReport) -> str:
    counts = [f"{kind} {count:,}" for kind, count in sorted(report.restriction_counts.items())]
    date_note = " (last edit)" * report.is_data_date_estimated
    lines = [
        f"Imported {', '.join(report.source_names)}",
        f"Data date: {report.data_date or 'unknown; set --data-date'}{date_note}",
        f"Roads: {report.road_count:,}",
        f"Ways with missing nodes: {report.incomplete_way_count:,}",
        f"Restrictions: {', '.join(counts) or 'none'}",
        f"Hazardous passes: {', '.join(report.hazardous_pass_names) or 'none'}",
        f"Unreadable limits, closed to RVs: {len(report.unreadable_limits):,}",
        *(f"  {limit}" for limit in report.unreadable_limits[:MAX_PRINTED_LIMIT_COUNT]),
    ]
    if len(report.unreadable_limits) > MAX_PRINTED_LIMIT_COUNT:
        lines.append("  The region's report.json lists the rest.")
    return "\n".join(lines)
