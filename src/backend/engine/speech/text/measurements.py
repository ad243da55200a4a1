"""Rules for quantities and sizes: 500ml, 8 hrs, 10x20 cm, 1.5", 2+, XS-3XL."""

import re

from engine.speech.text.numbers import (
    NUMBER,
    read_digits,
    read_fraction,
    read_integer,
    read_number,
    read_ordinal,
)
from engine.speech.text.vocabulary import (
    VOCABULARY,
    WORD_END,
    WORD_START,
    create_rule,
    join_alternatives,
)

_FRACTION = r"(?<![\d/])(?:1/2|[12]/3|[13]/4|[1357]/8)(?![\d/])"
_QUANTITY = rf"(?:(?:\d+ )?{_FRACTION}|{NUMBER})"
_UNIT = (
    rf"(?:(?i:{join_alternatives(VOCABULARY.units)})"
    rf"|{join_alternatives(VOCABULARY.case_sensitive_units)}(?!(?<=w)/|-[A-Za-z]))"
)
_SIZE = rf"(?:[2-9]X[LS]|{join_alternatives(VOCABULARY.sizes)})"
# A unit before a noun is singular ("a 40 hour battery"). Before one of these words it is not.
_NOUN_AHEAD = re.compile(
    r"(?i)[ -](?!(?:a|an|the|of|per|on|in|at|to|for|from|with|without|and|or|but|so|is|are|each|"
    r"every|by|x|when|while|after|before|between|that|this|it|you|long|wide|tall|high|deep|thick|"
    r"thin|across|away|only|total|max|straight|flat|more|less|lighter|longer|daily|gives|gets|"
    r"lasts|means|hot|cold|off|up|under|over|if|as|than|old|later|ago)\b)[a-z]"
)


def _read_quantity(written: str) -> str:
    if "/" not in written:
        return read_number(written)
    whole_digits, _, fraction = written.rpartition(" ")
    fraction_words = read_fraction(*map(int, fraction.split("/")))
    if whole_digits:
        return f"{read_integer(whole_digits)} and {fraction_words}"
    return fraction_words.removeprefix("a ")


def _read_with_unit(match: re.Match[str], singular: str, plural: str) -> str:
    quantity = match["quantity"]
    is_one_or_less = quantity == "1" or re.fullmatch(_FRACTION, quantity)
    is_singular = is_one_or_less or _NOUN_AHEAD.match(match.string, match.end())
    return f"{_read_quantity(quantity)} {singular if is_singular else plural}"


def _get_unit_forms(unit: str) -> list[str]:
    """Return the spoken singular and plural of `unit`."""
    forms = VOCABULARY.case_sensitive_units.get(unit) or VOCABULARY.units[unit.lower()]
    return [forms, f"{forms}s"] if isinstance(forms, str) else forms


def _read_measurement(match: re.Match[str]) -> str:
    singular, plural = _get_unit_forms(match["unit"])
    return _read_with_unit(match, plural if match["plural"] else singular, plural)


def _read_inches(match: re.Match[str]) -> str:
    is_inside_quotes = re.search(r'(?:^|\s)"[^"]*$', match.string[: match.start()])
    if is_inside_quotes and match[0].endswith('"'):
        return _read_quantity(match["quantity"])
    return _read_with_unit(match, "inch", "inches")


def _read_sizes(match: re.Match[str]) -> str:
    sizes = [
        VOCABULARY.sizes.get(size) or f"{read_integer(size[0])} X {size[-1]}"
        for size in re.findall(_SIZE, match[0].upper())
    ]
    if len(sizes) == 1:
        return sizes[0]
    if len(sizes) == 2 and re.search(r"-|to", match[0]):
        return " to ".join(sizes)
    conjunction = "or" if " or " in match[0] else "and"
    return f"{' '.join(sizes[:-1])} {conjunction} {sizes[-1]}"


