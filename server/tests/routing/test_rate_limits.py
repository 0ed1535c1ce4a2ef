from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework.exceptions import Throttled

from core.models import RateLimitCounter
from core.rate_limits import RateLimit, enforce_rate_limit
from tests.factories import run_concurrently

LIMIT = RateLimit("test", 3, timedelta(minutes=1))

pytestmark = pytest.mark.django_db(transaction=True)


def is_admitted(index):
    try:
        enforce_rate_limit(LIMIT, "driver")
    except Throttled:
        return False
    return True


def test_expired_window_admits_exactly_the_limit_again():
    run_concurrently(is_admitted, 5)
    RateLimitCounter.objects.update(expires_at=timezone.now())

    assert sum(run_concurrently(is_admitted, 12)) == LIMIT.request_count


def test_refused_request_does_not_extend_the_window():
    run_concurrently(is_admitted, LIMIT.request_count)
    RateLimitCounter.objects.update(expires_at=timezone.now() + timedelta(seconds=10))

    with pytest.raises(Throttled) as refusal:
        enforce_rate_limit(LIMIT, "driver")

    assert 0 < refusal.value.wait <= 10
