"""Opens, through today's API, records that were stored at revision 0003."""

from aangan.jobs.tasks import send_job_alerts
from tests.support.hires import get_reference_status
from tests.support.requests import list_ids, list_notification_kinds


async def test_old_agreements_open_with_default_terms(professional):
    agreements = await professional.list_items("/me/agreements")

    summaries = [
        (item["status"], item["terms"]["salary"], item["terms"]["shifts"]) for item in agreements
    ]
    assert summaries == [("accepted", 11000, [])] * 2


async def test_old_agreement_takes_shifts_of_its_job(professional):
    [entry] = (await professional.get_json("/me/week"))["items"]

    assert entry["schedule"] == {"days": [1, 2], "shifts": [{"startHour": 7, "endHour": 9.5}]}


async def test_old_job_clashes_with_old_agreement(professional):
    assert len(await list_ids(professional, "/jobs")) == 1
    assert await list_ids(professional, "/jobs", fitsMyWeek=True) == []


async def test_old_agreements_take_references(professional):
    agreements = await professional.list_items("/me/agreements")

    statuses = [await get_reference_status(professional, item) for item in agreements]
    assert [status["canWrite"] for status in statuses] == [True, True]


async def test_old_job_sends_no_alert(context, professional):
    await send_job_alerts(context)

    assert await list_notification_kinds(professional) == []
