"""Accepts the receipts of the fake store in the dev entry: `<purchase id>|<expiry>`."""

from datetime import datetime

from django.utils import timezone

from billing.purchases import InvalidReceiptError, Purchase


def verify_receipt(receipt: str) -> Purchase:
    try:
        purchase_id, expiry = receipt.split("|")
        return Purchase(purchase_id, datetime.fromisoformat(expiry), timezone.now())
    except ValueError as error:
        raise InvalidReceiptError("it is not in the fake store's format") from error
