"""Stand-in for SMTP: keeps the code of each message for /dev/sign-in-code."""

import re
from collections.abc import Sequence
from urllib.parse import quote

from django.core.cache import cache
from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend

from core.services.sign_in_codes import CODE_LIFETIME


class CacheEmailBackend(BaseEmailBackend):
    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for message in email_messages:
            [code] = re.findall(r"\b\d{6}\b", str(message.body))
            cache.set(_get_cache_key(message.to[0]), code, CODE_LIFETIME.total_seconds())
        return len(email_messages)


def find_sign_in_code(email: str) -> str | None:
    return cache.get(_get_cache_key(email))


def _get_cache_key(email: str) -> str:
    return f"dev:sign-in-code:{quote(email)}"
