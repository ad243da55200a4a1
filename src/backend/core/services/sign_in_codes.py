"""Six-digit, single-use codes sent by email."""

import logging
import math
import secrets
from datetime import datetime, timedelta

from django.core.mail import send_mail
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from core.errors import RateLimitError, ServiceError, UnavailableError
from core.models import SignInCode
from core.services.locks import hold_advisory_lock

logger = logging.getLogger(__name__)

CODE_LIFETIME = timedelta(minutes=10)
# Together these allow 25 guesses an hour per address.
MAX_FAILED_ATTEMPT_COUNT = 5
MAX_CODE_COUNT_PER_WINDOW = 5
CODE_COUNT_WINDOW = timedelta(hours=1)

EMAIL_BODY = """Your Hookline sign-in code is {code}.

It works once, within 10 minutes. If you didn't ask for it, you can ignore this email.
"""


def send_code(email: str) -> None:
    code = f"{secrets.randbelow(10**6):06d}"
    with hold_advisory_lock(f"sign-in:{email}"):
        recent_codes = SignInCode.objects.filter(
            email=email, created_at__gt=timezone.now() - CODE_COUNT_WINDOW
        ).order_by("created_at")
        if len(recent_codes) >= MAX_CODE_COUNT_PER_WINDOW:
            retry_at = recent_codes[0].created_at + CODE_COUNT_WINDOW
            raise _build_rate_limit_error("Too many codes were requested.", retry_at)
        sign_in_code = SignInCode.objects.create(email=email, code_hash=_hash_code(email, code))

    try:
        send_mail(f"{code} is your Hookline code", EMAIL_BODY.format(code=code), None, [email])
    except OSError as error:
        sign_in_code.delete()
        logger.error("Sending a sign-in code failed with %s", type(error).__name__)
        raise UnavailableError("email_unavailable", "The email could not be sent.") from error


def consume_code(email: str, code: str) -> None:
    """Return only if `code` is the newest code of `email`, which then cannot be used again."""
    with hold_advisory_lock(f"sign-in:{email}"):
        codes = SignInCode.objects.filter(email=email)
        newest_code = codes.order_by("created_at").last()
        if newest_code is not None:
            _check_code_is_active(newest_code)
            if constant_time_compare(newest_code.code_hash, _hash_code(email, code)):
                codes.delete()
                return
            newest_code.save_fields(failed_attempt_count=newest_code.failed_attempt_count + 1)
    # Raised after the transaction, which would otherwise roll back the count.
    raise ServiceError("invalid_code", "The code is wrong or has already been used.")


def delete_expired_codes() -> None:
    SignInCode.objects.filter(created_at__lt=timezone.now() - CODE_COUNT_WINDOW).delete()


def _check_code_is_active(sign_in_code: SignInCode) -> None:
    expires_at = sign_in_code.created_at + CODE_LIFETIME
    if timezone.now() >= expires_at:
        raise ServiceError("code_expired", "The code has expired.")
    if sign_in_code.failed_attempt_count >= MAX_FAILED_ATTEMPT_COUNT:
        raise _build_rate_limit_error("Too many wrong codes. Request a new code.", expires_at)


def _build_rate_limit_error(message: str, retry_at: datetime) -> RateLimitError:
    retry_after_sec = math.ceil((retry_at - timezone.now()).total_seconds())
    return RateLimitError("rate_limited", message, retry_after_sec=retry_after_sec)


def _hash_code(email: str, code: str) -> str:
    """Keyed with SECRET_KEY, because a plain hash of six digits is trivial to reverse."""
    return salted_hmac("sign-in-code", f"{email}:{code}", algorithm="sha256").hexdigest()
