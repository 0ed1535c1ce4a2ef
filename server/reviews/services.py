from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from django.utils import timezone

from accounts.models import User
from campgrounds.models import Campground
from campgrounds.selectors import get_listed_campground
from campgrounds.services import lock_directory, publish_campground_change, save_campgrounds
from core.errors import ApiError
from core.idempotency import create_once
from core.rate_limits import RateLimit, enforce_rate_limit
from reviews import ratings
from reviews.models import ContentStatus, Review, Tip
from reviews.selectors import select_counted_reviews, select_visible_photos

REVIEW_INTERVAL = timedelta(days=30)
REVIEWS_PER_USER = RateLimit("reviews_per_user", 60, timedelta(hours=1))
TIPS_PER_USER = RateLimit("tips_per_user", 60, timedelta(hours=1))


def find_latest_review(user: User, campground_id: UUID) -> Review | None:
    reviews = Review.objects.filter(user=user, campground_id=campground_id)
    return reviews.order_by("-created_at").first()


def get_next_review_time(latest_review: Review | None) -> datetime | None:
    """Return when the author of `latest_review` may review that park again; None means now."""
    allowed_at = latest_review.created_at + REVIEW_INTERVAL if latest_review else None
    return allowed_at if allowed_at and allowed_at > timezone.now() else None


def create_review(user: User, values: dict[str, Any]) -> Review:
    def insert_review() -> Review:
        enforce_rate_limit(REVIEWS_PER_USER, user.id)
        with lock_directory():
            campground = get_listed_campground(values["campground_id"])
            latest_review = find_latest_review(user, campground.id)
            if allowed_at := get_next_review_time(latest_review):
                raise ApiError(
                    409,
                    "review_too_soon",
                    "A user may review a campground once in 30 days.",
                    {"nextReviewAllowedAt": allowed_at},
                )
            series_id = latest_review.series_id if latest_review else uuid4()
            review = Review.objects.create(user=user, series_id=series_id, **values)
            refresh_review_summary(campground.id)
        return review

    return create_once(Review.objects.filter(user=user), values["id"], insert_review)


def create_tip(user: User, values: dict[str, Any]) -> Tip:
    def insert_tip() -> Tip:
        enforce_rate_limit(TIPS_PER_USER, user.id)
        publish_campground_change(get_listed_campground(values["campground_id"]).id)
        return Tip.objects.create(user=user, **values)

    return create_once(Tip.objects.filter(user=user), values["id"], insert_tip)


def set_content_status(content: Review | Tip, status: ContentStatus) -> None:
    with lock_directory():
        content.status = status
        content.save(update_fields=["status"])
        refresh_review_summary(content.campground_id)


def refresh_review_summary(campground_id: UUID) -> None:
    """Recompute every campground field that derives from reviews, and tell open screens."""
    with lock_directory():
        _mark_superseded_reviews(campground_id)
        counted_reviews = select_counted_reviews().filter(campground_id=campground_id)
        reviews = list(counted_reviews.only("overall", "down_mbps"))
        cover_photo = select_visible_photos().filter(review__campground_id=campground_id).first()
        campground = Campground.objects.get(id=campground_id)
        campground.avg_rating = ratings.summarize_scores(reviews, "overall").average
        campground.review_count = len(reviews)
        campground.avg_down_mbps = ratings.compute_median_speed(reviews)
        campground.thumbnail_path = cover_photo.thumbnail_path if cover_photo else None
        save_campgrounds([campground])
        publish_campground_change(campground_id)


def _mark_superseded_reviews(campground_id: UUID) -> None:
    """Mark every visible review of the park except the newest of each series."""
    visible = Review.objects.filter(campground_id=campground_id, status=ContentStatus.VISIBLE)
    newest_ids = visible.order_by("series_id", "-created_at").distinct("series_id").values("id")
    visible.filter(is_superseded=False).exclude(id__in=newest_ids).update(is_superseded=True)
    visible.filter(is_superseded=True, id__in=newest_ids).update(is_superseded=False)
