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
