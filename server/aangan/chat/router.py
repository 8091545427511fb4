from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from aangan.auth.dependencies import CurrentUser
from aangan.chat import conversations, queries
from aangan.chat.responses import build_conversation_response, build_message_response
from aangan.chat.schemas import (
    ConversationPage,
    ConversationRequest,
    ConversationResponse,
    MessagePage,
    MessageQuery,
)
from aangan.dependencies import Session
from aangan.pagination import decode_cursor

router = APIRouter(tags=["chat"])


@router.get("/conversations")
async def list_conversations(
    user: CurrentUser, session: Session, cursor: str | None = None
) -> ConversationPage:
    page = await queries.list_conversations(session, user, cursor)
    return ConversationPage(
        items=[build_conversation_response(view) for view in page.items],
        next_cursor=page.next_cursor,
        unread_count=await queries.count_unread_messages(session, user),
    )


@router.get("/conversations/{id}")
async def get_conversation(id: UUID, user: CurrentUser, session: Session) -> ConversationResponse:
    return build_conversation_response(await queries.get_conversation_view(session, user, id))


@router.post("/conversations", status_code=201)
async def open_conversation(
    body: ConversationRequest, user: CurrentUser, session: Session
) -> ConversationResponse:
    """Return the conversation with `userId`, creating it if the pair has none."""
    conversation = await conversations.open_conversation(session, user, body)
    return await get_conversation(conversation.id, user, session)


@router.get("/conversations/{id}/messages")
async def list_messages(
    id: UUID, query: Annotated[MessageQuery, Query()], user: CurrentUser, session: Session
) -> MessagePage:
    await queries.get_member(session, user.id, id)
    if query.cursor is None:
        bounds = queries.SequenceRange(query.after_sequence_number, query.before_sequence_number)
    else:
        bounds = decode_cursor(queries.SEQUENCE_CURSOR, query.cursor)
    page = await queries.list_messages(session, id, bounds)
    return MessagePage(
        items=[build_message_response(message) for message in page.items],
        next_cursor=page.next_cursor,
    )
