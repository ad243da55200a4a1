"""Tasks for clones and previews."""

from celery.signals import worker_ready

from core.enums import Queue
from core.services import voice_enrolment, voice_previews
from core.services.dispatch import enqueue_task
from hookline.celery import app


@app.task
def process_clone(voice_id: str) -> None:
    voice_enrolment.process_clone(voice_id)


@app.task
def delete_server_clones() -> None:
    voice_enrolment.delete_server_clones()


@app.task
def prepare_studio_voices() -> None:
    voice_previews.prepare_studio_voices()


@app.task(ignore_result=False)
def store_pronunciation_preview(user_id: str, voice_id: str, text: str) -> str:
    return voice_previews.store_pronunciation_preview(user_id, voice_id, text)


@worker_ready.connect
def enqueue_studio_voice_preparation(**kwargs: object) -> None:
    """Gives a new installation its previews without waiting for the scheduler."""
    enqueue_task(prepare_studio_voices.name, Queue.DEFAULT)
