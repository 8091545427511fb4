from sqlalchemy.ext.asyncio import AsyncSession

from aangan.context import AppContext
from aangan.models import OutboxMail
from aangan.outbox.service import deliver_due_records


async def deliver_mails(context: AppContext) -> None:
    async def deliver_mail(_: AsyncSession, mail: OutboxMail) -> None:
        await context.providers.mail_sender.send_mail(mail.recipient, mail.subject, mail.body)

    await deliver_due_records(context.session_factory, OutboxMail, deliver_mail)
