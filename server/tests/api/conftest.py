"""Fixtures for the tests that span every domain."""

import pytest
from django.core.management import call_command
from django.test import override_settings

from dev.demo_region import write_demo_region
from tests.api.records import create_records
from tests.factories import create_client, create_pro_user


@pytest.fixture(scope="module")
def demo_data_directory(tmp_path_factory, django_db_setup, django_db_blocker):
    directory = tmp_path_factory.mktemp("demo")
    write_demo_region(directory / "demo.osm.pbf")
    with override_settings(DATA_DIRECTORY=directory), django_db_blocker.unblock():
        call_command("import_region", directory / "demo.osm.pbf")
    return directory


@pytest.fixture
def owner(db):
    return create_pro_user(verified=True, email="owner@example.com", display_name="Olive Owner")


@pytest.fixture
def record_ids(settings, demo_data_directory, owner, django_capture_on_commit_callbacks):
    """The ids of one record of every kind, all created by `owner` through the API."""
    settings.DATA_DIRECTORY = demo_data_directory
    return create_records(
        owner, create_client(owner), lambda: django_capture_on_commit_callbacks(execute=True)
    )
