"""Device sessions: one revocable bearer token and one push token per device."""

import hashlib
import secrets

from django.db import transaction

from core.models import DeviceSession, User


def create_session(user: User) -> str:
    """Return a new bearer token, of which only the hash is stored."""
    token = secrets.token_urlsafe(32)
    DeviceSession.objects.create(user=user, token_hash=_hash_token(token))
    return token


def find_session(token: str) -> DeviceSession | None:
    sessions = DeviceSession.objects.select_related("user")
    return sessions.filter(token_hash=_hash_token(token)).first()


def revoke_session(session: DeviceSession) -> None:
    session.delete()


@transaction.atomic
def set_push_token(session: DeviceSession, push_token: str | None) -> None:
    """Move `push_token` to `session`, so that a device never gets a previous user's messages."""
    if push_token is not None:
        DeviceSession.objects.filter(push_token=push_token).update(push_token=None)
    # Unlike `save_fields`, this does not raise if a sign-out has just deleted the row.
    DeviceSession.objects.filter(id=session.id).update(push_token=push_token)
    session.push_token = push_token


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
