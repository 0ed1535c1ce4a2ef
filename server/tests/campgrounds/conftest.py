import pytest

from tests.campgrounds.fixtures import *  # noqa: F403
from tests.campgrounds.sources import run_import, write_sources


@pytest.fixture
def import_sources(db, tmp_path):
    return lambda **records: run_import(*write_sources(tmp_path, **records))
