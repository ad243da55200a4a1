"""Users and their credentials."""

from dataclasses import dataclass
from datetime import datetime
from functools import cached_property

from django.db import models
from django.utils import timezone

from core.enums import SubscriptionTier
from core.models.base import BaseModel


@dataclass(frozen=True)
class SubscriptionStatus:
    tier: SubscriptionTier = SubscriptionTier.NONE
    expires_at: datetime | None = None
    will_renew: bool = False


class User(BaseModel):
    email = models.EmailField(unique=True)
    apple_subject = models.CharField(max_length=255, null=True, unique=True)
    # Kept so that account deletion can revoke it.
    apple_refresh_token = models.TextField(null=True)
    # Only `core.services.credits` writes this. The column has a CHECK (>= 0) constraint.
    credit_balance = models.PositiveIntegerField(default=0)
    welcome_granted = models.BooleanField(default=False)

    # Read by Django REST framework's permissions and throttles.
    is_authenticated = True

    @cached_property
    def subscription(self) -> SubscriptionStatus:
        """Derived from the paid periods, so it ends on time even if no notification arrives."""
        periods = self.purchases.filter(is_refunded=False, expires_at__gt=timezone.now())
        period = periods.order_by("expires_at").last()
        if period is None:
            return SubscriptionStatus()
        return SubscriptionStatus(SubscriptionTier.MONTHLY, period.expires_at, period.will_renew)


class DeviceSession(BaseModel):
    """One signed-in device. Deleting the row revokes its bearer token and its push token."""

    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")
    token_hash = models.CharField(max_length=64, unique=True)
    push_token = models.CharField(max_length=512, null=True, db_index=True)


class SignInCode(BaseModel):
    """An emailed code. Only the newest code of an address is valid."""

    email = models.EmailField(db_index=True)
    code_hash = models.CharField(max_length=64)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)


class RetainedHash(models.Model):
    """All that outlives a deleted account. It has no timestamp that could link it to others."""

    digest = models.CharField(max_length=64, primary_key=True)

    def __str__(self) -> str:
        return self.digest


class ScheduledTokenRevocation(BaseModel):
    """A deleted account's Apple token. The row stays until Apple has confirmed the revocation."""

    refresh_token = models.TextField()
