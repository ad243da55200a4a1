"""Requests for new speech on an existing ad. Each text is charged once per voice."""

from collections import defaultdict
from typing import Any
from uuid import UUID

from core import prices
from core.enums import SPOKEN_LINE_STATES, JobKind, JobState, LedgerReason, VoiceLineState
from core.errors import ServiceError
from core.models import Ad, Job, Product, Take, User
from core.services import ads, jobs, takes, voice_lines, voices
from core.services.locks import lock_user
from engine.speech.text.normalizer import is_speakable


def revoice_line(user: User, ad_id: UUID, voice_line_id: UUID, text: str) -> Job:
    with lock_user(user.id):
        ad = ads.get_editable_ad(user, ad_id)
        ad.voice_lines.get(id=voice_line_id).save_fields(text=text, state=VoiceLineState.UNVOICED)
        return create_speech_job(ad, JobKind.REVOICE, [text])


def change_voice(user: User, ad_id: UUID, voice_id: UUID) -> Job:
    with lock_user(user.id):
        ad = ads.get_editable_ad(user, ad_id)
        ad.save_fields(voice=voices.get_voice_including_deleted(user, voice_id))
        texts = list(ad.voice_lines.values_list("text", flat=True))
        return create_speech_job(ad, JobKind.VOICE_CHANGE, texts)


def update_pronunciations(product: Product) -> None:
    """Re-voice, free of charge, the spoken lines that a changed `spoken_name` affects."""
    spoken_takes = Take.objects.filter(
        ad__project__product=product, voice_lines__state__in=SPOKEN_LINE_STATES
    ).only("ad_id", "text", "pronunciations")
    texts_by_ad_id = defaultdict(list)
    for take in spoken_takes:
        if not takes.has_current_pronunciation(take, product):
            texts_by_ad_id[take.ad_id].append(take.text)
    # An ad with a deleted clip cannot be rendered, so a new take would block its export.
    renderable_ads = Ad.objects.exclude(segments__clip__deleted_at__isnull=False)
    for ad in renderable_ads.filter(id__in=texts_by_ad_id).select_related("project"):
        texts = texts_by_ad_id[ad.id]
        # A job reads the spelling when it starts, so a queued one covers this change too.
        queued_jobs = ad.jobs.filter(kind=JobKind.PRONUNCIATION, state=JobState.QUEUED)
        if not queued_jobs.filter(voice_id=ad.voice_id, texts__contains=texts).exists():
            jobs.create_job(ad, JobKind.PRONUNCIATION, texts=texts)


def create_speech_job(ad: Ad, kind: JobKind, texts: list[str], **values: Any) -> Job:
    """Create a job that speaks `texts` in the ad's voice, and charge for the new ones."""
    unpaid_texts = takes.find_unpaid_texts(ad, texts)
    if unpaid_texts:
        voices.check_voice_is_usable(ad.voice)
    for text in unpaid_texts:
        if not is_speakable(text):
            raise ServiceError("nothing_to_say", f"The text {text!r} has no word to speak.")

    has_work = kind == JobKind.RENDER or takes.find_texts_to_speak(ad, ad.voice, texts)
    state = JobState.QUEUED if has_work else JobState.SUCCEEDED
    job = jobs.create_job(ad, kind, texts=texts, state=state, **values)
    jobs.charge_job(job, LedgerReason.REVOICE, prices.REVOICE_CREDITS, len(unpaid_texts))
    voice_lines.refresh_voice_lines(ad)
    return job
