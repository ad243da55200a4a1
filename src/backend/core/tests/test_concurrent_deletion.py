"""Requests that arrive while another transaction is deleting their resource."""

from concurrent.futures import ThreadPoolExecutor

from django.db import connection, transaction

import pytest

from core.factories import ClipFactory
from core.services.account_deletion import delete_account
from core.services.projects import delete_project
from core.tests.helpers import run_concurrently, wait_until

pytestmark = pytest.mark.django_db(transaction=True)


def is_blocking_another_connection():
    with connection.cursor() as cursor:
        cursor.execute("SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")
        return cursor.rowcount > 0


def send_during_deletion(send_request, delete_rows):
    """Commit `delete_rows` once `send_request` waits for its locks, and return the response."""
    with ThreadPoolExecutor(1) as executor, transaction.atomic():
        delete_rows()
        future = executor.submit(run_concurrently, send_request, 1)
        wait_until(is_blocking_another_connection)
    return future.result()[0]


def test_caption_update_during_project_deletion_is_not_found(user, client, ad):
    response = send_during_deletion(
        lambda: client.patch(f"/api/v1/ads/{ad.id}", {"caption": "Hi"}),
        lambda: delete_project(user, ad.project_id),
    )

    assert response.status_code == 404


def test_clip_update_during_account_deletion_is_not_found(user, client):
    clip = ClipFactory(user=user)

    response = send_during_deletion(
        lambda: client.patch(f"/api/v1/clips/{clip.id}", {"label": "The pour"}),
        lambda: delete_account(user.id),
    )

    assert response.status_code == 404


def test_push_token_update_during_sign_out_succeeds(user, client):
    response = send_during_deletion(
        lambda: client.patch("/api/v1/account", {"push_token": "device-1"}),
        user.sessions.all().delete,
    )

    assert response.status_code == 200
