"""Notifies the professionals whose categories and radius match a new job."""

from datetime import datetime, time
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, func, or_, select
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
    User,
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


def select_recipient_ids(job: Job) -> Select[UUID]:
    user_id = ProfessionalProfile.user_id
    is_alert = (Notification.user_id == user_id) & (Notification.kind == NotificationKind.JOB_ALERT)
    midnight = datetime.combine(get_current_date_in_india(), time.min, INDIA_TIME_ZONE)
    daily_alert_count = select(func.count()).where(is_alert, Notification.created_at >= midnight)
    return (
        select(user_id)
        .join(ProfessionalProfile.user)
        .where(
            ProfessionalProfile.is_searchable,
            ProfessionalProfile.has_job_alerts,
            ProfessionalProfile.categories.contains([job.category]),
            build_within_radius_condition(job),
            build_not_hidden_condition(user_id, job.owner_id),
            user_id.not_in(select(Application.professional_id).filter_by(job_id=job.id)),
            user_id.not_in(select(JobInvitation.professional_id).filter_by(job_id=job.id)),
            ~exists().where(is_alert, Notification.job_id == job.id),
            daily_alert_count.scalar_subquery() < MAX_DAILY_ALERT_COUNT,
        )
        # Skips an account that is being deleted, and delays a deletion that starts later.
        .with_for_update(read=True, key_share=True, skip_locked=True, of=User)
    )


async def send_alert_batch(session: AsyncSession, job: Job) -> None:
    """Alert the next recipients of a locked job. The job stays pending while more may remain."""
    if job.effective_status != JobStatus.OPEN:
        job.is_alert_pending = False
        return
    # Concurrent batches for different jobs could together exceed MAX_DAILY_ALERT_COUNT.
    await acquire_advisory_lock(session, "job_alerts")
    user_ids = list(await session.scalars(select_recipient_ids(job).limit(ALERT_BATCH_SIZE)))
    await send_bulk_notifications(session, user_ids, NotificationKind.JOB_ALERT, job.id)
    job.is_alert_pending = len(user_ids) == ALERT_BATCH_SIZE
