"""The layout of the media directory: one subdirectory per `Media` row."""

import os
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from aangan.settings import Settings


@dataclass(frozen=True)
class MediaFiles:
    directory: Path

    @property
    def upload_path(self) -> Path:
        """The bytes as received. This file exists only during processing."""
        return self.directory / "upload"

    @property
    def content_path(self) -> Path:
        return self.directory / "content"

    @property
    def thumbnail_path(self) -> Path:
        return self.directory / "thumbnail"


def get_staging_directory(settings: Settings) -> Path:
    return settings.data_directory / "media" / "staging"


def get_media_files(settings: Settings, media_id: UUID) -> MediaFiles:
    return MediaFiles(settings.data_directory / "media" / media_id.hex[:2] / media_id.hex)


def move_files(source: MediaFiles, destination: MediaFiles) -> None:
    """Flush the processed files to disk and move them to their permanent directory."""
    source.upload_path.unlink(missing_ok=True)
    destination.directory.mkdir(parents=True)
    for path in list(source.directory.iterdir()):
        with path.open("r+b") as file:
            os.fsync(file)
        path.rename(destination.directory / path.name)
