"""Studio voices and the user's clones."""

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.api.base import ApiView
from core.api.serializers.voices import VoiceSerializer
from core.services import voices


class VoiceListView(ApiView):
    ordering = ("created_at", "id")

    @extend_schema(operation_id="listVoices", responses=VoiceSerializer(many=True))
    def get(self, request: Request) -> Response:
        return self.build_page(VoiceSerializer, voices.list_voices(self.user))
