"""Verifies a Google Play purchase token with the Android Publisher API."""

import json
import re
from datetime import datetime, timedelta
from pathlib import Path
from typing import Any

import httpx
import jwt
from django.conf import settings
from django.utils import timezone

from billing.purchases import (
    PRO_PRODUCT_IDS,
    InvalidReceiptError,
    Purchase,
    StoreUnavailableError,
)

SCOPE = "https://www.googleapis.com/auth/androidpublisher"
TIMEOUT_S = 10
# The token becomes a path segment of an authorised request.
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,1023}", re.ASCII)
UNKNOWN_TOKEN_STATUSES = frozenset({400, 404, 410})
ENTITLED_STATES = frozenset(
    f"SUBSCRIPTION_STATE_{state}" for state in ("ACTIVE", "IN_GRACE_PERIOD", "CANCELED")
)


def fetch_access_token() -> str:
    if not settings.GOOGLE_SERVICE_ACCOUNT_PATH:
        raise StoreUnavailableError("GOOGLE_SERVICE_ACCOUNT_PATH is not set")
    account = json.loads(Path(settings.GOOGLE_SERVICE_ACCOUNT_PATH).read_text())
    now = timezone.now()
    claims = {
        "iss": account["client_email"],
        "scope": SCOPE,
        "aud": account["token_uri"],
        "iat": now,
        "exp": now + timedelta(minutes=5),
    }
    form = {
        "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
        "assertion": jwt.encode(claims, account["private_key"], algorithm="RS256"),
    }
    response = httpx.post(account["token_uri"], data=form, timeout=TIMEOUT_S).raise_for_status()
    return str(response.json()["access_token"])


def find_pro_item(subscription: dict[str, Any]) -> dict[str, Any]:
    for item in subscription.get("lineItems", []):
        if item["productId"] in PRO_PRODUCT_IDS:
            return dict(item)
    raise InvalidReceiptError("no line item is a Pro product")


def fetch_purchase(client: httpx.Client, token: str) -> Purchase:
    stated_at = timezone.now()
    response = client.get(f"subscriptionsv2/tokens/{token}")
    if response.status_code in UNKNOWN_TOKEN_STATUSES:
        raise InvalidReceiptError("Google Play does not know the purchase token")
    subscription = response.raise_for_status().json()
    item = find_pro_item(subscription)
    is_entitled = subscription["subscriptionState"] in ENTITLED_STATES
    if is_entitled and subscription["acknowledgementState"] == "ACKNOWLEDGEMENT_STATE_PENDING":
        # Google refunds a purchase that stays unacknowledged for three days.
        path = f"subscriptions/{item['productId']}/tokens/{token}:acknowledge"
        client.post(path, json={}).raise_for_status()
    identifiers = subscription.get("externalAccountIdentifiers", {})
    return Purchase(
        purchase_id=token,
        expires_at=datetime.fromisoformat(item["expiryTime"]) if is_entitled else stated_at,
        stated_at=stated_at,
        account_id=identifiers.get("obfuscatedExternalAccountId"),
        replaced_purchase_id=subscription.get("linkedPurchaseToken") if is_entitled else None,
    )


def verify_receipt(receipt: str) -> Purchase:
    if not PURCHASE_TOKEN_PATTERN.fullmatch(receipt):
        raise InvalidReceiptError("the purchase token is malformed")
    base_url = f"{settings.GOOGLE_PLAY_API_URL}/applications/{settings.APP_IDENTIFIER}/purchases/"
    try:
        headers = {"Authorization": f"Bearer {fetch_access_token()}"}
        with httpx.Client(base_url=base_url, headers=headers, timeout=TIMEOUT_S) as client:
            return fetch_purchase(client, receipt)
    except httpx.HTTPError as error:
        raise StoreUnavailableError("the request to Google Play failed") from error
