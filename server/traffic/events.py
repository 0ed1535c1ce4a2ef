"""Live events. Each goes to the topic of the grid cell that contains the alert."""

import math

from django.utils import timezone

from live.events import publish_event
from traffic.models import TrafficAlert
from traffic.serializers import TrafficAlertSerializer

CELLS_PER_DEGREE = 2


def get_cell_topic(lat: float, lng: float) -> str:
    return f"traffic.{math.floor(lat * CELLS_PER_DEGREE)}_{math.floor(lng * CELLS_PER_DEGREE)}"


def publish_alert(alert: TrafficAlert) -> None:
    topic = get_cell_topic(alert.lat, alert.lng)
    if alert.starts_at <= timezone.now() < alert.expires_at:
        serialized_alert = dict(TrafficAlertSerializer(alert).data)
        publish_event(topic, {"type": "traffic.changed", "alert": serialized_alert})
    else:
        publish_event(topic, {"type": "traffic.removed", "alertId": str(alert.id)})
