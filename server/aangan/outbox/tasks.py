from functools import partial

from sqlalchemy.ext.asyncio import AsyncSession

from aangan.context import AppContext
from aangan.models import OutboxMail
from aangan.outbox.service import Delivery, deliver_due_records


async def deliver_mails(context: AppContext) -> None:
    async def prepare_mail(_: AsyncSession, mail: OutboxMail) -> Delivery:
        sender = context.providers.mail_sender
        return partial(sender.send_mail, mail.recipient, mail.subject, mail.body)

    await deliver_due_records(context.session_factory, OutboxMail, prepare_mail)
