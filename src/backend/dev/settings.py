"""Development and test settings: local defaults, stand-ins and the /dev/ routes."""

import os
from pathlib import Path

DATA_DIRECTORY = Path(__file__).resolve().parent.parent / ".data"
DATA_DIRECTORY.mkdir(exist_ok=True)

ENVIRONMENT_DEFAULTS = {
    "SECRET_KEY": "development-only-secret-key-that-protects-no-real-account",
    "ALLOWED_HOSTS": "*",
    "DATABASE_URL": "postgresql:///hookline",
    # runserver starts a thread per connection, and each would keep a database connection open.
    "DATABASE_CONNECTION_MAX_AGE_SEC": "0",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "REQUIRE_HTTPS": "false",
    "PROXY_COUNT": "0",
    "EMAIL_HOST": "localhost",
    "EMAIL_FROM": "Hookline <hookline@example.com>",
    "APPLE_BUNDLE_ID": "com.hookline.app",
    "SCRATCH_DIRECTORY": str(DATA_DIRECTORY / "scratch"),
}
for name, value in ENVIRONMENT_DEFAULTS.items():
    os.environ.setdefault(name, value)

from hookline.settings import *  # noqa: E402, F403
from hookline.settings import (  # noqa: E402
    INSTALLED_APPS,
    MIDDLEWARE,
    RECEIPT_VERIFIERS,
    REST_FRAMEWORK,
)

ROOT_URLCONF = "dev.urls"
INSTALLED_APPS += ["corsheaders", "dev"]
MIDDLEWARE.insert(0, "corsheaders.middleware.CorsMiddleware")

CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(127\.0\.0\.1|localhost):\d+$"]
CORS_ALLOW_HEADERS = ["authorization", "content-type", "idempotency-key", "range"]
CORS_EXPOSE_HEADERS = ["content-length", "content-range", "retry-after"]

CELERY_BEAT_SCHEDULE_FILENAME = str(DATA_DIRECTORY / "celerybeat")

EMAIL_BACKEND = "dev.mail.CacheEmailBackend"
APPLE_KEY_PROVIDER = "dev.apple.get_public_key"
PUSH_SENDER = "dev.push.store_notification"
RECEIPT_VERIFIERS = {**RECEIPT_VERIFIERS, "fake": "dev.store.read_receipt"}
LOOKUP_ALLOWED_ADDRESSES = ["127.0.0.1:8099"]
REST_FRAMEWORK["DEFAULT_THROTTLE_RATES"] |= {"sign_in": "6000/min", "lookup": "600/min"}
