from uuid import uuid4

import pytest

from accounts.models import User
from routing.models import RestrictionOverride, RestrictionReport
from routing.override_services import REPORT_RATE_LIMIT
from tests.factories import create_client, create_user
from tests.routing.bypass import BYPASS, DIRECT

REPORTS = "/restriction-reports"
QUEUE = "/moderation/restriction-reports"


def build_report(**fields):
    return {"id": str(uuid4()), "kind": "height", "lat": 39.6, "lng": -116.6, **fields}


def post_report(client, **fields):
    response = client.post(REPORTS, build_report(**fields))
    assert response.status_code == 201, response.json()
    return response.json()["id"]


def list_ids(client, path):
    return [item["id"] for item in client.get(path).json()["results"]]


def test_replayed_report_is_stored_once(client):
    report = build_report()

    first, second = client.post(REPORTS, report), client.post(REPORTS, report)

    assert first.json() == second.json()
    assert RestrictionReport.objects.count() == 1


def test_details_are_added_later(client):
    report_id = post_report(client)

    report = client.patch(f"{REPORTS}/{report_id}", {"limitM": 3.4, "note": "Rail bridge"}).json()

    assert (report["limitM"], report["note"], report["state"]) == (3.4, "Rail bridge", "open")


def test_changing_kind_clears_other_limit(client):
    report_id = post_report(client, limitM=3.4)

    report = client.patch(f"{REPORTS}/{report_id}", {"kind": "weight", "limitKg": 5000}).json()

    assert (report["limitM"], report["limitKg"]) == (None, 5000)


def test_reports_are_private(client):
    report_id = post_report(client)
    other_client = create_client(create_user())

    assert list_ids(client, REPORTS) == [report_id]
    assert list_ids(other_client, REPORTS) == []
    assert other_client.patch(f"{REPORTS}/{report_id}", {"note": "x"}).status_code == 404


def test_reports_are_rate_limited(client):
    for _ in range(REPORT_RATE_LIMIT.request_count):
        post_report(client)

    assert client.post(REPORTS, build_report()).status_code == 429


def test_queue_lists_open_reports_oldest_first(client, moderator_client):
    first_id, dismissed_id, last_id = (post_report(client) for _ in range(3))

    moderator_client.post(f"{QUEUE}/{dismissed_id}/dismiss")

    assert list_ids(moderator_client, QUEUE) == [first_id, last_id]


def test_report_changes_routes_only_once_accepted(draw_bypass, client, moderator_client):
    region = draw_bypass({})
    report_id = post_report(client, limitM=3.5, **region.get_point("1"))
    assert region.get_path("AD") == DIRECT

    moderator_client.post(f"{QUEUE}/{report_id}/accept", {})

    assert region.get_path("AD") == BYPASS


def test_report_without_limit_needs_one_from_moderator(draw_bypass, client, moderator_client):
    draw_bypass({})
    path = f"{QUEUE}/{post_report(client)}/accept"

    assert list(moderator_client.post(path, {}).json()["fieldErrors"]) == ["limitM"]
    assert moderator_client.post(path, {"limitM": 3.2}).json()["limitM"] == 3.2


def test_report_is_accepted_once(draw_bypass, client, moderator_client):
    draw_bypass({})
    path = f"{QUEUE}/{post_report(client, limitM=3.5)}/accept"
    moderator_client.post(path, {})

    assert moderator_client.post(path, {}).status_code == 409
    assert RestrictionOverride.objects.count() == 1


def test_resolved_report_cannot_be_edited(client, moderator_client):
    report_id = post_report(client)
    moderator_client.post(f"{QUEUE}/{report_id}/dismiss")

    assert client.patch(f"{REPORTS}/{report_id}", {"note": "x"}).json()["code"] == "report_resolved"


@pytest.mark.parametrize(("heading_deg", "expected_road"), [(0, "CD"), (270, "AB")])
def test_heading_selects_road_at_crossing(
    draw_map, client, moderator_client, heading_deg, expected_road
):
    drawing = """
          C
        A-1-B
          D
    """
    region = draw_map(drawing, {"AB": {"bridge": "yes"}, "CD": {}})
    report_id = post_report(client, limitM=3.5, headingDeg=heading_deg, **region.get_point("1"))

    override = moderator_client.post(f"{QUEUE}/{report_id}/accept", {}).json()

    assert override["roadName"] == expected_road


def test_override_outlives_accounts_of_reporter_and_moderator(
    draw_bypass, client, moderator_client
):
    draw_bypass({})
    moderator_client.post(f"{QUEUE}/{post_report(client, limitM=3.5)}/accept", {})

    User.objects.all().delete()

    assert (RestrictionReport.objects.count(), RestrictionOverride.objects.count()) == (0, 1)
