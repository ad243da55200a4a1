"""Loads the normalizer's tables and builds regular expressions from them."""

import re
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from pathlib import Path

import yaml


@dataclass(frozen=True)
class Vocabulary:
    """The tables of vocabulary.yaml."""

    currencies: dict[str, list[str]]
    units: dict[str, str | list[str]]
    case_sensitive_units: dict[str, str]
    sizes: dict[str, str]
    weekdays: dict[str, str]
    months: dict[str, str]
    abbreviations: dict[str, str]
    initialisms: list[str]
    mixed_case_words: dict[str, str]
    symbols: dict[str, str]


@dataclass(frozen=True)
class Rule:
    """Turns a match of `pattern` into spoken words, separated by spaces."""

    pattern: re.Pattern[str]
    expand: Callable[[re.Match[str]], str]


VOCABULARY = Vocabulary(**yaml.safe_load(Path(__file__).with_suffix(".yaml").read_bytes()))

WORD_START = r"(?<![A-Za-z0-9'])"
WORD_END = r"(?![A-Za-z0-9]|'[A-Za-z])"


def join_alternatives(literals: Iterable[str]) -> str:
    """Return a non-capturing group that matches the longest of `literals`."""
    longest_first = sorted(literals, key=len, reverse=True)
    return f"(?:{'|'.join(map(re.escape, longest_first))})"


def create_rule(pattern: str, expand: Callable[[re.Match[str]], str]) -> Rule:
    return Rule(re.compile(pattern), expand)
