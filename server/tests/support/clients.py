from httpx import ASGITransport, AsyncClient


class ApiClient(AsyncClient):
    """An in-process HTTP client. `sign_in` sets `user_id`, `phone_number` and the token."""

    user_id = None
    phone_number = None

    def __init__(self, app, ip_address="127.0.0.1"):
        transport = ASGITransport(app, client=(ip_address, 0))
        super().__init__(transport=transport, base_url="http://testserver")

    async def get_json(self, path, **params):
        return parse_success(await self.get(path, params=params))

    async def list_items(self, path, **params):
        """Return the items of every page of a list."""
        page = await self.get_json(path, **params)
        items = page["items"]
        while page["nextCursor"]:
            page = await self.get_json(path, **params, cursor=page["nextCursor"])
            items += page["items"]
        return items


def parse_success(response):
    assert response.is_success, response.text
    return response.json() if response.content else None


def parse_error(response):
    """Return the status code and the error code."""
    assert response.is_error, response.text
    return response.status_code, response.json()["code"]
