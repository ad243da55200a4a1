"""Prints the body of GET /config, which the app's in-memory API serves."""

import json
from typing import Any

from django.core.management.base import BaseCommand

from core.api.serializers.config import ConfigSerializer
from core.services.config import get_config


class Command(BaseCommand):
    help = __doc__

    def handle(self, *args: Any, **options: Any) -> str:
        return json.dumps(ConfigSerializer(get_config()).data, indent=2)
