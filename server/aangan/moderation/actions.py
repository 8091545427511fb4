"""What an operator can do. Each action writes the audit log in the same transaction."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from aangan.database import acquire_advisory_lock
from aangan.errors import NotFoundError
from aangan.jobs.queries import lock_job
from aangan.models import ModerationAction, ModerationActionKind, Report, User
from aangan.moderation.job_removal import remove_job
from aangan.moderation.suspensions import create_suspension, delete_suspension, find_suspension


class Decision(NamedTuple):
    operator_id: UUID
    note: str


async def dismiss_report(session: AsyncSession, report_id: UUID, decision: Decision) -> None:
    report = await lock_report(session, report_id)
    if report.resolution is None:
        await resolve_report(session, report, ModerationActionKind.REPORT_DISMISSED, decision)


async def remove_reported_job(session: AsyncSession, report_id: UUID, decision: Decision) -> None:
    report = await lock_report(session, report_id)
    job = await lock_job(session, report.job_id) if report.job_id else None
    # A report about an applicant names the reporter's own job.
    if job is None or job.owner_id != report.target_user_id:
        raise NotFoundError("reported job of report", report_id)
    if await remove_job(session, job) or report.resolution is None:
        await resolve_report(session, report, ModerationActionKind.JOB_REMOVED, decision)


async def suspend_reported_user(session: AsyncSession, report_id: UUID, decision: Decision) -> None:
    """Suspend the number that the user had at the time of the report."""
    report = await lock_report(session, report_id)
    if report.target_phone_hash is None or report.target_user_id is None:
        raise NotFoundError("phone number of report", report_id)
    is_created = await create_suspension(session, report.target_phone_hash, report.target_user_id)
    if is_created or report.resolution is None:
        await resolve_report(session, report, ModerationActionKind.USER_SUSPENDED, decision)


async def suspend_user(session: AsyncSession, user_id: UUID, decision: Decision) -> None:
    user = await session.get(User, user_id)
    if user is None or user.phone_hash is None:
        raise NotFoundError("phone number of user", user_id)
    if await create_suspension(session, user.phone_hash, user_id):
        await log_action(session, ModerationActionKind.USER_SUSPENDED, decision, user_id)


async def restore_user(session: AsyncSession, user_id: UUID, decision: Decision) -> None:
    user = await session.get(User, user_id)
    if user is None:
        raise NotFoundError("user", user_id)
    suspension = await find_suspension(session, user)
    if suspension and await delete_suspension(session, suspension):
        await log_action(session, ModerationActionKind.USER_RESTORED, decision, user_id)


async def lock_report(session: AsyncSession, report_id: UUID) -> Report:
    # A row lock could deadlock with an account deletion, which clears the report's job_id.
    await acquire_advisory_lock(session, f"report:{report_id}")
    report = await session.get(Report, report_id)
    if report is None:
        raise NotFoundError("report", report_id)
    return report


async def resolve_report(
    session: AsyncSession, report: Report, kind: ModerationActionKind, decision: Decision
) -> None:
    await log_action(session, kind, decision, report.target_user_id, report)
    report.resolution = kind


async def log_action(
    session: AsyncSession,
    kind: ModerationActionKind,
    decision: Decision,
    target_user_id: UUID | None,
    report: Report | None = None,
) -> None:
    session.add(
        ModerationAction(
            kind=kind,
            operator_id=decision.operator_id,
            note=decision.note,
            target_user_id=target_user_id,
            report_id=report.id if report else None,
            job_id=report.job_id if report else None,
        )
    )
    await session.flush()
