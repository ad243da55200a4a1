"""Writes the scripts of a project, all variants at once so that they differ."""

from django.conf import settings

from core.models import Ad, Job, Project
from core.serialization import dump_dataclass, load_dataclass
from core.services.leases import hold_lease
from core.services.locks import hold_advisory_lock
from engine.script.types import ModelServer, ProductDetails, Script, ScriptRequest
from engine.script.writer import write_scripts
from engine.timeline.planning.descriptions import describe_shots
from engine.timeline.planning.talking import get_talking_duration_ms
from engine.timeline.planning.types import PlanRequest

USED_HOOK_MAX_COUNT = 100


def get_or_write_script(job: Job, plan_request: PlanRequest) -> Script:
    """The first job of a project writes every script while the others wait."""
    project = job.ad.project
    # Locking the product also lets simultaneous projects avoid each other's hooks.
    with hold_advisory_lock(f"scripts:{project.product_id}"):
        if project.ads.filter(script__isnull=True).exists():
            scripts = write_scripts(_build_request(project, plan_request), _get_model_server())
            with hold_lease(job):
                for ad, script in zip(project.ads.all(), scripts, strict=True):
                    ad.save_fields(
                        script=dump_dataclass(script), angle=script.angle, hook=script.hook
                    )
    with hold_lease(job):
        return load_dataclass(Script, project.ads.get(id=job.ad_id).script)


def _build_request(project: Project, plan_request: PlanRequest) -> ScriptRequest:
    earlier_ads = Ad.objects.filter(project__product_id=project.product_id).exclude(hook="")
    used_hooks = earlier_ads.order_by("-created_at").values_list("hook", flat=True)
    return ScriptRequest(
        product=load_dataclass(ProductDetails, project.product_details),
        variant_count=project.variant_count,
        target_length_sec=project.target_length_sec,
        talking_duration_ms=get_talking_duration_ms(plan_request.clips, project.target_length_sec),
        used_hooks=tuple(used_hooks[:USED_HOOK_MAX_COUNT]),
        shot_descriptions=describe_shots(plan_request.clips),
        seed=plan_request.seed,
    )


def _get_model_server() -> ModelServer | None:
    if not settings.SCRIPT_MODEL_URL:
        return None
    return ModelServer(
        settings.SCRIPT_MODEL_URL, settings.SCRIPT_MODEL_NAME, settings.SCRIPT_MODEL_API_KEY
    )
