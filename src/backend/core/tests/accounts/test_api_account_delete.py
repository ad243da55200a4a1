from urllib.parse import parse_qs
from uuid import uuid4

from django.apps import apps

import pytest
import responses

from core.factories import ClonedVoiceFactory, UserFactory
from core.models import ScheduledCloneDeletion, ScheduledTokenRevocation, Voice
from core.storage.cache import get_file_cache
from core.storage.scratch import get_local_copies
from core.tasks import maintenance
from core.tests.accounts.helpers import receive_code, request_code, verify_code
from core.tests.helpers import (
    build_project_payload,
    create_client,
    create_ready_ad,
    list_stored_keys,
    run_cleanup_after,
    start_project,
    upload_file,
)
from core.tests.purchases.helpers import build_period, configure_stores, post_transaction

pytestmark = pytest.mark.usefixtures("synthesizer", "renderer")

REVOKE_URL = "https://appleid.apple.com/auth/revoke"


def count_rows_by_model():
    """Count the rows of every table that has any, without the studio voices."""
    row_counts = {model.__name__: model.objects.count() for model in apps.get_models()}
    row_counts["Voice"] = Voice.objects.exclude(kind="studio").count()
    return {name: row_count for name, row_count in row_counts.items() if row_count}


def write_segment(path):
    path.write_bytes(b"segment")


def cache_segment(user):
    get_file_cache(user.id).get_or_create("clips/1/segment.mp4", write_segment)


def test_deletion_leaves_only_hashes(user, client, worker, settings):
    configure_stores(settings)
    post_transaction(client, build_period(user))
    client.post("/api/v1/projects", build_project_payload(user), headers={"Idempotency-Key": "1"})
    worker.run_all()
    start_project(user)
    upload_file(user, b"footage")
    cache_segment(user)
    ClonedVoiceFactory(user=user)
    request_code(user.email)

    client.delete("/api/v1/account")
    worker.run_all()
    run_cleanup_after(minutes=21)

    assert count_rows_by_model() == {"RetainedHash": 3}
    assert list_stored_keys() == []


def test_deletion_keeps_the_data_of_other_users(client, worker):
    other_user = UserFactory()
    create_ready_ad(other_user)
    cache_segment(other_user)

    client.delete("/api/v1/account")
    worker.run_all()

    assert (other_user.projects.count(), len(list_stored_keys())) == (1, 1)


def test_deletion_ends_the_sessions_of_other_devices(user, client):
    other_device = create_client(user)

    client.delete("/api/v1/account")

    assert other_device.get("/api/v1/account").status_code == 401


def test_deletion_during_a_render_leaves_no_file(user, client, worker, renderer):
    def delete_account(timeline, on_progress):
        client.delete("/api/v1/account")
        worker.run_all()

    start_project(user)
    renderer.side_effect = delete_account

    worker.run_all()
    run_cleanup_after(minutes=21)

    assert (list_stored_keys(), count_rows_by_model()) == ([], {"RetainedHash": 1})


def test_worker_deletes_only_its_copies_of_a_deleted_user(user):
    keys = [f"users/{user_id}/segment.mp4" for user_id in (user.id, uuid4())]
    paths = [get_local_copies().get_or_create(key, write_segment) for key in keys]

    maintenance.prune_scratch_directory()

    assert [path.exists() for path in paths] == [True, False]


def test_deletion_schedules_the_erasure_of_a_server_clone(user, client):
    ClonedVoiceFactory(user=user, engine="server", engine_key="clone-1")

    client.delete("/api/v1/account")

    assert ScheduledCloneDeletion.objects.get().engine_key == "clone-1"


def test_signing_up_again_grants_no_welcome_credits(user, client):
    client.delete("/api/v1/account")

    response = verify_code(receive_code(user.email), user.email)

    assert response.json()["user"]["credit_balance"] == 0


@responses.activate
def test_deletion_revokes_the_apple_token(user, client, worker, client_key):
    user.save_fields(apple_refresh_token="refresh-1")
    revocation = responses.post(REVOKE_URL)

    client.delete("/api/v1/account")
    worker.run_all()

    assert parse_qs(revocation.calls[0].request.body)["token"] == ["refresh-1"]


@responses.activate
def test_failed_revocation_is_repeated_by_the_scheduler(user, client, worker, client_key):
    user.save_fields(apple_refresh_token="refresh-1")
    responses.post(REVOKE_URL, status=503)
    responses.post(REVOKE_URL, status=200)
    client.delete("/api/v1/account")
    worker.run_all()

    maintenance.delete_expired_data()

    assert (len(responses.calls), ScheduledTokenRevocation.objects.count()) == (2, 0)
