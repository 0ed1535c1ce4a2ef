from django.db.models import Prefetch, QuerySet

from reviews.models import ContentStatus, Photo, Review, Tip

NEWEST_FIRST = ("-created_at", "-id")


def select_processed_photos() -> QuerySet[Photo]:
    return Photo.objects.exclude(image="").order_by("created_at")


def select_visible_photos() -> QuerySet[Photo]:
    """Newest review first, and within a review in the order of upload."""
    photos = select_processed_photos().filter(review__status=ContentStatus.VISIBLE)
    return photos.order_by("-review__created_at", "created_at")


def select_visible_reviews() -> QuerySet[Review]:
    return (
        Review.objects.filter(status=ContentStatus.VISIBLE)
        .select_related("user")
        .prefetch_related(Prefetch("photos", select_processed_photos()))
        .order_by(*NEWEST_FIRST)
    )


def select_counted_reviews() -> QuerySet[Review]:
    """Each author's newest visible review of a park."""
    reviews = Review.objects.filter(status=ContentStatus.VISIBLE, is_superseded=False)
    return reviews.defer("text").order_by(*NEWEST_FIRST)


def select_visible_tips() -> QuerySet[Tip]:
    tips = Tip.objects.filter(status=ContentStatus.VISIBLE)
    return tips.select_related("user").order_by(*NEWEST_FIRST)
