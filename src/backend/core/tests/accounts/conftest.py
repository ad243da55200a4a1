import pytest
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec


@pytest.fixture
def client_key(settings):
    """Configure a Sign in with Apple key and return it."""
    key = ec.generate_private_key(ec.SECP256R1())
    settings.APPLE_TEAM_ID = "TEAM"
    settings.APPLE_PRIVATE_KEY = key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()
    return key
