from tests.support.clients import parse_error, parse_success
from tests.support.concurrency import run_concurrently
from tests.support.factories import accept_agreement
from tests.support.requests import (
    get_agreement_status,
    get_application_state,
    list_notification_kinds,
)


async def post_rejection(homeowner, application):
    return await homeowner.post(f"/applications/{application['id']}/reject")


async def post_withdrawal(professional, application):
    return await professional.post(f"/applications/{application['id']}/withdraw")


async def test_reject_application_sets_no_reason(homeowner, professional, application):
    parse_success(await post_rejection(homeowner, application))

    assert await get_application_state(professional, application) == ("rejected", None)


async def test_repeated_rejection_notifies_once(homeowner, professional, application):
    for _ in range(2):
        parse_success(await post_rejection(homeowner, application))

    assert await list_notification_kinds(professional) == ["application_rejected"]


async def test_reject_application_withdraws_sent_agreement(homeowner, application, sent_agreement):
    parse_success(await post_rejection(homeowner, application))

    assert await get_agreement_status(homeowner, sent_agreement) == "withdrawn"


async def test_hired_application_cannot_be_rejected(
    homeowner, professional, application, sent_agreement
):
    await accept_agreement(professional, sent_agreement)

    response = await post_rejection(homeowner, application)

    assert parse_error(response) == (409, "application_not_active")


async def test_shortlisted_application_can_be_withdrawn(homeowner, professional, application):
    parse_success(await homeowner.post(f"/applications/{application['id']}/shortlist"))

    parse_success(await post_withdrawal(professional, application))

    assert await get_application_state(homeowner, application) == ("withdrawn", None)


async def test_withdraw_application_is_idempotent(professional, application):
    first_result = parse_success(await post_withdrawal(professional, application))

    assert parse_success(await post_withdrawal(professional, application)) == first_result


async def test_withdraw_application_withdraws_sent_agreement(
    homeowner, professional, application, sent_agreement
):
    parse_success(await post_withdrawal(professional, application))

    assert await get_agreement_status(homeowner, sent_agreement) == "withdrawn"
    assert await list_notification_kinds(homeowner) == ["agreement_withdrawn", "application"]


async def test_hired_application_cannot_be_withdrawn(professional, application, sent_agreement):
    await accept_agreement(professional, sent_agreement)

    response = await post_withdrawal(professional, application)

    assert parse_error(response) == (409, "application_not_active")


async def test_concurrent_accept_and_reject_have_one_winner(
    homeowner, professional, application, sent_agreement
):
    acceptance, rejection = await run_concurrently(
        professional.post(f"/agreements/{sent_agreement['id']}/accept"),
        post_rejection(homeowner, application),
    )

    application_status, _ = await get_application_state(homeowner, application)
    agreement_status = await get_agreement_status(homeowner, sent_agreement)
    outcome = (acceptance.status_code, rejection.status_code, application_status, agreement_status)
    assert outcome in [(200, 409, "hired", "accepted"), (409, 200, "rejected", "withdrawn")]
