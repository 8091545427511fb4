"""A browser-like client of the operator pages."""

import re
from functools import cache

from aangan.models import Operator
from aangan.operators.service import PASSWORD_CONTEXT
from tests.support.chat import request_report
from tests.support.clients import ApiClient, parse_success
from tests.support.records import insert_records

USERNAME = "meera"
PASSWORD = "correct horse battery"


class OperatorClient(ApiClient):
    def __init__(self, app, ip_address="127.0.0.1"):
        super().__init__(app, ip_address)
        self.base_url = "https://testserver/admin"
        self.follow_redirects = True

    async def get_html(self, path, **params):
        response = await self.get(path, params=params)
        assert response.is_success, response.text
        return response.text

    async def get_csrf_token(self):
        return re.search(r'name="csrf_token" value="(.+?)"', await self.get_html("/login"))[1]

    async def submit_form(self, path, **fields):
        return await self.post(path, data={"csrf_token": await self.get_csrf_token(), **fields})

    async def execute_action(self, path, **fields):
        response = await self.submit_form(path, **fields)
        assert response.is_success, response.text
        assert "/details/" in response.url.path

    async def sign_in(self, username=USERNAME, password=PASSWORD):
        return await self.submit_form("/login", username=username, password=password)

    async def is_signed_in(self):
        return (await self.get("/")).url.path == "/admin/report/list"


@cache
def compute_password_hash():
    """Use the lowest cost, because each test's sign-in verifies this hash."""
    return PASSWORD_CONTEXT.handler().using(rounds=1).hash(PASSWORD)


async def create_operator_client(app):
    operator = Operator(username=USERNAME, password_hash=compute_password_hash())
    await insert_records(app.state.context, [operator])
    client = OperatorClient(app)
    await client.sign_in()
    return client


async def create_report_id(reporter, target, **fields):
    return parse_success(await request_report(reporter, target, **fields))["id"]


async def suspend_user(operator, user):
    await operator.execute_action(f"/user/{user.user_id}/suspend")


async def restore_user(operator, user):
    await operator.execute_action(f"/user/{user.user_id}/restore")
