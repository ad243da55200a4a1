"""Builds what the stores send, signed with generated keys."""

import base64
import json
import time
from uuid import uuid4

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import padding, rsa
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from rest_framework.test import APIClient

from core.tests.purchases.certificates import CertificateChain

APP_ID = "com.example.app"
CHAIN = CertificateChain()
PLAY_KEY = rsa.generate_private_key(65537, 2048)
NOTIFICATION_URL = "/api/v1/store/app-store-notifications"


def configure_stores(settings):
    public_key = PLAY_KEY.public_key().public_bytes(Encoding.DER, PublicFormat.SubjectPublicKeyInfo)
    settings.APPLE_BUNDLE_ID = APP_ID
    settings.APP_STORE_ROOT_CERTIFICATE = CHAIN.root_pem
    settings.GOOGLE_PLAY_PACKAGE_NAME = APP_ID
    settings.GOOGLE_PLAY_PUBLIC_KEY = base64.b64encode(public_key).decode()


def get_timestamp_ms(offset_days=0):
    return int((time.time() + offset_days * 86_400) * 1000)


def build_pack(user, **overrides):
    """Return the payload of an App Store transaction for 100 credits."""
    return {
        "transactionId": "1001",
        "originalTransactionId": "1001",
        "bundleId": APP_ID,
        "environment": "Production",
        "productId": "pack_100",
        "appAccountToken": str(user.id),
        "signedDate": get_timestamp_ms(),
        **overrides,
    }


def build_period(user, month_number=1, **overrides):
    """Return the payload of the transaction for one month of a subscription."""
    period = {
        "transactionId": f"200{month_number}",
        "originalTransactionId": "2001",
        "productId": "monthly",
        "expiresDate": get_timestamp_ms(30 * month_number),
    }
    return build_pack(user, **period | overrides)


def post_receipt(client, receipt, store="app_store"):
    return client.post("/api/v1/purchases", {"store": store, "receipt": receipt})


def post_transaction(client, transaction):
    return post_receipt(client, CHAIN.sign_payload(transaction))


def sign_notification(notification_type, transaction, offset_days=0, **data):
    signed_date_ms = get_timestamp_ms(offset_days)
    transaction = transaction | {"signedDate": signed_date_ms}
    if notification_type == "REFUND":
        transaction["revocationDate"] = signed_date_ms
    return CHAIN.sign_payload(
        {
            "notificationType": notification_type,
            "notificationUUID": str(uuid4()),
            "signedDate": signed_date_ms,
            "data": {"signedTransactionInfo": CHAIN.sign_payload(transaction), **data},
        }
    )


def post_notification(signed_payload):
    return APIClient().post(NOTIFICATION_URL, {"signedPayload": signed_payload})


def build_play_receipt(user, **overrides):
    values = {
        "orderId": "GPA.1",
        "packageName": APP_ID,
        "productId": "pack_100",
        "purchaseState": 0,
        "purchaseTime": get_timestamp_ms(),
        "purchaseToken": "token",
        "obfuscatedAccountId": str(user.id),
    }
    purchase_data = json.dumps(values | overrides)
    signature = PLAY_KEY.sign(purchase_data.encode(), padding.PKCS1v15(), hashes.SHA1())
    return json.dumps(
        {"purchase_data": purchase_data, "signature": base64.b64encode(signature).decode()}
    )


def fetch_subscription(client):
    account = client.get("/api/v1/account").json()
    return account["subscription_tier"], account["subscription_will_renew"]
