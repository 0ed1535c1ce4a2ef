import gzip
import io
import json
from datetime import UTC, datetime, timedelta

import pytest
from django.core.management import CommandError, call_command
from django.utils import timezone

from regions.geometry import decode_polyline
from traffic.importer import ImportReport, import_work_zones
from traffic.models import TrafficAlert

pytestmark = pytest.mark.django_db

NORTHBOUND_LINE = [[-111.8, 34.6], [-111.8, 34.61]]


def format_time(hours_from_now):
    return (timezone.now() + timedelta(hours=hours_from_now)).isoformat()


def build_event(event_id="1", coordinates=NORTHBOUND_LINE, details=None, **properties):
    core_details = {"event_type": "work-zone", "road_names": ["I-17"], "direction": "northbound"}
    return {
        "id": event_id,
        "geometry": {"type": "LineString", "coordinates": coordinates},
        "properties": {
            "core_details": {**core_details, **(details or {})},
            "start_date": format_time(-1),
            "end_date": format_time(3),
            **properties,
        },
    }


@pytest.fixture
def write_feed(tmp_path):
    def write(*features, publisher="TestDOT"):
        path = tmp_path / f"{publisher}.json"
        path.write_text(json.dumps({"feed_info": {"publisher": publisher}, "features": features}))
        return path

    return write


def test_full_closure_only_warns(write_feed):
    import_work_zones([write_feed(build_event(vehicle_impact="all-lanes-closed"))])

    alert = TrafficAlert.objects.get()
    assert (alert.kind, alert.is_confirmed, alert.delay_s) == ("closure", False, 0)


@pytest.mark.parametrize(
    ("direction", "expected_heading_deg"),
    [("northbound", 0), ("southbound", None), ("undefined", None)],
)
def test_heading_is_set_only_when_geometry_and_direction_agree(
    write_feed, direction, expected_heading_deg
):
    import_work_zones([write_feed(build_event(details={"direction": direction}))])

    assert TrafficAlert.objects.get().heading_deg == expected_heading_deg


def test_work_zone_is_listed_with_its_line_in_a_bbox_that_holds_only_its_middle(write_feed, client):
    line = [[-111.8, 34.6], [-111.8, 34.65], [-111.8, 34.7], [-111.7, 34.9]]
    import_work_zones([write_feed(build_event(coordinates=line))])

    [alert] = client.get("/traffic", {"bbox": "-111.9,34.72,-111.6,34.8"}).json()["results"]

    positions = [[round(lng, 6), round(lat, 6)] for lng, lat in decode_polyline(alert["polyline"])]
    assert positions == [line[0], line[2], line[3]]


def test_work_zone_is_not_listed_in_a_bbox_beside_it(write_feed, client):
    import_work_zones([write_feed(build_event())])

    assert client.get("/traffic", {"bbox": "-111.7,34,-111,35"}).json()["results"] == []


@pytest.mark.parametrize("point_count", [1, 2])
def test_work_zone_at_one_point_has_no_line(write_feed, point_count):
    import_work_zones([write_feed(build_event(coordinates=[[-111.8, 34.6]] * point_count))])

    assert TrafficAlert.objects.get().polyline == ""


def test_work_zone_is_published_to_each_of_its_cells(write_feed, published_events):
    import_work_zones([write_feed(build_event(coordinates=[[-111.8, 34.4], [-111.8, 34.6]]))])

    assert [topic for topic, _ in published_events] == ["traffic.68_-224", "traffic.69_-224"]


def test_ended_event_is_skipped_and_counted(write_feed):
    event = build_event(start_date=format_time(-2), end_date=format_time(-1))

    assert import_work_zones([write_feed(event)]) == ImportReport(ended_count=1)
    assert not TrafficAlert.objects.exists()


def test_detour_is_skipped_and_counted(write_feed):
    event = build_event(details={"event_type": "detour"})

    assert import_work_zones([write_feed(event)]) == ImportReport(other_type_count=1)


@pytest.mark.parametrize(
    "malformed_event",
    [
        None,
        {"id": "2"},
        build_event("2", coordinates=[]),
        build_event("2", coordinates=[[34.6, -111.8]]),
        build_event("2", coordinates=[["west", "north"]]),
        build_event("2", details={"road_names": []}),
        build_event("2", details={"road_names": ["I\0 17"]}),
        build_event("2", end_date="soon"),
        build_event("2", end_date="2999-01-01T00:00:00"),
        build_event("2", end_date="2001-01-01T00:00:00Z"),
    ],
)
def test_malformed_event_is_skipped_and_counted(write_feed, malformed_event):
    report = import_work_zones([write_feed(malformed_event, build_event())])

    assert report == ImportReport(active_count=1, malformed_count=1)


def test_future_event_becomes_active_when_it_begins(write_feed, monkeypatch):
    import_work_zones([write_feed(build_event(start_date=format_time(1)))])
    assert not TrafficAlert.objects.filter_active().exists()

    later = timezone.now() + timedelta(hours=2)
    monkeypatch.setattr(timezone, "now", lambda: later)

    assert TrafficAlert.objects.filter_active().exists()


def test_unchanged_feed_publishes_nothing(write_feed, published_events):
    path = write_feed(build_event())
    import_work_zones([path])
    published_events.clear()

    import_work_zones([path])

    assert (TrafficAlert.objects.count(), published_events) == (1, [])


def test_import_withdraws_only_its_own_publishers_missing_events(write_feed):
    import_work_zones([write_feed(build_event()), write_feed(build_event(), publisher="Other")])

    report = import_work_zones([write_feed()])

    assert report.withdrawn_count == 1
    assert [alert.publisher for alert in TrafficAlert.objects.filter_active()] == ["Other"]


@pytest.mark.parametrize("content", [b"<html>", b"[]", gzip.compress(b"{}" * 999, mtime=0)[:20]])
def test_unreadable_file_is_named_and_nothing_is_imported(write_feed, tmp_path, content):
    broken_path = tmp_path / "broken.json"
    broken_path.write_bytes(content)

    with pytest.raises(CommandError, match=r"broken\.json"):
        call_command("import_traffic", write_feed(build_event()), broken_path)

    assert not TrafficAlert.objects.exists()


def test_command_prints_the_counts(write_feed):
    output = io.StringIO()

    call_command("import_traffic", write_feed(build_event(), None), stdout=output)

    assert "1 active" in output.getvalue()
    assert "1 malformed" in output.getvalue()


def test_every_event_of_the_arizona_feed_is_accounted_for(sample_data_directory, monkeypatch):
    monkeypatch.setattr(timezone, "now", lambda: datetime(2026, 11, 5, 14, tzinfo=UTC))

    report = import_work_zones([sample_data_directory / "traffic/wzdx_az511_2026-11-05.json.gz"])

    assert sum(vars(report).values()) == 3443
    assert TrafficAlert.objects.filter_active().count() == report.active_count > 1000


def test_specification_examples_are_well_formed(sample_data_directory):
    report = import_work_zones(sorted((sample_data_directory / "traffic").glob("*.geojson")))

    assert report == ImportReport(ended_count=12, other_type_count=3)
