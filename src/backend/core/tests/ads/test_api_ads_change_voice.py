import pytest

from core.factories import ClonedVoiceFactory, StudioVoiceFactory
from core.tests.helpers import fetch_ad, get_balance, get_error
from engine.errors import EngineError

pytestmark = pytest.mark.usefixtures("synthesizer")


def change_voice(client, ad, voice):
    return client.post(f"/api/v1/ads/{ad.id}/voice", {"voice_id": str(voice.id)})


def test_change_voice_charges_each_line(user, client, ad):
    change_voice(client, ad, StudioVoiceFactory(engine_key="rowan"))

    assert get_balance(user) == 98


def test_change_voice_speaks_every_line(client, ad, worker):
    voice = StudioVoiceFactory(engine_key="rowan")

    change_voice(client, ad, voice)
    worker.run_all()

    lines = fetch_ad(client, ad)["voice_lines"]
    assert [line["take"]["voice_id"] for line in lines] == [str(voice.id)] * 2


def test_change_back_to_an_earlier_voice_is_free(client, ad, worker):
    change_voice(client, ad, StudioVoiceFactory(engine_key="rowan"))
    worker.run_all()

    job = change_voice(client, ad, StudioVoiceFactory(engine_key="clara")).json()

    assert (job["state"], job["credits_charged"]) == ("succeeded", 0)


def test_failed_change_restores_the_voice(client, ad, worker, synthesizer):
    synthesizer.side_effect = EngineError("speech_failed", "synthesis failed")

    change_voice(client, ad, StudioVoiceFactory(engine_key="rowan"))
    worker.run_all()

    assert fetch_ad(client, ad)["voice"]["name"] == "Clara"


def test_failed_change_is_refunded(user, client, ad, worker, synthesizer):
    synthesizer.side_effect = EngineError("speech_failed", "synthesis failed")

    change_voice(client, ad, StudioVoiceFactory(engine_key="rowan"))
    worker.run_all()

    assert get_balance(user) == 100


def test_change_voice_to_another_users_clone_is_not_found(client, ad):
    assert get_error(change_voice(client, ad, ClonedVoiceFactory())) == (404, "not_found")
