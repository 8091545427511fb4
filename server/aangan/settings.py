"""Settings, each read from the environment variable of the same name in upper case."""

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
