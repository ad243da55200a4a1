"""Records of credits granted and spent."""

from django.db import models

from core.enums import JobKind, LedgerReason
from core.models.accounts import User
from core.models.base import BaseModel


class LedgerEntry(BaseModel):
    """One change of a balance. It copies what the history shows, so it outlives its project."""

    user = models.ForeignKey(User, models.CASCADE, related_name="ledger_entries")
    delta = models.IntegerField()
    reason = models.CharField(choices=LedgerReason)
    ref_id = models.CharField(null=True, help_text="The id of the project, job or purchase.")
    job_kind = models.CharField(
        choices=JobKind, null=True, help_text="The work that was charged or refunded."
    )
    item_count = models.PositiveSmallIntegerField(
        default=1, help_text="The number of ads or voice lines charged."
    )
    product_name = models.CharField(null=True)
    product_code = models.CharField(null=True, help_text="The store product bought or refunded.")

    class Meta:
        indexes = [models.Index(fields=["user", "-created_at"])]
        constraints = [
            models.UniqueConstraint(name="ledger_reference_unique", fields=["reason", "ref_id"]),
            models.UniqueConstraint(
                name="one_welcome_grant_per_user",
                fields=["user"],
                condition=models.Q(reason=LedgerReason.WELCOME),
            ),
        ]


class IdempotencyRecord(BaseModel):
    """A charging request that succeeded, by its `Idempotency-Key` header."""

    user = models.ForeignKey(User, models.CASCADE, related_name="idempotency_records")
    key = models.CharField(max_length=255)
    request_digest = models.CharField(max_length=64)
    resource_id = models.UUIDField()

    class Meta:
        indexes = [models.Index(fields=["created_at"])]
        constraints = [
            models.UniqueConstraint(name="idempotency_key_unique", fields=["user", "key"])
        ]
