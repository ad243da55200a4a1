"""The task that runs jobs."""

from core.services import job_runner
from hookline.celery import app


@app.task
def run_next_job(queue: str) -> None:
    job_runner.run_next_job(queue)
