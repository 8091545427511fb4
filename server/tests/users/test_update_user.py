import pytest

from tests.support.factories import offset_location
from tests.support.requests import list_ids, parse_invalid_fields, update_user


async def test_update_user_changes_only_given_fields(homeowner):
    original_user = await homeowner.get_json("/me")

    await update_user(homeowner, language="hi", displayName=None)

    assert await homeowner.get_json("/me") == original_user | {"language": "hi"}


async def test_update_user_ignores_role(homeowner):
    assert (await update_user(homeowner, role="professional"))["role"] == "homeowner"


async def test_update_user_clears_address_line(homeowner):
    assert (await update_user(homeowner, addressLine=""))["addressLine"] == ""


async def test_update_user_rejects_blank_name(homeowner):
    response = await homeowner.patch("/me", json={"displayName": " \u00a0\u200b"})

    assert parse_invalid_fields(response) == ["displayName"]


@pytest.mark.parametrize("name", ["<img src=x onerror=alert(1)>", "D'Souza; --", "ദേവന്\u200d"])
async def test_update_user_stores_name_verbatim(homeowner, name):
    await update_user(homeowner, displayName=name)

    assert (await homeowner.get_json("/me"))["displayName"] == name


async def test_location_change_moves_job_feed(professional, job):
    await update_user(professional, location=offset_location(north_km=20))

    assert await list_ids(professional, "/jobs") == []


async def test_location_change_moves_professional_in_search(homeowner, professional):
    await update_user(professional, location=offset_location(north_km=4))

    [result] = await homeowner.list_items("/professionals")
    assert result["distanceKm"] == pytest.approx(4, abs=0.22)


async def test_omitted_push_topics_keep_their_value(homeowner):
    await update_user(homeowner, disabledPushTopics=["jobs", "jobs"])

    assert (await update_user(homeowner, language="hi"))["disabledPushTopics"] == ["jobs"]


async def test_empty_list_enables_every_push_topic(homeowner):
    await update_user(homeowner, disabledPushTopics=["jobs"])

    assert (await update_user(homeowner, disabledPushTopics=[]))["disabledPushTopics"] == []


async def test_account_names_grievance_contact(settings, homeowner):
    assert (await homeowner.get_json("/me"))["grievanceEmail"] == settings.grievance_email
