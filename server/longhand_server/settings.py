"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path

from limits import parse_many
from pydantic import NonNegativeInt, PositiveFloat, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    # Validation errors reach the log, and an input value may hold a password.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str


class ServerSettings(DatabaseSettings):
    rate_limit: str = "120/minute"
    redis_url: str | None = None
    trusted_proxy_count: NonNegativeInt = 0
    client_timeout_seconds: PositiveFloat = 60

    @field_validator("rate_limit")
    @classmethod
    def validate_rate_limit(cls, rate_limit: str) -> str:
        # Flask-Limiter logs a limit that it cannot parse, then enforces none.
        parse_many(rate_limit)
        return rate_limit


class ReceiptSettings(EnvironmentSettings):
    play_public_key: str
    play_package_name: str
    play_product_id: str


class StorageSettings(EnvironmentSettings):
    archive_directory: Path | None = None
    s3_bucket: str | None = None
    s3_endpoint_url: str | None = None
