import json
from collections import Counter
from dataclasses import asdict
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from campgrounds.importing.files import SUPPORTED_FORMATS, InputFileError, read_files
from campgrounds.importing.writer import TRANSIENT_REASONS, ImportReport, write_records

MAX_PRINTED_FAULTS = 20


class Command(BaseCommand):
    help = "Add the RV parks of OSM, NPS and RIDB files to the directory, or update them."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "files", nargs="+", type=Path, help=f"Plain or gzipped: {SUPPORTED_FORMATS}."
        )
        parser.add_argument(
            "--report", type=Path, help="Write every merged and skipped record to this JSON file."
        )

    def handle(self, *args: Any, files: list[Path], report: Path | None, **options: Any) -> None:
        if report and not report.parent.is_dir():
            raise CommandError(f"--report: the directory {report.parent} does not exist.")
        try:
            results = read_files(files)
        except InputFileError as error:
            raise CommandError(f"{error} Nothing was written.") from error
        import_report = write_records(results)
        self._print_summary(import_report)
        if report:
            report.write_text(_format_report(import_report), encoding="utf-8")

    def _print_summary(self, report: ImportReport) -> None:
        self.stdout.write(
            f"Records: {report.accepted_count} accepted, {len(report.skipped)} skipped.\n"
            f"Parks: {report.created_count} created, {report.updated_count} updated, "
            f"{report.unlisted_count} unlisted, {len(report.joined)} duplicates joined. "
            f"{len(report.merged)} new records merged into another record's park."
        )
        skip_counts = Counter((record.source, record.reason) for record in report.skipped)
        for (source, reason), record_count in sorted(skip_counts.items()):
            self.stdout.write(f"  skipped {record_count:>6}  {source:<4}  {reason}")
        faults = [record for record in report.skipped if record.reason in TRANSIENT_REASONS]
        for fault in faults[:MAX_PRINTED_FAULTS]:
            self.stdout.write(
                f"  {fault.source} {fault.external_id} {fault.name!r}: "
                f"{fault.reason} ({fault.detail})"
            )


def _format_report(report: ImportReport) -> str:
    merged = [
        {
            "source": record.source,
            "external_id": record.external_id,
            "name": record.facts.name,
            "campground_id": str(campground_id),
        }
        for record, campground_id in report.merged
    ]
    skipped = [asdict(record) for record in report.skipped]
    joined = [
        {"unlisted_id": str(unlisted), "kept_id": str(kept)} for unlisted, kept in report.joined
    ]
    return json.dumps({"merged": merged, "joined": joined, "skipped": skipped}, indent=2)
