import uuid

import pytest

from tests.factories import create_rv


@pytest.fixture
def rv(user):
    return create_rv(user, odometer_km=50_000)


@pytest.fixture
def post_task(client, rv):
    def post(**values):
        body = {
            "id": str(uuid.uuid4()),
            "rvId": str(rv.id),
            "name": "Inspect roof seals",
            "intervalDays": 90,
            "lastDoneAt": "2024-01-10",
            "lastOdometerKm": 40_000,
        }
        return client.post("/maintenance-tasks", {**body, **values}, format="json")

    return post


@pytest.fixture
def task(post_task):
    return post_task().json()


@pytest.fixture
def post_log(client, task):
    def post(sender=client, **values):
        body = {
            "id": str(uuid.uuid4()),
            "rvId": task["rvId"],
            "taskId": task["id"],
            "taskName": task["name"],
            "doneAt": "2024-06-01",
        }
        return sender.post("/service-logs", {**body, **values}, format="json")

    return post


@pytest.fixture
def get_tasks(client):
    return lambda: client.get("/maintenance-tasks").json()["results"]


@pytest.fixture
def get_logs(client):
    return lambda: client.get("/service-logs").json()["results"]
