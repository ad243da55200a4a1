from datetime import timedelta

from django.utils import timezone

import pytest
from rest_framework.test import APIClient

from core.models import DeviceSession, LedgerEntry, SignInCode
from core.tests.accounts.helpers import receive_code, verify_code
from core.tests.helpers import get_error, run_concurrently

# One digit too long, so it never equals the random code.
WRONG_CODE = "0000000"


def test_first_sign_in_grants_the_welcome_credits():
    response = verify_code(receive_code())

    assert response.json()["user"]["credit_balance"] == 60
    assert list(LedgerEntry.objects.values_list("reason", "delta")) == [("welcome", 60)]


def test_second_sign_in_grants_nothing():
    verify_code(receive_code())

    response = verify_code(receive_code(), email=" SELLER@example.com")

    assert response.json()["user"]["credit_balance"] == 60
    assert LedgerEntry.objects.count() == 1


def test_token_authenticates_requests():
    token = verify_code(receive_code()).json()["token"]

    response = APIClient().get("/api/v1/account", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == "seller@example.com"


def test_token_is_stored_hashed():
    token = verify_code(receive_code()).json()["token"]

    assert token not in DeviceSession.objects.values().get().values()


@pytest.mark.parametrize("template", [" {} {}", "{}-{}", "{}{}.", "\u202a{}{}\u202c"])
def test_code_pasted_with_other_characters_is_accepted(template):
    code = receive_code()

    response = verify_code(template.format(code[:3], code[3:]))

    assert response.status_code == 200


@pytest.mark.parametrize("digits", ["０１２３４５６７８９", "٠١٢٣٤٥٦٧٨٩"], ids=["wide", "arabic"])
def test_code_typed_in_other_digits_is_accepted(digits):
    code = receive_code().translate(str.maketrans("0123456789", digits))

    assert verify_code(code).status_code == 200


def test_wrong_code_is_refused():
    receive_code()

    assert get_error(verify_code(WRONG_CODE)) == (400, "invalid_code")


def test_code_of_another_address_is_refused():
    code = receive_code("other@example.com")

    assert get_error(verify_code(code)) == (400, "invalid_code")


def test_code_works_once():
    code = receive_code()
    verify_code(code)

    assert get_error(verify_code(code)) == (400, "invalid_code")


def test_code_expires_after_ten_minutes():
    code = receive_code()
    SignInCode.objects.update(created_at=timezone.now() - timedelta(minutes=10))

    assert get_error(verify_code(code)) == (400, "code_expired")


def test_right_code_is_refused_after_five_wrong_ones():
    code = receive_code()
    for _ in range(5):
        verify_code(WRONG_CODE)

    assert get_error(verify_code(code)) == (429, "rate_limited")


@pytest.mark.django_db(transaction=True)
def test_concurrent_uses_of_one_code_give_one_session():
    code = receive_code()

    statuses = run_concurrently(lambda: verify_code(code).status_code, 5)

    assert sorted(statuses) == [200, 400, 400, 400, 400]
