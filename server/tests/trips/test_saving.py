import uuid

import pytest

from tests.factories import create_client, create_pro_user, create_user, run_concurrently
from tests.trips.builders import build_stop, create_trip, put_trip, update_trip
from trips.models import Trip


def test_version_zero_creates_a_trip_with_ordered_stops(client):
    trip = create_trip(client, stops=[build_stop("Kingman"), build_stop("Sedona", nights=2)])

    assert trip["version"] == 1
    assert [(stop["order"], stop["label"], stop["nights"]) for stop in trip["stops"]] == [
        (0, "Kingman", 0),
        (1, "Sedona", 2),
    ]
    assert client.get(f"/trips/{trip['id']}").json() == trip


def test_saving_the_current_version_increments_it(client):
    saved = update_trip(client, create_trip(client), name="Renamed").json()

    assert (saved["name"], saved["version"]) == ("Renamed", 2)


def test_a_stale_version_conflicts_and_changes_nothing(client):
    trip = create_trip(client)
    update_trip(client, trip, name="From the browser")

    response = update_trip(client, trip, name="From the phone")

    assert (response.status_code, response.json()["code"]) == (409, "version_conflict")
    assert Trip.objects.get().name == "From the browser"


def test_repeating_a_committed_save_is_not_a_conflict(client):
    trip = create_trip(client, stops=[build_stop()], startDate="2027-03-01")
    first = update_trip(client, trip, name="Renamed")

    repeated = update_trip(client, trip, name="Renamed")

    assert (repeated.status_code, repeated.json()) == (200, first.json())


@pytest.mark.django_db(transaction=True)
def test_one_of_several_concurrent_saves_succeeds(client, user):
    trip = create_trip(client)
    clients = [create_client(user) for _ in range(4)]

    responses = run_concurrently(lambda i: update_trip(clients[i], trip, name=f"Name {i}"), 4)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_saving_a_deleted_trip_does_not_recreate_it(client):
    trip = create_trip(client)
    client.delete(f"/trips/{trip['id']}")

    assert update_trip(client, trip, name="Renamed").status_code == 404
    assert not Trip.objects.exists()


@pytest.mark.parametrize(
    ("values", "field"),
    [
        ({"name": "  "}, "name"),
        ({"name": "Bell\x07"}, "name"),
        ({"stops": [build_stop() for _ in range(51)]}, "stops"),
        ({"stops": [build_stop()] * 2}, "stops"),
        ({"stops": [build_stop(lat=91)]}, "stops.0.lat"),
        ({"stops": [build_stop(lng="NaN")]}, "stops.0.lng"),
        ({"stops": [build_stop(nights=-1)]}, "stops.0.nights"),
        ({"startDate": "2027-02-30"}, "startDate"),
        ({"dailyLimitS": 3600, "dailyLimitM": 100_000}, "non_field_errors"),
    ],
)
def test_invalid_input_names_its_field(client, values, field):
    response = put_trip(client, **values)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, [field])


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("get", ""), ("delete", ""), ("get", "/gpx"), ("post", "/route"), ("post", "/detours")],
)
def test_another_users_trip_is_not_found(client, method, suffix):
    trip = create_trip(create_client(create_pro_user()))

    assert getattr(client, method)(f"/trips/{trip['id']}{suffix}").status_code == 404


@pytest.mark.parametrize("version", [0, 1])
def test_another_users_trip_cannot_be_overwritten(client, version):
    trip = create_trip(create_client(create_pro_user()))

    assert update_trip(client, trip, version=version).status_code == 404


def test_the_list_has_only_own_trips(client):
    create_trip(create_client(create_pro_user()))
    trip = create_trip(client)

    assert client.get("/trips").json() == {"results": [trip], "next": None}


def test_the_list_uses_a_constant_number_of_queries(client, django_assert_num_queries):
    for _ in range(5):
        create_trip(client)

    with django_assert_num_queries(2):
        client.get("/trips")


def test_a_free_user_cannot_create_a_trip(db):
    response = put_trip(create_client(create_user()))

    assert (response.status_code, response.json()["code"]) == (403, "pro_required")


def test_an_expired_member_reads_but_cannot_edit(client, expire_pro):
    trip = create_trip(client)
    expire_pro()

    assert client.get("/trips").json()["results"] == [trip]
    assert update_trip(client, trip, name="Renamed").status_code == 403


def test_saving_and_deleting_notify_the_owner(
    client, user, monkeypatch, django_capture_on_commit_callbacks
):
    events = []
    monkeypatch.setattr("live.events.send_event", lambda *arguments: events.append(arguments))
    trip_id = str(uuid.uuid4())

    with django_capture_on_commit_callbacks(execute=True):
        put_trip(client, trip_id)
        client.delete(f"/trips/{trip_id}")

    assert events == [
        (f"user.{user.id}", {"type": "trip.changed", "tripId": trip_id, "version": 1}),
        (f"user.{user.id}", {"type": "trip.deleted", "tripId": trip_id}),
    ]
