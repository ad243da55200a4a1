from django.core.management import CommandError, call_command

import pytest

from core.tests.helpers import get_balance
from core.tests.purchases.helpers import build_play_receipt, post_receipt


def test_command_deducts_an_order_once(user, client):
    post_receipt(client, build_play_receipt(user), "google_play")

    call_command("refund_play_purchase", "GPA.1")
    call_command("refund_play_purchase", "GPA.1")

    assert get_balance(user) == 100


def test_refunded_order_does_not_grant_again(user, client):
    post_receipt(client, build_play_receipt(user), "google_play")
    call_command("refund_play_purchase", "GPA.1")

    post_receipt(client, build_play_receipt(user), "google_play")

    assert get_balance(user) == 100


def test_command_names_an_unknown_order():
    with pytest.raises(CommandError, match=r"order_id GPA\.9"):
        call_command("refund_play_purchase", "GPA.9")
