from datetime import date

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from maintenance.models import MaintenanceTask, ServiceLog
from tests.factories import create_client, create_rv, create_user, run_concurrently


def get_last_service(task):
    return task["lastDoneAt"], task["lastOdometerKm"]


def test_log_resets_the_interval(post_log, get_tasks):
    post_log(odometerKm=48_000)

    assert get_last_service(get_tasks()[0]) == ("2024-06-01", 48_000)


def test_log_with_the_latest_date_sets_the_interval(post_log, get_tasks):
    post_log(doneAt="2024-08-01", odometerKm=45_000)
    post_log(doneAt="2024-06-01", odometerKm=48_000)

    assert get_last_service(get_tasks()[0]) == ("2024-08-01", 45_000)


def test_log_older_than_the_initial_date_is_history_only(post_log, get_tasks):
    post_log(doneAt="2023-01-01", odometerKm=20_000)

    assert get_last_service(get_tasks()[0]) == ("2024-01-10", 40_000)


def test_deleting_a_log_restores_the_previous_service(client, post_log, get_tasks):
    log = post_log(odometerKm=48_000).json()

    client.delete(f"/service-logs/{log['id']}")

    assert get_last_service(get_tasks()[0]) == ("2024-01-10", 40_000)


@pytest.mark.parametrize(("reading_km", "expected_km"), [(51_000, 51_000), (49_000, 50_000)])
def test_log_only_raises_the_odometer(rv, post_log, reading_km, expected_km):
    assert post_log(odometerKm=reading_km).status_code == 201

    rv.refresh_from_db()
    assert rv.odometer_km == expected_km


def test_replayed_log_is_stored_once(post_log, get_logs):
    log = post_log(costCents=1999).json()

    assert post_log(id=log["id"]).json() == log
    assert get_logs() == [log]


@pytest.mark.django_db(transaction=True)
def test_logs_from_two_devices_are_both_kept(user, post_log, get_logs):
    devices = [create_client(user), create_client(user)]

    run_concurrently(lambda index: post_log(devices[index], notes=f"Device {index}"), 2)

    assert sorted(log["notes"] for log in get_logs()) == ["Device 0", "Device 1"]


def test_future_log_is_refused_with_the_cause(post_log):
    response = post_log(doneAt="2999-01-01")

    assert response.json()["fieldErrors"] == {"doneAt": ["The date 2999-01-01 is in the future."]}


def test_history_outlives_its_task(client, task, post_log, get_logs):
    log = post_log().json()

    client.delete(f"/maintenance-tasks/{task['id']}")

    assert get_logs() == [{**log, "taskId": None}]


def test_log_for_a_task_deleted_on_another_device_is_kept(client, task, post_log):
    client.delete(f"/maintenance-tasks/{task['id']}")

    log = post_log().json()

    assert (log["taskId"], log["taskName"]) == (None, "Inspect roof seals")


def test_renaming_a_task_renames_its_history(client, task, post_log, get_logs):
    post_log()

    client.patch(f"/maintenance-tasks/{task['id']}", {"name": "Roof"}, format="json")

    assert get_logs()[0]["taskName"] == "Roof"


def test_another_user_cannot_log_a_service_for_a_task(post_log):
    other_user = create_user()

    response = post_log(create_client(other_user), rvId=str(create_rv(other_user).id))

    assert response.status_code == 400
    assert not ServiceLog.objects.exists()


def test_another_user_cannot_read_or_delete_a_log(post_log, get_logs):
    log = post_log().json()
    other_client = create_client(create_user())

    other_client.delete(f"/service-logs/{log['id']}")

    assert other_client.get("/service-logs").json()["results"] == []
    assert get_logs() == [log]


@pytest.mark.parametrize("path", ["/maintenance-tasks", "/service-logs"])
def test_query_count_is_constant_at_500_tasks_and_5000_logs(client, user, rv, post_log, path):
    def count_queries():
        with CaptureQueriesContext(connection) as queries:
            assert client.get(path).status_code == 200
        return len(queries)

    post_log()
    single_row_query_count = count_queries()
    done_at = date(2024, 1, 1)
    tasks = MaintenanceTask.objects.bulk_create(
        MaintenanceTask(user=user, rv=rv, name="Task", interval_days=30, initial_done_at=done_at)
        for _ in range(500)
    )
    ServiceLog.objects.bulk_create(
        ServiceLog(user=user, rv=rv, task=task, task_name="Task", done_at=done_at)
        for task in tasks * 10
    )

    assert count_queries() == single_row_query_count
