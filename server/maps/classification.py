"""Maps OSM tags to tile layers, attributes and minimum zoom levels."""

import math
from collections.abc import Mapping
from dataclasses import dataclass

from maps.road_labels import abbreviate_road_name, parse_route_shield

MAX_ZOOM = 14
TILE_SIZE_PX = 512
ROAD_NAME_MIN_ZOOM = 12

type Tags = Mapping[str, str]
type Properties = dict[str, str | int | bool]

CLASSIFIED_KEYS = (
    "amenity",
    "boundary",
    "building",
    "highway",
    "landuse",
    "leisure",
    "natural",
    "place",
    "railway",
    "waterway",
)
AREA_KEYS = tuple(key for key in CLASSIFIED_KEYS if key not in {"place", "railway"})

# Values are (kind, minimum zoom).
ROAD_CLASSES = {
    "motorway": ("highway", 4),
    "motorway_link": ("highway", 11),
    "trunk": ("major_road", 6),
    "trunk_link": ("major_road", 12),
    "primary": ("major_road", 7),
    "primary_link": ("major_road", 12),
    "secondary": ("medium_road", 8),
    "secondary_link": ("medium_road", 13),
    "tertiary": ("medium_road", 10),
    "tertiary_link": ("medium_road", 13),
    "unclassified": ("minor_road", 11),
    "residential": ("minor_road", 12),
    "living_street": ("minor_road", 13),
    "service": ("service", 14),
    "track": ("track", 13),
}
PLACE_CLASSES = {
    "city": ("city", 5),
    "town": ("town", 6),
    "village": ("village", 9),
    "hamlet": ("hamlet", 11),
    "suburb": ("neighborhood", 12),
    "neighbourhood": ("neighborhood", 14),
}
POI_CLASSES = {
    ("amenity", "fuel"): ("fuel", 13),
    ("amenity", "sanitary_dump_station"): ("dumpStation", 11),
    ("highway", "rest_area"): ("restArea", 10),
    ("highway", "services"): ("restArea", 10),
    ("natural", "peak"): ("peak", 12),
}
LANDUSE_CLASSES = {
    ("boundary", "national_park"): ("park", 4),
    ("boundary", "protected_area"): ("park", 4),
    ("leisure", "nature_reserve"): ("park", 6),
    ("leisure", "park"): ("park", 9),
    ("leisure", "golf_course"): ("park", 11),
    ("landuse", "forest"): ("forest", 6),
    ("natural", "wood"): ("forest", 7),
    ("natural", "scrub"): ("grass", 10),
    ("landuse", "grass"): ("grass", 12),
    ("landuse", "meadow"): ("grass", 11),
    ("landuse", "farmland"): ("farmland", 10),
    ("natural", "sand"): ("sand", 9),
    ("landuse", "residential"): ("residential", 9),
    ("landuse", "commercial"): ("commercial", 11),
    ("landuse", "retail"): ("commercial", 11),
    ("landuse", "industrial"): ("commercial", 11),
}
WATERWAY_MIN_ZOOMS = {"river": 9, "canal": 12, "stream": 13}

MIN_LANDUSE_AREA_PX = 30
MIN_WATER_AREA_PX = 6
MIN_LABELLED_AREA_PX = 6000


@dataclass(frozen=True, slots=True)
class TileFeature:
    layer: str
    min_zoom: int
    properties: Properties
    max_zoom: int = MAX_ZOOM


def classify_point(tags: Tags) -> list[TileFeature]:
    name = tags.get("name", "")
    if name and (place_class := PLACE_CLASSES.get(tags.get("place", ""))):
        kind, min_zoom = place_class
        population = _parse_population(tags.get("population", ""))
        properties: Properties = {"kind": kind, "name": name, "population": population}
        return [TileFeature("places", min_zoom, properties)]
    if tags.get("highway") == "motorway_junction" and "ref" in tags:
        return [TileFeature("pois", 12, {"kind": "exit", "name": tags["ref"]})]
    return _classify_poi(tags)


