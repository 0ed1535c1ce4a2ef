import json
from pathlib import Path

import pytest

from core.validation import validate_input
from regions.restrictions import RestrictionKind, Rule, VehicleClass
from routing.request_serializers import VehicleSerializer, read_vehicle
from routing.vehicle import Vehicle
from tests.factories import create_rv

# The phone's comparison is tested against the same file.
CASES = json.loads(Path(__file__).with_name("restriction_cases.json").read_text())


def read_rule(restriction):
    limit_m = restriction["limitM"]
    limit = restriction["limitKg"] if limit_m is None else round(limit_m * 1000)
    applies_to = VehicleClass(restriction["appliesTo"])
    return Rule(RestrictionKind(restriction["kind"]), limit, applies_to=applies_to)


def get_effect(vehicle, rule):
    if vehicle.violates(rule):
        return "closed"
    return "warning" if vehicle.is_affected_by(rule) else "none"


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_restriction_has_expected_effect(case):
    vehicle = read_vehicle(validate_input(VehicleSerializer, case["vehicle"]))

    assert get_effect(vehicle, read_rule(case["restriction"])) == case["expectedEffect"]


def test_cases_cover_every_kind():
    assert {case["restriction"]["kind"] for case in CASES} == set(RestrictionKind)


def test_vehicle_of_profile_includes_towed_vehicle(user):
    rv = create_rv(
        user, length_m=11, weight_kg=9000, towing=True, tow_length_m=5, tow_weight_kg=2000
    )

    vehicle = Vehicle.from_rv_profile(rv)

    assert (vehicle.length_m, vehicle.weight_kg, vehicle.has_trailer) == (16, 11_000, True)
