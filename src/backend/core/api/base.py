"""Base classes of the API's views."""

from typing import Any, cast

from django.db.models import QuerySet

from rest_framework.generics import GenericAPIView
from rest_framework.response import Response
from rest_framework.serializers import Serializer

from core.models import User


class ApiView(GenericAPIView):
    throttle_scope = "default"

    @property
    def user(self) -> User:
        return cast(User, self.request.user)

    def validate_body(self, serializer_class: type[Serializer]) -> dict[str, Any]:
        is_partial = self.request.method == "PATCH"
        serializer = serializer_class(data=self.request.data, partial=is_partial)
        serializer.is_valid(raise_exception=True)
        return serializer.validated_data

    def validate_query(self, serializer_class: type[Serializer]) -> dict[str, Any]:
        serializer = serializer_class(data=self.request.query_params.dict())
        serializer.is_valid(raise_exception=True)
        return serializer.validated_data

    def build_response(
        self, serializer_class: type[Serializer], instance: object, status: int = 200
    ) -> Response:
        serializer = serializer_class(instance, context={"request": self.request})
        return Response(serializer.data, status=status)

    def build_page(self, serializer_class: type[Serializer], queryset: QuerySet) -> Response:
        page = self.paginate_queryset(queryset)
        serializer = serializer_class(page, many=True, context={"request": self.request})
        return self.get_paginated_response(serializer.data)


class PublicApiView(ApiView):
    authentication_classes = ()
    permission_classes = ()
