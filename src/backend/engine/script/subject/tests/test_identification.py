import pytest

from engine.script.data.phrases import CATEGORIES
from engine.script.facts.extraction import extract_product_facts
from engine.script.types import ProductDetails


def build_subject(name, **fields):
    return extract_product_facts(ProductDetails(name, **fields)).subject


@pytest.mark.parametrize(
    ("name", "description", "expected_category"),
    [
        ("Oak coffee table", "", "decor"),
        ("Dog sweater", "", "pets"),
        ("Dog mug", "", "drinkware"),
        ("Dog mom sweater", "", "other_goods"),
        ("Boys linen shirt", "", "other_goods"),
        ("Silver ring", "", "jewelry"),
        ("Teething ring", "", "other_goods"),
        ("Stand for guitar", "", "other_goods"),
        ("Dog walking", "", "services"),
        ("Meal Planner | Instant Download", "", "digital"),
        ("Ridge 2", "A two-person kayak.", "outdoors"),
        ("Night Market: A Card Game", "", "hobbies"),
    ],
)
def test_category_follows_the_head_noun(name, description, expected_category):
    assert build_subject(name, description=description).category is CATEGORIES[expected_category]


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Desk lamp", "our desk lamp"),
        ("Nova Lamp", "our Nova Lamp"),
        ("Forest Green wool picnic blanket", "our Forest Green wool picnic blanket"),
        ("Party Magician", "our Party Magician"),
        ("Boiler repair", "our boiler repair service"),
        ("Milk & Honey", "Milk & Honey"),
        ("Drain Doctors", "Drain Doctors"),
        ("Rosa's Salsa", "Rosa's Salsa"),
    ],
)
def test_spoken_name_has_the_right_determiner(name, expected):
    assert build_subject(name).spoken_name == expected


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Wool socks", True),
        ("Kale crisps", True),
        ("Summer dress", False),
        ("Glass lens", False),
        ("Bed for cats", False),
    ],
)
def test_grammatical_number_follows_the_head_noun(name, expected):
    assert build_subject(name).is_plural is expected


@pytest.mark.parametrize(
    ("name", "fields", "expected_kind"),
    [
        ("Zorvik", {"key_points": ("Solid brass",)}, "goods"),
        ("Zorvik", {}, "unknown"),
        ("Zorvik", {"description": "We polish the brass."}, "unknown"),
        ("Party Speaker", {"price_text": "$40 per day"}, "unknown"),
        ("Foot Spa", {"key_points": ("500W",)}, "unknown"),
    ],
)
def test_kind_needs_uncontradicted_evidence(name, fields, expected_kind):
    assert build_subject(name, **fields).category.kind == expected_kind


def test_opening_verb_of_the_description_is_not_the_product_noun():
    assert build_subject("Nova", description="Massage into damp skin.").noun is None


def test_edited_short_name_replaces_the_derived_one():
    assert build_subject("Dimmable LED Desk Lamp", short_name="Nova").spoken_name == "Nova"
