"""Derives the name that an ad says aloud from a shop's search title."""

import textwrap

import regex

from engine.script.data.lexicon import LEXICON
from engine.script.data.patterns import PATTERNS
from engine.script.text.cleaning import clean_lines
from engine.script.text.frequency import RARE_WORD_FREQUENCY, get_word_frequency
from engine.script.text.language import NON_LATIN_LETTER_PATTERN
from engine.script.text.nouns import find_final_noun

MAX_SHORT_NAME_LENGTH = 40
MAX_WORD_COUNT = 4
MAX_LONG_WORD_COUNT = 6
LINKING_WORDS = frozenset({"&", "+", "and", "of"})
PARTICLES = (LEXICON.prepositions | LEXICON.determiners) - LINKING_WORDS

# "(Black)", "[2 Pack]"
BRACKETS_PATTERN = regex.compile(r"\([^)]*\)|\[[^\]]*\]|\{[^}]*\}")
# The design's name in: Oversized Hoodie "Sunday Club".
DESIGN_NAME_PATTERN = regex.compile(r'(?<=\w \w+) "[^"]+"$')
# The separators of "Mat - Thick, Blue", but not the comma of "1,000".
SEGMENT_END_PATTERN = regex.compile(r"\s[-–—/\\~]+\s|[,:;!?](?!\d)|[–—\\(){}\[\]]")
# After a single word, "by" is part of the name, as in "Paint by Numbers".
QUALIFIER_PATTERN = regex.compile(
    r"\s(?:with|w/|for|(?<!^\p{L}+ )by|fits|holds|works|compatible)\s.*", regex.IGNORECASE
)
# After a digit, a double quote means inches.
QUOTES_PATTERN = regex.compile(r'(?<!\d)"')
MODEL_NUMBER_PATTERN = regex.compile(r"(?=\S*\d)[\p{Lu}\d/-]{6,}|\d+[WV]|/")
MODIFIER_PATTERN = regex.compile(r"\d|(?:\w\w[^e]ed|\w{5}ive|\w{6}ic|\w{7}al|\w{5}[^m]ent|men's)$")
PLURAL_PATTERN = regex.compile(r"\p{L}{2,}[^\Wsiu\d]s")


def split_title(name: str) -> list[str]:
    """Split a title at its separators, and drop its bracketed parts."""
    return [
        QUOTES_PATTERN.sub("", segment).strip(" .")
        for line in clean_lines(name)
        for segment in SEGMENT_END_PATTERN.split(
            BRACKETS_PATTERN.sub(" ", DESIGN_NAME_PATTERN.sub("", line))
        )
    ]


def derive_short_name(name: str) -> str:
    """Return the few words of `name` that a person would call the product."""
    candidates = (" ".join(_shorten_segment(segment)) for segment in split_title(name))
    text = next((text for text in candidates if regex.search(r"\p{L}", text)), name)
    short_name = " ".join(_normalize_upper_case(word, text) for word in text.split())
    return next(iter(textwrap.wrap(short_name, MAX_SHORT_NAME_LENGTH)), "")


def _shorten_segment(segment: str) -> list[str]:
    words = segment.lower().split()
    # A title such as "The Art of Slow Living" has no part that can stand for the whole.
    is_phrase = {"the", "your", "my", "a"} & set(words) and len(segment) <= MAX_SHORT_NAME_LENGTH
    if _is_short(words) or is_phrase:
        return _drop_specifications(segment)
    return _cut_after_head_noun(QUALIFIER_PATTERN.sub("", segment).split())


def _is_short(words: list[str]) -> bool:
    return len(words) - words.count("&") <= MAX_WORD_COUNT


def _drop_specifications(segment: str) -> list[str]:
    """Drop sizes, model numbers and non-Latin words, unless no name would be left."""
    segment = PATTERNS.title_noise.sub("", segment)
    words = [
        word
        for word in PATTERNS.title_attribute.sub("", segment).split()
        if not MODEL_NUMBER_PATTERN.fullmatch(word) and not NON_LATIN_LETTER_PATTERN.search(word)
    ]
    is_name = len(words) > 1 or (words and len(segment.split()) > 2) or find_final_noun(words)
    return words if is_name else segment.split()


