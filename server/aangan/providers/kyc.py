from dataclasses import dataclass
from typing import Literal, Protocol, Self
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field, model_validator

from aangan.models import KycFailReason, KycStatus

KYC_RETURN_URL = "aangan://kyc"

KycResultStatus = Literal[KycStatus.PENDING, KycStatus.VERIFIED, KycStatus.FAILED]


@dataclass(frozen=True)
class KycVerification:
    provider_ref: str
    consent_url: str


class KycResult(BaseModel):
    # hide_input_in_errors keeps a full ID number, passed by mistake, out of the logs.
    model_config = ConfigDict(frozen=True, hide_input_in_errors=True)

    status: KycResultStatus
    fail_reason: KycFailReason | None = None
    id_last4: str | None = Field(default=None, pattern=r"^[0-9]{4}$")

    @model_validator(mode="after")
    def check_details(self) -> Self:
        if (self.status == KycStatus.FAILED) != (self.fail_reason is not None):
            raise ValueError("fail_reason must be set if and only if status is failed")
        if (self.status == KycStatus.VERIFIED) != (self.id_last4 is not None):
            raise ValueError("id_last4 must be set if and only if status is verified")
        return self


class KycProvider(Protocol):
    """An identity provider. Its exceptions are logged, so they must not contain an ID number."""

    async def start_verification(self, user_id: UUID) -> KycVerification:
        """Create a verification, whose `consent_url` the app opens in a WebView.

        That page collects the ID number and its OTP, can be reopened while the result is pending,
        and ends by redirecting to `KYC_RETURN_URL` (`aangan://kyc`) whatever the outcome.
        """

    async def get_result(self, provider_ref: str) -> KycResult:
        """Return the current result. After any exception the attempt stays pending."""
