import json
from urllib.parse import urlencode

from django.db import transaction

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings

from core.tests.schema.operations import EXCLUDED_PATHS, OPERATIONS, SCHEMA

API = schemathesis.openapi.from_dict(SCHEMA)


@pytest.mark.parametrize(
    ("method", "path"),
    [(method, path) for method, path in OPERATIONS if path not in EXCLUDED_PATHS],
)
def test_generated_request_causes_no_server_error(client, resource_ids, method, path):
    @given(API[path][method].as_strategy())
    @settings(
        max_examples=8,
        derandomize=True,
        database=None,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    def send_request(case):
        url = f"/api/v1{path.format(**resource_ids)}?{urlencode(case.query or {})}"
        body = case.body if isinstance(case.body, dict) else {}
        body = {name: resource_ids.get(name, value) for name, value in body.items()}

        with transaction.atomic():
            response = client.generic(method, url, json.dumps(body), "application/json")
            transaction.set_rollback(True)

        assert response.status_code < 500

    send_request()
