"""Providers that record and log what a real one would send."""

import logging
from typing import NamedTuple

from aangan.models import DevicePlatform
from aangan.providers.push import PushPayload

logger = logging.getLogger(__name__)


class FakeSmsSender:
    def __init__(self) -> None:
        self.latest_codes: dict[str, str] = {}

    async def send_otp(self, phone_number: str, code: str) -> None:
        self.latest_codes[phone_number] = code
        logger.warning("OTP for the number ending in %s: %s", phone_number[-4:], code)


class SentPush(NamedTuple):
    token: str
    payload: PushPayload


class FakePushSender:
    def __init__(self) -> None:
        self.registered_tokens: set[str] = set()
        self.sent_pushes: list[SentPush] = []

    async def register_token(self, token: str, platform: DevicePlatform) -> None:
        self.registered_tokens.add(token)

    async def send_push(self, token: str, platform: DevicePlatform, payload: PushPayload) -> None:
        self.sent_pushes.append(SentPush(token, payload))
        logger.warning("Push to %s (%s): %s", token, platform, payload)


class SentMail(NamedTuple):
    recipient: str
    subject: str
    body: str


class FakeMailSender:
    def __init__(self) -> None:
        self.sent_mails: list[SentMail] = []

    async def send_mail(self, recipient: str, subject: str, body: str) -> None:
        self.sent_mails.append(SentMail(recipient, subject, body))
        logger.warning("Mail to %s: %s\n%s", recipient, subject, body)
