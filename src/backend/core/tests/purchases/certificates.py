"""Generates certificate chains in the shape of the App Store's."""

import base64
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

DER_NULL = b"\x05\x00"
VALID_DAY_COUNT = 365


def issue_certificate(subject, issuer, *, is_authority, marker_oid=None):
    """`subject` and `issuer` are pairs of a name and a private key."""
    (subject_name, subject_key), (issuer_name, issuer_key) = subject, issuer
    builder = (
        x509.CertificateBuilder()
        .subject_name(x509.Name.from_rfc4514_string(f"CN={subject_name}"))
        .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer_name}"))
        .public_key(subject_key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(datetime.now(UTC) - timedelta(days=VALID_DAY_COUNT))
        .not_valid_after(datetime.now(UTC) + timedelta(days=VALID_DAY_COUNT))
        .add_extension(x509.BasicConstraints(is_authority, None), critical=True)
    )
    if marker_oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), DER_NULL)
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(issuer_key, hashes.SHA384())


class CertificateChain:
    def __init__(
        self,
        leaf_oid="1.2.840.113635.100.6.11.1",
        intermediate_oid="1.2.840.113635.100.6.2.1",
        is_intermediate_authority=True,
    ):
        self.leaf_key = ec.generate_private_key(ec.SECP256R1())
        leaf = ("Leaf", self.leaf_key)
        intermediate = ("Intermediate", ec.generate_private_key(ec.SECP384R1()))
        root = ("Root", ec.generate_private_key(ec.SECP384R1()))
        self.certificates = [
            issue_certificate(leaf, intermediate, is_authority=False, marker_oid=leaf_oid),
            issue_certificate(
                intermediate,
                root,
                is_authority=is_intermediate_authority,
                marker_oid=intermediate_oid,
            ),
            issue_certificate(root, root, is_authority=True),
        ]
        self.root_pem = self.certificates[2].public_bytes(Encoding.PEM).decode()

    def sign_payload(self, payload, certificates=None):
        encoded_chain = [
            base64.b64encode(certificate.public_bytes(Encoding.DER)).decode()
            for certificate in certificates or self.certificates
        ]
        key = jwt.Key.load(self.leaf_key, "ES256")
        return jwt.encode(payload, key, "ES256", headers={"x5c": encoded_chain})
