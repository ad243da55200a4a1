"""The script writer's entry point."""

import logging

import requests
from pydantic import ValidationError

from engine.script.composition.selection import write_builtin_scripts
from engine.script.facts.extraction import extract_product_facts
from engine.script.facts.types import ProductFacts
from engine.script.model_server import request_model_scripts
from engine.script.rules.validation import find_violations
from engine.script.types import ModelServer, Script, ScriptRequest

logger = logging.getLogger(__name__)


def write_scripts(request: ScriptRequest, model_server: ModelServer | None = None) -> list[Script]:
    """Return `request.variant_count` scripts, each with its own angle and hook.

    The built-in writer takes over when `model_server` fails or its answer breaks a rule.
    """
    product_facts = extract_product_facts(request.product)
    scripts = _write_model_scripts(model_server, request, product_facts) if model_server else None
    return scripts or write_builtin_scripts(request, product_facts)


def _write_model_scripts(
    model_server: ModelServer, request: ScriptRequest, product_facts: ProductFacts
) -> list[Script] | None:
    try:
        scripts = request_model_scripts(model_server, request, product_facts)
    except (requests.RequestException, ValidationError) as error:
        logger.warning("The script model request failed with %s.", type(error).__name__)
        return None
    if violations := find_violations(scripts, request, product_facts):
        logger.warning("The script model's answer is invalid: %s.", "; ".join(violations))
        return None
    return scripts
