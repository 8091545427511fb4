import asyncio


class SmtpInbox:
    """An aiosmtpd handler that records each mail, or leaves it unanswered while stalled."""

    def __init__(self):
        self.mails = []
        self.is_stalled = False
        self.stalled_mail_count = 0

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        if self.is_stalled:
            self.stalled_mail_count += 1
            # aiosmtpd cancels the handler when the client disconnects.
            await asyncio.Future()
        self.mails.append(envelope.content.decode())
        return "250 OK"

    def count_mails(self, report):
        return sum(report["id"] in mail for mail in self.mails)
