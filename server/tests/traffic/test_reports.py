import uuid
from datetime import timedelta

import pytest
from django.utils import timezone

from tests.factories import create_client, create_moderator, create_user
from traffic.models import TrafficAlert
from traffic.services import REPORT_RATE_LIMIT

BBOX = "-112,34,-111,35"


def post_report(client, **values):
    defaults = {"kind": "jam", "lat": 34.6, "lng": -111.8, "headingDeg": 10, "roadName": "I 17"}
    return client.post("/traffic", {"id": str(uuid.uuid4()), **defaults, **values}, format="json")


def put_vote(client, alert, is_present):
    return client.put(f"/traffic/{alert['id']}/vote", {"isPresent": is_present}, format="json")


def list_alerts(client, bbox=BBOX):
    return client.get("/traffic", {"bbox": bbox}).json()["results"]


def create_other_client():
    return create_client(create_user())


def test_report_is_listed_unconfirmed_with_its_road_heading_and_default_delay(client):
    post_report(client)

    [alert] = list_alerts(create_other_client())

    assert (alert["roadName"], alert["headingDeg"]) == ("I 17", 10)
    assert (alert["delayS"], alert["isConfirmed"]) == (300, False)


def test_alert_outside_bbox_is_not_listed(client):
    post_report(client)

    assert list_alerts(client, "-111,34,-110,35") == []


def test_expired_alert_is_not_listed(client):
    post_report(client)
    TrafficAlert.objects.update(expires_at=timezone.now())

    assert list_alerts(client) == []


def test_expired_alerts_are_deleted_with_the_next_report(client):
    post_report(client)
    TrafficAlert.objects.update(expires_at=timezone.now())

    post_report(client, lat=34.9)

    assert TrafficAlert.objects.count() == 1


def test_neither_list_nor_event_reveals_the_reporter(client, user, published_events):
    post_report(client)

    output = repr([list_alerts(client), published_events])

    assert all(secret not in output for secret in [str(user.id), user.email, user.display_name])


def test_report_is_published_to_its_cell(client, published_events):
    alert = post_report(client).json()

    assert published_events == [("traffic.69_-224", {"type": "traffic.changed", "alert": alert})]


def test_replayed_report_returns_the_first_alert(client):
    first = post_report(client).json()

    assert post_report(client, id=first["id"]).json() == first
    assert TrafficAlert.objects.count() == 1


def test_reporter_cannot_confirm_their_own_closure(client):
    alert = post_report(client, kind="closure").json()

    put_vote(client, alert, True)
    post_report(client, kind="closure")

    assert [alert["isConfirmed"] for alert in list_alerts(client)] == [False]


def test_another_driver_confirms_and_extends_an_alert(client):
    alert = post_report(client).json()
    TrafficAlert.objects.update(expires_at=timezone.now() + timedelta(minutes=1))

    put_vote(create_other_client(), alert, True)

    stored = TrafficAlert.objects.get()
    assert stored.is_confirmed
    assert stored.expires_at > timezone.now() + timedelta(minutes=29)


def test_second_drivers_report_of_the_same_event_confirms_it(client):
    post_report(client)

    post_report(create_other_client(), lat=34.601, headingDeg=355)

    assert [alert["isConfirmed"] for alert in list_alerts(client)] == [True]


@pytest.mark.parametrize(
    "difference",
    [{"headingDeg": 190}, {"roadName": "Frontage Road"}, {"kind": "incident"}, {"lat": 34.61}],
)
def test_report_of_another_event_confirms_nothing(client, difference):
    post_report(client)

    post_report(create_other_client(), **difference)

    assert [alert["isConfirmed"] for alert in list_alerts(client)] == [False, False]


def test_moderator_report_is_confirmed_at_once(db):
    alert = post_report(create_client(create_moderator()), kind="closure").json()

    assert (alert["source"], alert["isConfirmed"]) == ("moderator", True)


