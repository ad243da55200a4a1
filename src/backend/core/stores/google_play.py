"""Google Play's purchase data, signed with the app's licensing key."""

import base64
from typing import cast
from uuid import UUID

from django.conf import settings

from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import padding, rsa
from pydantic import AwareDatetime, Base64Bytes, BaseModel, ConfigDict, PositiveInt, ValidationError
from pydantic.alias_generators import to_camel

from core.errors import ConflictError, UnavailableError
from core.stores.types import InvalidReceiptError, StoreTransaction

STORE_NAME = "google_play"
PURCHASED_STATE = 0
SIGNATURE_HASH = hashes.SHA1()  # noqa: S303 - Google Play signs with SHA1withRSA.


class Receipt(BaseModel):
    """`getOriginalJson()` and `getSignature()` of the billing library's `Purchase`."""

    purchase_data: str
    signature: Base64Bytes


class PurchaseData(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)

    package_name: str
    product_id: str
    purchase_state: int
    purchase_time: AwareDatetime
    # A pending purchase has no order yet.
    order_id: str | None = None
    obfuscated_account_id: UUID | None = None
    quantity: PositiveInt = 1


def verify_receipt(receipt: str) -> StoreTransaction:
    data = _read_purchase_data(receipt)
    if data.package_name != settings.GOOGLE_PLAY_PACKAGE_NAME:
        raise InvalidReceiptError(
            f"packageName {data.package_name} is not GOOGLE_PLAY_PACKAGE_NAME."
        )
    if data.purchase_state != PURCHASED_STATE:
        raise ConflictError("purchase_not_paid", f"purchaseState is {data.purchase_state}.")
    if not data.order_id:
        raise InvalidReceiptError("purchase_data has no orderId.")
    return StoreTransaction(
        store=STORE_NAME,
        id=data.order_id,
        product_code=data.product_id,
        account_id=data.obfuscated_account_id,
        signed_at=data.purchase_time,
        quantity=data.quantity,
    )


def _read_purchase_data(receipt_json: str) -> PurchaseData:
    public_key = _load_public_key()
    try:
        receipt = Receipt.model_validate_json(receipt_json)
        signed_bytes = receipt.purchase_data.encode()
        public_key.verify(receipt.signature, signed_bytes, padding.PKCS1v15(), SIGNATURE_HASH)
        return PurchaseData.model_validate_json(signed_bytes)
    except (InvalidSignature, ValidationError) as error:
        raise InvalidReceiptError("receipt is not purchase data signed by Google Play.") from error


def _load_public_key() -> rsa.RSAPublicKey:
    if not settings.GOOGLE_PLAY_PUBLIC_KEY:
        raise UnavailableError("store_unavailable", "GOOGLE_PLAY_PUBLIC_KEY is not configured.")
    der_bytes = base64.b64decode(settings.GOOGLE_PLAY_PUBLIC_KEY)
    return cast(rsa.RSAPublicKey, serialization.load_der_public_key(der_bytes))
