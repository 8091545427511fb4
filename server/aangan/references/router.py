from uuid import UUID

from fastapi import APIRouter

from aangan.agreements.queries import get_visible_agreement
from aangan.auth.dependencies import CurrentUser
from aangan.dependencies import Session
from aangan.references import service
from aangan.references.schemas import ReferenceContent, ReferenceStatus

router = APIRouter(tags=["references"])


@router.get("/agreements/{id}/references")
async def get_reference_status(id: UUID, user: CurrentUser, session: Session) -> ReferenceStatus:
    agreement = await get_visible_agreement(session, user, id)
    return await service.get_reference_status(session, user, agreement)


@router.post("/agreements/{id}/references", status_code=201)
async def create_reference(
    id: UUID, body: ReferenceContent, user: CurrentUser, session: Session
) -> ReferenceStatus:
    await service.create_reference(session, user, id, body)
    return await get_reference_status(id, user, session)
