"""`report.json`: what an import found."""

from dataclasses import dataclass, field
from pathlib import Path

import orjson

REPORT_FILENAME = "report.json"


@dataclass
class ImportReport:
    source_names: list[str]
    # An ISO date, or None if the files do not tell.
    data_date: str | None
    # True if it is the date of the last edit, and not of the snapshot.
    is_data_date_estimated: bool
    road_count: int = 0
    incomplete_way_count: int = 0
    restriction_counts: dict[str, int] = field(default_factory=dict)
    hazardous_pass_names: list[str] = field(default_factory=list)
    # Such as `way 12: maxheight=low`. Each closes its road to RVs.
    unreadable_limits: list[str] = field(default_factory=list)


def write_report(region_directory: Path, report: ImportReport) -> None:
    content = orjson.dumps(report, option=orjson.OPT_INDENT_2)
    (region_directory / REPORT_FILENAME).write_bytes(content)


def read_report(region_directory: Path) -> ImportReport:
    return ImportReport(**orjson.loads((region_directory / REPORT_FILENAME).read_bytes()))
