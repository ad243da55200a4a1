"""The layout of storage. Every file of a user lies under that user's prefix."""

import posixpath
from uuid import UUID


def get_user_prefix(user_id: UUID) -> str:
    return f"users/{user_id}"


def get_upload_prefix(user_id: UUID, upload_id: UUID) -> str:
    return f"{get_user_prefix(user_id)}/uploads/{upload_id}"


def get_product_prefix(user_id: UUID, product_id: UUID) -> str:
    return f"{get_user_prefix(user_id)}/products/{product_id}"


def get_clip_prefix(user_id: UUID, upload_id: UUID) -> str:
    """Uses the server-made `upload_id`, so no client-supplied id can overwrite an original."""
    return f"{get_user_prefix(user_id)}/clips/{upload_id}"


def get_voice_prefix(user_id: UUID, voice_id: UUID) -> str:
    return f"{get_user_prefix(user_id)}/voices/{voice_id}"


def get_ad_prefix(user_id: UUID, ad_id: UUID) -> str:
    return f"{get_user_prefix(user_id)}/ads/{ad_id}"


def get_cache_prefix(user_id: UUID) -> str:
    return f"{get_user_prefix(user_id)}/cache"


def get_clip_cache_prefix(user_id: UUID, clip_id: UUID) -> str:
    return f"{get_cache_prefix(user_id)}/clips/{clip_id}"


def get_parent_prefix(key: str) -> str:
    return posixpath.dirname(key)
