"""The catalogue, receipts and the App Store's notifications."""

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.api.base import ApiView, PublicApiView
from core.api.serializers.purchases import (
    AppStoreNotificationSerializer,
    ReceiptSerializer,
    RedemptionSerializer,
    StoreProductListSerializer,
    StoreProductQuerySerializer,
)
from core.services import catalog, purchases


class StoreProductListView(ApiView):
    @extend_schema(
        operation_id="listStoreProducts",
        parameters=[StoreProductQuerySerializer],
        responses=StoreProductListSerializer,
    )
    def get(self, request: Request) -> Response:
        products = catalog.list_products(**self.validate_query(StoreProductQuerySerializer))
        return self.build_response(StoreProductListSerializer, {"results": products, "next": None})


class PurchaseListView(ApiView):
    @extend_schema(
        operation_id="createPurchase",
        request=ReceiptSerializer,
        responses={200: RedemptionSerializer, 201: RedemptionSerializer},
    )
    def post(self, request: Request) -> Response:
        """Verify a receipt and grant its credits. A repeat answers 200 and grants nothing.

        Errors: 400 `invalid_receipt` or `unknown_product`, 409 `purchase_not_paid` or
        `purchase_of_another_account`, 503 `store_unavailable`.
        """
        redemption = purchases.redeem_receipt(self.user, **self.validate_body(ReceiptSerializer))
        status = 201 if redemption.is_new else 200
        return self.build_response(RedemptionSerializer, redemption, status)


class AppStoreNotificationView(PublicApiView):
    @extend_schema(
        operation_id="receiveAppStoreNotification",
        request=AppStoreNotificationSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        """Called by the App Store, whose signature authenticates the request."""
        body = self.validate_body(AppStoreNotificationSerializer)
        purchases.apply_app_store_notification(body["signedPayload"])
        return Response(status=204)
