"""Production settings. `dev.settings` extends them for development and tests."""

from datetime import timedelta
from typing import Any

import dj_database_url

from hookline.environment import read_environment, split_list

environment = read_environment()

# Django

DEBUG = False
SECRET_KEY = environment.secret_key
ALLOWED_HOSTS = split_list(environment.allowed_hosts)
ROOT_URLCONF = "hookline.urls"
WSGI_APPLICATION = "hookline.wsgi.application"
APPEND_SLASH = False
TIME_ZONE = "UTC"
USE_I18N = False
DATA_UPLOAD_MAX_MEMORY_SIZE = 1024**2

INSTALLED_APPS = ["django.contrib.postgres", "rest_framework", "drf_spectacular", "core"]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

CSRF_COOKIE_SECURE = True
SECURE_SSL_REDIRECT = environment.require_https
SECURE_REDIRECT_EXEMPT = [r"^health/"]
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if environment.proxy_count else None
SECURE_HSTS_SECONDS = 365 * 24 * 3600
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True

DATABASES = {
    "default": dj_database_url.parse(
        environment.database_url,
        conn_max_age=environment.database_connection_max_age_sec,
        conn_health_checks=True,
    )
}
DATABASES["default"]["OPTIONS"] = {"connect_timeout": 5, **DATABASES["default"].get("OPTIONS", {})}

REDIS_SOCKET_OPTIONS = {"socket_connect_timeout": 2, "socket_timeout": 5}
CACHES: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": environment.redis_url,
        "KEY_PREFIX": "hookline",
        "OPTIONS": REDIS_SOCKET_OPTIONS,
    },
    "process": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache", "TIMEOUT": 1},
}

DEFAULT_FROM_EMAIL = environment.email_from
EMAIL_HOST = environment.email_host
EMAIL_PORT = environment.email_port
EMAIL_HOST_USER = environment.email_host_user
EMAIL_HOST_PASSWORD = environment.email_host_password
EMAIL_USE_TLS = environment.email_use_tls
EMAIL_TIMEOUT = 10

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "hookline.log_formatter.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s [%(process)d] %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "core": {"level": environment.log_level},
        "engine": {"level": environment.log_level},
        "django": {"handlers": [], "level": "WARNING"},
        "gunicorn.error": {"handlers": [], "level": "INFO", "propagate": True},
        "django.server": {"handlers": [], "level": "ERROR", "propagate": True},
    },
}

# Files

MEDIA_ROOT = environment.media_directory
SCRATCH_DIRECTORY = environment.scratch_directory
SCRATCH_CACHE_MAX_BYTES = environment.scratch_cache_max_bytes
SIGNED_URL_WINDOW_SEC = environment.signed_url_window_sec
MAX_STORAGE_BYTES_PER_USER = environment.max_storage_bytes_per_user

STORAGES: dict[str, dict[str, Any]] = {"default": {"BACKEND": "core.storage.backends.LocalStorage"}}
if environment.s3_bucket:
    STORAGES["default"] = {
        "BACKEND": "core.storage.backends.BucketStorage",
        "OPTIONS": {
            "bucket_name": environment.s3_bucket,
            "endpoint_url": environment.s3_endpoint_url,
            "region_name": environment.s3_region,
            "access_key": environment.s3_access_key_id,
            "secret_key": environment.s3_secret_access_key,
            "querystring_expire": SIGNED_URL_WINDOW_SEC,
        },
    }

# API

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["core.authentication.bearer.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["core.api.parsers.BoundedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_PAGINATION_CLASS": "core.api.pagination.ForwardCursorPagination",
    "DEFAULT_SCHEMA_CLASS": "core.api.schema.ApiSchema",
    "DEFAULT_THROTTLE_CLASSES": ["core.api.throttling.RequestThrottle"],
    "DEFAULT_THROTTLE_RATES": {
        "default": "1200/min",
        "upload": "3000/min",
        "sign_in": "60/hour",
        "lookup": "20/min",
        "speech_preview": "30/min",
    },
    "EXCEPTION_HANDLER": "core.api.exception_handler.handle_exception",
    "NUM_PROXIES": environment.proxy_count,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "UNAUTHENTICATED_USER": None,
    # An error message may quote a lone surrogate from the request, which UTF-8 cannot encode.
    "UNICODE_JSON": False,
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Hookline API",
    "VERSION": "1.0.0",
    "SERVERS": [{"url": "/api/v1"}],
    "SCHEMA_PATH_PREFIX": "/api/v1",
    "SCHEMA_PATH_PREFIX_TRIM": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    "ENUM_NAME_OVERRIDES": {
        name: f"core.enums.{name}"
        for name in (
            "AdState",
            "ClipSource",
            "IngestState",
            "JobKind",
            "JobState",
            "LedgerReason",
            "LineRole",
            "MotionPreset",
            "OverlayPosition",
            "ProductField",
            "SubscriptionTier",
            "TextStyleName",
            "UploadKind",
            "VoiceKind",
            "VoiceLineState",
            "VoiceStatus",
        )
    },
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enums",
        "core.api.schema.require_response_properties",
    ],
}

