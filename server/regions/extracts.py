"""Checks, dates and merges OpenStreetMap files."""

from collections.abc import Sequence
from datetime import date, datetime
from pathlib import Path

import osmium

from regions.errors import RegionImportError

EXTRACT_SUFFIXES = (".osm.pbf", ".pbf", ".osm", ".osm.gz", ".osm.bz2")


def validate_extract(path: Path) -> None:
    """Read `path` to its end, so that a damaged file fails with its name before any work."""
    if not path.name.endswith(EXTRACT_SUFFIXES):
        raise RegionImportError(f"{path.name} is not an .osm.pbf or .osm file.")
    if not path.is_file():
        raise RegionImportError(f"{path} does not exist.")
    road_filter = osmium.filter.KeyFilter("highway")
    try:
        with osmium.io.Reader(path) as reader:
            osmium.apply(reader, road_filter)
        roads = osmium.FileProcessor(path, osmium.osm.WAY).with_filter(road_filter)
        first_road_id = next((way.id for way in roads), None)
    except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
        message = f"{path.name} is truncated or is not an OpenStreetMap file: {error}"
        raise RegionImportError(message) from error
    if first_road_id is None:
        raise RegionImportError(f"{path.name} contains no roads.")
    if first_road_id < 0:
        raise RegionImportError(f"{path.name} has negative ids. Run `osmium renumber` on it.")


def read_header(path: Path) -> osmium.io.Header:
    with osmium.io.Reader(path, osmium.osm.NOTHING) as reader:
        return reader.header()


def find_data_date(path: Path) -> date | None:
    """Return the date of the database snapshot that the file's header states."""
    timestamp = read_header(path).get("osmosis_replication_timestamp")
    return datetime.fromisoformat(timestamp).date() if timestamp else None


def find_newest_edit_date(path: Path) -> date | None:
    """Return the date of the last edit to a road, or None if the file has no timestamps."""
    roads = osmium.FileProcessor(path, osmium.osm.WAY).with_filter(
        osmium.filter.KeyFilter("highway")
    )
    newest = max(way.timestamp for way in roads if isinstance(way, osmium.osm.Way))
    return newest.date() if newest.timestamp() > 0 else None


def merge_extracts(paths: Sequence[Path], output_path: Path) -> Path:
    """Return one sorted file without duplicates: the only input if it is one, or `output_path`."""
    if len(paths) == 1 and read_header(paths[0]).get("sorting") == "Type_then_ID":
        return paths[0]
    merger = osmium.MergeInputReader()
    for path in paths:
        merger.add_file(str(path))
    with osmium.SimpleWriter(output_path) as writer:
        merger.apply(writer)
    return output_path
