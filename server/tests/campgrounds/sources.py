"""Builders of small files in the formats that import_campgrounds reads."""

import json
from io import StringIO

from django.core.management import call_command


def build_feature(osm_id=1, lat=40.0, lng=-105.0, **tags):
    defaults = {"osm_type": "way", "tourism": "caravan_site", "name": "Aspen Campground"}
    return {
        "type": "Feature",
        "geometry": {"type": "Point", "coordinates": [lng, lat]},
        "properties": {"osm_id": osm_id, **defaults, **tags},
    }


def build_nps_record(accessibility=None, campsites=None, **values):
    return {
        "id": "NPS-1",
        "name": "Aspen Campground",
        "parkCode": "test",
        "latitude": "40.001",
        "longitude": "-105.0",
        "accessibility": {"rvAllowed": "1", "rvMaxLength": "0", **(accessibility or {})},
        "campsites": {"totalSites": "22", "rvOnly": "0", **(campsites or {})},
        **values,
    }


def build_facility(description="Sites suit tents and RVs.", **values):
    return {
        "FacilityID": "7",
        "FacilityName": "ASPEN (CO)",
        "FacilityTypeDescription": "Campground",
        "FacilityDescription": description,
        "FacilityLatitude": 40.002,
        "FacilityLongitude": -105.0,
        "ORGANIZATION": [{"OrgAbbrevName": "FS"}],
        **values,
    }


def build_campsite(equipment, attributes=None, **values):
    return {
        "CampsiteID": "70",
        "FacilityID": "7",
        "CampsiteType": "STANDARD ELECTRIC",
        "PERMITTEDEQUIPMENT": [
            {"EquipmentName": name, "MaxLength": length} for name, length in equipment.items()
        ],
        "ATTRIBUTES": [
            {"AttributeName": name, "AttributeValue": value}
            for name, value in (attributes or {}).items()
        ],
        **values,
    }


def write_sources(directory, osm=(), nps=(), ridb=()):
    documents = {
        "osm.geojson": osm and {"type": "FeatureCollection", "features": osm},
        "nps.jsonl": nps and {"total": len(nps), "data": nps},
        "ridb.json": ridb and {"RECDATA": ridb},
    }
    for name, document in documents.items():
        if document:
            (directory / name).write_text(json.dumps(document))
    return [directory / name for name, document in documents.items() if document]


def run_import(*arguments):
    output = StringIO()
    call_command("import_campgrounds", *map(str, arguments), stdout=output)
    return output.getvalue()
