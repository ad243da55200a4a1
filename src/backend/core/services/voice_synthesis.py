"""Connects a voice to its speech engine. Loads the audio libraries, so only workers import it."""

from collections.abc import Callable, Sequence
from pathlib import Path

from django.conf import settings

from core.enums import VoiceEngine
from core.models import Voice
from core.storage.backends import get_storage
from core.storage.scratch import create_scratch_directory
from engine.errors import EngineError
from engine.speech.builtin import BuiltInSpeechEngine
from engine.speech.server import ServerSpeechEngine
from engine.speech.types import TAKE_FILE_SUFFIX, EngineVoice, Pronunciation, Speech, SpeechEngine

Synthesizer = Callable[[str, Path], Speech]


def get_speech_engine(engine_name: str) -> SpeechEngine:
    if engine_name == VoiceEngine.BUILT_IN:
        return BuiltInSpeechEngine()
    if not settings.SPEECH_SERVER_URL:
        raise EngineError("speech_failed", "the voice needs SPEECH_SERVER_URL, which is not set")
    return ServerSpeechEngine(
        settings.SPEECH_SERVER_URL, settings.SPEECH_SERVER_MODEL, settings.SPEECH_SERVER_API_KEY
    )


def create_synthesizer(voice: Voice, pronunciations: Sequence[Pronunciation]) -> Synthesizer:
    """Return a thread-safe function that writes a take of a text to a path."""
    if voice.deleted_at is not None:
        raise EngineError("voice_deleted", f"voice {voice.id} has been deleted")
    engine = get_speech_engine(voice.engine)
    engine_voice = EngineVoice(voice.engine_key, _read_model(voice))

    def synthesize_take(text: str, output_path: Path) -> Speech:
        return engine.synthesize_take(text, engine_voice, pronunciations, output_path)

    return synthesize_take


def store_preview(
    voice: Voice, text: str, prefix: str, pronunciations: Sequence[Pronunciation] = ()
) -> str:
    """Store a preview of `text` in the storage directory `prefix`, and return its key."""
    with create_scratch_directory() as directory:
        path = directory / f"preview{TAKE_FILE_SUFFIX}"
        create_synthesizer(voice, pronunciations)(text, path)
        key = f"{prefix}/{path.name}"
        get_storage().upload_file(path, key)
    return key


def _read_model(voice: Voice) -> bytes | None:
    if voice.model_key is None:
        return None
    with get_storage().open(voice.model_key) as model_file:
        return model_file.read()
