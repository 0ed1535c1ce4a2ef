import pytest

from tests.routing.bypass import BYPASS, DIRECT

# Tags, the request field, and the largest value that fits.
LIMITS = [
    pytest.param({"maxheight": "3.9"}, "heightM", 3.8, id="height in metres"),
    pytest.param({"maxheight": "12’4”"}, "heightM", 3.659, id="height in feet"),
    pytest.param({"maxlength": "40'"}, "lengthM", 12.192, id="length"),
    pytest.param({"maxwidth": "8 ft"}, "widthM", 2.438, id="width"),
    pytest.param({"maxweight": "12 st"}, "weightKg", 10_886, id="short tons"),
    pytest.param({"maxweight": "10,000 lbs"}, "weightKg", 4536, id="pounds"),
    pytest.param({"maxweight:hgv": "5 t", "bridge": "yes"}, "weightKg", 5000, id="truck bridge"),
]


@pytest.mark.parametrize(("tags", "field", "largest_value"), LIMITS)
@pytest.mark.parametrize(("excess", "expected_path"), [(-1, DIRECT), (0, DIRECT), (1, BYPASS)])
def test_limit_closes_road_from_one_unit_above(
    draw_bypass, tags, field, largest_value, excess, expected_path
):
    unit = 1 if field == "weightKg" else 0.001

    path = draw_bypass(tags).get_path("AD", **{field: largest_value + excess * unit})

    assert path == expected_path


def test_unreadable_limit_closes_road_to_smallest_rv(draw_bypass):
    assert draw_bypass({"maxheight": "low"}).get_path("AD", heightM=1.5) == BYPASS


def test_unknown_limit_warns(draw_bypass):
    region = draw_bypass({"maxheight": "unsigned"})

    assert region.get_path("AD") == DIRECT
    assert region.get_warning_kinds("AD") == ["unknownLimit"]


@pytest.mark.parametrize(("stops", "expected_path"), [("AD", BYPASS), ("DA", DIRECT[::-1])])
def test_directional_limit_closes_one_direction(draw_bypass, stops, expected_path):
    assert draw_bypass({"maxheight:forward": "3.5"}).get_path(stops) == expected_path


def test_stop_on_directional_limit_is_reached_from_open_side(draw_bypass):
    assert draw_bypass({"maxheight:forward": "3.5"}).get_path("A1") == "ABEFCN1"


@pytest.mark.parametrize(
    ("height_m", "expected_path"), [(3.399, DIRECT), (3.4, DIRECT), (3.401, BYPASS)]
)
def test_node_limit_applies_to_road_through_it(draw_bypass, height_m, expected_path):
    region = draw_bypass({}, node_tags={"maxheight": "3.5"})

    assert region.get_path("AD", heightM=height_m) == expected_path


def test_restrictor_without_value_closes_road(draw_bypass):
    region = draw_bypass({}, node_tags={"barrier": "height_restrictor"})

    assert region.get_path("AD", heightM=1.5) == BYPASS


@pytest.mark.parametrize(
    ("stops", "expected_path"),
    [("A1", "AB1"), ("A2", "ABEFC2"), ("12", "1BEFC2"), ("2A", "2CFEBA")],
)
def test_stop_beside_node_limit_is_reached_from_its_own_side(draw_bypass, stops, expected_path):
    assert draw_bypass({}, node_tags={"maxheight": "3.5"}).get_path(stops) == expected_path


def test_limit_on_overlapping_way_applies(draw_map):
    drawing = """
        A--B--C--D
           E--F
    """
    region = draw_map(drawing, {"ABCD": {}, "BC": {"maxheight": "3"}, "BEFC": {}})

    assert region.get_path("AD") == "ABEFCD"


@pytest.mark.parametrize(("height_m", "expected_path"), [(3.4, "ABCDEF"), (3.8, "ABCGHDEF")])
def test_limit_holds_in_middle_of_100_km_trip(use_map, height_m, expected_path):
    lngs = {"A": -116.6, "B": -116.3, "C": -116.01, "D": -116.0, "E": -115.7, "F": -115.4}
    positions = {name: (39.6, lng) for name, lng in lngs.items()}
    positions |= {"G": (39.59, -116.01), "H": (39.59, -116.0)}
    highway = {"highway": "trunk", "name": "Long Highway"}
    ways = {"ABC": highway, "CD": {**highway, "maxheight": "3.5"}, "DEF": highway}
    region = use_map(positions, {**ways, "CGHD": {"highway": "residential"}})

    assert region.get_path("AF", heightM=height_m) == expected_path


class TestDestinationExemption:
    TAGS = {"maxweight": "5 st", "maxweight:conditional": "none @ destination"}

    def test_through_traffic_is_kept_out(self, draw_bypass):
        assert draw_bypass(self.TAGS).get_path("AD") == BYPASS

    @pytest.mark.parametrize(("stops", "expected_path"), [("A2", "ABN2"), ("1D", "1NCD")])
    def test_stop_is_reached_and_left(self, draw_bypass, stops, expected_path):
        region = draw_bypass(self.TAGS)

        assert region.get_path(stops) == expected_path
        assert region.get_warning_kinds(stops) == ["destinationOnly"]

    @pytest.mark.parametrize(
        ("stops", "expected_path"), [("BD", "BEFCD"), ("AC", "ABEFC"), ("BC", "BEFC")]
    )
    def test_stop_at_junction_with_open_road_has_no_exemption(
        self, draw_bypass, stops, expected_path
    ):
        assert draw_bypass(self.TAGS).get_path(stops) == expected_path

    def test_stop_at_junction_without_other_access_is_left(self, draw_map):
        region = draw_map("A--B--C--D", {"AB": {}, "BC": self.TAGS, "CD": {}})

        assert region.get_warning_kinds("BD") == ["destinationOnly"]

    def test_driveway_off_exempt_road_is_reached_without_other_exempt_road(self, draw_map):
        drawing = """
            A--B--C--D--E--G
               |  |        |
               H--I        J
        """
        ways = {"AB": {}, "BC": self.TAGS, "BHIC": {}, "CDE": {}, "EG": self.TAGS, "GJ": {}}

        assert draw_map(drawing, ways).get_path("AJ") == "ABHICDEGJ"


@pytest.mark.parametrize("way", ["CNB", "NC"])
@pytest.mark.parametrize("is_limit_first", [False, True])
def test_limit_closes_way_drawn_over_same_nodes(draw_map, way, is_limit_first):
    drawing = """
        A-B-N-C-D
          E---F
    """
    open_ways = {"AB": {}, "BNC": {}, "CD": {}, "BEFC": {}}
    low_way = {way: {"maxheight": "3"}}

    region = draw_map(drawing, low_way | open_ways if is_limit_first else open_ways | low_way)

    assert region.get_path("AD") == BYPASS
