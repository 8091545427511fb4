import logging

import pytest

from aangan.notifications.tasks import deliver_pushes
from dev.kyc.router import SLOW_RESULT_DELAY, create_kyc_router
from tests.support.clients import parse_success
from tests.support.factories import accept_agreement
from tests.support.kyc import start_attempt
from tests.support.records import dump_database

ID_NUMBER = "999941057391"


@pytest.fixture(autouse=True)
def debug_logging(caplog):
    caplog.set_level(logging.DEBUG)


@pytest.fixture
def app(app, providers):
    app.include_router(create_kyc_router(providers.kyc_provider))
    return app


async def submit_consent(professional, **fields):
    attempt = await start_attempt(professional)
    form = {"id_number": ID_NUMBER, "otp": "123456", "outcome": "verified"} | fields
    return await professional.post(attempt["consentUrl"], data=form)


async def test_consent_page_masks_id_number(professional):
    attempt = await start_attempt(professional)

    response = await professional.get(attempt["consentUrl"])

    assert 'name="id_number" type="password"' in response.text


async def test_consent_page_redirects_to_app(professional):
    assert (await submit_consent(professional)).headers["Location"] == "aangan://kyc"


@pytest.mark.parametrize("id_number", [ID_NUMBER, "9999 4105 7391", "९९९९४१०५७३९१"])
async def test_consent_page_reports_last_four_digits(professional, id_number):
    await submit_consent(professional, id_number=id_number)

    assert (await professional.get_json("/kyc"))["idLast4"] == "7391"


async def test_consent_page_refuses_short_id_number(professional):
    assert "Enter all 12 digits" in (await submit_consent(professional, id_number="9999")).text


async def test_declining_consent_needs_no_id_number(professional):
    await submit_consent(professional, id_number="", otp="", outcome="consent_declined")

    assert (await professional.get_json("/kyc"))["failReason"] == "consent_declined"


async def test_slow_result_is_pending_until_delay_ends(clock, professional):
    await submit_consent(professional, outcome="slow")
    assert (await professional.get_json("/kyc"))["status"] == "pending"

    clock.shift(SLOW_RESULT_DELAY)

    assert (await professional.get_json("/kyc"))["status"] == "verified"


@pytest.mark.parametrize("status", ["pending", "verified", "failed"])
async def test_dev_route_sets_result(anonymous_client, professional, status):
    path = f"/dev/kyc-results/{(await start_attempt(professional))['providerRef']}"

    parse_success(await anonymous_client.put(path, json={"status": status}))

    assert (await professional.get_json("/kyc"))["status"] == status


async def test_verified_hire_stores_and_logs_no_phone_or_id_number(
    context, caplog, homeowner, professional, sent_agreement
):
    await submit_consent(professional)
    assert (await professional.get_json("/kyc"))["status"] == "verified"
    await accept_agreement(professional, sent_agreement)
    await deliver_pushes(context)

    log_records = caplog.get_records("setup") + caplog.records
    assert log_records
    text = await dump_database(context) + repr([vars(record) for record in log_records])
    phone_numbers = [user.phone_number.removeprefix("+91") for user in [homeowner, professional]]
    assert [number for number in [ID_NUMBER, *phone_numbers] if number in text] == []
