from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.clock import get_current_date_in_india
from aangan.context import AppContext
from aangan.database import process_rows
from aangan.models import Agreement, AgreementStatus


async def end_overdue_agreements(context: AppContext) -> None:
    statement = select(Agreement).where(
        Agreement.status == AgreementStatus.ACCEPTED,
        Agreement.end_date < get_current_date_in_india(),
    )
    await process_rows(context.session_factory, statement, mark_agreement_ended)


async def mark_agreement_ended(_: AsyncSession, agreement: Agreement) -> None:
    agreement.status = AgreementStatus.ENDED
