import pytest

from engine.speech.constants import ENROLMENT_PASSAGE
from engine.speech.enrolment.verification import verify_sample
from engine.speech.tests.recordings import encode_wav, speak_text


@pytest.fixture(scope="session")
def passage_reading(tmp_path_factory):
    """The enrolment passage as Angus reads it. No clone uses Angus as its base voice."""
    path = tmp_path_factory.mktemp("speech") / "sample"
    path.write_bytes(encode_wav(speak_text(ENROLMENT_PASSAGE, "angus").samples))
    return verify_sample(path)


@pytest.fixture
def take_path(tmp_path):
    return tmp_path / "take.wav"
