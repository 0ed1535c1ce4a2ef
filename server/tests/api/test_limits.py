"""The limits that span every domain."""

import uuid
from dataclasses import replace
from datetime import timedelta

import pytest
from django.db import transaction
from django.utils import timezone

from accounts.models import Role, User
from benchmarks.api_workload.operations import OPERATIONS
from core.models import RateLimitCounter
from reviews.models import Review
from tests.api.rate_limits import STATED_RATE_LIMITS
from tests.api.records import DIMENSIONS
from tests.api.schema_operations import load_schema, normalize_operation
from tests.factories import create_client


@pytest.fixture
def send_operation(record_ids, owner):
    Review.objects.update(created_at=timezone.now() - timedelta(days=31))
    client = create_client(owner)
    values = {
        **record_ids,
        "email": owner.email,
        "unroutedTrip": record_ids["trip"],
        "ownerToken": "",
        "newcomerToken": "",
        "refreshToken": "",
    }

    def send(operation, **body_changes):
        if body_changes:
            operation = replace(operation, body={**(operation.body or {}), **body_changes})
        request = operation.build_request({**values, "new": uuid.uuid4()}, "http://testserver")
        content_type = request.headers.get("Content-Type", "")
        return client.generic(request.method, request.url.path, request.read(), content_type)

    return send


def list_length_limits():
    """Yield (operation, field, definition) for each JSON field that has a maximum length."""
    schema = load_schema()
    operations = {normalize_operation(*each.request_line.split()): each for each in OPERATIONS}
    for path, item in schema["paths"].items():
        for method, definition in item.items():
            body = definition.get("requestBody", {}).get("content", {}).get("application/json")
            if body is None:
                continue
            component = schema["components"]["schemas"][body["schema"]["$ref"].split("/")[-1]]
            for name, field in component["properties"].items():
                if "maxLength" in field or "maxItems" in field:
                    yield operations[normalize_operation(method, path)], name, field


def test_texts_and_lists_past_their_length_are_refused(send_operation, owner, subtests):
    User.objects.filter(id=owner.id).update(role=Role.MODERATOR)

    for operation, name, field in list_length_limits():
        limit = field.get("maxLength") or field["maxItems"]
        value = "x" * (limit + 1) if "maxLength" in field else [None] * (limit + 1)
        with subtests.test(f"{operation.request_line} {name}"):
            errors = send_operation(operation, **{name: value}).json()["fieldErrors"]

            assert f"no more than {limit} " in " ".join(errors[name])


@pytest.mark.parametrize(
    ("path", "query", "field"),
    [
        ("/articles", {"search": "x" * 101}, "search"),
        ("/campgrounds", {"q": "x" * 101}, "q"),
        ("/campgrounds", {"limit": 5001}, "limit"),
        ("/campgrounds/changes", {"limit": 5001}, "limit"),
        ("/places", {"query": "x" * 101}, "query"),
        ("/restrictions", {"bbox": "0,0,2.1,1", **DIMENSIONS}, "bbox"),
    ],
)
def test_query_parameter_past_its_limit_is_refused(client, path, query, field):
    assert list(client.get(path, query).json()["fieldErrors"]) == [field]


def test_stated_rate_limits_hold(send_operation, subtests):
    operations = {operation.request_line: operation for operation in OPERATIONS}

    for request_line, (request_count, window_s) in STATED_RATE_LIMITS.items():
        with subtests.test(request_line), transaction.atomic():
            operation = operations[request_line]
            RateLimitCounter.objects.all().delete()
            send_operation(operation)

            RateLimitCounter.objects.update(request_count=request_count - 1)
            last_response = send_operation(operation)
            RateLimitCounter.objects.update(request_count=request_count)
            excess_response = send_operation(operation)
            transaction.set_rollback(True)

            assert (last_response.status_code == 429, excess_response.status_code) == (False, 429)
            assert int(excess_response["Retry-After"]) <= window_s
