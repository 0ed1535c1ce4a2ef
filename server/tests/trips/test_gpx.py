import codecs

import pytest

from tests.factories import create_client, create_user
from tests.trips.builders import build_stop, create_trip, get_labels, upload_gpx
from trips.limits import MAX_GPX_SIZE_BYTES, MAX_GPX_WAYPOINT_COUNT
from trips.models import Trip

SHAPING = (
    '<extensions><ShapingPoint xmlns="http://www.garmin.com/xmlschemas/TripExtensions/v1"/>'
    "</extensions>"
)


def build_point(tag, lat, name=None, extensions=""):
    name_element = f"<name>{name}</name>" if name else ""
    return f'<{tag} lat="{lat}" lon="-111">{name_element}{extensions}</{tag}>'


def build_route(*points):
    return f"<rte>{''.join(build_point('rtept', *point) for point in points)}</rte>"


def build_gpx(body, encoding="UTF-8", version="1.1"):
    namespace = f"http://www.topografix.com/GPX/{version.replace('.', '/')}"
    return (
        f'<?xml version="1.0" encoding="{encoding}"?>'
        f'<gpx version="{version}" xmlns="{namespace}">{body}</gpx>'
    ).encode(encoding)


def import_trip(client, content):
    response = upload_gpx(client, content)
    assert response.status_code == 201, response.json()
    return response.json()["trip"]


CAFE_ROUTE = build_route((34, "Café"), (35, "Cañon"))


@pytest.mark.parametrize(
    "content",
    [
        build_gpx(CAFE_ROUTE),
        codecs.BOM_UTF8 + build_gpx(CAFE_ROUTE),
        build_gpx(CAFE_ROUTE, encoding="UTF-16"),
        build_gpx(CAFE_ROUTE, encoding="ISO-8859-1"),
        build_gpx(CAFE_ROUTE, encoding="windows-1252"),
        build_gpx(CAFE_ROUTE, version="1.0"),
        f"<gpx>{CAFE_ROUTE}</gpx>".encode(),
    ],
    ids=["plain", "bom", "utf-16", "latin-1", "windows-1252", "gpx-1.0", "no-namespace"],
)
def test_encoding_and_version_do_not_change_the_stops(client, content):
    assert get_labels(import_trip(client, content)) == ["Café", "Cañon"]


def test_shaping_points_are_not_stops(client):
    route = build_route((34, "Start"), (34.2, "Bend", SHAPING), (34.4,), (35, "End"))

    assert get_labels(import_trip(client, build_gpx(route))) == ["Start", "End"]


def test_a_stop_that_joins_two_daily_routes_appears_once_with_a_night(client):
    days = build_route((34, "Start"), (35, "Camp")) + build_route((35, "Camp"), (36, "End"))

    stops = import_trip(client, build_gpx(days))["stops"]

    assert [(stop["label"], stop["nights"]) for stop in stops] == [
        ("Start", 0),
        ("Camp", 1),
        ("End", 0),
    ]


def test_waypoints_beside_a_route_are_counted_and_skipped(client):
    waypoints = build_point("wpt", 34, "Café") + build_point("wpt", 40, "Elsewhere")

    result = upload_gpx(client, build_gpx(waypoints + CAFE_ROUTE)).json()

    assert (get_labels(result["trip"]), result["skippedWaypointCount"]) == (["Café", "Cañon"], 1)


def test_a_recorded_track_gives_only_its_ends(client):
    points = "".join(build_point("trkpt", 34 + index / 100) for index in range(101))

    trip = import_trip(client, build_gpx(f"<trk><trkseg>{points}</trkseg></trk>"))

    assert get_labels(trip) == ["34.00000, -111.00000", "35.00000, -111.00000"]


def test_a_named_track_point_is_a_stop(client):
    points = [(34,), (34.2,), (34.5, "Lunch"), (34.7,), (35,)]
    segment = "".join(build_point("trkpt", *point) for point in points)

    trip = import_trip(client, build_gpx(f"<trk><trkseg>{segment}</trkseg></trk>"))

    assert get_labels(trip) == ["34.00000, -111.00000", "Lunch", "35.00000, -111.00000"]


def test_too_many_waypoints_are_refused_before_the_rest_is_read(client):
    waypoints = build_point("wpt", 34) * (MAX_GPX_WAYPOINT_COUNT + 1)

    response = upload_gpx(client, build_gpx(f"{waypoints}<unclosed>"))

    assert response.json()["code"] == "gpx_too_many_stops"


def test_an_unnamed_trip_takes_the_file_name(client):
    result = upload_gpx(client, build_gpx(CAFE_ROUTE), "Spring break.gpx").json()

    assert result["trip"]["name"] == "Spring break"


@pytest.mark.parametrize(
    ("content", "code"),
    [
        (build_gpx(CAFE_ROUTE).ljust(MAX_GPX_SIZE_BYTES + 1), "gpx_too_large"),
        (b'<!DOCTYPE gpx [<!ENTITY name "Camp">]><gpx>&name;</gpx>', "gpx_has_entities"),
        (build_gpx(build_route(*((i, f"Stop {i}") for i in range(51)))), "gpx_too_many_stops"),
        (build_gpx(""), "gpx_no_stops"),
        (b"", "gpx_invalid"),
        (b"<kml/>", "gpx_invalid"),
        (build_gpx(CAFE_ROUTE)[:-20], "gpx_invalid"),
        (build_gpx(build_route((91, "North"))), "gpx_invalid"),
        (build_gpx(build_route(("nan", "Nowhere"))), "gpx_invalid"),
        (build_gpx(build_route(("north", "Nowhere"))), "gpx_invalid"),
        (build_gpx('<wpt lon="-111"/>'), "gpx_invalid"),
        (b'<?xml version="1.0" encoding="unknown"?><gpx/>', "gpx_invalid"),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_a_bad_file_is_refused_with_its_reason(client, content, code):
    assert upload_gpx(client, content).json()["code"] == code
    assert not Trip.objects.exists()


def test_a_free_user_cannot_import(db):
    assert upload_gpx(create_client(create_user()), build_gpx(CAFE_ROUTE)).status_code == 403


def test_names_positions_and_nights_survive_export_and_import(client):
    stops = [
        build_stop("<Tom & Jo’s> 🚐", 34.123456, -111.654321),
        build_stop('"Camp" &amp; ]]>', 35, -112, nights=3),
        build_stop("Fuel by the camp", 35, -112),
        build_stop('xmlns="x" Home', 34.123456, -111.654321),
    ]
    trip = create_trip(client, name="R&R <2027> 🌵", stops=stops)

    imported = import_trip(client, client.get(f"/trips/{trip['id']}/gpx").content)

    assert imported["name"] == trip["name"]
    assert [{**stop, "id": None} for stop in imported["stops"]] == [
        {**stop, "id": None} for stop in trip["stops"]
    ]


@pytest.mark.parametrize(
    ("file_name", "stop_count", "last_label"),
    [
        ("furkot_usa_route.gpx", 12, "Boston, MA"),
        ("furkot_usa_stops.gpx", 12, "Boston, MA"),
        ("furkot_usa_track.gpx", 12, "Boston, MA"),
        ("furkot_garmin_route_extensions.gpx", 5, "Killington, VT"),
        ("garmin_route_point_extension.gpx", 5, "Lake George Lookout"),
    ],
)
def test_planner_exports_import_with_their_stops(
    client, sample_data_directory, file_name, stop_count, last_label
):
    labels = get_labels(
        import_trip(client, (sample_data_directory / "gpx" / file_name).read_bytes())
    )

    assert (len(labels), labels[-1]) == (stop_count, last_label)
