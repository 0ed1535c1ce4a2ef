import gzip
import json

import pytest
from django.core.management import CommandError

from campgrounds.facts import CampgroundFacts
from campgrounds.models import Campground
from campgrounds.services import apply_community_facts
from tests.campgrounds.factories import get_rating, post_review
from tests.campgrounds.sources import (
    build_facility,
    build_feature,
    build_nps_record,
    run_import,
    write_sources,
)

pytestmark = pytest.mark.django_db

OSM_EXTRACT = """<osm version="0.6">
  <node id="1" lat="40.0" lon="-105.0"/><node id="2" lat="40.0" lon="-104.98"/>
  <node id="3" lat="40.02" lon="-104.98"/>
  <node id="4" lat="41" lon="-105">
    <tag k="tourism" v="caravan_site"/><tag k="name" v="Node"/></node>
  <way id="1"><nd ref="1"/><nd ref="2"/><nd ref="3"/><nd ref="1"/></way>
  <way id="2"><nd ref="1"/><nd ref="2"/><nd ref="99"/><nd ref="1"/>
    <tag k="tourism" v="caravan_site"/><tag k="name" v="Clipped"/></way>
  <relation id="1"><member type="way" ref="1" role="outer"/><tag k="type" v="multipolygon"/>
    <tag k="tourism" v="caravan_site"/><tag k="name" v="Relation"/></relation>
</osm>"""


def get_rows():
    return list(Campground.objects.order_by("id").values())


def test_extract_gives_nodes_clipped_ways_and_relations(tmp_path):
    (tmp_path / "region.osm").write_text(OSM_EXTRACT)

    run_import(tmp_path / "region.osm")

    assert set(Campground.objects.values_list("name", "lat", "lng")) == {
        ("Node", 41, -105),
        ("Clipped", 40, -104.99),
        ("Relation", 40.01, -104.99),
    }


def test_extension_may_be_in_capitals(tmp_path):
    (tmp_path / "REGION.OSM.GZ").write_bytes(gzip.compress(OSM_EXTRACT.encode()))

    assert "3 accepted" in run_import(tmp_path / "REGION.OSM.GZ")


def test_three_sources_merge_into_one_park(import_sources):
    import_sources(
        osm=[build_feature(shower="yes", laundry="yes")],
        nps=[build_nps_record({"rvMaxLength": "35"}, amenities={"laundry": "No"})],
        ridb=[build_facility(FacilityPhone="970-555-0100")],
    )

    park = Campground.objects.get()
    assert (park.amenities, park.absent_amenities) == (["showers"], ["laundry"])
    assert (park.max_site_length_m, park.phone) == (10.668, "(970) 555-0100")


def test_sources_merge_across_runs(import_sources):
    import_sources(osm=[build_feature()])
    import_sources(nps=[build_nps_record()])

    assert Campground.objects.get().types == ["nationalPark"]


@pytest.mark.parametrize(
    ("nps_name", "osm_name", "expected_count"),
    [
        ("Hoh Campground", "Hoh Rainforest Campground", 1),
        ("Mather Campground - South Rim", "Mather Campground", 1),
        ("Piñon Flats Campground", "Pinyon Flats Campground", 1),
        ("Buffalo Point Campground", "Buffalo Point Campground - Loop B", 1),
        ("Pines Campground", "Upper Pines Campground", 2),
        ("Colonial Creek North Campground", "Colonial Creek South Campground", 2),
        ("Stovepipe Wells Campground", "Stovepipe Wells RV Park", 2),
        ("Aspen Campground", "Willow Campground", 2),
        ("Fort Pickens Campground", "Campground Loops B, C, D, E", 1),
        ("Bayside Drive-in Campground", "Bayside Assateague Campground", 1),
        ("Echo Bay RV Park (Lake Mead)", "Echo Bay RV Village", 1),
    ],
)
def test_neighbors_merge_by_name(import_sources, nps_name, osm_name, expected_count):
    import_sources(nps=[build_nps_record(name=nps_name)], osm=[build_feature(name=osm_name)])

    assert Campground.objects.count() == expected_count


def test_two_sources_on_one_spot_are_one_park_under_any_name(import_sources):
    import_sources(
        nps=[build_nps_record()], osm=[build_feature(lat=40.0012, name="Willow RV Park")]
    )

    assert Campground.objects.count() == 1


def test_shared_website_widens_the_match_of_one_name(import_sources):
    website = "https://example.com/aspen"
    import_sources(
        nps=[build_nps_record(reservationUrl=website)],
        osm=[build_feature(lat=40.023, website=website)],
    )

    assert Campground.objects.count() == 1


def test_distant_parks_with_one_name_stay_separate(import_sources):
    import_sources(osm=[build_feature(1), build_feature(2, lat=40.03)])

    assert Campground.objects.count() == 2


def test_second_run_changes_nothing(import_sources):
    records = {"osm": [build_feature(), build_feature(2, lat=45)], "nps": [build_nps_record()]}
    import_sources(**records)
    expected_rows = get_rows()

    output = import_sources(**records)

    assert get_rows() == expected_rows
    assert "0 created, 0 updated, 0 unlisted" in output


