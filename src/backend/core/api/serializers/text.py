"""Fields for text that users type or paste. Equal-looking input gives equal values."""

import unicodedata

from django.db import models

from ftfy.fixes import remove_control_chars
from rest_framework import serializers


class TextField(serializers.CharField):
    """Gives NFC with LF line breaks and no control characters. Limits apply to the result."""

    def to_internal_value(self, data: str) -> str:
        text = "\n".join(super().to_internal_value(data).splitlines())
        text = remove_control_chars(text).replace("\N{ZERO WIDTH SPACE}", "")
        text = unicodedata.normalize("NFC", text).strip()
        if not text and not self.allow_blank:
            self.fail("blank")
        return text


class SingleLineField(TextField):
    def to_internal_value(self, data: str) -> str:
        return " ".join(super().to_internal_value(data).split())


class TextModelSerializer(serializers.ModelSerializer):
    serializer_field_mapping = {
        **serializers.ModelSerializer.serializer_field_mapping,
        models.CharField: TextField,
    }
