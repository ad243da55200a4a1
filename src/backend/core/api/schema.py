"""Adjusts the generated OpenAPI document."""

from typing import Any

from drf_spectacular.openapi import AutoSchema
from rest_framework import serializers

# The editor builds segments of the response type, and only the server numbers them.
OPTIONAL_PROPERTIES = {"order"}


class ErrorResponseSerializer(serializers.Serializer):
    def get_fields(self) -> dict[str, serializers.Field]:
        # `fields` cannot be declared as an attribute, because Serializer already has one.
        messages = serializers.ListField(child=serializers.CharField())
        return {
            "code": serializers.CharField(),
            "message": serializers.CharField(),
            "fields": serializers.DictField(child=messages, required=False),
            "retry_after_sec": serializers.IntegerField(required=False),
            "offset_bytes": serializers.IntegerField(required=False),
        }


class ApiSchema(AutoSchema):
    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        """Add the error responses, which have one shape on every route."""
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            component = self.resolve_serializer(ErrorResponseSerializer(), "response")
            for status, description in (("4XX", "Refused request"), ("5XX", "Server failure")):
                operation["responses"][status] = {
                    "description": description,
                    "content": {"application/json": {"schema": component.ref}},
                }
        return operation


def require_response_properties(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Mark the properties of a success response as required, because none is ever omitted."""
    for name, schema in result["components"]["schemas"].items():
        if "properties" in schema and not name.endswith("Request") and name != "ErrorResponse":
            schema["required"] = sorted(schema["properties"].keys() - OPTIONAL_PROPERTIES)
            for property_schema in schema["properties"].values():
                property_schema.pop("readOnly", None)
    return result
