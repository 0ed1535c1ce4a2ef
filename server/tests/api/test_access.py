import uuid
from datetime import UTC, datetime

import pytest
from django.db import connection, transaction
from django.urls import get_resolver
from rest_framework.test import APIClient
from rest_framework.views import APIView

from accounts.models import User
from articles.models import Article
from tests.api.access_rules import RULES
from tests.api.records import build_photo_file
from tests.api.schema_operations import list_schema_operations, normalize_operation
from tests.factories import create_client, create_pro_user

PAST, FUTURE = datetime(2020, 1, 1, tzinfo=UTC), datetime(2099, 1, 1, tzinfo=UTC)
FREE = {"verified": False, "pro": False, "pro_expires_at": None, "role": "rver"}
# Each standing's changes to a free account, and the audiences that it joins.
STANDINGS = {
    "free": ({}, set()),
    "verified": ({"verified": True}, {"verified"}),
    "pro": ({"pro": True, "pro_expires_at": FUTURE}, {"pro"}),
    "expired": ({"pro": True, "pro_expires_at": PAST}, set()),
    "moderator": ({"role": "moderator"}, {"moderator"}),
}
ADMITTED = "admitted"


@pytest.fixture
def get_outcomes(record_ids, monkeypatch):
    # The pack download releases its connection, which would end the test's transaction.
    monkeypatch.setattr(connection, "close", lambda: None)
    article = Article.objects.create(topic="diy", reading_minutes=1, published_at=PAST)
    ids = {**record_ids, "article": article.id}

    def get_outcome(client, rule):
        body = {
            key: value.format(**ids) if isinstance(value, str) else value
            for key, value in (rule.body or {}).items()
        }
        if rule.has_photo:
            body = {"id": uuid.uuid4(), "file": build_photo_file()}
        body_format = "multipart" if rule.has_photo else "json"
        with transaction.atomic():
            response = getattr(client, rule.method)(
                rule.url.format(**ids), body, format=body_format
            )
            transaction.set_rollback(True)
        status = response.status_code
        return status if status in (401, 403, 404) or status >= 500 else ADMITTED

    return lambda client: map_rules(lambda rule: get_outcome(client, rule))


def map_rules(get_value):
    return {f"{rule.method} {rule.url}": get_value(rule) for rule in RULES}


def test_rules_list_every_operation():
    operations = {normalize_operation(rule.method, rule.url) for rule in RULES}

    assert operations == list_schema_operations()


def test_every_view_declares_its_permissions():
    callbacks = [key for key in get_resolver().reverse_dict if hasattr(key, "cls")]

    assert [
        callback.cls.__name__
        for callback in callbacks
        if callback.cls.permission_classes is APIView.permission_classes
    ] == []


def test_anonymous_caller(get_outcomes):
    expected = map_rules(lambda rule: ADMITTED if rule.audience == "public" else 401)

    assert get_outcomes(APIClient()) == expected


@pytest.mark.parametrize("standing", STANDINGS)
def test_owner_with_standing(get_outcomes, owner, standing):
    changes, audiences = STANDINGS[standing]
    User.objects.filter(id=owner.id).update(**FREE | changes)
    audiences = audiences | {"public", "signedIn"}
    expected = map_rules(lambda rule: ADMITTED if rule.audience in audiences else 403)

    assert get_outcomes(create_client(owner)) == expected


def test_private_records_are_hidden_from_another_user_with_every_right(get_outcomes):
    other_user = create_pro_user(verified=True, role="moderator")
    expected = map_rules(lambda rule: 404 if rule.is_private else ADMITTED)

    assert get_outcomes(create_client(other_user)) == expected


def test_another_users_queued_deletion_deletes_nothing(record_ids, owner, client):
    client.delete(f"/maintenance-tasks/{record_ids['task']}")
    client.delete(f"/service-logs/{record_ids['log']}")

    assert (owner.maintenance_tasks.count(), owner.service_logs.count()) == (1, 1)


def test_lists_hold_nothing_of_another_user(record_ids, client):
    urls = [
        "/maintenance-tasks",
        "/restriction-reports",
        "/rvs",
        "/service-logs",
        "/tickets",
        "/trips",
        "/verification-requests",
    ]

    assert [url for url in urls if client.get(url).json()["results"]] == []
