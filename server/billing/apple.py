"""Verifies a StoreKit 2 signed transaction (JWS) against the configured Apple root."""

import base64
from datetime import UTC, datetime
from pathlib import Path
from typing import Any

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from django.conf import settings

from billing.purchases import (
    PRO_PRODUCT_IDS,
    InvalidReceiptError,
    Purchase,
    StoreUnavailableError,
)

LEAF_EXTENSION_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_EXTENSION_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")
# App Review buys in the sandbox, against the production server.
ACCEPTED_ENVIRONMENTS = frozenset({"Production", "Sandbox"})


def load_root_certificate() -> x509.Certificate:
    if not settings.APPLE_ROOT_CERTIFICATE_PATH:
        raise StoreUnavailableError("APPLE_ROOT_CERTIFICATE_PATH is not set")
    return x509.load_der_x509_certificate(Path(settings.APPLE_ROOT_CERTIFICATE_PATH).read_bytes())


def parse_timestamp(milliseconds: int) -> datetime:
    return datetime.fromtimestamp(milliseconds / 1000, UTC)


def decode_transaction(receipt: str, root: x509.Certificate) -> dict[str, Any]:
    # The receipt's own third certificate is ignored: only the configured root is trusted.
    leaf, intermediate, _ = (
        x509.load_der_x509_certificate(base64.b64decode(encoded))
        for encoded in jwt.get_unverified_header(receipt)["x5c"]
    )
    intermediate.verify_directly_issued_by(root)
    leaf.verify_directly_issued_by(intermediate)
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_EXTENSION_OID)
    leaf.extensions.get_extension_for_oid(LEAF_EXTENSION_OID)
    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise InvalidReceiptError("the signing key is not an elliptic curve key")
    transaction = jwt.decode(receipt, public_key, algorithms=["ES256"])
    signed_at = parse_timestamp(transaction["signedDate"])
    for certificate in (leaf, intermediate, root):
        if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
            raise InvalidReceiptError("a certificate was not valid at signedDate")
    return transaction


def verify_receipt(receipt: str) -> Purchase:
    root = load_root_certificate()
    try:
        transaction = decode_transaction(receipt, root)
    except (
        jwt.PyJWTError,
        InvalidSignature,
        x509.ExtensionNotFound,
        x509.InvalidVersion,
        KeyError,
        TypeError,
        ValueError,
    ) as error:
        raise InvalidReceiptError("Apple did not sign it") from error
    if transaction.get("bundleId") != settings.APP_IDENTIFIER:
        raise InvalidReceiptError("bundleId names another app")
    if transaction.get("environment") not in ACCEPTED_ENVIRONMENTS:
        raise InvalidReceiptError("environment is neither Production nor Sandbox")
    if transaction.get("productId") not in PRO_PRODUCT_IDS:
        raise InvalidReceiptError("productId is not a Pro product")
    return Purchase(
        purchase_id=transaction["originalTransactionId"],
        expires_at=parse_timestamp(transaction.get("revocationDate", transaction["expiresDate"])),
        stated_at=parse_timestamp(transaction["signedDate"]),
        account_id=transaction.get("appAccountToken"),
    )
