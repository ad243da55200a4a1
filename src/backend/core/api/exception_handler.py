"""Gives every error the shape `{code, message, fields?}`."""

import logging
from collections.abc import Iterator
from typing import Any

from django.conf import settings
from django.core import exceptions as django_exceptions
from django.db import OperationalError
from django.http import Http404, HttpRequest, JsonResponse

from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.views import exception_handler

from core.errors import ServiceError
from core.storage.backends import STORAGE_ERRORS
from engine.errors import EngineError

logger = logging.getLogger(__name__)

SERVER_ERROR_BODY = {"code": "server_error", "message": "Internal server error."}
NOT_FOUND_BODY = {"code": "not_found", "message": "The resource does not exist."}


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, ServiceError):
        body = {"code": error.code, "message": error.message, **error.details}
        retry_after_sec = error.details.get("retry_after_sec")
        headers = {"Retry-After": str(retry_after_sec)} if retry_after_sec else None
        return Response(body, status=error.status, headers=headers)
    if isinstance(error, EngineError):
        return Response({"code": error.code, "message": error.message}, status=400)
    if isinstance(error, Http404 | django_exceptions.ObjectDoesNotExist):
        return Response(NOT_FOUND_BODY, status=404)
    if isinstance(error, django_exceptions.RequestDataTooBig):
        message = f"The body exceeds {settings.DATA_UPLOAD_MAX_MEMORY_SIZE} bytes."
        return Response({"code": "request_too_large", "message": message}, status=413)
    if isinstance(error, (OperationalError, *STORAGE_ERRORS)):
        logger.error("The database or the storage failed", exc_info=error)
        return Response(SERVER_ERROR_BODY, status=503)

    response = exception_handler(error, context)
    if response is not None and isinstance(error, exceptions.APIException):
        response.data = _describe_api_exception(error)
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse({"code": "bad_request", "message": "The request is malformed."}, status=400)


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(NOT_FOUND_BODY, status=404)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse(SERVER_ERROR_BODY, status=500)


def _describe_api_exception(error: exceptions.APIException) -> dict[str, Any]:
    if isinstance(error, exceptions.ValidationError):
        fields: dict[str, list[str]] = {}
        for path, message in _flatten_errors(error.detail, ()):
            fields.setdefault(path, []).append(message)
        message = f"Invalid fields: {', '.join(fields)}."
        return {"code": "invalid_request", "message": message, "fields": fields}
    if isinstance(error, exceptions.Throttled):
        retry_after_sec = getattr(error, "wait", None) or 1
        return {"code": "rate_limited", "message": str(error), "retry_after_sec": retry_after_sec}
    return {"code": error.default_code, "message": str(error)}


def _flatten_errors(detail: Any, path: tuple[str, ...]) -> Iterator[tuple[str, str]]:
    """Yield each message with its field's dotted path, such as `segments.2.speed`."""
    for name, child in detail.items() if isinstance(detail, dict) else enumerate(detail):
        if isinstance(child, str):
            yield ".".join(path), str(child)
        else:
            yield from _flatten_errors(child, (*path, str(name)))
