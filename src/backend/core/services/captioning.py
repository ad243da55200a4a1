"""Worker side of an AI caption."""

from core.models import Job
from core.services import jobs
from core.services.leases import hold_lease
from engine.script.caption import write_caption


def generate_caption(job: Job) -> None:
    ad = job.ad
    caption = write_caption(ad.project.product.details, ad.hook, ad.caption, job.id.int)
    with hold_lease(job):
        ad.save_fields(caption=caption)
        jobs.end_job(job)
