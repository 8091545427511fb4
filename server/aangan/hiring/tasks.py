from functools import partial

from sqlalchemy import select

from aangan.clock import get_current_time
from aangan.context import AppContext
from aangan.database import process_rows
from aangan.hiring.service import end_job
from aangan.models import Job, JobStatus


async def expire_jobs(context: AppContext) -> None:
    statement = select(Job).where(
        Job.status == JobStatus.OPEN, Job.expires_at <= get_current_time()
    )
    await process_rows(
        context.session_factory, statement, partial(end_job, status=JobStatus.EXPIRED)
    )
