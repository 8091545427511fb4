"""Opens, through today's API, records that were stored at revision 0003."""

import asyncio
from pathlib import Path

import asyncpg
import pytest
from sqlalchemy import select

from aangan.app import create_app
from aangan.auth.sessions import create_session_token
from aangan.jobs.tasks import send_job_alerts
from aangan.models import User
from dev.database import create_temporary_database, prepare_database
from tests.support.clients import ApiClient
from tests.support.hires import get_reference_status
from tests.support.requests import list_ids, list_notification_kinds

RECORDS_SQL = Path(__file__).with_name("revision_0003.sql").read_text()


async def insert_old_records(database_url):
    connection = await asyncpg.connect(database_url)
    try:
        await connection.execute(RECORDS_SQL)
    finally:
        await connection.close()


@pytest.fixture(scope="module")
def database_url():
    with create_temporary_database("0003") as url:
        asyncio.run(insert_old_records(url))
        prepare_database(url)
        yield url


@pytest.fixture
async def app(settings, providers):
    """The application on the migrated database, with its rows intact."""
    app = create_app(settings, providers)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def professional(app, context):
    async with context.session_factory.begin() as session:
        user = await session.scalar(select(User).filter_by(role="professional"))
        token = await create_session_token(session, context.settings, user)
    client = ApiClient(app)
    client.headers["Authorization"] = f"Bearer {token}"
    return client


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
