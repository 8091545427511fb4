import pytest
from sqlalchemy.exc import IntegrityError

from aangan.health import router as health_router
from tests.support.clients import parse_error
from tests.support.database_faults import fail_inserts, refuse_connections, terminate_connections
from tests.support.factories import build_job_body
from tests.support.sockets import TIMEOUT_SECONDS, wait_until


async def test_closed_idle_connection_is_replaced_without_error(context, database_url, homeowner):
    async with context.session_factory() as session:
        # Disposal leaves the pool with only the connection that this block opens.
        await session.bind.dispose()
        pooled_connection = await (await session.connection()).get_raw_connection()
        idle_connection = pooled_connection.driver_connection

    await terminate_connections(database_url)
    await wait_until(idle_connection.is_closed)

    assert (await homeowner.get("/me")).status_code == 200


@pytest.mark.parametrize("path", ["/me", "/health/ready"])
async def test_unreachable_database_is_reported_as_unavailable(database_url, homeowner, path):
    async with refuse_connections(database_url):
        assert parse_error(await homeowner.get(path)) == (503, "service_unavailable")


async def test_readiness_returns_after_database_outage(monkeypatch, database_url, anonymous_client):
    monkeypatch.setattr(health_router, "READINESS_TIMEOUT_SECONDS", TIMEOUT_SECONDS)
    async with refuse_connections(database_url):
        await anonymous_client.get("/health/ready")

    assert await anonymous_client.get_json("/health/ready") == {"status": "ok"}


async def test_readiness_fails_without_event_listener(monkeypatch, app, anonymous_client):
    monkeypatch.setattr(health_router, "READINESS_TIMEOUT_SECONDS", 0.2)
    listening = app.state.dispatcher.listener.listening
    await listening.wait()

    listening.clear()

    assert parse_error(await anonymous_client.get("/health/ready")) == (503, "service_unavailable")


@pytest.mark.parametrize(
    ("condition_name", "expected_error"),
    [("disk_full", (507, "storage_full")), ("admin_shutdown", (503, "service_unavailable"))],
)
async def test_database_fault_has_error_code(
    database_url, homeowner, condition_name, expected_error
):
    async with fail_inserts(database_url, "jobs", condition_name):
        assert parse_error(await homeowner.post("/jobs", json=build_job_body())) == expected_error


async def test_other_database_error_stays_unhandled(database_url, homeowner):
    async with fail_inserts(database_url, "jobs", "check_violation"):
        with pytest.raises(IntegrityError):
            await homeowner.post("/jobs", json=build_job_body())
