import asyncio
import shutil
from contextlib import suppress
from datetime import datetime, timedelta
from pathlib import Path

from aangan.clock import get_current_time
from aangan.context import AppContext
from aangan.media.cleanup import delete_unreferenced_media
from aangan.media.storage import get_staging_directory
from aangan.models import Media

UNUSED_MEDIA_LIFETIME = timedelta(days=1)


async def delete_unused_media(context: AppContext) -> None:
    """Delete the day-old uploads that no message, profile or report uses."""
    cutoff_time = get_current_time() - UNUSED_MEDIA_LIFETIME
    await delete_unreferenced_media(context, Media.created_at < cutoff_time)
    await asyncio.to_thread(
        delete_interrupted_uploads, get_staging_directory(context.settings), cutoff_time
    )


def delete_interrupted_uploads(staging_directory: Path, cutoff_time: datetime) -> None:
    """Delete the staged files of API processes that were killed during an upload."""
    for directory in staging_directory.glob("*"):
        with suppress(FileNotFoundError):
            if directory.stat().st_mtime < cutoff_time.timestamp():
                shutil.rmtree(directory)
