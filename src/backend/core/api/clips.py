"""The clip library."""

from uuid import UUID

from django.db.models import F

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.api.base import ApiView
from core.api.serializers.clips import (
    ClipQuerySerializer,
    ClipSerializer,
    ClipUpdateSerializer,
    ClipUsageSerializer,
    NewClipSerializer,
)
from core.services import clips


class ClipListView(ApiView):
    ordering = ("-product_created_at", "product_id", "-created_at", "id")

    @extend_schema(
        operation_id="listClips",
        parameters=[ClipQuerySerializer],
        responses=ClipSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """Clips grouped by product, newest product and newest clip first."""
        queryset = clips.list_clips(self.user).filter(**self.validate_query(ClipQuerySerializer))
        queryset = queryset.annotate(product_created_at=F("product__created_at"))
        return self.build_page(ClipSerializer, queryset)

    @extend_schema(
        operation_id="createClip", request=NewClipSerializer, responses={201: ClipSerializer}
    )
    def post(self, request: Request) -> Response:
        """Errors: 400 `not_video`, `too_short` or `too_long`, 409 `upload_incomplete`."""
        clip = clips.create_clip(self.user, self.validate_body(NewClipSerializer))
        return self.build_response(ClipSerializer, clip, status=201)


class ClipView(ApiView):
    @extend_schema(operation_id="getClip", responses=ClipSerializer)
    def get(self, request: Request, clip_id: UUID) -> Response:
        return self.build_response(ClipSerializer, clips.get_clip(self.user, clip_id))

    @extend_schema(
        operation_id="updateClip", request=ClipUpdateSerializer, responses=ClipSerializer
    )
    def patch(self, request: Request, clip_id: UUID) -> Response:
        clip = clips.update_clip(self.user, clip_id, self.validate_body(ClipUpdateSerializer))
        return self.build_response(ClipSerializer, clip)

    @extend_schema(operation_id="deleteClip", responses={204: None})
    def delete(self, request: Request, clip_id: UUID) -> Response:
        """Errors: 409 `clip_in_use`."""
        clips.delete_clip(self.user, clip_id)
        return Response(status=204)


class ClipUsageView(ApiView):
    @extend_schema(operation_id="getClipUsage", responses=ClipUsageSerializer)
    def get(self, request: Request, clip_id: UUID) -> Response:
        usage = clips.get_clip_usage(clips.get_clip(self.user, clip_id))
        return self.build_response(ClipUsageSerializer, usage)
