"""Searches every response that the parties to a hire receive for data that must stay private."""

import re

import pytest

from tests.support.clients import parse_success
from tests.support.factories import (
    HOME_LOCATION,
    accept_agreement,
    create_application,
    create_job,
    create_professional,
    create_sent_agreement,
)
from tests.support.operations import list_operations

JOB_LOCATION = {"lat": 12.939163, "lng": 77.628741}
JOB_ADDRESS = "Flat 4B, Gulmohar Court"
PROFESSIONAL_LOCATION = {"lat": 12.947329, "lng": 77.611857}
PROFESSIONAL_ADDRESS = "7 Temple Street"


def record_responses(client):
    """Collect the headers and body of each later response in `client.response_texts`."""
    client.response_texts = []

    async def append_response(response):
        await response.aread()
        client.response_texts.append(f"{response.headers.items()} {response.text}")

    client.event_hooks["response"].append(append_response)
    return client


def find_received_values(client, location, address):
    response_text = "\n".join(client.response_texts)
    return [value for value in [*location.values(), address] if str(value) in response_text]


async def read_all_resources(app, client, agreement):
    """Call every GET operation with each id that `agreement` refers to."""
    record_ids = [agreement[name] for name in ["id", "applicationId", "jobId"]]
    record_ids += [agreement[party]["id"] for party in ["homeowner", "professional"]]
    operations = [operation for operation in list_operations(app) if operation.method == "get"]
    for path in {item.build_path(record_id) for item in operations for record_id in record_ids}:
        await client.get(path)


@pytest.fixture
def homeowner(homeowner):
    return record_responses(homeowner)


@pytest.fixture
async def professional(app):
    return record_responses(
        await create_professional(
            app, location=PROFESSIONAL_LOCATION, addressLine=PROFESSIONAL_ADDRESS
        )
    )


@pytest.fixture
async def job(homeowner):
    return await create_job(homeowner, location=JOB_LOCATION, addressLine=JOB_ADDRESS)


@pytest.fixture
async def sent_agreement(app, homeowner, professional, job):
    invitation = {"professionalId": professional.user_id}
    parse_success(await homeowner.post(f"/jobs/{job['id']}/invitations", json=invitation))
    application = await create_application(professional, job)
    parse_success(await homeowner.post(f"/applications/{application['id']}/shortlist"))
    agreement = await create_sent_agreement(homeowner, application)
    for client in [homeowner, professional]:
        await read_all_resources(app, client, agreement)
    return agreement


@pytest.fixture
async def completed_hire(app, homeowner, professional, sent_agreement):
    await accept_agreement(professional, sent_agreement)
    for client in [homeowner, professional]:
        await read_all_resources(app, client, sent_agreement)


async def test_no_response_holds_phone_number_or_hash(homeowner, professional, completed_hire):
    response_text = "\n".join(homeowner.response_texts + professional.response_texts)

    assert homeowner.phone_number.removeprefix("+91") not in response_text
    assert professional.phone_number.removeprefix("+91") not in response_text
    assert re.findall("[0-9a-f]{64}", response_text) == []


async def test_job_pin_and_address_are_hidden_before_hire(professional, sent_agreement):
    assert find_received_values(professional, JOB_LOCATION, JOB_ADDRESS) == []


async def test_job_pin_and_address_reach_hired_professional(professional, completed_hire):
    received_values = find_received_values(professional, JOB_LOCATION, JOB_ADDRESS)

    assert received_values == [*JOB_LOCATION.values(), JOB_ADDRESS]


async def test_job_pin_and_address_stay_hidden_from_other_applicant(
    app, homeowner, professional, job, sent_agreement
):
    other_applicant = record_responses(await create_professional(app))
    other_application = await create_application(other_applicant, job)
    other_agreement = await create_sent_agreement(homeowner, other_application)
    await accept_agreement(professional, sent_agreement)

    await read_all_resources(app, other_applicant, other_agreement)

    assert find_received_values(other_applicant, JOB_LOCATION, JOB_ADDRESS) == []


async def test_professional_pin_and_address_never_reach_homeowner(homeowner, completed_hire):
    assert find_received_values(homeowner, PROFESSIONAL_LOCATION, PROFESSIONAL_ADDRESS) == []


async def test_home_pin_and_address_never_reach_professional(professional, completed_hire):
    assert find_received_values(professional, HOME_LOCATION, "12 Jacaranda Lane") == []
