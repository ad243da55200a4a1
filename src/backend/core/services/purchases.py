"""Applies receipts and store notifications, which arrive in any order and more than once."""

from contextlib import AbstractContextManager
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from core.enums import LedgerReason
from core.errors import ConflictError
from core.models import Purchase, User
from core.services import catalog, credits
from core.services.locks import hold_advisory_lock, lock_user
from core.services.retained_hashes import is_hash_retained, retain_hash
from core.stores import app_store
from core.stores.types import InvalidReceiptError, StoreNotification, StoreTransaction


@dataclass(frozen=True)
class Redemption:
    purchase: Purchase
    is_new: bool


def redeem_receipt(user: User, store: str, receipt: str) -> Redemption:
    if store not in settings.RECEIPT_VERIFIERS:
        store_names = ", ".join(settings.RECEIPT_VERIFIERS)
        raise InvalidReceiptError(f"store must be one of {store_names}, got {store!r}.")
    transaction = import_string(settings.RECEIPT_VERIFIERS[store])(receipt)
    with _lock_transaction(transaction):
        owner_id = _find_owner_id(transaction)
        if owner_id is None and _is_from_deleted_account(transaction):
            owner_id = user.id
        if owner_id != user.id:
            raise ConflictError(
                "purchase_of_another_account",
                f"Transaction {transaction.id} was not bought for this account.",
            )
        with lock_user(user.id):
            return _record_transaction(user.id, transaction)


def apply_app_store_notification(signed_payload: str) -> None:
    notification = app_store.verify_notification(signed_payload)
    if notification is None:
        return
    transaction = notification.transaction
    with _lock_transaction(transaction):
        owner_id = _find_owner_id(transaction)
        if owner_id is not None:
            with lock_user(owner_id):
                purchase = _record_transaction(owner_id, transaction).purchase
                _update_purchase(purchase, notification)
        elif notification.is_refunded:
            # Restore could otherwise present a copy that was signed before the refund.
            retain_hash("transaction", transaction.store, transaction.id)


def report_refund(purchase: Purchase, *, is_refunded: bool, reported_at: datetime) -> None:
    """Deduct the credits of `purchase` down to a balance of 0, or give that amount back."""
    with lock_user(purchase.user_id):
        purchase.refresh_from_db()
        if not _is_newer(reported_at, purchase.refund_reported_at):
            return
        if is_refunded != purchase.is_refunded and purchase.credits_granted:
            # A reversed refund can be made again, so the id alone would not be unique.
            ref_id = f"{purchase.id}@{reported_at.isoformat()}"
            delta = -purchase.credits_granted if is_refunded else purchase.credits_deducted
            applied_delta = credits.adjust_credits(
                purchase.user_id,
                delta,
                LedgerReason.REFUND,
                ref_id,
                product_code=purchase.product_code,
            )
            purchase.save_fields(credits_deducted=purchase.credits_deducted - applied_delta)
        purchase.save_fields(is_refunded=is_refunded, refund_reported_at=reported_at)


def _lock_transaction(transaction: StoreTransaction) -> AbstractContextManager[None]:
    return hold_advisory_lock(
        f"{transaction.store}:{transaction.subscription_id or transaction.id}"
    )


def _find_owner_id(transaction: StoreTransaction) -> UUID | None:
    purchases = Purchase.objects.filter(store=transaction.store)
    owner_ids = purchases.order_by("created_at").values_list("user_id", flat=True)
    if owner_id := owner_ids.filter(store_transaction_id=transaction.id).last():
        return owner_id
    if transaction.account_id and User.objects.filter(id=transaction.account_id).exists():
        return transaction.account_id
    if transaction.subscription_id:
        # The renewals of a restored subscription still name the deleted account.
        return owner_ids.filter(subscription_id=transaction.subscription_id).last()
    return None


def _is_from_deleted_account(transaction: StoreTransaction) -> bool:
    if transaction.subscription_id is None:
        return is_hash_retained("transaction", transaction.store, transaction.id)
    return is_hash_retained("subscription", transaction.store, transaction.subscription_id)


def _record_transaction(user_id: UUID, transaction: StoreTransaction) -> Redemption:
    known_purchase = Purchase.objects.filter(
        store=transaction.store, store_transaction_id=transaction.id
    ).first()
    purchase = known_purchase or _grant_purchase(user_id, transaction)
    if transaction.is_refunded:
        report_refund(purchase, is_refunded=True, reported_at=transaction.signed_at)
    return Redemption(purchase, is_new=known_purchase is None)


def _grant_purchase(user_id: UUID, transaction: StoreTransaction) -> Purchase:
    product = catalog.get_purchased_product(transaction)
    was_granted = is_hash_retained("transaction", transaction.store, transaction.id)
    purchase = Purchase.objects.create(
        user_id=user_id,
        store=transaction.store,
        store_transaction_id=transaction.id,
        product_code=product.code,
        credits_granted=0 if was_granted else product.credit_amount * transaction.quantity,
        subscription_id=transaction.subscription_id,
        expires_at=transaction.expires_at,
        # Whether a deleted account had cancelled is unknown, so no renewal is promised.
        will_renew=product.is_subscription and not was_granted,
    )
    if purchase.credits_granted:
        reason = LedgerReason.SUBSCRIPTION if product.is_subscription else LedgerReason.PURCHASE
        credits.grant_credits(
            user_id, purchase.credits_granted, reason, purchase.id, product_code=product.code
        )
    return purchase


def _update_purchase(purchase: Purchase, notification: StoreNotification) -> None:
    if notification.id in purchase.notification_ids:
        return
    purchase.save_fields(notification_ids=[*purchase.notification_ids, notification.id])

    signed_at = notification.signed_at
    if notification.is_refunded is not None:
        report_refund(purchase, is_refunded=notification.is_refunded, reported_at=signed_at)
    if notification.will_renew is not None and _is_newer(signed_at, purchase.renewal_reported_at):
        purchase.save_fields(will_renew=notification.will_renew, renewal_reported_at=signed_at)
    if notification.has_expired and purchase.expires_at:
        purchase.save_fields(expires_at=min(purchase.expires_at, signed_at))


def _is_newer(reported_at: datetime, last_reported_at: datetime | None) -> bool:
    return last_reported_at is None or reported_at > last_reported_at
