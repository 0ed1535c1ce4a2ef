"""Facilities and campsites of Recreation.gov's RIDB API.

A facility has no field for RV access. Its campsites have one; without them the description decides.
"""

import re
from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from functools import partial
from typing import Any

from campgrounds.choices import Amenity, ParkType, SourceName
from campgrounds.facts import CampgroundFacts
from campgrounds.importing import names, ridb_description, values
from campgrounds.importing.records import (
    RecordResult,
    SkippedRecord,
    SkipReason,
    SkipRecordError,
    parse_or_skip,
)

type Record = Mapping[str, Any]

AGENCY_TYPES = {
    "FS": ParkType.FOREST_SERVICE.value,
    "BLM": ParkType.BLM.value,
    "NPS": ParkType.NATIONAL_PARK.value,
    "USACE": ParkType.CORPS_OF_ENGINEERS.value,
}
MOTORHOME_EQUIPMENT = frozenset({"RV", "RV/MOTORHOME", "CARAVAN/CAMPER VAN", "PICKUP CAMPER"})
TRAILER_EQUIPMENT = frozenset({"TRAILER", "FIFTH WHEEL", "POP UP"})
# Campsite attribute name, pattern of its value, and the amenity that a match proves.
CAMPSITE_AMENITIES = (
    ("electricity hookup", r"^y|\d", Amenity.ELECTRIC),
    ("electricity hookup", r"30", Amenity.AMP_30),
    ("electricity hookup", r"50", Amenity.AMP_50),
    ("water hookup", r"^y", Amenity.WATER),
    ("sewer hookup", r"^y", Amenity.SEWER),
    ("driveway entry", r"^pull", Amenity.PULL_THROUGH),
    ("pets allowed", r"^y|domestic", Amenity.PETS_ALLOWED),
)
# RIDB files everything that can be reserved overnight or by the day under "Campground".
OTHER_FACILITY_NAME = names.compile_pattern(
    r"\b(cabins?|(guard|ranger) station|lookout|yurt|hut|pavilion|picnic|day use|overlook)\b"
)


def parse_ridb_records(records: Sequence[Record]) -> Iterator[RecordResult]:
    """Yield a result per facility, and a skip per campsite whose facility is absent."""
    campsites_by_facility: dict[str, list[Record]] = defaultdict(list)
    for record in records:
        if "CampsiteID" in record:
            campsites_by_facility[str(record.get("FacilityID"))].append(record)

    facilities = [record for record in records if "CampsiteID" not in record]
    for facility in facilities:
        facility_id = str(facility.get("FacilityID") or "")
        parse_facility = partial(_parse_facility, facility, campsites_by_facility[facility_id])
        yield parse_or_skip(
            SourceName.RIDB, facility_id, facility.get("FacilityName"), parse_facility
        )

    facility_ids = {str(facility.get("FacilityID")) for facility in facilities}
    for facility_id in sorted(campsites_by_facility.keys() - facility_ids):
        for campsite in campsites_by_facility[facility_id]:
            yield SkippedRecord(
                SourceName.RIDB,
                f"campsite/{campsite['CampsiteID']}",
                str(campsite.get("CampsiteName", "")),
                SkipReason.FACILITY_MISSING,
                f"FacilityID={facility_id}",
            )


