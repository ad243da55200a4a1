import pytest

from core.tests.helpers import (
    HOOK_TEXT,
    create_client,
    create_ready_ad,
    create_user_with_credits,
    edit_timeline,
    fetch_ad,
    get_balance,
    get_error,
    revoice_hook,
)
from engine.errors import EngineError

pytestmark = pytest.mark.usefixtures("synthesizer")


def fetch_hook(client, ad):
    line = fetch_ad(client, ad)["voice_lines"][0]
    return line["state"], line["text"], line["take"]["text"]


def test_revoice_charges_one_credit(user, client, ad):
    revoice_hook(client, ad, "New words.")

    assert get_balance(user) == 99


def test_line_is_pending_until_it_is_spoken(client, ad):
    revoice_hook(client, ad, "New words.")

    assert fetch_hook(client, ad) == ("pending", "New words.", HOOK_TEXT)


def test_interactive_queue_attaches_the_new_take(client, ad, worker):
    revoice_hook(client, ad, "New words.")

    worker.run_all("interactive")

    assert fetch_hook(client, ad) == ("ready", "New words.", "New words.")


def test_finished_job_lists_its_take(client, ad, worker):
    job_id = revoice_hook(client, ad, "New words.").json()["id"]
    worker.run_all()

    job = client.get(f"/api/v1/jobs/{job_id}").json()

    assert (job["state"], [take["text"] for take in job["takes"]]) == ("succeeded", ["New words."])


def test_revoice_keeps_the_timeline_version(client, ad, worker):
    revoice_hook(client, ad, "New words.")
    worker.run_all()

    assert fetch_ad(client, ad)["timeline_version"] == 1


def test_unchanged_text_is_free(user, client, ad):
    job = revoice_hook(client, ad, HOOK_TEXT).json()

    assert (job["state"], get_balance(user)) == ("succeeded", 100)


@pytest.mark.parametrize("text", ["Cafe\u0301 time.", "Café  time.", "Café\r\ntime."])
def test_text_that_differs_only_in_spacing_or_composition_is_free(client, ad, text):
    revoice_hook(client, ad, "Café time.")

    assert revoice_hook(client, ad, text).json()["credits_charged"] == 0


def test_text_that_is_being_spoken_is_not_charged_again(user, client, ad):
    revoice_hook(client, ad, "New words.")
    revoice_hook(client, ad, "New words.")

    assert get_balance(user) == 99


def test_undo_restores_the_earlier_take(client, ad, worker):
    revoice_hook(client, ad, "New words.")
    worker.run_all()

    edit_timeline(client, ad, line={"text": HOOK_TEXT})

    assert fetch_hook(client, ad) == ("ready", HOOK_TEXT, HOOK_TEXT)


def test_later_edit_wins_when_the_earlier_finishes_last(client, ad, worker, synthesizer):
    synthesize_take = synthesizer.side_effect

    def synthesize_after_second_edit(text, output_path):
        synthesizer.side_effect = synthesize_take
        revoice_hook(client, ad, "Second edit.")
        worker.run_all()
        return synthesize_take(text, output_path)

    synthesizer.side_effect = synthesize_after_second_edit
    revoice_hook(client, ad, "First edit.")

    worker.run_all()

    assert fetch_hook(client, ad) == ("ready", "Second edit.", "Second edit.")


def test_failed_revoice_restores_the_take(client, ad, worker, synthesizer):
    synthesizer.side_effect = EngineError("speech_failed", "synthesis failed")
    revoice_hook(client, ad, "New words.")

    worker.run_all()

    assert fetch_hook(client, ad) == ("failed", HOOK_TEXT, HOOK_TEXT)


def test_failed_revoice_is_refunded(user, client, ad, worker, synthesizer):
    synthesizer.side_effect = EngineError("speech_failed", "synthesis failed")
    revoice_hook(client, ad, "New words.")

    worker.run_all()

    assert get_balance(user) == 100


def test_revoice_without_credits_keeps_the_line():
    user = create_user_with_credits(0)
    client, ad = create_client(user), create_ready_ad(user)

    response = revoice_hook(client, ad, "New words.")

    assert get_error(response) == (402, "insufficient_credits")
    assert fetch_hook(client, ad) == ("ready", HOOK_TEXT, HOOK_TEXT)


def test_revoice_refuses_text_without_words(client, ad):
    assert get_error(revoice_hook(client, ad, "🔥🔥")) == (400, "nothing_to_say")
