import asyncio

import pytest
from sqlalchemy import NullPool, text

from aangan.database import create_engine
from deployment_tests.support.api import ApiServer
from deployment_tests.support.scenarios import complete_hire
from tests.support.factories import create_job
from tests.support.requests import list_ids
from tests.support.sockets import TIMEOUT_SECONDS, open_socket, wait_until

BLOCKED_LOCK_STATEMENT = text(
    "SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


@pytest.fixture
async def server(tmp_path, environment):
    async with ApiServer(tmp_path, environment) as server:
        yield server


async def test_shutdown_completes_request_in_progress(server, database_url, homeowner):
    engine = create_engine(database_url, poolclass=NullPool)
    async with asyncio.timeout(TIMEOUT_SECONDS), engine.begin() as connection:
        # The lock keeps the request in progress until the shutdown has begun.
        await connection.execute(text("LOCK TABLE auth_sessions"))
        request_task = asyncio.create_task(create_job(server.create_client(homeowner)))
        while not await connection.scalar(BLOCKED_LOCK_STATEMENT):
            assert not request_task.done()
        server.process.terminate()
        await wait_until(lambda: "Waiting for connections to close" in server.read_log())

    job = await request_task

    assert await list_ids(homeowner, "/me/jobs") == [job["id"]]
    assert await server.wait_for_exit_status() == 0


async def test_shutdown_closes_sockets_with_restart_code(server, homeowner):
    async with open_socket(server.port, homeowner) as socket:
        server.process.terminate()

        assert await socket.wait_for_close_code() == 1012
    assert await server.wait_for_exit_status() == 0


async def test_worker_exits_cleanly_on_sigterm(worker, homeowner, professional, wait_for_pushes):
    await complete_hire(homeowner, professional)
    await wait_for_pushes(homeowner)

    worker.process.terminate()
    exit_status = await worker.wait_for_exit_status()
    await worker.start()

    assert exit_status == 0
