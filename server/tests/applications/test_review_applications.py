from tests.support.clients import parse_error, parse_success
from tests.support.factories import create_application, create_professional
from tests.support.requests import get_application_state, list_ids, list_notification_kinds


async def post_shortlist(homeowner, application):
    return await homeowner.post(f"/applications/{application['id']}/shortlist")


async def get_applicant_counts(homeowner):
    [job] = await homeowner.list_items("/me/jobs")
    return {"total": job["applicantCount"], "unread": job["unreadApplicantCount"]}


async def test_listing_applicants_leaves_them_unread(homeowner, job, application):
    await homeowner.list_items(f"/jobs/{job['id']}/applications")

    assert await get_applicant_counts(homeowner) == {"total": 1, "unread": 1}


async def test_mark_applications_read_affects_only_existing_applicants(
    app, homeowner, job, application
):
    parse_success(await homeowner.post(f"/jobs/{job['id']}/applications/read"))
    await create_application(await create_professional(app), job)

    assert await get_applicant_counts(homeowner) == {"total": 2, "unread": 1}


async def test_applicant_counts_omit_withdrawn_application(homeowner, professional, application):
    parse_success(await professional.post(f"/applications/{application['id']}/withdraw"))

    assert await get_applicant_counts(homeowner) == {"total": 0, "unread": 0}


async def test_shortlist_application_changes_status(homeowner, professional, application):
    parse_success(await post_shortlist(homeowner, application))

    assert await get_application_state(professional, application) == ("shortlisted", None)


async def test_repeated_shortlisting_notifies_once(homeowner, professional, application):
    for _ in range(2):
        parse_success(await post_shortlist(homeowner, application))

    assert await list_notification_kinds(professional) == ["application_shortlisted"]


async def test_shortlist_rejects_withdrawn_application(homeowner, professional, application):
    parse_success(await professional.post(f"/applications/{application['id']}/withdraw"))

    response = await post_shortlist(homeowner, application)

    assert parse_error(response) == (409, "application_not_active")


async def test_applicants_filter_by_status(app, homeowner, job, application):
    await create_application(await create_professional(app), job)
    parse_success(await post_shortlist(homeowner, application))

    result_ids = await list_ids(homeowner, f"/jobs/{job['id']}/applications", status="shortlisted")

    assert result_ids == [application["id"]]
