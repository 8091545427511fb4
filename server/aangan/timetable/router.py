from uuid import UUID

from fastapi import APIRouter

from aangan.agreements.queries import get_visible_agreement
from aangan.auth.dependencies import CurrentUser
from aangan.dependencies import Session
from aangan.jobs.queries import get_visible_job
from aangan.timetable import queries
from aangan.timetable.responses import build_week_response
from aangan.timetable.schemas import WeekResponse

router = APIRouter(tags=["timetable"])


@router.get("/me/week")
async def get_week(user: CurrentUser, session: Session) -> WeekResponse:
    return build_week_response(await queries.list_week_agreements(session, user))


@router.get("/jobs/{id}/clashes")
async def list_job_clashes(id: UUID, user: CurrentUser, session: Session) -> WeekResponse:
    view = await get_visible_job(session, user, id)
    return build_week_response(await queries.list_job_clashes(session, user, view.job))


@router.get("/agreements/{id}/clashes")
async def list_offer_clashes(id: UUID, user: CurrentUser, session: Session) -> WeekResponse:
    offer = await get_visible_agreement(session, user, id)
    return build_week_response(await queries.list_offer_clashes(session, user, offer))
