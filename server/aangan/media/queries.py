"""Who can download and attach a file."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.errors import ErrorCode, InvalidInputError, NotFoundError
from aangan.models import ConversationMember, Media, MediaKind, Message, User


async def get_visible_media(session: AsyncSession, viewer: User, media_id: UUID) -> Media:
    is_profile_photo = exists().where(User.photo_id == Media.id)
    is_in_viewer_conversation = exists().where(
        Message.media_id == Media.id,
        ConversationMember.conversation_id == Message.conversation_id,
        ConversationMember.user_id == viewer.id,
    )
    media = await session.scalar(
        select(Media).where(
            Media.id == media_id,
            (Media.owner_id == viewer.id) | is_profile_photo | is_in_viewer_conversation,
        )
    )
    if media is None:
        raise NotFoundError("media", media_id)
    return media


async def get_attachable_media(
    session: AsyncSession, owner_id: UUID, media_id: UUID, kind: MediaKind
) -> Media:
    # FOR SHARE makes delete_unused_media skip the row.
    media = await session.scalar(
        select(Media).filter_by(id=media_id, owner_id=owner_id).with_for_update(read=True)
    )
    if media is None:
        raise NotFoundError("media", media_id, ErrorCode.MEDIA_NOT_FOUND)
    if media.kind != kind:
        raise InvalidInputError(
            ErrorCode.VALIDATION_FAILED, f"media {media_id} has kind {media.kind}, not {kind}"
        )
    return media
