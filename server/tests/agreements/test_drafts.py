from uuid import uuid4

import pytest

from tests.support.clients import parse_error, parse_success
from tests.support.concurrency import run_concurrently
from tests.support.factories import build_terms, create_application, create_draft, create_job
from tests.support.requests import list_ids, list_notification_kinds, parse_invalid_fields


@pytest.fixture
async def draft(homeowner, application):
    return await create_draft(homeowner, application)


async def post_draft(homeowner, application, agreement_id, **terms):
    body = {
        "id": str(agreement_id),
        "applicationId": application["id"],
        "terms": build_terms(**terms),
    }
    return await homeowner.post("/agreements", json=body)


async def test_draft_is_unsigned_and_unversioned(draft):
    assert (draft["status"], draft["version"], draft["homeownerSignedAt"]) == ("draft", None, None)


async def test_draft_is_hidden_from_professional(professional, draft):
    [application] = await professional.list_items("/me/applications")
    page = await professional.get_json("/me/agreements")

    assert parse_error(await professional.get(f"/agreements/{draft['id']}")) == (404, "not_found")
    assert (page["items"], page["statusCounts"]) == ([], {})
    assert (application["draftAgreementId"], application["latestAgreement"]) == (None, None)
    assert await list_notification_kinds(professional) == []


async def test_application_links_owner_to_draft(homeowner, application, draft):
    applicant = await homeowner.get_json(f"/applications/{application['id']}")

    assert applicant["draftAgreementId"] == draft["id"]


async def test_concurrent_retries_create_one_draft(homeowner, application):
    agreement_id = str(uuid4())

    responses = await run_concurrently(
        *(post_draft(homeowner, application, agreement_id) for _ in range(4))
    )

    assert {parse_success(response)["id"] for response in responses} == {agreement_id}
    assert await list_ids(homeowner, "/me/agreements") == [agreement_id]


async def test_create_draft_retry_keeps_sent_terms(homeowner, application, sent_agreement):
    await post_draft(homeowner, application, sent_agreement["id"], salary=1)

    assert await homeowner.get_json(f"/agreements/{sent_agreement['id']}") == sent_agreement


async def test_create_draft_rejects_id_of_other_application(homeowner, professional, draft):
    other_application = await create_application(professional, await create_job(homeowner))

    response = await post_draft(homeowner, other_application, draft["id"])

    assert parse_error(response) == (409, "id_conflict")


async def test_create_draft_rejects_withdrawn_application(homeowner, professional, application):
    parse_success(await professional.post(f"/applications/{application['id']}/withdraw"))

    response = await post_draft(homeowner, application, uuid4())

    assert parse_error(response) == (409, "application_not_active")


async def test_create_draft_rejects_weekly_off_on_working_day(homeowner, application):
    response = await post_draft(homeowner, application, uuid4(), workingDays=[1], weeklyOffs=[1, 7])

    assert parse_invalid_fields(response) == ["terms.weeklyOffs"]


async def test_update_draft_replaces_terms(homeowner, draft):
    path = f"/agreements/{draft['id']}"
    terms = build_terms(salary=13000, specialTerms="Lunch included.\n<img src=x onerror=alert(1)>")

    parse_success(await homeowner.put(path, json={"terms": terms}))

    assert (await homeowner.get_json(path))["terms"] == draft["terms"] | terms


async def test_update_draft_rejects_sent_agreement(homeowner, sent_agreement):
    body = {"terms": build_terms(salary=1)}

    response = await homeowner.put(f"/agreements/{sent_agreement['id']}", json=body)

    assert parse_error(response) == (409, "agreement_not_draft")


async def test_delete_draft_removes_draft(homeowner, draft):
    parse_success(await homeowner.delete(f"/agreements/{draft['id']}"))

    assert await list_ids(homeowner, "/me/agreements") == []


async def test_delete_draft_rejects_sent_agreement(homeowner, sent_agreement):
    response = await homeowner.delete(f"/agreements/{sent_agreement['id']}")

    assert parse_error(response) == (409, "agreement_not_draft")


async def test_create_draft_retry_saves_edited_terms(homeowner, application, draft):
    await post_draft(homeowner, application, draft["id"], salary=9000)

    assert (await homeowner.get_json(f"/agreements/{draft['id']}"))["terms"]["salary"] == 9000
