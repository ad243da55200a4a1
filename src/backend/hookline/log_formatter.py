"""Keeps credentials out of the logs."""

import logging
import re

QUERY_STRING_PATTERN = re.compile(r"\?[\w-]+=[^\s\"']*")
BEARER_TOKEN_PATTERN = re.compile(r"Bearer [^\s\"']+")


class RedactingFormatter(logging.Formatter):
    """Removes query strings, which hold URL signatures, and bearer tokens, also in tracebacks."""

    def format(self, record: logging.LogRecord) -> str:
        text = QUERY_STRING_PATTERN.sub("?[redacted]", super().format(record))
        return BEARER_TOKEN_PATTERN.sub("Bearer [redacted]", text)
