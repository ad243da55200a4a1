import logging

import pytest

from hookline.log_formatter import RedactingFormatter


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("GET /media/a.mp4?expires=1&signature=abc 200", "GET /media/a.mp4?[redacted] 200"),
        ("Authorization: Bearer abc", "Authorization: Bearer [redacted]"),
    ],
)
def test_formatter_removes_credentials(message, expected):
    assert RedactingFormatter().format(logging.makeLogRecord({"msg": message})) == expected
