"""Words the seller's price text as a spoken line."""

import regex

from engine.script.composition.picker import PhrasePicker
from engine.script.data.phrases import FRAMES
from engine.script.facts.types import ProductFacts
from engine.script.text.language import is_english
from engine.script.text.words import find_numbers
from engine.script.types import ScriptLine

MAX_PRICE_WORD_COUNT = 8

_CURRENCY = r"(?:[A-Z]{0,3} ?\p{Sc}|[A-Z]{3}|kr|zł|Rs\.?|dollars|euros|pounds|bucks)"
_AMOUNT = rf"{_CURRENCY}? ?\d[\d.,' ]*{_CURRENCY}?(?: each|(?: per | an? | ?/ ?)\w+)?"
# "$48", "27,50 €", "$15 per class"
AMOUNT_PATTERN = regex.compile(_AMOUNT)
# "From $48", "$48+"
MINIMUM_PATTERN = regex.compile(
    rf"(?i:from|start(?:s|ing) (?:at|from)):? ({_AMOUNT})|({_AMOUNT})\+"
)
# "$48 - $60"
RANGE_PATTERN = regex.compile(rf"({_AMOUNT}) ?(?:[-–]|to) ?({_AMOUNT})")
# "$48 (was $60)"
REDUCED_PATTERN = regex.compile(rf"(?i:now )?({_AMOUNT}),? \(?(?i:was) ({_AMOUNT})\)?")


def write_price_line(product_facts: ProductFacts, picker: PhrasePicker) -> ScriptLine | None:
    """Return None when the price text has no amount, as in "Ask us"."""
    price, subject = product_facts.price_text or "", product_facts.subject
    other_price = ""
    if minimum_match := MINIMUM_PATTERN.fullmatch(price):
        frame_name, price = "minimum", minimum_match[1] or minimum_match[2]
    elif range_match := RANGE_PATTERN.fullmatch(price):
        frame_name, price, other_price = "range", range_match[1], range_match[2]
    elif reduced_match := REDUCED_PATTERN.fullmatch(price):
        frame_name, price, other_price = "reduced", reduced_match[1], reduced_match[2]
    elif AMOUNT_PATTERN.fullmatch(price) and regex.search(_CURRENCY, price):
        frame_name = "goods" if subject.is_goods else "amount"
    elif find_numbers(price) and len(price.split()) <= MAX_PRICE_WORD_COUNT and is_english(price):
        frame_name = "other"
    else:
        return None
    template = picker.pick_phrase(subject.filter_templates(FRAMES.prices[frame_name]))
    text = subject.fill_sentence(template, price=price.strip(" ,"), other_price=other_price.strip())
    return ScriptLine(text, "body", "product", "price_text")
