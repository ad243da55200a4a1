import json
from datetime import timedelta

import pytest
import requests
import responses

from core.services import notifications
from core.tests.helpers import start_project
from engine.errors import EngineError

GATEWAY_URL = "https://push.example.com/send"


@pytest.fixture(autouse=True)
def gateway(settings, client, synthesizer, renderer):
    settings.PUSH_SENDER = "core.services.push_gateway.send_to_gateway"
    settings.PUSH_GATEWAY_URL = GATEWAY_URL
    client.patch("/api/v1/account", {"push_token": "device-1"})
    with responses.RequestsMock(assert_all_requests_are_fired=False) as server:
        server.post(GATEWAY_URL)
        yield server


def list_messages(gateway):
    return [json.loads(call.request.body) for call in gateway.calls]


def test_finished_ad_notifies_the_device(user, worker, gateway):
    project = start_project(user)

    worker.run_all()

    [message] = list_messages(gateway)
    assert (message["token"], message["title"]) == ("device-1", "Your ad for Trail Bottle is ready")
    assert message["data"] == {"project_id": str(project.id), "ad_id": str(project.ads.get().id)}


def test_failed_ad_notifies_of_the_refund(user, worker, gateway, renderer):
    renderer.side_effect = EngineError("render_failed", "encoder failed")
    start_project(user)

    worker.run_all()

    assert list_messages(gateway)[0]["body"] == "Your credits are back. Tap to retry."


def test_signed_out_device_is_not_notified(client, ad, worker, gateway):
    notifications.schedule_notification(ad)
    client.post("/api/v1/auth/signout")

    worker.run_all()

    assert list_messages(gateway) == []


def test_task_delivered_twice_notifies_once(ad, worker, gateway):
    notifications.schedule_notification(ad)
    worker.messages *= 2

    worker.run_all()

    assert len(list_messages(gateway)) == 1


def test_recovery_resends_after_a_gateway_failure(ad, worker, gateway, settings):
    settings.HEARTBEAT_TIMEOUT = timedelta(0)
    gateway.replace("POST", GATEWAY_URL, status=503)
    notifications.schedule_notification(ad)
    with pytest.raises(requests.HTTPError):
        worker.run_all()
    gateway.replace("POST", GATEWAY_URL, status=200)

    notifications.recover_unsent_notifications()
    worker.run_all()

    assert [call.response.status_code for call in gateway.calls] == [503, 200]
