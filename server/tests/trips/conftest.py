from datetime import timedelta

import pytest
from django.utils import timezone

from tests.factories import create_pro_user, create_rv


@pytest.fixture
def user(db):
    """A Pro member with an active 3.8 m RV."""
    member = create_pro_user()
    member.active_rv_id = create_rv(member).id
    member.save()
    return member


@pytest.fixture
def expire_pro(user):
    def expire():
        user.pro_expires_at = timezone.now() - timedelta(days=1)
        user.save()

    return expire
