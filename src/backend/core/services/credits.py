"""The only module that changes `credit_balance`: under the user's lock, with a ledger row.

`details` are further LedgerEntry fields. A repeated `reason` and `ref_id` raises IntegrityError.
"""

from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from core.enums import LedgerReason
from core.errors import PaymentRequiredError
from core.models import LedgerEntry, User
from core.prices import WELCOME_CREDITS
from core.services.locks import lock_user
from core.services.retained_hashes import is_hash_retained


def list_ledger_entries(user: User) -> QuerySet[LedgerEntry]:
    return user.ledger_entries.all()


def grant_credits(
    user_id: UUID, amount: int, reason: LedgerReason, ref_id: object, **details: Any
) -> None:
    with lock_user(user_id) as user:
        _change_balance(user, amount, reason, ref_id, details)


def charge_credits(
    user_id: UUID, amount: int, reason: LedgerReason, ref_id: object, **details: Any
) -> None:
    with lock_user(user_id) as user:
        if user.credit_balance < amount:
            raise PaymentRequiredError(
                "insufficient_credits",
                f"The price is {amount} credits and credit_balance is {user.credit_balance}.",
            )
        _change_balance(user, -amount, reason, ref_id, details)


def adjust_credits(
    user_id: UUID, delta: int, reason: LedgerReason, ref_id: object, **details: Any
) -> int:
    """Apply as much of `delta` as keeps the balance at 0 or above, and return that part."""
    with lock_user(user_id) as user:
        applied_delta = max(delta, -user.credit_balance)
        _change_balance(user, applied_delta, reason, ref_id, details)
        return applied_delta


def grant_welcome_credits(user_id: UUID) -> None:
    with lock_user(user_id) as user:
        if not user.welcome_granted and not is_hash_retained("email", user.email):
            user.save_fields(welcome_granted=True)
            _change_balance(user, WELCOME_CREDITS, LedgerReason.WELCOME, user.id, {})


def _change_balance(
    user: User, delta: int, reason: LedgerReason, ref_id: object, details: dict[str, Any]
) -> None:
    LedgerEntry.objects.create(user=user, delta=delta, reason=reason, ref_id=str(ref_id), **details)
    user.save_fields(credit_balance=user.credit_balance + delta)
