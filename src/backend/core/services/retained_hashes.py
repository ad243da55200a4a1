"""Keyed hashes of what a deleted account was granted, so that no grant is repeated."""

from typing import Literal

from django.utils.crypto import salted_hmac

from core.models import RetainedHash

Kind = Literal["email", "transaction", "subscription"]


def retain_hash(kind: Kind, *identifier_parts: str) -> None:
    RetainedHash.objects.get_or_create(digest=_compute_digest(kind, identifier_parts))


def is_hash_retained(kind: Kind, *identifier_parts: str) -> bool:
    return RetainedHash.objects.filter(digest=_compute_digest(kind, identifier_parts)).exists()


def _compute_digest(kind: Kind, identifier_parts: tuple[str, ...]) -> str:
    identifier = ":".join(identifier_parts)
    return salted_hmac(f"retained-{kind}", identifier, algorithm="sha256").hexdigest()
