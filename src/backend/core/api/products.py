"""Products and link lookup."""

from uuid import UUID, uuid4

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.api.base import ApiView
from core.api.serializers.products import (
    NewProductSerializer,
    ProductInputSerializer,
    ProductLookupSerializer,
    ProductPageSerializer,
    ProductQuerySerializer,
    ProductSerializer,
)
from core.services import products


class ProductListView(ApiView):
    ordering = ("-updated_at", "id")

    @extend_schema(
        operation_id="listProducts",
        parameters=[ProductQuerySerializer],
        responses=ProductSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        query = self.validate_query(ProductQuerySerializer)
        return self.build_page(ProductSerializer, products.list_products(self.user, **query))

    @extend_schema(
        operation_id="createProduct",
        request=NewProductSerializer,
        responses={201: ProductSerializer},
    )
    def post(self, request: Request) -> Response:
        values = self.validate_body(NewProductSerializer)
        product = products.save_product(self.user, values.pop("id", uuid4()), values)
        return self.build_response(ProductSerializer, product, status=201)


class ProductView(ApiView):
    @extend_schema(operation_id="getProduct", responses=ProductSerializer)
    def get(self, request: Request, product_id: UUID) -> Response:
        return self.build_response(ProductSerializer, products.get_product(self.user, product_id))

    @extend_schema(
        operation_id="updateProduct", request=ProductInputSerializer, responses=ProductSerializer
    )
    def patch(self, request: Request, product_id: UUID) -> Response:
        values = self.validate_body(ProductInputSerializer)
        product = products.update_product(self.user, product_id, values)
        return self.build_response(ProductSerializer, product)

    @extend_schema(operation_id="archiveProduct", responses={204: None})
    def delete(self, request: Request, product_id: UUID) -> Response:
        """Remove the product from the list. Its clips and ads stay, and it can still be read."""
        products.archive_product(self.user, product_id)
        return Response(status=204)


class ProductLookupView(ApiView):
    throttle_scope = "lookup"

    @extend_schema(
        operation_id="lookUpProduct",
        request=ProductLookupSerializer,
        responses=ProductPageSerializer,
    )
    def post(self, request: Request) -> Response:
        """Read a shop page without saving anything. Errors: 422 `lookup_failed`."""
        page = products.read_product_page(self.validate_body(ProductLookupSerializer)["url"])
        return self.build_response(ProductPageSerializer, page)
