from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from aangan.auth.dependencies import CurrentHomeowner, CurrentProfessional, CurrentUser
from aangan.database import count_by_value
from aangan.dependencies import Session
from aangan.jobs import feed, queries, service
from aangan.jobs.responses import build_feed_job, build_owned_job, fetch_job_response
from aangan.jobs.schemas import (
    FeedPage,
    InvitationRequest,
    JobCreateRequest,
    JobFeedQuery,
    JobResponse,
    JobUpdateRequest,
    OwnedJobPage,
)
from aangan.models import Job, JobStatus

router = APIRouter(tags=["jobs"])


@router.get("/jobs")
async def get_job_feed(
    query: Annotated[JobFeedQuery, Query()], user: CurrentProfessional, session: Session
) -> FeedPage:
    page = await feed.find_nearby_jobs(session, user, query)
    return FeedPage(
        items=[build_feed_job(item) for item in page.items], next_cursor=page.next_cursor
    )


@router.get("/me/jobs")
async def list_owned_jobs(
    user: CurrentUser,
    session: Session,
    status: Annotated[list[JobStatus] | None, Query()] = None,
    cursor: str | None = None,
) -> OwnedJobPage:
    page = await queries.list_owned_jobs(session, user, status, cursor)
    applicant_counts = await queries.count_applicants(session, page.items)
    return OwnedJobPage(
        items=[build_owned_job(job, applicant_counts[job.id]) for job in page.items],
        next_cursor=page.next_cursor,
        status_counts=await count_by_value(session, Job.effective_status, Job.owner_id == user.id),
    )


@router.get("/jobs/{id}")
async def get_job(id: UUID, user: CurrentUser, session: Session) -> JobResponse:
    return await fetch_job_response(session, await queries.get_visible_job(session, user, id), user)


@router.post("/jobs", status_code=201)
async def create_job(
    body: JobCreateRequest, user: CurrentHomeowner, session: Session
) -> JobResponse:
    await service.create_job(session, user, body)
    return await get_job(body.id, user, session)


@router.put("/jobs/{id}")
async def update_job(
    id: UUID, body: JobUpdateRequest, user: CurrentUser, session: Session
) -> JobResponse:
    await service.update_job(session, user, id, body)
    return await get_job(id, user, session)


@router.post("/jobs/{id}/renew")
async def renew_job(id: UUID, user: CurrentHomeowner, session: Session) -> JobResponse:
    await service.renew_job(session, user, id)
    return await get_job(id, user, session)


@router.post("/jobs/{id}/invitations", status_code=204)
async def invite_professional(
    id: UUID, body: InvitationRequest, user: CurrentHomeowner, session: Session
) -> None:
    await service.invite_professional(session, user, id, body.professional_id)
