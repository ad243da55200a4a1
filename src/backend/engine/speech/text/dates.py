"""Rules for times of day, weekdays, dates and years: 8:00-18:00, Mon-Sat, Dec 24, since 1998."""

import calendar
import re

from engine.speech.text.numbers import read_cardinal, read_ordinal, read_year
from engine.speech.text.vocabulary import (
    VOCABULARY,
    WORD_END,
    WORD_START,
    create_rule,
    join_alternatives,
)

_MERIDIEM = r"(?i: ?[ap](?:m\b|\.m\b\.?))"
_HOUR = r"(?:2[0-4]|[01]?\d)"
_TIME = rf"{_HOUR}(?:(?:[:.][0-5]\d)?{_MERIDIEM}|:[0-5]\d(?!\d))"
_WEEKDAY = join_alternatives([*VOCABULARY.weekdays, *VOCABULARY.weekdays.values()])
# "Sun", "Sat" and "Wed" are also ordinary words, so they are weekdays only inside a range.
_UNAMBIGUOUS_WEEKDAY = r"(?:Tues?|Thu(?:rs?)?|Fri)"
_MONTH = join_alternatives(
    name.title() for name in [*VOCABULARY.months, *VOCABULARY.months.values()]
)
_DAY_OF_MONTH = r"(3[01]|[12]\d|[1-9])(?:st|nd|rd|th)?"
# "The 60s" is a decade, and "in 60s" is a number of seconds.
_DECADE = r"(?<!\bin )(?<!\bfor )(?:(?:19|20)\d0|[789]0|(?:(?<=the )|(?<=your )|(?<='))\d0)"
_YEAR = r"(?:1[89]|20)\d\d"
_ISO_DATE = rf"({_YEAR})-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])"
_YEAR_PREPOSITION_BEHIND = r"(?i:(?<=\bin )|(?<=\bsince ))"
_COUNTED_NOUN = (
    r"(?i:\+? (?:(?:happy|verified|(?:five|5)[- ]star) )?"
    r"(?:sold|reviews|ratings|orders|customers|buyers|units|pieces)\b)"
)


def _read_time(written: str, is_24_hour_clock: bool = False) -> str:
    numbers = [int(digits) for digits in re.findall(r"\d+", written)]
    hour = numbers[0]
    minute = numbers[1] if len(numbers) > 1 else 0
    meridiem = "".join(re.findall(r"[AP]", written.upper()))
    if not meridiem and (is_24_hour_clock or hour == 0 or hour > 12):
        meridiem = "P" if 12 <= hour < 24 else "A"

    words = [read_cardinal(hour % 12 or 12)]
    if minute:
        words.append(f"oh {read_cardinal(minute)}" if minute < 10 else read_cardinal(minute))
    if meridiem:
        words.append(f"{meridiem} M")
    elif not minute:
        words.append("o'clock")
    return " ".join(words)


def _read_time_range(match: re.Match[str]) -> str:
    is_24_hour_clock = any(int(re.split(r"\D", time)[0]) > 12 for time in match.groups())
    start_words, end_words = (_read_time(time, is_24_hour_clock) for time in match.groups())
    return start_words.removesuffix(" o'clock") + f" to {end_words}"


def _read_weekday(written: str) -> str:
    return VOCABULARY.weekdays[written[:3].lower()]


def _read_weekday_pair(match: re.Match[str]) -> str:
    conjunction = "to" if match[2].lower() in {"-", "to"} else "and"
    return f"{_read_weekday(match[1])} {conjunction} {_read_weekday(match[3])}"


def _read_date(month: str, *days: str | None) -> str:
    day_words = " to ".join(read_ordinal(int(day)) for day in days if day)
    return f"{VOCABULARY.months[month[:3].lower()]} {day_words}"


def _read_iso_date(match: re.Match[str]) -> str:
    year, month, day = match.groups()
    return f"{_read_date(calendar.month_name[int(month)], day)} {read_year(int(year))}"


def _read_decade(match: re.Match[str]) -> str:
    return re.sub(r"y$", "ie", read_year(int(match[1]))) + "s"


CALENDAR_RULES = (
    create_rule(rf"{_ISO_DATE}{WORD_END}", _read_iso_date),
    create_rule(rf"({_TIME}|{_HOUR}) ?(?:-|to) ?({_TIME})", _read_time_range),
    create_rule(rf"{_TIME}(?! (?:scale|ratio))", lambda match: _read_time(match[0])),
    create_rule(
        rf"(?i){WORD_START}({_WEEKDAY})\.? ?(-|to|&|and|/) ?({_WEEKDAY}){WORD_END}",
        _read_weekday_pair,
    ),
    create_rule(
        rf"{WORD_START}{_UNAMBIGUOUS_WEEKDAY}{WORD_END}", lambda match: _read_weekday(match[0])
    ),
    create_rule(
        rf"{WORD_START}({_MONTH})\.? {_DAY_OF_MONTH}(?:-{_DAY_OF_MONTH})?{WORD_END}(?!%)",
        lambda match: _read_date(match[1], match[2], match[3]),
    ),
    create_rule(
        rf"{_DAY_OF_MONTH} ({_MONTH}){WORD_END}", lambda match: _read_date(match[2], match[1])
    ),
    create_rule(rf"({_DECADE})'?s{WORD_END}", _read_decade),
)

# Tried after the measurement rules, so that 2000mAh stays a quantity. So does "1999 sold".
YEAR_RULE = create_rule(
    rf"(?:{_YEAR_PREPOSITION_BEHIND}{_YEAR}|{_YEAR}(?!{_COUNTED_NOUN}))(?![.,]?\d)",
    lambda match: read_year(int(match[0])),
)
