"""Asks an operator's OpenAI-compatible chat server for scripts."""

import json
import time
from typing import Annotated, Any

import requests
from pydantic import AfterValidator, BaseModel, Field

from engine.lookup.transport import DeadlineAdapter
from engine.script.composition.hooks import build_hook_line
from engine.script.composition.screen_text import build_end_card_text, build_overlay_text
from engine.script.data.files import DATA_DIRECTORY
from engine.script.facts.types import ProductFacts
from engine.script.rules.timing import compute_speech_budget_ms
from engine.script.text.cleaning import clean_text
from engine.script.text.words import contains_words
from engine.script.types import (
    Angle,
    ModelServer,
    Script,
    ScriptLine,
    ScriptRequest,
    ShotIntent,
    SourceField,
)

SYSTEM_PROMPT = (DATA_DIRECTORY / "model_prompt.txt").read_text(encoding="utf-8")
# Below the voices' rate, because numbers and pauses take time that a word count misses.
WORDS_PER_SECOND = 2.2


class AnswerLine(BaseModel):
    text: Annotated[str, AfterValidator(clean_text)]
    shot_intent: ShotIntent = "product"
    source_field: SourceField | None = None


class AnswerScript(BaseModel):
    angle: Angle
    lines: list[AnswerLine] = Field(min_length=3, max_length=40)


class Answer(BaseModel):
    scripts: list[AnswerScript]


class ChatMessage(BaseModel):
    content: str


class ChatChoice(BaseModel):
    message: ChatMessage


class ChatCompletion(BaseModel):
    choices: list[ChatChoice] = Field(min_length=1)


def request_model_scripts(
    server: ModelServer, request: ScriptRequest, product_facts: ProductFacts
) -> list[Script]:
    """Return unchecked scripts, or raise requests.RequestException or pydantic.ValidationError."""
    prompt = json.dumps(_build_prompt_data(request, product_facts), ensure_ascii=False)
    payload = {
        "model": server.model_name,
        "seed": request.seed,
        "response_format": {"type": "json_object"},
        "messages": [
            {"role": "system", "content": SYSTEM_PROMPT},
            {"role": "user", "content": prompt},
        ],
    }
    with requests.Session() as session:
        session.mount(server.url, DeadlineAdapter(time.monotonic() + server.timeout_sec))
        response = session.post(
            f"{server.url.rstrip('/')}/chat/completions",
            json=payload,
            headers={"Authorization": f"Bearer {server.api_key}"} if server.api_key else {},
            timeout=server.timeout_sec,
        )
    response.raise_for_status()
    content = ChatCompletion.model_validate_json(response.content).choices[0].message.content
    # Servers without a JSON mode wrap the object in a Markdown fence.
    answer = Answer.model_validate_json(content[content.find("{") : content.rfind("}") + 1])
    return [_build_script(script, product_facts) for script in answer.scripts]


def _build_prompt_data(request: ScriptRequest, product_facts: ProductFacts) -> dict[str, Any]:
    facts = [{"text": fact.text, "source_field": fact.source_field} for fact in product_facts.facts]
    if product_facts.price_text:
        facts.append({"text": product_facts.price_text, "source_field": "price_text"})
    return {
        "name": product_facts.subject.spoken_name,
        "facts": facts,
        "shots": request.shot_descriptions,
        "angles": [
            angle
            for angle in product_facts.subject.angles
            if angle not in product_facts.subject.category.fallback_angles
        ],
        "used_hooks": request.used_hooks,
        "script_count": request.variant_count,
        "max_word_count": round(compute_speech_budget_ms(request) / 1000 * WORDS_PER_SECOND),
    }


def _build_script(answer: AnswerScript, product_facts: ProductFacts) -> Script:
    hook, *body, closing = answer.lines
    lines = (
        build_hook_line(hook.text, hook.source_field),
        *(_build_body_line(line, product_facts) for line in body),
        ScriptLine(closing.text, "call_to_action", "closing", closing.source_field),
    )
    return Script(answer.angle, lines, build_end_card_text(product_facts, answer.angle))


def _build_body_line(line: AnswerLine, product_facts: ProductFacts) -> ScriptLine:
    overlay_texts = (
        build_overlay_text(fact)
        for fact in product_facts.facts
        if fact.source_field == line.source_field and contains_words(line.text, fact.text)
    )
    overlay_text = next(filter(None, overlay_texts), None)
    return ScriptLine(line.text, "body", line.shot_intent, line.source_field, overlay_text)
