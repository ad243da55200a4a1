"""How a script refers to the product: its name, noun, grammatical number and category."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from string import Template

from engine.script.data.phrases import ANGLES_BY_KIND, OTHER_GOODS_CATEGORY, AnglePhrases, Category
from engine.script.text.words import capitalize_sentences
from engine.script.types import Angle

# "(it|they)"
NUMBER_CHOICE_PATTERN = re.compile(r"\(([^()|]*)\|([^()|]*)\)")


@dataclass(frozen=True)
class Subject:
    short_name: str
    # The name inside a sentence: "Halo" or "our desk lamp".
    spoken_name: str
    noun: str | None
    is_plural: bool
    category: Category

    @property
    def angles(self) -> dict[Angle, AnglePhrases]:
        return ANGLES_BY_KIND[self.category.kind]

    @property
    def is_goods(self) -> bool:
        return self.category.kind == "goods"

    def filter_templates(self, templates: Iterable[str]) -> list[str]:
        """Return the templates that suit the product. Only goods are called "it" or "these"."""
        return [
            template
            for template in templates
            if self.is_goods or not ("|" in template or "$this_product" in template)
        ]

    def fill_clause(self, template: str, **values: str) -> str:
        """Fill a template from `data/`. `values` are inserted literally."""
        text = NUMBER_CHOICE_PATTERN.sub(r"\2" if self.is_plural else r"\1", template)
        # Without its modifier, a noun such as "holder" or "set" says too little.
        noun = None if self.category is OTHER_GOODS_CATEGORY else self.noun
        if self.is_plural:
            this_product = f"these {noun}" if noun else "these"
        else:
            this_product = f"this {noun or 'one'}"
        return Template(text).substitute(values, name=self.spoken_name, this_product=this_product)

    def fill_sentence(self, template: str, **values: str) -> str:
        return capitalize_sentences(self.fill_clause(template, **values))
