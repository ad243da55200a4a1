"""The App Store's signed transactions and its server notifications, version 2."""

from typing import TypeVar
from uuid import UUID

from django.conf import settings

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, PositiveInt, ValidationError
from pydantic.alias_generators import to_camel

from core.stores.app_store_signatures import verify_signed_payload
from core.stores.types import InvalidReceiptError, StoreNotification, StoreTransaction

STORE_NAME = "app_store"
IS_REFUNDED_BY_NOTIFICATION_TYPE = {"REFUND": True, "REFUND_REVERSED": False}


class Payload(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class TransactionPayload(Payload):
    transaction_id: str
    original_transaction_id: str
    bundle_id: str
    environment: str
    product_id: str
    signed_date: AwareDatetime
    quantity: PositiveInt = 1
    app_account_token: UUID | None = None
    expires_date: AwareDatetime | None = None
    revocation_date: AwareDatetime | None = None


class RenewalPayload(Payload):
    auto_renew_status: bool


class NotificationData(Payload):
    signed_transaction_info: str | None = None
    signed_renewal_info: str | None = None


class NotificationPayload(Payload):
    notification_type: str
    notification_uuid: UUID = Field(alias="notificationUUID")
    signed_date: AwareDatetime
    data: NotificationData = NotificationData()


PayloadType = TypeVar("PayloadType", bound=Payload)


def verify_receipt(signed_transaction: str) -> StoreTransaction:
    payload = _read_payload(TransactionPayload, signed_transaction)
    if payload.bundle_id != settings.APPLE_BUNDLE_ID:
        raise InvalidReceiptError(f"bundleId {payload.bundle_id} is not APPLE_BUNDLE_ID.")
    if payload.environment not in settings.APP_STORE_ENVIRONMENTS:
        raise InvalidReceiptError(
            f"environment {payload.environment} is not in APP_STORE_ENVIRONMENTS."
        )
    return StoreTransaction(
        store=STORE_NAME,
        id=payload.transaction_id,
        product_code=payload.product_id,
        account_id=payload.app_account_token,
        signed_at=payload.signed_date,
        quantity=payload.quantity,
        is_refunded=payload.revocation_date is not None,
        subscription_id=payload.original_transaction_id if payload.expires_date else None,
        expires_at=payload.expires_date,
    )


def verify_notification(signed_payload: str) -> StoreNotification | None:
    """Return None for a notification without a transaction, such as TEST."""
    payload = _read_payload(NotificationPayload, signed_payload)
    if payload.data.signed_transaction_info is None:
        return None
    will_renew = None
    if signed_renewal := payload.data.signed_renewal_info:
        will_renew = _read_payload(RenewalPayload, signed_renewal).auto_renew_status
    return StoreNotification(
        id=payload.notification_uuid,
        signed_at=payload.signed_date,
        transaction=verify_receipt(payload.data.signed_transaction_info),
        is_refunded=IS_REFUNDED_BY_NOTIFICATION_TYPE.get(payload.notification_type),
        will_renew=will_renew,
        has_expired=payload.notification_type == "EXPIRED",
    )


def _read_payload(payload_class: type[PayloadType], token: str) -> PayloadType:
    try:
        return payload_class.model_validate(verify_signed_payload(token))
    except ValidationError as error:
        raise InvalidReceiptError(
            f"The signed data is not a valid {payload_class.__name__}."
        ) from error
