import asyncio

from sqlalchemy import Engine, event, func, select, text
from sqlalchemy.util import await_

from tests.support.records import execute_statement
from tests.support.sockets import TIMEOUT_SECONDS

COMMIT_DELAY_SECONDS = 0.15


async def run_concurrently(*awaitables):
    """Gather `awaitables` and delay the first commit, so that their transactions overlap.

    Otherwise the first one often commits while the others are still opening their connections.
    """

    def delay_commit(connection):
        connection.execute(select(func.pg_sleep(COMMIT_DELAY_SECONDS)))

    event.listen(Engine, "commit", delay_commit, once=True)
    try:
        return await asyncio.gather(*awaitables)
    finally:
        event.remove(Engine, "commit", delay_commit)


async def run_before_statement(context, statement_prefix, awaitable, concurrent_awaitable):
    """Return the results of both awaitables, which overlap at one statement of the first.

    That statement is delayed until `concurrent_awaitable` has completed or waits for a lock.
    """
    tasks = []

    def start_task(statement, **_):
        if statement.startswith(statement_prefix) and not tasks:
            tasks.append(asyncio.create_task(concurrent_awaitable))
            lock_wait = asyncio.create_task(wait_for_blocked_transaction(context))
            await_(asyncio.wait([*tasks, lock_wait], return_when=asyncio.FIRST_COMPLETED))
            lock_wait.cancel()

    event.listen(Engine, "before_cursor_execute", start_task, named=True)
    try:
        return await awaitable, await tasks[0]
    finally:
        event.remove(Engine, "before_cursor_execute", start_task)


async def wait_for_blocked_transaction(context):
    statement = text(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not (await execute_statement(context, statement)).scalar_one():  # noqa: ASYNC110
            await asyncio.sleep(0.01)
