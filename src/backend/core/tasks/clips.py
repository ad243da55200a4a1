"""Tasks for a new clip."""

from core.services import ingest
from hookline.celery import app


@app.task
def ingest_next_clip() -> None:
    ingest.ingest_next_clip()


@app.task
def create_next_preview() -> None:
    ingest.create_next_preview()
