"""A region's tile archive and place index, each loaded once per process."""

from functools import lru_cache
from pathlib import Path
from threading import Lock

from maps.basemap import BASEMAP_FILE_NAME
from maps.gazetteer import load_state_names, merge_with_gazetteer
from maps.place_index import PlaceIndex
from maps.places import PLACES_FILE_NAME, read_places
from maps.tile_archive import TileArchive

# Building the index takes seconds; concurrent first requests must not each build one.
_place_index_lock = Lock()


@lru_cache(maxsize=2)
def load_tile_archive(region_directory: Path) -> TileArchive:
    return TileArchive(region_directory / BASEMAP_FILE_NAME)


def load_place_index(region_directory: Path | None) -> PlaceIndex:
    """Without a region, the index holds the gazetteer alone."""
    with _place_index_lock:
        return _build_place_index(region_directory)


@lru_cache(maxsize=1)
def _build_place_index(region_directory: Path | None) -> PlaceIndex:
    region_places = read_places(region_directory / PLACES_FILE_NAME) if region_directory else []
    return PlaceIndex(merge_with_gazetteer(region_places), load_state_names())
