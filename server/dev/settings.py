from pathlib import Path

from pydantic import PositiveInt, SecretStr

from aangan.settings import SecretKey, Settings

SERVER_DIRECTORY = Path(__file__).parent.parent


class DevSettings(Settings):
    """Development defaults. Environment variables override them."""

    database_url: str = "postgresql://localhost/aangan_dev"
    jwt_secret: SecretKey = SecretStr("development-only-jwt-secret-0123456789")
    phone_hash_key: SecretKey = SecretStr("development-only-phone-hash-key-0123456789")
    otp_requests_per_ip_per_hour: PositiveInt = 100_000
    broker_url: str = "memory://localhost/"
    data_directory: Path = SERVER_DIRECTORY / ".dev-data"
    grievance_email: str = "grievance@aangan.example"

    # All interfaces, so that a phone on the same network reaches the API.
    api_host: str = "0.0.0.0"
    port: int = 8000
