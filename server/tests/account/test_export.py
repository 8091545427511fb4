import re

from tests.support.chat import block_user, request_report
from tests.support.clients import parse_success
from tests.support.factories import SCHEDULE, create_draft, create_homeowner
from tests.support.kyc import complete_attempt


async def export_records(user):
    return (await user.get_json("/me/export"))["records"]


async def test_export_holds_account_details(homeowner):
    [account] = (await export_records(homeowner))["account"]

    assert (account["displayName"], account["addressLine"]) == ("Ananya Rao", "12 Jacaranda Lane")


async def test_export_uses_camel_case_in_nested_values(homeowner, job):
    [exported_job] = (await export_records(homeowner))["jobs"]

    assert exported_job["schedule"] == SCHEDULE


async def test_export_holds_applications_and_agreements(professional, application, sent_agreement):
    records = await export_records(professional)

    assert [item["id"] for item in records["applications"]] == [application["id"]]
    assert [item["id"] for item in records["agreements"]] == [sent_agreement["id"]]


async def test_export_holds_kyc_data(providers, professional):
    await complete_attempt(providers, professional)

    records = await export_records(professional)

    assert [item["idLast4"] for item in records["professionalProfile"]] == ["7391"]
    assert [item["status"] for item in records["kycAttempts"]] == ["verified"]


async def test_export_holds_only_sent_messages(
    homeowner, conversation, homeowner_socket, professional_socket
):
    await homeowner_socket.send_message(conversation, body="When can you start?")
    await professional_socket.send_message(conversation, body="Tomorrow")

    messages = (await export_records(homeowner))["sentMessages"]

    assert [message["body"] for message in messages] == ["When can you start?"]


async def test_export_omits_draft_of_other_party(homeowner, professional, application):
    await create_draft(homeowner, application)

    assert (await export_records(professional))["agreements"] == []


async def test_export_omits_blocks_and_reports_against_caller(homeowner, professional):
    parse_success(await request_report(homeowner, professional))
    await block_user(homeowner, professional)

    records = await export_records(professional)

    assert (records["blocks"], records["reports"]) == ([], [])


async def test_export_omits_records_of_other_users(app, populated_accounts):
    records = await export_records(await create_homeowner(app))

    row_counts = {name: len(rows) for name, rows in records.items() if rows}
    assert row_counts == {"account": 1, "logins": 1}


async def test_export_omits_hashes_and_tokens(professional, populated_accounts):
    text = str(await export_records(professional))

    assert re.findall("[0-9a-f]{64}|device-token|kyc-consent", text) == []
