from unittest.mock import Mock

from celery import shared_task
from kombu.exceptions import OperationalError

from core.background import dispatch_task

received_ids = []


@shared_task
def record_id(row_id):
    received_ids.append(row_id)


def test_task_runs_when_the_broker_is_down(db, monkeypatch, django_capture_on_commit_callbacks):
    monkeypatch.setattr(record_id, "delay", Mock(side_effect=OperationalError))

    with django_capture_on_commit_callbacks(execute=True):
        dispatch_task(record_id, "row-1")

    assert received_ids == ["row-1"]
