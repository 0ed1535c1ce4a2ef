import pytest
import shapely
from pmtiles.tile import tileid_to_zxy

from offline_packs.corridor import build_corridor, list_corridor_tile_ids

KILOMETRES_PER_DEGREE = 111.2


@pytest.mark.parametrize(("lat", "kilometres_per_degree_lng"), [(26, 99.9), (48, 74.4), (64, 48.7)])
def test_corridor_reaches_20_km_at_every_latitude(lat, kilometres_per_degree_lng):
    corridor = build_corridor([(-110, 25), (-110, 65)])

    assert shapely.contains_xy(corridor, -110 + 19.9 / kilometres_per_degree_lng, lat)
    assert not shapely.contains_xy(corridor, -110 + 22 / kilometres_per_degree_lng, lat)


def test_route_of_zero_length_has_a_round_corridor():
    _, south, _, north = build_corridor([(-110, 35), (-110, 35)]).bounds

    assert (north - south) * KILOMETRES_PER_DEGREE == pytest.approx(40, abs=0.2)


def test_tiles_cover_every_zoom():
    tile_ids = list_corridor_tile_ids(build_corridor([(-112, 34), (-111.9, 34.1)]))

    assert {tileid_to_zxy(tile_id)[0] for tile_id in tile_ids} == set(range(15))


def test_tiles_inside_the_bbox_but_off_the_corridor_are_left_out():
    sedona_tile = (14, 3105, 6496)
    through_sedona = build_corridor([(-112.76, 33.87), (-110.76, 35.87)])
    around_sedona = build_corridor([(-112.76, 33.87), (-110.76, 33.87), (-110.76, 35.87)])

    assert sedona_tile in map(tileid_to_zxy, list_corridor_tile_ids(through_sedona))
    assert sedona_tile not in map(tileid_to_zxy, list_corridor_tile_ids(around_sedona))
