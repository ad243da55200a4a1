"""Reading, editing, approving and exporting an ad."""

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.api.base import ApiView
from core.api.idempotency import IDEMPOTENCY_KEY_PARAMETER, run_idempotently
from core.api.serializers.ads import (
    AdExportSerializer,
    AdSerializer,
    AdUpdateSerializer,
    RenderSerializer,
)
from core.api.serializers.timelines import TimelineSerializer
from core.services import ads, render_requests, reverting, timelines


class BaseAdView(ApiView):
    def build_ad_response(self, ad_id: UUID, status: int = 200) -> Response:
        return self.build_response(AdSerializer, ads.get_ad_detail(self.user, ad_id), status)


class AdView(BaseAdView):
    @extend_schema(operation_id="getAd", responses=AdSerializer)
    def get(self, request: Request, ad_id: UUID) -> Response:
        return self.build_ad_response(ad_id)

    @extend_schema(operation_id="updateAd", request=AdUpdateSerializer, responses=AdSerializer)
    def patch(self, request: Request, ad_id: UUID) -> Response:
        ads.update_ad(self.user, ad_id, self.validate_body(AdUpdateSerializer))
        return self.build_ad_response(ad_id)


class TimelineView(BaseAdView):
    @extend_schema(operation_id="saveTimeline", request=TimelineSerializer, responses=AdSerializer)
    def put(self, request: Request, ad_id: UUID) -> Response:
        """Save a draft, free of charge. Unchanged content keeps its `timeline_version`.

        Errors: 400 `segment_too_short` or `segment_outside_clip`, 409 `timeline_conflict` or
        `ad_not_ready`.
        """
        timelines.save_timeline(self.user, ad_id, self.validate_body(TimelineSerializer))
        return self.build_ad_response(ad_id)


class RevertView(BaseAdView):
    @extend_schema(operation_id="revertAd", request=None, responses=AdSerializer)
    def post(self, request: Request, ad_id: UUID) -> Response:
        """Discard the edits since the last render, free of charge.

        Errors: 409 `ad_not_ready` during a render, or `render_outdated` unless `can_revert`.
        """
        reverting.revert_timeline(self.user, ad_id)
        return self.build_ad_response(ad_id)


class ApprovalView(BaseAdView):
    @extend_schema(operation_id="approveAd", request=None, responses=AdSerializer)
    def post(self, request: Request, ad_id: UUID) -> Response:
        """Errors: 409 `ad_not_ready`."""
        ads.approve_script(self.user, ad_id)
        return self.build_ad_response(ad_id)


class ExportView(ApiView):
    @extend_schema(operation_id="exportAd", request=None, responses=AdExportSerializer)
    def post(self, request: Request, ad_id: UUID) -> Response:
        """Errors: 409 `ad_not_ready`, `script_not_approved` or `render_outdated`."""
        return self.build_response(AdExportSerializer, ads.export_ad(self.user, ad_id))


class RenderView(BaseAdView):
    @extend_schema(
        operation_id="renderAd",
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=RenderSerializer,
        responses={202: AdSerializer},
    )
    def post(self, request: Request, ad_id: UUID) -> Response:
        """Render the saved timeline, at the line price for each distinct unvoiced text.

        It supersedes a running render. Errors: 400 `clip_missing`, `ad_too_short`, `ad_too_long`,
        `speech_cut_off` or `nothing_to_say`, 402 `insufficient_credits`, 409 `timeline_conflict`,
        `ad_not_ready` or `voice_deleted`.
        """
        values = self.validate_body(RenderSerializer)
        run_idempotently(self, lambda: render_requests.request_render(self.user, ad_id, **values))
        return self.build_ad_response(ad_id, status=202)


class RetryView(BaseAdView):
    @extend_schema(
        operation_id="retryAd",
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=None,
        responses={202: AdSerializer},
    )
    def post(self, request: Request, ad_id: UUID) -> Response:
        """Generate a failed ad again, at the project's `retry_credits`.

        Errors: 402 `insufficient_credits`, 409 `ad_not_failed`, `clip_missing` or `voice_deleted`.
        """
        run_idempotently(self, lambda: ads.retry_ad(self.user, ad_id))
        return self.build_ad_response(ad_id, status=202)


class CaptionView(BaseAdView):
    @extend_schema(
        operation_id="generateCaption",
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=None,
        responses={202: AdSerializer},
    )
    def post(self, request: Request, ad_id: UUID) -> Response:
        """Start an AI caption; poll the ad's `caption_state`.

        Errors: 402 `insufficient_credits`, 409 `ad_not_ready`.
        """
        run_idempotently(self, lambda: ads.request_caption(self.user, ad_id))
        return self.build_ad_response(ad_id, status=202)
