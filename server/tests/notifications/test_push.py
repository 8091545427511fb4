from dataclasses import replace
from datetime import timedelta
from unittest.mock import patch

import pytest

from aangan.models import NotificationKind, OutboxPush
from aangan.notifications.push import PUSH_TOPICS
from aangan.notifications.tasks import deliver_pushes
from tests.support.clients import parse_success
from tests.support.factories import create_application, sign_in
from tests.support.records import count_rows
from tests.support.requests import list_notification_kinds, register_device_token, update_user


@pytest.fixture
async def homeowner(homeowner):
    await register_device_token(homeowner, "first-token")
    return homeowner


async def deliver_and_list_tokens(context):
    await deliver_pushes(context)
    return sorted(push.token for push in context.providers.push_sender.sent_pushes)


async def test_device_token_is_registered_with_push_service(providers, homeowner):
    assert providers.push_sender.registered_tokens == {"first-token"}


async def test_push_links_to_notification(context, providers, homeowner, job, application):
    await deliver_pushes(context)

    [notification] = await homeowner.list_items("/notifications")
    [push] = providers.push_sender.sent_pushes
    expected_data = {"id": notification["id"], "kind": "application", "refId": job["id"]}
    assert push.payload.data == expected_data


async def test_push_uses_language_of_recipient(context, providers, homeowner, application):
    await update_user(homeowner, language="ta")

    await deliver_pushes(context)

    [notification] = await homeowner.list_items("/notifications")
    [push] = providers.push_sender.sent_pushes
    assert push.payload.title == notification["title"]
    assert not push.payload.title.isascii()


async def test_push_goes_to_every_login_of_recipient_only(
    app, context, clock, homeowner, professional, job
):
    clock.shift(timedelta(seconds=30))
    await register_device_token(await sign_in(app, homeowner.phone_number), "second-token")
    await register_device_token(professional, "applicant-token")

    await create_application(professional, job)

    assert await deliver_and_list_tokens(context) == ["first-token", "second-token"]


async def test_new_token_replaces_previous_token_of_login(context, homeowner, professional, job):
    await register_device_token(homeowner, "second-token")

    await create_application(professional, job)

    assert await deliver_and_list_tokens(context) == ["second-token"]


async def test_repeated_registration_keeps_pending_push(context, homeowner, application):
    await register_device_token(homeowner, "first-token")

    assert await deliver_and_list_tokens(context) == ["first-token"]


async def test_sign_out_discards_pending_push(context, homeowner, application):
    parse_success(await homeowner.delete("/auth/session"))

    assert await deliver_and_list_tokens(context) == []


async def test_sign_out_stops_later_pushes(context, homeowner, professional, job):
    parse_success(await homeowner.delete("/auth/session"))

    await create_application(professional, job)

    assert await deliver_and_list_tokens(context) == []


async def test_reassigned_token_receives_only_pushes_of_new_owner(
    context, providers, homeowner, professional, application
):
    await register_device_token(professional, "first-token")
    parse_success(await homeowner.post(f"/applications/{application['id']}/shortlist"))

    await deliver_pushes(context)

    [push] = providers.push_sender.sent_pushes
    assert push.payload.data["kind"] == "application_shortlisted"


async def test_outbox_is_emptied_without_push_sender(context, providers, application):
    await deliver_pushes(replace(context, providers=replace(providers, push_sender=None)))

    assert await count_rows(context, OutboxPush) == 0


async def test_push_is_delivered_after_failed_registration(
    context, providers, clock, homeowner, professional, job
):
    sender = providers.push_sender
    with patch.object(sender, "register_token", side_effect=ConnectionError):
        await register_device_token(homeowner, "second-token")
    await create_application(professional, job)
    with patch.object(sender, "send_push", side_effect=LookupError("token is not registered")):
        await deliver_pushes(context)
    clock.shift(timedelta(minutes=1))

    assert await deliver_and_list_tokens(context) == ["second-token"]
    assert "second-token" in sender.registered_tokens


@pytest.mark.parametrize(
    ("disabled_topics", "expected_tokens"),
    [(["applications"], []), (["messages", "agreements", "jobs"], ["first-token"])],
)
async def test_toggle_stops_only_pushes_of_its_topic(
    context, homeowner, professional, job, disabled_topics, expected_tokens
):
    await update_user(homeowner, disabledPushTopics=disabled_topics)

    await create_application(professional, job)

    assert await deliver_and_list_tokens(context) == expected_tokens


async def test_disabled_topic_still_appears_in_list(homeowner, professional, job):
    await update_user(homeowner, disabledPushTopics=["applications"])

    await create_application(professional, job)

    assert await list_notification_kinds(homeowner) == ["application"]


def test_push_topics_cover_every_notification_kind():
    assert PUSH_TOPICS.keys() == set(NotificationKind)
