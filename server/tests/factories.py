import uuid
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from django.db import connection
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.models import Role, User
from accounts.tokens import create_device_session
from vehicles.models import RvProfile


def create_user(**values):
    defaults = {"email": f"{uuid.uuid4().hex}@example.com", "display_name": "Test RVer"}
    return User.objects.create(**{**defaults, **values})


def create_pro_user(expires_in=timedelta(days=30), **values):
    return create_user(pro=True, pro_expires_at=timezone.now() + expires_in, **values)


def create_moderator(**values):
    return create_user(role=Role.MODERATOR, verified=True, **values)


def create_rv(user, **values):
    defaults = {
        "name": "Test RV",
        "type": "classA",
        "height_m": 3.8,
        "length_m": 11,
        "weight_kg": 9000,
    }
    return RvProfile.objects.create(user=user, **{**defaults, **values})


def create_client(user):
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {create_device_session(user).access_token}")
    return client


def run_concurrently(function, count):
    """Call `function(index)` on `count` threads. The test needs django_db(transaction=True)."""

    def call_and_close(index):
        try:
            return function(index)
        finally:
            connection.close()

    with ThreadPoolExecutor(count) as executor:
        return list(executor.map(call_and_close, range(count)))
