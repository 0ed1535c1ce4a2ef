import pytest

from tests.routing.bypass import BYPASS, DIRECT

TRAILER = {"type": "travelTrailer"}
TOWING = {"towing": True}
PARKWAY = {"highway": "trunk", "hgv": "no"}


@pytest.mark.parametrize(
    ("tags", "vehicle", "expected_path"),
    [
        ({"motorhome": "no"}, {}, BYPASS),
        ({"motorhome": "no"}, TRAILER, DIRECT),
        ({"motorhome": "no"}, {"type": None}, BYPASS),
        ({"caravan": "no"}, {}, DIRECT),
        ({"caravan": "no"}, TOWING, BYPASS),
        ({"caravan": "no"}, TRAILER, BYPASS),
        ({"caravan": "no"}, {"type": None}, BYPASS),
        ({"trailer:forward": "no"}, TRAILER, BYPASS),
        ({**PARKWAY, "motorhome": "yes"}, {}, DIRECT),
        ({**PARKWAY, "motorhome": "yes"}, TOWING, BYPASS),
        ({"hazmat": "no", "tunnel": "yes"}, {}, DIRECT),
        ({"hazmat": "no", "tunnel": "yes"}, {"carriesPropane": True}, BYPASS),
    ],
    ids=str,
)
def test_ban_closes_road_to_its_class(draw_bypass, tags, vehicle, expected_path):
    assert draw_bypass(tags).get_path("AD", **vehicle) == expected_path


def test_truck_ban_closes_parkway(draw_bypass):
    error = draw_bypass(PARKWAY).get_error("A1")

    assert [item["kind"] for item in error["limitingRestrictions"]] == ["parkway"]


def test_truck_ban_on_local_road_is_avoided(draw_bypass):
    assert draw_bypass({"hgv": "no"}).get_path("AD") == BYPASS


def test_truck_ban_on_local_road_warns_when_needed(draw_bypass):
    assert draw_bypass({"hgv": "no"}).get_warning_kinds("A1") == ["truckBan"]


@pytest.mark.parametrize(("weight_kg", "expected_path"), [(5000, DIRECT), (5001, BYPASS)])
def test_truck_weight_limit_is_avoided_when_exceeded(draw_bypass, weight_kg, expected_path):
    assert draw_bypass({"maxweight:hgv": "5 t"}).get_path("AD", weightKg=weight_kg) == expected_path


def test_truck_weight_limit_warns_when_needed(draw_bypass):
    (warning,) = draw_bypass({"maxweight:hgv": "5 t"}).get_route("A1")["warningDetails"]

    assert (warning["kind"], warning["limitKg"]) == ("truckWeight", 5000)


@pytest.mark.parametrize(("carries_propane", "expected_kinds"), [(True, ["hazmat"]), (False, [])])
def test_hazmat_ban_outside_tunnel_only_warns(draw_bypass, carries_propane, expected_kinds):
    region = draw_bypass({"hazmat": "no"})

    assert region.get_warning_kinds("AD", carriesPropane=carries_propane) == expected_kinds


def test_road_for_trucks_only_is_not_used(draw_bypass):
    assert draw_bypass({"motorcar": "no", "hgv": "yes"}).get_path("AD") == BYPASS


def test_bollard_blocks_road(draw_bypass):
    assert draw_bypass({}, node_tags={"barrier": "bollard"}).get_path("AD") == BYPASS
