"""Tasks for a new clip."""

from core.services import ingest
from hookline.celery import app


@app.task
def ingest_clip(clip_id: str) -> None:
    ingest.ingest_clip(clip_id)


@app.task
def create_preview(clip_id: str) -> None:
    ingest.create_preview(clip_id)


@app.task
def prefetch_mezzanine(clip_id: str) -> None:
    ingest.prefetch_mezzanine(clip_id)
