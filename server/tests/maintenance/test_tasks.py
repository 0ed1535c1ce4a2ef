from datetime import UTC, datetime
from unittest import mock

import pytest

from tests.factories import create_client, create_rv, create_user


def patch_task(client, task, **changes):
    return client.patch(f"/maintenance-tasks/{task['id']}", changes, format="json")


def test_created_task_is_listed_with_its_calendar_date(task, get_tasks):
    assert get_tasks() == [task]
    assert (task["lastDoneAt"], task["lastOdometerKm"]) == ("2024-01-10", 40_000)


def test_replayed_create_returns_the_first_task(task, post_task, get_tasks):
    response = post_task(id=task["id"], name="Another name")

    assert response.json() == task
    assert get_tasks() == [task]


@pytest.mark.parametrize(
    ("values", "field"),
    [
        ({"intervalDays": None}, "intervalDays"),
        ({"intervalDays": 0}, "intervalDays"),
        ({"intervalKm": 10**12}, "intervalKm"),
        ({"lastDoneAt": "2999-01-01"}, "lastDoneAt"),
        ({"lastDoneAt": "0001-01-01"}, "lastDoneAt"),
        ({"lastDoneAt": "2024-02-30"}, "lastDoneAt"),
        ({"lastOdometerKm": -1}, "lastOdometerKm"),
        ({"name": "  "}, "name"),
        ({"notes": "a\x00b"}, "notes"),
    ],
)
def test_invalid_task_is_refused_with_the_field_named(post_task, get_tasks, values, field):
    response = post_task(**values)

    assert response.status_code == 400
    assert field in response.json()["fieldErrors"]
    assert get_tasks() == []


@pytest.mark.parametrize(("utc_hour", "expected_status"), [(9, 400), (10, 201)])
def test_date_is_accepted_once_it_begins_in_any_time_zone(post_task, utc_hour, expected_status):
    with mock.patch("maintenance.serializers.timezone") as timezone:
        timezone.now.return_value = datetime(2025, 3, 1, utc_hour, tzinfo=UTC)

        assert post_task(lastDoneAt="2025-03-02").status_code == expected_status


def test_edit_changes_only_the_given_fields(client, task):
    response = patch_task(client, task, intervalKm=8000)

    assert response.json() == {**task, "intervalKm": 8000}


def test_edit_cannot_remove_the_last_interval(client, task, get_tasks):
    response = patch_task(client, task, intervalDays=None)

    assert response.status_code == 400
    assert get_tasks() == [task]


def test_replayed_delete_succeeds(client, task, get_tasks):
    responses = [client.delete(f"/maintenance-tasks/{task['id']}") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert get_tasks() == []


def test_task_cannot_be_added_to_another_users_rv(post_task):
    assert post_task(rvId=str(create_rv(create_user()).id)).status_code == 404


def test_another_user_cannot_read_edit_or_delete_a_task(task, get_tasks):
    other_client = create_client(create_user())

    other_client.delete(f"/maintenance-tasks/{task['id']}")

    assert other_client.get("/maintenance-tasks").json()["results"] == []
    assert patch_task(other_client, task, name="Changed").status_code == 404
    assert get_tasks() == [task]
