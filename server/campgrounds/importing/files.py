"""Recognition of an input file's format by its content."""

import gzip
import json
import re
import zlib
from collections.abc import Iterator, Sequence
from pathlib import Path
from typing import Any

from campgrounds.choices import SourceName
from campgrounds.importing.nps import parse_nps_record
from campgrounds.importing.osm import parse_geojson_feature, read_osm_extract
from campgrounds.importing.records import RecordResult, SkippedRecord, SkipReason
from campgrounds.importing.ridb import parse_ridb_records

OSM_EXTRACT_SUFFIX = re.compile(r"\.(osm|osm\.gz|osm\.bz2|pbf)$")
SUPPORTED_FORMATS = (
    "an OSM extract (.osm, .osm.pbf), GeoJSON with OSM tags, "
    "NPS API campground pages, or RIDB API facilities and campsites"
)
# The key of the record list in a page, and the keys of which a record has at least one.
JSON_FORMATS = {
    SourceName.OSM: ("features", {"geometry"}),
    SourceName.NPS: ("data", {"campsites"}),
    SourceName.RIDB: ("RECDATA", {"FacilityName", "CampsiteID"}),
}


class InputFileError(Exception):
    pass


def read_files(paths: Sequence[Path]) -> list[RecordResult]:
    """Parse every record of `paths`. Raise InputFileError for the first unreadable file."""
    results: list[RecordResult] = []
    json_records: dict[SourceName, list[Any]] = {source: [] for source in JSON_FORMATS}
    for path in paths:
        try:
            if suffix := OSM_EXTRACT_SUFFIX.search(path.name.lower()):
                results.extend(read_osm_extract(path, file_format=suffix[1]))
            else:
                source, records = _read_json_records(path)
                json_records[source].extend(records)
        except (UnicodeDecodeError, json.JSONDecodeError) as error:
            raise InputFileError(
                f"{path}: not valid UTF-8 JSON ({error}). Expected {SUPPORTED_FORMATS}."
            ) from error
        except (OSError, EOFError, RuntimeError, zlib.error) as error:
            raise InputFileError(f"{path}: cannot be read ({error}).") from error

    for source, records in json_records.items():
        results.extend(_parse_json_records(source, records))
    return results


def _read_json_records(path: Path) -> tuple[SourceName, list[Any]]:
    open_file = gzip.open if path.suffix.lower() == ".gz" else open
    with open_file(path, "rt", encoding="utf-8-sig") as file:
        documents = list(_decode_documents(file.read()))
    for source, (list_key, record_keys) in JSON_FORMATS.items():
        records = [record for page in documents for record in _get_records(page, list_key)]
        if any(isinstance(record, dict) and record_keys & record.keys() for record in records):
            if source == SourceName.OSM and not any(map(_has_tourism_tag, records)):
                continue
            return source, records
    raise InputFileError(f"{path}: unknown format, or no records. Expected {SUPPORTED_FORMATS}.")


def _decode_documents(text: str) -> Iterator[Any]:
    """Yield each JSON value of `text`, which is one document or JSON Lines."""
    decoder = json.JSONDecoder()
    index = 0
    while index < len(text):
        if text[index].isspace():
            index += 1
        else:
            document, index = decoder.raw_decode(text, index)
            yield document


def _get_records(document: Any, list_key: str) -> list[Any]:
    """Return the records of a page, of a list of pages or records, or of a single record."""
    if isinstance(document, list):
        return [record for entry in document for record in _get_records(entry, list_key)]
    is_page = isinstance(document, dict) and isinstance(document.get(list_key), list)
    return list(document[list_key]) if is_page else [document]


def _has_tourism_tag(feature: Any) -> bool:
    properties = feature.get("properties") if isinstance(feature, dict) else None
    return isinstance(properties, dict) and "tourism" in properties


def _parse_json_records(source: SourceName, records: list[Any]) -> Iterator[RecordResult]:
    objects = [record for record in records if isinstance(record, dict)]
    for record in records:
        if not isinstance(record, dict):
            detail = f"expected an object, got {record!r:.40}"
            yield SkippedRecord(source, "", "", SkipReason.MALFORMED, detail)
    if source == SourceName.RIDB:
        yield from parse_ridb_records(objects)
    else:
        parse_record = parse_nps_record if source == SourceName.NPS else parse_geojson_feature
        yield from map(parse_record, objects)
