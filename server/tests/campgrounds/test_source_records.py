import pytest

from campgrounds.importing.nps import parse_nps_record
from campgrounds.importing.osm import parse_geojson_feature
from campgrounds.importing.records import SkipReason
from campgrounds.importing.ridb import parse_ridb_records
from tests.campgrounds.sources import (
    build_campsite,
    build_facility,
    build_feature,
    build_nps_record,
)


def parse_tags(**tags):
    return parse_geojson_feature(build_feature(**tags))


def parse_facility(*arguments, **values):
    return next(parse_ridb_records([build_facility(*arguments, **values)]))


@pytest.mark.parametrize(
    ("tags", "expected_reason"),
    [
        ({"tourism": "camp_site"}, SkipReason.RV_ACCESS_UNKNOWN),
        ({"tourism": "camp_site", "caravans": "no"}, SkipReason.NO_RVS),
        ({"tourism": "hotel"}, SkipReason.NOT_A_CAMPGROUND),
        ({"name": None}, SkipReason.UNNAMED),
        ({"name": "Site #12"}, SkipReason.SINGLE_SITE),
        ({"name": "Loop B"}, SkipReason.SINGLE_SITE),
        ({"name": "Pine Scout Camp"}, SkipReason.GROUPS_ONLY),
        ({"group_only": "yes"}, SkipReason.GROUPS_ONLY),
        ({"name": "Sunset Mobile Home Park"}, SkipReason.RESIDENTIAL),
        ({"name": "Valley RV & Boat Storage"}, SkipReason.RESIDENTIAL),
        ({"name": "Valley RV Park (Closed)"}, SkipReason.CLOSED),
        ({"lat": 140}, SkipReason.BAD_COORDINATES),
    ],
)
def test_osm_site_is_skipped(tags, expected_reason):
    assert parse_tags(**tags).reason == expected_reason


@pytest.mark.parametrize(
    "tags",
    [
        {"tourism": "camp_site", "caravans": "yes", "name": "Pine Campground"},
        {"tourism": "camp_site", "name": "Pine RV Park"},
        {"tourism": "motel;caravan_site", "name": "Pine Motel"},
        {"name": "Pine RV & Mobile Home Park"},
        {"name": "Pine RV Park and Storage"},
        {"name": "Pine RV Resort", "access": "private"},
    ],
)
def test_osm_site_is_kept(tags):
    assert parse_tags(**tags).facts.name == tags["name"]


@pytest.mark.parametrize(
    ("tags", "expected_types"),
    [
        ({"operator": "US Bureau of Land Management"}, ["blm"]),
        ({"operator": "USFS"}, ["forestService"]),
        ({"website": "https://www.fs.usda.gov/recarea/1"}, ["forestService"]),
        ({"operator": "National Parks Service"}, ["nationalPark"]),
        ({"operator": "Walla Walla District, U.S. Army Corps of Engineers"}, ["corpsOfEngineers"]),
        ({"operator": "Michigan DNR"}, ["state"]),
        ({"operator": "State of Utah Forest Service"}, ["state"]),
        ({"operator": "Huron County"}, ["county"]),
        ({"name": "Butte KOA Journey"}, ["koa", "private"]),
        ({"name": "Zion National Park RV Resort"}, ["private"]),
        ({"name": "Aspen Campground"}, []),
    ],
)
def test_park_type(tags, expected_types):
    assert parse_tags(**tags).facts.types == expected_types


@pytest.mark.parametrize(
    ("value", "expected_m"),
    [("40'", 12.192), ("40 ft", 12.192), ("40", 12.192), ("12", 12), ("26", None), ("big", None)],
)
def test_osm_site_length(value, expected_m):
    assert parse_tags(maxlength=value).facts.max_site_length_m == expected_m


def test_decomposed_accent_is_composed():
    assert parse_tags(name="Can\u0303on RV Park").facts.name == "Ca\u00f1on RV Park"


def test_osm_amenity_is_present_absent_or_unknown():
    facts = parse_tags(power_supply="20; 30; 50", shower="no", toilets="unknown").facts

    assert facts.amenities == {"electric": True, "amp30": True, "amp50": True, "showers": False}


@pytest.mark.parametrize(
    ("value", "expected"), [("park.example/rv", "https://park.example/rv"), ("tel:555", "")]
)
def test_website_is_always_http(value, expected):
    assert parse_tags(website=value).facts.website == expected


@pytest.mark.parametrize(("feet", "expected_m"), [("35", 10.668), ("0", None), ("10000", None)])
def test_nps_length_placeholders_are_unknown(feet, expected_m):
    record = parse_nps_record(build_nps_record({"rvMaxLength": feet}))

    assert record.facts.max_site_length_m == expected_m


def test_nps_campground_without_rvs_is_skipped():
    assert parse_nps_record(build_nps_record({"rvAllowed": "0"})).reason == SkipReason.NO_RVS


def test_nps_rv_only_sites_overrule_the_rv_flag():
    record = parse_nps_record(build_nps_record({"rvAllowed": "0"}, {"rvOnly": "72"}))

    assert record.facts.types == ["nationalPark"]


