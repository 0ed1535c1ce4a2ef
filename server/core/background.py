import logging
from typing import Any

from celery import Task
from django.db import transaction
from kombu.exceptions import OperationalError

logger = logging.getLogger(__name__)


def dispatch_task(task: "Task[Any, Any]", *arguments: str) -> None:
    """Queue `task` once the current transaction has committed."""

    def send_task() -> None:
        try:
            task.delay(*arguments)
        except OperationalError:
            # The write that needs this task has committed, and nothing would queue it again.
            logger.error("The broker is unreachable, so %s runs in the request", task.name)
            task.apply(arguments)

    transaction.on_commit(send_task)
