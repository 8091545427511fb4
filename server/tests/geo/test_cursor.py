import base64
import json
from uuid import uuid4

from tests.support.requests import parse_invalid_fields


async def test_search_rejects_cursor_beyond_largest_radius(homeowner):
    cursor = base64.urlsafe_b64encode(json.dumps([3e9, str(uuid4())]).encode()).decode()

    response = await homeowner.get("/professionals", params={"cursor": cursor})

    assert parse_invalid_fields(response) == ["cursor"]
