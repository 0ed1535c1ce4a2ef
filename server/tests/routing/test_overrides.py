from uuid import uuid4

import pytest

from routing.models import RestrictionOverride
from routing.override_serializers import RestrictionOverrideSerializer
from routing.road_network import load_shipped_overrides
from routing.services import get_routing_revision
from tests.routing.bypass import BYPASS, DIRECT

OVERRIDES = "/moderation/restriction-overrides"
QUEUE = "/moderation/restriction-reports"
LOW_CLEARANCE = {"kind": "height", "limitM": 3.5}


@pytest.fixture
def region(draw_bypass):
    return draw_bypass({})


@pytest.fixture
def add_override(region, moderator_client):
    def add(fields, point_name="N"):
        response = moderator_client.post(OVERRIDES, {**region.get_point(point_name), **fields})
        assert response.status_code == 201, response.json()
        return response.json()

    return add


@pytest.mark.parametrize(("height_m", "expected_path"), [(3.4, DIRECT), (3.401, BYPASS)])
def test_override_applies_to_next_route(region, add_override, height_m, expected_path):
    region.get_route("AD")

    add_override(LOW_CLEARANCE)

    assert region.get_path("AD", heightM=height_m) == expected_path


def test_stop_before_override_stays_reachable(region, add_override):
    add_override(LOW_CLEARANCE)

    assert region.get_path("A1") == "AB1"


def test_override_with_radius_covers_only_named_road(region, add_override):
    add_override({"kind": "weight", "limitKg": 5000, "roadName": "mill road", "radiusM": 2000})

    assert region.get_path("AD") == BYPASS
    assert region.get_error("A1")["limitingRestrictions"][0]["limitKg"] == 5000


def test_override_adds_pass(region, add_override):
    add_override({"kind": "hazardousPass", "radiusM": 100})

    assert region.get_warning_kinds("12") == ["hazardousPass"]


def test_override_never_raises_limit(draw_bypass, add_override):
    region = draw_bypass({"maxheight": "3.5"})

    add_override({"kind": "height", "limitM": 5})

    assert region.get_path("AD") == BYPASS


def test_override_survives_import_with_other_way_ids(draw_map, add_override):
    add_override(LOW_CLEARANCE)
    drawing = """
        A---B-------C---D
            E-------F
    """

    region = draw_map(drawing, {"BEFC": {}, "CD": {}, "AB": {}, "BC": {"name": "Mill Road"}})

    assert region.get_path("AD") == BYPASS


def test_limit_survives_import_that_renames_its_road(draw_bypass, add_override):
    add_override(LOW_CLEARANCE)

    assert draw_bypass({"name": "Renamed Road"}).get_path("AD") == BYPASS


def test_override_whose_road_is_gone_is_marked(draw_bypass, add_override, moderator_client):
    add_override(LOW_CLEARANCE)

    draw_bypass({"name": "Renamed Road"})

    assert [item["isMatched"] for item in moderator_client.get(OVERRIDES).json()["results"]] == [
        False
    ]


def test_deleted_override_reopens_road(region, add_override, moderator_client):
    override = add_override(LOW_CLEARANCE)
    region.get_route("AD")

    moderator_client.delete(f"{OVERRIDES}/{override['id']}")

    assert region.get_path("AD") == DIRECT


def test_override_is_listed_near_routes(region, add_override):
    add_override(LOW_CLEARANCE)

    assert [item["limitM"] for item in region.get_route("EF")["nearbyRestrictions"]] == [3.5]


def test_override_changes_routing_revision(add_override):
    revision = get_routing_revision()

    add_override(LOW_CLEARANCE)

    assert get_routing_revision() != revision


@pytest.mark.parametrize(
    ("fields", "invalid_field"),
    [
        ({"kind": "height"}, "limitM"),
        ({"kind": "height", "limitM": 13}, "limitM"),
        ({"kind": "weight", "limitM": 3, "limitKg": 5000}, "limitM"),
        ({"kind": "hazardousPass"}, "radiusM"),
        ({**LOW_CLEARANCE, "roadName": "Other Road"}, "roadName"),
        ({**LOW_CLEARANCE, "lat": 10}, "lat"),
    ],
    ids=str,
)
def test_invalid_override_is_refused(region, moderator_client, fields, invalid_field):
    response = moderator_client.post(OVERRIDES, {**region.get_point("N"), **fields})

    assert list(response.json()["fieldErrors"]) == [invalid_field]
    assert not RestrictionOverride.objects.exists()


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("get", OVERRIDES),
        ("post", OVERRIDES),
        ("delete", f"{OVERRIDES}/{uuid4()}"),
        ("get", QUEUE),
        ("post", f"{QUEUE}/{uuid4()}/accept"),
        ("post", f"{QUEUE}/{uuid4()}/dismiss"),
    ],
    ids=["list", "create", "delete", "queue", "accept", "dismiss"],
)
def test_endpoint_is_for_moderators_only(client, method, path):
    assert getattr(client, method)(path).status_code == 403


@pytest.mark.parametrize("override", load_shipped_overrides(), ids=str)
def test_shipped_override_is_valid_and_cites_source(region, override):
    serializer = RestrictionOverrideSerializer(data=RestrictionOverrideSerializer(override).data)

    assert serializer.is_valid(), serializer.errors
    assert override.source_url
