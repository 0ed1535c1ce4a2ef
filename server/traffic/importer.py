"""Imports WZDx work zones as alerts that only warn: no delay, and never a confirmed closure."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

import shapely
from django.db import transaction
from django.utils import timezone

from regions.geometry import METERS_PER_DEGREE, Coordinate, compute_bbox, encode_polyline
from traffic.events import publish_alert
from traffic.models import MAX_ROAD_NAME_LENGTH, TrafficAlert, TrafficKind, TrafficSource
from traffic.services import delete_expired_alerts
from traffic.wzdx import MalformedEventError, WorkZone, parse_work_zone, read_feed

WORK_ZONE_NAMESPACE = uuid.UUID("6f1d3c0e-52a7-4b8e-9d41-7c2be0a5f913")
GEOMETRY_FIELDS = ["lat", "lng", "heading_deg", "polyline", "west", "south", "east", "north"]
FEED_FIELDS = ["kind", "road_name", "starts_at", "expires_at", *GEOMETRY_FIELDS]
SIMPLIFICATION_TOLERANCE_DEG = 3 / METERS_PER_DEGREE


@dataclass
class ImportReport:
    active_count: int = 0
    future_count: int = 0
    ended_count: int = 0
    malformed_count: int = 0
    other_type_count: int = 0
    withdrawn_count: int = 0


def import_work_zones(paths: Sequence[Path]) -> ImportReport:
    """Replace the work zones of each publisher in `paths`. An unreadable file changes nothing."""
    feeds = [read_feed(path) for path in paths]
    report = ImportReport()
    now = timezone.now()
    alerts: dict[uuid.UUID, TrafficAlert] = {}
    for feed in feeds:
        for feature in feed.features:
            try:
                work_zone = parse_work_zone(feature)
            except MalformedEventError:
                report.malformed_count += 1
                continue
            if work_zone is None:
                report.other_type_count += 1
            elif work_zone.ends_at <= now:
                report.ended_count += 1
            else:
                alert = _create_alert(feed.publisher, work_zone)
                alerts[alert.id] = alert
    report.future_count = sum(alert.starts_at > now for alert in alerts.values())
    report.active_count = len(alerts) - report.future_count
    report.withdrawn_count = _replace_alerts({feed.publisher for feed in feeds}, alerts)
    return report


def _create_alert(publisher: str, work_zone: WorkZone) -> TrafficAlert:
    lng, lat = work_zone.positions[0]
    alert = TrafficAlert(
        id=uuid.uuid5(WORK_ZONE_NAMESPACE, repr((publisher, work_zone.event_id))),
        kind=TrafficKind.CLOSURE if work_zone.is_closure else TrafficKind.INCIDENT,
        source=TrafficSource.WORK_ZONE,
        publisher=publisher,
        lat=lat,
        lng=lng,
        heading_deg=work_zone.heading_deg,
        road_name=work_zone.road_name[:MAX_ROAD_NAME_LENGTH],
        delay_s=0,
        starts_at=work_zone.starts_at,
        expires_at=work_zone.ends_at,
    )
    if len(set(work_zone.positions)) > 1:
        line = _simplify_line(work_zone.positions)
        alert.polyline = encode_polyline(line)
        alert.west, alert.south, alert.east, alert.north = compute_bbox(line)
    return alert


def _simplify_line(positions: list[Coordinate]) -> list[Coordinate]:
    line = shapely.LineString(positions).simplify(SIMPLIFICATION_TOLERANCE_DEG)
    return [(lng, lat) for lng, lat in line.coords]


def _is_unchanged(stored: TrafficAlert | None, alert: TrafficAlert) -> bool:
    return all(getattr(stored, field, None) == getattr(alert, field) for field in FEED_FIELDS)


@transaction.atomic
def _replace_alerts(publishers: set[str], alerts: dict[uuid.UUID, TrafficAlert]) -> int:
    """Store `alerts`, end the publishers' other work zones, and return how many those were."""
    delete_expired_alerts()
    stored_alerts = TrafficAlert.objects.filter(
        source=TrafficSource.WORK_ZONE, publisher__in=publishers
    ).in_bulk()
    withdrawn_alerts = [alert for alert in stored_alerts.values() if alert.id not in alerts]
    for alert in withdrawn_alerts:
        alert.expires_at = timezone.now()
    changed_alerts = withdrawn_alerts + [
        alert for alert in alerts.values() if not _is_unchanged(stored_alerts.get(alert.id), alert)
    ]
    TrafficAlert.objects.bulk_create(
        changed_alerts, update_conflicts=True, unique_fields=["id"], update_fields=FEED_FIELDS
    )
    for alert in changed_alerts:
        publish_alert(alert)
    return len(withdrawn_alerts)
