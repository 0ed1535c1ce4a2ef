import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from regions.geometry import decode_polyline, encode_polyline

MICRODEGREES = st.tuples(
    st.integers(-180_000_000, 180_000_000), st.integers(-90_000_000, 90_000_000)
)


@settings(derandomize=True, database=None, deadline=None)
@given(st.lists(MICRODEGREES, min_size=1))
def test_valhalla_decodes_encoded_polyline(points):
    coordinates = [(lng / 1e6, lat / 1e6) for lng, lat in points]

    decoded = decode_polyline(encode_polyline(coordinates))

    assert decoded == [pytest.approx(coordinate, abs=1e-9) for coordinate in coordinates]
