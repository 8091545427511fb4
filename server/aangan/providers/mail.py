from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Literal, Protocol

import aiosmtplib
from pydantic import SecretStr
from pydantic_settings import SettingsConfigDict

from aangan.settings import EnvironmentSettings, Port


class MailSender(Protocol):
    async def send_mail(self, recipient: str, subject: str, body: str) -> None:
        """Send a plain-text mail. The outbox retries after any exception."""


class SmtpSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    port: Port = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr = SecretStr("")
    from_address: str


class SmtpMailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self.settings = settings

    async def send_mail(self, recipient: str, subject: str, body: str) -> None:
        message = EmailMessage()
        message["From"] = self.settings.from_address
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self.settings.host)
        message.set_content(body, cte="quoted-printable")
        await aiosmtplib.send(
            message,
            hostname=self.settings.host,
            port=self.settings.port,
            username=self.settings.username,
            password=self.settings.password.get_secret_value(),
            use_tls=self.settings.security == "tls",
            start_tls=self.settings.security == "starttls",
        )
