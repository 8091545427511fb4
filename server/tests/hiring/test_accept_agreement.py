from tests.support.clients import parse_error
from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    HOME_LOCATION,
    accept_agreement,
    create_application,
    create_professional,
    create_sent_agreement,
)


async def test_accept_agreement_records_both_signatures(professional, sent_agreement):
    agreement = await accept_agreement(professional, sent_agreement)

    assert agreement["status"] == "accepted"
    assert agreement["homeownerSignedAt"] < agreement["professionalSignedAt"]


async def test_accept_agreement_marks_job_and_application_hired(professional, sent_agreement):
    await accept_agreement(professional, sent_agreement)

    [application] = await professional.list_items("/me/applications")
    assert application["status"] == "hired"
    assert application["job"]["status"] == "hired"


async def test_accept_agreement_reveals_exact_location(professional, job, sent_agreement):
    await accept_agreement(professional, sent_agreement)

    hired_job = await professional.get_json(f"/jobs/{job['id']}")
    assert hired_job["location"] == HOME_LOCATION
    assert hired_job["addressLine"] == "12 Jacaranda Lane"


async def test_accept_agreement_notifies_homeowner(homeowner, professional, sent_agreement):
    await accept_agreement(professional, sent_agreement)

    notification, *_ = await homeowner.list_items("/notifications")
    assert notification["kind"] == "agreement_accepted"
    assert notification["refId"] == sent_agreement["id"]


async def test_accept_agreement_removes_job_from_feed(app, professional, job, sent_agreement):
    other_professional = await create_professional(app)
    assert [item["id"] for item in await other_professional.list_items("/jobs")] == [job["id"]]

    await accept_agreement(professional, sent_agreement)

    assert await other_professional.list_items("/jobs") == []


async def test_accept_agreement_rejects_other_applications(app, professional, job, sent_agreement):
    other_professional = await create_professional(app)
    await create_application(other_professional, job)

    await accept_agreement(professional, sent_agreement)

    [application] = await other_professional.list_items("/me/applications")
    assert (application["status"], application["statusReason"]) == ("rejected", "position_filled")


async def test_accept_agreement_is_idempotent(professional, sent_agreement):
    first_result = await accept_agreement(professional, sent_agreement)

    assert await accept_agreement(professional, sent_agreement) == first_result


async def test_accept_agreement_rejects_superseded_version(
    homeowner, professional, application, sent_agreement
):
    await create_sent_agreement(homeowner, application, salary=9000)

    response = await professional.post(f"/agreements/{sent_agreement['id']}/accept")

    assert parse_error(response) == (409, "agreement_not_sent")


async def test_concurrent_acceptances_make_one_hire(app, homeowner, job):
    requests = []
    for _ in range(4):
        professional = await create_professional(app)
        application = await create_application(professional, job)
        agreement = await create_sent_agreement(homeowner, application)
        requests.append(professional.post(f"/agreements/{agreement['id']}/accept"))

    responses = await run_concurrently(*requests)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
    page = await homeowner.get_json(f"/jobs/{job['id']}/applications")
    assert page["statusCounts"] == {"hired": 1, "rejected": 3}


async def test_concurrent_accept_and_withdraw_have_one_winner(
    homeowner, professional, sent_agreement
):
    path = f"/agreements/{sent_agreement['id']}"

    acceptance, withdrawal = await run_concurrently(
        professional.post(f"{path}/accept"), homeowner.post(f"{path}/withdraw")
    )

    agreement = await homeowner.get_json(path)
    [job] = await homeowner.list_items("/me/jobs")
    outcome = (acceptance.status_code, withdrawal.status_code, agreement["status"], job["status"])
    assert outcome in [(200, 409, "accepted", "hired"), (409, 200, "withdrawn", "open")]
