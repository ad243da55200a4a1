"""Finds the takes of an ad by text and voice."""

from collections.abc import Collection
from uuid import UUID

from django.db.models import Exists, OuterRef

from core.enums import ACTIVE_JOB_STATES
from core.models import Ad, Product, Take, Voice, VoiceLine
from engine.speech.text.pronunciations import contains_phrase


def find_takes(ad: Ad, voice_id: UUID, texts: Collection[str]) -> dict[str, Take]:
    """Return one take per text, preferring the current pronunciation, then the take in use."""
    candidates = ad.takes.filter(voice_id=voice_id, text__in=texts).order_by(
        Exists(VoiceLine.objects.filter(take_id=OuterRef("id"))), "created_at"
    )
    product = ad.project.product
    # The sort is stable, and the last take of each text stays in the result.
    ranked_takes = sorted(candidates, key=lambda take: has_current_pronunciation(take, product))
    return {take.text: take for take in ranked_takes}


def find_pronunciations(product: Product, text: str) -> dict[str, str]:
    return {
        written: spoken
        for written, spoken in product.pronunciations.items()
        if contains_phrase(text, written)
    }


def has_current_pronunciation(take: Take, product: Product) -> bool:
    """A take that says an earlier name of the product stays as it was spoken."""
    has_name = contains_phrase(take.text, product.display_name)
    return not has_name or take.pronunciations == product.pronunciations


def find_texts_to_speak(ad: Ad, voice: Voice, texts: Collection[str]) -> list[str]:
    """Return the distinct texts with no take, or with an outdated one that `voice` can replace."""
    spoken_texts = {
        text
        for text, take in find_takes(ad, voice.id, texts).items()
        if not voice.is_usable or has_current_pronunciation(take, ad.project.product)
    }
    return [text for text in dict.fromkeys(texts) if text not in spoken_texts]


def find_pending_texts(ad: Ad) -> set[str]:
    """Return the texts that active jobs are speaking in the ad's voice."""
    jobs = ad.jobs.filter(state__in=ACTIVE_JOB_STATES, voice_id=ad.voice_id)
    return {text for texts in jobs.values_list("texts", flat=True) for text in texts}


def find_unpaid_texts(ad: Ad, texts: Collection[str]) -> set[str]:
    return set(texts) - find_takes(ad, ad.voice_id, texts).keys() - find_pending_texts(ad)