def test_reviews_survive_a_rename_in_the_source(import_sources, verified_client):
    import_sources(osm=[build_feature()])
    park = Campground.objects.get()
    post_review(verified_client, park, overall=4)

    import_sources(osm=[build_feature(name="Willow Resort")])

    assert (get_rating(park), park.name) == ((4, 1), "Willow Resort")


def test_import_never_overwrites_a_correction(import_sources):
    import_sources(osm=[build_feature(maxlength="30'", shower="yes")])
    correction = CampgroundFacts(max_site_length_m=15, amenities={"showers": False})
    apply_community_facts(Campground.objects.get().id, correction)

    import_sources(osm=[build_feature(maxlength="35'", shower="yes", toilets="yes")])

    park = Campground.objects.get()
    assert (park.max_site_length_m, park.amenities) == (15, ["toilets"])


def test_corrected_site_length_keeps_a_trailer_ban(import_sources):
    import_sources(osm=[build_feature(caravans="no", motorhome="yes")])

    apply_community_facts(Campground.objects.get().id, CampgroundFacts(max_site_length_m=15))

    park = Campground.objects.get()
    assert (park.max_site_length_m, park.max_trailer_length_m) == (15, 0)


def test_park_is_unlisted_while_its_source_refuses_rvs(import_sources):
    import_sources(osm=[build_feature()])

    import_sources(osm=[build_feature(caravans="no")])
    assert not Campground.objects.get().is_listed

    import_sources(osm=[build_feature()])
    assert Campground.objects.get().is_listed


def test_damaged_record_keeps_its_earlier_copy(import_sources):
    import_sources(nps=[build_nps_record()])

    import_sources(nps=[build_nps_record(latitude="")])

    assert Campground.objects.get().is_listed


@pytest.mark.parametrize("bad_record", [None, {"id": "BAD"}, build_nps_record(id="BAD", name=7)])
def test_one_bad_record_is_skipped_and_reported(import_sources, bad_record):
    output = import_sources(nps=[bad_record, build_nps_record()])

    assert "1 accepted, 1 skipped" in output
    assert "malformed record" in output


def test_report_lists_merged_and_skipped_records(tmp_path):
    features = [build_feature(1), build_feature(2, name="Site 4")]
    paths = write_sources(tmp_path, osm=features, nps=[build_nps_record()])

    run_import(*paths, "--report", tmp_path / "report.json")

    report = json.loads((tmp_path / "report.json").read_text())
    assert [record["external_id"] for record in report["merged"]] == ["way/1"]
    assert [(record["name"], record["reason"]) for record in report["skipped"]] == [
        ("Site 4", "a single site or loop, not a park")
    ]


@pytest.mark.parametrize(
    ("name", "content"),
    [
        ("parks.csv", "name,lat,lng\nAspen,40,-105"),
        ("other.json", '{"parks": []}'),
        ("roads.geojson", '{"features": [{"geometry": null, "properties": {}}]}'),
        ("truncated.json", '{"data": [{"id": '),
        ("plain.json.gz", "{}"),
        ("region.osm.pbf", "not a protocol buffer"),
    ],
)
def test_unreadable_file_is_named_and_nothing_is_written(tmp_path, name, content):
    (tmp_path / name).write_text(content)

    with pytest.raises(CommandError, match=name):
        run_import(*write_sources(tmp_path, osm=[build_feature()]), tmp_path / name)

    assert not Campground.objects.exists()


def test_gzip_byte_order_mark_crlf_and_blank_lines_change_nothing(tmp_path):
    records = [build_nps_record(), build_nps_record(id="NPS-2", name="Cañon Campground")]
    run_import(*write_sources(tmp_path, nps=records))
    expected_rows = get_rows()
    pages = [json.dumps({"data": [record]}, ensure_ascii=False) for record in records]
    text = "\ufeff\r\n" + "\r\n\r\n".join(pages) + "\r\n"
    (tmp_path / "pages.jsonl.gz").write_bytes(gzip.compress(text.encode()))

    output = run_import(tmp_path / "pages.jsonl.gz")

    assert "2 accepted, 0 skipped" in output
    assert get_rows() == expected_rows


def test_pages_may_be_one_json_array(tmp_path):
    pages = [{"data": [build_nps_record(id=record_id)]} for record_id in ("NPS-1", "NPS-2")]
    (tmp_path / "pages.json").write_text(json.dumps(pages))

    assert "2 accepted, 0 skipped" in run_import(tmp_path / "pages.json")


def test_id_written_as_a_float_is_the_same_record(import_sources):
    import_sources(osm=[build_feature(12)])

    import_sources(osm=[build_feature(12.0, lat=45)])

    assert Campground.objects.get().lat == 45


def test_characters_that_the_database_refuses_are_dropped(import_sources):
    import_sources(osm=[build_feature(name="Aspen\0 \ud83d Camp")])

    assert Campground.objects.get().name == "Aspen Camp"


def test_real_sources_import_together(sample_data_directory):
    directory = sample_data_directory / "campgrounds"
    paths = [*directory.glob("osm_*"), *directory.glob("nps_*"), *directory.glob("ridb_api/*")]

    run_import(*paths)

    assert 8000 < Campground.objects.count() < 9000
    assert 350 < Campground.objects.filter(types__contains=["koa"]).count() < 420
    mather = Campground.objects.get(name__startswith="Mather Campground")
    assert {record.source for record in mather.source_records.all()} == {"nps", "osm"}
