from urllib.parse import quote

import pytest

from tests.support.chat import set_photo, upload_media
from tests.support.clients import parse_error, parse_success
from tests.support.factories import create_homeowner

PDF_BYTES = b"%PDF-1.7\n".ljust(5000)
FILE_NAME = "என் சுயவிவரம்.pdf"


@pytest.fixture
async def document(homeowner):
    return await upload_media(homeowner, "document", PDF_BYTES, FILE_NAME)


@pytest.fixture(params=["url", "thumbnailUrl"])
async def sent_image_url(request, homeowner, homeowner_socket, conversation):
    media = await upload_media(homeowner)
    await homeowner_socket.send_message(conversation, type="image", mediaId=media["id"])
    return media[request.param]


async def test_member_downloads_sent_media(professional, sent_image_url):
    assert (await professional.get(sent_image_url)).headers["Content-Type"] == "image/jpeg"


async def test_non_member_cannot_download(app, sent_image_url):
    non_member = await create_homeowner(app)

    assert parse_error(await non_member.get(sent_image_url)) == (404, "not_found")


async def test_unsent_upload_is_private(professional, conversation, document):
    assert parse_error(await professional.get(document["url"])) == (404, "not_found")


async def test_document_is_served_unchanged_and_uncompressed(homeowner, document):
    response = await homeowner.get(document["url"], headers={"Accept-Encoding": "gzip"})

    assert (response.content, response.headers.get("Content-Encoding")) == (PDF_BYTES, None)


async def test_range_request_returns_partial_content(homeowner, document):
    response = await homeowner.get(document["url"], headers={"Range": "bytes=0-1"})

    assert (response.status_code, response.content) == (206, b"%P")


async def test_file_name_in_any_script_is_kept(homeowner, document):
    disposition = (await homeowner.get(document["url"])).headers["Content-Disposition"]

    assert disposition == f"attachment; filename*=utf-8''{quote(FILE_NAME)}"


async def test_document_has_no_thumbnail(homeowner, document):
    assert parse_error(await homeowner.get(f"{document['url']}/thumbnail")) == (404, "not_found")


async def test_any_signed_in_user_downloads_profile_photo(homeowner, professional):
    assert (await homeowner.get(await set_photo(professional))).status_code == 200


async def test_search_result_has_profile_photo(homeowner, professional):
    photo_url = await set_photo(professional)

    [result] = await homeowner.list_items("/professionals")

    assert result["photoUrl"] == photo_url


async def test_job_owner_has_profile_photo(homeowner, professional, job):
    photo_url = await set_photo(homeowner)

    assert (await professional.get_json(f"/jobs/{job['id']}"))["owner"]["photoUrl"] == photo_url


async def test_removed_profile_photo_is_private(homeowner, professional):
    photo_url = await set_photo(professional)

    parse_success(await professional.delete("/me/photo"))

    assert parse_error(await homeowner.get(photo_url)) == (404, "not_found")


async def test_upload_of_another_user_cannot_be_profile_photo(homeowner, professional):
    media = await upload_media(homeowner)

    response = await professional.put("/me/photo", json={"mediaId": media["id"]})

    assert parse_error(response) == (404, "media_not_found")


async def test_document_cannot_be_profile_photo(homeowner, document):
    response = await homeowner.put("/me/photo", json={"mediaId": document["id"]})

    assert parse_error(response) == (422, "validation_failed")
