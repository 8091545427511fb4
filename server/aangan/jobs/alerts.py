"""Notifies the professionals whose categories and radius match a new job."""

from datetime import datetime, time
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Uuid,
    any_,
    except_,
    func,
    literal,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.blocks.queries import build_not_hidden_condition
from aangan.clock import INDIA_TIME_ZONE, get_current_date_in_india
from aangan.database import acquire_advisory_lock
from aangan.geo.cells import apply_haversine
from aangan.geo.coverage import cover_circle
from aangan.models import (
    Application,
    Job,
    JobInvitation,
    JobStatus,
    Notification,
    NotificationKind,
    ProfessionalProfile,
)
from aangan.models.professionals import MAX_RADIUS_KM
from aangan.notifications.bulk import send_bulk_notifications

MAX_DAILY_ALERT_COUNT = 3
ALERT_BATCH_SIZE = 1000


def build_within_radius_condition(job: Job) -> ColumnElement[bool]:
    is_in_ranges = or_(
        *(
            (ProfessionalProfile.geohash >= start) & (ProfessionalProfile.geohash < end)
            for start, end in cover_circle(job.cell_center, MAX_RADIUS_KM)
        )
    )
    distance_km: ColumnElement[float] = apply_haversine(
        func, job.cell_lat, job.cell_lng, ProfessionalProfile.cell_lat, ProfessionalProfile.cell_lng
    )
    return is_in_ranges & (ProfessionalProfile.radius_km >= distance_km)


async def find_candidate_ids(session: AsyncSession, job: Job) -> set[UUID]:
    """Return the matching professionals without an application, invitation or alert for `job`."""
    matching_ids = select(ProfessionalProfile.user_id).where(
        ProfessionalProfile.is_searchable,
        ProfessionalProfile.has_job_alerts,
        ProfessionalProfile.categories.contains([job.category]),
        build_within_radius_condition(job),
        build_not_hidden_condition(ProfessionalProfile.user_id, job.owner_id),
    )
    statement = except_(
        matching_ids,
        select(Application.professional_id).filter_by(job_id=job.id),
        select(JobInvitation.professional_id).filter_by(job_id=job.id),
        select(Notification.user_id).filter_by(job_id=job.id, kind=NotificationKind.JOB_ALERT),
    )
    return set(await session.scalars(statement))


async def find_ids_at_daily_limit(session: AsyncSession, user_ids: set[UUID]) -> set[UUID]:
    midnight = datetime.combine(get_current_date_in_india(), time.min, INDIA_TIME_ZONE)
    statement = (
        select(Notification.user_id)
        .where(
            Notification.user_id == any_(literal(list(user_ids), ARRAY(Uuid))),
            Notification.kind == NotificationKind.JOB_ALERT,
            Notification.created_at >= midnight,
        )
        .group_by(Notification.user_id)
        .having(func.count() >= MAX_DAILY_ALERT_COUNT)
    )
    return set(await session.scalars(statement))


async def send_alert_batch(session: AsyncSession, job: Job) -> None:
    """Alert the next recipients of a locked job. The job stays pending while more remain."""
    if job.effective_status != JobStatus.OPEN:
        job.is_alert_pending = False
        return
    # Concurrent batches for different jobs could together exceed MAX_DAILY_ALERT_COUNT.
    await acquire_advisory_lock(session, "job_alerts")
    candidate_ids = await find_candidate_ids(session, job)
    user_ids = list(candidate_ids - await find_ids_at_daily_limit(session, candidate_ids))
    await send_bulk_notifications(
        session, user_ids[:ALERT_BATCH_SIZE], NotificationKind.JOB_ALERT, job.id
    )
    job.is_alert_pending = len(user_ids) > ALERT_BATCH_SIZE
