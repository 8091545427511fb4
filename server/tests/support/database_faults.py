"""Injects faults into one database. Other databases on the same server are unaffected."""

from contextlib import asynccontextmanager

from sqlalchemy import NullPool, make_url, text

from aangan.database import create_engine
from dev.database import create_maintenance_engine

TERMINATE_STATEMENT = text("""
    SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity
    WHERE datname = :name AND backend_type = 'client backend' AND backend_start <= :cutoff_time
""")


async def execute_statements(engine, *statements):
    async with engine.begin() as connection:
        for statement in statements:
            await connection.execute(text(statement))


async def terminate_connections(database_url):
    """Return once every connection that was open has ended."""
    async with create_maintenance_engine(database_url).connect() as connection:
        parameters = {
            "name": make_url(database_url).database,
            "cutoff_time": await connection.scalar(text("SELECT now()")),
        }
        while await connection.scalar(TERMINATE_STATEMENT, parameters):
            pass


@asynccontextmanager
async def refuse_connections(database_url):
    engine = create_maintenance_engine(database_url)
    statement = f"ALTER DATABASE {make_url(database_url).database} ALLOW_CONNECTIONS"
    await execute_statements(engine, f"{statement} false")
    try:
        await terminate_connections(database_url)
        yield
    finally:
        await execute_statements(engine, f"{statement} true")


@asynccontextmanager
async def fail_inserts(database_url, table_name, condition_name):
    """Make each insert raise PostgreSQL's `condition_name`, with the row as the message."""
    engine = create_engine(database_url, poolclass=NullPool)
    await execute_statements(
        engine,
        f"""CREATE FUNCTION fail_insert() RETURNS trigger LANGUAGE plpgsql AS
            $$ BEGIN RAISE {condition_name} USING MESSAGE = CAST(NEW AS text); END $$""",
        f"""CREATE TRIGGER fail_insert BEFORE INSERT ON {table_name}
            FOR EACH ROW EXECUTE FUNCTION fail_insert()""",
    )
    try:
        yield
    finally:
        await execute_statements(engine, "DROP FUNCTION fail_insert CASCADE")
