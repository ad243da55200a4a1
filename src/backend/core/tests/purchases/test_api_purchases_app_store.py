from uuid import uuid4

import pytest

from core.factories import UserFactory
from core.tests.helpers import create_client, get_balance, get_error, run_concurrently
from core.tests.purchases.certificates import CertificateChain
from core.tests.purchases.helpers import (
    CHAIN,
    build_pack,
    build_period,
    fetch_subscription,
    get_timestamp_ms,
    post_receipt,
    post_transaction,
)


def test_pack_grants_the_catalog_credits_through_the_ledger(user, client):
    response = post_transaction(client, build_pack(user, productId="pack_300"))

    entry = user.ledger_entries.latest("created_at")
    assert (response.status_code, get_balance(user)) == (201, 400)
    assert (entry.reason, entry.delta, entry.product_code) == ("purchase", 300, "pack_300")


def test_purchase_names_its_store_transaction(user, client):
    response = post_transaction(client, build_pack(user))

    assert response.json()["purchase"]["store_transaction_id"] == "1001"


def test_quantity_multiplies_the_credits(user, client):
    post_transaction(client, build_pack(user, quantity=3))

    assert get_balance(user) == 400


def test_subscription_grants_its_credits_and_starts_the_plan(user, client):
    post_transaction(client, build_period(user))

    assert (get_balance(user), fetch_subscription(client)) == (700, ("monthly", True))


def test_plan_ends_with_its_period_without_a_notification(user, client):
    post_transaction(client, build_period(user, expiresDate=get_timestamp_ms(-1)))

    assert (get_balance(user), fetch_subscription(client)) == (700, ("none", False))


@pytest.mark.django_db(transaction=True)
def test_20_concurrent_copies_of_a_receipt_grant_once(user):
    receipt = CHAIN.sign_payload(build_pack(user))

    responses = run_concurrently(lambda: post_receipt(create_client(user), receipt), 20)

    assert sorted(response.status_code for response in responses) == [200] * 19 + [201]
    assert get_balance(user) == 200


def test_revoked_transaction_adds_no_credits(user, client):
    response = post_transaction(client, build_pack(user, revocationDate=get_timestamp_ms()))

    assert (response.json()["purchase"]["is_refunded"], get_balance(user)) == (True, 100)


def test_transaction_of_another_account_is_refused(client):
    response = post_transaction(client, build_pack(UserFactory()))

    assert get_error(response) == (409, "purchase_of_another_account")


@pytest.mark.parametrize("account_token", [None, str(uuid4())], ids=["absent", "unknown"])
def test_transaction_without_a_known_account_is_refused(user, client, account_token):
    response = post_transaction(client, build_period(user, appAccountToken=account_token))

    assert get_error(response) == (409, "purchase_of_another_account")


def test_product_outside_the_catalog_is_refused(user, client):
    response = post_transaction(client, build_pack(user, productId="pack_9000"))

    assert get_error(response) == (400, "unknown_product")


@pytest.mark.parametrize(
    "overrides", [{"bundleId": "com.example.other"}, {"environment": "Sandbox"}, {"quantity": -1}]
)
def test_transaction_with_a_wrong_field_is_refused(user, client, overrides):
    response = post_transaction(client, build_pack(user, **overrides))

    assert get_error(response) == (400, "invalid_receipt")


def test_transaction_signed_after_its_chain_expired_is_refused(user, client):
    response = post_transaction(client, build_pack(user, signedDate=get_timestamp_ms(400)))

    assert get_error(response) == (400, "invalid_receipt")


def test_chain_of_another_root_is_refused(user, client):
    response = post_receipt(client, CertificateChain().sign_payload(build_pack(user)))

    assert get_error(response) == (400, "invalid_receipt")


def test_signature_by_another_key_than_the_leaf_is_refused(user, client):
    receipt = CertificateChain().sign_payload(build_pack(user), CHAIN.certificates)

    assert get_error(post_receipt(client, receipt)) == (400, "invalid_receipt")


def test_chain_of_two_certificates_is_refused(user, client):
    receipt = CHAIN.sign_payload(build_pack(user), CHAIN.certificates[:2])

    assert get_error(post_receipt(client, receipt)) == (400, "invalid_receipt")


@pytest.mark.parametrize(
    "options",
    [{"leaf_oid": None}, {"intermediate_oid": None}, {"is_intermediate_authority": False}],
)
def test_chain_issued_for_another_purpose_is_refused(user, client, settings, options):
    chain = CertificateChain(**options)
    settings.APP_STORE_ROOT_CERTIFICATE = chain.root_pem

    response = post_receipt(client, chain.sign_payload(build_pack(user)))

    assert get_error(response) == (400, "invalid_receipt")


def test_text_that_is_no_jws_is_refused(client):
    assert get_error(post_receipt(client, "receipt")) == (400, "invalid_receipt")


def test_receipt_is_refused_without_a_root_certificate(user, client, settings):
    settings.APP_STORE_ROOT_CERTIFICATE = ""

    assert get_error(post_transaction(client, build_pack(user))) == (503, "store_unavailable")
