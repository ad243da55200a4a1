from io import BytesIO

import numpy as np
import pytest
import soundfile

from engine.speech.audio import Audio, resample_audio
from engine.speech.builtin import BuiltInSpeechEngine
from engine.speech.clone.dtw import find_warping_path
from engine.speech.clone.model import convert_voice, deserialize_model
from engine.speech.enrolment.speakers import measure_speaker_distance
from engine.speech.tests.recordings import speak_text
from engine.speech.vocoder import analyze_voice

LINE = "Meet the lamp that folds flat and goes wherever you go."


@pytest.fixture(scope="module")
def clone(passage_reading):
    return BuiltInSpeechEngine().enrol_clone("clone", passage_reading)


def test_clone_speaks_within_a_semitone_of_the_reader(clone, take_path):
    expected_pitch_hz = analyze_voice(speak_text(LINE, "angus")).median_pitch_hz

    BuiltInSpeechEngine().synthesize_take(LINE, clone, (), take_path)

    frames = analyze_voice(resample_audio(Audio(*soundfile.read(take_path)), 16_000))
    assert frames.median_pitch_hz == pytest.approx(expected_pitch_hz, rel=0.059)


def test_clone_sounds_more_like_the_reader_than_its_base_voice_does(clone, passage_reading):
    model = deserialize_model(clone.model)
    base_audio = speak_text(LINE, model.base_voice_key)

    clone_audio = convert_voice(base_audio, model)

    assert measure_speaker_distance(analyze_voice(base_audio), passage_reading.frames) > 1.5
    assert measure_speaker_distance(analyze_voice(clone_audio), passage_reading.frames) < 1.3


def test_model_with_a_pickled_object_is_not_loaded():
    file = BytesIO()
    np.savez(file, weights=np.array([{}], dtype=object))

    with pytest.raises(ValueError, match="allow_pickle"):
        deserialize_model(file.getvalue())


def test_warping_path_pairs_repeated_frames_with_their_original():
    source = np.array([[0.0], [5.0], [9.0], [9.0]])
    target = np.array([[0.0], [5.0], [5.0], [9.0]])

    path = find_warping_path(source, target)

    assert path.tolist() == [[0, 0], [1, 1], [1, 2], [2, 3], [3, 3]]
