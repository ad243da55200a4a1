import re

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from engine.speech.text.normalizer import is_speakable, normalize_text, spell_out
from engine.speech.text.pronunciations import contains_phrase
from engine.speech.types import Pronunciation


@pytest.mark.parametrize(
    ("written", "expected"),
    [
        ("$49.95", "forty nine dollars ninety five"),
        ("27,50 €", "twenty seven euros fifty"),
        ("27,50\u00a0€", "twenty seven euros fifty"),
        ("US $1", "one dollar"),
        ("A$18.00", "eighteen dollars"),
        ("$5.05 USD", "five dollars oh five"),
        ("£0.75", "seventy five pence"),
        ("50¢", "fifty cents"),
        ("$2,048.00", "two thousand forty eight dollars"),
        ("1.299 €", "one thousand two hundred ninety nine euros"),
        ("1 299,00 €", "one thousand two hundred ninety nine euros"),
        ("$10–$20", "ten to twenty dollars"),
        ("£2/100g", "two pounds per one hundred grams"),
        ("$20 - 2 pack", "twenty dollars, two pack"),
        ("$9/mo", "nine dollars per month"),
        ("a $20 voucher", "a twenty dollar voucher"),
    ],
)
def test_prices_are_read_with_their_currency(written, expected):
    assert spell_out(written) == expected


@pytest.mark.parametrize(
    ("written", "expected"),
    [
        ("500ml", "five hundred milliliters"),
        ("500 ML", "five hundred milliliters"),
        ("a 500ml flask", "a five hundred milliliter flask"),
        ("8 hrs of light", "eight hours of light"),
        ("1 kg", "one kilogram"),
        ("0,5 L", "zero point five liters"),
        ("12 oz. tin", "twelve ounce tin"),
        ('2.5" tiles', "two point five inch tiles"),
        ('the "Model 3" case', "the model three case"),
        ("10×20 cm", "ten by twenty centimeters"),
        ("1½ cups", "one and a half cups"),
        ("-20°C", "minus twenty degrees celsius"),
        ("2000mAh", "two thousand milliamp hours"),
        ("3-in-1", "three in one"),
        ("3-5 days", "three to five days"),
        ("3 - 5 days", "three to five days"),
        ("3 V-neck tees", "three V neck tees"),
        ("rated 4.8★", "rated four point eight stars"),
        ("1080p", "ten eighty P"),
        ("1999 sold", "one thousand nine hundred ninety nine sold"),
        ("1850+ happy buyers", "one thousand eight hundred fifty plus happy buyers"),
        ("2015 five-star reviews", "two thousand fifteen five star reviews"),
        ("1M+ sold", "one million plus sold"),
        ("2+", "two plus"),
        ("ages 3+", "ages three and up"),
        ("14k gold", "fourteen karat gold"),
        ("4K and 5G", "four K and five G"),
        ("XS-3XL", "extra small to three X L"),
        ("2T-5T", "two T to five T"),
        ("6-12M", "six to twelve months"),
        ("a 5'x7' rug", "a five by seven foot rug"),
        ("rated 9/10", "rated nine out of ten"),
        ("18/10 steel", "eighteen ten steel"),
        ("925 sterling", "nine two five sterling"),
        ("1 x mug", "one mug"),
        ("S/M/L", "small medium and large"),
    ],
)
def test_measurements_and_sizes_are_expanded(written, expected):
    assert spell_out(written) == expected


@pytest.mark.parametrize(
    ("written", "expected"),
    [
        ("8:00", "eight o'clock"),
        ("7:05 p.m.", "seven oh five P M"),
        ("9:30-17:00", "nine thirty A M to five P M"),
        ("Tue-Sun", "tuesday to sunday"),
        ("Sun hat", "sun hat"),
        ("Dec 24", "december twenty fourth"),
        ("2026-01-05", "january fifth twenty twenty six"),
        ("2019-2024 models", "twenty nineteen to twenty twenty four models"),
        ("in 2019 customers asked", "in twenty nineteen customers asked"),
        ("since 1998", "since nineteen ninety eight"),
        ("90s style", "nineties style"),
        ("ready in 90s", "ready in ninety seconds"),
        ("24/7", "twenty four seven"),
    ],
)
def test_times_and_dates_are_expanded(written, expected):
    assert spell_out(written) == expected


@pytest.mark.parametrize(
    ("written", "expected"),
    [
        ("RED MUG SET", "red mug set"),
        ("USB-C", "U S B C"),
        ("GaN charger", "gan charger"),
        ("IoT and PoE", "I O T and P O E"),
        ("IP68", "I P sixty eight"),
        ("A serum with vitamin A in it", "a serum with vitamin A in it"),
        ("TrailLite", "trail lite"),
        ("Crêpe™ w/ jam & tea", "crepe with jam and tea"),
        ("𝐁𝐨𝐥𝐝 isn’t loud", "bold isn't loud"),
        ("shop.example.com", "shop dot example dot com"),
        ("So soft 🧸✨ 柔软", "so soft"),
        ("Wait... really?! Yes — today", "wait. really? yes, today"),
    ],
)
def test_words_and_symbols_are_read_as_a_person_would(written, expected):
    assert spell_out(written) == expected


def test_pronunciation_replaces_its_phrase_in_any_letter_case():
    pronunciations = [Pronunciation(written="Hygge Nº2", spoken="HOO-guh two")]

    spoken = spell_out("Meet HYGGE Nº2's twin.", pronunciations)

    assert spoken == "meet hoo guh two's twin."


def test_pronunciation_without_a_speakable_word_is_ignored():
    assert spell_out("Meet Hygge", [Pronunciation(written="Hygge", spoken="✨")]) == "meet hygge"


def test_phrase_is_not_found_inside_a_longer_word():
    assert not contains_phrase("A smart lamp", "Art")


def test_text_of_only_emoji_and_non_latin_letters_is_not_speakable():
    assert not is_speakable("🔥 你好!")


@settings(derandomize=True, deadline=None, database=None, max_examples=150)
@given(st.text(max_size=40) | st.text("0123456789.,:/-$€%x kgSML'\"", max_size=40))
def test_any_text_gives_plain_words_in_written_order(text):
    words = normalize_text(text)

    indexes = [index for word in words for index in word.written_indexes]
    assert all(re.fullmatch(r"[A-Za-z][a-z']*", word.text) for word in words)
    assert indexes == sorted(indexes)
    assert all(index < len(text.split()) for index in indexes)
