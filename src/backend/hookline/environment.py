"""Environment variables, validated at start-up. See docs/configuration.md."""

import tempfile
from pathlib import Path
from typing import Literal

from pydantic import Field, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

GIB = 1024**3


def split_list(text: str) -> list[str]:
    """Split a comma-separated variable."""
    return [item.strip() for item in text.split(",") if item.strip()]


class Environment(BaseSettings):
    """Each field reads the variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    secret_key: str = Field(min_length=50)
    allowed_hosts: str
    database_url: str = Field(pattern="^postgres(ql)?://")
    redis_url: str = Field(pattern="^rediss?://")
    database_connection_max_age_sec: int = 60
    require_https: bool = True
    proxy_count: int = 1
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR", "CRITICAL"] = "INFO"
    heartbeat_timeout_sec: int = Field(default=30, ge=5)
    render_stall_timeout_sec: int = Field(default=120, ge=5)

    email_host: str
    email_from: str
    email_port: int = 587
    email_host_user: str = ""
    email_host_password: str = ""
    email_use_tls: bool = True

    media_directory: Path = Path(__file__).resolve().parent.parent / ".data" / "media"
    scratch_directory: Path = Path(tempfile.gettempdir()) / "hookline"
    scratch_cache_max_bytes: int = 10 * GIB
    signed_url_window_sec: int = Field(default=3600, gt=0)
    s3_bucket: str | None = None
    s3_endpoint_url: str | None = None
    s3_region: str | None = None
    s3_access_key_id: str | None = None
    s3_secret_access_key: str | None = None

    max_storage_bytes_per_user: int = 50 * GIB
    terms_url: str | None = None
    privacy_url: str | None = None

    apple_bundle_id: str = ""
    apple_team_id: str = ""
    apple_key_id: str = ""
    apple_private_key: str = ""

    app_store_root_certificate: str = ""
    app_store_environments: str = "Production"
    google_play_public_key: str = ""
    google_play_package_name: str = ""

    push_gateway_url: str | None = None
    push_gateway_token: str | None = None

    script_model_url: str | None = None
    script_model_name: str = ""
    script_model_api_key: str = ""
    speech_server_url: str | None = None
    speech_server_model: str = ""
    speech_server_api_key: str = ""
    speech_server_voices: str = ""


def read_environment() -> Environment:
    """Exit with one line per invalid variable. It prints no value, as some are secret."""
    try:
        return Environment()
    except ValidationError as error:
        lines = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None
