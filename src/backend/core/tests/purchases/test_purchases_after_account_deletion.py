import pytest

from core.factories import UserFactory
from core.tests.helpers import create_client, get_balance, get_error
from core.tests.purchases.helpers import (
    build_pack,
    build_period,
    fetch_subscription,
    post_notification,
    post_transaction,
    sign_notification,
)


@pytest.fixture(autouse=True)
def buy_and_delete_account(user, client):
    post_transaction(client, build_pack(user))
    post_transaction(client, build_period(user))
    client.delete("/api/v1/account")


@pytest.fixture
def new_user():
    return UserFactory()


def test_pack_is_accepted_without_a_second_grant(user, new_user):
    response = post_transaction(create_client(new_user), build_pack(user))

    assert (response.status_code, get_balance(new_user)) == (201, 0)


def test_restore_attaches_the_subscription_without_a_second_grant(user, new_user):
    new_client = create_client(new_user)

    post_transaction(new_client, build_period(user))

    assert (get_balance(new_user), fetch_subscription(new_client)) == (0, ("monthly", False))


def test_renewal_goes_to_the_account_that_restored_the_subscription(user, new_user):
    post_transaction(create_client(new_user), build_period(user))

    post_notification(sign_notification("DID_RENEW", build_period(user, 2)))

    assert get_balance(new_user) == 600


def test_restore_grants_a_period_that_was_paid_after_the_deletion(user, new_user):
    post_notification(sign_notification("DID_RENEW", build_period(user, 2)))

    post_transaction(create_client(new_user), build_period(user, 2))

    assert get_balance(new_user) == 600


def test_restore_does_not_grant_a_period_that_was_refunded_meanwhile(user, new_user):
    post_notification(sign_notification("REFUND", build_period(user, 2)))

    post_transaction(create_client(new_user), build_period(user, 2))

    assert get_balance(new_user) == 0


def test_restored_subscription_cannot_move_to_a_third_account(user, new_user):
    post_transaction(create_client(new_user), build_period(user))

    response = post_transaction(create_client(UserFactory()), build_period(user, 2))

    assert get_error(response) == (409, "purchase_of_another_account")
