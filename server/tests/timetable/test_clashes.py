from datetime import timedelta

import pytest

from tests.support.factories import create_job
from tests.support.hires import create_hire, create_offer, end_agreement, format_date
from tests.support.requests import list_ids


def build_shifts(start_hour, end_hour):
    return [{"startHour": start_hour, "endHour": end_hour}]


async def list_clash_ids(client, resource_name, record):
    week = await client.get_json(f"/{resource_name}/{record['id']}/clashes")
    return [entry["agreementId"] for entry in week["items"]]


@pytest.mark.parametrize(
    ("hire_shift", "job_shift", "has_clash"),
    [
        pytest.param((1, 7, 9), (1, 8.5, 10), True, id="overlap"),
        pytest.param((1, 7, 9), (1, 9, 10), False, id="adjacent"),
        pytest.param((1, 7, 9), (2, 7, 9), False, id="other_day"),
        pytest.param((1, 22, 6), (2, 5, 7), True, id="overnight"),
        pytest.param((1, 22, 6), (1, 5, 7), False, id="morning_before_overnight"),
        pytest.param((7, 22, 6), (1, 5, 7), True, id="hire_wraps_to_monday"),
        pytest.param((1, 5, 7), (7, 22, 6), True, id="job_wraps_to_monday"),
        pytest.param((7, 0, 24), (1, 0, 24), False, id="consecutive_full_days"),
    ],
)
async def test_clash_list_and_feed_apply_overlap_rule(
    homeowner, professional, hire_shift, job_shift, has_clash
):
    hire_day, *hire_hours = hire_shift
    job_day, *job_hours = job_shift
    terms = {"workingDays": [hire_day], "weeklyOffs": [], "shifts": build_shifts(*hire_hours)}
    hire = await create_hire(homeowner, professional, **terms)
    job = await create_job(
        homeowner, schedule={"days": [job_day], "shifts": build_shifts(*job_hours)}
    )

    clash_ids = await list_clash_ids(professional, "jobs", job)
    feed_ids = await list_ids(professional, "/jobs", fitsMyWeek=True)

    assert (clash_ids, feed_ids) == (([hire["id"]], []) if has_clash else ([], [job["id"]]))


async def test_feed_filter_ignores_agreement_after_end_date(
    clock, homeowner, professional, signed_agreement
):
    job = await create_job(homeowner)
    await end_agreement(professional, signed_agreement, day_offset=1)
    assert await list_ids(professional, "/jobs", fitsMyWeek=True) == []

    clock.shift(timedelta(days=2))

    assert await list_ids(professional, "/jobs", fitsMyWeek=True) == [job["id"]]


async def test_visit_causes_no_weekly_clash(homeowner, professional, job, application):
    await create_hire(homeowner, professional, payPeriod="visit", startDate=format_date(7))
    await create_hire(homeowner, professional, payPeriod="visit", startDate=format_date(8))
    offer = await create_offer(homeowner, professional)

    assert await list_clash_ids(professional, "jobs", job) == []
    assert job["id"] in await list_ids(professional, "/jobs", fitsMyWeek=True)
    assert await list_clash_ids(professional, "agreements", offer) == []


@pytest.mark.parametrize(("day_offset", "expected_count"), [(7, 1), (14, 0)])
async def test_visits_clash_only_on_same_date(homeowner, professional, day_offset, expected_count):
    await create_hire(homeowner, professional, payPeriod="visit", startDate=format_date(7))
    offer = await create_offer(
        homeowner, professional, payPeriod="visit", startDate=format_date(day_offset)
    )

    assert len(await list_clash_ids(professional, "agreements", offer)) == expected_count


async def test_offer_clashes_with_other_hire(homeowner, professional, signed_agreement):
    offer = await create_offer(homeowner, professional)

    assert await list_clash_ids(professional, "agreements", offer) == [signed_agreement["id"]]


async def test_offer_with_other_hours_has_no_clash(homeowner, professional, signed_agreement):
    offer = await create_offer(homeowner, professional, shifts=build_shifts(18, 20))

    assert await list_clash_ids(professional, "agreements", offer) == []


async def test_offer_starting_after_end_date_has_no_clash(
    homeowner, professional, signed_agreement
):
    await end_agreement(professional, signed_agreement, day_offset=10)
    offer = await create_offer(homeowner, professional, startDate=format_date(11))

    assert await list_clash_ids(professional, "agreements", offer) == []


async def test_amendment_does_not_clash_with_own_hire(professional, amendment):
    assert await list_clash_ids(professional, "agreements", amendment) == []


async def test_homeowner_sees_no_clashes(homeowner, professional, signed_agreement):
    offer = await create_offer(homeowner, professional)

    assert await list_clash_ids(homeowner, "agreements", offer) == []


async def test_job_does_not_clash_with_own_hire(professional, job, signed_agreement):
    assert await list_clash_ids(professional, "jobs", job) == []
