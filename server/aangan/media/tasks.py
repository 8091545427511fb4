import asyncio
import shutil
from contextlib import suppress
from datetime import datetime, timedelta
from pathlib import Path

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from aangan.clock import get_current_time
from aangan.context import AppContext
from aangan.database import process_rows
from aangan.media.storage import get_media_files, get_staging_directory
from aangan.models import Media, Message, ReportMedia, User

UNUSED_MEDIA_LIFETIME = timedelta(days=1)


async def delete_unused_media(context: AppContext) -> None:
    """Delete the day-old uploads that no message, profile or report uses."""

    async def delete_media(session: AsyncSession, media: Media) -> None:
        await session.delete(media)
        # A foreign key fails this flush, before any file is lost, if the row was just attached.
        await session.flush()
        directory = get_media_files(context.settings, media.id).directory
        with suppress(FileNotFoundError):
            await asyncio.to_thread(shutil.rmtree, directory)

    cutoff_time = get_current_time() - UNUSED_MEDIA_LIFETIME
    statement = select(Media).where(
        Media.created_at < cutoff_time,
        ~exists().where(Message.media_id == Media.id),
        ~exists().where(User.photo_id == Media.id),
        ~exists().where(ReportMedia.media_id == Media.id),
    )
    # Scan the table once; process_rows would otherwise repeat the scan for every row.
    async with context.session_factory() as session:
        media_ids = (await session.scalars(statement.with_only_columns(Media.id))).all()
    for media_id in media_ids:
        await process_rows(context.session_factory, statement.filter_by(id=media_id), delete_media)
    await asyncio.to_thread(
        delete_interrupted_uploads, get_staging_directory(context.settings), cutoff_time
    )


def delete_interrupted_uploads(staging_directory: Path, cutoff_time: datetime) -> None:
    """Delete the staged files of API processes that were killed during an upload."""
    for directory in staging_directory.glob("*"):
        with suppress(FileNotFoundError):
            if directory.stat().st_mtime < cutoff_time.timestamp():
                shutil.rmtree(directory)
