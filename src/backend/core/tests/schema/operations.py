"""The operations of openapi.yaml."""

from pathlib import Path

import yaml

SCHEMA = yaml.safe_load((Path(__file__).parents[3] / "openapi.yaml").read_text())
OPERATIONS = [(method, path) for path, methods in SCHEMA["paths"].items() for method in methods]
# These routes wait for Apple, for a host that the request names, or for a worker.
EXCLUDED_PATHS = {"/auth/apple", "/products/lookup", "/voices/{voice_id}/preview"}
