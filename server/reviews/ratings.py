"""The rating formulas. Each takes the counted reviews of one park, newest first."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from statistics import median

from reviews.models import Review

SPEED_REPORT_COUNT = 20


@dataclass(frozen=True)
class ScoreSummary:
    average: float | None
    count: int


@dataclass(frozen=True)
class CarrierSpeed:
    carrier: str
    median_down_mbps: float | None
    report_count: int


def summarize_scores(reviews: Sequence[Review], field_name: str) -> ScoreSummary:
    """Return the mean of the score `field_name`, rounded half up to one decimal."""
    scores = [score for review in reviews if (score := getattr(review, field_name)) is not None]
    if not scores:
        return ScoreSummary(None, 0)
    mean = (Decimal(sum(scores)) / len(scores)).quantize(Decimal("0.1"), ROUND_HALF_UP)
    return ScoreSummary(float(mean), len(scores))


def count_ratings(reviews: Sequence[Review]) -> list[int]:
    """Return the number of reviews with 1, 2, 3, 4 and 5 stars."""
    counts = Counter(review.overall for review in reviews)
    return [counts[stars] for stars in range(1, 6)]


def get_recent_speeds(reviews: Sequence[Review]) -> list[float]:
    speeds = [review.down_mbps for review in reviews if review.down_mbps is not None]
    return speeds[:SPEED_REPORT_COUNT]


def compute_median_speed(reviews: Sequence[Review]) -> float | None:
    speeds = get_recent_speeds(reviews)
    return round(median(speeds), 3) if speeds else None


def compute_carrier_speeds(reviews: Sequence[Review]) -> list[CarrierSpeed]:
    """Return the median of each carrier's own latest reports, fastest first."""
    reviews_by_carrier = defaultdict(list)
    for review in reviews:
        if review.carrier is not None and review.down_mbps is not None:
            reviews_by_carrier[review.carrier].append(review)
    speeds = [
        CarrierSpeed(carrier, compute_median_speed(reports), len(get_recent_speeds(reports)))
        for carrier, reports in reviews_by_carrier.items()
    ]
    return sorted(speeds, key=lambda speed: speed.median_down_mbps or 0, reverse=True)
