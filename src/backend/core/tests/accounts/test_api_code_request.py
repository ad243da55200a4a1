from unittest.mock import Mock

import pytest
from freezegun import freeze_time

from core.models import SignInCode
from core.services import sign_in_codes
from core.tests.accounts.helpers import receive_code, request_code
from core.tests.helpers import get_error


def test_request_code_emails_the_normalized_address(mailoutbox):
    response = request_code("  Seller@Example.com ")

    assert response.status_code == 204
    assert [message.to for message in mailoutbox] == [["seller@example.com"]]


def test_request_code_stores_only_a_hash():
    code = receive_code()

    assert code not in SignInCode.objects.values().get().values()


def test_request_code_names_an_invalid_address():
    response = request_code("seller")

    assert get_error(response) == (400, "invalid_request")
    assert response.json()["fields"] == {"email": ["Enter a valid email address."]}


@freeze_time("2030-01-01")
def test_request_code_refuses_a_sixth_code_within_an_hour():
    for _ in range(5):
        request_code()

    response = request_code()

    assert get_error(response) == (429, "rate_limited")
    assert response["Retry-After"] == "3600"


def test_request_code_reports_an_smtp_failure_without_counting_the_code(monkeypatch):
    monkeypatch.setattr(sign_in_codes, "send_mail", Mock(side_effect=ConnectionRefusedError))

    response = request_code()

    assert get_error(response) == (503, "email_unavailable")
    assert SignInCode.objects.count() == 0


@pytest.mark.parametrize(
    "email", ["\u202ao'neil@example.com\u202c", "o’neil@example.com", "ｏ'neil＠example.com"]
)
def test_address_as_a_phone_types_it_reaches_the_plain_address(mailoutbox, email):
    request_code(email)

    assert mailoutbox[0].to == ["o'neil@example.com"]


def test_address_with_an_unencodable_domain_is_refused():
    assert request_code("seller@exa\ufffdmple.com").status_code == 400
