import pytest

from core import factories
from core.services import voice_previews
from core.tests.helpers import download_file, fetch_ad, revoice_hook
from core.tests.voices.helpers import fetch_voice, list_voice_names


@pytest.fixture
def server_voices(settings, speech_server):
    settings.SPEECH_SERVER_VOICES = ["vivian", "old_ben"]
    voice_previews.prepare_studio_voices()


def test_list_ends_with_the_users_own_clones(user, client):
    factories.ClonedVoiceFactory(user=user, name="Mine")
    factories.ClonedVoiceFactory(name="Theirs")

    assert list_voice_names(client)[-1] == "Mine"


def test_studio_voice_has_a_preview(client):
    voice = factories.StudioVoiceFactory()

    voice_previews.prepare_studio_voices()

    assert download_file(fetch_voice(client, voice.id)["preview_url"]).startswith(b"RIFF")


def test_voices_of_a_speech_server_replace_the_built_in_ones(client, server_voices):
    assert list_voice_names(client) == ["Vivian", "Old Ben"]


def test_older_ad_keeps_its_built_in_voice_when_a_speech_server_is_set(
    client, ad, worker, speech_server
):
    revoice_hook(client, ad, "New words.")

    worker.run_all()

    assert fetch_ad(client, ad)["voice_lines"][0]["take"]["text"] == "New words."
    assert speech_server.speech_requests == []
