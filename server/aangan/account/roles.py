from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.account.schemas import RoleSwitchStatus
from aangan.errors import ConflictError, ErrorCode
from aangan.models import ACTIVE_APPLICATION_STATUSES, Application, Job, JobStatus, Role, User
from aangan.professionals.service import sync_profile


async def get_role_switch_status(session: AsyncSession, user: User) -> RoleSwitchStatus:
    job_counts = await session.scalars(
        select(func.count()).where(Job.owner_id == user.id, Job.effective_status == JobStatus.OPEN)
    )
    application_counts = await session.scalars(
        select(func.count()).where(
            Application.professional_id == user.id,
            Application.status.in_(ACTIVE_APPLICATION_STATUSES),
        )
    )
    return RoleSwitchStatus(
        open_job_count=job_counts.one(), active_application_count=application_counts.one()
    )


async def switch_role(session: AsyncSession, user: User, role: Role) -> None:
    """Set the role of a locked user. Repeating a completed switch succeeds."""
    if user.role == role:
        return
    status = await get_role_switch_status(session, user)
    if status.open_job_count or status.active_application_count:
        raise ConflictError(
            ErrorCode.ROLE_SWITCH_BLOCKED,
            f"open_job_count ({status.open_job_count}) and "
            f"active_application_count ({status.active_application_count}) must be 0",
            params=status.model_dump(),
        )
    user.role = role
    await sync_profile(session, user)
