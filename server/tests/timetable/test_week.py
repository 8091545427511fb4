from datetime import date, timedelta

from tests.support.factories import SCHEDULE, accept_agreement
from tests.support.hires import create_hire, end_agreement
from tests.support.requests import delete_account


async def list_week_entries(client):
    return (await client.get_json("/me/week"))["items"]


async def test_week_uses_days_and_shifts_of_terms(homeowner, professional):
    shifts = [{"startHour": 18, "endHour": 20}]
    await create_hire(homeowner, professional, workingDays=[2, 4], shifts=shifts)

    [entry] = await list_week_entries(professional)

    assert entry["schedule"] == {"days": [2, 4], "shifts": shifts}


async def test_week_keeps_shifts_of_deleted_job(homeowner, professional, signed_agreement):
    await delete_account(homeowner)

    [entry] = await list_week_entries(professional)

    assert (entry["schedule"], entry["addressLine"]) == (SCHEDULE, None)


async def test_week_lists_only_version_in_force(professional, amendment):
    await accept_agreement(professional, amendment)

    [entry] = await list_week_entries(professional)

    assert entry["agreementId"] == amendment["id"]


async def test_week_omits_agreement_after_end_date(clock, professional, signed_agreement):
    await end_agreement(professional, signed_agreement, day_offset=1)
    assert len(await list_week_entries(professional)) == 1

    clock.shift(timedelta(days=2))

    assert await list_week_entries(professional) == []


async def test_visit_occupies_only_its_start_date(homeowner, professional):
    await create_hire(homeowner, professional, payPeriod="visit")

    [entry] = await list_week_entries(professional)

    assert entry["isSingleVisit"]
    assert entry["schedule"]["days"] == [date.fromisoformat(entry["startDate"]).isoweekday()]
