from pathlib import Path

import pytest

from aangan.media import service
from aangan.media.storage import MediaFiles
from dev.sample_media import generate_video
from tests.support.chat import JPEG_BYTES, list_stored_files, request_upload
from tests.support.clients import parse_error

# Every write to this device fails with ENOSPC.
FULL_DEVICE_PATH = Path("/dev/full")


@pytest.mark.skipif(not FULL_DEVICE_PATH.exists(), reason="This system has no /dev/full")
@pytest.mark.parametrize("kind", ["image", "video"])
@pytest.mark.parametrize("failing_path_name", ["upload_path", "content_path", "thumbnail_path"])
async def test_full_disk_refuses_upload(monkeypatch, settings, homeowner, kind, failing_path_name):
    def create_media_files(directory):
        files = MediaFiles(directory)
        getattr(files, failing_path_name).symlink_to(FULL_DEVICE_PATH)
        return files

    monkeypatch.setattr(service, "MediaFiles", create_media_files)
    content = JPEG_BYTES if kind == "image" else generate_video(seconds=1)

    response = await request_upload(homeowner, kind, content)

    assert parse_error(response) == (507, "storage_full")
    assert list_stored_files(settings) == []
