import pytest

from core.enums import JobKind
from core.factories import ClonedVoiceFactory
from core.services import jobs, uploads


@pytest.fixture
def resource_ids(user, ad):
    """The id of one resource of `user` for each path parameter."""
    resources = {
        "ad_id": ad,
        "clip_id": user.clips.get(),
        "job_id": jobs.create_job(ad, JobKind.CAPTION),
        "product_id": ad.project.product,
        "project_id": ad.project,
        "upload_id": uploads.create_upload(user, "clip", 1000),
        "voice_id": ClonedVoiceFactory(user=user),
    }
    return {name: str(resource.id) for name, resource in resources.items()}
