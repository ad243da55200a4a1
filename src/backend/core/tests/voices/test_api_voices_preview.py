from unittest.mock import Mock

from kombu.exceptions import OperationalError

from core import factories
from core.tasks.voices import store_pronunciation_preview
from core.tests.helpers import download_file, get_balance, get_error
from hookline.celery import app


def request_preview(client, text, voice=None):
    voice = voice or factories.StudioVoiceFactory()
    return client.post(f"/api/v1/voices/{voice.id}/preview", {"text": text})


def test_pronunciation_preview_is_free(user, client, monkeypatch):
    monkeypatch.setattr(
        app, "send_task", lambda _, args, **options: store_pronunciation_preview.apply(args)
    )

    response = request_preview(client, "hoo-guh")

    assert download_file(response.json()["audio_url"]).startswith(b"RIFF")
    assert get_balance(user) == 100


def test_preview_of_only_emoji_is_refused(client):
    assert get_error(request_preview(client, "🔥")) == (400, "nothing_to_say")


def test_preview_in_another_users_clone_is_not_found(client):
    assert request_preview(client, "hello", factories.ClonedVoiceFactory()).status_code == 404


def test_preview_without_a_broker_is_unavailable(client, monkeypatch):
    monkeypatch.setattr(app, "send_task", Mock(side_effect=OperationalError))

    assert get_error(request_preview(client, "hello")) == (503, "speech_failed")
