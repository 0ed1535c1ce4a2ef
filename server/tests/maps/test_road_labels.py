import pytest

from maps.road_labels import abbreviate_road_name, parse_route_shield


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("East Butler Avenue", "E Butler Ave"),
        ("West Street", "West St"),
        ("East West Road", "East West Rd"),
        ("Broadway", "Broadway"),
        ("Circle", "Circle"),
        ("", ""),
    ],
)
def test_abbreviate_road_name(name, expected):
    assert abbreviate_road_name(name) == expected


@pytest.mark.parametrize(
    ("ref", "network", "shield_text"),
    [
        ("I 17", "interstate", "17"),
        ("US 180;AZ 64", "us", "180"),
        ("AZ 89A", "state", "89A"),
        ("I 40 Business; US 89", "us", "89"),
    ],
)
def test_route_has_shield(ref, network, shield_text):
    assert parse_route_shield(ref) == {"network": network, "shield_text": shield_text}


@pytest.mark.parametrize("ref", ["", "FR 525", "CR 3", "Old Route 66"])
def test_local_route_has_no_shield(ref):
    assert parse_route_shield(ref) == {}
