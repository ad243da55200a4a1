"""Transactions of the app stores."""

from django.contrib.postgres.fields import ArrayField
from django.db import models

from core.models.accounts import User
from core.models.base import BaseModel


class Purchase(BaseModel):
    """One store transaction: a pack, or one period of a subscription."""

    user = models.ForeignKey(User, models.CASCADE, related_name="purchases")
    store = models.CharField()
    store_transaction_id = models.CharField()
    product_code = models.CharField()
    # 0 if the credits went to an account that has been deleted.
    credits_granted = models.PositiveIntegerField()
    notification_ids = ArrayField(models.UUIDField(), default=list)

    # The `*_reported_at` fields hold the store's signing time, so that the newest report wins.
    is_refunded = models.BooleanField(default=False)
    refund_reported_at = models.DateTimeField(null=True)
    credits_deducted = models.PositiveIntegerField(default=0)

    # The store's id that all periods of one subscription share.
    subscription_id = models.CharField(null=True, db_index=True)
    expires_at = models.DateTimeField(null=True)
    will_renew = models.BooleanField(default=False)
    renewal_reported_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="store_transaction_unique", fields=["store", "store_transaction_id"]
            )
        ]
