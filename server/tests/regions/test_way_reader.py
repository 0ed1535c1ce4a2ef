import pytest

from regions.errors import RegionImportError
from regions.way_reader import open_way_reader


def test_failure_of_reading_process_fails_import(tmp_path):
    with (
        open_way_reader(tmp_path / "absent.osm.pbf") as ways,
        pytest.raises(RegionImportError, match=r"absent\.osm\.pbf"),
    ):
        list(ways)
