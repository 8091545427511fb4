from typing import Any

from sqlalchemy.ext.asyncio import AsyncSession

from aangan.geo.cells import approximate_location, round_distance_km
from aangan.geo.schemas import Location
from aangan.jobs.feed import FeedItem, FeedRow
from aangan.jobs.queries import ApplicantCounts, JobView
from aangan.jobs.schemas import FeedJob, JobResponse, JobSummary, OwnedJob
from aangan.models import Job, Role, User
from aangan.models.base import Point
from aangan.reputation.queries import fetch_reputation
from aangan.schemas.fields import PartyResponse


def get_summary_fields(job: Job | FeedRow) -> dict[str, Any]:
    """Return unvalidated values, so that a response model validates each of them once."""
    return {
        "id": job.id,
        "category": job.category,
        "title": job.title,
        "skills": job.skills,
        "budget_min": job.budget_min,
        "budget_max": job.budget_max,
        "pay_period": job.pay_period,
        "schedule": job.schedule,
        "area_label": job.area_label,
        "approximate_location": approximate_location(Point(job.lat, job.lng)),
        "status": job.effective_status,
        "created_at": job.created_at,
        "expires_at": job.expires_at,
    }


def build_job_summary(job: Job) -> JobSummary:
    return JobSummary(**get_summary_fields(job))


def build_feed_job(item: FeedItem) -> FeedJob:
    return FeedJob(
        **get_summary_fields(item.row),
        distance_km=round_distance_km(item.distance_km),
        application_status=item.row.application_status,
    )


def build_owned_job(job: Job, counts: ApplicantCounts) -> OwnedJob:
    return OwnedJob(
        **get_summary_fields(job),
        applicant_count=counts.total_count,
        unread_applicant_count=counts.unread_count,
    )


async def fetch_job_response(session: AsyncSession, view: JobView, viewer: User) -> JobResponse:
    job = view.job
    is_party = viewer.id in (job.owner_id, job.hired_user_id)
    return JobResponse(
        **get_summary_fields(job),
        description=job.description,
        owner=PartyResponse.model_validate(job.owner),
        owner_reputation=await fetch_reputation(session, job.owner_id, Role.HOMEOWNER),
        location=Location.model_validate(job.location) if is_party else None,
        address_line=job.address_line if is_party else None,
        hired_user_id=job.hired_user_id if is_party else None,
        distance_km=None if view.distance_km is None else round_distance_km(view.distance_km),
        application_id=view.application_id,
        has_applications=view.has_applications,
    )
