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