def parse_unflagged_nps_record(rv_info, **values):
    return parse_nps_record(build_nps_record({"rvAllowed": "0", "rvInfo": rv_info}, **values))


@pytest.mark.parametrize(
    "rv_info",
    [
        "Paved sites can accommodate tents or RVs.",
        "There are 10 RV sites with hookups.",
        "Some sites come with and without RV hook-ups.",
        "RVs over 25 feet are not permitted.",
    ],
)
def test_nps_text_overrules_the_rv_flag(rv_info):
    assert parse_unflagged_nps_record(rv_info).facts.max_trailer_length_m is None


@pytest.mark.parametrize(
    "rv_info",
    [
        "There are no RV sites.",
        "Sites cannot accommodate RVs.",
        "RVs may park at the trailhead.",
        "No trailers or RVs. The next valley has RV sites.",
    ],
)
def test_nps_text_that_offers_no_rv_site_is_skipped(rv_info):
    assert parse_unflagged_nps_record(rv_info).reason == SkipReason.NO_RVS


def test_nps_campground_for_short_motorhomes_fits_no_trailer():
    facts = parse_unflagged_nps_record(
        "No towed units are allowed.", description="RVs exceeding 21 feet are not permitted."
    ).facts

    assert (facts.max_site_length_m, facts.max_trailer_length_m) == (6.401, 0)


@pytest.mark.parametrize(
    ("rv_info", "expected_m"),
    [
        ("The RV limit is 24 feet, no trailers.", 0),
        ("No trailers over 20 feet.", None),
        ("Trailers are not allowed in the group loop.", None),
        ("Horse trailers are prohibited.", None),
    ],
)
def test_nps_trailer_ban(rv_info, expected_m):
    record = parse_nps_record(build_nps_record({"rvInfo": rv_info}))

    assert record.facts.max_trailer_length_m == expected_m


def test_nps_water_that_is_not_potable_is_no_drinking_water():
    amenities = {"potableWater": ["Water", " but not potable"], "showers": [], "laundry": ""}

    record = parse_nps_record(build_nps_record(amenities=amenities))

    assert record.facts.amenities == {"drinkingWater": False}


@pytest.mark.parametrize(("lat", "lng"), [(0, 0), (-105.0, 40.0), (40.0, 105.0), ("", "")])
def test_federal_site_with_implausible_coordinates_is_skipped(lat, lng):
    result = parse_facility(FacilityLatitude=lat, FacilityLongitude=lng)

    assert result.reason == SkipReason.BAD_COORDINATES


@pytest.mark.parametrize(
    ("values", "expected_reason"),
    [
        ({"FacilityName": "DAWSON CABIN"}, SkipReason.NOT_A_CAMPGROUND),
        ({"FacilityTypeDescription": "Facility"}, SkipReason.NOT_A_CAMPGROUND),
        ({"description": "No RVs or tents allowed."}, SkipReason.NO_RVS),
        ({"description": "Horse trailers may park here."}, SkipReason.RV_ACCESS_UNKNOWN),
        ({"description": "The nearest RV dump is in Aspen."}, SkipReason.RV_ACCESS_UNKNOWN),
    ],
)
def test_ridb_facility_is_skipped(values, expected_reason):
    assert parse_facility(**values).reason == expected_reason


def test_ridb_trailer_ban_keeps_the_park_for_motorhomes():
    assert parse_facility("Sites suit small RVs. No trailers.").facts.max_trailer_length_m == 0


def test_ridb_offer_counts_beside_a_landmark():
    record = parse_facility("Near the town of Aspen, 24 non-electric sites accommodate RVs.")

    assert (record.facts.name, record.facts.amenities) == ("Aspen", {})


def test_ridb_name_loses_its_capitals_and_suffix():
    assert parse_facility(FacilityName="ANGEL OF O'HAVER'S RV (CO)").facts.name == (
        "Angel of O'Haver's RV"
    )


def test_ridb_description_gives_text_length_and_amenities():
    facts = parse_facility(
        "<h2>Overview</h2><p>Pines &amp; a <b>lake</b>.</p><h2>Facilities</h2>"
        "There is a maximum length of 35 feet for RVs. It has vault toilets. No RV hookups. "
        "There is no drinking water.<h2>Nearby Attractions</h2>A resort has showers."
    ).facts

    assert (facts.description, facts.max_site_length_m) == ("Pines & a lake.", 10.668)
    assert facts.amenities == {"toilets": True}


def test_ridb_campsites_give_the_longest_lengths_and_hookups():
    campsites = [
        build_campsite({"RV": 30, "Trailer": 24}, {"Electricity Hookup": "50"}),
        build_campsite({"RV": 40}),
        build_campsite({"RV": 90}, CampsiteType="GROUP STANDARD AREA"),
    ]

    [record] = parse_ridb_records([build_facility(""), *campsites])

    assert (record.facts.max_site_length_m, record.facts.max_trailer_length_m) == (12.192, 7.315)
    assert record.facts.amenities == {"electric": True, "amp50": True}
