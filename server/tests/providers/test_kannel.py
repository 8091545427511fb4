import logging
from datetime import timedelta

import pytest
from fastapi import FastAPI, Request, Response

from aangan.auth.otp import OTP_LIFETIME
from aangan.providers.kannel import KannelSettings, KannelSmsSender
from aangan.providers.sms import SmsDeliveryError
from tests.support.sockets import serve_app

PHONE_NUMBER = "+919876543210"
CODE = "482915"


class StubGateway:
    def __init__(self):
        self.status_code = 202
        self.app = FastAPI()
        self.app.post("/cgi-bin/sendsms")(self.receive_message)

    async def receive_message(self, request: Request):
        self.headers = request.headers
        self.text = (await request.body()).decode()
        return Response(f"Number {request.headers['X-Kannel-To']}", self.status_code)


def create_sender(port):
    settings = KannelSettings(
        url=f"http://127.0.0.1:{port}/cgi-bin/sendsms",
        username="aangan",
        password="gateway-password",
        sender_id="AANGAN",
        dlt_entity_id="1101",
        dlt_template_id="1107",
        otp_template="{code} is your Aangan code.",
    )
    return KannelSmsSender(settings)


@pytest.fixture
def gateway():
    return StubGateway()


@pytest.fixture
async def sender(gateway):
    async with serve_app(gateway.app) as port:
        yield create_sender(port)


async def test_message_is_template_with_code(gateway, sender):
    await sender.send_otp(PHONE_NUMBER, CODE)

    assert gateway.text == "482915 is your Aangan code."


async def test_message_carries_dlt_ids(gateway, sender):
    await sender.send_otp(PHONE_NUMBER, CODE)

    assert gateway.headers["X-Kannel-Meta-Data"] == "?smpp?dlt_entity_id=1101&dlt_template_id=1107"


async def test_message_expires_with_its_code(gateway, sender):
    await sender.send_otp(PHONE_NUMBER, CODE)

    assert timedelta(minutes=int(gateway.headers["X-Kannel-Validity"])) == OTP_LIFETIME


async def test_devanagari_template_is_sent_as_ucs2(gateway, sender):
    sender.settings.otp_template = "आपका कोड {code} है"

    await sender.send_otp(PHONE_NUMBER, CODE)

    assert (gateway.text, gateway.headers["X-Kannel-Coding"]) == ("आपका कोड 482915 है", "2")


@pytest.mark.parametrize("status_code", [200, 302, 403, 503])
async def test_refusal_is_reported_without_response_body(gateway, sender, status_code):
    gateway.status_code = status_code

    with pytest.raises(SmsDeliveryError, match=f"^Kannel answered with status {status_code}$"):
        await sender.send_otp(PHONE_NUMBER, CODE)


async def test_debug_logs_hold_no_number_code_or_password(sender, caplog):
    with caplog.at_level(logging.DEBUG):
        await sender.send_otp(PHONE_NUMBER, CODE)

    assert "httpx" in caplog.text
    for value in (PHONE_NUMBER.removeprefix("+91"), CODE, "gateway-password"):
        assert value not in caplog.text
