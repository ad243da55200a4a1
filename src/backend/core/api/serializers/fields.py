"""Serializer fields shared by several topics."""

from typing import Any

from rest_framework import serializers

from core.storage.signing import build_signed_path


def build_signed_url(field: serializers.Field, key: str) -> str:
    return field.context["request"].build_absolute_uri(build_signed_path(key))


class SignedUrlField(serializers.CharField):
    """Presents a storage key as a signed, expiring URL."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(read_only=True, **kwargs)

    def to_representation(self, value: str) -> str:
        return build_signed_url(self, value)
