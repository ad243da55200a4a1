"""The text patterns of `patterns.yaml`."""

import re
from typing import Annotated

from pydantic import BeforeValidator

from engine.script.data.files import DataModel, read_data_file


def _compile_alternatives(alternative_by_example: dict[str, str]) -> re.Pattern[str]:
    return re.compile("|".join(alternative_by_example.values()), re.IGNORECASE)


Pattern = Annotated[re.Pattern[str], BeforeValidator(_compile_alternatives)]


class Patterns(DataModel):
    boilerplate: Pattern
    shop_policy: Pattern
    instruction: Pattern
    label_direction: Pattern
    dependent: Pattern
    singular_pronoun: Pattern
    plural_pronoun: Pattern
    part_mention: Pattern
    caveat: Pattern
    title_noise: Pattern
    title_attribute: Pattern
    title_feature: Pattern
    claim: Pattern
    provider_attribute: Pattern
    accepted_group: Pattern
    volume: Pattern
    minor_detail: Pattern
    elliptical: Pattern
    adjective_affix: Pattern
    goods_evidence: Pattern
    service_evidence: Pattern
    chat: Pattern
    garbled: Pattern


PATTERNS = Patterns.model_validate(read_data_file("patterns.yaml"))
