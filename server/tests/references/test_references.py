from datetime import timedelta

import pytest

from tests.support.clients import parse_error
from tests.support.concurrency import run_concurrently
from tests.support.factories import accept_agreement, create_homeowner
from tests.support.hires import (
    create_hire,
    end_agreement,
    format_date,
    get_reference_status,
    request_reference,
    write_reference,
)
from tests.support.requests import delete_account, list_notification_kinds, parse_invalid_fields


@pytest.mark.parametrize(("days_since_start", "can_write"), [(29, False), (30, True)])
async def test_running_hire_takes_references_after_30_days(
    clock, homeowner, professional, days_since_start, can_write
):
    agreement = await create_hire(homeowner, professional, startDate=format_date(0))

    clock.shift(timedelta(days=days_since_start))

    assert (await get_reference_status(homeowner, agreement))["canWrite"] is can_write


async def test_unsigned_agreement_takes_no_reference(homeowner, sent_agreement):
    response = await request_reference(homeowner, sent_agreement)

    assert parse_error(response) == (409, "reference_not_allowed")


async def test_third_party_cannot_write_reference(app, ended_agreement):
    response = await request_reference(await create_homeowner(app), ended_agreement)

    assert parse_error(response) == (404, "not_found")


async def test_reference_rejects_tag_of_other_role(homeowner, ended_agreement):
    response = await request_reference(homeowner, ended_agreement, ["pays_on_time"])

    assert parse_invalid_fields(response) == ["tags"]


async def test_author_writes_one_reference_across_versions(
    homeowner, professional, signed_agreement, amendment
):
    await end_agreement(homeowner, await accept_agreement(professional, amendment))
    await write_reference(homeowner, amendment, ["honest"])

    response = await request_reference(homeowner, signed_agreement, ["tidy"])

    assert parse_error(response) == (409, "reference_already_written")


async def test_identical_retry_notifies_once(homeowner, professional, ended_agreement):
    await run_concurrently(*(write_reference(homeowner, ended_agreement) for _ in range(2)))

    assert (await list_notification_kinds(professional)).count("agreement_reference") == 1


@pytest.mark.parametrize(("elapsed_days", "is_visible"), [(13, False), (14, True)])
async def test_single_reference_is_hidden_for_14_days(
    clock, homeowner, professional, ended_agreement, elapsed_days, is_visible
):
    await write_reference(homeowner, ended_agreement)

    clock.shift(timedelta(days=elapsed_days))

    status = await get_reference_status(professional, ended_agreement)
    assert (status["received"] is not None) is is_visible


async def test_concurrent_references_both_become_visible(homeowner, professional, ended_agreement):
    await run_concurrently(
        write_reference(homeowner, ended_agreement, ["honest"]),
        write_reference(professional, ended_agreement, ["pays_on_time"]),
    )

    statuses = [
        await get_reference_status(user, ended_agreement) for user in (homeowner, professional)
    ]
    assert [status["received"]["tags"] for status in statuses] == [["pays_on_time"], ["honest"]]


async def test_visible_reference_cannot_be_answered(
    clock, homeowner, professional, ended_agreement
):
    await write_reference(homeowner, ended_agreement)
    clock.shift(timedelta(days=14))

    response = await request_reference(professional, ended_agreement)

    assert parse_error(response) == (409, "reference_not_allowed")


async def test_export_omits_hidden_reference(homeowner, professional, ended_agreement):
    await write_reference(homeowner, ended_agreement)

    assert (await professional.get_json("/me/export"))["records"]["receivedReferences"] == []


async def test_export_holds_written_and_visible_references(
    homeowner, professional, ended_agreement
):
    await write_reference(homeowner, ended_agreement, ["honest"])
    await write_reference(professional, ended_agreement, ["pays_on_time"])

    records = (await professional.get_json("/me/export"))["records"]

    assert [item["tags"] for item in records["writtenReferences"]] == [["pays_on_time"]]
    assert [item["tags"] for item in records["receivedReferences"]] == [["honest"]]


async def test_deletion_permanently_erases_reference_about_user(
    homeowner, professional, ended_agreement
):
    await write_reference(homeowner, ended_agreement)

    await delete_account(professional)

    status = await get_reference_status(homeowner, ended_agreement)
    assert (status["own"], status["canWrite"]) == (None, False)
