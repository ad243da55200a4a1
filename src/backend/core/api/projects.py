"""Projects."""

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from core.api.base import ApiView
from core.api.idempotency import IDEMPOTENCY_KEY_PARAMETER, run_idempotently
from core.api.serializers.projects import NewProjectSerializer, ProjectSerializer
from core.services import projects


class ProjectListView(ApiView):
    @extend_schema(operation_id="listProjects", responses=ProjectSerializer(many=True))
    def get(self, request: Request) -> Response:
        return self.build_page(ProjectSerializer, projects.list_projects(self.user))

    @extend_schema(
        operation_id="createProject",
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=NewProjectSerializer,
        responses={201: ProjectSerializer},
    )
    def post(self, request: Request) -> Response:
        """Charge for the ads and start them. Clips may still be in ingest.

        Errors: 400 `invalid_trim`, `not_video` or `talking_too_long`, 402 `insufficient_credits`,
        409 `voice_not_ready` or `voice_deleted`.
        """
        values = self.validate_body(NewProjectSerializer)
        project_id = run_idempotently(self, lambda: projects.create_project(self.user, **values))
        project = projects.get_project(self.user, project_id)
        return self.build_response(ProjectSerializer, project, status=201)


class ProjectView(ApiView):
    @extend_schema(operation_id="getProject", responses=ProjectSerializer)
    def get(self, request: Request, project_id: UUID) -> Response:
        return self.build_response(ProjectSerializer, projects.get_project(self.user, project_id))

    @extend_schema(operation_id="deleteProject", responses={204: None})
    def delete(self, request: Request, project_id: UUID) -> Response:
        """Delete the project and its ads, and refund unfinished work."""
        projects.delete_project(self.user, project_id)
        return Response(status=204)
