"""Sends SMS through the `sendsms` HTTP interface of a Kannel gateway."""

from http import HTTPStatus
from typing import Annotated
from urllib.parse import urlencode

import httpx
from pydantic import Field, HttpUrl, SecretStr
from pydantic_settings import SettingsConfigDict

from aangan.providers.sms import SmsDeliveryError
from aangan.settings import EnvironmentSettings, load_settings

REQUEST_TIMEOUT_SECONDS = 10
# The carrier discards a message that is still undelivered when its code expires.
VALIDITY_MINUTES = 10
GSM_CODING = "0"
UCS2_CODING = "2"

DltId = Annotated[str, Field(pattern=r"^[0-9]+$")]


class KannelSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="KANNEL_")

    url: HttpUrl = HttpUrl("http://127.0.0.1:13013/cgi-bin/sendsms")
    username: str
    password: SecretStr
    # Carriers drop a message unless these four values match the sender's DLT registration.
    sender_id: str = Field(pattern=r"^[A-Za-z0-9]+$")
    dlt_entity_id: DltId
    dlt_template_id: DltId
    otp_template: str = Field(pattern=r"\{code\}")


class KannelSmsSender:
    def __init__(self, settings: KannelSettings) -> None:
        self.settings = settings
        self.client = httpx.AsyncClient(
            timeout=REQUEST_TIMEOUT_SECONDS,
            # No idle connection remains to go stale, or to close at shutdown.
            limits=httpx.Limits(max_keepalive_connections=0),
            # An HTTP_PROXY in the environment must not receive numbers and codes.
            trust_env=False,
        )

    async def send_otp(self, phone_number: str, code: str) -> None:
        text = self.settings.otp_template.replace("{code}", code)
        # Kannel's GET form would put the number, code and password in the URL, which httpx logs.
        try:
            response = await self.client.post(
                str(self.settings.url), headers=self.build_headers(phone_number), content=text
            )
        except httpx.HTTPError as error:
            raise SmsDeliveryError(f"Kannel did not answer: {type(error).__name__}") from error
        # The response body is omitted because it can quote the number.
        if response.status_code != HTTPStatus.ACCEPTED:
            raise SmsDeliveryError(f"Kannel answered with status {response.status_code}")

    def build_headers(self, phone_number: str) -> httpx.Headers:
        settings = self.settings
        # The keys are the names of the `smpp-tlv` groups in kannel.conf.
        dlt_parameters = {
            "dlt_entity_id": settings.dlt_entity_id,
            "dlt_template_id": settings.dlt_template_id,
        }
        headers = {
            "Content-Type": "text/plain; charset=UTF-8",
            "X-Kannel-Username": settings.username,
            "X-Kannel-Password": settings.password.get_secret_value(),
            "X-Kannel-From": settings.sender_id,
            "X-Kannel-To": phone_number,
            "X-Kannel-Coding": GSM_CODING if settings.otp_template.isascii() else UCS2_CODING,
            "X-Kannel-Validity": str(VALIDITY_MINUTES),
            "X-Kannel-Meta-Data": f"?smpp?{urlencode(dlt_parameters)}",
        }
        return httpx.Headers(headers, encoding="utf-8")


def create_kannel_sender() -> KannelSmsSender:
    return KannelSmsSender(load_settings(KannelSettings))
