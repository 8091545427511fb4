"""A database that was filled at revision 0003 and then migrated."""

import asyncio
from pathlib import Path

import asyncpg
import pytest
from sqlalchemy import select

from aangan.app import create_app
from aangan.auth.sessions import create_session_token
from aangan.models import User
from dev.database import create_temporary_database, prepare_database
from tests.support.clients import ApiClient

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
