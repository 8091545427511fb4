import asyncio

import asyncpg
import pytest
from alembic import command

from dev.database import create_alembic_config, create_temporary_database


@pytest.fixture
def temporary_database_url():
    with create_temporary_database() as url:
        yield url


async def list_table_names(database_url):
    connection = await asyncpg.connect(database_url)
    try:
        rows = await connection.fetch("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
    finally:
        await connection.close()
    return [row["tablename"] for row in rows]


def test_migrations_match_models(database_url):
    """`alembic check` raises if autogenerate would emit an operation."""
    command.check(create_alembic_config(database_url))


def test_downgrade_drops_every_table(temporary_database_url):
    command.downgrade(create_alembic_config(temporary_database_url), "base")

    assert asyncio.run(list_table_names(temporary_database_url)) == ["alembic_version"]


def test_missing_database_url_is_named(monkeypatch, capsys):
    monkeypatch.delenv("DATABASE_URL", raising=False)

    with pytest.raises(SystemExit):
        command.upgrade(create_alembic_config(database_url=""), "head")

    assert capsys.readouterr().err == "Invalid environment: DATABASE_URL: Field required\n"
