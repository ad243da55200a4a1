"""The writer's phrase material from `data/`.

A phrase is a template. `(it|they)` picks the singular or the plural by the product's number,
`$name` is its name with an article, and `$this_product` is "this mug", "these socks" or "this
one". No phrase may claim anything about a product or describe a shot: claims come from facts only.
"""

from pydantic import TypeAdapter

from engine.script.data_files import DATA_DIRECTORY, DataModel, WordSet, read_data_file
from engine.script.types import Angle, ShotIntent

Phrases = tuple[str, ...]


class AnglePhrases(DataModel):
    """Phrases in script order. `openers` precede the facts; `closers` follow them, in order."""

    # Facts with this intent come first, and connecting lines ask for such shots.
    shot_intent: ShotIntent
    # A short ad says this many facts before it spends time on the price.
    min_fact_count: int = 2
    max_fact_count: int = 9
    hooks: Phrases
    intros: Phrases
    openers: Phrases = ()
    closers: Phrases
    calls_to_action: Phrases
    end_card: str


class Category(DataModel):
    """A kind of product, with its own hooks and claim-free `scenes` in chronological order."""

    nouns: WordSet = frozenset()
    # Nouns that suggest the category in a description, but not in a name ("a medium roast").
    related_nouns: WordSet = frozenset()
    # Modifiers that outrank the noun: a dog sweater is a pet product.
    audiences: WordSet = frozenset()
    # True where such a modifier names a motif instead: a cat mug is no pet product.
    has_motifs: bool = False
    # Words that decide the category wherever they are in the title, such as "download".
    title_keywords: WordSet = frozenset()
    # True for products that do something that an ad can demonstrate.
    has_mechanism: bool = False
    is_service: bool = False
    # Angles that suit the category badly, and are used only when the others have run out.
    fallback_angles: WordSet = frozenset()
    hashtags: WordSet = frozenset()
    hooks: dict[Angle, Phrases] = {}
    scenes: Phrases = ()


class Topic(DataModel):
    """What a fact is about. The fact answers `questions` and `hooks`; `reactions` follow it."""

    pattern: str
    shot_intent: ShotIntent
    questions: Phrases
    hooks: Phrases = ()
    reactions: Phrases = ()


class Frames(DataModel):
    clauses: dict[str, Phrases]
    questions: dict[str, Phrases]
    first_questions: Phrases
    next_questions: Phrases
    hooks: dict[str, Phrases]
    short_intros: Phrases
    links: Phrases
    additions: Phrases
    caveats: Phrases
    counts: Phrases
    checks: Phrases
    prices: dict[str, Phrases]
    caption: dict[str, Phrases]


_ANGLES_ADAPTER = TypeAdapter(dict[Angle, AnglePhrases])

GOODS_ANGLES = _ANGLES_ADAPTER.validate_python(read_data_file("angles.yaml"))
SERVICE_ANGLES = _ANGLES_ADAPTER.validate_python(read_data_file("service_angles.yaml"))
FRAMES = Frames.model_validate(read_data_file("frames.yaml"))
TOPICS = TypeAdapter(dict[str, Topic]).validate_python(read_data_file("topics.yaml"))
CATEGORIES = {
    name: Category.model_validate(fields)
    for path in sorted(DATA_DIRECTORY.glob("categories/*.yaml"))
    for name, fields in read_data_file(path).items()
}
DEFAULT_CATEGORY = Category.model_validate(
    {"has_mechanism": True, "fallback_angles": "gift, treat_yourself"}
)
