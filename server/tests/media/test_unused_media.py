from datetime import timedelta

import pytest
from sqlalchemy import update

from aangan.media.storage import get_staging_directory
from aangan.media.tasks import delete_unused_media
from aangan.models import Message
from tests.support.chat import list_stored_files, request_report, set_photo, upload_media
from tests.support.clients import parse_success
from tests.support.records import execute_statement


@pytest.fixture
def run_task_after(context, clock):
    async def run_task(hours):
        clock.shift(timedelta(hours=hours))
        await delete_unused_media(context)

    return run_task


@pytest.fixture
async def image(homeowner):
    return await upload_media(homeowner)


@pytest.fixture
async def image_message(homeowner_socket, conversation, image):
    return await homeowner_socket.send_message(conversation, type="image", mediaId=image["id"])


async def test_unused_upload_is_deleted_after_a_day(settings, homeowner, image, run_task_after):
    await run_task_after(hours=25)

    assert (await homeowner.get(image["url"])).status_code == 404
    assert list_stored_files(settings) == []


async def test_recent_upload_is_kept(homeowner, image, run_task_after):
    await run_task_after(hours=23)

    assert (await homeowner.get(image["url"])).status_code == 200


async def test_sent_media_is_kept(homeowner, image_message, run_task_after):
    await run_task_after(hours=25)

    assert (await homeowner.get(image_message["mediaUrl"])).status_code == 200


async def test_profile_photo_is_kept(homeowner, run_task_after):
    photo_url = await set_photo(homeowner)

    await run_task_after(hours=25)

    assert (await homeowner.get(photo_url)).status_code == 200


async def test_report_evidence_is_kept_after_its_message_is_erased(
    context, homeowner, professional, image_message, run_task_after
):
    parse_success(await request_report(professional, homeowner))
    await execute_statement(context, update(Message).values(media_id=None))

    await run_task_after(hours=25)

    assert (await homeowner.get(image_message["mediaUrl"])).status_code == 200


async def test_interrupted_upload_is_deleted(settings, run_task_after):
    directory = get_staging_directory(settings) / "interrupted"
    directory.mkdir(parents=True)
    (directory / "upload").touch()

    await run_task_after(hours=25)

    assert list_stored_files(settings) == []
