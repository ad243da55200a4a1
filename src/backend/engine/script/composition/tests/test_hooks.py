import re
from dataclasses import replace

from engine.script.tests.builders import LAMP, write_lines, write_texts_containing
from engine.script.types import ProductDetails, ScriptRequest
from engine.script.writer import write_scripts


def test_second_batch_avoids_the_used_hooks():
    request = ScriptRequest(LAMP, 5, 15)
    used_hooks = tuple(script.hook for script in write_scripts(request))

    scripts = write_scripts(replace(request, used_hooks=used_hooks))

    assert {script.hook for script in scripts}.isdisjoint(used_hooks)


def test_negated_fact_prompts_no_hook_about_its_topic():
    assert write_texts_containing(LAMP, "splash") == []


def test_one_fact_opens_only_one_script_of_a_batch():
    product = ProductDetails("Nova Mug", key_points=("Dishwasher safe",))

    hooks = [line.text for line in write_lines(product) if line.role == "hook"]

    assert len([hook for hook in hooks if re.search("dishwasher|washing up|sink", hook)]) == 1
