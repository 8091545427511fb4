from uuid import UUID

from fastapi import APIRouter

from aangan.agreements.responses import build_agreement_response
from aangan.agreements.schemas import AgreementResponse
from aangan.applications.responses import fetch_application_response
from aangan.applications.schemas import ApplicationResponse
from aangan.auth.dependencies import CurrentUser
from aangan.dependencies import Session
from aangan.hiring import service
from aangan.jobs.queries import get_visible_job
from aangan.jobs.responses import fetch_job_response
from aangan.jobs.schemas import JobResponse

router = APIRouter(tags=["hiring"])


@router.post("/agreements/{id}/accept")
async def accept_agreement(id: UUID, user: CurrentUser, session: Session) -> AgreementResponse:
    return build_agreement_response(await service.accept_agreement(session, user, id))


@router.post("/jobs/{id}/close")
async def close_job(id: UUID, user: CurrentUser, session: Session) -> JobResponse:
    await service.close_job(session, user, id)
    return await fetch_job_response(session, await get_visible_job(session, user, id), user)


@router.post("/applications/{id}/reject")
async def reject_application(id: UUID, user: CurrentUser, session: Session) -> ApplicationResponse:
    application = await service.reject_application(session, user, id)
    return await fetch_application_response(session, application, user)


@router.post("/applications/{id}/withdraw")
async def withdraw_application(
    id: UUID, user: CurrentUser, session: Session
) -> ApplicationResponse:
    application = await service.withdraw_application(session, user, id)
    return await fetch_application_response(session, application, user)
