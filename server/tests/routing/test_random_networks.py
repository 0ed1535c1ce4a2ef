"""Random RVs between random points of generated grids, against an exhaustive search.

The expected result comes from the generator's own limits, not from the importer or the verifier.
"""

import random
from dataclasses import dataclass
from itertools import pairwise, product

import pytest

from regions.geometry import decode_polyline

GRID_SIZE = 7
GRID_SPACING_DEG = 0.02
TRIP_COUNT = 80
HIGHWAYS = ["trunk", "primary", "secondary", "tertiary", "residential"]

# Tags, and whether they admit a request's vehicle.
RULES = [
    ({"maxheight": "3.6"}, lambda rv: rv["heightM"] <= 3.5),
    ({"maxheight": "13'"}, lambda rv: rv["heightM"] <= 3.862),
    ({"maxweight": "10 st"}, lambda rv: rv["weightKg"] <= 9072),
    ({"maxweight": "20,000 lbs"}, lambda rv: rv["weightKg"] <= 9072),
    ({"maxlength": "40"}, lambda rv: rv["lengthM"] <= 12.192),
    ({"maxwidth": "2.5"}, lambda rv: rv["widthM"] <= 2.5),
    ({"motorhome": "no"}, lambda rv: rv["type"] == "travelTrailer"),
    ({"trailer": "no"}, lambda rv: rv["type"] == "classA" and not rv["towing"]),
]
VEHICLE_VALUES = {
    "heightM": [3.0, 3.5, 3.501, 3.862, 3.863],
    "weightKg": [5000, 9072, 9073],
    "lengthM": [8, 12.192, 12.193],
    "widthM": [2.4, 2.5, 2.501],
    "type": ["classA", "travelTrailer"],
    "towing": [False, True],
}


@dataclass
class Network:
    positions: dict
    ways: dict
    nodes: dict
    # For each drivable (from node, to node): whether it admits a vehicle.
    admission_by_step: dict


def admit_all(rv):
    return True


def generate_network(generator):
    junctions = {
        f"{row},{column}": (
            round(39 + (row + generator.uniform(-0.2, 0.2)) * GRID_SPACING_DEG, 6),
            round(-116 + (column + generator.uniform(-0.2, 0.2)) * GRID_SPACING_DEG, 6),
        )
        for row, column in product(range(GRID_SIZE), repeat=2)
    }
    network = Network(dict(junctions), {}, {}, {})
    for row, column in product(range(GRID_SIZE), repeat=2):
        for end in (f"{row + 1},{column}", f"{row},{column + 1}"):
            if end in junctions and generator.random() < 0.9:
                add_road(network, generator, f"{row},{column}", end)
    return network


def add_road(network, generator, start, end):
    middle = f"{start}-{end}"
    ends = zip(network.positions[start], network.positions[end], strict=True)
    network.positions[middle] = tuple(round(sum(values) / 2, 6) for values in ends)
    tags = {"highway": generator.choice(HIGHWAYS)}
    rule_tags, admits = generator.choice(RULES)
    forward = backward = admit_all
    match generator.choices(
        ["open", "way", "node", "forward", "dirt", "steep"], [3, 4, 2, 2, 1, 1]
    )[0]:
        case "way":
            tags |= rule_tags
            forward = backward = admits
        case "node":
            network.nodes[middle] = rule_tags
            forward = backward = admits
        case "forward":
            tags |= {f"{key}:forward": value for key, value in rule_tags.items()}
            forward = admits
        case "dirt":
            tags["surface"] = "dirt"
        case "steep":
            tags["incline"] = "10%"
    network.admission_by_step[start, end] = forward
    if generator.random() < 0.1:
        tags["oneway"] = "yes"
    else:
        network.admission_by_step[end, start] = backward
    network.ways[start, middle, end] = tags


def find_reachable_junctions(network, origin, rv):
    reachable = {origin}
    while added := {
        end
        for (start, end), admits in network.admission_by_step.items()
        if start in reachable and end not in reachable and admits(rv)
    }:
        reachable |= added
    return reachable


def list_driven_steps(network, polyline):
    names = {position: name for name, position in network.positions.items()}
    nodes = [names[round(lat, 6), round(lng, 6)] for lng, lat in decode_polyline(polyline)]
    return list(pairwise(nodes[::2]))


@pytest.mark.parametrize("seed", range(4))
def test_route_is_legal_and_exists_whenever_legal_path_does(use_map, seed):
    generator = random.Random(seed)
    network = generate_network(generator)
    region = use_map(network.positions, network.ways, network.nodes)
    junctions = sorted({name for step in network.admission_by_step for name in step})
    statuses = set()

    for _ in range(TRIP_COUNT):
        rv = {field: generator.choice(values) for field, values in VEHICLE_VALUES.items()}
        origin, destination = generator.sample(junctions, 2)
        reachable_junctions = find_reachable_junctions(network, origin, rv)
        # A driver who starts on a closed road is led off it, which has tests of its own.
        if reachable_junctions == {origin}:
            continue
        response = region.post_route([origin, destination], **rv)

        trip = (origin, destination, rv)
        is_reachable = destination in reachable_junctions
        assert response.status_code == (201 if is_reachable else 422), trip
        statuses.add(response.status_code)
        if is_reachable:
            steps = list_driven_steps(network, response.json()["polyline"])
            assert (steps[0][0], steps[-1][1]) == (origin, destination)
            assert all(network.admission_by_step[step](rv) for step in steps), trip

    assert statuses == {201, 422}
