"""Keeps memory-intensive calls out of the API process, which would not release that memory."""

import pkgutil
from concurrent.futures import ProcessPoolExecutor
from multiprocessing import get_context
from typing import Any


def call_in_subprocess(function_name: str, *arguments: object) -> Any:
    """Call `module:function` in a new process, so that only that process imports the module."""
    with ProcessPoolExecutor(1, get_context("spawn")) as executor:
        return executor.submit(_call_function, function_name, arguments).result()


def _call_function(function_name: str, arguments: tuple[object, ...]) -> Any:
    return pkgutil.resolve_name(function_name)(*arguments)