# Background work

CELERY_BROKER_URL = environment.redis_url
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_BROKER_TRANSPORT_OPTIONS = {
    **REDIS_SOCKET_OPTIONS,
    # A request does not wait for a broker that is down; recovery sends the message later.
    "max_retries": 0,
    "interval_start": 0,
    # Recovery also replaces a dead worker's prefetched messages. With the emulation, a Celery 5.7.0
    # worker that holds such a message exits when Redis restarts.
    "ack_emulation": False,
}
CELERY_TASK_PUBLISH_RETRY_POLICY = {"max_retries": 1, "interval_start": 0}
CELERY_RESULT_BACKEND = environment.redis_url
CELERY_RESULT_BACKEND_TRANSPORT_OPTIONS = {"retry_policy": {"max_retries": 1}}
CELERY_RESULT_EXPIRES = 60
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_DEFAULT_QUEUE = "default"
CELERY_TASK_TIME_LIMIT = 20 * 60
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_IMPORTS = [
    "core.tasks.clips",
    "core.tasks.jobs",
    "core.tasks.maintenance",
    "core.tasks.notifications",
    "core.tasks.voices",
]
CELERY_BEAT_SCHEDULE = {
    "recover-lost-work": {
        "task": "core.tasks.maintenance.recover_lost_work",
        "schedule": 5,
        "options": {"queue": "interactive", "expires": 60},
    },
    "prepare-studio-voices": {
        "task": "core.tasks.voices.prepare_studio_voices",
        "schedule": 300,
        "options": {"expires": 300},
    },
    "delete-server-clones": {
        "task": "core.tasks.voices.delete_server_clones",
        "schedule": 300,
        "options": {"expires": 300},
    },
    "delete-expired-data": {
        "task": "core.tasks.maintenance.delete_expired_data",
        "schedule": 300,
        "options": {"expires": 300},
    },
}

HEARTBEAT_INTERVAL = timedelta(seconds=1)
# Work without a heartbeat for this long is given to another worker.
HEARTBEAT_TIMEOUT = timedelta(seconds=environment.heartbeat_timeout_sec)
ROW_LOCK_IDLE_TIMEOUT = HEARTBEAT_TIMEOUT
# Work that reports no progress for this long stops its heartbeat.
STALL_TIMEOUT = timedelta(minutes=5)
RENDER_STALL_TIMEOUT_SEC = environment.render_stall_timeout_sec
# The waits before the second and the third attempt of a job that raised an exception.
RETRY_DELAYS_SEC = (5, 25)

# Outside services

TERMS_URL = environment.terms_url
PRIVACY_URL = environment.privacy_url

APPLE_KEY_PROVIDER = "core.services.apple.fetch_public_key"
APPLE_BUNDLE_ID = environment.apple_bundle_id
APPLE_TEAM_ID = environment.apple_team_id
APPLE_KEY_ID = environment.apple_key_id
APPLE_PRIVATE_KEY = environment.apple_private_key

# `code` is the product id in the stores, which also set the prices.
STORE_PRODUCTS: list[dict[str, Any]] = [
    {"code": "monthly", "credit_amount": 600, "is_subscription": True},
    {"code": "pack_100", "credit_amount": 100},
    {"code": "pack_300", "credit_amount": 300},
    {"code": "pack_800", "credit_amount": 800},
]
RECEIPT_VERIFIERS = {
    "app_store": "core.stores.app_store.verify_receipt",
    "google_play": "core.stores.google_play.verify_receipt",
}
APP_STORE_ROOT_CERTIFICATE = environment.app_store_root_certificate
APP_STORE_ENVIRONMENTS = split_list(environment.app_store_environments)
GOOGLE_PLAY_PUBLIC_KEY = environment.google_play_public_key
GOOGLE_PLAY_PACKAGE_NAME = environment.google_play_package_name

PUSH_SENDER = "core.services.push_gateway.send_to_gateway"
PUSH_GATEWAY_URL = environment.push_gateway_url
PUSH_GATEWAY_TOKEN = environment.push_gateway_token

SCRIPT_MODEL_URL = environment.script_model_url
SCRIPT_MODEL_NAME = environment.script_model_name
SCRIPT_MODEL_API_KEY = environment.script_model_api_key
SPEECH_SERVER_URL = environment.speech_server_url
SPEECH_SERVER_MODEL = environment.speech_server_model
SPEECH_SERVER_API_KEY = environment.speech_server_api_key
SPEECH_SERVER_VOICES = split_list(environment.speech_server_voices)

# Non-public "host:port" addresses that link lookup may fetch.
LOOKUP_ALLOWED_ADDRESSES: list[str] = []
