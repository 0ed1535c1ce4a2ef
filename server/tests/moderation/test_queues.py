from datetime import timedelta

from django.utils import timezone

from tests.campgrounds.factories import post_record
from traffic.models import TrafficAlert, TrafficSource


def list_values(moderator_client, path, field_name):
    return [item[field_name] for item in moderator_client.get(path).json()["results"]]


def test_open_tickets_are_oldest_first_and_closed_ones_newest_first(client, moderator_client):
    for subject in ("First", "Second"):
        post_record(client, "/tickets", subject=subject, message="A question about trips.")
    path = "/moderation/tickets"
    assert list_values(moderator_client, path, "subject") == ["First", "Second"]

    for ticket_id in list_values(moderator_client, path, "id"):
        moderator_client.post(f"{path}/{ticket_id}/close")

    assert list_values(moderator_client, f"{path}?state=closed", "subject") == ["Second", "First"]


def test_traffic_list_omits_ended_alerts_and_work_zones(client, moderator_client):
    for road_name in ("Active", "Ended", "Work zone"):
        post_record(client, "/traffic", kind="jam", lat=38.6, lng=-116.2, roadName=road_name)
    past = timezone.now() - timedelta(minutes=1)
    TrafficAlert.objects.filter(road_name="Ended").update(expires_at=past)
    TrafficAlert.objects.filter(road_name="Work zone").update(source=TrafficSource.WORK_ZONE)

    assert list_values(moderator_client, "/moderation/traffic-alerts", "roadName") == ["Active"]
