from datetime import date
from io import StringIO

import osmium
import pytest
from django.core.management import CommandError, call_command

from core.region_directory import find_region_directory, get_regions_root
from regions.errors import RegionImportError
from regions.importer import BuildSteps, import_region, open_staging_directory
from regions.road_store import RoadStore
from tests.routing.drawn_map import write_drawn_map

DRAWING = "A--B--C--D"


@pytest.fixture
def extract_path(tmp_path):
    path = tmp_path / "town.osm.pbf"
    write_drawn_map(path, DRAWING, {"AB": {"maxheight": "13'"}, "BCD": {"maxweight": "heavy"}})
    return path


def read_roads():
    return list(RoadStore(find_region_directory()).iterate_roads())


def list_directories():
    return sorted(path.name for path in get_regions_root().iterdir() if path.is_dir())


def test_command_builds_region_and_prints_report(extract_path):
    output = StringIO()

    call_command(
        "import_region", extract_path, "--data-date=2026-09-30", stdout=output, verbosity=0
    )

    assert (find_region_directory() / "basemap.pmtiles").exists()
    assert output.getvalue().splitlines() == [
        "Imported town.osm.pbf",
        "Data date: 2026-09-30",
        "Roads: 2",
        "Ways with missing nodes: 0",
        "Restrictions: height 1, weight 1",
        "Hazardous passes: none",
        "Unreadable limits, closed to RVs: 1",
        "  way 2: maxweight=heavy",
    ]


@pytest.mark.parametrize(
    ("filename", "damage"),
    [
        ("truncated.osm.pbf", lambda content: content[:-20]),
        ("empty.osm.pbf", lambda content: b""),
        ("page.osm", lambda content: b"<html>Not found</html>"),
        ("roadless.osm", lambda content: b'<osm version="0.6"></osm>'),
        ("notes.txt", lambda content: content),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_bad_file_fails_with_its_name(extract_path, filename, damage):
    bad_path = extract_path.with_name(filename)
    bad_path.write_bytes(damage(extract_path.read_bytes()))

    with pytest.raises(CommandError, match=filename):
        call_command("import_region", extract_path, bad_path)

    assert find_region_directory() is None


def test_failed_build_leaves_previous_region(extract_path):
    import_region([extract_path], BuildSteps())
    previous_directory, previous_names = find_region_directory(), list_directories()

    with pytest.raises(TypeError):
        import_region([extract_path], BuildSteps(road_steps=[len]))

    assert (find_region_directory(), list_directories()) == (previous_directory, previous_names)


def test_import_keeps_current_and_previous_version(extract_path):
    versions = []
    for _ in range(3):
        import_region([extract_path], BuildSteps())
        versions.append(find_region_directory().name)

    assert list_directories() == [*versions[1:], "current"]


def test_concurrent_import_is_refused(extract_path):
    with open_staging_directory(), pytest.raises(RegionImportError, match="Another import"):
        import_region([extract_path], BuildSteps())


def test_overlapping_files_make_one_network(tmp_path):
    whole_path, part_path = tmp_path / "whole.osm.pbf", tmp_path / "part.osm"
    write_drawn_map(whole_path, DRAWING, {"AB": {}, "BCD": {}})
    write_drawn_map(part_path, DRAWING, {"AB": {}})

    import_region([part_path, whole_path], BuildSteps())

    assert [road.node_ids for road in read_roads()] == [[1, 2], [2, 3, 4]]


def test_way_is_split_at_missing_node(tmp_path):
    path = tmp_path / "clipped.osm"
    write_drawn_map(path, DRAWING, {"ABXCD": {}})

    report = import_region([path], BuildSteps())

    assert report.incomplete_way_count == 1
    assert [road.node_ids for road in read_roads()] == [[1, 2], [3, 4]]


def test_data_date_comes_from_header(extract_path):
    header = osmium.io.Header()
    header.set("osmosis_replication_timestamp", "2024-06-05T02:32:52Z")
    dated_path = extract_path.with_name("dated.osm.pbf")
    with osmium.SimpleWriter(dated_path, header=header) as writer:
        osmium.apply(extract_path, writer)

    report = import_region([dated_path], BuildSteps())

    assert date.fromisoformat(report.data_date) == date(2024, 6, 5)
    assert not report.is_data_date_estimated


def test_data_date_without_header_is_date_of_last_edit(tmp_path):
    path = tmp_path / "edited.osm"
    write_drawn_map(path, DRAWING, {"AB": {}})
    path.write_text(path.read_text().replace("<way ", '<way timestamp="2025-03-04T10:00:00Z" '))

    report = import_region([path], BuildSteps())

    assert (report.data_date, report.is_data_date_estimated) == ("2025-03-04", True)


def test_data_date_is_unknown_without_any_timestamp(extract_path):
    assert import_region([extract_path], BuildSteps()).data_date is None
