import pytest

from core.factories import UserFactory
from core.tests.helpers import get_balance, get_error
from core.tests.purchases.helpers import build_play_receipt, post_receipt


def test_each_order_grants_once(user, client):
    for order_id in ("GPA.1", "GPA.2", "GPA.1"):
        post_receipt(client, build_play_receipt(user, orderId=order_id), "google_play")

    assert get_balance(user) == 300


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"packageName": "com.example.other"}, (400, "invalid_receipt")),
        ({"orderId": None}, (400, "invalid_receipt")),
        ({"purchaseState": 4, "orderId": None}, (409, "purchase_not_paid")),
        ({"productId": "monthly"}, (400, "unknown_product")),
    ],
)
def test_purchase_with_a_wrong_field_is_refused(user, client, overrides, expected_error):
    response = post_receipt(client, build_play_receipt(user, **overrides), "google_play")

    assert get_error(response) == expected_error


def test_purchase_of_another_account_is_refused(client):
    response = post_receipt(client, build_play_receipt(UserFactory()), "google_play")

    assert get_error(response) == (409, "purchase_of_another_account")


def test_purchase_data_changed_after_signing_is_refused(user, client):
    receipt = build_play_receipt(user).replace("pack_100", "pack_800")

    assert get_error(post_receipt(client, receipt, "google_play")) == (400, "invalid_receipt")


def test_receipt_is_refused_without_a_public_key(user, client, settings):
    settings.GOOGLE_PLAY_PUBLIC_KEY = ""

    response = post_receipt(client, build_play_receipt(user), "google_play")

    assert get_error(response) == (503, "store_unavailable")
