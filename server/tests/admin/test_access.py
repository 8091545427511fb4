"""Reads the routes from the mounted application, so that no new page escapes a test."""

from uuid import uuid4

import pytest
from starlette.routing import Route

from tests.support.admin import OperatorClient
from tests.support.database_faults import fail_inserts

PUBLIC_PATHS = ("/login", "/logout")


def list_paths(app, method):
    [mount] = [route for route in app.routes if getattr(route, "name", None) == "admin"]
    paths = [
        route.path_format.format(identity="user", pk=uuid4(), media_id=uuid4())
        for route in mount.routes
        if isinstance(route, Route) and method in route.methods
    ]
    assert paths
    return paths


@pytest.mark.parametrize("method", ["GET", "POST"])
async def test_every_route_requires_an_operator(app, homeowner, method):
    client = OperatorClient(app)
    client.headers["Authorization"] = homeowner.headers["Authorization"]
    data = {"csrf_token": await client.get_csrf_token()}

    for path in set(list_paths(app, method)).difference(PUBLIC_PATHS):
        assert (await client.request(method, path, data=data)).url.path == "/admin/login", path


@pytest.mark.parametrize("data", [{}, {"csrf_token": ""}, {"csrf_token": "टोकन"}])
async def test_every_post_requires_the_csrf_token(app, operator, data):
    for path in list_paths(app, "POST"):
        assert (await operator.post(path, data=data)).status_code == 403, path


async def test_csrf_token_of_another_browser_is_refused(app, operator):
    data = {"csrf_token": await OperatorClient(app).get_csrf_token()}

    assert (await operator.post("/logout", data=data)).status_code == 403


async def test_no_action_accepts_get(app, operator):
    for path in set(list_paths(app, "POST")) - {"/login"}:
        assert (await operator.get(path)).status_code == 405, path


@pytest.mark.parametrize(
    "path",
    [
        "/user/export/csv",
        "/user/edit/{id}",
        "/user/{id}/address_line/download/",
        "/user/details/malformed",
        "/report/details/{id}",
        "/operator/list",
    ],
)
async def test_unknown_path_returns_404(operator, homeowner, path):
    assert (await operator.get(path.format(id=homeowner.user_id))).status_code == 404


@pytest.mark.parametrize("query", ["search=%00", "page=-1", f"page={10**30}", "sortBy=lat"])
@pytest.mark.parametrize("identity", ["report", "user", "suspension", "moderation-action"])
async def test_invalid_list_query_causes_no_server_error(operator, identity, query):
    assert (await operator.get(f"/{identity}/list?{query}")).status_code in (200, 400)


async def test_pages_allow_no_script_or_remote_asset(operator):
    policy = (await operator.get("/")).headers["Content-Security-Policy"]

    assert policy.startswith("default-src 'none'")
    assert "script-src" not in policy
    assert "http" not in policy


async def test_pages_are_not_cached(operator):
    assert (await operator.get("/")).headers["Cache-Control"] == "no-store"


async def test_action_is_rolled_back_if_it_cannot_be_logged(database_url, operator, homeowner):
    async with fail_inserts(database_url, "moderation_actions", "disk_full"):
        response = await operator.submit_form(f"/user/{homeowner.user_id}/suspend")

    assert response.status_code == 507
    assert (await homeowner.get("/me")).is_success
