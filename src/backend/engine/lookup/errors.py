"""The one error of link lookup."""

from engine.errors import EngineError


def build_lookup_error(message: str) -> EngineError:
    return EngineError("lookup_failed", message)
