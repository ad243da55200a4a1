"""The products on sale. Their credits come from settings, and their prices from the store."""

from dataclasses import dataclass

from django.conf import settings

from core.errors import ServiceError
from core.stores.types import StoreTransaction


@dataclass(frozen=True)
class StoreProduct:
    code: str
    credit_amount: int
    is_subscription: bool = False


def list_products(platform: str | None = None) -> list[StoreProduct]:
    """Android gets packs only, because Google Play reports no renewals to this server."""
    products = [StoreProduct(**values) for values in settings.STORE_PRODUCTS]
    if platform == "android":
        return [product for product in products if not product.is_subscription]
    return products


def get_purchased_product(transaction: StoreTransaction) -> StoreProduct:
    is_subscription = transaction.subscription_id is not None
    for product in list_products():
        if product.code == transaction.product_code and product.is_subscription == is_subscription:
            return product
    raise ServiceError(
        "unknown_product", f"{transaction.product_code} is not sold through {transaction.store}."
    )
