"""The dev operator's login, and a few reports for the queue."""

from datetime import timedelta
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.database import SessionFactory
from aangan.models import Job, User
from aangan.moderation.reports import create_report
from aangan.moderation.schemas import ReportRequest
from aangan.operators.schemas import OperatorCredentials
from aangan.operators.service import create_operator, find_operator
from aangan.settings import Settings

DEV_OPERATOR = OperatorCredentials(username="operator", password="development-only")


class SeedReport(NamedTuple):
    reporter_number: int
    target_number: int
    age: timedelta
    reason: str
    note: str


SEED_REPORTS = [
    SeedReport(110, 4, timedelta(hours=29), "fraud", "They want ₹500 before they show the work."),
    SeedReport(2, 107, timedelta(hours=7), "underage", "She told me that she is still in school."),
    SeedReport(
        102, 3, timedelta(hours=3), "other", "फ़ोन पर बताई गई तनख़्वाह यहाँ लिखी तनख़्वाह से कम है।"
    ),
    SeedReport(1, 102, timedelta(minutes=5), "fake_profile", "The reference letter looks copied."),
]


async def create_dev_operator(session: AsyncSession) -> None:
    if await find_operator(session, DEV_OPERATOR.username) is None:
        await create_operator(session, DEV_OPERATOR)


async def create_reports(
    session_factory: SessionFactory, settings: Settings, users_by_number: dict[int, User]
) -> None:
    """Create the reports. One about a homeowner also names their first job."""
    async with session_factory.begin() as session:
        for seed in SEED_REPORTS:
            target = users_by_number[seed.target_number]
            job_id = await session.scalar(
                select(Job.id).filter_by(owner_id=target.id).order_by(Job.created_at).limit(1)
            )
            request = ReportRequest(
                target_user_id=target.id, reason=seed.reason, note=seed.note, job_id=job_id
            )
            reporter = users_by_number[seed.reporter_number]
            report = await create_report(session, settings, reporter, request)
            report.created_at -= seed.age
