"""What a store has signed, in a form that is the same for every store."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from core.errors import ServiceError


@dataclass(frozen=True)
class StoreTransaction:
    store: str
    id: str
    product_code: str
    # The user id that the app gave the store at the time of purchase.
    account_id: UUID | None
    signed_at: datetime
    quantity: int = 1
    is_refunded: bool = False
    subscription_id: str | None = None
    expires_at: datetime | None = None


@dataclass(frozen=True)
class StoreNotification:
    """`is_refunded` and `will_renew` are None where the notification does not report them."""

    id: UUID
    signed_at: datetime
    transaction: StoreTransaction
    is_refunded: bool | None = None
    will_renew: bool | None = None
    has_expired: bool = False


class InvalidReceiptError(ServiceError):
    def __init__(self, message: str) -> None:
        super().__init__("invalid_receipt", message)