MEASUREMENT_RULES = (
    create_rule(r"24/7(?!\d)", lambda _: "twenty four seven"),
    create_rule(
        r"(?:1-)?(?:\(\d{3}\) ?|\d{3}[-.])\d{3}[-.]\d{4}(?!\d)",
        lambda match: read_digits(re.sub(r"\D", "", match[0])),
    ),
    create_rule(
        rf"{WORD_START}{_SIZE}(?:(?: ?[-/,&] ?|,? (?:to|and|or) ){_SIZE}{WORD_END})+", _read_sizes
    ),
    create_rule(rf"{WORD_START}(?:xx?s|s|m) ?(?:-|to) ?(?:[2-9]x|x+)l{WORD_END}", _read_sizes),
    create_rule(rf"(?i){WORD_START}(?:(?<=size )|(?=\w?X)){_SIZE}{WORD_END}", _read_sizes),
    create_rule(
        rf"(?i)(\d{{1,9}})(?:st|nd|rd|th){WORD_END}", lambda match: read_ordinal(int(match[1]))
    ),
    create_rule(
        rf"({NUMBER})'? ?[xX] ?(?P<quantity>{NUMBER})'(?![\w'])",
        lambda match: f"{read_number(match[1])} by {_read_with_unit(match, 'foot', 'feet')}",
    ),
    # Baby clothes are sized in steps of three months.
    create_rule(
        rf"(0|3|6|9|12|18)-(3|6|9|12|18|24)M{WORD_END}",
        lambda match: f"{read_integer(match[1])} to {read_integer(match[2])} months",
    ),
    create_rule(r"(?i)925(?= (?:sterling|silver))", lambda _: "nine two five"),
    create_rule(
        r"(\d)' ?(\d\d?)(?!\d)\"?",
        lambda match: f"{read_integer(match[1])} foot {read_integer(match[2])}",
    ),
    create_rule(
        rf"(?P<quantity>{_QUANTITY})"
        rf"(?:\"|''|in{WORD_END}(?![- ]\d)| in\.(?= [a-z])| in(?=[.,)]|$))",
        _read_inches,
    ),
    create_rule(
        rf"(?P<quantity>{_QUANTITY})[ -]?(?P<unit>{_UNIT})(?P<plural>(?<=[A-Za-z]{{2}})[sS])?"
        rf"(?:{WORD_END}|(?=x\d))(?:\.(?= [a-z]))?",
        _read_measurement,
    ),
    create_rule(
        rf"(?P<quantity>\d\d+)G{WORD_END}", lambda match: _read_with_unit(match, "gram", "grams")
    ),
    create_rule(
        r"(?i)(9|1[048]|2[24]) ?kt?(?= (?:\w+ )?gold)",
        lambda match: f"{read_integer(match[1])} karat",
    ),
    create_rule(
        rf"(?![248][kK])({NUMBER})[kK]{WORD_END}",
        lambda match: f"{read_number(match[1])} thousand",
    ),
    create_rule(
        r"(?i)(?:(?<=ages )|(?<=age )|(?<=aged )|(?<=kids ))(\d+) ?\+",
        lambda match: f"{read_integer(match[1])} and up",
    ),
    create_rule(
        rf"({NUMBER})M(?=\+| [a-z]+s\b| sold)", lambda match: f"{read_number(match[1])} million"
    ),
    create_rule(
        rf"(7|10|14|21)(20|80|40|60)[pP]{WORD_END}",
        lambda match: f"{read_integer(match[1])} {read_integer(match[2])} P",
    ),
    create_rule(rf"({NUMBER}) - (?=\d+\b(?!%))", lambda match: f"{read_number(match[1])} to"),
    create_rule(rf"(?:\d+ )?{_FRACTION}", lambda match: _read_quantity(match[0])),
)

# Signs whose reading depends on the numbers around them.
OPERATOR_RULES = (
    create_rule(r"(?:(?<=[\d\"])|(?<=[\d ][cm]m)|(?<=\d(?:in|ft))) ?[xX*] ?(?=\d)", lambda _: "by"),
    # A count in a packing list, such as "1 x mug".
    create_rule(r"(?<=\d) x(?= [A-Za-z])", lambda _: ""),
    create_rule(rf"(?<=\d)[xX]{WORD_END}|{WORD_START}x(?= ?\d)", lambda _: "times"),
    create_rule(r"(?:(?<=[\d%])|(?<=\dT))[-~](?=\d)|(?<=\d):(?=\d)", lambda _: "to"),
    create_rule(rf"(?<=[\d$€£])/(?=100 ?{_UNIT}{WORD_END})", lambda _: "per"),
    # A rating, unlike the steel grade 18/10.
    create_rule(r"(?<=\d)(?<!\b18)/(?=(?:5|10)\b(?!/))", lambda _: "out of"),
    create_rule(r"(?<![^\s(])-(?=\d)", lambda _: "minus"),
    create_rule(rf"(?:#|{WORD_START}[Nn]o\.) ?(?=\d)", lambda _: "number"),
    create_rule(r"~ ?(?=\W?\d)", lambda _: "about"),
    create_rule(r"< ?(?=\W?\d)(?!3(?:\W*$))", lambda _: "under"),
    create_rule(r"(?<![\w-])> ?(?=\W?\d)", lambda _: "over"),
    create_rule(r" ?/ ?(?:ea|each)\b", lambda _: "each"),
    create_rule(
        rf"(?i)(?<=[\d$€£]) ?/ ?({join_alternatives(VOCABULARY.units)}){WORD_END}",
        lambda match: f"per {_get_unit_forms(match[1])[0]}",
    ),
    create_rule(
        r"(?<=[\d$€£]) ?/ ?(?=[a-z]{2})|/(?=(?:day|week|month|year|serving)\b)", lambda _: "per"
    ),
)