def test_one_vote_clears_an_unconfirmed_alert(client, published_events):
    alert = post_report(client).json()

    put_vote(create_other_client(), alert, False)

    assert list_alerts(client) == []
    assert published_events[-1][1] == {"type": "traffic.removed", "alertId": alert["id"]}


def test_confirmed_alert_needs_two_different_drivers_to_clear(client):
    alert = post_report(create_client(create_moderator())).json()

    put_vote(client, alert, False)
    put_vote(client, alert, False)
    assert len(list_alerts(client)) == 1

    put_vote(create_other_client(), alert, False)
    assert list_alerts(client) == []


def test_moderator_clears_a_confirmed_alert_alone(client):
    alert = post_report(client).json()
    put_vote(create_other_client(), alert, True)

    put_vote(create_client(create_moderator()), alert, False)

    assert list_alerts(client) == []


def test_vote_does_not_revive_an_expired_alert(client):
    alert = post_report(client).json()
    TrafficAlert.objects.update(expires_at=timezone.now())

    assert put_vote(create_other_client(), alert, True).status_code == 404


def test_work_zone_takes_no_votes(client):
    alert = post_report(client, kind="closure").json()
    TrafficAlert.objects.update(source="workZone")

    assert put_vote(create_other_client(), alert, True).status_code == 409


def test_reports_are_rate_limited(client, settings):
    settings.RATE_LIMIT_MULTIPLIER = 1
    for index in range(REPORT_RATE_LIMIT.request_count):
        assert post_report(client, lat=34 + index / 10).status_code == 201

    assert post_report(client).status_code == 429


def test_moderator_is_not_rate_limited(db, settings):
    settings.RATE_LIMIT_MULTIPLIER = 1
    client = create_client(create_moderator())
    for index in range(REPORT_RATE_LIMIT.request_count):
        post_report(client, lat=34 + index / 10)

    assert post_report(client).status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [("lat", 91), ("lat", "NaN"), ("lng", -181), ("kind", "police"), ("headingDeg", 400)],
)
def test_invalid_report_names_the_field(client, field, value):
    response = post_report(client, **{field: value})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, [field])


@pytest.mark.parametrize("query", [{}, {"bbox": "1,2,3"}, {"bbox": "0,50,1,40"}])
def test_invalid_bbox_is_refused(client, query):
    response = client.get("/traffic", query)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, ["bbox"])


def test_reporting_needs_sign_in(anonymous_client):
    assert post_report(anonymous_client).status_code == 401


def withdraw_report(client, alert):
    return client.delete(f"/traffic/{alert['id']}/report")


def test_withdrawn_report_is_removed_for_every_driver(client, published_events):
    alert = post_report(client).json()

    withdraw_report(client, alert)

    assert list_alerts(client) == []
    assert published_events[-1][1] == {"type": "traffic.removed", "alertId": alert["id"]}


def test_withdrawn_report_stays_if_another_driver_confirmed_it(client):
    alert = post_report(client).json()
    post_report(create_other_client())

    withdraw_report(client, alert)

    assert len(list_alerts(client)) == 1


def test_withdrawing_a_second_report_leaves_the_first_unconfirmed(client):
    post_report(create_other_client(), kind="closure")
    alert = post_report(client, kind="closure").json()

    withdraw_report(client, alert)

    assert [alert["isConfirmed"] for alert in list_alerts(client)] == [False]


def test_withdrawing_a_second_report_leaves_a_moderators_alert_confirmed(client):
    post_report(create_client(create_moderator()), kind="closure")
    alert = post_report(client, kind="closure").json()

    withdraw_report(client, alert)

    assert [alert["isConfirmed"] for alert in list_alerts(client)] == [True]


def test_another_drivers_report_cannot_be_withdrawn(client):
    alert = post_report(create_other_client()).json()

    assert withdraw_report(client, alert).status_code == 404
    assert len(list_alerts(client)) == 1
