"""The first release's rows survive every later migration, and the API still serves them."""

from pathlib import Path

import pytest
from django.apps import apps
from django.core.management import call_command
from django.db import connection

from accounts.models import Role, User
from tests.factories import create_client
from tests.routing.drawn_map import import_map

DUMP_PATH = Path(__file__).with_name("database_v1.sql")
CAMPGROUND_ID = "6e0db544-8c35-4289-91e0-985301b92219"
PACK_ID = "f5fcc7df-9240-4563-83da-46ee60e15d7b"
ROUTE_ID = "d62d17af-3e83-407f-a2ce-1c811eeedc7b"
TEXT = "Level sites and quiet nights all week."

EXPECTED_RECORDS = {
    "/me": {"email": "owner@example.com", "displayName": "Olive Owner", "pro": True},
    f"/campgrounds/{CAMPGROUND_ID}": {"name": "Park", "avgRating": 4, "reviewCount": 1},
    f"/packs/{PACK_ID}": {"state": "ready", "sizeBytes": 6655},
    f"/routes/{ROUTE_ID}": {"distanceM": 8371},
    "/saved-campgrounds": {"campgroundIds": [CAMPGROUND_ID]},
}
EXPECTED_LIST_ITEMS = {
    "/articles": {"topic": "tips"},
    f"/campgrounds/{CAMPGROUND_ID}/reviews": {"overall": 4, "text": TEXT},
    f"/campgrounds/{CAMPGROUND_ID}/tips": {"text": TEXT},
    "/maintenance-tasks": {"name": "Seals", "intervalDays": 90, "lastDoneAt": "2020-02-01"},
    "/restriction-reports": {"kind": "height", "limitM": 3.2, "state": "open"},
    "/rvs": {"name": "Big Sky", "heightM": 3.8, "lengthM": 11, "weightKg": 9000},
    "/service-logs": {"taskName": "Seals", "doneAt": "2020-02-01"},
    "/tickets": {"subject": "Question", "message": TEXT, "state": "open"},
    "/trips": {"name": "Weekend", "routeId": "8efacb98-ce35-44c0-aa96-56d55553049e"},
    "/verification-requests": {"state": "pending", "message": TEXT},
    "/moderation/cases": {"targetType": "tip"},
    "/moderation/suggestions": {"id": "942e60e0-add6-49e8-bf4f-441c7be2b86f"},
}


@pytest.fixture
def stored_client(db):
    """Restore the dump into a schema of its own, which the test's rollback removes."""
    with connection.cursor() as cursor:
        cursor.execute("CREATE SCHEMA stored; SET LOCAL search_path TO stored")
        cursor.execute(DUMP_PATH.read_text())
        # A migration cannot alter a table that has deferred checks pending.
        cursor.execute("SET CONSTRAINTS ALL IMMEDIATE")
    call_command("migrate", verbosity=0)
    User.objects.update(role=Role.MODERATOR)
    return create_client(User.objects.get())


def select_fields(record, expected):
    return {field: record.get(field) for field in expected}


def test_every_model_reads_its_table(stored_client):
    row_counts = {model.__name__: len(model._base_manager.all()) for model in apps.get_models()}

    assert [row_counts[name] for name in ("Subscription", "TrafficAlert", "CachedLeg")] == [1, 1, 1]


def test_records_are_served(stored_client):
    records = {
        path: select_fields(stored_client.get(path).json(), expected)
        for path, expected in EXPECTED_RECORDS.items()
    }

    assert records == EXPECTED_RECORDS


def test_lists_are_served(stored_client):
    first_items = {
        path: select_fields(stored_client.get(path).json()["results"][0], expected)
        for path, expected in EXPECTED_LIST_ITEMS.items()
    }

    assert first_items == EXPECTED_LIST_ITEMS


def test_stored_override_closes_its_road(settings, stored_client):
    positions = {"A": (38.65044, -116.19), "B": (38.65044, -116.185)}
    import_map(settings.DATA_DIRECTORY, positions, {"AB": {"name": "Mill Road"}})
    stops = [{"lat": lat, "lng": lng} for lat, lng in positions.values()]

    response = stored_client.post(
        "/routes", {"stops": stops, "heightM": 3.8, "lengthM": 11, "weightKg": 9000}
    )

    assert [item["limitM"] for item in response.json()["limitingRestrictions"]] == [3]
