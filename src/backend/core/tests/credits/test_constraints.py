from django.db import IntegrityError

import pytest

from core.enums import LedgerReason
from core.services import credits


def test_database_refuses_a_negative_balance(user):
    with pytest.raises(IntegrityError):
        user.save_fields(credit_balance=-1)


def test_database_refuses_a_second_refund_of_one_job(user):
    credits.grant_credits(user.id, 12, LedgerReason.REFUND, "job-1")

    with pytest.raises(IntegrityError):
        credits.grant_credits(user.id, 12, LedgerReason.REFUND, "job-1")
