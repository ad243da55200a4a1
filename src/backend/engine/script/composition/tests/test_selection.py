from dataclasses import replace

import pytest

from engine.script.tests.builders import LAMP
from engine.script.types import ProductDetails, ScriptRequest
from engine.script.writer import write_scripts


def test_unsuitable_angle_is_not_used_while_others_remain():
    scripts = write_scripts(ScriptRequest(replace(LAMP, name="Nova Mop"), 5, 30))

    assert {script.angle for script in scripts}.isdisjoint({"gift", "treat_yourself"})


@pytest.mark.parametrize("name", ["Nova", "Nova Mop"])
def test_product_without_facts_gets_no_angle_that_announces_some(name):
    scripts = write_scripts(ScriptRequest(ProductDetails(name), 5, 30))

    angles = {script.angle for script in scripts}
    assert angles.isdisjoint({"three_reasons", "checklist", "questions", "value", "how_it_works"})


def test_caveat_is_never_the_only_fact_of_a_script():
    description = (
        "Blocks 99% of sunlight. Triple weave fabric helps keep rooms cooler in summer. "
        "Machine washable. Rod not included."
    )
    product = ProductDetails("Blackout Curtains", description=description, price_text="$27.98")

    scripts = write_scripts(ScriptRequest(product, 5, 15))

    for script in scripts:
        fact_texts = [line.text for line in script.lines if line.source_field == "description"]
        assert len(fact_texts) != 1 or "not included" not in fact_texts[0]
