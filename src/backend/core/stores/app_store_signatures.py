"""Verifies the App Store's JWS: ES256, with a certificate chain in the `x5c` header."""

import base64
from datetime import UTC, datetime
from typing import Any

from django.conf import settings

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from cryptography.x509 import verification

from core.errors import UnavailableError
from core.stores.types import InvalidReceiptError

LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    verification.VerificationError,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
    KeyError,
    OverflowError,
    TypeError,
    ValueError,
)


def verify_signed_payload(token: str) -> dict[str, Any]:
    try:
        # The chain must be valid at signing time, because a receipt outlives its certificate.
        signed_date_ms = jwt.decode(token, options={"verify_signature": False})["signedDate"]
        signed_at = datetime.fromtimestamp(signed_date_ms / 1000, UTC)
        leaf = _verify_chain(jwt.get_unverified_header(token)["x5c"], signed_at)
        public_key = leaf.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
        return jwt.decode(token, jwt.Key.load(public_key, "ES256"), algorithms=["ES256"])
    except VERIFICATION_ERRORS as error:
        raise InvalidReceiptError("The App Store's signature is not valid.") from error


def _verify_chain(encoded_chain: list[str], signed_at: datetime) -> x509.Certificate:
    """Return the leaf. The chain's own root is ignored in favour of the configured one."""
    leaf, intermediate, _root = (
        x509.load_der_x509_certificate(base64.b64decode(item)) for item in encoded_chain
    )
    # The default policies are for TLS, and require extensions that Apple's leaf lacks.
    leaf_policy = verification.ExtensionPolicy.permit_all()
    authority_policy = leaf_policy.require_present(
        x509.BasicConstraints, verification.Criticality.AGNOSTIC, None
    )
    verifier = (
        verification.PolicyBuilder()
        .store(_load_root_certificates())
        .time(signed_at)
        .extension_policies(ca_policy=authority_policy, ee_policy=leaf_policy)
        .build_client_verifier()
    )
    _leaf, issuer, _root = verifier.verify(leaf, [intermediate]).chain
    # These raise ExtensionNotFound for a certificate that Apple issued for another purpose.
    leaf.extensions.get_extension_for_oid(LEAF_OID)
    issuer.extensions.get_extension_for_oid(INTERMEDIATE_OID)
    return leaf


def _load_root_certificates() -> verification.Store:
    pem_text = settings.APP_STORE_ROOT_CERTIFICATE
    if not pem_text:
        raise UnavailableError("store_unavailable", "APP_STORE_ROOT_CERTIFICATE is not configured.")
    return verification.Store(x509.load_pem_x509_certificates(pem_text.encode()))
