"""Pages of campground summaries.

The generated column `summary_members` holds CampgroundSerializer's JSON without its braces and
`tabletWeeks`, and the response embeds that text: rendering on each read takes five times as long.
A new summary field needs a migration of the column. It is not a GeneratedField, because that
field's system check makes every management command connect to the database.
"""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

import orjson
from django.db.models import QuerySet
from django.db.models.expressions import RawSQL

from campgrounds.models import Campground

SUMMARY_JSON = RawSQL(
    """'{"tabletWeeks":' || greatest(date_part('day', now() - data_changed_at)::int / 7, 0)
    || ',' || summary_members || '}'""",
    params=[],
)


@dataclass(frozen=True)
class DirectoryChanges:
    results: orjson.Fragment
    deleted_ids: list[str]
    next_updated_since: datetime | None
    has_more: bool


def load_summary_page(
    campgrounds: QuerySet[Campground], after_id: UUID | None, limit: int
) -> tuple[orjson.Fragment, str | None]:
    """Return up to `limit` summaries in id order, and the `after_id` of the next page."""
    remaining = campgrounds.filter(id__gt=after_id) if after_id else campgrounds
    rows, has_more = _load_rows(remaining, "id", limit)
    next_id = orjson.loads(rows[-1][0])["id"] if has_more else None
    return _build_json_array(summary for summary, _ in rows), next_id


def load_changes(updated_since: datetime | None, limit: int) -> DirectoryChanges:
    """Return the first `limit` changes after `updated_since`, from one query's snapshot."""
    changed = Campground.objects.all()
    if updated_since is not None:
        changed = changed.filter(updated_at__gt=updated_since)
    rows, has_more = _load_rows(changed, "updated_at", limit)
    if rows:
        updated_since = datetime.fromisoformat(orjson.loads(rows[-1][0])["updatedAt"])
    return DirectoryChanges(
        results=_build_json_array(summary for summary, is_listed in rows if is_listed),
        deleted_ids=[orjson.loads(summary)["id"] for summary, is_listed in rows if not is_listed],
        next_updated_since=updated_since,
        has_more=has_more,
    )


def _build_json_array(summaries: Iterable[str]) -> orjson.Fragment:
    return orjson.Fragment(f"[{','.join(summaries)}]")


def _load_rows(
    campgrounds: QuerySet[Campground], ordering: str, limit: int
) -> tuple[list[tuple[str, bool]], bool]:
    """Return the first `limit` (summary JSON, is_listed) pairs, and whether more follow."""
    rows = list(campgrounds.order_by(ordering).values_list(SUMMARY_JSON, "is_listed")[: limit + 1])
    return rows[:limit], len(rows) > limit
