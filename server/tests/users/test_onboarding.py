from datetime import timedelta

import pytest
from sqlalchemy import select

from aangan.clock import get_current_time
from aangan.models import User
from tests.support.clients import parse_error, parse_success
from tests.support.concurrency import run_concurrently
from tests.support.factories import build_onboarding_body, sign_in
from tests.support.records import execute_statement
from tests.support.requests import parse_invalid_fields


@pytest.fixture
async def new_user(app):
    return await sign_in(app)


async def put_onboarding(client, **overrides):
    return await client.put("/me/onboarding", json=build_onboarding_body(**overrides))


async def test_onboarding_saves_details(new_user):
    parse_success(await put_onboarding(new_user, language="ta"))

    expected = build_onboarding_body(language="ta")
    del expected["hasAcceptedTerms"]
    assert (await new_user.get_json("/me")).items() >= expected.items()


async def test_onboarding_records_consent_time(context, new_user):
    start_time = get_current_time()

    parse_success(await put_onboarding(new_user))

    accepted_at = (await execute_statement(context, select(User.terms_accepted_at))).scalar_one()
    assert start_time <= accepted_at <= get_current_time()


async def test_onboarding_requires_consent(new_user):
    response = await put_onboarding(new_user, hasAcceptedTerms=False)

    assert parse_invalid_fields(response) == ["hasAcceptedTerms"]


async def test_onboarding_rejects_location_outside_india(new_user):
    response = await put_onboarding(new_user, location={"lat": 0, "lng": 0})

    assert parse_invalid_fields(response) == ["location.lat", "location.lng"]


@pytest.mark.parametrize(
    "location",
    [
        pytest.param({"lat": 6.78, "lng": 93.83}, id="great_nicobar"),
        pytest.param({"lat": 8.28, "lng": 73.05}, id="minicoy"),
    ],
)
async def test_onboarding_accepts_island_location(new_user, location):
    assert parse_success(await put_onboarding(new_user, location=location))["location"] == location


async def test_interrupted_onboarding_resumes_in_same_account(app, clock, new_user):
    clock.shift(timedelta(days=2))

    user = await (await sign_in(app, new_user.phone_number)).get_json("/me")

    assert (user["id"], user["role"]) == (new_user.user_id, None)


async def test_concurrent_onboarding_retries_succeed(new_user):
    responses = await run_concurrently(
        *(put_onboarding(new_user, role="professional") for _ in range(4))
    )

    assert [response.status_code for response in responses] == [200] * 4


async def test_onboarding_cannot_change_role(homeowner):
    response = await put_onboarding(homeowner, role="professional")

    assert parse_error(response) == (409, "already_onboarded")


async def test_concurrent_onboardings_set_one_role(new_user):
    responses = await run_concurrently(
        put_onboarding(new_user, role="homeowner"), put_onboarding(new_user, role="professional")
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
