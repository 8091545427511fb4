from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from aangan.agreements import ending, queries, service
from aangan.agreements.responses import build_agreement_response
from aangan.agreements.schemas import (
    AgreementCreateRequest,
    AgreementPage,
    AgreementResponse,
    AgreementUpdateRequest,
    DeclineRequest,
    EndRequest,
)
from aangan.auth.dependencies import CurrentUser
from aangan.database import count_by_value
from aangan.dependencies import Session
from aangan.models import Agreement, AgreementStatus

router = APIRouter(tags=["agreements"])


@router.get("/me/agreements")
async def list_agreements(
    user: CurrentUser,
    session: Session,
    status: Annotated[list[AgreementStatus] | None, Query()] = None,
    application_id: Annotated[UUID | None, Query(alias="applicationId")] = None,
    cursor: str | None = None,
) -> AgreementPage:
    """List the caller's agreements, or with `applicationId` the versions of one offer."""
    condition = queries.build_visibility_condition(user)
    if application_id is not None:
        condition &= Agreement.application_id == application_id
    page = await queries.list_agreements(session, condition, status, cursor)
    return AgreementPage(
        items=[build_agreement_response(agreement) for agreement in page.items],
        next_cursor=page.next_cursor,
        status_counts=await count_by_value(session, Agreement.effective_status, condition),
    )


@router.get("/agreements/{id}")
async def get_agreement(id: UUID, user: CurrentUser, session: Session) -> AgreementResponse:
    return build_agreement_response(await queries.get_visible_agreement(session, user, id))


@router.post("/agreements", status_code=201)
async def create_draft(
    body: AgreementCreateRequest, user: CurrentUser, session: Session
) -> AgreementResponse:
    await service.create_draft(session, user, body)
    return await get_agreement(body.id, user, session)


@router.put("/agreements/{id}")
async def update_draft(
    id: UUID, body: AgreementUpdateRequest, user: CurrentUser, session: Session
) -> AgreementResponse:
    return build_agreement_response(await service.update_draft(session, user, id, body.terms))


@router.delete("/agreements/{id}", status_code=204)
async def delete_draft(id: UUID, user: CurrentUser, session: Session) -> None:
    await service.delete_draft(session, user, id)


@router.post("/agreements/{id}/send")
async def send_agreement(id: UUID, user: CurrentUser, session: Session) -> AgreementResponse:
    return build_agreement_response(await service.send_agreement(session, user, id))


@router.post("/agreements/{id}/withdraw")
async def withdraw_agreement(id: UUID, user: CurrentUser, session: Session) -> AgreementResponse:
    return build_agreement_response(await service.withdraw_agreement(session, user, id))


@router.post("/agreements/{id}/decline")
async def decline_agreement(
    id: UUID, body: DeclineRequest, user: CurrentUser, session: Session
) -> AgreementResponse:
    return build_agreement_response(await service.decline_agreement(session, user, id, body))


@router.post("/agreements/{id}/end")
async def end_agreement(
    id: UUID, body: EndRequest, user: CurrentUser, session: Session
) -> AgreementResponse:
    return build_agreement_response(await ending.end_agreement(session, user, id, body))
