"""Starts from a valid body for each route, and replaces one value at a time."""

import json
from copy import deepcopy
from uuid import uuid4

from django.db import transaction

import pytest
import pyvips

from core.factories import ClonedVoiceFactory, UserFactory
from core.services import clips
from core.tests.helpers import (
    build_project_payload,
    create_ready_ad,
    fetch_ad,
    upload_file,
)
from core.tests.schema.operations import EXCLUDED_PATHS, OPERATIONS, SCHEMA
from engine.footage.types import ClipProbe

INVALID_VALUES = [None, "", "\x00", "\ud800", "NaN", -1, 2**63, [{}]]
# These take a code or a signature, so their own tests cover them.
SIGNED_PATHS = {"/auth/code/verify", "/purchases", "/store/app-store-notifications"}


def get_body_schema(method, path):
    content = SCHEMA["paths"][path][method].get("requestBody", {}).get("content", {})
    return content.get("application/json", {}).get("schema")


def list_fields(schema, location=()):
    """Yield the location and the schema of every nested value, with index 0 for a list."""
    if "$ref" in schema:
        schema = SCHEMA["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    if location:
        yield location, schema
    children = {0: schema["items"]} if "items" in schema else schema.get("properties", {})
    for name, child in children.items():
        yield from list_fields(child, (*location, name))


BODY_OPERATIONS = [
    (method, path)
    for method, path in OPERATIONS
    if get_body_schema(method, path) and path not in EXCLUDED_PATHS | SIGNED_PATHS
]
ID_FIELDS = [
    (method, path, location)
    for method, path in BODY_OPERATIONS
    for location, schema in list_fields(get_body_schema(method, path))
    # `segment_id` refers to a segment of the same body.
    if schema.get("format") == "uuid" and location[-1] != "segment_id"
]


def set_nested_value(container, location, value):
    for key in location[:-1]:
        container = container[key]
    container[location[-1]] = value


def upload_files(user):
    image = pyvips.Image.black(8, 8).pngsave_buffer()
    return {
        kind: upload_file(user, image, kind) for kind in ("clip", "product_image", "voice_sample")
    }


@pytest.fixture
def valid_bodies(user, client, ad, resource_ids, monkeypatch):
    monkeypatch.setattr(clips, "probe_clip", lambda path: ClipProbe(2000, 90, 160, False))
    user.voices.update(status="recording", consent_at=user.created_at)
    upload_ids = upload_files(user)
    product = {"name": "Mug", "key_points": ["Red"]}
    return {
        "/account": {"push_token": "device-1"},
        "/ads/{ad_id}": {"caption": "New"},
        "/ads/{ad_id}/render": {"timeline_version": 1},
        "/ads/{ad_id}/revoice": {"voice_line_id": str(ad.voice_lines.first().id), "text": "New."},
        "/ads/{ad_id}/timeline": fetch_ad(client, ad),
        "/ads/{ad_id}/voice": {"voice_id": str(ad.voice_id)},
        "/auth/code/request": {"email": "new@example.com"},
        "/clips": {
            "upload_id": upload_ids["clip"],
            "product_id": resource_ids["product_id"],
            "source": "imported",
        },
        "/clips/{clip_id}": {"label": "New"},
        "/products": product,
        "/products/{product_id}": product,
        "/projects": build_project_payload(user, user.clips.get()),
        "/uploads": {"kind": "clip", "size_bytes": 1},
        "/voices": {
            "id": str(uuid4()),
            "name": "New",
            "has_consent": True,
            "consent_upload_id": upload_ids["voice_sample"],
        },
        "/voices/{voice_id}/sample": {"upload_id": upload_ids["voice_sample"]},
    }


@pytest.fixture
def send_body(client, resource_ids, valid_bodies, method, path):
    """Return a function that sends the route's body with one replacement, and rolls back."""

    def send_request(location=(), value=None):
        body = deepcopy(valid_bodies[path])
        if location:
            set_nested_value(body, location, value)
        url = f"/api/v1{path.format(**resource_ids)}"
        with transaction.atomic():
            response = client.generic(method, url, json.dumps(body), "application/json")
            transaction.set_rollback(True)
        return response.status_code

    return send_request


def create_foreign_id(path, location):
    """Return the id of another user's resource of the kind that the field expects."""
    user = UserFactory()
    ad = create_ready_ad(user)
    name = location[-1]
    if name == "id":
        name = location[0] if len(location) > 1 else path
    if name.endswith("upload_id"):
        kinds = {"clips": "clip", "products": "product_image", "voices": "voice_sample"}
        return upload_files(user)[kinds[path.split("/")[1]]]
    resources = {
        **dict.fromkeys(("clip_id", "/clips"), user.clips.get()),
        **dict.fromkeys(("product_id", "/products"), ad.project.product),
        **dict.fromkeys(("voice_id", "/voices"), ClonedVoiceFactory(user=user)),
        **dict.fromkeys(("voice_line_id", "voice_lines"), ad.voice_lines.first()),
        "segments": ad.segments.first(),
    }
    return str(resources[name].id)


@pytest.mark.parametrize(("method", "path"), BODY_OPERATIONS)
def test_valid_body_is_accepted(send_body):
    assert send_body() < 300


@pytest.mark.parametrize(("method", "path", "location"), ID_FIELDS, ids=str)
def test_body_hides_another_users_resource(send_body, path, location):
    foreign_id = create_foreign_id(path, location)
    last_item_location = tuple(-1 if part == 0 else part for part in location)

    assert send_body(last_item_location, foreign_id) == 404


@pytest.mark.parametrize(("method", "path"), BODY_OPERATIONS)
def test_invalid_value_causes_no_server_error(send_body, method, path):
    locations = [location for location, _ in list_fields(get_body_schema(method, path))]

    statuses = {send_body(location, value) for location in locations for value in INVALID_VALUES}

    assert max(statuses) < 500
