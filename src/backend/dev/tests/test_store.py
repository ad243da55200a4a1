import json

from core.tests.helpers import create_client, get_balance, get_error
from hookline import settings as production_settings


def post_fake_receipt(user):
    transaction = {
        "store": "fake",
        "id": "1",
        "product_code": "pack_100",
        "account_id": str(user.id),
        "signed_at": "2026-01-01T00:00:00Z",
    }
    body = {"store": "fake", "receipt": json.dumps(transaction)}
    return create_client(user).post("/api/v1/purchases", body)


def test_dev_settings_accept_a_fake_receipt(user):
    post_fake_receipt(user)

    assert get_balance(user) == 200


def test_production_settings_refuse_a_fake_receipt(user, settings):
    settings.RECEIPT_VERIFIERS = production_settings.RECEIPT_VERIFIERS

    assert get_error(post_fake_receipt(user)) == (400, "invalid_receipt")
