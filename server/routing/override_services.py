"""Moderators' overrides, and the drivers' reports from which most of them come."""

from collections.abc import Mapping
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from rest_framework.exceptions import ValidationError

from accounts.models import User
from core.errors import ApiError
from core.idempotency import create_once
from core.rate_limits import RateLimit, enforce_rate_limit
from core.region_directory import get_region_directory
from regions.roads import Road
from routing.models import RestrictionOverride, RestrictionReport, RestrictionReportState
from routing.override_serializers import LIMIT_FIELDS, get_limit_attribute, validate_limit
from routing.road_matching import (
    MAX_POINT_DISTANCE_M,
    find_roads_near,
    get_road_name,
    has_name,
    is_along_heading,
    snap_to_road,
)
from routing.road_network import match_override, open_region

REPORT_RATE_LIMIT = RateLimit("restriction_report", 30, timedelta(hours=1))


def create_override(moderator: User, values: Mapping[str, Any]) -> RestrictionOverride:
    """Save an override that matches a road. Without `road_name` it takes the nearest road's."""
    override = RestrictionOverride(created_by=moderator, **values)
    if not override.road_name:
        override.road_name = get_road_name(find_nearest_roads(override)[0])
    if not match_override(get_region_directory(), override):
        raise ValidationError({"roadName": "No road of this name is at this position."})
    override.save()
    return override


def find_nearest_roads(override: RestrictionOverride) -> list[Road]:
    store = open_region(get_region_directory()).store
    roads = find_roads_near(store, (override.lng, override.lat))
    if not roads:
        raise ValidationError({"lat": f"No road is within {MAX_POINT_DISTANCE_M} m."})
    return roads


def create_report(user: User, values: Mapping[str, Any]) -> RestrictionReport:
    def create_row() -> RestrictionReport:
        enforce_rate_limit(REPORT_RATE_LIMIT, user.id)
        return RestrictionReport.objects.create(user=user, **values)

    return create_once(user.restriction_reports.all(), values["id"], create_row)


def lock_open_report(reports: QuerySet[RestrictionReport], report_id: UUID) -> RestrictionReport:
    report = get_object_or_404(reports.select_for_update(), pk=report_id)
    if report.state != RestrictionReportState.OPEN:
        raise ApiError(409, "report_resolved", f"The report is already {report.state}.")
    return report


@transaction.atomic
def update_report(user: User, report_id: UUID, values: Mapping[str, Any]) -> RestrictionReport:
    report = lock_open_report(user.restriction_reports.all(), report_id)
    kind = values.get("kind", report.kind)
    validate_limit(kind, values, is_required=False)
    cleared_limits = dict.fromkeys(LIMIT_FIELDS.keys() - {get_limit_attribute(kind)})
    for attribute, value in {**values, **cleared_limits}.items():
        setattr(report, attribute, value)
    report.save()
    return report


@transaction.atomic
def accept_report(
    moderator: User, report_id: UUID, corrections: Mapping[str, Any]
) -> RestrictionOverride:
    report = lock_open_report(RestrictionReport.objects.all(), report_id)
    values = {name: getattr(report, name) for name in ("kind", "lat", "lng", "note", *LIMIT_FIELDS)}
    values |= {name: value for name, value in corrections.items() if value is not None}
    validate_limit(report.kind, values, is_required=True)
    road = select_reported_road(report, find_nearest_roads(RestrictionOverride(**values)))
    # On the road itself, so that an unnamed road cannot be confused with a nearer one.
    values["lng"], values["lat"] = snap_to_road(road, (values["lng"], values["lat"]))
    override = create_override(moderator, {**values, "road_name": get_road_name(road)})
    report.state = RestrictionReportState.ACCEPTED
    report.save(update_fields=["state"])
    return override


def select_reported_road(report: RestrictionReport, roads: list[Road]) -> Road:
    """Prefer the reported name, then the driver's heading. `roads` are nearest first.

    At a low bridge, the nearest road to a GPS fix is often the one overhead.
    """

    def has_reported_heading(road: Road) -> bool:
        position, heading_deg = (report.lng, report.lat), report.heading_deg
        return heading_deg is not None and is_along_heading(road, position, heading_deg)

    def has_reported_name(road: Road) -> bool:
        return bool(report.road_name) and has_name(road, report.road_name)

    return max(roads, key=lambda road: (has_reported_name(road), has_reported_heading(road)))


@transaction.atomic
def dismiss_report(report_id: UUID) -> None:
    report = lock_open_report(RestrictionReport.objects.all(), report_id)
    report.state = RestrictionReportState.DISMISSED
    report.save(update_fields=["state"])
