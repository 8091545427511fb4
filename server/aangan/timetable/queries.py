"""Lists the caller's own week. No query here can return another professional's entries."""

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.agreements.queries import select_agreements
from aangan.jobs.clashes import build_overlap_condition, build_week_entry_condition
from aangan.models import Agreement, Job, User


async def list_week_agreements(
    session: AsyncSession, professional: User, *conditions: ColumnElement[bool]
) -> list[Agreement]:
    statement = select_agreements(build_week_entry_condition(professional.id)).where(*conditions)
    return list(await session.scalars(statement.order_by(Agreement.hire_start_date, Agreement.id)))


async def list_job_clashes(session: AsyncSession, professional: User, job: Job) -> list[Agreement]:
    job_minutes = select(Job.week_minutes).filter_by(id=job.id)
    return await list_week_agreements(
        session,
        professional,
        Agreement.job_id.is_distinct_from(job.id),
        ~Agreement.is_single_visit,
        build_overlap_condition(Agreement.week_minutes, job_minutes.scalar_subquery()),
    )


async def list_offer_clashes(
    session: AsyncSession, professional: User, offer: Agreement
) -> list[Agreement]:
    offer_minutes = select(Agreement.week_minutes).filter_by(id=offer.id).correlate(None)
    return await list_week_agreements(
        session,
        professional,
        Agreement.hire_id != offer.hire_id,
        build_common_date_condition(offer),
        build_overlap_condition(Agreement.week_minutes, offer_minutes.scalar_subquery()),
    )


def build_common_date_condition(offer: Agreement) -> ColumnElement[bool]:
    """Match the agreements that run while `offer` does. A visit matches only another visit."""
    is_continuing = ~Agreement.is_single_visit & (
        Agreement.end_date.is_(None) | (Agreement.end_date >= offer.start_date)
    )
    if not offer.is_single_visit:
        return is_continuing
    has_started = Agreement.hire_start_date <= offer.start_date
    return (is_continuing & has_started) | (
        Agreement.is_single_visit & (Agreement.start_date == offer.start_date)
    )
