import pytest


@pytest.fixture
def published_events(monkeypatch):
    events = []
    monkeypatch.setattr("traffic.events.publish_event", lambda *event: events.append(event))
    return events
