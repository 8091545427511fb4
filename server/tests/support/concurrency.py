import asyncio

from sqlalchemy import Engine, event, func, select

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
