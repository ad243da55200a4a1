"""Deletes an account with its rows and files. Only `RetainedHash` rows remain."""

import logging
from uuid import UUID

from django.conf import settings
from django.db import transaction

import requests

from core.enums import Queue
from core.models import ScheduledTokenRevocation, SignInCode, User
from core.services import apple, voice_clones
from core.services.deletions import schedule_deletion
from core.services.dispatch import enqueue_task
from core.services.retained_hashes import retain_hash
from core.storage import scratch
from core.storage.keys import get_user_prefix

logger = logging.getLogger(__name__)


@transaction.atomic
def delete_account(user_id: UUID) -> None:
    """Running work stops at its next heartbeat, which finds its row deleted."""
    # Unlike `lock_user`, this lock also blocks new rows that refer to the user.
    user = User.objects.select_for_update().get(id=user_id)
    _retain_hashes(user)
    for voice in user.voices.filter(deleted_at=None):
        voice_clones.schedule_erasure(voice)
    if user.apple_refresh_token and settings.APPLE_PRIVATE_KEY:
        ScheduledTokenRevocation.objects.create(refresh_token=user.apple_refresh_token)
        enqueue_task("core.tasks.maintenance.revoke_apple_tokens", Queue.DEFAULT)
    SignInCode.objects.filter(email=user.email).delete()
    user.delete()
    schedule_deletion(get_user_prefix(user_id))


def delete_copies_of_deleted_users() -> None:
    """Delete this host's copies of bucket files whose user no longer exists."""
    user_ids = scratch.list_user_ids_with_copies()
    existing_ids = User.objects.filter(id__in=user_ids).values_list("id", flat=True)
    for user_id in user_ids.difference(existing_ids):
        scratch.delete_local_copies(get_user_prefix(user_id))


def revoke_apple_tokens() -> None:
    for revocation in ScheduledTokenRevocation.objects.all():
        form = {"token": revocation.refresh_token, "token_type_hint": "refresh_token"}
        try:
            apple.post_as_client("/auth/revoke", form)
        except requests.RequestException as error:
            logger.warning("Revoking an Apple token failed and stays scheduled: %s", error)
        else:
            revocation.delete()


def _retain_hashes(user: User) -> None:
    retain_hash("email", user.email)
    for purchase in user.purchases.all():
        retain_hash("transaction", purchase.store, purchase.store_transaction_id)
        if purchase.subscription_id:
            retain_hash("subscription", purchase.store, purchase.subscription_id)
