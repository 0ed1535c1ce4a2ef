import os
from pathlib import Path

import pytest
from rest_framework.test import APIClient

from tests.factories import create_client, create_user


@pytest.fixture(autouse=True)
def isolate_data_directory(settings, tmp_path):
    settings.DATA_DIRECTORY = tmp_path / "data"
    settings.MEDIA_ROOT = tmp_path / "media"


@pytest.fixture(scope="session")
def sample_data_directory():
    directory = os.environ.get("SAMPLE_DATA_DIRECTORY")
    if not directory:
        pytest.skip("SAMPLE_DATA_DIRECTORY is not set")
    return Path(directory)


@pytest.fixture
def user(db):
    return create_user()


@pytest.fixture
def client(user):
    return create_client(user)


@pytest.fixture
def anonymous_client(db):
    return APIClient()
