"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import asyncio
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from alembic import command
from alembic.config import Config
from asyncpg import PostgresError
from sqlalchemy import NullPool, make_url, text
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncEngine

from aangan.database import create_engine
from dev.settings import SERVER_DIRECTORY, DevSettings


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def create_maintenance_engine(database_url: str) -> AsyncEngine:
    maintenance_url = replace_database_name(database_url, "postgres")
    return create_engine(maintenance_url, poolclass=NullPool, isolation_level="AUTOCOMMIT")


async def create_database_if_absent(database_url: str) -> None:
    database_name = str(make_url(database_url).database)
    async with create_maintenance_engine(database_url).connect() as connection:
        statement = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not await connection.scalar(statement, {"name": database_name}):
            identifier = connection.dialect.identifier_preparer.quote(database_name)
            await connection.execute(
                text(f"CREATE DATABASE {identifier} ENCODING 'UTF8' TEMPLATE template0")
            )


async def drop_database(database_url: str) -> None:
    database_name = str(make_url(database_url).database)
    async with create_maintenance_engine(database_url).connect() as connection:
        identifier = connection.dialect.identifier_preparer.quote(database_name)
        await connection.execute(text(f"DROP DATABASE IF EXISTS {identifier} WITH (FORCE)"))


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def prepare_database(database_url: str, revision: str = "head") -> None:
    """Create the database if it is absent and migrate it. Exit if PostgreSQL is unreachable."""
    try:
        asyncio.run(create_database_if_absent(database_url))
    except (OSError, PostgresError, DBAPIError) as error:
        reason = str(error).partition("\n")[0]
        sys.exit(f"Cannot use PostgreSQL at {make_url(database_url)} (set DATABASE_URL): {reason}")
    command.upgrade(create_alembic_config(database_url), revision)


@contextmanager
def create_temporary_database(revision: str = "head") -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of DATABASE_URL."""
    database_name = f"aangan_temporary_{uuid4().hex[:12]}"
    database_url = replace_database_name(DevSettings().database_url, database_name)
    prepare_database(database_url, revision)
    try:
        yield database_url
    finally:
        asyncio.run(drop_database(database_url))
