"""The built-in speech engine."""

from collections.abc import Sequence
from pathlib import Path

from engine.speech.clone.fitting import fit_clone
from engine.speech.clone.model import convert_voice, deserialize_model, serialize_model
from engine.speech.enrolment.reading import Reading
from engine.speech.flite import FLITE_VOICES, synthesize_words
from engine.speech.takes import prepare_words, write_take
from engine.speech.types import EngineVoice, Pronunciation, Speech


class BuiltInSpeechEngine:
    """Speaks with Flite. A clone converts a Flite voice to the user's pitch and tone."""

    def synthesize_take(
        self,
        text: str,
        voice: EngineVoice,
        pronunciations: Sequence[Pronunciation],
        output_path: Path,
    ) -> Speech:
        words = prepare_words(text, pronunciations)
        if voice.model is None:
            audio, word_ranges = synthesize_words(words, FLITE_VOICES[voice.key])
        else:
            model = deserialize_model(voice.model)
            audio, word_ranges = synthesize_words(words, FLITE_VOICES[model.base_voice_key])
            audio = convert_voice(audio, model)
        return write_take(text, words, audio, word_ranges, output_path)

    def enrol_clone(self, key: str, reading: Reading) -> EngineVoice:
        return EngineVoice(key, serialize_model(fit_clone(reading)))

    def delete_clone(self, key: str) -> None:
        """The caller stores the model, so the engine holds nothing to erase."""
