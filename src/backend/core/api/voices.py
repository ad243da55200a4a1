"""Studio voices and the user's clones."""

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.api.base import ApiView
from core.api.serializers.voices import (
    NewVoiceSerializer,
    PronunciationPreviewSerializer,
    VoiceSampleSerializer,
    VoiceSerializer,
)
from core.services import voice_clones, voices


class VoiceListView(ApiView):
    ordering = ("created_at", "id")

    @extend_schema(operation_id="listVoices", responses=VoiceSerializer(many=True))
    def get(self, request: Request) -> Response:
        return self.build_page(VoiceSerializer, voices.list_voices(self.user))

    @extend_schema(
        operation_id="createVoice", request=NewVoiceSerializer, responses={201: VoiceSerializer}
    )
    def post(self, request: Request) -> Response:
        """Start a clone from the spoken consent phrase, and delete an unfinished one.

        The status becomes `recording` once the phrase is verified, or `failed`.
        Errors: 400 `consent_required`, 409 `too_many_voices` or `upload_incomplete`.
        """
        voice = voice_clones.create_clone(self.user, self.validate_body(NewVoiceSerializer))
        return self.build_response(VoiceSerializer, voice, status=201)


class VoiceView(ApiView):
    @extend_schema(operation_id="getVoice", responses=VoiceSerializer)
    def get(self, request: Request, voice_id: UUID) -> Response:
        return self.build_response(VoiceSerializer, voices.get_voice(self.user, voice_id))

    @extend_schema(operation_id="deleteVoice", responses={204: None})
    def delete(self, request: Request, voice_id: UUID) -> Response:
        """Erase a clone's recordings and model. Its ads keep their takes."""
        voice_clones.delete_clone(self.user, voice_id)
        return Response(status=204)


class VoiceSampleView(ApiView):
    @extend_schema(
        operation_id="submitVoiceSample",
        request=VoiceSampleSerializer,
        responses={202: VoiceSerializer},
    )
    def post(self, request: Request, voice_id: UUID) -> Response:
        """Submit the reading of the passage. The status becomes `ready`, or `failed`.

        Errors: 409 `consent_required`, `voice_has_sample` or `upload_incomplete`.
        """
        upload_id = self.validate_body(VoiceSampleSerializer)["upload_id"]
        voice = voice_clones.submit_sample(self.user, voice_id, upload_id)
        return self.build_response(VoiceSerializer, voice, status=202)


class PronunciationPreviewView(ApiView):
    throttle_scope = "speech_preview"

    @extend_schema(
        operation_id="previewPronunciation",
        request=PronunciationPreviewSerializer,
        responses=PronunciationPreviewSerializer,
    )
    def post(self, request: Request, voice_id: UUID) -> Response:
        """Synthesize a "Say it like" spelling, for free.

        Errors: 400 `nothing_to_say`, 409 `voice_not_ready` or `voice_deleted`, 503 `speech_failed`.
        """
        text = self.validate_body(PronunciationPreviewSerializer)["text"]
        audio_key = voices.request_pronunciation_preview(self.user, voice_id, text)
        return self.build_response(PronunciationPreviewSerializer, {"audio_key": audio_key})
