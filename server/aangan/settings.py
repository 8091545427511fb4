"""Settings, each read from the environment variable of the same name in upper case."""

import sys
from pathlib import Path
from typing import Annotated, TypeVar
from urllib.parse import parse_qs, urlsplit

from pydantic import Field, PositiveInt, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

# uvicorn restarts a child process that exits with any other status.
STARTUP_FAILURE_EXIT_STATUS = 3

SecretKey = Annotated[SecretStr, Field(min_length=32)]
Port = Annotated[int, Field(ge=1, le=65535)]
SettingsT = TypeVar("SettingsT", bound=BaseSettings)


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?://")

    @field_validator("database_url")
    @classmethod
    def check_url_parameters(cls, database_url: str) -> str:
        """Reject libpq's parameters, with which every connection of asyncpg would fail."""
        if parse_qs(urlsplit(database_url).query).keys() - {"host", "port"}:
            raise ValueError("the only URL parameters are host and port; for TLS, set PGSSLMODE")
        return database_url


class Settings(DatabaseSettings):
    jwt_secret: SecretKey
    # Changing this key detaches every account from its phone number.
    phone_hash_key: SecretKey
    # Mobile carriers put thousands of subscribers behind one address.
    otp_requests_per_ip_per_hour: PositiveInt = 300
    broker_url: str = "redis://localhost:6379/0"
    # Holds the uploaded media. Every API process and the worker must see the same directory.
    data_directory: Path
    # The address that receives users' reports and the appeals of suspended users.
    grievance_email: str
    socket_frames_per_second: PositiveInt = 20


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line that names each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        prefix = settings_class.model_config["env_prefix"]
        messages = [
            f"{prefix}{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()
        ]
        print(f"Invalid environment: {'; '.join(messages)}", file=sys.stderr)
        sys.exit(STARTUP_FAILURE_EXIT_STATUS)
