"""Generated requests cause no 5xx, and every response matches openapi.yaml."""

import contextlib
import os

import pytest
import schemathesis
from django.conf import settings as django_settings
from django.core import signals
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections, connection, transaction
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from accounts.models import Role, User
from accounts.tokens import create_device_session

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLES", "4"))
# The first segment of a path, or the one after /moderation, names the kind of its id.
RECORD_KINDS = {
    "campgrounds": "campground",
    "cases": "case",
    "closed-parks": "campground",
    "maintenance-tasks": "task",
    "packs": "pack",
    "photos": "photo",
    "restriction-overrides": "override",
    "restriction-reports": "report",
    "reviews": "review",
    "routes": "route",
    "rvs": "rv",
    "saved-campgrounds": "campground",
    "service-logs": "log",
    "suggestions": "suggestion",
    "tickets": "ticket",
    "traffic": "alert",
    "trips": "trip",
    "verifications": "verification",
}


@pytest.fixture
def schema(monkeypatch):
    # As Django's test client does, keep requests from closing the test's connection.
    monkeypatch.setattr(connection, "close", lambda: None)
    loaded_schema = schemathesis.openapi.from_path(django_settings.BASE_DIRECTORY / "openapi.yaml")
    loaded_schema.app = get_wsgi_application()
    with contextlib.ExitStack() as stack:
        for signal in (signals.request_started, signals.request_finished):
            signal.disconnect(close_old_connections)
            stack.callback(signal.connect, close_old_connections)
        yield loaded_schema


def use_existing_records(case, record_ids):
    """Replace generated ids, which would stop at a 404, with those of the owner's records."""
    kind = RECORD_KINDS.get(case.path.removeprefix("/moderation").split("/")[1])
    if kind and case.path_parameters:
        case.path_parameters = dict.fromkeys(case.path_parameters, record_ids[kind])
    for values in (case.body, case.query):
        for kind in ("campground", "rv", "task", "trip"):
            if isinstance(values, dict) and f"{kind}Id" in values:
                values[f"{kind}Id"] = record_ids[kind]


def check_operation(operation, mode, record_ids, headers):
    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(operation.as_strategy(generation_mode=mode))
    def send_case(case):
        use_existing_records(case, record_ids)
        with transaction.atomic():
            response = case.call(headers=headers)
            transaction.set_rollback(True)
        # Both stores are unconfigured here, which is a 503 by design.
        if b"store_unavailable" not in response.content:
            case.validate_response(
                response, checks=[not_a_server_error, response_schema_conformance]
            )

    send_case()


# The pack download streams for ASGI, and Schemathesis calls the application through WSGI.
@pytest.mark.filterwarnings("ignore:StreamingHttpResponse must consume asynchronous")
@pytest.mark.parametrize("mode", list(schemathesis.GenerationMode))
def test_operations_conform(schema, mode, owner, record_ids, subtests):
    User.objects.filter(id=owner.id).update(role=Role.MODERATOR)
    # The in-process transport does not decompress responses.
    headers = {
        "Authorization": f"Bearer {create_device_session(owner).access_token}",
        "Accept-Encoding": "identity",
    }

    for result in schema.get_all_operations():
        operation = result.ok()
        has_input = operation.body or operation.query
        if mode is schemathesis.GenerationMode.POSITIVE or has_input:
            with subtests.test(operation.label):
                check_operation(operation, mode, record_ids, headers)
