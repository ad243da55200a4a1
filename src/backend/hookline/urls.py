"""Root URL configuration."""

from django.urls import include, path

from core.api import health, media

urlpatterns = [
    path("api/v1/", include("core.api.urls")),
    path("media/<path:key>", media.serve_file),
    path("health/live", health.check_liveness),
    path("health/ready", health.check_readiness),
]

handler400 = "core.api.exception_handler.handle_bad_request"
handler404 = "core.api.exception_handler.handle_not_found"
handler500 = "core.api.exception_handler.handle_server_error"
