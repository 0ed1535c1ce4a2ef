"""Writes parsed records to the directory in one transaction."""

from collections.abc import Sequence
from dataclasses import asdict, dataclass, field
from itertools import chain
from uuid import UUID, uuid4

from campgrounds.choices import SourceName
from campgrounds.importing.duplicates import join_duplicates, load_match_keys
from campgrounds.importing.matching import MatchKey, ParkIndex, build_match_key
from campgrounds.importing.records import ParsedRecord, RecordResult, SkippedRecord, SkipReason
from campgrounds.models import SourceRecord
from campgrounds.services import BATCH_SIZE, lock_directory, rebuild_campgrounds

type RecordKey = tuple[str, str]

# These describe a fault of the record, not the park, so an earlier good copy stays.
TRANSIENT_REASONS = frozenset({SkipReason.MALFORMED, SkipReason.BAD_COORDINATES})


@dataclass
class ImportReport:
    skipped: list[SkippedRecord]
    accepted_count: int
    merged: list[tuple[ParsedRecord, UUID]] = field(default_factory=list)
    # The (unlisted, kept) ids of stored parks that turned out to be one.
    joined: list[tuple[UUID, UUID]] = field(default_factory=list)
    created_count: int = 0
    updated_count: int = 0
    unlisted_count: int = 0


def write_records(results: Sequence[RecordResult]) -> ImportReport:
    """Store `results`. A known record keeps its campground, so reviews survive a re-import."""
    parsed = {_get_key(result): result for result in results if isinstance(result, ParsedRecord)}
    skipped = [result for result in results if isinstance(result, SkippedRecord)]
    report = ImportReport(skipped=skipped, accepted_count=len(parsed))
    with lock_directory():
        stored = {_get_key(record): record for record in SourceRecord.objects.all()}
        new_records = [record for key, record in parsed.items() if key not in stored]
        campground_ids = _update_records(stored, parsed)
        campground_ids |= _withdraw_records(stored, parsed, skipped)
        keys_by_campground = load_match_keys()
        campground_ids |= _create_records(new_records, keys_by_campground, report)
        changed = rebuild_campgrounds(campground_ids)
        report.joined = join_duplicates(keys_by_campground)
        rebuild_campgrounds(set(chain(*report.joined)))
    report.unlisted_count = sum(not campground.is_listed for campground in changed)
    report.updated_count = len(changed) - report.created_count - report.unlisted_count
    return report


def _get_key(record: RecordResult | SourceRecord) -> RecordKey:
    return record.source, record.external_id


def _update_records(
    stored: dict[RecordKey, SourceRecord], parsed: dict[RecordKey, ParsedRecord]
) -> set[UUID]:
    changed = []
    for key in stored.keys() & parsed.keys():
        record, facts, url = stored[key], asdict(parsed[key].facts), parsed[key].url
        if (record.facts, record.url, record.is_withdrawn) != (facts, url, False):
            record.facts, record.url, record.is_withdrawn = facts, url, False
            changed.append(record)
    SourceRecord.objects.bulk_update(changed, ["facts", "url", "is_withdrawn"], BATCH_SIZE)
    return {record.campground_id for record in changed}


def _withdraw_records(
    stored: dict[RecordKey, SourceRecord],
    parsed: dict[RecordKey, ParsedRecord],
    skipped: list[SkippedRecord],
) -> set[UUID]:
    """Withdraw the stored records that no longer describe an open RV park."""
    keys = {_get_key(record) for record in skipped if record.reason not in TRANSIENT_REASONS}
    records = [stored[key] for key in (keys & stored.keys()) - parsed.keys()]
    SourceRecord.objects.filter(id__in=[record.id for record in records]).update(is_withdrawn=True)
    return {record.campground_id for record in records}


def _create_records(
    records: list[ParsedRecord],
    keys_by_campground: dict[UUID, list[MatchKey]],
    report: ImportReport,
) -> set[UUID]:
    """Store each record with its matching park or a new one, and add it to `keys_by_campground`."""
    index = ParkIndex()
    for stored_id, keys in keys_by_campground.items():
        for key in keys:
            index.add_record(key, stored_id)
    rows = []
    # Agencies come first, so that OSM's duplicates attach to their parks in any file order.
    for record in sorted(records, key=lambda r: (r.source == SourceName.OSM, *_get_key(r))):
        match_key = build_match_key(record.source, record.facts)
        campground_id = index.find_campground(match_key)
        if campground_id is None:
            campground_id = uuid4()
            report.created_count += 1
        else:
            report.merged.append((record, campground_id))
        index.add_record(match_key, campground_id)
        keys_by_campground.setdefault(campground_id, []).append(match_key)
        rows.append(
            SourceRecord(
                campground_id=campground_id,
                source=record.source,
                external_id=record.external_id,
                url=record.url,
                facts=asdict(record.facts),
            )
        )
    # The foreign key is checked at commit, by when rebuild_campgrounds has made the new parks.
    SourceRecord.objects.bulk_create(rows, BATCH_SIZE)
    return {row.campground_id for row in rows}
