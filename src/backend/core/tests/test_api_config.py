import json
from importlib.resources import files

from rest_framework.test import APIClient


def test_config_gives_the_welcome_credits_before_sign_in():
    assert APIClient().get("/api/v1/config").json()["prices"]["welcome_credits"] == 60


def test_config_carries_the_drawing_data_of_the_shared_cases():
    expected = json.loads((files("engine.timeline") / "cases.json").read_text())["config"]

    config = APIClient().get("/api/v1/config").json()

    assert {name: config[name] for name in expected} == expected
