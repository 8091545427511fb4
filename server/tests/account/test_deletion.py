from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from aangan.chat.sockets import CloseCode
from aangan.models import Base, Media, User
from tests.support.chat import get_conversation, list_messages, list_stored_files
from tests.support.clients import parse_error
from tests.support.factories import sign_in
from tests.support.kyc import VERIFIED_RESULT
from tests.support.records import count_rows, dump_database, execute_statement
from tests.support.requests import delete_account, list_ids, update_user


async def find_stored_values(context, values):
    dump = await dump_database(context)
    return [value for value in values if str(value) in dump]


async def test_deletion_erases_name_address_and_pin(context, user, populated_accounts):
    account = await user.get_json("/me")
    values = [account[name] for name in ["displayName", "addressLine", "areaLabel"]]
    values += [account["location"]["lat"], f"device-token-{user.user_id}"]
    assert await find_stored_values(context, values) == values

    await delete_account(user)

    assert await find_stored_values(context, values) == []


async def test_deletion_erases_kyc_data(context, providers, professional, populated_accounts):
    values = [repr(VERIFIED_RESULT.id_last4), *providers.kyc_provider.results]
    assert await find_stored_values(context, values) == values

    await delete_account(professional)

    assert await find_stored_values(context, values) == []


async def test_deletion_resets_every_user_column(context, homeowner, populated_accounts):
    await update_user(homeowner, language="ta", disabledPushTopics=["jobs"])

    await delete_account(homeowner)

    statement = select(User.__table__).filter_by(id=UUID(homeowner.user_id))
    row = (await execute_statement(context, statement)).mappings().one()
    assert {name for name in row if row[name]} == {
        "id",
        "created_at",
        "deleted_at",
        "last_active_at",
        "language",
    }
    assert row["language"] == "en"


async def test_deletion_removes_only_files_of_user(
    context, settings, user, other_user, populated_accounts
):
    statement = select(Media.id).filter_by(owner_id=UUID(other_user.user_id))
    other_media_ids = set((await execute_statement(context, statement)).scalars())

    await delete_account(user)

    assert {UUID(path.parent.name) for path in list_stored_files(settings)} == other_media_ids


async def test_deletion_of_both_parties_leaves_no_shared_record(
    context, user, other_user, populated_accounts
):
    await delete_account(user)
    await delete_account(other_user)

    tables = Base.metadata.tables.values()
    table_names = {table.name for table in tables if await count_rows(context, table)}
    assert table_names == {"users", "otp_requests"}


async def test_deletion_revokes_every_login(app, clock, homeowner):
    clock.shift(timedelta(seconds=30))
    second_login = await sign_in(app, homeowner.phone_number)

    await delete_account(homeowner)

    for login in [homeowner, second_login]:
        assert parse_error(await login.get("/me")) == (401, "not_authenticated")


async def test_deletion_closes_socket(homeowner, homeowner_socket):
    await delete_account(homeowner)

    assert await homeowner_socket.wait_for_close_code() == CloseCode.NOT_AUTHENTICATED


async def test_same_number_starts_empty_onboarding(app, clock, homeowner):
    await delete_account(homeowner)
    clock.shift(timedelta(seconds=30))

    account = await (await sign_in(app, homeowner.phone_number)).get_json("/me")

    assert account["id"] != homeowner.user_id
    assert (account["role"], account["displayName"]) == (None, None)


async def test_account_can_be_deleted_before_onboarding(app):
    new_user = await sign_in(app)

    await delete_account(new_user)

    assert (await new_user.get("/me")).status_code == 401


async def test_other_party_keeps_only_signed_agreement_without_name(
    role, user, other_user, populated_accounts
):
    await delete_account(user)

    [agreement] = await other_user.list_items("/me/agreements")
    assert agreement["terms"] == populated_accounts["terms"]
    assert (agreement[role]["displayName"], agreement[role]["photoUrl"]) == (None, None)


async def test_other_party_keeps_only_text_of_messages(
    user, other_user, conversation, populated_accounts
):
    await delete_account(user)

    contents = [
        (message["type"], message["body"], message["media"], message["location"])
        for message in await list_messages(other_user, conversation)
        if message["senderId"] == user.user_id
    ]
    assert contents == [
        ("text", "Namaste", None, None),
        ("image", None, None, None),
        ("location", None, None, None),
    ]


async def test_conversation_with_deleted_user_is_read_only(user, other_user, conversation):
    await delete_account(user)

    assert (await get_conversation(other_user, conversation))["canSend"] is False


async def test_pending_applicant_is_told_that_job_closed(homeowner, professional, sent_agreement):
    await delete_account(homeowner)

    notifications = await professional.list_items("/notifications")
    assert [item["title"] for item in notifications] == ["This job was closed"]


async def test_deleted_applicant_leaves_applicant_list(
    homeowner, professional, job, sent_agreement
):
    await delete_account(professional)

    assert await list_ids(homeowner, f"/jobs/{job['id']}/applications") == []


async def test_job_stays_hired_after_professional_is_deleted(
    homeowner, professional, populated_accounts
):
    await delete_account(professional)

    assert (await homeowner.get_json(f"/jobs/{populated_accounts['jobId']}"))["status"] == "hired"
