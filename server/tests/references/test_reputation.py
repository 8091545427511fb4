from datetime import timedelta

from tests.support.factories import accept_agreement, create_sent_agreement
from tests.support.hires import create_hire, end_agreement, format_date, write_reference
from tests.support.requests import delete_account


async def get_reputation(professional):
    return (await professional.get_json(f"/professionals/{professional.user_id}"))["reputation"]


async def test_reputation_sums_hires_and_orders_tags(homeowner, professional):
    for tags, would_work_again in [(["punctual", "tidy"], True), (["tidy"], False)]:
        agreement = await create_hire(homeowner, professional, startDate=format_date(0))
        await end_agreement(homeowner, agreement)
        await write_reference(homeowner, agreement, tags, would_work_again=would_work_again)
        await write_reference(professional, agreement)

    assert await get_reputation(professional) == {
        "hireCount": 2,
        "serviceDays": 2,
        "referenceCount": 2,
        "wouldWorkAgainCount": 1,
        "tags": [{"tag": "tidy", "count": 2}, {"tag": "punctual", "count": 1}],
    }


async def test_reputation_omits_hidden_reference(homeowner, professional, ended_agreement):
    previous_reputation = await get_reputation(professional)

    await write_reference(homeowner, ended_agreement, ["honest"])

    assert await get_reputation(professional) == previous_reputation


async def test_amendment_continues_service_of_one_hire(clock, homeowner, professional, application):
    offer = await create_sent_agreement(homeowner, application, startDate=format_date(0))
    await accept_agreement(professional, offer)
    clock.shift(timedelta(days=9))

    amendment = await create_sent_agreement(homeowner, application, startDate=format_date(1))
    await accept_agreement(professional, amendment)

    reputation = await get_reputation(professional)
    assert (reputation["hireCount"], reputation["serviceDays"]) == (1, 10)


async def test_hire_ended_before_start_adds_no_service(clock, professional, ended_agreement):
    clock.shift(timedelta(days=20))

    assert (await get_reputation(professional))["serviceDays"] == 0


async def test_visit_counts_as_one_day(clock, homeowner, professional):
    await create_hire(homeowner, professional, payPeriod="visit")

    clock.shift(timedelta(days=20))

    assert (await get_reputation(professional))["serviceDays"] == 1


async def test_monthly_amendment_of_visit_starts_service(
    clock, homeowner, professional, application
):
    terms = {"payPeriod": "visit", "startDate": format_date(0)}
    await accept_agreement(
        professional, await create_sent_agreement(homeowner, application, **terms)
    )
    clock.shift(timedelta(days=100))

    amendment = await create_sent_agreement(homeowner, application, startDate=format_date(0))
    await accept_agreement(professional, amendment)

    assert (await get_reputation(professional))["serviceDays"] == 1


async def test_search_and_applicant_cards_show_reputation(homeowner, job, signed_agreement):
    [search_result] = await homeowner.list_items("/professionals")
    [application] = await homeowner.list_items(f"/jobs/{job['id']}/applications")

    assert search_result["reputation"]["hireCount"] == 1
    assert application["professional"]["reputation"] == search_result["reputation"]


async def test_job_shows_owner_reputation(homeowner, professional, job, ended_agreement):
    await write_reference(homeowner, ended_agreement, ["honest"])
    await write_reference(professional, ended_agreement, ["pays_on_time"])

    reputation = (await professional.get_json(f"/jobs/{job['id']}"))["ownerReputation"]

    assert reputation["tags"] == [{"tag": "pays_on_time", "count": 1}]


async def test_reputation_survives_deletion_of_author(homeowner, professional, ended_agreement):
    await write_reference(homeowner, ended_agreement, ["honest"])
    await write_reference(professional, ended_agreement)

    await delete_account(homeowner)

    assert (await get_reputation(professional))["tags"] == [{"tag": "honest", "count": 1}]
