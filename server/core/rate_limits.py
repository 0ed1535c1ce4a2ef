"""Exact rate limits over a PostgreSQL counter. DRF's cache throttles are not atomic."""

from dataclasses import dataclass
from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.db.models import F
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.exceptions import Throttled
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from core.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    scope: str
    request_count: int
    window: timedelta


def enforce_rate_limit(limit: RateLimit, identity: object) -> None:
    """Count one request by `identity`, and raise a 429 when it exceeds `limit`."""
    now = timezone.now()
    key = salted_hmac(limit.scope, str(identity), algorithm="sha256").hexdigest()
    max_count = limit.request_count * settings.RATE_LIMIT_MULTIPLIER
    # The usual case is one statement. PostgreSQL rechecks its condition under the row lock.
    open_counters = RateLimitCounter.objects.filter(
        key=key, expires_at__gt=now, request_count__lt=max_count
    )
    if open_counters.update(request_count=F("request_count") + 1):
        return
    with transaction.atomic():
        counter, _ = RateLimitCounter.objects.select_for_update().get_or_create(
            key=key, defaults={"expires_at": now + limit.window}
        )
        if counter.expires_at <= now:
            counter.request_count = 0
            counter.expires_at = now + limit.window
        if counter.request_count >= max_count:
            raise Throttled(wait=(counter.expires_at - now).total_seconds())
        counter.request_count += 1
        counter.save()


def get_client_address(request: Request) -> str:
    return BaseThrottle().get_ident(request)


def delete_expired_counters() -> None:
    RateLimitCounter.objects.filter(expires_at__lt=timezone.now()).delete()
