"""The script writer's entry point."""

from engine.script.builtin import write_builtin_scripts
from engine.script.facts import extract_product_facts
from engine.script.types import ModelServer, Script, ScriptRequest


def write_scripts(request: ScriptRequest, model_server: ModelServer | None = None) -> list[Script]:
    """Return `request.variant_count` scripts, each with its own angle and hook."""
    return write_builtin_scripts(request, extract_product_facts(request.product))
