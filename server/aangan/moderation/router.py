from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from aangan.auth.dependencies import CurrentUser
from aangan.blocks import queries as block_queries
from aangan.blocks.service import delete_block
from aangan.dependencies import Context, Session
from aangan.moderation import reports, service
from aangan.moderation.schemas import BlockPage, BlockResponse, ReportRequest, ReportResponse

router = APIRouter(tags=["moderation"])

UserIdPath = Annotated[UUID, Path(alias="userId")]


@router.get("/blocks")
async def list_blocks(user: CurrentUser, session: Session, cursor: str | None = None) -> BlockPage:
    page = await block_queries.list_blocks(session, user, cursor)
    items = [
        BlockResponse(user=block.blocked_user, created_at=block.created_at) for block in page.items
    ]
    return BlockPage(items=items, next_cursor=page.next_cursor)


@router.put("/blocks/{userId}", status_code=204)
async def block_user(user_id: UserIdPath, user: CurrentUser, session: Session) -> None:
    await service.block_user(session, user, user_id)


@router.delete("/blocks/{userId}", status_code=204)
async def unblock_user(user_id: UserIdPath, user: CurrentUser, session: Session) -> None:
    await delete_block(session, user, user_id)


@router.post("/reports", status_code=201)
async def create_report(
    body: ReportRequest, user: CurrentUser, context: Context, session: Session
) -> ReportResponse:
    """The pair's latest messages are attached automatically."""
    report = await reports.create_report(session, context.settings, user, body)
    return ReportResponse.model_validate(report)
