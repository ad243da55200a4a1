"""Accepts the unsigned receipts of the app's billing fake. Only dev settings name it."""

from pydantic import TypeAdapter, ValidationError

from core.stores.types import InvalidReceiptError, StoreTransaction


def read_receipt(receipt: str) -> StoreTransaction:
    try:
        return TypeAdapter(StoreTransaction).validate_json(receipt)
    except ValidationError as error:
        raise InvalidReceiptError("receipt is not a StoreTransaction in JSON.") from error