def classify_line(tags: Tags) -> list[TileFeature]:
    if tags.get("highway") in ROAD_CLASSES and tags.get("area") != "yes":
        return _classify_road(tags)
    if tags.get("railway") == "rail":
        return [TileFeature("roads", 14 if "service" in tags else 10, {"kind": "rail"})]
    if (waterway := tags.get("waterway", "")) in WATERWAY_MIN_ZOOMS:
        properties: Properties = {"kind": waterway, "name": tags.get("name", "")}
        return [TileFeature("water", WATERWAY_MIN_ZOOMS[waterway], properties)]
    return []


def classify_polygon(tags: Tags, world_fraction: float) -> list[TileFeature]:
    """`world_fraction` is the polygon's share of the Web Mercator square."""
    if _is_water(tags):
        min_zoom = _find_visible_zoom(world_fraction, MIN_WATER_AREA_PX, 4)
        return [TileFeature("water", min_zoom, {"kind": "water"})]
    if landuse_class := _find_class(LANDUSE_CLASSES, tags):
        kind, class_min_zoom = landuse_class
        min_zoom = _find_visible_zoom(world_fraction, MIN_LANDUSE_AREA_PX, class_min_zoom)
        return [TileFeature("landuse", min_zoom, {"kind": kind})]
    if "building" in tags:
        return [TileFeature("buildings", MAX_ZOOM, {})]
    return []


def classify_polygon_label(tags: Tags, world_fraction: float) -> list[TileFeature]:
    """Return the features that stand for a polygon at one point inside it."""
    if pois := _classify_poi(tags):
        return pois
    landuse_class = _find_class(LANDUSE_CLASSES, tags)
    is_park = landuse_class is not None and landuse_class[0] in {"park", "forest"}
    if "name" not in tags or not (is_park or _is_water(tags)):
        return []
    min_zoom = _find_visible_zoom(world_fraction, MIN_LABELLED_AREA_PX // (1 if is_park else 8), 7)
    properties: Properties = {"kind": "park" if is_park else "water", "name": tags["name"]}
    return [TileFeature("pois", min_zoom, properties)]


def _classify_road(tags: Tags) -> list[TileFeature]:
    highway = tags["highway"]
    kind, min_zoom = ROAD_CLASSES[highway]
    properties: Properties = {"kind": kind}
    if highway.endswith("_link"):
        properties["is_link"] = True
    else:
        properties.update(parse_route_shield(tags.get("ref", "")))
    if "name" not in tags:
        return [TileFeature("roads", min_zoom, properties)]

    named_properties = {**properties, "name": abbreviate_road_name(tags["name"])}
    features = [TileFeature("roads", max(min_zoom, ROAD_NAME_MIN_ZOOM), named_properties)]
    if min_zoom < ROAD_NAME_MIN_ZOOM:
        # Without names, tippecanoe can join consecutive ways into lines long enough for a shield.
        features.append(TileFeature("roads", min_zoom, properties, ROAD_NAME_MIN_ZOOM - 1))
    return features


def _classify_poi(tags: Tags) -> list[TileFeature]:
    poi_class = _find_class(POI_CLASSES, tags)
    if poi_class is None or tags.get("access") in {"private", "no"}:
        return []
    kind, min_zoom = poi_class
    name = tags.get("name") or tags.get("brand", "")
    if kind == "peak" and not name:
        return []
    return [TileFeature("pois", min_zoom, {"kind": kind, "name": name})]


def _find_class(
    classes: Mapping[tuple[str, str], tuple[str, int]], tags: Tags
) -> tuple[str, int] | None:
    return next((classes[tag] for tag in tags.items() if tag in classes), None)


def _is_water(tags: Tags) -> bool:
    return (
        tags.get("natural") == "water"
        or tags.get("landuse") == "reservoir"
        or tags.get("waterway") == "riverbank"
    )


def _find_visible_zoom(world_fraction: float, min_area_px: int, lowest_zoom: int) -> int:
    area_at_zoom_zero_px = max(world_fraction * TILE_SIZE_PX**2, 1e-12)
    zoom = math.ceil(math.log(min_area_px / area_at_zoom_zero_px, 4))
    return min(max(zoom, lowest_zoom), MAX_ZOOM)


def _parse_population(value: str) -> int:
    digits = value.replace(",", "").strip()
    return int(digits) if digits.isdecimal() else 0
