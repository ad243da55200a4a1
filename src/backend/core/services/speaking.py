"""Worker side of speech: synthesizes and stores takes."""

from collections.abc import Callable
from uuid import uuid4

from core.models import Ad, Job, Take
from core.serialization import dump_dataclass
from core.services import deletions, jobs, takes, voice_lines, voices
from core.services.leases import Heartbeat, hold_lease
from core.services.voice_synthesis import create_synthesizer
from core.storage.backends import get_storage
from core.storage.keys import get_ad_prefix
from core.storage.scratch import create_scratch_directory
from engine.speech.types import TAKE_FILE_SUFFIX, Pronunciation


def speak_lines(job: Job, heartbeat: Heartbeat) -> None:
    """Run a re-voice, a voice change or a pronunciation update."""
    get_or_create_takes(job, job.texts, lambda _: heartbeat.record_progress())
    with hold_lease(job):
        jobs.end_job(job)
        voice_lines.refresh_voice_lines(Ad.objects.get(id=job.ad_id))


def get_or_create_takes(
    job: Job, texts: list[str], on_progress: Callable[[float], None]
) -> dict[str, Take]:
    """Return a take in the job's voice for each text. New takes are saved all or none."""
    on_progress(0)
    missing_texts = takes.find_texts_to_speak(job.ad, job.voice, texts)
    if missing_texts:
        voices.check_voice_is_usable(job.voice)
        prefix = f"{get_ad_prefix(job.user_id, job.ad_id)}/takes/{job.lease_id}"
        deletions.schedule_deletion(prefix, deletions.UNCOMMITTED_FILE_LIFETIME)
        new_takes = _synthesize_takes(job, missing_texts, prefix, on_progress)
        with hold_lease(job):
            deletions.cancel_deletion(prefix)
            Take.objects.bulk_create(new_takes)
    return takes.find_takes(job.ad, job.voice_id, texts)


def _synthesize_takes(
    job: Job, texts: list[str], prefix: str, on_progress: Callable[[float], None]
) -> list[Take]:
    product = job.ad.project.product
    pronunciations = [Pronunciation(*rule) for rule in product.pronunciations.items()]
    synthesize_take = create_synthesizer(job.voice, pronunciations)
    new_takes: list[Take] = []
    with create_scratch_directory() as directory:
        for text in texts:
            take_id = uuid4()
            path = directory / f"{take_id}{TAKE_FILE_SUFFIX}"
            speech = synthesize_take(text, path)
            audio_key = f"{prefix}/{path.name}"
            get_storage().upload_file(path, audio_key)
            new_takes.append(
                Take(
                    id=take_id,
                    ad=job.ad,
                    voice=job.voice,
                    text=text,
                    pronunciations=takes.find_pronunciations(product, text),
                    audio_key=audio_key,
                    duration_ms=speech.duration_ms,
                    words=[dump_dataclass(word) for word in speech.words],
                    waveform=speech.waveform,
                )
            )
            on_progress(len(new_takes) / len(texts))
    return new_takes
