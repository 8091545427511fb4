from datetime import timedelta
from http import HTTPStatus
from pathlib import Path
from typing import Annotated, Literal

from fastapi import APIRouter, Depends, Form, HTTPException, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from pydantic import BaseModel, BeforeValidator, Field

from aangan.auth.schemas import extract_digits
from aangan.models import KycFailReason, KycStatus
from aangan.pages import create_template_environment
from aangan.providers.kyc import KYC_RETURN_URL, KycResult, KycResultStatus
from aangan.schemas.base import Schema
from dev.kyc.provider import SAMPLE_ID_LAST4, FakeKycProvider

ID_NUMBER_LENGTH = 12
OTP_LENGTH = 6
SLOW_RESULT_DELAY = timedelta(seconds=30)

templates = create_template_environment(Path(__file__).parent)

Digits = Annotated[str, BeforeValidator(extract_digits)]


class ResultRequest(Schema):
    status: KycResultStatus
    fail_reason: KycFailReason = KycFailReason.DETAILS_MISMATCH
    id_last4: str = Field(default=SAMPLE_ID_LAST4, pattern=r"^[0-9]{4}$")

    def build_result(self) -> KycResult:
        return KycResult(
            status=self.status,
            fail_reason=self.fail_reason if self.status == KycStatus.FAILED else None,
            id_last4=self.id_last4 if self.status == KycStatus.VERIFIED else None,
        )


class ConsentForm(BaseModel):
    id_number: Digits = ""
    otp: Digits = ""
    outcome: Literal["verified", "slow"] | KycFailReason = "verified"

    def find_error(self) -> str | None:
        if self.outcome == KycFailReason.CONSENT_DECLINED:
            return None
        if len(self.id_number) != ID_NUMBER_LENGTH:
            return f"Enter all {ID_NUMBER_LENGTH} digits of the ID number."
        if len(self.otp) != OTP_LENGTH:
            return f"Enter the {OTP_LENGTH}-digit code."
        return None

    def build_result(self) -> KycResult:
        if isinstance(self.outcome, KycFailReason):
            return KycResult(status=KycStatus.FAILED, fail_reason=self.outcome)
        return KycResult(status=KycStatus.VERIFIED, id_last4=self.id_number[-4:])


def render_consent_page(form: ConsentForm, error: str | None = None) -> HTMLResponse:
    html = templates.get_template("consent.html.jinja").render(
        language="en",
        direction="ltr",
        form=form,
        error=error,
        delay_seconds=SLOW_RESULT_DELAY.seconds,
    )
    return HTMLResponse(html, HTTPStatus.UNPROCESSABLE_ENTITY if error else HTTPStatus.OK)


def create_kyc_router(provider: FakeKycProvider) -> APIRouter:
    async def check_provider_ref(provider_ref: str) -> None:
        if provider_ref not in provider.results:
            raise HTTPException(404, f"provider_ref {provider_ref} not found")

    router = APIRouter(
        prefix="/dev", include_in_schema=False, dependencies=[Depends(check_provider_ref)]
    )

    @router.put("/kyc-results/{provider_ref}", status_code=204)
    async def set_result(provider_ref: str, body: ResultRequest) -> None:
        provider.set_result(provider_ref, body.build_result())

    @router.get("/kyc-consent/{provider_ref}")
    async def show_consent_page() -> HTMLResponse:
        return render_consent_page(ConsentForm())

    @router.post("/kyc-consent/{provider_ref}")
    async def submit_consent(provider_ref: str, form: Annotated[ConsentForm, Form()]) -> Response:
        if error := form.find_error():
            return render_consent_page(form, error)
        delay = SLOW_RESULT_DELAY if form.outcome == "slow" else timedelta()
        provider.set_result(provider_ref, form.build_result(), delay)
        return RedirectResponse(KYC_RETURN_URL, HTTPStatus.SEE_OTHER)

    return router
