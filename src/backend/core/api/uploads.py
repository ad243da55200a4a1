"""Resumable uploads."""

from io import BytesIO
from uuid import UUID

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.api.base import ApiView
from core.api.serializers.uploads import ChunkQuerySerializer, NewUploadSerializer, UploadSerializer
from core.services import uploads


class UploadListView(ApiView):
    @extend_schema(
        operation_id="createUpload", request=NewUploadSerializer, responses={201: UploadSerializer}
    )
    def post(self, request: Request) -> Response:
        """Errors: 400 `too_large`, 409 `storage_full` or `too_many_uploads`."""
        upload = uploads.create_upload(self.user, **self.validate_body(NewUploadSerializer))
        return self.build_response(UploadSerializer, upload, status=201)


class UploadView(ApiView):
    throttle_scope = "upload"

    @extend_schema(operation_id="getUpload", responses=UploadSerializer)
    def get(self, request: Request, upload_id: UUID) -> Response:
        """An upload that has expired, or whose file has been used, gives 404."""
        return self.build_response(UploadSerializer, uploads.get_upload(self.user, upload_id))

    @extend_schema(
        operation_id="sendUploadChunk",
        parameters=[ChunkQuerySerializer],
        request={"application/octet-stream": OpenApiTypes.BINARY},
        responses=UploadSerializer,
    )
    def put(self, request: Request, upload_id: UUID) -> Response:
        """Errors: 409 `offset_mismatch` with the right `offset_bytes`, 413 `chunk_too_large`."""
        offset_bytes = self.validate_query(ChunkQuerySerializer)["offset_bytes"]
        body = request.stream or BytesIO()
        upload = uploads.append_chunk(self.user, upload_id, offset_bytes, body)
        return self.build_response(UploadSerializer, upload)

    @extend_schema(operation_id="cancelUpload", responses={204: None})
    def delete(self, request: Request, upload_id: UUID) -> Response:
        uploads.cancel_upload(uploads.get_upload(self.user, upload_id))
        return Response(status=204)


class UploadCompletionView(ApiView):
    @extend_schema(operation_id="completeUpload", request=None, responses=UploadSerializer)
    def post(self, request: Request, upload_id: UUID) -> Response:
        """Repeatable. Errors: 409 `upload_incomplete` with `offset_bytes`."""
        return self.build_response(UploadSerializer, uploads.complete_upload(self.user, upload_id))
