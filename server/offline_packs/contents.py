"""Collects what a pack holds for one route."""

import gzip
from pathlib import Path

import shapely
from pmtiles.tile import Compression, TileType
from pmtiles.writer import Writer

from campgrounds.selectors import select_listed_campgrounds
from core.json import JsonRenderer
from maps.serializers import PlaceSerializer
from maps.services import load_place_index, load_tile_archive
from offline_packs.corridor import build_corridor, list_corridor_tile_ids
from offline_packs.pack_format import PackSectionName
from offline_packs.road_graph.builder import build_road_graph, estimate_road_graph_size
from regions.geometry import decode_polyline
from reviews.details import serialize_campground_details
from routing.models import Route
from routing.services import serialize_route

# A tile's share of the archive's gzipped directory.
DIRECTORY_BYTES_PER_TILE = 2
DEGREE_E7 = 10_000_000
TILE_METADATA = {"attribution": "© OpenStreetMap contributors"}


class PackContents:
    def __init__(self, route: Route, region_directory: Path) -> None:
        self._route = route
        self._region_directory = region_directory
        self._corridor = build_corridor(decode_polyline(route.body["polyline"]))
        self._archive = load_tile_archive(region_directory)

    @property
    def bbox(self) -> list[float]:
        return [round(value, 5) for value in self._corridor.bounds]

    def estimate_size(self) -> int:
        """Return the pack's size in bytes, without reading any tile."""
        tile_ids = list_corridor_tile_ids(self._corridor)
        locations = list(filter(None, map(self._archive.locate_tile, tile_ids)))
        return (
            sum(length for _, length in set(locations))
            + len(locations) * DIRECTORY_BYTES_PER_TILE
            + estimate_road_graph_size(self._region_directory, self._corridor)
            + sum(len(section) for section in self._encode_json_sections().values())
        )

    def write_sections(self, output_directory: Path) -> dict[PackSectionName, Path]:
        paths = {name: output_directory / name for name in PackSectionName}
        self._write_tiles(paths[PackSectionName.TILES])
        build_road_graph(self._region_directory, self._corridor, paths[PackSectionName.ROAD_GRAPH])
        for name, section in self._encode_json_sections().items():
            paths[name].write_bytes(section)
        return paths

    def _write_tiles(self, output_path: Path) -> None:
        west, south, east, north = (round(value * DEGREE_E7) for value in self.bbox)
        header = {
            "tile_type": TileType.MVT,
            "tile_compression": Compression.GZIP,
            "min_lon_e7": west,
            "min_lat_e7": south,
            "max_lon_e7": east,
            "max_lat_e7": north,
        }
        with output_path.open("wb") as output:
            writer = Writer(output)  # type: ignore[no-untyped-call]
            for tile_id in list_corridor_tile_ids(self._corridor):
                if tile := self._archive.read_tile(tile_id):
                    writer.write_tile(tile_id, tile)  # type: ignore[no-untyped-call]
            writer.finalize(header, TILE_METADATA)  # type: ignore[no-untyped-call]

    def _encode_json_sections(self) -> dict[PackSectionName, bytes]:
        places = load_place_index(self._region_directory).list_places_within(self._corridor)
        documents = {
            PackSectionName.ROUTE: serialize_route(self._route),
            PackSectionName.CAMPGROUNDS: self._serialize_campgrounds(),
            PackSectionName.PLACES: list(map(PlaceSerializer().to_representation, places)),
        }
        # mtime=0 keeps equal content byte-identical, so a resumed download reuses its chunks.
        return {
            name: gzip.compress(JsonRenderer().render(document), mtime=0)
            for name, document in documents.items()
        }

    def _serialize_campgrounds(self) -> object:
        candidates = select_listed_campgrounds(bbox=self._corridor.bounds)
        campground_ids = [
            campground_id
            for campground_id, lng, lat in candidates.values_list("id", "lng", "lat")
            if shapely.contains_xy(self._corridor, lng, lat)
        ]
        return serialize_campground_details(candidates.filter(id__in=campground_ids).order_by("id"))
