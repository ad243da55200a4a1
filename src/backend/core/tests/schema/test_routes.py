import json
import re
from uuid import uuid4

import pytest
import yaml
from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.renderers import OpenApiYamlRenderer
from rest_framework.test import APIClient

from core.factories import StudioVoiceFactory, UserFactory
from core.tests.helpers import create_client, fetch_ad, get_error, upload_file
from core.tests.schema.operations import OPERATIONS, SCHEMA

PRIVATE_OPERATIONS = [
    (method, path) for method, path in OPERATIONS if SCHEMA["paths"][path][method].get("security")
]


def test_openapi_file_is_current():
    generated_schema = SchemaGenerator().get_schema(public=True)

    assert yaml.safe_load(OpenApiYamlRenderer().render(generated_schema)) == SCHEMA


def test_only_sign_in_config_and_store_notifications_need_no_token():
    public_paths = {path for _, path in set(OPERATIONS) - set(PRIVATE_OPERATIONS)}

    assert public_paths == {
        "/auth/apple",
        "/auth/code/request",
        "/auth/code/verify",
        "/config",
        "/store/app-store-notifications",
    }


@pytest.mark.parametrize(("method", "path"), PRIVATE_OPERATIONS)
def test_route_refuses_a_request_without_a_token(method, path):
    url = "/api/v1" + re.sub(r"\{\w+\}", str(uuid4()), path)

    response = APIClient().generic(method, url)

    assert get_error(response) == (401, "not_authenticated")


@pytest.mark.parametrize(
    ("method", "path"), [(method, path) for method, path in OPERATIONS if "{" in path]
)
def test_route_hides_another_users_resource(client, ad, resource_ids, method, path):
    other_user = UserFactory()
    url = f"/api/v1{path.format(**resource_ids)}?offset_bytes=0"
    body_for_any_route = fetch_ad(client, ad) | {
        "text": "New words.",
        "upload_id": upload_file(other_user, b"audio", "voice_sample"),
        "voice_id": str(StudioVoiceFactory().id),
        "voice_line_id": str(ad.voice_lines.first().id),
    }

    response = create_client(other_user).generic(
        method, url, json.dumps(body_for_any_route), "application/json"
    )

    assert get_error(response) == (404, "not_found")
