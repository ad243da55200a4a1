"""Reads the YAML files of this directory."""

from pathlib import Path
from typing import Annotated, Any

import yaml
from pydantic import BaseModel, BeforeValidator, ConfigDict

DATA_DIRECTORY = Path(__file__).parent

# Word lists are written as one comma-separated string.
WordSet = Annotated[frozenset[str], BeforeValidator(lambda text: text.split(", "))]


class DataModel(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")


def read_data_file(path: str | Path) -> Any:
    """Parse a YAML file. A relative `path` is resolved against `DATA_DIRECTORY`."""
    return yaml.load((DATA_DIRECTORY / path).read_bytes(), Loader=yaml.CSafeLoader)