def _cut_after_head_noun(words: list[str]) -> list[str]:
    """Drop the keywords that follow the head noun of a search title.

    A late cut is only clumsy, whereas an early one names another product, so weak evidence
    selects the later cut.
    """
    lower_words = [word.lower() for word in words]
    head_names: list[tuple[int, list[str]]] = []
    boundary_names: list[tuple[int, list[str]]] = []
    for end_index, word in enumerate(lower_words[1:], start=2):
        name = _drop_modifiers(_drop_specifications(" ".join(words[:end_index])))
        next_word = "".join(lower_words[end_index:][:1])
        is_too_long = name[MAX_LONG_WORD_COUNT:] or len(" ".join(name)) > MAX_SHORT_NAME_LENGTH
        if is_too_long or _is_modifier(word) or next_word in LEXICON.adjective_endings:
            continue
        # A participle may belong to the word before it, as in "Vacuum Insulated".
        is_boundary = all(map(_is_modifier, lower_words[end_index:])) or (
            _is_modifier(next_word) and not next_word.endswith("ed")
        )
        # Past a boundary, an unlisted plural is a feature, as in "Stunt Kite 2 Lines".
        is_feature = boundary_names and word.endswith("s") and not find_final_noun([word])
        if _ends_in_head_noun(lower_words[:end_index]) and not is_feature:
            is_last_noun = not _ends_in_head_noun(lower_words[: end_index + 1])
            if is_boundary or (PLURAL_PATTERN.fullmatch(word) and is_last_noun):
                return name
            head_names.append((end_index, name))
        elif is_boundary and word not in LEXICON.materials | LINKING_WORDS:
            boundary_names.append((end_index, name))
        if len(boundary_names) > 1:
            break
    first_words = _drop_specifications(" ".join(words))[: MAX_WORD_COUNT - 1]
    return max(head_names[-1:] + boundary_names[:1], default=(0, first_words))[1]


def _ends_in_head_noun(words: list[str]) -> bool:
    """Return True for a listed noun, a plural, or a tool named after its verb, like "opener"."""
    word = words[-1]
    gerund_frequency = get_word_frequency(f"{word[:-2]}ing")
    is_derived = gerund_frequency > RARE_WORD_FREQUENCY or len(word) > 9
    is_tool = word.endswith(("er", "or")) and is_derived
    return bool(find_final_noun(words) or PLURAL_PATTERN.fullmatch(word) or is_tool)


def _is_modifier(word: str) -> bool:
    return not find_final_noun([word]) and bool(
        word in LEXICON.title_modifiers | LEXICON.adjectives | LEXICON.adjective_endings
        or word in PARTICLES | LEXICON.adverbs | LEXICON.unit_words | LEXICON.compound_starts
        or word.upper() in LEXICON.acronyms
        or PATTERNS.adjective_affix.search(word)
        or MODIFIER_PATTERN.search(word)
    )


def _drop_modifiers(words: list[str]) -> list[str]:
    """Drop whole modifiers from the left until the name is short. Any noun may be essential."""
    kept_words: list[str] = []
    while words[2:] and not _is_short(kept_words + words):
        word_count = _count_modifier_words(words[0].lower(), words[1].lower(), not kept_words)
        kept_words += [] if word_count else words[:1]
        words = words[word_count or 1 :]
    return kept_words + words


def _count_modifier_words(word: str, next_word: str, is_first: bool) -> int:
    """Return the length of the modifier that starts at `word`: 2 for "Non Slip", 0 for a noun."""
    starts_compound = word in LEXICON.compound_starts and not _ends_in_head_noun([next_word])
    if starts_compound or next_word in LEXICON.adjective_endings:
        return 2
    if is_first and next_word.endswith("ed") and _is_modifier(next_word):
        return 2
    # After a noun, a material or a participle completes it: "Cast Iron", "Fleece Lined".
    if is_first and word in LEXICON.materials | LINKING_WORDS:
        return 1
    return int(_is_modifier(word) and (is_first or not (word.endswith("ed") or word in PARTICLES)))


def _normalize_upper_case(word: str, name: str) -> str:
    if not word.isupper() or word in LEXICON.acronyms or regex.search(r"[\d.]", word):
        return word
    max_initialism_length = 3 if name.isupper() else 4
    min_word_frequency = 3.5 if len(word) > 2 else 5
    is_word = len(word) > max_initialism_length or get_word_frequency(word) > min_word_frequency
    return word.capitalize() if is_word else word
