from datetime import timedelta

from django.utils import timezone

import pytest

from core.services import recovery, voice_enrolment
from core.tests.helpers import (
    build_project_payload,
    download_file,
    get_error,
    list_stored_keys,
    upload_file,
)
from core.tests.voices.helpers import fetch_voice, send_consent, send_sample
from engine.errors import EngineError
from engine.speech.constants import CONSENT_PHRASE, ENROLMENT_PASSAGE
from engine.speech.tests.recordings import encode_wav, speak_text


def test_consent_and_passage_by_one_speaker_give_a_clone_with_a_preview(user, client, worker):
    voice_id = send_consent(user, encode_wav(speak_text(CONSENT_PHRASE).samples)).json()["id"]
    worker.run_all()

    send_sample(user, voice_id, encode_wav(speak_text(ENROLMENT_PASSAGE).samples))
    worker.run_all()

    voice = fetch_voice(client, voice_id)
    assert voice["status"] == "ready"
    assert download_file(voice["preview_url"]).startswith(b"RIFF")


def test_sample_before_verified_consent_is_refused(user):
    voice_id = send_consent(user).json()["id"]

    assert get_error(send_sample(user, voice_id)) == (409, "consent_required")


def test_clone_cannot_be_chosen_before_it_is_ready(user, client, consented_voice_id):
    payload = build_project_payload(user, voice_id=consented_voice_id)

    assert get_error(client.post("/api/v1/projects", payload)) == (409, "voice_not_ready")


def test_refused_sample_reports_its_cause(user, client, worker, verifiers, consented_voice_id):
    verifiers.verify_speaker.side_effect = EngineError("speaker_mismatch", "")

    send_sample(user, consented_voice_id)
    worker.run_all()

    voice = fetch_voice(client, consented_voice_id)
    assert (voice["status"], voice["error_code"]) == ("failed", "speaker_mismatch")


def test_refused_sample_is_retaken_without_new_consent(user, worker, verifiers, consented_voice_id):
    verifiers.verify_sample.side_effect = EngineError("recording_noisy", "")
    send_sample(user, consented_voice_id)
    worker.run_all()

    voice = send_sample(user, consented_voice_id).json()

    assert (voice["status"], voice["error_code"]) == ("processing", None)


def test_repeated_request_is_accepted(user, consented_voice_id):
    upload_id = upload_file(user, b"sample", "voice_sample")
    send_sample(user, consented_voice_id, upload_id=upload_id)

    assert send_sample(user, consented_voice_id, upload_id=upload_id).status_code == 202


def test_sample_of_a_ready_clone_cannot_be_replaced(user, server_clone_id):
    assert get_error(send_sample(user, server_clone_id)) == (409, "voice_has_sample")


def test_clone_is_enrolled_on_the_speech_server_when_one_is_set(speech_server, server_clone_id):
    assert list(speech_server.voices) == [f"clone-{server_clone_id}"]


def test_clone_whose_message_was_lost_is_processed_after_recovery(user, worker, verifiers):
    send_consent(user)
    worker.messages.clear()
    user.voices.update(heartbeat_at=timezone.now() - timedelta(hours=1))

    recovery.recover_lost_work()
    worker.run_all()

    assert user.voices.get().status == "recording"


def test_clone_that_lost_three_workers_fails(user):
    send_consent(user)
    user.voices.update(heartbeat_at=timezone.now() - timedelta(hours=1), attempt_count=3)

    recovery.recover_lost_work()

    assert user.voices.get().error_code == "worker_lost"


@pytest.mark.usefixtures("speech_server")
def test_failed_enrolment_keeps_only_the_consent(user, worker, consented_voice_id, monkeypatch):
    store_preview = voice_enrolment.store_preview

    def store_preview_and_fail(*arguments):
        store_preview(*arguments)
        raise EngineError("speech_failed", "")

    monkeypatch.setattr(voice_enrolment, "store_preview", store_preview_and_fail)
    send_sample(user, consented_voice_id)

    worker.run_all()

    assert list_stored_keys() == [user.voices.get().consent_key]
