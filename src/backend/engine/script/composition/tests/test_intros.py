from random import Random

from engine.script.composition.draft import Draft
from engine.script.composition.hooks import Hook
from engine.script.composition.intros import write_intro
from engine.script.composition.picker import PhrasePicker
from engine.script.facts.extraction import extract_product_facts
from engine.script.tests.builders import write_texts_containing
from engine.script.types import ProductDetails, ScriptRequest
from engine.script.writer import write_scripts


def test_intro_does_not_repeat_the_noun_phrase_of_the_hook():
    product = ProductDetails("Harbor Blend", description="A dark roast with notes of toffee.")

    scripts = [
        script
        for seed in range(4)
        for script in write_scripts(ScriptRequest(product, 5, 30, seed=seed))
        if "dark roast" in script.lines[0].text
    ]

    assert {"dark roast" in script.lines[1].text for script in scripts} == {False}


def test_intro_keeps_a_definition_that_is_only_part_of_a_word_in_the_hook():
    product_facts = extract_product_facts(ProductDetails("Nova", description="A pen with a clip."))
    draft = Draft("first_look", product_facts, PhrasePicker(Random(0)), budget_ms=15_000)

    intro = write_intro(draft, Hook("How did this happen?", specificity=0))

    assert intro.line.text.endswith("Nova, a pen.")


def test_intro_does_not_repeat_the_noun_of_the_name():
    texts = write_texts_containing(
        ProductDetails("Nova Lamp", description="A brass lamp."), "brass"
    )

    assert set(texts) == {"It's a brass lamp."}
