"""Pages of campground summaries.

PostgreSQL renders each summary as CampgroundSerializer's JSON, and the response embeds that text.
This is twice as fast as converting the columns to Python values and back.
"""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

import orjson
from django.db import connection
from django.db.models import QuerySet

from campgrounds.models import Campground

SUMMARY_QUERY = """
    SELECT row_to_json(summary)::text, park.is_listed
    FROM ({campgrounds}) AS park, LATERAL (
        SELECT id, name, lat, lng, locality, types, discounts, amenities,
            max_site_length_m AS "maxSiteLengthM",
            max_trailer_length_m AS "maxTrailerLengthM",
            avg_rating AS "avgRating",
            review_count AS "reviewCount",
            avg_down_mbps AS "avgDownMbps",
            thumbnail_path AS "thumbnailPath",
            greatest(date_part('day', now() - data_changed_at)::int / 7, 0) AS "tabletWeeks",
            data_changed_at AS "dataChangedAt",
            updated_at AS "updatedAt"
    ) AS summary
    ORDER BY park.{ordering}
"""


@dataclass(frozen=True)
class DirectoryChanges:
    results: list[orjson.Fragment]
    deleted_ids: list[str]
    next_updated_since: datetime | None
    has_more: bool


def load_summary_page(
    campgrounds: QuerySet[Campground], after_id: UUID | None, limit: int
) -> tuple[list[orjson.Fragment], str | None]:
    """Return up to `limit` summaries in id order, and the `after_id` of the next page."""
    remaining = campgrounds.filter(id__gt=after_id) if after_id else campgrounds
    rows, has_more = _load_rows(remaining, "id", limit)
    next_id = orjson.loads(rows[-1][0])["id"] if has_more else None
    return [orjson.Fragment(summary) for summary, _ in rows], next_id


def load_changes(updated_since: datetime | None, limit: int) -> DirectoryChanges:
    """Return the first `limit` changes after `updated_since`, from one query's snapshot."""
    changed = Campground.objects.all()
    if updated_since is not None:
        changed = changed.filter(updated_at__gt=updated_since)
    rows, has_more = _load_rows(changed, "updated_at", limit)
    if rows:
        updated_since = datetime.fromisoformat(orjson.loads(rows[-1][0])["updatedAt"])
    return DirectoryChanges(
        results=[orjson.Fragment(summary) for summary, is_listed in rows if is_listed],
        deleted_ids=[orjson.loads(summary)["id"] for summary, is_listed in rows if not is_listed],
        next_updated_since=updated_since,
        has_more=has_more,
    )


def _load_rows(
    campgrounds: QuerySet[Campground], ordering: str, limit: int
) -> tuple[list[tuple[str, bool]], bool]:
    """Return the first `limit` (summary JSON, is_listed) pairs, and whether more follow."""
    sql, parameters = campgrounds.order_by(ordering)[: limit + 1].query.sql_with_params()
    with connection.cursor() as cursor:
        cursor.execute(SUMMARY_QUERY.format(campgrounds=sql, ordering=ordering), parameters)
        rows = cursor.fetchall()
    return rows[:limit], len(rows) > limit
