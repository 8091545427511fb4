"""Interfaces to external systems. Each entry point supplies its own implementations."""

from dataclasses import dataclass

from aangan.providers.kyc import KycProvider
from aangan.providers.mail import MailSender
from aangan.providers.push import PushSender
from aangan.providers.sms import SmsSender


@dataclass(frozen=True)
class Providers:
    sms_sender: SmsSender
    # Without a push sender, notifications appear only in the app's list.
    push_sender: PushSender | None
    mail_sender: MailSender
    # Without an identity provider, no professional can become verified.
    kyc_provider: KycProvider | None = None
