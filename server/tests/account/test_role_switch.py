from datetime import timedelta

from tests.support.clients import parse_error, parse_success
from tests.support.concurrency import run_concurrently
from tests.support.factories import accept_agreement, build_job_body
from tests.support.kyc import complete_attempt
from tests.support.requests import get_agreement_status, list_ids


async def request_role(user, role):
    return await user.put("/me/role", json={"role": role})


async def switch_role(user, role):
    return parse_success(await request_role(user, role))


async def count_successes(*requests):
    return sum(response.is_success for response in await run_concurrently(*requests))


async def test_status_counts_open_jobs(homeowner, application):
    assert await homeowner.get_json("/me/role") == {"openJobCount": 1, "activeApplicationCount": 0}


async def test_status_counts_active_applications(professional, application):
    status = await professional.get_json("/me/role")

    assert status == {"openJobCount": 0, "activeApplicationCount": 1}


async def test_open_job_prevents_switch(homeowner, job):
    response = await request_role(homeowner, "professional")

    assert parse_error(response) == (409, "role_switch_blocked")
    assert response.json()["params"] == {"openJobCount": 1, "activeApplicationCount": 0}


async def test_active_application_prevents_switch(professional, application):
    response = await request_role(professional, "homeowner")

    assert parse_error(response) == (409, "role_switch_blocked")


async def test_expired_job_does_not_prevent_switch(clock, homeowner, job):
    clock.shift(timedelta(days=30))

    assert (await switch_role(homeowner, "professional"))["role"] == "professional"


async def test_switch_to_current_role_succeeds(homeowner, job):
    assert (await switch_role(homeowner, "homeowner"))["role"] == "homeowner"


async def test_new_professional_has_profile(homeowner):
    await switch_role(homeowner, "professional")

    assert (await homeowner.get_json("/me/professional-profile"))["radiusKm"] == 5


async def test_switch_hides_professional_profile(homeowner, professional):
    await switch_role(professional, "homeowner")

    assert await list_ids(homeowner, "/professionals") == []


async def test_switching_back_restores_profile_and_badge(providers, homeowner, professional):
    await complete_attempt(providers, professional)
    await switch_role(professional, "homeowner")

    await switch_role(professional, "professional")

    [profile] = await homeowner.list_items("/professionals")
    assert (profile["categories"], profile["isVerified"]) == (["cook"], True)


async def test_signed_agreement_stays_after_switch(professional, sent_agreement):
    await accept_agreement(professional, sent_agreement)

    await switch_role(professional, "homeowner")

    assert await get_agreement_status(professional, sent_agreement) == "accepted"


async def test_switch_and_concurrent_post_exclude_each_other(homeowner):
    requests = [
        request_role(homeowner, "professional"),
        homeowner.post("/jobs", json=build_job_body()),
    ]

    assert await count_successes(*requests) == 1


async def test_switch_and_concurrent_renewal_exclude_each_other(clock, homeowner, job):
    clock.shift(timedelta(days=30))
    requests = [request_role(homeowner, "professional"), homeowner.post(f"/jobs/{job['id']}/renew")]

    assert await count_successes(*requests) == 1


async def test_switch_and_concurrent_application_exclude_each_other(professional, job):
    requests = [
        request_role(professional, "homeowner"),
        professional.post(f"/jobs/{job['id']}/applications", json={}),
    ]

    assert await count_successes(*requests) == 1
