from core import factories
from core.services import voice_enrolment
from core.tests.helpers import (
    create_client,
    create_ready_ad,
    fetch_ad,
    get_error,
    list_stored_keys,
    revoice_hook,
)
from core.tests.voices.helpers import list_voice_names, send_sample


def test_deleted_clone_is_not_listed(user, client):
    voice = factories.ClonedVoiceFactory(user=user)

    response = client.delete(f"/api/v1/voices/{voice.id}")

    assert response.status_code == 204
    assert "My voice" not in list_voice_names(client)


def test_deletion_erases_the_files(client, worker, server_clone_id):
    client.delete(f"/api/v1/voices/{server_clone_id}")
    worker.run_all()

    assert list_stored_keys() == []


def test_deletion_erases_the_speech_servers_copy(client, worker, speech_server, server_clone_id):
    client.delete(f"/api/v1/voices/{server_clone_id}")
    worker.run_all()

    assert speech_server.voices == {}


def test_deletion_is_repeated_after_a_speech_server_outage(
    client, worker, speech_server, server_clone_id
):
    speech_server.forced_response = (503, b"")
    client.delete(f"/api/v1/voices/{server_clone_id}")
    worker.run_all()
    speech_server.forced_response = None

    voice_enrolment.delete_server_clones()

    assert speech_server.voices == {}


def test_clone_deleted_during_enrolment_leaves_nothing(
    speech_server, user, worker, verifiers, consented_voice_id
):
    def delete_clone(*readings):
        create_client(user).delete(f"/api/v1/voices/{consented_voice_id}")
        worker.run_all()

    verifiers.verify_speaker.side_effect = delete_clone
    send_sample(user, consented_voice_id)

    worker.run_all()

    assert list_stored_keys() == []
    assert speech_server.voices == {}


def test_ad_keeps_its_takes_after_its_voice_is_deleted(user, client):
    voice = factories.ClonedVoiceFactory(user=user)
    ad = create_ready_ad(user, voice=voice)

    client.delete(f"/api/v1/voices/{voice.id}")

    assert [line["state"] for line in fetch_ad(client, ad)["voice_lines"]] == ["ready", "ready"]


def test_line_of_a_deleted_voice_cannot_be_revoiced(user, client):
    voice = factories.ClonedVoiceFactory(user=user)
    ad = create_ready_ad(user, voice=voice)
    client.delete(f"/api/v1/voices/{voice.id}")

    assert get_error(revoice_hook(client, ad, "New words.")) == (409, "voice_deleted")


def test_studio_voice_cannot_be_deleted(client):
    assert client.delete(f"/api/v1/voices/{factories.StudioVoiceFactory().id}").status_code == 404


def test_clone_of_another_user_cannot_be_deleted(client):
    assert client.delete(f"/api/v1/voices/{factories.ClonedVoiceFactory().id}").status_code == 404
