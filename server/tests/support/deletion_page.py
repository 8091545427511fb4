"""A client of the account deletion page."""

import re

from tests.support.clients import ApiClient

TOKEN_FIELD = re.compile(r'name="token" type="hidden" value="([^"]+)"')


class DeletionPage:
    def __init__(self, app):
        self.client = ApiClient(app)
        self.latest_codes = app.state.context.providers.sms_sender.latest_codes

    async def submit_phone(self, phone):
        return await self.client.post("/account/delete", data={"phone": phone})

    async def submit_code(self, phone, code):
        return await self.client.post("/account/delete/code", data={"phone": phone, "code": code})

    async def submit_confirmation(self, token):
        return await self.client.post("/account/delete/confirmation", data={"token": token})

    async def request_token(self, phone):
        await self.submit_phone(phone)
        response = await self.submit_code(phone, self.latest_codes[phone])
        return TOKEN_FIELD.search(response.text)[1]

    async def submit_all_steps(self, phone):
        """Return the status and HTML of each step, without the phone number and the token."""
        code_step = await self.submit_phone(phone)
        confirmation_step = await self.submit_code(phone, self.latest_codes[phone])
        result_step = await self.submit_confirmation(TOKEN_FIELD.search(confirmation_step.text)[1])
        return [
            (response.status_code, TOKEN_FIELD.sub("", response.text).replace(phone, ""))
            for response in [code_step, confirmation_step, result_step]
        ]
