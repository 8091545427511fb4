import asyncio
from datetime import timedelta
from unittest.mock import patch

import pytest

from aangan.models import OutboxPush
from aangan.notifications.tasks import deliver_pushes
from aangan.outbox.service import CLAIM_DURATION, MAX_RUN_DURATION
from tests.support.factories import create_application, create_job
from tests.support.records import count_rows
from tests.support.requests import register_device_token


@pytest.fixture
def send_push(providers):
    with patch.object(providers.push_sender, "send_push") as mock:
        yield mock


@pytest.fixture
async def enqueue_pushes(homeowner, professional):
    await register_device_token(homeowner, "device-token")

    async def create_applications(push_count):
        for _ in range(push_count):
            await create_application(professional, await create_job(homeowner))

    return create_applications


async def test_delivered_record_is_not_sent_again(context, enqueue_pushes, send_push):
    await enqueue_pushes(1)

    await deliver_pushes(context)
    await deliver_pushes(context)

    assert send_push.call_count == 1


async def test_failed_record_is_not_retried_immediately(context, enqueue_pushes, send_push):
    await enqueue_pushes(1)
    send_push.side_effect = ConnectionError

    await deliver_pushes(context)
    await deliver_pushes(context)

    assert send_push.call_count == 1


async def test_failed_record_is_delivered_on_retry(context, clock, enqueue_pushes, send_push):
    await enqueue_pushes(1)
    send_push.side_effect = [ConnectionError, None]
    await deliver_pushes(context)
    clock.shift(timedelta(seconds=5))

    await deliver_pushes(context)

    assert send_push.call_count == 2
    assert await count_rows(context, OutboxPush) == 0


async def test_retry_delay_doubles_up_to_one_hour(context, clock, enqueue_pushes, send_push):
    await enqueue_pushes(1)
    send_push.side_effect = ConnectionError
    await deliver_pushes(context)

    for delay_seconds in [5, 10, 20, 40, 80, 160, 320, 640, 1280, 2560, 3600, 3600]:
        send_push.reset_mock()
        clock.shift(timedelta(seconds=delay_seconds - 5))
        await deliver_pushes(context)
        assert send_push.call_count == 0, delay_seconds

        clock.shift(timedelta(seconds=5))
        await deliver_pushes(context)
        assert send_push.call_count == 1, delay_seconds


async def test_failed_record_does_not_block_later_records(context, enqueue_pushes, send_push):
    await enqueue_pushes(3)
    send_push.side_effect = [ConnectionError, None, None]

    await deliver_pushes(context)

    assert await count_rows(context, OutboxPush) == 1


async def test_unrenderable_record_does_not_block_later_records(context, enqueue_pushes):
    await enqueue_pushes(3)

    titles = [KeyError, "Title", "Title"]
    with patch("aangan.notifications.responses.render_title", side_effect=titles):
        await deliver_pushes(context)

    assert await count_rows(context, OutboxPush) == 1


async def test_timed_out_record_stays_in_outbox(context, monkeypatch, enqueue_pushes, send_push):
    async def wait_indefinitely(*_):
        await asyncio.Event().wait()

    await enqueue_pushes(1)
    send_push.side_effect = wait_indefinitely
    monkeypatch.setattr("aangan.outbox.service.DELIVERY_TIMEOUT_SECONDS", 1)

    await deliver_pushes(context)

    assert await count_rows(context, OutboxPush) == 1


async def test_failing_record_is_discarded_after_seven_days(
    context, clock, enqueue_pushes, send_push
):
    await enqueue_pushes(1)
    send_push.side_effect = ConnectionError
    clock.shift(timedelta(days=7))

    await deliver_pushes(context)

    assert await count_rows(context, OutboxPush) == 0


async def test_concurrent_deliverers_send_each_record_once(
    context, monkeypatch, enqueue_pushes, send_push
):
    monkeypatch.setattr("aangan.outbox.service.BATCH_SIZE", 1)
    barrier = asyncio.Barrier(2)

    async def wait_for_other_deliverer(*_):
        await barrier.wait()

    await enqueue_pushes(4)
    send_push.side_effect = wait_for_other_deliverer

    await asyncio.gather(deliver_pushes(context), deliver_pushes(context))

    notification_ids = [call.args[-1].data["id"] for call in send_push.call_args_list]
    assert len(notification_ids) == len(set(notification_ids)) == 4
    assert await count_rows(context, OutboxPush) == 0


async def test_sign_out_does_not_wait_for_delivery(context, homeowner, enqueue_pushes, send_push):
    responses = []

    async def sign_out(*_):
        responses.append(await asyncio.wait_for(homeowner.delete("/auth/session"), timeout=5))

    await enqueue_pushes(1)
    send_push.side_effect = sign_out

    await deliver_pushes(context)

    assert [response.status_code for response in responses] == [204]


async def test_slow_provider_ends_run(context, clock, monkeypatch, enqueue_pushes, send_push):
    monkeypatch.setattr("aangan.outbox.service.BATCH_SIZE", 1)
    await enqueue_pushes(2)
    send_push.side_effect = lambda *_: clock.shift(MAX_RUN_DURATION)

    await deliver_pushes(context)

    assert send_push.call_count == 1


async def test_interrupted_delivery_is_repeated(context, clock, enqueue_pushes, send_push):
    await enqueue_pushes(1)
    send_push.side_effect = [asyncio.CancelledError, None]
    with pytest.raises(asyncio.CancelledError):
        await deliver_pushes(context)
    clock.shift(CLAIM_DURATION)

    await deliver_pushes(context)

    assert send_push.call_count == 2
