import pytest
from django.apps import apps
from django.core import serializers
from django.db import models

from accounts.models import User
from reviews.models import Review, Tip
from tests.factories import create_client


def get_user_foreign_keys():
    return [
        field
        for model in apps.get_models()
        for field in model._meta.concrete_fields
        if isinstance(field, models.ForeignKey) and field.related_model is User
    ]


def list_media_files(settings):
    return [path for path in settings.MEDIA_ROOT.rglob("*") if path.is_file()]


@pytest.fixture
def delete_owner(owner, record_ids, django_capture_on_commit_callbacks):
    def delete_account():
        with django_capture_on_commit_callbacks(execute=True):
            assert create_client(owner).delete("/me").status_code == 204

    return delete_account


def test_records_cover_every_model_that_refers_to_a_user(owner, record_ids):
    unused_keys = [
        str(field)
        for field in get_user_foreign_keys()
        if not field.model.objects.filter(**{field.name: owner}).exists()
    ]

    assert unused_keys == []


def test_no_row_mentions_the_deleted_user(owner, delete_owner):
    delete_owner()

    rows = [row for model in apps.get_models() for row in model._base_manager.all()]
    dump = serializers.serialize("json", rows)
    assert [text for text in (str(owner.id), owner.email, owner.display_name) if text in dump] == []


def test_only_shared_content_survives(delete_owner):
    delete_owner()

    domain_models = [model for model in apps.get_models() if "django" not in model.__module__]
    assert {model.__name__ for model in domain_models if model._base_manager.exists()} == {
        "Campground",
        "ModerationCase",
        "RateLimitCounter",
        "RestrictionOverride",
        "Review",
        "Tip",
        "TrafficAlert",
    }


def test_photos_and_packs_are_deleted_from_storage(settings, delete_owner):
    assert list_media_files(settings) != []

    delete_owner()

    assert list_media_files(settings) == []


def test_reviews_and_tips_stay_without_an_author(record_ids, delete_owner):
    delete_owner()

    assert Review.objects.get(id=record_ids["review"]).user is None
    assert Tip.objects.get(id=record_ids["tip"]).user is None
