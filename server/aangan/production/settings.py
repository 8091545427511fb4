"""The settings of the production entry point. docs/deployment.md describes each one."""

from collections.abc import Callable
from typing import Annotated

from pydantic import AfterValidator, DirectoryPath, Field, ImportString, PositiveInt, SecretStr

from aangan.providers.kannel import create_kannel_sender
from aangan.providers.kyc import KycProvider
from aangan.providers.push import PushSender
from aangan.providers.sms import SmsSender
from aangan.settings import Port, SecretKey, Settings

DEVELOPMENT_SECRET_PREFIX = "development-only"
MIN_DISTINCT_CHARACTER_COUNT = 10


def reject_weak_secret(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if value.startswith(DEVELOPMENT_SECRET_PREFIX):
        raise ValueError("the development secret is public; use `openssl rand -hex 32`")
    if len(set(value)) < MIN_DISTINCT_CHARACTER_COUNT:
        raise ValueError(
            f"fewer than {MIN_DISTINCT_CHARACTER_COUNT} distinct characters; "
            "use `openssl rand -hex 32`"
        )
    return secret


StrongSecretKey = Annotated[SecretKey, AfterValidator(reject_weak_secret)]


class ProductionSettings(Settings):
    jwt_secret: StrongSecretKey
    phone_hash_key: StrongSecretKey
    # Must exist, so that a mistyped path does not become a second, unshared media directory.
    data_directory: DirectoryPath

    # Import paths (`package.module:factory`) of the provider implementations.
    sms_sender: ImportString[Callable[[], SmsSender]] = Field(default=create_kannel_sender)
    push_sender: ImportString[Callable[[], PushSender]] | None = None
    kyc_provider: ImportString[Callable[[], KycProvider]] | None = None

    api_host: str = "127.0.0.1"
    port: Port = 8000
    api_process_count: PositiveInt = 2
    metrics_host: str = "127.0.0.1"
    metrics_port: Port = 9464
