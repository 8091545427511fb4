import pytest

from tests.support.clients import parse_error, parse_success
from tests.support.factories import generate_phone_number


@pytest.fixture(params=["smsbox", "smsc"])
def failing_process(request, kannel):
    """The gateway itself, or the carrier behind it."""
    return getattr(kannel, request.param)


async def request_otp(api, phone_number):
    return await api.create_client().post("/auth/otp/request", json={"phone": phone_number})


async def test_sms_outage_is_retryable_error(api, kannel, failing_process):
    phone_number = generate_phone_number()
    async with failing_process.simulate_crash():
        assert parse_error(await request_otp(api, phone_number)) == (503, "sms_unavailable")

    parse_success(await request_otp(api, phone_number))

    body = {"phone": phone_number, "code": await kannel.receive_code(phone_number)}
    assert (await api.create_client().post("/auth/otp/verify", json=body)).status_code == 200


async def test_sms_outage_logs_no_phone_number(api, kannel, failing_process):
    phone_number = generate_phone_number()

    async with failing_process.simulate_crash():
        await request_otp(api, phone_number)

    for process in (api, kannel.bearerbox, kannel.smsbox):
        assert phone_number.removeprefix("+91") not in process.read_log()
