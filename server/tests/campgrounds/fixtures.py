"""Fixtures that the directory's test packages share."""

import pytest

from tests.campgrounds.factories import create_campground, create_verified_client
from tests.factories import create_client, create_moderator


@pytest.fixture
def campground(db):
    return create_campground()


@pytest.fixture
def verified_client(db):
    return create_verified_client()


@pytest.fixture
def moderator_client(db):
    return create_client(create_moderator())


@pytest.fixture
def live_events(monkeypatch):
    """The (topic, event) pairs sent to the channel layer. Needs django_db(transaction=True)."""
    events = []
    monkeypatch.setattr("live.events.send_event", lambda *arguments: events.append(arguments))
    return events
