"""Choices shared by the models and the API schema."""

from django.db.models import TextChoices


class SubscriptionTier(TextChoices):
    NONE = "none"
    MONTHLY = "monthly"


class ProductField(TextChoices):
    NAME = "name"
    DESCRIPTION = "description"
    KEY_POINTS = "key_points"
    PRICE_TEXT = "price_text"


class UploadKind(TextChoices):
    CLIP = "clip"
    VOICE_SAMPLE = "voice_sample"
    PRODUCT_IMAGE = "product_image"


class ClipSource(TextChoices):
    RECORDED = "recorded"
    IMPORTED = "imported"


class IngestState(TextChoices):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class VoiceKind(TextChoices):
    STUDIO = "studio"
    CLONE = "clone"


class VoiceEngine(TextChoices):
    BUILT_IN = "built_in"
    SERVER = "server"


class VoiceStatus(TextChoices):
    RECORDING = "recording"
    PROCESSING = "processing"
    READY = "ready"
    FAILED = "failed"


class AdState(TextChoices):
    QUEUED = "queued"
    SCRIPTING = "scripting"
    VOICING = "voicing"
    RENDERING = "rendering"
    READY = "ready"
    FAILED = "failed"


class MotionPreset(TextChoices):
    NONE = "none"
    SLOW_ZOOM_IN = "slowZoomIn"
    ZOOM_OUT = "zoomOut"
    PAN = "pan"


class OverlayPosition(TextChoices):
    TOP = "top"
    MIDDLE = "middle"
    BOTTOM = "bottom"


class TextStyleName(TextChoices):
    POP = "pop"
    LABEL = "label"
    CLEAN = "clean"


class LineRole(TextChoices):
    HOOK = "hook"
    BODY = "body"
    CALL_TO_ACTION = "call_to_action"


class VoiceLineState(TextChoices):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"
    UNVOICED = "unvoiced"


class JobKind(TextChoices):
    GENERATE = "generate"
    RENDER = "render"
    REVOICE = "revoice"
    VOICE_CHANGE = "voice_change"
    PRONUNCIATION = "pronunciation"
    CAPTION = "caption"


class JobState(TextChoices):
    QUEUED = "queued"
    RUNNING = "running"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class Queue(TextChoices):
    """Celery queues. docs/deployment.md says which workers serve them."""

    INTERACTIVE = "interactive"
    DEFAULT = "default"
    INGEST = "ingest"
    RENDER = "render"
    BACKGROUND = "background"


class LedgerReason(TextChoices):
    WELCOME = "welcome"
    PURCHASE = "purchase"
    SUBSCRIPTION = "subscription"
    GENERATE = "generate"
    REVOICE = "revoice"
    CAPTION = "caption"
    REFUND = "refund"


UNFINISHED_AD_STATES = (AdState.QUEUED, AdState.SCRIPTING, AdState.VOICING, AdState.RENDERING)
ACTIVE_JOB_STATES = (JobState.QUEUED, JobState.RUNNING)
VIDEO_JOB_KINDS = (JobKind.GENERATE, JobKind.RENDER)
# A line whose re-voice failed has its previous text and take again.
SPOKEN_LINE_STATES = (VoiceLineState.READY, VoiceLineState.FAILED)
