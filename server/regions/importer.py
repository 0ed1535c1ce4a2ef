"""Builds a region in a new directory, then switches to it atomically."""

import fcntl
import shutil
from collections.abc import Callable, Iterator, Sequence
from concurrent.futures import ProcessPoolExecutor, as_completed
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, date, datetime
from multiprocessing import get_context
from pathlib import Path

from tqdm import tqdm

from core.region_directory import get_current_region_link, get_regions_root
from regions.errors import RegionImportError
from regions.extracts import find_data_date, find_newest_edit_date, merge_extracts, validate_extract
from regions.report import ImportReport, write_report
from regions.road_import import ENGINE_EXTRACT_FILENAME, import_roads
from regions.valhalla_tiles import TILE_DIRECTORY_NAME, build_valhalla_tiles

STAGING_DIRECTORY_NAME = "staging"
# Requests and pack builds that began before a switch still read the previous version.
KEPT_VERSION_COUNT = 2


@dataclass(frozen=True)
class BuildSteps:
    """Picklable functions that add files to the new region directory, each in its own process."""

    # Called at once with ([merged extract], region directory).
    extract_steps: Sequence[Callable[[Sequence[Path], Path], object]] = ()
    # Called with the region directory once its roads are parsed.
    road_steps: Sequence[Callable[[Path], object]] = ()


def import_region(
    paths: Sequence[Path],
    steps: BuildSteps,
    data_date: date | None = None,
    shows_progress: bool = False,
) -> ImportReport:
    """Import `paths` as one road network. On any error the current region stays as it is."""
    for path in paths:
        validate_extract(path)
    report = create_report(paths, data_date)
    with open_staging_directory() as staging_directory:
        build_region(paths, staging_directory, steps, report, shows_progress)
        publish_region(staging_directory)
    return report


def create_report(paths: Sequence[Path], data_date: date | None) -> ImportReport:
    dates = {path: data_date or find_data_date(path) for path in paths}
    best_dates = [stated or find_newest_edit_date(path) for path, stated in dates.items()]
    known_dates = [value for value in best_dates if value]
    is_known = len(known_dates) == len(dates)
    return ImportReport(
        source_names=[path.name for path in paths],
        data_date=min(known_dates).isoformat() if is_known else None,
        is_data_date_estimated=is_known and not all(dates.values()),
    )


@contextmanager
def open_staging_directory() -> Iterator[Path]:
    root = get_regions_root()
    root.mkdir(parents=True, exist_ok=True)
    with (root / "import.lock").open("w") as lock_file:
        try:
            fcntl.flock(lock_file, fcntl.LOCK_EX | fcntl.LOCK_NB)
        except BlockingIOError as error:
            raise RegionImportError(f"Another import into {root} is running.") from error
        staging_directory = root / STAGING_DIRECTORY_NAME
        # A killed import leaves its directory behind.
        shutil.rmtree(staging_directory, ignore_errors=True)
        staging_directory.mkdir()
        try:
            yield staging_directory
        finally:
            shutil.rmtree(staging_directory, ignore_errors=True)


def build_region(
    paths: Sequence[Path],
    directory: Path,
    steps: BuildSteps,
    report: ImportReport,
    shows_progress: bool,
) -> None:
    merged_path = directory / "merged.osm.pbf"
    extract_path = merge_extracts(paths, merged_path)
    with ProcessPoolExecutor(mp_context=get_context("spawn")) as executor:
        futures = [executor.submit(step, [extract_path], directory) for step in steps.extract_steps]
        import_roads(extract_path, directory, report, shows_progress)
        if report.road_count == 0:
            raise RegionImportError(f"No road for cars in {', '.join(report.source_names)}.")
        futures += [executor.submit(step, directory) for step in steps.road_steps]
        with tqdm(
            desc="Building graphs and maps",
            total=len(futures) + 1,
            unit=" steps",
            disable=not shows_progress,
        ) as progress:
            build_valhalla_tiles(
                directory / ENGINE_EXTRACT_FILENAME, directory / TILE_DIRECTORY_NAME
            )
            progress.update()
            for future in as_completed(futures):
                future.result()
                progress.update()
    merged_path.unlink(missing_ok=True)
    write_report(directory, report)


def publish_region(staging_directory: Path) -> None:
    link = get_current_region_link()
    version = datetime.now(UTC).strftime("%Y%m%dT%H%M%S%fZ")
    staging_directory.rename(link.with_name(version))
    new_link = link.with_name(f"link-{version}")
    new_link.symlink_to(version)
    new_link.replace(link)

    previous_versions = sorted(path for path in link.parent.glob("[0-9]*Z") if path.name != version)
    for directory in previous_versions[: 1 - KEPT_VERSION_COUNT]:
        shutil.rmtree(directory)
