import gzip

import pytest
from pmtiles.reader import MemorySource, all_tiles
from pmtiles.tile import zxy_to_tileid

from maps.basemap import BASEMAP_FILE_NAME, BasemapError, build_basemap
from maps.places import PLACES_FILE_NAME, PlaceKind, read_places
from maps.tile_archive import TileArchive


def read_zoom_level(directory, zoom):
    tiles = all_tiles(MemorySource((directory / BASEMAP_FILE_NAME).read_bytes()))
    return b"".join(gzip.decompress(tile) for (z, _, _), tile in tiles if z == zoom)


def test_low_zoom_has_shields_but_no_road_names(basemap_directory):
    tiles = read_zoom_level(basemap_directory, 11)

    assert b"89A" in tiles
    assert b"Canyon" not in tiles


@pytest.mark.parametrize("label", [b"W Canyon Rd", b"Red Rock Gas", b"Quartz Lake", b"Sedona"])
def test_maximum_zoom_has_every_label(basemap_directory, label):
    assert label in read_zoom_level(basemap_directory, 14)


def test_named_places_and_pois_are_listed_for_search(basemap_directory):
    places = read_places(basemap_directory / PLACES_FILE_NAME)

    assert {(place.name, place.kind, place.population) for place in places} == {
        ("Sedona", PlaceKind.TOWN, 10031),
        ("Red Rock Gas", PlaceKind.FUEL, 0),
        ("Quartz Lake", PlaceKind.LANDMARK, 0),
    }


def test_way_with_missing_node_is_counted(extract_path, tmp_path):
    assert build_basemap([extract_path], tmp_path).invalid_geometry_count == 1


def test_extract_without_features_fails(tmp_path):
    extract_path = tmp_path / "empty.osm"
    extract_path.write_text('<osm version="0.6"/>')

    with pytest.raises(BasemapError, match="tippecanoe failed"):
        build_basemap([extract_path], tmp_path)


def test_archive_returns_the_same_tiles_as_the_reference_reader(basemap_directory):
    path = basemap_directory / BASEMAP_FILE_NAME
    expected_tiles = dict(all_tiles(MemorySource(path.read_bytes())))
    archive = TileArchive(path)

    tiles = {address: archive.read_tile(zxy_to_tileid(*address)) for address in expected_tiles}

    assert tiles == expected_tiles
