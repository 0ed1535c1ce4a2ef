import pytest

from core.region_directory import get_current_region_link
from maps.basemap import build_basemap

EXTRACT = """<osm version="0.6">
  <node id="1" lat="34.8697" lon="-111.7610">
    <tag k="place" v="town"/><tag k="name" v="Sedona"/><tag k="population" v="10,031"/>
  </node>
  <node id="2" lat="34.8700" lon="-111.7620">
    <tag k="amenity" v="fuel"/><tag k="brand" v="Red Rock Gas"/>
  </node>
  <node id="3" lat="34.8690" lon="-111.7630"/>
  <node id="4" lat="34.8750" lon="-111.7550"/>
  <node id="5" lat="34.8750" lon="-111.7630"/>
  <way id="1">
    <nd ref="3"/><nd ref="4"/>
    <tag k="highway" v="primary"/><tag k="name" v="West Canyon Road"/><tag k="ref" v="AZ 89A"/>
  </way>
  <way id="2"><nd ref="3"/><nd ref="99"/><tag k="highway" v="residential"/></way>
  <way id="3">
    <nd ref="3"/><nd ref="4"/><nd ref="5"/><nd ref="3"/>
    <tag k="natural" v="water"/><tag k="name" v="Quartz Lake"/>
  </way>
</osm>"""


@pytest.fixture(scope="session")
def extract_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("extract") / "sedona.osm"
    path.write_text(EXTRACT)
    return path


@pytest.fixture(scope="session")
def basemap_directory(tmp_path_factory, extract_path):
    directory = tmp_path_factory.mktemp("region")
    build_basemap([extract_path], directory)
    return directory


@pytest.fixture
def current_region(basemap_directory):
    link = get_current_region_link()
    link.parent.mkdir(parents=True)
    link.symlink_to(basemap_directory)
