"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32

Port = Annotated[int, Field(ge=0, le=65_535)]


def _check_secret_length(secret: SecretStr) -> SecretStr:
    if len(secret) < MIN_SECRET_LENGTH:
        raise ValueError(f"at least {MIN_SECRET_LENGTH} characters are required")
    return secret


class StorageSettings(BaseSettings):
    """Locations of the server's state. Every command needs them."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)]
    data_directory: Path


class Settings(StorageSettings):
    """Everything that serving requests needs."""

    jwt_secret: Annotated[SecretStr, AfterValidator(_check_secret_length)]
    smtp_host: Annotated[str, Field(min_length=1)]
    smtp_port: Port = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: Annotated[str, Field(pattern="@")]
    api_host: str = "127.0.0.1"
    api_port: Port = 8000
    metrics_port: Port = 9464
    log_level: Literal["info", "warning"] = "info"
    trusted_proxies: str = "127.0.0.1,::1"
    """Comma-separated addresses or networks whose X-Forwarded-For header names the client."""
    rate_limit_multiplier: Annotated[float, Field(gt=0, allow_inf_nan=False)] = 1
