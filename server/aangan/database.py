from collections.abc import Awaitable, Callable
from typing import Any, TypeVar

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, func, make_url, select
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

SessionFactory = async_sessionmaker[AsyncSession]

ValueT = TypeVar("ValueT")


def create_engine(database_url: str, **engine_options: Any) -> AsyncEngine:
    """Create an asyncpg engine from a plain `postgresql://` URL."""
    url = make_url(database_url).set(drivername="postgresql+asyncpg")
    # hide_parameters keeps names and addresses out of logged database errors.
    return create_async_engine(url, hide_parameters=True, **engine_options)


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


async def acquire_advisory_lock(session: AsyncSession, key: str) -> None:
    """Serialize transactions on `key`, for cases where no row exists to lock yet."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


async def lock_and_reload(session: AsyncSession, record: object) -> None:
    """Lock the row of `record` FOR NO KEY UPDATE and reload its columns."""
    await session.refresh(record, with_for_update={"key_share": True})


async def count_by_value(
    session: AsyncSession, column: SQLColumnExpression[ValueT], condition: ColumnElement[bool]
) -> dict[ValueT, int]:
    """Count the rows that match `condition` for each value of `column` that occurs."""
    statement: Select[ValueT, int] = select(column.label("value"), func.count())
    rows = await session.execute(statement.where(condition).group_by("value"))
    return dict(rows.all())


async def process_rows(
    session_factory: SessionFactory,
    statement: Select[ValueT],
    process_row: Callable[[AsyncSession, ValueT], Awaitable[None]],
) -> None:
    """Lock and process each row of `statement` in its own transaction.

    Concurrent workers skip each other's rows. `process_row` must make the row stop matching.
    """
    claim_statement = statement.limit(1).with_for_update(skip_locked=True, key_share=True)
    while True:
        async with session_factory.begin() as session:
            row = await session.scalar(claim_statement)
            if row is None:
                return
            await process_row(session, row)
