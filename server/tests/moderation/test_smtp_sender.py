import asyncio
import email
import email.policy

import pytest
from aiosmtpd.smtp import SMTP
from aiosmtplib import SMTPException

from aangan.providers.mail import SmtpMailSender, SmtpSettings


class RecordingSmtpHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        return "250 OK"


@pytest.fixture
def smtp_handler():
    return RecordingSmtpHandler()


@pytest.fixture
async def smtp_settings(smtp_handler):
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(smtp_handler, hostname="localhost"), "127.0.0.1", 0
    )
    async with server:
        host, port = server.sockets[0].getsockname()
        yield SmtpSettings(host=host, port=port, from_address="reports@aangan.example")


async def test_mail_arrives_as_plain_text(smtp_handler, smtp_settings):
    smtp_settings.security = "none"
    body = "<img src=x onerror=alert(1)> शिकायत"

    await SmtpMailSender(smtp_settings).send_mail("officer@aangan.example", "Report", body)

    [message] = smtp_handler.messages
    assert (message.get_content_type(), message.get_content().strip()) == ("text/plain", body)


async def test_server_without_tls_is_refused_by_default(smtp_handler, smtp_settings):
    with pytest.raises(SMTPException, match="STARTTLS"):
        await SmtpMailSender(smtp_settings).send_mail("officer@aangan.example", "Report", "Text")

    assert smtp_handler.messages == []
