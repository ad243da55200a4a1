"""Finds the takes of an ad by text and voice."""

from collections.abc import Collection
from uuid import UUID

from core.enums import ACTIVE_JOB_STATES
from core.models import Ad, Product, Take, Voice
from engine.speech.text.pronunciations import contains_phrase


def find_takes(ad: Ad, voice_id: UUID, texts: Collection[str]) -> dict[str, Take]:
    """Return one take per text: the newest, preferring the product's current pronunciation."""
    candidates = ad.takes.filter(voice_id=voice_id, text__in=texts)
    ranked_takes = sorted(
        candidates, key=lambda take: (has_current_pronunciation(take, ad), take.created_at)
    )
    return {take.text: take for take in ranked_takes}


def find_pronunciations(product: Product, text: str) -> dict[str, str]:
    return {
        written: spoken
        for written, spoken in product.pronunciations.items()
        if contains_phrase(text, written)
    }


def has_current_pronunciation(take: Take, ad: Ad) -> bool:
    return take.pronunciations == find_pronunciations(ad.project.product, take.text)


def find_texts_to_speak(ad: Ad, voice: Voice, texts: Collection[str]) -> list[str]:
    """Return the distinct texts with no take, or with an outdated one that `voice` can replace."""
    takes = find_takes(ad, voice.id, texts)
    return [
        text
        for text in dict.fromkeys(texts)
        if text not in takes or (voice.is_usable and not has_current_pronunciation(takes[text], ad))
    ]


def find_pending_texts(ad: Ad) -> set[str]:
    """Return the texts that active jobs are speaking in the ad's voice."""
    jobs = ad.jobs.filter(state__in=ACTIVE_JOB_STATES, voice_id=ad.voice_id)
    return {text for texts in jobs.values_list("texts", flat=True) for text in texts}


def find_unpaid_texts(ad: Ad, texts: Collection[str]) -> set[str]:
    return set(texts) - find_takes(ad, ad.voice_id, texts).keys() - find_pending_texts(ad)
