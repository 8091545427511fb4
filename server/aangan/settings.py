"""Settings, each read from the environment variable of the same name in upper case."""

from pathlib import Path
from typing import Annotated

from pydantic import Field, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

SecretKey = Annotated[SecretStr, Field(min_length=32)]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://")


class Settings(DatabaseSettings):
    jwt_secret: SecretKey
    # Changing this key detaches every account from its phone number.
    phone_hash_key: SecretKey
    # Mobile carriers put thousands of subscribers behind one address.
    otp_requests_per_ip_per_hour: PositiveInt = 300
    broker_url: str = "redis://localhost:6379/0"
    # Holds the uploaded media. Every API process and the worker must see the same directory.
    data_directory: Path
    # The address that receives users' reports.
    grievance_email: str
    socket_frames_per_second: PositiveInt = 20
