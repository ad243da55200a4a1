"""The writer's phrases: `angles/`, `categories/`, `frames.yaml` and `topics.yaml`.

A phrase is a template. `(it|they)` picks the singular or the plural by the product's number,
`$name` is its name with an article, and `$this_product` is "this mug", "these socks" or "this
one". No phrase may claim anything about a product or describe a shot: claims come from facts only.
"""

from typing import Literal

from pydantic import TypeAdapter

from engine.script.data.files import DATA_DIRECTORY, DataModel, WordSet, read_data_file
from engine.script.data.patterns import Pattern
from engine.script.types import Angle, ShotIntent

Phrases = tuple[str, ...]
ProductKind = Literal["goods", "service", "unknown"]


class AnglePhrases(DataModel):
    """Phrases in script order. `opener` and `closer` enclose the facts, where there is time."""

    # Matches the facts that the angle is about. Written like an entry of `patterns.yaml`.
    focus: Pattern | None = None
    # A short ad says this many facts before it spends time on the price.
    min_fact_count: int = 2
    max_fact_count: int = 20
    hooks: Phrases
    # Hooks that state a fact, by its grammatical form.
    fact_hooks: dict[str, Phrases] = {}
    intros: Phrases
    opener: str = ""
    closer: str
    # True when no scene may come between the facts and `closer`.
    is_closer_about_facts: bool = False
    calls_to_action: Phrases
    end_card: str


class Category(DataModel):
    """A kind of product, with its own hooks and scenes."""

    kind: ProductKind = "goods"
    nouns: WordSet = frozenset()
    # Modifiers that outrank the noun: a dog sweater is a pet product.
    audiences: WordSet = frozenset()
    # True where such a modifier names a motif instead: a cat mug is no pet product.
    has_motifs: bool = False
    # Words that decide the category wherever they are in the title, such as "download".
    title_keywords: WordSet = frozenset()
    # True for products that do something that an ad can demonstrate.
    has_mechanism: bool = False
    # Angles that suit the category badly, and are used only when the others have run out.
    fallback_angles: WordSet = frozenset()
    hashtags: WordSet = frozenset()
    hooks: dict[Angle, Phrases] = {}
    # Each pictures life with the product, and makes sense without the others.
    scenes: Phrases = ()


class Topic(DataModel):
    """What a fact is about. The fact answers `questions` and `hooks`; `reactions` follow it."""

    # A lower-case fact that `pattern` matches.
    example: str
    pattern: str
    # False for a topic that services have too.
    is_goods_only: bool = True
    # The categories in which the pattern has this meaning, if not all: sheets have "pockets" too.
    categories: WordSet = frozenset()
    shot_intent: ShotIntent
    hooks: dict[Angle, Phrases] = {}
    questions: Phrases
    reactions: Phrases = ()


class Frames(DataModel):
    """Sentences that carry a fact or a price. `frames.yaml` describes each group."""

    clauses: dict[str, Phrases]
    questions: dict[str, Phrases]
    first_questions: Phrases
    next_questions: Phrases
    short_intros: Phrases
    links: dict[str, Phrases]
    caveats: Phrases
    counts: Phrases
    checks: Phrases
    prices: dict[str, Phrases]
    caption: dict[str, Phrases]


def _read_angles(file_name: str) -> dict[Angle, AnglePhrases]:
    """Read a file of `data/angles`. A field that it leaves out comes from `general.yaml`."""
    general_angles = read_data_file("angles/general.yaml")
    angles = {
        angle: general_angles.get(angle, {}) | fields
        for angle, fields in read_data_file(f"angles/{file_name}").items()
    }
    return TypeAdapter(dict[Angle, AnglePhrases]).validate_python(angles)


ANGLES_BY_KIND: dict[ProductKind, dict[Angle, AnglePhrases]] = {
    "goods": _read_angles("goods.yaml"),
    "service": _read_angles("services.yaml"),
    "unknown": _read_angles("general.yaml"),
}
FRAMES = Frames.model_validate(read_data_file("frames.yaml"))
TOPICS = TypeAdapter(dict[str, Topic]).validate_python(read_data_file("topics.yaml"))
CATEGORIES = {
    name: Category.model_validate(fields)
    for path in sorted(DATA_DIRECTORY.glob("categories/*.yaml"))
    for name, fields in read_data_file(path).items()
}
OTHER_GOODS_CATEGORY = CATEGORIES["other_goods"]
UNKNOWN_CATEGORY = Category.model_validate({"kind": "unknown", "fallback_angles": "treat_yourself"})
