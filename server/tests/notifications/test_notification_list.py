from aangan.i18n import load_catalog, translate_text
from aangan.models import Language, NotificationKind, RejectionReason
from tests.support.clients import parse_success
from tests.support.factories import create_application, create_professional
from tests.support.requests import close_job, list_ids, update_user


async def get_unread_count(client):
    return (await client.get_json("/notifications"))["unreadCount"]


async def test_notification_names_actor_and_job(homeowner, job, application):
    [notification] = await homeowner.list_items("/notifications")

    assert notification["title"] == "Lakshmi Gowda applied for your job"
    assert notification["body"] == job["title"]


async def test_notification_uses_current_name_of_actor(homeowner, professional, application):
    await update_user(professional, displayName="Lakshmi {G}")

    [notification] = await homeowner.list_items("/notifications")
    assert notification["title"] == "Lakshmi {G} applied for your job"


async def test_notification_uses_current_language_of_reader(homeowner, application):
    await update_user(homeowner, language="hi")

    [notification] = await homeowner.list_items("/notifications")
    assert notification["title"] == translate_text(
        Language.HINDI, "notification.application", name="Lakshmi Gowda"
    )


async def test_rejection_notification_states_reason(homeowner, professional, job, application):
    await close_job(homeowner, job)

    [notification] = await professional.list_items("/notifications")
    assert notification["title"] == "This job was closed"


def test_every_language_has_text_for_every_notification():
    names = {*NotificationKind, *RejectionReason, "kyc_verified", "kyc_failed"} - {"kyc_result"}
    keys = {f"notification.{name}" for name in names}

    for language in Language:
        assert keys - load_catalog(language).keys() == set(), language


async def test_mark_read_without_ids_clears_own_unread_count(
    homeowner, professional, sent_agreement
):
    parse_success(await homeowner.post("/notifications/read"))

    assert await get_unread_count(homeowner) == 0
    assert await get_unread_count(professional) == 1


async def test_mark_read_affects_only_given_ids(app, homeowner, job, application):
    await create_application(await create_professional(app), job)
    newest_id, _ = await list_ids(homeowner, "/notifications")

    parse_success(await homeowner.post("/notifications/read", json={"ids": [newest_id]}))

    assert [item["read"] for item in await homeowner.list_items("/notifications")] == [True, False]


async def test_mark_read_ignores_ids_of_other_user(homeowner, professional, application):
    body = {"ids": await list_ids(homeowner, "/notifications")}

    parse_success(await professional.post("/notifications/read", json=body))

    assert await get_unread_count(homeowner) == 1
