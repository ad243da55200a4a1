from uuid import uuid4

from core import factories
from core.tests.helpers import get_error, list_stored_keys, upload_file
from core.tests.voices.helpers import fetch_voice, send_consent
from engine.speech.constants import CONSENT_PHRASE
from engine.speech.tests.recordings import encode_wav, speak_text


def test_clone_without_the_checkbox_is_refused(user):
    response = send_consent(user, has_consent=False)

    assert get_error(response) == (400, "consent_required")
    assert not user.voices.exists()


def test_spoken_consent_is_kept_with_its_time(user, worker):
    send_consent(user, encode_wav(speak_text(CONSENT_PHRASE).samples))

    worker.run_all()

    voice = user.voices.get()
    assert voice.status == "recording"
    assert voice.consent_at is not None
    assert list_stored_keys() == [voice.consent_key]


def test_other_speech_is_not_taken_as_consent(user, client, worker):
    recording = encode_wav(speak_text("What a lovely day it is for a walk by the river.").samples)
    voice_id = send_consent(user, recording).json()["id"]

    worker.run_all()

    voice = fetch_voice(client, voice_id)
    assert (voice["status"], voice["error_code"]) == ("failed", "consent_not_heard")
    assert voice["consent_at"] is None


def test_refused_recording_is_erased(user, worker):
    send_consent(user, b"not audio")

    worker.run_all()

    assert list_stored_keys() == []


def test_repeated_request_creates_one_clone(user):
    voice_id = str(uuid4())
    send_consent(user, id=voice_id)

    response = send_consent(user, id=voice_id)

    assert response.json()["id"] == voice_id
    assert user.voices.count() == 1


def test_new_clone_replaces_an_unfinished_one(user, client, consented_voice_id):
    send_consent(user)

    assert client.get(f"/api/v1/voices/{consented_voice_id}").status_code == 404


def test_sixth_clone_is_refused(user):
    factories.ClonedVoiceFactory.create_batch(5, user=user)

    assert get_error(send_consent(user)) == (409, "too_many_voices")


def test_upload_of_another_user_is_not_found(user):
    upload_id = upload_file(factories.UserFactory(), b"consent", "voice_sample")

    assert send_consent(user, consent_upload_id=upload_id).status_code == 404


def test_id_of_another_users_clone_is_not_found(user):
    assert send_consent(user, id=factories.ClonedVoiceFactory().id).status_code == 404
