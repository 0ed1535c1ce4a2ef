"""Records of the National Park Service API's /campgrounds endpoint."""

from collections.abc import Mapping
from typing import Any

from campgrounds.choices import Amenity, ParkType, SourceName
from campgrounds.facts import CampgroundFacts
from campgrounds.importing import names, values
from campgrounds.importing.records import (
    RecordResult,
    SkipReason,
    SkipRecordError,
    parse_or_skip,
)
from campgrounds.importing.rv_statements import parse_rv_statements, split_sentences

AMENITY_FIELDS = {
    Amenity.DUMP_STATION: "dumpStation",
    Amenity.DRINKING_WATER: "potableWater",
    Amenity.TOILETS: "toilets",
    Amenity.SHOWERS: "showers",
    Amenity.LAUNDRY: "laundry",
    Amenity.WIFI: "internetConnectivity",
    Amenity.STORE: "campStore",
}


def parse_nps_record(record: Mapping[str, Any]) -> RecordResult:
    return parse_or_skip(
        SourceName.NPS,
        str(record.get("id") or ""),
        record.get("name"),
        lambda: (_parse_facts(record), _get_page_url(record)),
    )


def _parse_facts(record: Mapping[str, Any]) -> CampgroundFacts:
    accessibility, campsites = record["accessibility"], record["campsites"]
    text = f"{record.get('description') or ''}\n{accessibility.get('rvInfo') or ''}"
    statements = parse_rv_statements(split_sentences(text))
    max_site_length_m = values.convert_site_length(accessibility.get("rvMaxLength"))
    # rvAllowed is "0" also where nobody filled it in, and where only short RVs are allowed.
    if str(accessibility["rvAllowed"]) != "1" and not values.parse_count(campsites.get("rvOnly")):
        offers_rv_sites = statements.offers_rv_sites or names.RV_NAME.search(record["name"])
        if statements.refuses_rvs or not offers_rv_sites:
            raise SkipRecordError(SkipReason.NO_RVS)
        max_site_length_m = max_site_length_m or statements.max_site_length_m
    name = values.clean_name(record["name"])
    names.check_park_name(name)
    lat, lng = values.parse_us_position(record["latitude"], record["longitude"])
    address = _find_by_type(record.get("addresses", []), "Physical")
    phone = _find_by_type(record.get("contacts", {}).get("phoneNumbers", []), "Voice")
    return CampgroundFacts(
        name=name,
        lat=lat,
        lng=lng,
        locality=values.format_locality(address.get("city"), address.get("stateCode")),
        address=values.clean_text(address.get("line1")),
        description=values.shorten_description(record.get("description")),
        phone=values.clean_phone(phone.get("phoneNumber")),
        website=values.clean_website(record.get("reservationUrl")) or _get_page_url(record),
        site_count=values.parse_count(campsites.get("totalSites")),
        max_site_length_m=max_site_length_m,
        max_trailer_length_m=(
            values.convert_site_length(accessibility.get("trailerMaxLength"))
            or statements.max_trailer_length_m
        ),
        types=[ParkType.NATIONAL_PARK.value],
        amenities=_parse_amenities(record),
    )


def _get_page_url(record: Mapping[str, Any]) -> str:
    park_url = f"https://www.nps.gov/{values.clean_text(record.get('parkCode'))}"
    return values.clean_website(record.get("url") or park_url)


def _find_by_type(entries: list[dict[str, str]], entry_type: str) -> dict[str, str]:
    return next((entry for entry in entries if entry.get("type") == entry_type), {})


def _parse_amenities(record: Mapping[str, Any]) -> dict[str, bool]:
    statements = {
        amenity: _parse_availability(record.get("amenities", {}).get(field_name))
        for amenity, field_name in AMENITY_FIELDS.items()
    }
    # A count of 0 is also the default of a field that nobody filled in.
    if values.parse_count(record["campsites"].get("electricalHookups")):
        statements[Amenity.ELECTRIC] = True
    return values.drop_unknown(statements)


def _parse_availability(value: str | list[str] | None) -> bool | None:
    """Read "Yes - seasonal", ["No Toilets"], ["None"] or ["Water", " but not potable"]."""
    text = (",".join(value) if isinstance(value, list) else value or "").lower()
    if not text:
        return None
    return any(availability in text for availability in ("yes", "seasonal", "year round"))
