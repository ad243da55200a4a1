"""Database models, one module per topic."""

from core.models.accounts import (
    DeviceSession,
    RetainedHash,
    ScheduledTokenRevocation,
    SignInCode,
    User,
)
from core.models.ads import Ad, Segment, Take, VoiceLine
from core.models.clips import Clip
from core.models.credits import IdempotencyRecord, LedgerEntry
from core.models.files import ScheduledDeletion, Upload
from core.models.jobs import Job, QueueTurn
from core.models.products import Product
from core.models.projects import Project, ProjectClip
from core.models.purchases import Purchase
from core.models.voices import ScheduledCloneDeletion, Voice

__all__ = [
    "Ad",
    "Clip",
    "DeviceSession",
    "IdempotencyRecord",
    "Job",
    "LedgerEntry",
    "Product",
    "Project",
    "ProjectClip",
    "Purchase",
    "QueueTurn",
    "RetainedHash",
    "ScheduledCloneDeletion",
    "ScheduledDeletion",
    "ScheduledTokenRevocation",
    "Segment",
    "SignInCode",
    "Take",
    "Upload",
    "User",
    "Voice",
    "VoiceLine",
]
