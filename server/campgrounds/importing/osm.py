"""OpenStreetMap camp and caravan sites, from an extract or from GeoJSON with raw tags."""

import re
from collections.abc import Callable, Iterator, Mapping
from functools import partial
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

import osmium
import shapely
from shapely.errors import ShapelyError
from shapely.geometry import shape

from campgrounds.choices import Amenity, SourceName
from campgrounds.facts import NO_TRAILERS_LENGTH_M, CampgroundFacts
from campgrounds.importing import names, values
from campgrounds.importing.records import (
    RecordResult,
    SkipReason,
    SkipRecordError,
    parse_or_skip,
)

type Tags = Mapping[str, str]

CAMPING_VALUES = frozenset({"camp_site", "caravan_site"})
RV_KEYS = ("caravans", "motorhome")
AMENITY_KEYS = {
    Amenity.ELECTRIC: ("power_supply", "electrical_hookup"),
    Amenity.WATER: ("water_hookup",),
    Amenity.SEWER: ("sewer_hookup",),
    Amenity.DUMP_STATION: ("sanitary_dump_station",),
    Amenity.DRINKING_WATER: ("drinking_water", "water_point"),
    Amenity.TOILETS: ("toilets",),
    Amenity.SHOWERS: ("shower",),
    Amenity.LAUNDRY: ("laundry", "washing_machine", "laundry_service"),
    Amenity.PULL_THROUGH: ("drive_through",),
    Amenity.PETS_ALLOWED: ("dog", "pets"),
    Amenity.POOL: ("swimming_pool",),
    Amenity.STORE: ("shop",),
}
WIFI_VALUES = {"wlan": True, "wifi": True, "yes": True, "no": False}


def read_osm_extract(path: Path, file_format: str) -> Iterator[RecordResult]:
    """Yield a result for every camp or caravan site at `path`. `file_format` is osmium's name."""
    file = osmium.io.File(path, file_format)
    tourism_filter = osmium.filter.KeyFilter("tourism")
    processor = osmium.FileProcessor(file).with_areas(tourism_filter).with_filter(tourism_filter)
    for element in processor:
        tags = dict(element.tags)
        if not _get_tourism_values(tags) & CAMPING_VALUES:
            continue
        if isinstance(element, osmium.osm.Node):
            yield _parse_element(f"node/{element.id}", tags, [element.location])
        elif isinstance(element, osmium.osm.Way):
            yield _parse_element(f"way/{element.id}", tags, [n.location for n in element.nodes])
        elif isinstance(element, osmium.osm.Area) and not element.from_way():
            locations = [node.location for ring in element.outer_rings() for node in ring]
            yield _parse_element(f"relation/{element.orig_id()}", tags, locations)


def _parse_element(
    external_id: str, tags: Tags, locations: list[osmium.osm.Location]
) -> RecordResult:
    # A clipped extract lacks some nodes of the ways that cross its edge.
    points = [(location.lon, location.lat) for location in locations if location.valid()]
    return _parse_site(external_id, tags, partial(shapely.MultiPoint, points))


def parse_geojson_feature(feature: Mapping[str, Any]) -> RecordResult:
    properties = feature.get("properties")
    properties = properties if isinstance(properties, dict) else {}
    tags = {key: str(value) for key, value in properties.items() if value is not None}
    return _parse_site(_get_feature_id(feature, tags), tags, lambda: shape(feature["geometry"]))


def _get_feature_id(feature: Mapping[str, Any], tags: Tags) -> str:
    """Return "way/1" for osm_type and osm_id, Overpass's "way/1" or osmium's "w1"."""
    if "osm_type" in tags and "osm_id" in tags:
        # A table tool that saw a missing value writes every id as a float.
        return f"{tags['osm_type']}/{tags['osm_id'].removesuffix('.0')}"
    identifier = str(tags.get("@id") or feature.get("id") or tags.get("id"))
    match = re.search(r"\b(node|way|relation|n|w|r)[/:]?(\d+)$", identifier)
    element_types = {"n": "node", "w": "way", "r": "relation"}
    return f"{element_types[match[1][0]]}/{match[2]}" if match else ""


def _parse_site(
    external_id: str, tags: Tags, build_geometry: Callable[[], shapely.Geometry]
) -> RecordResult:
    url = f"https://www.openstreetmap.org/{external_id}"
    return parse_or_skip(
        SourceName.OSM,
        external_id,
        tags.get("name"),
        lambda: (_parse_facts(tags, build_geometry), url),
    )


