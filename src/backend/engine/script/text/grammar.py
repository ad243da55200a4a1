"""Parts of speech and inflection of single lower-case words."""

import re
from functools import lru_cache

from lemminflect import getAllInflections, getAllLemmas

from engine.script.data.lexicon import FUNCTION_WORDS, LEXICON
from engine.script.data.patterns import PATTERNS
from engine.script.text.nouns import PLURAL_ENDING_PATTERN
from engine.script.text.words import split_words, strip_contraction
from engine.speech.text.normalizer import spell_out

IRREGULAR_PLURAL_VERBS = {"is": "are", "isn't": "aren't", "doesn't": "don't", "was": "were"}
# "oak", "hour" and "LED", but not "one" or "USB".
VOWEL_SOUND_PATTERN = re.compile(
    r"(?i:(?!one\b|eu|uni|us([eub]|\b)|uv|uk|upf|util|u\b)[aeiou]|hour|honest|heir)|[FHLMNRSX][A-Z]*\b"
)

# lemminflect loads its tables on first use without a lock, so load them under the import lock.
getAllLemmas("is")
getAllInflections("be")


@lru_cache(maxsize=4096)
def get_lemmas(word: str) -> dict[str, tuple[str, ...]]:
    """Return the lemmas of `word` by part of speech. A compound takes its last part's."""
    return dict(getAllLemmas(word) or getAllLemmas(word.rpartition("-")[2]))


def get_verb_lemma(word: str) -> str | None:
    if word.removesuffix("s") in LEXICON.product_verbs:
        return word.removesuffix("s")
    return next(iter(get_lemmas(word).get("VERB", ())), None)


def is_common_word(word: str) -> bool:
    """Return True for a word that is written in lower case inside a sentence."""
    return word not in LEXICON.proper_nouns and (
        strip_contraction(word) in FUNCTION_WORDS
        or word in FUNCTION_WORDS | LEXICON.materials | LEXICON.count_nouns | LEXICON.number_words
        or word in ("pre", "anti", "multi", "eco", "mid")
        or bool(get_lemmas(word) or get_verb_lemma(word))
        or is_adjective(word)
        or (word.endswith("ly") and len(word) > 7)
    )


def can_be_noun(word: str) -> bool:
    """Return True for nouns, and for unknown words, which are mostly nouns."""
    if word in FUNCTION_WORDS:
        return False
    return "NOUN" in get_lemmas(word) or not (get_lemmas(word) or is_adjective(word))


def can_be_adjective(word: str) -> bool:
    return is_adjective(word) or "ADJ" in get_lemmas(word)


def is_adjective(word: str) -> bool:
    """Return True for adjectives and participles that product text does not use as nouns."""
    if word in LEXICON.adjectives or word.rsplit("-", maxsplit=1)[-1] in LEXICON.adjective_endings:
        return True
    lemmas = get_lemmas(word)
    if PATTERNS.adjective_affix.search(word):
        return "ADJ" in lemmas or "NOUN" not in lemmas or "-" in word
    return "NOUN" not in lemmas and ("ADJ" in lemmas or is_participle(word))


def is_adverb(word: str) -> bool:
    lemmas = get_lemmas(word)
    is_derived = word.endswith("ly") and ("ADV" in lemmas or not lemmas) and "ADJ" not in lemmas
    return word in LEXICON.adverbs or is_derived


def is_participle(word: str) -> bool:
    lemma = get_verb_lemma(word)
    # The last part of "mon-sat" is a participle only by coincidence.
    if lemma is None or word.endswith("-sat"):
        return word.endswith("ed") and "NOUN" not in get_lemmas(word)
    inflections = getAllInflections(lemma, "VERB")
    return word.rsplit("-", maxsplit=1)[-1] in inflections.get("VBN", inflections.get("VBD", ()))


def is_plural_noun(word: str) -> bool:
    if word in FUNCTION_WORDS or not PLURAL_ENDING_PATTERN.search(word):
        return False
    # The dictionary gives "lens" the plural "lenses", but "jeans" no other form than itself.
    return getAllInflections(word, "NOUN").get("NNS", (word,))[0] == word


def is_base_verb(word: str) -> bool:
    return word not in FUNCTION_WORDS and "-" not in word and get_verb_lemma(word) == word


def is_third_person_verb(word: str) -> bool:
    return word.endswith("s") and "-" not in word and get_verb_lemma(word) not in (None, word)


def is_evident_verb(word: str) -> bool:
    """Return True for a verb that is no noun, or that product text mostly uses as a verb."""
    lemma = get_verb_lemma(word)
    return lemma in LEXICON.product_verbs or set(get_lemmas(word)) == {"VERB"}


def has_article(phrase: str) -> bool:
    return phrase.lower().startswith(("a ", "an "))


def add_indefinite_article(phrase: str) -> str:
    """Prefix "a" or "an" by the spoken form: "an 8 oz jar", "a USB cable"."""
    first_word = phrase.split(maxsplit=1)[0]
    spoken_word = spell_out(first_word) if first_word[0].isdigit() else first_word
    return f"{'an' if VOWEL_SOUND_PATTERN.match(spoken_word) else 'a'} {phrase}"


def pluralize_verb(verb_phrase: str) -> str:
    """Turn "never holds keys" into "never hold keys"."""
    verb = next(word for word in split_words(verb_phrase) if not is_adverb(word))
    lemma = get_verb_lemma(verb) if is_third_person_verb(verb) else None
    plural_verb = IRREGULAR_PLURAL_VERBS.get(verb) or lemma or verb
    return re.sub(rf"(?i)\b{re.escape(verb)}\b", plural_verb, verb_phrase, count=1)
