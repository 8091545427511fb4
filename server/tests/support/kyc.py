"""Starts eKYC attempts through the API, and sets their results on the fake provider."""

from aangan.providers.kyc import KycResult
from tests.support.clients import parse_success

VERIFIED_RESULT = KycResult(status="verified", id_last4="7391")
REJECTED_RESULT = KycResult(status="failed", fail_reason="details_mismatch")


async def start_attempt(professional):
    return parse_success(await professional.post("/kyc/attempts"))


async def submit_attempt(providers, professional, result):
    """Start an attempt whose `result` the provider has and the server has not yet fetched."""
    attempt = await start_attempt(professional)
    providers.kyc_provider.set_result(attempt["providerRef"], result)


async def complete_attempt(providers, professional, result=VERIFIED_RESULT):
    await submit_attempt(providers, professional, result)
    return await professional.get_json("/kyc")
