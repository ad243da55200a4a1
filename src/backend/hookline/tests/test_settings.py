import os
import subprocess
import sys
from pathlib import Path

import pytest

from hookline.environment import read_environment

PRODUCTION_ENVIRONMENT = {
    "SECRET_KEY": "0123456789-abcdefghijklmnopqrstuvwxyz-ABCDEFGHIJKLMNOPQRSTUVWXYZ",
    "ALLOWED_HOSTS": "api.example.com",
    "DATABASE_URL": "postgresql://hookline:database-password@db.example.com/hookline",
    "REDIS_URL": "redis://redis.example.com",
    "EMAIL_HOST": "smtp.example.com",
    "EMAIL_FROM": "hookline@example.com",
}
LOAD_API = "import sys, django.urls, hookline.wsgi"


def run_python(*arguments, **variables):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=Path(__file__).parents[2],
        env={"PATH": os.environ["PATH"], **PRODUCTION_ENVIRONMENT, **variables},
        capture_output=True,
        text=True,
        check=False,
    )


def test_production_settings_pass_the_deployment_checks():
    process = run_python("manage.py", "check", "--deploy", "--fail-level", "WARNING")

    assert process.returncode == 0, process.stderr


def test_missing_secret_stops_start_up_without_printing_other_secrets():
    process = run_python("manage.py", "check", SECRET_KEY="")

    assert process.returncode == 1
    assert "SECRET_KEY" in process.stderr
    assert "database-password" not in process.stderr


@pytest.mark.parametrize(
    ("name", "value"),
    [("DATABASE_URL", "hookline"), ("REDIS_URL", "localhost:6379"), ("LOG_LEVEL", "verbose")],
)
def test_invalid_variable_is_named(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name):
        read_environment()


def test_api_process_imports_no_worker_library_and_no_dev_code():
    process = run_python("-c", f"{LOAD_API}; print(*sys.modules)")

    modules = set(process.stdout.split())
    assert "core.api.urls" in modules
    assert modules & {"av", "cv2", "dev", "lemminflect", "pyvips", "pyworld", "scipy"} == set()


def test_production_has_no_dev_route():
    process = run_python("-c", f"{LOAD_API}; django.urls.resolve('/dev/sign-in-code')")

    assert "Resolver404" in process.stderr
