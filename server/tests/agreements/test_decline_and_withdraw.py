from tests.support.clients import parse_error, parse_success
from tests.support.factories import accept_agreement, create_sent_agreement
from tests.support.requests import get_application_state, list_notification_kinds


async def post_decline(professional, agreement, **fields):
    body = {"reason": "pay_too_low", **fields}
    return await professional.post(f"/agreements/{agreement['id']}/decline", json=body)


async def post_withdrawal(homeowner, agreement):
    return await homeowner.post(f"/agreements/{agreement['id']}/withdraw")


async def test_decline_shows_reason_to_homeowner(homeowner, professional, sent_agreement):
    parse_success(await post_decline(professional, sent_agreement, note="₹13,000?"))

    agreement = await homeowner.get_json(f"/agreements/{sent_agreement['id']}")
    expected = {"status": "declined", "declineReason": "pay_too_low", "declineNote": "₹13,000?"}
    assert agreement.items() >= expected.items()


async def test_repeated_decline_notifies_once(homeowner, professional, sent_agreement):
    for _ in range(2):
        parse_success(await post_decline(professional, sent_agreement))

    assert await list_notification_kinds(homeowner) == ["agreement_declined", "application"]


async def test_decline_keeps_application_active(professional, application, sent_agreement):
    parse_success(await post_decline(professional, sent_agreement))

    assert await get_application_state(professional, application) == ("applied", None)


async def test_offer_after_decline_is_next_version(
    homeowner, professional, application, sent_agreement
):
    parse_success(await post_decline(professional, sent_agreement))

    assert (await create_sent_agreement(homeowner, application))["version"] == 2


async def test_decline_rejects_accepted_agreement(professional, sent_agreement):
    await accept_agreement(professional, sent_agreement)

    response = await post_decline(professional, sent_agreement)

    assert parse_error(response) == (409, "agreement_not_sent")


async def test_declined_agreement_cannot_be_accepted(professional, sent_agreement):
    parse_success(await post_decline(professional, sent_agreement))

    response = await professional.post(f"/agreements/{sent_agreement['id']}/accept")

    assert parse_error(response) == (409, "agreement_not_sent")


async def test_repeated_withdrawal_notifies_once(homeowner, professional, sent_agreement):
    for _ in range(2):
        parse_success(await post_withdrawal(homeowner, sent_agreement))

    assert await list_notification_kinds(professional) == ["agreement_withdrawn", "agreement_sent"]


async def test_withdrawn_agreement_cannot_be_resent(homeowner, sent_agreement):
    parse_success(await post_withdrawal(homeowner, sent_agreement))

    response = await homeowner.post(f"/agreements/{sent_agreement['id']}/send")

    assert parse_error(response) == (409, "agreement_not_draft")


async def test_withdraw_rejects_accepted_agreement(homeowner, professional, sent_agreement):
    await accept_agreement(professional, sent_agreement)

    response = await post_withdrawal(homeowner, sent_agreement)

    assert parse_error(response) == (409, "agreement_not_sent")
