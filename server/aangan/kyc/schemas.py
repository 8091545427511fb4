from datetime import datetime

from aangan.models import KycFailReason, KycStatus
from aangan.schemas.base import Schema


class KycAttemptResponse(Schema):
    provider_ref: str
    consent_url: str
    """Absolute, or relative to the API. The page ends by redirecting to `aangan://kyc`."""


class KycResponse(Schema):
    is_available: bool
    """False if the server has no identity provider."""
    status: KycStatus
    fail_reason: KycFailReason | None
    locked_until: datetime | None
    id_last4: str | None
