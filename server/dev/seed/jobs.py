from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from aangan.jobs.schemas import JobCreateRequest
from aangan.jobs.service import create_job
from aangan.models import User
from dev.seed.job_templates import JobTemplate


async def create_template_job(session: AsyncSession, owner: User, template: JobTemplate) -> UUID:
    """Post a job at the owner's home and return its id."""
    request = JobCreateRequest(
        **template._asdict(),
        id=uuid4(),
        location=owner.location,
        area_label=owner.area_label,
        address_line=owner.address_line,
    )
    await create_job(session, owner, request)
    return request.id
