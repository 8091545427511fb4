import asyncio

from sqlalchemy import Engine, event, func, select, text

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


async def wait_for_blocked_transaction(context):
    statement = text(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not (await execute_statement(context, statement)).scalar_one():  # noqa: ASYNC110
            await asyncio.sleep(0.01)
