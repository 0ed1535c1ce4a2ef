"""Exact rate limits over a PostgreSQL counter. DRF's cache throttles are not atomic."""

from dataclasses import dataclass
from datetime import timedelta

from django.conf import settings
from django.db import connection
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.exceptions import Throttled
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from core.models import RateLimitCounter

# One atomic statement. The ORM's upsert cannot read the existing row.
COUNT_REQUEST_SQL = f"""
INSERT INTO {RateLimitCounter._meta.db_table} AS counter (key, request_count, expires_at)
VALUES (%(key)s, 1, %(expires_at)s)
ON CONFLICT (key) DO UPDATE SET
    request_count =
        CASE WHEN counter.expires_at > %(now)s THEN counter.request_count + 1 ELSE 1 END,
    expires_at =
        CASE WHEN counter.expires_at > %(now)s THEN counter.expires_at ELSE %(expires_at)s END
RETURNING request_count, expires_at
"""


@dataclass(frozen=True)
class RateLimit:
    scope: str
    request_count: int
    window: timedelta


def enforce_rate_limit(limit: RateLimit, identity: object) -> None:
    """Count one request by `identity`, and raise a 429 when it exceeds `limit`."""
    now = timezone.now()
    key = salted_hmac(limit.scope, str(identity), algorithm="sha256").hexdigest()
    with connection.cursor() as cursor:
        cursor.execute(
            COUNT_REQUEST_SQL, {"key": key, "now": now, "expires_at": now + limit.window}
        )
        request_count, expires_at = cursor.fetchone()
    if request_count > limit.request_count * settings.RATE_LIMIT_MULTIPLIER:
        raise Throttled(wait=(expires_at - now).total_seconds())


def get_client_address(request: Request) -> str:
    return BaseThrottle().get_ident(request)


def delete_expired_counters() -> None:
    RateLimitCounter.objects.filter(expires_at__lt=timezone.now()).delete()
