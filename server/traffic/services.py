"""Rules for drivers' traffic reports and votes."""

import math
from dataclasses import asdict, dataclass
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import timezone
from rest_framework.exceptions import NotFound
from rest_framework.generics import get_object_or_404

from accounts.models import User
from core.errors import ApiError
from core.idempotency import create_once
from core.rate_limits import RateLimit, enforce_rate_limit
from regions.geometry import Bbox, compute_turn_angle
from traffic.events import publish_alert
from traffic.models import TrafficAlert, TrafficKind, TrafficSource

REPORT_RATE_LIMIT = RateLimit("traffic-report", 6, timedelta(minutes=10))
VOTE_RATE_LIMIT = RateLimit("traffic-vote", 20, timedelta(minutes=10))

DEFAULT_DELAYS_S: dict[str, int] = {
    TrafficKind.JAM: 300,
    TrafficKind.INCIDENT: 180,
    TrafficKind.CLOSURE: 900,
}
LIFETIMES: dict[str, timedelta] = {
    TrafficKind.JAM: timedelta(minutes=30),
    TrafficKind.INCIDENT: timedelta(hours=1),
    TrafficKind.CLOSURE: timedelta(hours=4),
}
CLEAR_VOTES_FOR_CONFIRMED_ALERT = 2
# About 300 m.
DUPLICATE_RADIUS_DEG = 0.0027
DUPLICATE_HEADING_TOLERANCE_DEG = 45


@dataclass(frozen=True)
class TrafficReport:
    id: UUID
    kind: str
    lat: float
    lng: float
    heading_deg: float | None
    road_name: str


def find_active_alerts(bbox: Bbox) -> QuerySet[TrafficAlert]:
    west, south, east, north = bbox
    point_is_inside = Q(lat__range=(south, north), lng__range=(west, east))
    line_overlaps = Q(west__lte=east, south__lte=north, east__gte=west, north__gte=south)
    return TrafficAlert.objects.filter_active().filter(point_is_inside | line_overlaps)


def report_alert(user: User, report: TrafficReport) -> TrafficAlert:
    """Create an alert, or confirm the active one that describes the same event."""

    def create_or_confirm() -> TrafficAlert:
        _enforce_driver_rate_limit(REPORT_RATE_LIMIT, user)
        duplicate = _find_duplicate(report)
        if duplicate is not None:
            return _apply_vote(user, duplicate, is_present=True)
        alert = TrafficAlert.objects.create(
            **asdict(report),
            source=TrafficSource.MODERATOR if user.is_moderator else TrafficSource.DRIVER,
            delay_s=DEFAULT_DELAYS_S[report.kind],
            is_confirmed=user.is_moderator,
            expires_at=timezone.now() + LIFETIMES[report.kind],
            reporter=user,
        )
        publish_alert(alert)
        return alert

    delete_expired_alerts()
    return create_once(TrafficAlert.objects.filter(reporter=user), report.id, create_or_confirm)


def vote_on_alert(user: User, alert_id: UUID, is_present: bool) -> None:
    _enforce_driver_rate_limit(VOTE_RATE_LIMIT, user)
    with transaction.atomic():
        active_alerts = TrafficAlert.objects.filter_active().select_for_update()
        alert = get_object_or_404(active_alerts, id=alert_id)
        if alert.source == TrafficSource.WORK_ZONE:
            raise ApiError(409, "work_zone", "A work zone follows its feed and takes no votes.")
        _apply_vote(user, alert, is_present)


def withdraw_report(user: User, alert_id: UUID) -> None:
    """Undo the user's report: end the alert that it created, or the confirmation that it was."""
    _enforce_driver_rate_limit(VOTE_RATE_LIMIT, user)
    with transaction.atomic():
        active_alerts = TrafficAlert.objects.filter_active().select_for_update()
        alert = get_object_or_404(active_alerts, id=alert_id)
        confirmations = alert.votes.filter(is_present=True)
        deleted_count, _ = confirmations.filter(user=user).delete()
        if alert.reporter_id == user.id:
            if not confirmations.exists():
                alert.expires_at = timezone.now()
        elif deleted_count:
            alert.is_confirmed = (
                alert.source == TrafficSource.MODERATOR
                or confirmations.exclude(user=alert.reporter).exists()
            )
        else:
            raise NotFound
        alert.save(update_fields=["is_confirmed", "expires_at"])
        publish_alert(alert)


def delete_expired_alerts() -> None:
    """Delete ended alerts, and with them the record of where their reporters were."""
    TrafficAlert.objects.filter(expires_at__lte=timezone.now()).delete()


def _enforce_driver_rate_limit(rate_limit: RateLimit, user: User) -> None:
    """Enforce `rate_limit`, except on a moderator, who works through whole lists of alerts."""
    if not user.is_moderator:
        enforce_rate_limit(rate_limit, user.id)


def _find_duplicate(report: TrafficReport) -> TrafficAlert | None:
    lng_radius_deg = DUPLICATE_RADIUS_DEG / max(0.01, math.cos(math.radians(report.lat)))
    bbox = (
        report.lng - lng_radius_deg,
        report.lat - DUPLICATE_RADIUS_DEG,
        report.lng + lng_radius_deg,
        report.lat + DUPLICATE_RADIUS_DEG,
    )
    candidates = (
        find_active_alerts(bbox)
        .filter(kind=report.kind, road_name=report.road_name)
        .exclude(source=TrafficSource.WORK_ZONE)
        .select_for_update()
    )
    for alert in candidates:
        if _is_same_direction(alert.heading_deg, report.heading_deg):
            return alert
    return None


def _is_same_direction(first_deg: float | None, second_deg: float | None) -> bool:
    if first_deg is None or second_deg is None:
        return first_deg == second_deg
    return compute_turn_angle(first_deg, second_deg) <= DUPLICATE_HEADING_TOLERANCE_DEG


def _apply_vote(user: User, alert: TrafficAlert, is_present: bool) -> TrafficAlert:
    """Record the vote on `alert`, which the caller has locked."""
    now = timezone.now()
    is_reporter = alert.reporter_id == user.id
    alert.votes.update_or_create(user=user, defaults={"is_present": is_present})
    if is_present:
        if user.is_moderator or not is_reporter:
            alert.is_confirmed = True
            alert.expires_at = now + LIFETIMES[alert.kind]
    elif (
        user.is_moderator
        or not alert.is_confirmed
        or alert.votes.filter(is_present=False).count() >= CLEAR_VOTES_FOR_CONFIRMED_ALERT
    ):
        alert.expires_at = now
    alert.save(update_fields=["is_confirmed", "expires_at"])
    publish_alert(alert)
    return alert
