from uuid import uuid4

from sqlalchemy import delete, select

from aangan.models import Conversation, Report
from aangan.moderation.reports import REPORT_LIMIT
from aangan.outbox.tasks import deliver_mails
from tests.support.chat import block_user, request_report
from tests.support.clients import parse_error, parse_success
from tests.support.factories import HOME_LOCATION, create_homeowner
from tests.support.records import execute_statement
from tests.support.requests import delete_account


async def get_evidence(context):
    return (await execute_statement(context, select(Report.evidence))).scalar_one()


async def deliver_and_list_mails(context):
    await deliver_mails(context)
    return context.providers.mail_sender.sent_mails


async def test_snapshot_outlives_conversation(
    context, homeowner, professional, homeowner_socket, conversation
):
    message = await homeowner_socket.send_message(conversation)
    parse_success(await request_report(professional, homeowner))

    await execute_statement(context, delete(Conversation))

    assert (await get_evidence(context))["messages"] == [message]


async def test_snapshot_omits_conversations_of_others(
    app, context, homeowner, homeowner_socket, conversation
):
    await homeowner_socket.send_message(conversation)

    parse_success(await request_report(await create_homeowner(app), homeowner))

    assert (await get_evidence(context))["messages"] == []


async def test_reported_job_is_copied(context, homeowner, professional, job):
    parse_success(await request_report(professional, homeowner, jobId=job["id"]))

    assert (await get_evidence(context))["job"]["description"] == job["description"]


async def test_job_copy_outlives_its_owner(context, homeowner, professional, job):
    parse_success(await request_report(professional, homeowner, jobId=job["id"]))

    await delete_account(homeowner)

    assert (await get_evidence(context))["job"]["budgetMax"] == job["budgetMax"]


async def test_profile_copy_outlives_its_owner(context, homeowner, professional):
    parse_success(await request_report(homeowner, professional))

    await delete_account(professional)

    assert (await get_evidence(context))["profile"]["skills"] == ["south_indian"]


async def test_snapshot_omits_shared_location(
    context, homeowner, professional, homeowner_socket, conversation
):
    await homeowner_socket.send_message(conversation, type="location", location=HOME_LOCATION)

    parse_success(await request_report(professional, homeowner))

    assert (await get_evidence(context))["messages"][0]["location"] is None


async def test_job_of_third_user_is_refused(app, professional, job):
    response = await request_report(professional, await create_homeowner(app), jobId=job["id"])

    assert parse_error(response) == (404, "not_found")


async def test_blocked_user_can_be_reported(homeowner, professional):
    await block_user(professional, homeowner)

    assert (await request_report(professional, homeowner)).status_code == 201


async def test_report_is_mailed_to_grievance_address(
    context, homeowner, professional, homeowner_socket, conversation
):
    await homeowner_socket.send_message(conversation, body="Pay ₹500 to register")
    parse_success(await request_report(professional, homeowner))

    [mail] = await deliver_and_list_mails(context)

    assert mail.recipient == context.settings.grievance_email
    assert "> Pay ₹500 to register" in mail.body


async def test_each_line_of_user_text_is_quoted_in_mail(context, homeowner, professional):
    parse_success(await request_report(professional, homeowner, note="<b>\rReason\u2028none"))

    [mail] = await deliver_and_list_mails(context)

    assert "> <b>\n> Reason\n> none" in mail.body


async def test_retried_report_is_mailed_once(context, homeowner, professional):
    report_id = str(uuid4())

    for _ in range(2):
        parse_success(await request_report(professional, homeowner, id=report_id))

    assert len(await deliver_and_list_mails(context)) == 1


async def test_reports_are_rate_limited(homeowner, professional):
    for _ in range(REPORT_LIMIT.max_count):
        parse_success(await request_report(professional, homeowner))

    assert parse_error(await request_report(professional, homeowner)) == (429, "rate_limited")
