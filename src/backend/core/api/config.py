"""Prices, limits and drawing data."""

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.api.base import PublicApiView
from core.api.serializers.config import ConfigSerializer
from core.services.config import get_config


class ConfigView(PublicApiView):
    @extend_schema(operation_id="getConfig", responses=ConfigSerializer)
    def get(self, request: Request) -> Response:
        return self.build_response(ConfigSerializer, get_config())
