"""The campground detail, for the API and for offline packs."""

from typing import Any

from django.db.models import Prefetch, QuerySet

from campgrounds.models import Campground, SourceRecord
from reviews import ratings, selectors
from reviews.models import SCORE_FIELDS
from reviews.serializers import CampgroundDetailSerializer

DETAIL_REVIEW_COUNT = 20
DETAIL_TIP_COUNT = 50
DETAIL_PHOTO_COUNT = 20


def serialize_campground_details(campgrounds: QuerySet[Campground]) -> list[dict[str, Any]]:
    """Return the CampgroundDetail JSON of each campground, in a constant number of queries."""
    sources = SourceRecord.objects.filter(is_withdrawn=False).defer("facts").order_by("id")
    # One row more than is shown tells whether there are more.
    reviews = selectors.select_visible_reviews()[: DETAIL_REVIEW_COUNT + 1]
    tips = selectors.select_visible_tips()[: DETAIL_TIP_COUNT + 1]
    rows: list[Any] = list(
        campgrounds.prefetch_related(
            Prefetch("source_records", sources, to_attr="active_sources"),
            Prefetch("reviews", selectors.select_counted_reviews(), to_attr="counted_reviews"),
            Prefetch("reviews", reviews, to_attr="latest_reviews"),
            Prefetch("tips", tips, to_attr="latest_tips"),
        )
    )
    for campground in rows:
        campground.feedback = _summarize_feedback(campground)
    return list(CampgroundDetailSerializer(rows, many=True).data)  # type: ignore[arg-type]


def _summarize_feedback(campground: Any) -> dict[str, Any]:
    counted = campground.counted_reviews
    tow_parking = [review.tow_parking for review in counted]
    photos = [photo for review in campground.latest_reviews for photo in review.photos.all()]
    return {
        "sources": {record.source: record for record in campground.active_sources}.values(),
        "scores": {name: ratings.summarize_scores(counted, name) for name in SCORE_FIELDS},
        "rating_counts": ratings.count_ratings(counted),
        "tow_parking": {"yes_count": tow_parking.count(True), "no_count": tow_parking.count(False)},
        "carrier_speeds": ratings.compute_carrier_speeds(counted),
        "photos": photos[:DETAIL_PHOTO_COUNT],
        "reviews": campground.latest_reviews[:DETAIL_REVIEW_COUNT],
        "has_more_reviews": len(campground.latest_reviews) > DETAIL_REVIEW_COUNT,
        "tips": campground.latest_tips[:DETAIL_TIP_COUNT],
        "has_more_tips": len(campground.latest_tips) > DETAIL_TIP_COUNT,
    }
