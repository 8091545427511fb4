"""Alembic environment. Migrates `config.attributes["database_url"]`, or else DATABASE_URL."""

import asyncio

from alembic import context
from sqlalchemy import Connection, NullPool

from aangan.database import create_engine
from aangan.models import Base
from aangan.settings import DatabaseSettings, load_settings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    database_url = (
        context.config.attributes.get("database_url")
        or load_settings(DatabaseSettings).database_url
    )
    async with create_engine(database_url, poolclass=NullPool).connect() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(connect_and_migrate())
