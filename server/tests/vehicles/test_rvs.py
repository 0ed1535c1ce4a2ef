import time
import uuid
from threading import Event

import pytest
from django.db import transaction

from tests.factories import create_client, create_rv, create_user, run_concurrently

RV = {"name": "Big Sky", "type": "classA", "heightM": 3.8, "lengthM": 11, "weightKg": 9000}
TOW_FIGURES = {"towLengthM": 6.4, "towWeightKg": 3600}


def post_rv(client, **values):
    return client.post("/rvs", {**RV, **values})


def get_active_rv_id(client):
    return client.get("/me").json()["activeRvId"]


def test_only_the_first_rv_becomes_active(client):
    first_id = post_rv(client).json()["id"]
    post_rv(client)

    assert get_active_rv_id(client) == first_id


def test_width_and_propane_default_to_the_safe_values(client):
    body = post_rv(client).json()

    assert (body["widthM"], body["carriesPropane"]) == (2.6, True)


def test_replayed_creation_writes_nothing(client, user):
    rv_id = str(uuid.uuid4())
    post_rv(client, id=rv_id)

    assert post_rv(client, id=rv_id, name="Replay").json()["name"] == "Big Sky"
    assert user.rvs.count() == 1


def test_id_of_another_users_rv_is_a_conflict(client):
    assert post_rv(client, id=str(create_rv(create_user()).id)).status_code == 409


@pytest.mark.parametrize(
    ("field", "value"),
    [("heightM", 38), ("lengthM", 0), ("weightKg", -1), ("widthM", 8.5), ("name", "x" * 41)],
)
def test_implausible_value_names_the_field(client, field, value):
    assert list(post_rv(client, **{field: value}).json()["fieldErrors"]) == [field]


@pytest.mark.parametrize("values", [{"type": "fifthWheel"}, {"towing": True}])
def test_combination_needs_the_other_vehicles_figures(client, values):
    assert set(post_rv(client, **values).json()["fieldErrors"]) == set(TOW_FIGURES)


def test_tow_figures_are_cleared_when_towing_ends(client):
    rv_id = post_rv(client, towing=True, **TOW_FIGURES).json()["id"]

    assert client.patch(f"/rvs/{rv_id}", {"towing": False}).json()["towLengthM"] is None


@pytest.mark.django_db(transaction=True)
def test_edit_keeps_the_tow_figures_of_a_concurrent_edit(user, client):
    path = f"/rvs/{create_rv(user).id}"
    is_first_edit_written = Event()

    def send_edit(index):
        if index == 0:
            with transaction.atomic():
                client.patch(path, {"towing": True, **TOW_FIGURES})
                is_first_edit_written.set()
                time.sleep(0.3)
        else:
            is_first_edit_written.wait(10)
            client.patch(path, {"odometerKm": 1000})

    run_concurrently(send_edit, 2)

    assert client.get(path).json()["towWeightKg"] == TOW_FIGURES["towWeightKg"]


def test_activation_changes_the_active_rv(client):
    post_rv(client)
    second_id = post_rv(client).json()["id"]

    assert client.post(f"/rvs/{second_id}/activate").json()["activeRvId"] == second_id


def test_deleting_the_active_rv_activates_another(client):
    first_id = post_rv(client).json()["id"]
    second_id = post_rv(client).json()["id"]

    client.delete(f"/rvs/{first_id}")

    assert get_active_rv_id(client) == second_id


def test_another_users_rv_is_not_found(client):
    assert client.get(f"/rvs/{create_rv(create_user()).id}").status_code == 404


@pytest.mark.django_db(transaction=True)
def test_account_holds_20_rvs_even_when_they_are_added_concurrently(user):
    for _ in range(19):
        create_rv(user)

    statuses = run_concurrently(lambda index: post_rv(create_client(user)).status_code, 6)

    assert sorted(statuses) == [201] + [409] * 5
