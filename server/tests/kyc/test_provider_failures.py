import asyncio
from dataclasses import replace
from unittest.mock import AsyncMock

import pytest

from aangan.kyc import service
from aangan.providers.kyc import KycVerification
from tests.support.clients import parse_error
from tests.support.kyc import VERIFIED_RESULT, start_attempt


async def raise_connection_error(_):
    raise ConnectionError


async def wait_forever(_):
    await asyncio.Event().wait()


@pytest.fixture(params=[raise_connection_error, wait_forever])
def failing_method(request, monkeypatch):
    monkeypatch.setattr(service, "START_TIMEOUT_SECONDS", 0.01)
    monkeypatch.setattr(service, "RESULT_TIMEOUT_SECONDS", 0.01)
    return request.param


@pytest.fixture
def absent_provider(app, context, providers):
    app.state.context = replace(context, providers=replace(providers, kyc_provider=None))


async def test_status_is_unavailable_without_provider(professional, absent_provider):
    assert (await professional.get_json("/kyc"))["isAvailable"] is False


async def test_start_is_refused_without_provider(professional, absent_provider):
    assert parse_error(await professional.post("/kyc/attempts")) == (503, "kyc_unavailable")


async def test_failed_start_stores_no_attempt(providers, professional, failing_method):
    providers.kyc_provider.start_verification = failing_method

    assert parse_error(await professional.post("/kyc/attempts")) == (503, "kyc_unavailable")
    assert (await professional.get_json("/kyc"))["status"] == "none"


async def test_failed_poll_leaves_attempt_pending(providers, professional, failing_method):
    await start_attempt(professional)
    providers.kyc_provider.get_result = failing_method

    assert (await professional.get_json("/kyc"))["status"] == "pending"


async def test_provider_calls_hold_no_database_connection(context, providers, professional):
    connection_counts = []

    def create_recording_method(return_value):
        def record_connection_count(_):
            connection_counts.append(context.session_factory.kw["bind"].pool.checkedout())
            return return_value

        return AsyncMock(side_effect=record_connection_count)

    verification = KycVerification("reference", "/consent")
    providers.kyc_provider.start_verification = create_recording_method(verification)
    providers.kyc_provider.get_result = create_recording_method(VERIFIED_RESULT)

    await start_attempt(professional)
    await professional.get_json("/kyc")

    assert connection_counts == [0, 0]
