import re

import pytest
from markupsafe import escape
from sqlalchemy import select

from aangan.media.tasks import delete_unused_media
from aangan.models import ModerationAction, Operator
from tests.support.admin import USERNAME, create_report_id
from tests.support.chat import create_conversation, set_photo, upload_media
from tests.support.factories import HOME_LOCATION, create_homeowner, create_job, create_professional
from tests.support.records import execute_statement
from tests.support.requests import delete_account

HTML_TEXT = '"><img src=x onerror=alert(1)>'


async def list_report_ids(operator, **params):
    html = await operator.get_html("/report/list", **params)
    return re.findall(r"/report/details/([\w-]+)", html)


async def fetch_all_pages(operator, report_id, user):
    """Return the HTML of each page that shows the report or the user, around a suspension."""
    pages = [await operator.get_html("/report/list")]
    await operator.execute_action(f"/report/{report_id}/suspend", note=HTML_TEXT)
    for path in [
        f"/report/details/{report_id}",
        f"/user/details/{user.user_id}",
        "/user/list",
        "/suspension/list",
        "/moderation-action/list",
    ]:
        pages.append(await operator.get_html(path))
    return pages


async def test_queue_is_oldest_first(operator, homeowner, professional):
    report_ids = [await create_report_id(professional, homeowner) for _ in range(5)]

    assert await list_report_ids(operator) == report_ids


async def test_dismissed_report_moves_to_closed_list(operator, homeowner, professional):
    report_id = await create_report_id(professional, homeowner)

    await operator.execute_action(f"/report/{report_id}/dismiss")

    assert await list_report_ids(operator) == []
    assert await list_report_ids(operator, status="closed") == [report_id]


@pytest.mark.parametrize(
    ("action_name", "expected_kind"),
    [("dismiss", "report_dismissed"), ("remove-job", "job_removed"), ("suspend", "user_suspended")],
)
async def test_repeated_action_is_logged_once_with_its_operator(
    context, operator, homeowner, professional, job, action_name, expected_kind
):
    report_id = await create_report_id(professional, homeowner, jobId=job["id"])

    for _ in range(2):
        await operator.execute_action(f"/report/{report_id}/{action_name}", note="Checked")

    statement = select(ModerationAction.kind, Operator.username, ModerationAction.note)
    rows = await execute_statement(context, statement.join(Operator))
    assert rows.all() == [(expected_kind, USERNAME, "Checked")]


@pytest.mark.parametrize("note", ["\x00", "a" * 501], ids=["control_character", "too_long"])
async def test_invalid_note_leaves_report_open(operator, homeowner, professional, note):
    report_id = await create_report_id(professional, homeowner)

    response = await operator.submit_form(f"/report/{report_id}/dismiss", note=note)

    assert response.status_code == 422
    assert await list_report_ids(operator) == [report_id]


async def test_user_text_is_escaped_on_every_page(app, operator, connect_socket):
    homeowner = await create_homeowner(app, displayName=HTML_TEXT)
    professional = await create_professional(
        app, displayName=HTML_TEXT, profile={"skills": [HTML_TEXT]}
    )
    job = await create_job(
        homeowner, title=HTML_TEXT, description=HTML_TEXT, skills=[HTML_TEXT], areaLabel=HTML_TEXT
    )
    socket = await connect_socket(homeowner)
    await socket.send_message(await create_conversation(homeowner, professional), body=HTML_TEXT)
    report_id = await create_report_id(
        homeowner, professional, reason=HTML_TEXT, note=HTML_TEXT, jobId=job["id"]
    )

    for html in await fetch_all_pages(operator, report_id, professional):
        assert escape(HTML_TEXT) in html
        assert "<img src=x" not in html


async def test_no_page_shows_pin_or_address(
    operator, homeowner, professional, job, homeowner_socket, conversation
):
    await homeowner_socket.send_message(conversation, type="location", location=HOME_LOCATION)
    report_id = await create_report_id(professional, homeowner, jobId=job["id"])

    for html in await fetch_all_pages(operator, report_id, homeowner):
        assert not re.search(r"Jacaranda|Temple Street|12\.9|77\.6", html)


async def test_message_file_is_served_after_sender_deletion(
    context, operator, homeowner, professional, homeowner_socket, conversation
):
    media = await upload_media(homeowner)
    await homeowner_socket.send_message(conversation, type="image", mediaId=media["id"])
    expected_content = (await homeowner.get(media["url"])).content
    report_id = await create_report_id(professional, homeowner)
    await delete_account(homeowner)
    await delete_unused_media(context)

    assert (await operator.get(f"/report/{report_id}{media['url']}")).content == expected_content


async def test_page_shows_photo_from_the_time_of_the_report(operator, homeowner, professional):
    photo_url = await set_photo(professional)
    report_id = await create_report_id(homeowner, professional)
    await delete_account(professional)

    path = f"/report/{report_id}{photo_url}"
    assert path in await operator.get_html(f"/report/details/{report_id}")
    assert (await operator.get(path)).headers["Content-Type"] == "image/jpeg"


async def test_file_outside_the_evidence_is_not_served(operator, homeowner, professional):
    media = await upload_media(homeowner)
    report_id = await create_report_id(professional, homeowner)

    assert (await operator.get(f"/report/{report_id}{media['url']}")).status_code == 404
