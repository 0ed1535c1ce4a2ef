"""Reads OSM extracts as classified GeoJSON geometries."""

import math
from collections.abc import Iterator, Sequence
from pathlib import Path

import osmium
import shapely
from osmium.osm import Area, Node, Way

from core.osm_tags import read_tags
from maps import classification
from maps.classification import TileFeature

type ClassifiedGeometry = tuple[TileFeature, str]


class OsmFeatureReader:
    """Yields each feature with its GeoJSON geometry text, and counts the invalid ones."""

    def __init__(self) -> None:
        self.invalid_geometry_count = 0
        self._geojson_factory = osmium.geom.GeoJSONFactory()
        self._wkb_factory = osmium.geom.WKBFactory()

    def read_features(self, extract_paths: Sequence[Path]) -> Iterator[ClassifiedGeometry]:
        for extract_path in extract_paths:
            processor = (
                osmium.FileProcessor(str(extract_path))
                .with_locations()
                .with_areas(osmium.filter.KeyFilter(*classification.AREA_KEYS))
                .with_filter(osmium.filter.KeyFilter(*classification.CLASSIFIED_KEYS))
            )
            for osm_object in processor:
                if isinstance(osm_object, Node | Way | Area):
                    try:
                        yield from self._convert_object(osm_object)
                    except (RuntimeError, osmium.InvalidLocationError):
                        self.invalid_geometry_count += 1

    def _convert_object(self, osm_object: Node | Way | Area) -> list[ClassifiedGeometry]:
        tags = read_tags(osm_object)
        if isinstance(osm_object, Area):
            return self._convert_area(osm_object, tags)
        if isinstance(osm_object, Node):
            features = classification.classify_point(tags)
            geometry = self._geojson_factory.create_point(osm_object) if features else ""
        else:
            features = classification.classify_line(tags)
            geometry = self._geojson_factory.create_linestring(osm_object) if features else ""
        return [(feature, geometry) for feature in features]

    def _convert_area(self, area: Area, tags: dict[str, str]) -> list[ClassifiedGeometry]:
        polygon = shapely.from_wkb(self._wkb_factory.create_multipolygon(area))
        label_point = polygon.representative_point()
        world_fraction = polygon.area / math.cos(math.radians(label_point.y)) / 360**2
        return [
            (feature, shapely.to_geojson(geometry))
            for features, geometry in (
                (classification.classify_polygon(tags, world_fraction), polygon),
                (classification.classify_polygon_label(tags, world_fraction), label_point),
            )
            for feature in features
        ]
