"""Keeps a clause such as "we fire them for you" with the one that it refers to."""

from collections.abc import Sequence

from engine.script.data.patterns import PATTERNS
from engine.script.facts.filters import MAX_CLAUSE_LENGTH
from engine.script.subject.types import Subject
from engine.script.text.casing import normalize_case
from engine.script.text.words import capitalize_sentences, contains_words


def group_clauses(clauses: Sequence[str], subject: Subject) -> list[tuple[str, str]]:
    """Return each independent clause, and the sentences that refer to it as one text.

    An empty clause stands for dropped text, and whatever refers to it is dropped too.
    """
    groups: list[list[str]] = []
    for clause in clauses:
        if not (groups and _refers_to_clause(clause, groups[-1][0], subject)):
            groups.append([clause])
        elif len(" ".join([*groups[-1], clause])) <= MAX_CLAUSE_LENGTH:
            text = normalize_case(clause, subject.short_name)
            groups[-1].append(f"{capitalize_sentences(text)}.")
        else:
            groups.append([""])
    return [(clause, " ".join(sentences)) for clause, *sentences in groups if clause]


def _refers_to_clause(clause: str, previous_clause: str, subject: Subject) -> bool:
    names_product = contains_words(previous_clause, subject.noun or subject.short_name)
    may_mean_part = bool(PATTERNS.part_mention.search(previous_clause)) and not names_product
    if PATTERNS.dependent.search(clause):
        return True
    if PATTERNS.singular_pronoun.search(clause):
        return subject.is_plural or may_mean_part
    return bool(PATTERNS.plural_pronoun.search(clause)) and (may_mean_part or not subject.is_plural)
