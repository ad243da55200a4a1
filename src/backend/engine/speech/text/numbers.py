"""Reads numbers as words."""

import re

from num2words import num2words

# Accepts 1,024.50, 1.024,50, 1,00,000, 27,50 and .5.
NUMBER = (
    r"(?:[1-9]\d{0,2}(?:,\d{2,3})*,\d{3}(?:\.\d+)?"
    r"|[1-9]\d{0,2}(?:\.\d{3})+,\d{1,2}"
    r"|[1-9]\d{0,2}(?:\.\d{3}){2,}"
    r"|(?<!\d,)\d+,\d{1,2}(?!,\d)"
    r"|\d+(?:\.\d+)?"
    r"|(?<![\w.])\.\d+)(?!\d)"
)

# Longer digit strings are codes, not quantities.
_MAX_CARDINAL_DIGIT_COUNT = 9


def split_number(written: str) -> tuple[str, str]:
    """Return the integer digits and the fraction digits of a match of NUMBER."""
    has_decimal_point = written.count(".") == 1 and re.search(r"\.\d+$", written)
    has_decimal_comma = re.search(r",\d{1,2}$", written)
    groups = re.split(r"\D", written)
    if has_decimal_point or has_decimal_comma:
        return "".join(groups[:-1]) or "0", groups[-1]
    return "".join(groups), ""


def read_number(written: str) -> str:
    integer_digits, fraction_digits = split_number(written)
    integer_words = read_integer(integer_digits)
    if not fraction_digits:
        return integer_words
    return f"{integer_words} point {read_digits(fraction_digits)}"


def read_integer(digits: str) -> str:
    if digits.startswith("0") or len(digits) > _MAX_CARDINAL_DIGIT_COUNT:
        return read_digits(digits)
    return read_cardinal(int(digits))


def read_digits(digits: str) -> str:
    return " ".join(read_cardinal(int(digit)) for digit in digits)


def read_cardinal(value: int) -> str:
    return _convert_to_words(value, "cardinal")


def read_ordinal(value: int) -> str:
    return _convert_to_words(value, "ordinal")


def read_year(value: int) -> str:
    return _convert_to_words(value, "year")


def read_fraction(numerator: int, denominator: int) -> str:
    if denominator == 2:
        return "a half"
    part = "quarter" if denominator == 4 else read_ordinal(denominator)
    return f"one {part}" if numerator == 1 else f"{read_cardinal(numerator)} {part}s"


def _convert_to_words(value: int, form: str) -> str:
    words = re.findall(r"[a-z]+", num2words(value, to=form))
    return " ".join(word for word in words if word != "and")
