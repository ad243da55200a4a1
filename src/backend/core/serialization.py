"""Converts the engine's dataclasses to and from the values of JSON columns."""

import hashlib
import json
from functools import cache
from typing import Any, TypeVar

from pydantic import TypeAdapter

T = TypeVar("T")


def dump_dataclass(instance: object) -> Any:
    return _get_adapter(type(instance)).dump_python(instance, mode="json")


def load_dataclass(dataclass_type: type[T], value: Any) -> T:
    return _get_adapter(dataclass_type).validate_python(value)


def compute_digest(value: Any) -> str:
    """Hash a JSON value, regardless of the order of its keys."""
    return hashlib.sha256(json.dumps(value, sort_keys=True).encode()).hexdigest()


_get_adapter: Any = cache(TypeAdapter)
