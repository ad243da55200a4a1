"""Facts: the only source of a script's claims."""

from dataclasses import dataclass, field

from engine.script.data.lexicon import LEXICON
from engine.script.data.patterns import PATTERNS
from engine.script.data.phrases import TOPICS, Topic
from engine.script.subject.types import Subject
from engine.script.text import grammar
from engine.script.text.forms import Form, is_measurement
from engine.script.text.words import split_words
from engine.script.types import ShotIntent, SourceField

MAX_SHORT_PHRASE_WORD_COUNT = 6
STATIVE_VERBS = ("is", "has", "comes", "includes", "contains", "features", "weighs", "measures")


@dataclass(frozen=True)
class Fact:
    """One statement, cased for the middle of a sentence. A verb phrase is in the singular."""

    text: str
    form: Form
    source_field: SourceField
    topic: Topic | None = field(default=None, compare=False)
    # True for an opening statement of the description that says what the product is or does.
    is_summary: bool = False
    # The seller's next sentences, where they refer to this one: "They lift off for washing."
    continuation: str = ""

    @property
    def is_definition(self) -> bool:
        return self.form == "identity"

    @property
    def is_caveat(self) -> bool:
        return bool(PATTERNS.caveat.search(self.text))

    @property
    def is_offer(self) -> bool:
        return self.topic is TOPICS["offer"] and not self.is_caveat

    @property
    def is_action(self) -> bool:
        """True for "folds flat", and False for "has a lid" or "comes in red"."""
        return self.form == "verb" and self.text.split()[0] not in STATIVE_VERBS

    @property
    def is_minor_detail(self) -> bool:
        is_listed = bool(PATTERNS.minor_detail.search(self.text))
        return is_listed or is_measurement(split_words(self.text))

    @property
    def is_short_phrase(self) -> bool:
        """True for a fact that can be asked as it stands, as in "Deep pockets? Check."."""
        words = self.text.split()
        is_phrase = self.form in ("adjective", "noun", "fragment") or (
            self.form == "verb" and words[0] not in LEXICON.auxiliaries
        )
        is_short = len(words) <= MAX_SHORT_PHRASE_WORD_COUNT
        return is_phrase and is_short and not self.is_caveat and " or " not in self.text

    @property
    def shot_intent(self) -> ShotIntent:
        if self.topic:
            return self.topic.shot_intent
        return "use" if self.form in ("verb", "sentence", "standalone") else "detail"

    def get_agreeing_text(self, subject: Subject) -> str:
        """Return the text with a verb that agrees with `subject`."""
        is_plural_verb = self.form == "verb" and subject.is_plural and subject.is_goods
        return grammar.pluralize_verb(self.text) if is_plural_verb else self.text


@dataclass(frozen=True)
class ProductFacts:
    subject: Subject
    facts: tuple[Fact, ...]
    price_text: str | None
    # The fields as the seller wrote them.
    source_text: str

    @property
    def selling_points(self) -> list[Fact]:
        return [fact for fact in self.facts if not (fact.is_caveat or fact.is_offer)]
