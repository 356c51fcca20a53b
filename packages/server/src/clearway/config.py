"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated, Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class StorageSettings(BaseSettings):
    """Locations of the server's state. Every command needs them."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)]
    data_directory: Path


class Settings(StorageSettings):
    """Everything that serving requests needs."""

    jwt_secret: Annotated[SecretStr, Field(min_length=32)]
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str
    api_host: str = "127.0.0.1"
    api_port: int = 8000
