"""Requests that the tests of several domains send."""

from tests.support.clients import parse_success


async def list_ids(client, path, **params):
    return [item["id"] for item in await client.list_items(path, **params)]


async def list_notification_kinds(client):
    """Return the kinds of the client's notifications, newest first."""
    return [item["kind"] for item in await client.list_items("/notifications")]


async def get_application_state(client, application):
    application = await client.get_json(f"/applications/{application['id']}")
    return application["status"], application["statusReason"]


async def get_agreement_status(client, agreement):
    return (await client.get_json(f"/agreements/{agreement['id']}"))["status"]


async def close_job(homeowner, job):
    return parse_success(await homeowner.post(f"/jobs/{job['id']}/close"))


async def update_user(client, **fields):
    return parse_success(await client.patch("/me", json=fields))


async def delete_account(client):
    parse_success(await client.delete("/me"))


async def update_radius(professional, radius_km):
    path = "/me/professional-profile"
    body = await professional.get_json(path) | {"radiusKm": radius_km}
    parse_success(await professional.put(path, json=body))


async def register_device_token(client, token):
    body = {"token": token, "platform": "android"}
    parse_success(await client.put("/me/device-token", json=body))


def parse_invalid_fields(response):
    """Return the names of the fields that a 422 response reports."""
    assert response.status_code == 422, response.text
    return list(response.json()["fieldErrors"])
