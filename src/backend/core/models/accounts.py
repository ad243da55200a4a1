"""Users and their credentials."""

from django.db import models

from core.enums import SubscriptionTier
from core.models.base import BaseModel


class User(BaseModel):
    email = models.EmailField(unique=True)
    apple_subject = models.CharField(max_length=255, null=True, unique=True)
    # Kept so that account deletion can revoke it.
    apple_refresh_token = models.TextField(null=True)
    # Only `core.services.credits` writes this. The column has a CHECK (>= 0) constraint.
    credit_balance = models.PositiveIntegerField(default=0)
    welcome_granted = models.BooleanField(default=False)
    subscription_tier = models.CharField(choices=SubscriptionTier, default=SubscriptionTier.NONE)
    subscription_expires_at = models.DateTimeField(null=True)
    subscription_will_renew = models.BooleanField(default=False)

    # Read by Django REST framework's permissions and throttles.
    is_authenticated = True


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
