from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID, uuid4

from aangan.clock import get_current_time
from aangan.kyc.service import EXPIRED_RESULT, PENDING_RESULT
from aangan.providers.kyc import KycResult, KycVerification

SAMPLE_ID_LAST4 = "4821"


class ScheduledResult(NamedTuple):
    result: KycResult
    available_at: datetime


class FakeKycProvider:
    def __init__(self) -> None:
        self.results: dict[str, ScheduledResult] = {}

    def set_result(
        self, provider_ref: str, result: KycResult, delay: timedelta = timedelta()
    ) -> None:
        self.results[provider_ref] = ScheduledResult(result, get_current_time() + delay)

    async def start_verification(self, user_id: UUID) -> KycVerification:
        provider_ref = str(uuid4())
        self.set_result(provider_ref, PENDING_RESULT)
        return KycVerification(provider_ref, f"/dev/kyc-consent/{provider_ref}")

    async def get_result(self, provider_ref: str) -> KycResult:
        # A restart of the dev server discards the verifications.
        if provider_ref not in self.results:
            return EXPIRED_RESULT
        result, available_at = self.results[provider_ref]
        return result if available_at <= get_current_time() else PENDING_RESULT
