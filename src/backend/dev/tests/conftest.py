from core.conftest import isolate_shared_state, worker
from core.tests.conftest import client, enable_database, renderer, synthesizer, user

__all__ = [
    "client",
    "enable_database",
    "isolate_shared_state",
    "renderer",
    "synthesizer",
    "user",
    "worker",
]