def _parse_facility(facility: Record, campsites: list[Record]) -> tuple[CampgroundFacts, str]:
    name = _parse_name(facility)
    _check_campground(facility, name)
    campsites = campsites or facility.get("CAMPSITE") or []
    rv_sites = [site for site in campsites if _is_rv_site(site)]
    description = ridb_description.parse_description(facility.get("FacilityDescription") or "")
    has_equipment_lists = any(site.get("PERMITTEDEQUIPMENT") for site in campsites)
    statements = description.rv_statements
    if not rv_sites and (statements.refuses_rvs or not statements.mentions_rvs):
        is_refused = has_equipment_lists or statements.refuses_rvs
        raise SkipRecordError(SkipReason.NO_RVS if is_refused else SkipReason.RV_ACCESS_UNKNOWN)

    lat, lng = values.parse_us_position(facility["FacilityLatitude"], facility["FacilityLongitude"])
    address: Record = next(iter(facility.get("FACILITYADDRESS") or []), {})
    agencies = [agency.get("OrgAbbrevName") for agency in facility.get("ORGANIZATION") or []]
    url = _get_page_url(facility)
    facts = CampgroundFacts(
        name=name,
        lat=lat,
        lng=lng,
        locality=values.format_locality(address.get("City"), address.get("AddressStateCode")),
        description=description.overview,
        phone=values.clean_phone(facility.get("FacilityPhone")),
        website=url,
        max_site_length_m=(
            _get_max_length(rv_sites, MOTORHOME_EQUIPMENT) or statements.max_site_length_m
        ),
        max_trailer_length_m=(
            _get_max_length(rv_sites, TRAILER_EQUIPMENT) or statements.max_trailer_length_m
        ),
        types=[AGENCY_TYPES[agency] for agency in agencies if agency in AGENCY_TYPES],
        amenities=description.amenities | _parse_site_amenities(rv_sites),
    )
    return facts, url


def _parse_name(facility: Record) -> str:
    """Drop the suffixes that keep RIDB names unique: "ALPINE (CO)", "MOLLIE B_WHITE RIVER"."""
    name = re.sub(r"\s*(\(.*\)|_.*)\s*$", "", values.clean_text(facility["FacilityName"]))
    return values.clean_name(name)


def _check_campground(facility: Record, name: str) -> None:
    facility_type = facility["FacilityTypeDescription"]
    is_named_campground = names.CAMPGROUND_NAME.search(name) and "trail" not in name.lower().split()
    is_typed_campground = facility_type == "Campground" and not OTHER_FACILITY_NAME.search(name)
    if not is_named_campground and not is_typed_campground:
        raise SkipRecordError(SkipReason.NOT_A_CAMPGROUND)
    if facility.get("Enabled") is False:
        raise SkipRecordError(SkipReason.CLOSED, "Enabled=false")
    names.check_park_name(name)


def _get_page_url(facility: Record) -> str:
    if facility.get("Reservable"):
        return f"https://www.recreation.gov/camping/campgrounds/{facility['FacilityID']}"
    links = [link for link in facility.get("LINK") or [] if link["LinkType"] == "Official Web Site"]
    return values.clean_website(links[0]["URL"]) if links else ""


def _get_equipment(campsite: Record, equipment_names: frozenset[str]) -> list[Record]:
    permitted = campsite.get("PERMITTEDEQUIPMENT") or []
    return [entry for entry in permitted if entry["EquipmentName"].upper() in equipment_names]


def _is_rv_site(campsite: Record) -> bool:
    is_public = not re.search(r"GROUP|MANAGEMENT", campsite.get("CampsiteType", ""))
    return is_public and bool(_get_equipment(campsite, MOTORHOME_EQUIPMENT | TRAILER_EQUIPMENT))


def _get_max_length(campsites: list[Record], equipment_names: frozenset[str]) -> float | None:
    lengths = (
        values.convert_site_length(entry.get("MaxLength"))
        for campsite in campsites
        for entry in _get_equipment(campsite, equipment_names)
    )
    return max(filter(None, lengths), default=None)


def _parse_site_amenities(campsites: list[Record]) -> dict[str, bool]:
    return {
        amenity.value: True
        for campsite in campsites
        for attribute in campsite.get("ATTRIBUTES") or []
        for attribute_name, pattern, amenity in CAMPSITE_AMENITIES
        if attribute["AttributeName"].lower() == attribute_name
        and re.search(pattern, str(attribute["AttributeValue"]), re.IGNORECASE)
    }
