from itertools import permutations
from uuid import uuid4

import pytest

from core.enums import LedgerReason
from core.services import credits
from core.tests.helpers import get_balance, get_error
from core.tests.purchases.certificates import CertificateChain
from core.tests.purchases.helpers import (
    CHAIN,
    build_pack,
    build_period,
    fetch_subscription,
    get_timestamp_ms,
    post_notification,
    post_transaction,
    sign_notification,
)


@pytest.fixture
def partly_spent_pack(user, client):
    """A pack of 100 credits, of an account whose balance is 30."""
    pack = build_pack(user)
    post_transaction(client, pack)
    credits.charge_credits(user.id, 170, LedgerReason.GENERATE, uuid4())
    return pack


def sign_renewal_change(period, auto_renew_status, offset_days):
    renewal = {"autoRenewStatus": auto_renew_status, "signedDate": get_timestamp_ms()}
    return sign_notification(
        "DID_CHANGE_RENEWAL_STATUS",
        period,
        offset_days,
        signedRenewalInfo=CHAIN.sign_payload(renewal),
    )


def test_renewal_grants_once_across_notification_and_receipt(user, client):
    post_transaction(client, build_period(user, 1))

    post_notification(sign_notification("DID_RENEW", build_period(user, 2)))
    post_transaction(client, build_period(user, 2))

    assert get_balance(user) == 1300


def test_expiry_ends_the_plan_and_keeps_the_credits(user, client):
    post_transaction(client, build_period(user))

    post_notification(sign_notification("EXPIRED", build_period(user)))

    assert (get_balance(user), fetch_subscription(client)) == (700, ("none", False))


def test_late_expiry_of_an_earlier_period_keeps_the_plan(user, client):
    post_transaction(client, build_period(user, 2))

    post_notification(sign_notification("EXPIRED", build_period(user, 1)))

    assert fetch_subscription(client) == ("monthly", True)


def test_newest_renewal_status_wins(user, client):
    period = build_period(user)

    post_notification(sign_renewal_change(period, auto_renew_status=0, offset_days=-1))
    post_notification(sign_renewal_change(period, auto_renew_status=1, offset_days=-2))

    assert fetch_subscription(client) == ("monthly", False)


def test_refund_of_the_running_period_ends_the_plan(user, client):
    post_transaction(client, build_period(user))

    post_notification(sign_notification("REFUND", build_period(user)))

    assert (get_balance(user), fetch_subscription(client)) == (100, ("none", False))


def test_refund_stops_at_zero_and_records_the_amount_taken(user, partly_spent_pack):
    post_notification(sign_notification("REFUND", partly_spent_pack))

    entry = user.ledger_entries.latest("created_at")
    assert (get_balance(user), entry.reason, entry.delta) == (0, "refund", -30)


def test_reversed_refund_returns_only_the_amount_taken(user, partly_spent_pack):
    post_notification(sign_notification("REFUND", partly_spent_pack, offset_days=-1))

    post_notification(sign_notification("REFUND_REVERSED", partly_spent_pack))

    assert get_balance(user) == 30


def test_receipt_that_arrives_after_its_refund_adds_no_credits(user, client):
    post_notification(sign_notification("REFUND", build_pack(user)))

    post_transaction(client, build_pack(user))

    assert get_balance(user) == 100


@pytest.mark.parametrize("indexes", list(permutations(range(4))), ids=str)
def test_notifications_give_one_result_in_any_order_and_when_repeated(user, client, indexes):
    notifications = [
        sign_notification("DID_RENEW", build_period(user, 2), offset_days=-4),
        sign_notification("REFUND", build_period(user, 1), offset_days=-3),
        sign_notification("REFUND", build_period(user, 2), offset_days=-2),
        sign_notification("REFUND_REVERSED", build_period(user, 2), offset_days=-1),
    ]

    for index in indexes * 2:
        post_notification(notifications[index])

    assert (get_balance(user), fetch_subscription(client)) == (700, ("monthly", True))


def test_nested_transaction_is_verified_separately(user):
    pack = build_pack(user)
    untrusted_transaction = CertificateChain().sign_payload(pack)

    response = post_notification(
        sign_notification("ONE_TIME_CHARGE", pack, signedTransactionInfo=untrusted_transaction)
    )

    assert get_error(response) == (400, "invalid_receipt")


def test_notification_without_a_transaction_is_acknowledged():
    payload = {"notificationType": "TEST", "notificationUUID": str(uuid4())}

    response = post_notification(CHAIN.sign_payload(payload | {"signedDate": get_timestamp_ms()}))

    assert response.status_code == 204
