"""Test factories."""

from uuid import uuid4

import factory
from factory.django import DjangoModelFactory

from core import models
from core.enums import AdState, ClipSource, IngestState, VoiceKind, VoiceStatus
from core.serialization import dump_dataclass
from core.storage.keys import get_ad_prefix, get_clip_prefix
from engine.footage.types import ClipAnalysis, ClipProbe, FrameSample


class UserFactory(DjangoModelFactory):
    class Meta:
        model = models.User

    email = factory.Sequence(lambda index: f"seller{index}@example.com")


class ProductFactory(DjangoModelFactory):
    class Meta:
        model = models.Product

    user = factory.SubFactory(UserFactory)
    name = "Trail Bottle"
    description = "A steel water bottle for long hikes."
    key_points = ["Keeps drinks cold for 24 hours", "Leakproof lid"]
    price_text = "$29"


class ClipFactory(DjangoModelFactory):
    """An ingested clip without files."""

    class Meta:
        model = models.Clip

    user = factory.SubFactory(UserFactory)
    product = factory.SubFactory(ProductFactory, user=factory.SelfAttribute("..user"))
    upload_id = factory.LazyFunction(uuid4)
    source = ClipSource.IMPORTED
    storage_key = factory.LazyAttribute(
        lambda clip: f"{get_clip_prefix(clip.user.id, clip.upload_id)}/original.mp4"
    )
    preview_key = factory.LazyAttribute(
        lambda clip: clip.storage_key if clip.ingest_state == IngestState.READY else None
    )
    size_bytes = 1000
    duration_ms = 20_000
    width = 1080
    height = 1920
    has_audio = True
    ingest_state = IngestState.READY
    probe = factory.LazyAttribute(
        lambda clip: dump_dataclass(
            ClipProbe(clip.duration_ms, clip.width, clip.height, clip.has_audio)
        )
    )
    analysis = factory.LazyAttribute(
        lambda clip: dump_dataclass(
            ClipAnalysis(tuple(map(FrameSample, range(0, clip.duration_ms, 500))))
        )
    )


class StudioVoiceFactory(DjangoModelFactory):
    class Meta:
        model = models.Voice
        django_get_or_create = ["engine_key"]

    kind = VoiceKind.STUDIO
    status = VoiceStatus.READY
    engine_key = "clara"
    name = factory.LazyAttribute(lambda voice: voice.engine_key.title())


class ClonedVoiceFactory(DjangoModelFactory):
    """A ready clone without files."""

    class Meta:
        model = models.Voice

    user = factory.SubFactory(UserFactory)
    kind = VoiceKind.CLONE
    status = VoiceStatus.READY
    engine_key = factory.LazyFunction(lambda: uuid4().hex)
    name = "My voice"


class ProjectFactory(DjangoModelFactory):
    class Meta:
        model = models.Project

    user = factory.SubFactory(UserFactory)
    product = factory.SubFactory(ProductFactory, user=factory.SelfAttribute("..user"))
    voice = factory.SubFactory(StudioVoiceFactory)
    product_details = factory.LazyAttribute(lambda project: dump_dataclass(project.product.details))
    target_length_sec = 15
    variant_count = 1
    credits_charged = 12


class AdFactory(DjangoModelFactory):
    """A ready ad without a timeline or files."""

    class Meta:
        model = models.Ad

    id = factory.LazyFunction(uuid4)
    project = factory.SubFactory(ProjectFactory)
    voice = factory.SelfAttribute("project.voice")
    index = 0
    state = AdState.READY
    progress_percent = 100
    angle = "close_up"
    timeline_version = 1
    rendered_timeline_version = 1
    render_version = 1
    output_key = factory.LazyAttribute(
        lambda ad: f"{get_ad_prefix(ad.project.user_id, ad.id)}/renders/first/video.mp4"
    )


class TakeFactory(DjangoModelFactory):
    class Meta:
        model = models.Take

    ad = factory.SubFactory(AdFactory)
    voice = factory.SelfAttribute("ad.voice")
    text = "Thirsty?"
    audio_key = factory.Sequence(lambda index: f"takes/{index}.wav")
    duration_ms = 1000
    words = factory.LazyAttribute(lambda take: [{"text": take.text, "start_ms": 0, "end_ms": 900}])
    waveform = [0.5] * 20
