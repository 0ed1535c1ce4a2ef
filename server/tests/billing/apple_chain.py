"""A certificate chain shaped like Apple's, made for the tests."""

import base64
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

from billing.apple import INTERMEDIATE_EXTENSION_OID, LEAF_EXTENSION_OID


def issue_certificate(name, issuer=None, extension_oid=None):
    key = ec.generate_private_key(ec.SECP256R1())
    subject = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, name)])
    issuer_name, issuer_key = (issuer[0].subject, issuer[1]) if issuer else (subject, key)
    builder = x509.CertificateBuilder(
        issuer_name=issuer_name,
        subject_name=subject,
        public_key=key.public_key(),
        serial_number=x509.random_serial_number(),
        not_valid_before=datetime.now(UTC) - timedelta(days=30),
        not_valid_after=datetime.now(UTC) + timedelta(days=30),
    )
    if extension_oid:
        builder = builder.add_extension(x509.UnrecognizedExtension(extension_oid, b""), False)
    return builder.sign(issuer_key, hashes.SHA256()), key


def get_timestamp_ms(days_from_now):
    return int((datetime.now(UTC) + timedelta(days=days_from_now)).timestamp() * 1000)


class AppleChain:
    def __init__(self, leaf_extension_oid=LEAF_EXTENSION_OID):
        root = issue_certificate("Root")
        intermediate = issue_certificate("Intermediate", root, INTERMEDIATE_EXTENSION_OID)
        leaf = issue_certificate("Leaf", intermediate, leaf_extension_oid)
        self.signing_key = leaf[1]
        self.certificates = [
            pair[0].public_bytes(Encoding.DER) for pair in (leaf, intermediate, root)
        ]

    def sign_transaction(self, **values):
        transaction = {
            "bundleId": "app.rigway.mobile",
            "environment": "Production",
            "productId": "app.rigway.pro.yearly",
            "originalTransactionId": "1000000001",
            "signedDate": get_timestamp_ms(0),
            "expiresDate": get_timestamp_ms(365),
            **values,
        }
        headers = {"x5c": [base64.b64encode(der).decode() for der in self.certificates]}
        return jwt.encode(transaction, self.signing_key, "ES256", headers)