def _parse_facts(tags: Tags, build_geometry: Callable[[], shapely.Geometry]) -> CampgroundFacts:
    _check_rv_access(tags)
    name = values.clean_name(_get_first_tag(tags, "name", "name:en", "official_name", "brand"))
    names.check_park_name(name)
    lat, lng = _get_center(build_geometry)
    website = values.clean_website(_get_first_tag(tags, "website", "contact:website", "url"))
    return CampgroundFacts(
        name=name,
        lat=lat,
        lng=lng,
        locality=values.format_locality(tags.get("addr:city"), tags.get("addr:state")),
        address=_format_address(tags),
        description=values.shorten_description(tags.get("description")),
        phone=values.clean_phone(_get_first_tag(tags, "phone", "contact:phone")),
        website=website,
        site_count=values.parse_count(
            _get_first_tag(tags, "capacity:caravans", "capacity:pitches", "capacity")
        ),
        max_site_length_m=_parse_length(
            _get_first_tag(
                tags, "maxlength:motorhome", "maxlength:rv", "maxlength:vehicle", "maxlength"
            )
        ),
        max_trailer_length_m=_parse_trailer_length(tags),
        types=names.derive_park_types(
            name,
            operator=_get_first_tag(tags, "operator", "brand", "owner", "ownership"),
            website=urlsplit(website).netloc,
            is_commercial="brand" in tags or tags.get("operator:type") in {"private", "business"},
        ),
        amenities=_parse_amenities(tags),
    )


def _check_rv_access(tags: Tags) -> None:
    tourism_values = _get_tourism_values(tags)
    if not tourism_values & CAMPING_VALUES:
        raise SkipRecordError(SkipReason.NOT_A_CAMPGROUND, f"tourism={tags.get('tourism')}")
    statements = {_parse_boolean(tags.get(key)) for key in RV_KEYS}
    if True not in statements:
        if False in statements:
            raise SkipRecordError(SkipReason.NO_RVS)
        if "caravan_site" not in tourism_values and not names.RV_NAME.search(tags.get("name", "")):
            raise SkipRecordError(SkipReason.RV_ACCESS_UNKNOWN)
    if tags.get("access") == "no" or "yes" in (tags.get("disused"), tags.get("abandoned")):
        raise SkipRecordError(SkipReason.CLOSED)
    # Mappers also put access=private on commercial parks, where it means "guests only".
    if tags.get("access") == "private" and not names.CAMPING_NAME.search(tags.get("name", "")):
        raise SkipRecordError(SkipReason.CLOSED, "access=private")
    if "yes" in (tags.get("group_only"), tags.get("scout")):
        raise SkipRecordError(SkipReason.GROUPS_ONLY)
    if tags.get("permanent_camping") == "only":
        raise SkipRecordError(SkipReason.RESIDENTIAL, "permanent_camping=only")


def _get_center(build_geometry: Callable[[], shapely.Geometry]) -> tuple[float, float]:
    try:
        west, south, east, north = shapely.bounds(build_geometry())
    except (AttributeError, LookupError, ShapelyError, TypeError, ValueError) as error:
        raise SkipRecordError(SkipReason.BAD_COORDINATES, repr(error)) from error
    return values.parse_position((south + north) / 2, (west + east) / 2)


def _get_tourism_values(tags: Tags) -> set[str]:
    return {value.strip() for value in tags.get("tourism", "").split(";")}


def _get_first_tag(tags: Tags, *keys: str) -> str:
    return next((tags[key] for key in keys if tags.get(key)), "")


def _parse_boolean(value: str | None) -> bool | None:
    """Any value but "no" describes something that exists: "hot", "customers", "30;50"."""
    text = (value or "").strip().lower()
    if text in {"", "unknown", "yes;no"}:
        return None
    return text not in {"no", "none", "false", "0"}


def _parse_amenities(tags: Tags) -> dict[str, bool]:
    statements = {
        amenity: _parse_boolean(_get_first_tag(tags, *keys))
        for amenity, keys in AMENITY_KEYS.items()
    }
    statements[Amenity.WIFI] = WIFI_VALUES.get(tags.get("internet_access", "").split(";")[0])
    amperages = re.findall(r"\d+", tags.get("power_supply", ""))
    statements[Amenity.AMP_30] = "30" in amperages or None
    statements[Amenity.AMP_50] = "50" in amperages or None
    return values.drop_unknown(statements)


def _parse_length(value: str) -> float | None:
    """Read 45', "45 ft" or "12 m". A bare number is meters below 20 and feet from 30."""
    match = re.match(r"(\d+(?:\.\d+)?) ?(['’′]|f|m|$)", value.strip())
    if match is None:
        return None
    number, unit = float(match[1]), match[2]
    if unit == "m" or (not unit and number < 20):
        return values.check_site_length(number)
    return values.convert_site_length(number) if unit or number >= 30 else None


def _parse_trailer_length(tags: Tags) -> float | None:
    if _parse_boolean(tags.get("caravans")) is False:
        return NO_TRAILERS_LENGTH_M
    return _parse_length(tags.get("maxlength:caravan", ""))


def _format_address(tags: Tags) -> str:
    if "addr:street" not in tags:
        return ""
    return values.clean_text(f"{tags.get('addr:housenumber', '')} {tags['addr:street']}")
