import pytest

from regions.geometry import compute_distance, decode_polyline
from tests.factories import create_client, create_moderator, create_pro_user
from tests.routing.drawn_map import import_map, locate_nodes

MOTORHOME = {
    "heightM": 3.8,
    "lengthM": 11,
    "weightKg": 9000,
    "widthM": 2.5,
    "type": "classA",
    "towing": False,
    "carriesPropane": False,
}


class DrawnRegion:
    """Requests routes between the nodes of a drawn map, for `MOTORHOME` unless `fields` differ."""

    def __init__(self, client, positions):
        self.client = client
        self.positions = positions

    def get_point(self, name):
        lat, lng = self.positions[name]
        return {"lat": lat, "lng": lng}

    def post_route(self, stop_names, **fields):
        body = {"stops": [self.get_point(name) for name in stop_names], **MOTORHOME, **fields}
        return self.client.post("/routes", body)

    def get_route(self, stop_names, **fields):
        response = self.post_route(stop_names, **fields)
        assert response.status_code == 201, response.json()
        return response.json()

    def get_error(self, stop_names, **fields):
        response = self.post_route(stop_names, **fields)
        assert response.status_code == 422, response.json()
        return response.json()

    def list_nodes(self, polyline):
        """Return the names of the nodes at the polyline's vertices, such as "ABD"."""
        return "".join(
            name
            for vertex in decode_polyline(polyline)
            for name, (lat, lng) in self.positions.items()
            if compute_distance([vertex], [(lng, lat)]) < 1
        )

    def get_path(self, stop_names, **fields):
        return self.list_nodes(self.get_route(stop_names, **fields)["polyline"])

    def get_warning_kinds(self, stop_names, **fields):
        warnings = self.get_route(stop_names, **fields)["warningDetails"]
        return [warning["kind"] for warning in warnings]


@pytest.fixture
def pro_client(db):
    return create_client(create_pro_user())


@pytest.fixture
def moderator_client(db):
    return create_client(create_moderator())


@pytest.fixture(scope="session")
def data_directories_by_map():
    return {}


@pytest.fixture
def use_map(settings, pro_client, tmp_path_factory, data_directories_by_map):
    """Serve a map given by node positions. Tests that use the same map share one import."""

    def use(positions, ways, nodes=None, relations=()):
        key = repr((positions, ways, nodes, relations))
        if key not in data_directories_by_map:
            data_directory = tmp_path_factory.mktemp("map")
            import_map(data_directory, positions, ways, nodes, relations)
            data_directories_by_map[key] = data_directory
        settings.DATA_DIRECTORY = data_directories_by_map[key]
        return DrawnRegion(pro_client, positions)

    return use


@pytest.fixture
def draw_map(use_map):
    def draw(drawing, ways, nodes=None, relations=(), cell_size_m=100):
        return use_map(locate_nodes(drawing, cell_size_m), ways, nodes, relations)

    return draw


@pytest.fixture
def draw_bypass(draw_map):
    """A direct road ABCD, whose part BC has `tags`, and the longer bypass BEFC.

    N is a node of BC. The digits are points beside no node.
    """

    def draw(tags, node_tags=None):
        drawing = """
            A-0-B-1-N-2-C-3-D
                |       |
                |       |
                E-------F
        """
        ways = {"AB": {}, "BNC": {"name": "Mill Road", **tags}, "CD": {}, "BEFC": {}}
        return draw_map(drawing, ways, {"N": node_tags or {}})

    return draw
