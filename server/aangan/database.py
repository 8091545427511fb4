from collections.abc import Awaitable, Callable
from typing import Any, TypeVar

from pydantic_core import from_json
from sqlalchemy import (
    ColumnElement,
    Dialect,
    Select,
    SQLColumnExpression,
    event,
    func,
    make_url,
    select,
)
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.pool import ConnectionPoolEntry

CONNECT_TIMEOUT_SECONDS = 10
# Without it, a query to a host that has vanished holds its connection for about 15 minutes.
QUERY_TIMEOUT_ARGUMENTS = {"command_timeout": 30}

SessionFactory = async_sessionmaker[AsyncSession]

ValueT = TypeVar("ValueT")


class DatabaseConnectionError(ConnectionError):
    """PostgreSQL is unreachable or refused a new connection."""


def create_engine(database_url: str, **engine_options: Any) -> AsyncEngine:
    """Create an asyncpg engine from a plain `postgresql://` URL."""
    url = make_url(database_url).set(drivername="postgresql+asyncpg")
    # hide_parameters keeps names and addresses out of logged database errors.
    engine = create_async_engine(
        url, hide_parameters=True, json_deserializer=from_json, **engine_options
    )
    event.listen(engine.sync_engine, "do_connect", open_connection)
    event.listen(engine.sync_engine, "checkout", reject_closed_connection)
    return engine


def open_connection(
    dialect: Dialect, _entry: ConnectionPoolEntry, arguments: list[Any], options: dict[str, Any]
) -> DBAPIConnection:
    """Give every failure to connect (DNS, TCP, TLS, login) one exception type."""
    try:
        return dialect.connect(*arguments, **options, timeout=CONNECT_TIMEOUT_SECONDS)
    except (OSError, dialect.loaded_dbapi.Error) as error:
        raise DatabaseConnectionError(str(error) or type(error).__name__) from error


def reject_closed_connection(connection: Any, _entry: ConnectionPoolEntry, _proxy: object) -> None:
    """Make the pool replace a connection that was closed while it was idle.

    The event loop has already seen the close, so unlike `pool_pre_ping` this needs no round trip.
    """
    if connection.driver_connection.is_closed():
        raise DisconnectionError


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


async def acquire_advisory_lock(session: AsyncSession, key: str) -> None:
    """Serialize transactions on `key`, for cases where no row exists to lock yet."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))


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
