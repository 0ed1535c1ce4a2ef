"""Every write to a campground.

Writers take one lock and stamp `updated_at` under it, so the stamps increase in commit order. A
client that has read up to one stamp can therefore never miss a change with an earlier one.
"""

from collections import defaultdict
from collections.abc import Collection, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import asdict, replace
from datetime import timedelta
from uuid import UUID

from django.db import connection, transaction
from django.db.models import Max
from django.shortcuts import get_object_or_404
from django.utils import timezone

from campgrounds.choices import SourceName
from campgrounds.facts import CampgroundFacts, merge_facts
from campgrounds.models import Campground, SourceRecord
from live.events import publish_event

DIRECTORY_LOCK_KEY = 0x52494757
BATCH_SIZE = 1000
MICROSECOND = timedelta(microseconds=1)


@contextmanager
def lock_directory() -> Iterator[None]:
    """Open a transaction that excludes other directory writers. Take it before any row lock."""
    with transaction.atomic():
        with connection.cursor() as cursor:
            cursor.execute("SELECT pg_advisory_xact_lock(%s)", [DIRECTORY_LOCK_KEY])
        yield


def save_campgrounds(campgrounds: Sequence[Campground]) -> None:
    """Insert or update `campgrounds`, which the caller must have read under lock_directory."""
    with lock_directory():
        now = timezone.now()
        latest = Campground.objects.aggregate(latest=Max("updated_at"))["latest"]
        first_timestamp = max(now, latest + MICROSECOND) if latest else now
        for index, campground in enumerate(campgrounds):
            campground.updated_at = first_timestamp + index * MICROSECOND
        fields = [field.name for field in Campground._meta.concrete_fields if not field.primary_key]
        Campground.objects.bulk_create(
            campgrounds,
            BATCH_SIZE,
            update_conflicts=True,
            unique_fields=["id"],
            update_fields=fields,
        )


def rebuild_campgrounds(campground_ids: Collection[UUID]) -> list[Campground]:
    """Merge the source records of each id into its campground, and return those that changed."""
    with lock_directory():
        existing = Campground.objects.in_bulk(campground_ids)
        facts_by_campground = _load_facts(campground_ids)
        changed = []
        for campground_id in campground_ids:
            campground = existing.get(campground_id) or Campground(id=campground_id)
            values = merge_facts(facts_by_campground[campground_id])
            if any(getattr(campground, name) != value for name, value in values.items()):
                for name, value in values.items():
                    setattr(campground, name, value)
                campground.data_changed_at = timezone.now()
                changed.append(campground)
        save_campgrounds(changed)
    return changed


def _load_facts(campground_ids: Collection[UUID]) -> dict[UUID, list[CampgroundFacts]]:
    records = SourceRecord.objects.filter(campground_id__in=campground_ids, is_withdrawn=False)
    facts_by_campground = defaultdict(list)
    for record in sorted(records, key=_get_precedence):
        facts_by_campground[record.campground_id].append(CampgroundFacts(**record.facts))
    return facts_by_campground


def _get_precedence(record: SourceRecord) -> tuple[int, int, str]:
    # Among one source's duplicates, the shortest name is the park's and the others its loops'.
    return SourceName.values.index(record.source), len(record.facts["name"]), record.external_id


def apply_community_facts(campground_id: UUID, facts: CampgroundFacts) -> None:
    """Add `facts` to the community's record, which outranks every import.

    An unknown `campground_id` creates a park, and `facts` then needs a name and a position.
    """
    with lock_directory():
        record, is_new = SourceRecord.objects.get_or_create(
            source=SourceName.COMMUNITY,
            external_id=str(campground_id),
            defaults={"campground_id": campground_id, "facts": asdict(facts)},
        )
        if not is_new:
            earlier = CampgroundFacts(**record.facts)
            combined = replace(
                earlier,
                amenities=earlier.amenities | facts.amenities,
                discounts=earlier.discounts | facts.discounts,
                max_site_length_m=facts.max_site_length_m or earlier.max_site_length_m,
                is_closed=earlier.is_closed or facts.is_closed,
            )
            record.facts = asdict(combined)
            record.save(update_fields=["facts"])
        rebuild_campgrounds([campground_id])
        publish_campground_change(campground_id)


def reopen_campground(campground_id: UUID) -> None:
    """Undo an approved closure and keep the other corrections. Repeating it changes nothing."""
    with lock_directory():
        campground = get_object_or_404(Campground, id=campground_id)
        for record in campground.source_records.filter(facts__is_closed=True):
            record.facts["is_closed"] = False
            record.save(update_fields=["facts"])
            rebuild_campgrounds([campground_id])
        publish_campground_change(campground_id)


def publish_campground_change(campground_id: UUID) -> None:
    event = {"type": "campground.changed", "campgroundId": str(campground_id)}
    publish_event(f"campground.{campground_id}", event)
