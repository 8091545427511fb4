import asyncio
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from pathlib import Path

import aiofiles
import aiofiles.os
from aiofiles.tempfile import TemporaryDirectory
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.datastructures import UploadFile

from aangan.auth.sessions import lock_user
from aangan.database import SessionFactory
from aangan.errors import ErrorCode, NotAuthenticatedError
from aangan.media.cleanup import delete_media
from aangan.media.documents import process_document
from aangan.media.file_names import build_file_name
from aangan.media.images import process_image
from aangan.media.limits import MEGABYTE
from aangan.media.recordings import process_audio, process_video
from aangan.media.storage import MediaFiles, get_media_files, get_staging_directory, move_files
from aangan.models import Media, MediaKind, User
from aangan.rate_limit import RateLimit, check_rate_limit
from aangan.settings import Settings

UPLOAD_LIMIT = RateLimit(500, timedelta(days=1), ErrorCode.RATE_LIMITED)
PROCESSORS = {
    MediaKind.IMAGE: process_image,
    MediaKind.AUDIO: process_audio,
    MediaKind.VIDEO: process_video,
    MediaKind.DOCUMENT: process_document,
}

# The worker count bounds the memory that decoded images occupy.
processing_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="media")


async def check_upload_limit(session: AsyncSession, owner: User) -> None:
    await check_rate_limit(session, UPLOAD_LIMIT, Media, Media.owner_id == owner.id)


async def store_upload(
    session_factory: SessionFactory,
    settings: Settings,
    owner: User,
    kind: MediaKind,
    upload: UploadFile,
) -> Media:
    """Validate, process and store `upload`. A refused upload leaves no file behind."""
    staging_directory = get_staging_directory(settings)
    await aiofiles.os.makedirs(staging_directory, exist_ok=True)
    async with TemporaryDirectory(dir=staging_directory) as directory:
        files = MediaFiles(Path(directory))
        await copy_upload(upload, files.upload_path)
        properties = await asyncio.wrap_future(processing_executor.submit(PROCESSORS[kind], files))
        content_type, extension = properties.file_format
        media = Media(
            owner_id=owner.id,
            kind=kind,
            content_type=content_type,
            file_name=build_file_name(upload.filename or "", kind, extension),
            byte_count=await aiofiles.os.path.getsize(files.content_path),
            width=properties.width,
            height=properties.height,
            duration_ms=properties.duration_ms,
        )
        # The row is committed first, so that delete_unused_media finds the files after a crash.
        async with session_factory.begin() as session:
            session.add(media)
        await asyncio.to_thread(move_files, files, get_media_files(settings, media.id))
    await discard_if_owner_deleted(session_factory, settings, owner, media)
    return media


async def discard_if_owner_deleted(
    session_factory: SessionFactory, settings: Settings, owner: User, media: Media
) -> None:
    """Delete `media` and raise if the account of `owner` was deleted during the upload."""
    async with session_factory() as session:
        if await lock_user(session, owner.id) is None:
            await delete_media(settings, session, media)
            await session.commit()
            raise NotAuthenticatedError(f"user {owner.id} was deleted during the upload")


async def copy_upload(upload: UploadFile, output_path: Path) -> None:
    async with aiofiles.open(output_path, "wb") as output:
        while chunk := await upload.read(MEGABYTE):
            await output.write(chunk)
