"""Speech jobs: re-voicing a line and changing an ad's voice."""

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.api.base import ApiView
from core.api.idempotency import IDEMPOTENCY_KEY_PARAMETER, run_idempotently
from core.api.serializers.ads import JobSerializer, RevoiceSerializer, VoiceChangeSerializer
from core.services import jobs, revoicing


class BaseJobView(ApiView):
    def build_job_response(self, job_id: UUID, status: int = 200) -> Response:
        return self.build_response(JobSerializer, jobs.get_job(self.user, job_id), status)


class JobView(BaseJobView):
    @extend_schema(operation_id="getJob", responses=JobSerializer)
    def get(self, request: Request, job_id: UUID) -> Response:
        return self.build_job_response(job_id)


class RevoiceView(BaseJobView):
    @extend_schema(
        operation_id="revoiceLine",
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=RevoiceSerializer,
        responses={202: JobSerializer},
    )
    def post(self, request: Request, ad_id: UUID) -> Response:
        """Set a line's text and speak it. A text that the ad has already paid for is free.

        Errors: 400 `nothing_to_say`, 402 `insufficient_credits`, 409 `ad_not_ready` or
        `voice_deleted`.
        """
        values = self.validate_body(RevoiceSerializer)
        job_id = run_idempotently(self, lambda: revoicing.revoice_line(self.user, ad_id, **values))
        return self.build_job_response(job_id, status=202)


class VoiceChangeView(BaseJobView):
    @extend_schema(
        operation_id="changeAdVoice",
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=VoiceChangeSerializer,
        responses={202: JobSerializer},
    )
    def post(self, request: Request, ad_id: UUID) -> Response:
        """Set the ad's voice, at the line price for each distinct text without a take in it.

        Errors: 402 `insufficient_credits`, 409 `ad_not_ready`, `voice_not_ready` or
        `voice_deleted`.
        """
        values = self.validate_body(VoiceChangeSerializer)
        job_id = run_idempotently(self, lambda: revoicing.change_voice(self.user, ad_id, **values))
        return self.build_job_response(job_id, status=202)
