"""A batch of ads and the choices that it was created with."""

from django.db import models

from core import limits
from core.enums import TextStyleName
from core.models.accounts import User
from core.models.base import BaseModel
from core.models.clips import Clip
from core.models.products import Product
from core.models.voices import Voice


class Project(BaseModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="projects")
    product = models.ForeignKey(Product, models.RESTRICT, related_name="projects")
    voice = models.ForeignKey(Voice, models.RESTRICT, related_name="projects")
    # The product's text at the time of the charge, as `engine.script.types.ProductDetails`.
    product_details = models.JSONField()
    target_length_sec = models.PositiveSmallIntegerField()
    variant_count = models.PositiveSmallIntegerField()
    include_subtitles = models.BooleanField(default=True)
    subtitle_style = models.CharField(choices=TextStyleName, default=TextStyleName.POP)
    credits_charged = models.PositiveIntegerField()

    class Meta:
        indexes = [models.Index(fields=["user", "-created_at"])]
        constraints = [
            models.CheckConstraint(
                name="project_variant_count",
                condition=models.Q(variant_count__range=(1, limits.VARIANT_MAX_COUNT)),
            ),
            models.CheckConstraint(
                name="project_target_length",
                condition=models.Q(target_length_sec__in=limits.TARGET_LENGTHS_SEC),
            ),
        ]

    @property
    def credits_per_ad(self) -> int:
        return self.credits_charged // self.variant_count


class ProjectClip(BaseModel):
    """A clip as selected for a project. `out_ms` is exclusive."""

    project = models.ForeignKey(Project, models.CASCADE, related_name="clips")
    clip = models.ForeignKey(Clip, models.RESTRICT, related_name="selections")
    order = models.PositiveSmallIntegerField()
    in_ms = models.PositiveIntegerField()
    out_ms = models.PositiveIntegerField()
    keep_original_sound = models.BooleanField(default=False)
    is_talking = models.BooleanField(default=False)
    follow_product = models.BooleanField(default=False)

    class Meta:
        ordering = ["order"]
        constraints = [
            models.UniqueConstraint(name="project_clip_unique", fields=["project", "clip"]),
            models.CheckConstraint(
                name="project_clip_range", condition=models.Q(in_ms__lt=models.F("out_ms"))
            ),
        ]
