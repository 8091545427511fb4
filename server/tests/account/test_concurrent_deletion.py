import asyncio
from datetime import timedelta
from uuid import UUID

import pytest

from aangan.account import deletion
from aangan.chat.messages import send_message
from aangan.chat.schemas import MessageSendRequest
from aangan.errors import NotAuthenticatedError
from aangan.media import service as media_service
from aangan.models import Agreement, Conversation, Job, Media
from tests.support.chat import (
    build_message,
    list_stored_files,
    request_conversation,
    request_report,
    request_upload,
)
from tests.support.clients import parse_error, parse_success
from tests.support.concurrency import run_concurrently, wait_for_blocked_transaction
from tests.support.factories import HOME_LOCATION, build_job_body, request_code
from tests.support.hires import end_agreement
from tests.support.otp import post_code
from tests.support.records import count_rows, dump_database
from tests.support.requests import delete_account


@pytest.fixture
def run_during_deletion(context, monkeypatch):
    """A function that deletes a user, and commits only once a coroutine waits for its locks."""

    async def delete_with_concurrent_task(user, coroutine):
        revoke_all_sessions = deletion.revoke_all_sessions
        tasks = []

        async def revoke_and_start_task(*arguments):
            await revoke_all_sessions(*arguments)
            tasks.append(asyncio.create_task(coroutine))
            await wait_for_blocked_transaction(context)

        monkeypatch.setattr(deletion, "revoke_all_sessions", revoke_and_start_task)
        await delete_account(user)
        return await tasks[0]

    return delete_with_concurrent_task


async def test_concurrent_update_does_not_restore_name(context, homeowner, run_during_deletion):
    request = homeowner.patch("/me", json={"displayName": "Ananya Iyer"})

    response = await run_during_deletion(homeowner, request)

    assert parse_error(response) == (401, "not_authenticated")
    assert "Ananya" not in await dump_database(context)


async def test_concurrent_post_creates_no_job(context, homeowner, run_during_deletion):
    await run_during_deletion(homeowner, homeowner.post("/jobs", json=build_job_body()))

    assert await count_rows(context, Job) == 0


async def test_concurrent_location_message_is_refused(
    context, homeowner, conversation, run_during_deletion
):
    frame = build_message(conversation, type="location", location=HOME_LOCATION)
    request = MessageSendRequest.model_validate(frame)
    coroutine = send_message(context.session_factory, UUID(homeowner.user_id), request)

    with pytest.raises(NotAuthenticatedError):
        await run_during_deletion(homeowner, coroutine)


async def test_concurrent_sign_in_creates_new_account(
    app, clock, anonymous_client, homeowner, run_during_deletion
):
    clock.shift(timedelta(seconds=30))
    code = await request_code(app, homeowner.phone_number)
    request = post_code(anonymous_client, code, homeowner.phone_number)

    token = parse_success(await run_during_deletion(homeowner, request))["token"]

    anonymous_client.headers["Authorization"] = f"Bearer {token}"
    assert (await anonymous_client.get_json("/me"))["id"] != homeowner.user_id


async def test_concurrent_acceptance_finds_no_agreement(
    homeowner, professional, sent_agreement, run_during_deletion
):
    request = professional.post(f"/agreements/{sent_agreement['id']}/accept")

    assert parse_error(await run_during_deletion(homeowner, request)) == (404, "not_found")


async def test_concurrent_invitation_finds_no_professional(
    homeowner, professional, job, run_during_deletion
):
    body = {"professionalId": professional.user_id}
    request = homeowner.post(f"/jobs/{job['id']}/invitations", json=body)

    assert parse_error(await run_during_deletion(professional, request)) == (404, "not_found")


async def test_concurrent_report_finds_no_job(homeowner, professional, job, run_during_deletion):
    request = request_report(professional, homeowner, jobId=job["id"])

    assert parse_error(await run_during_deletion(homeowner, request)) == (404, "not_found")


async def test_concurrent_first_conversation_finds_no_user(
    homeowner, professional, application, run_during_deletion
):
    request = request_conversation(professional, homeowner)

    assert parse_error(await run_during_deletion(homeowner, request)) == (404, "not_found")


async def test_concurrent_conversation_link_finds_no_job(
    homeowner, professional, conversation, application, run_during_deletion
):
    request = request_conversation(professional, homeowner, jobId=application["jobId"])

    assert parse_error(await run_during_deletion(homeowner, request)) == (404, "not_found")


async def test_concurrent_ending_ends_agreement(
    homeowner, professional, signed_agreement, run_during_deletion
):
    request = end_agreement(professional, signed_agreement)

    assert (await run_during_deletion(homeowner, request))["status"] == "ended"


@pytest.mark.parametrize(("method", "path"), [("GET", "/kyc"), ("POST", "/kyc/attempts")])
async def test_concurrent_kyc_request_is_refused(
    monkeypatch, providers, professional, method, path
):
    parse_success(await professional.post("/kyc/attempts"))
    get_result = providers.kyc_provider.get_result

    async def delete_and_get_result(provider_ref):
        await delete_account(professional)
        return await get_result(provider_ref)

    monkeypatch.setattr(providers.kyc_provider, "get_result", delete_and_get_result)

    assert parse_error(await professional.request(method, path)) == (401, "not_authenticated")


async def test_upload_in_progress_leaves_no_file(context, settings, monkeypatch, homeowner):
    copy_upload = media_service.copy_upload

    async def delete_and_copy(*arguments):
        await delete_account(homeowner)
        await copy_upload(*arguments)

    monkeypatch.setattr(media_service, "copy_upload", delete_and_copy)

    assert parse_error(await request_upload(homeowner)) == (401, "not_authenticated")
    assert (await count_rows(context, Media), list_stored_files(settings)) == (0, [])


async def test_concurrent_deletion_of_both_parties_removes_shared_records(
    context, homeowner, professional, populated_accounts
):
    await run_concurrently(delete_account(homeowner), delete_account(professional))

    assert [await count_rows(context, model) for model in [Agreement, Conversation]] == [0, 0]
