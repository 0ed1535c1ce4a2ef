"""Live events. Each goes to the topic of every grid cell that contains a vertex of the alert."""

import math
from typing import Any

from django.utils import timezone

from live.events import publish_event
from regions.geometry import decode_polyline
from traffic.models import TrafficAlert
from traffic.serializers import TrafficAlertSerializer

CELLS_PER_DEGREE = 2


def get_cell_topic(lat: float, lng: float) -> str:
    return f"traffic.{math.floor(lat * CELLS_PER_DEGREE)}_{math.floor(lng * CELLS_PER_DEGREE)}"


def publish_alert(alert: TrafficAlert) -> None:
    event: dict[str, Any]
    if alert.starts_at <= timezone.now() < alert.expires_at:
        event = {"type": "traffic.changed", "alert": dict(TrafficAlertSerializer(alert).data)}
    else:
        event = {"type": "traffic.removed", "alertId": str(alert.id)}
    positions = decode_polyline(alert.polyline) if alert.polyline else [(alert.lng, alert.lat)]
    for topic in sorted({get_cell_topic(lat, lng) for lng, lat in positions}):
        publish_event(topic, event)
