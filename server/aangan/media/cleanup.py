"""Deletes uploads together with their files."""

import asyncio
import shutil
from contextlib import suppress
from functools import partial

from sqlalchemy import ColumnElement, delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.context import AppContext
from aangan.database import process_rows
from aangan.media.storage import get_media_files
from aangan.models import Media, Message, ReportMedia, User
from aangan.settings import Settings


async def delete_media(settings: Settings, session: AsyncSession, media: Media) -> None:
    # A foreign key fails this statement, before any file is lost, if the row was just attached.
    await session.execute(delete(Media).filter_by(id=media.id))
    with suppress(FileNotFoundError):
        await asyncio.to_thread(shutil.rmtree, get_media_files(settings, media.id).directory)


async def delete_unreferenced_media(context: AppContext, condition: ColumnElement[bool]) -> None:
    """Delete the uploads that match `condition` and that no message, profile or report uses."""
    statement = select(Media).where(
        condition,
        ~exists().where(Message.media_id == Media.id),
        ~exists().where(User.photo_id == Media.id),
        ~exists().where(ReportMedia.media_id == Media.id),
    )
    # Scan the table once; process_rows would otherwise repeat the scan for every row.
    async with context.session_factory() as session:
        media_ids = (await session.scalars(statement.with_only_columns(Media.id))).all()
    delete_row = partial(delete_media, context.settings)
    for media_id in media_ids:
        await process_rows(context.session_factory, statement.filter_by(id=media_id), delete_row)
