import asyncio

import pytest

from aangan.chat.conversations import NEW_CONVERSATION_LIMIT
from tests.support.chat import create_conversation, create_conversations, request_conversation
from tests.support.clients import parse_error
from tests.support.factories import (
    create_homeowner,
    create_job,
    create_professional,
    offset_location,
)
from tests.support.requests import update_user


@pytest.fixture
async def exhausted_daily_limit(context, homeowner):
    await create_conversations(context, homeowner, NEW_CONVERSATION_LIMIT.max_count)


async def test_homeowner_opens_conversation_with_nearby_professional(homeowner, professional):
    conversation = await create_conversation(homeowner, professional)

    assert conversation["otherParty"] == {
        "id": professional.user_id,
        "displayName": "Lakshmi Gowda",
        "photoUrl": None,
        "role": "professional",
        "isVerified": False,
    }


async def test_homeowner_outside_radius_is_refused(app, homeowner):
    professional = await create_professional(app, location=offset_location(north_km=20))

    assert parse_error(await request_conversation(homeowner, professional)) == (404, "not_found")


async def test_applicant_opens_conversation_about_the_job(
    homeowner, professional, job, application
):
    conversation = await create_conversation(professional, homeowner)

    assert (conversation["jobId"], conversation["jobTitle"]) == (job["id"], job["title"])


async def test_professional_without_application_is_refused(homeowner, professional, job):
    response = await request_conversation(professional, homeowner, jobId=job["id"])

    assert parse_error(response) == (404, "not_found")


@pytest.mark.parametrize("create_user", [create_homeowner, create_professional])
async def test_users_of_one_role_are_refused(app, create_user):
    response = await request_conversation(await create_user(app), await create_user(app))

    assert parse_error(response) == (404, "not_found")


async def test_conversation_with_oneself_is_refused(professional):
    response = await request_conversation(professional, professional)

    assert parse_error(response) == (422, "validation_failed")


async def test_concurrent_requests_open_one_conversation(homeowner, professional, application):
    first, second = await asyncio.gather(
        create_conversation(homeowner, professional), create_conversation(professional, homeowner)
    )

    assert first["id"] == second["id"]


async def test_conversation_survives_leaving_the_radius(homeowner, professional, conversation):
    await update_user(professional, location=offset_location(north_km=20))

    assert (await create_conversation(homeowner, professional))["id"] == conversation["id"]


async def test_member_profile_stays_visible_outside_radius(homeowner, professional, conversation):
    await update_user(professional, location=offset_location(north_km=20))

    profile = await homeowner.get_json(f"/professionals/{professional.user_id}")

    assert profile["distanceKm"] is None


async def test_reopening_links_the_new_job(homeowner, professional, conversation, job):
    reopened = await create_conversation(homeowner, professional, jobId=job["id"])

    assert reopened["jobId"] == job["id"]


async def test_job_of_third_user_cannot_be_linked(app, homeowner, professional):
    job = await create_job(await create_homeowner(app))

    response = await request_conversation(homeowner, professional, jobId=job["id"])

    assert parse_error(response) == (404, "not_found")


async def test_daily_limit_refuses_new_contact(homeowner, professional, exhausted_daily_limit):
    response = await request_conversation(homeowner, professional)

    assert parse_error(response) == (429, "conversation_daily_limit")


async def test_daily_limit_exempts_applicant(
    homeowner, professional, application, exhausted_daily_limit
):
    assert (await request_conversation(homeowner, professional)).status_code == 201
