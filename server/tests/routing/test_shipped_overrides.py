import gzip
import json

import pytest

from regions.geometry import compute_distance
from routing.road_matching import normalize_name
from routing.road_network import load_shipped_overrides


def find_tunnel_portals(sample_data_directory, road_name):
    path = sample_data_directory / "clearances" / "national_tunnel_inventory_2025.jsonl.gz"
    with gzip.open(path, "rt") as file:
        return [
            (tunnel["portal_longitude_i14"], tunnel["portal_latitude_i13"])
            for tunnel in map(json.loads, file)
            if normalize_name(tunnel["facility_carried_i10"]) == normalize_name(road_name)
        ]


@pytest.mark.parametrize("road_name", ["Going-to-the-Sun Road", "Zion-Mount Carmel Highway"])
def test_height_override_encloses_tunnels_of_its_road(sample_data_directory, road_name):
    (override,) = [
        item
        for item in load_shipped_overrides()
        if item.kind == "height" and road_name in item.road_name
    ]

    distances_m = [
        compute_distance([(override.lng, override.lat)], [portal])
        for portal in find_tunnel_portals(sample_data_directory, road_name)
    ]

    assert len(distances_m) == 2
    assert max(distances_m) < override.radius_m
