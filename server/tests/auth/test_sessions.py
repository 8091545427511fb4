from datetime import timedelta

import pytest
from pydantic import SecretStr

from tests.support.clients import parse_error, parse_success
from tests.support.factories import sign_in


async def test_sign_out_revokes_token(homeowner):
    parse_success(await homeowner.delete("/auth/session"))

    assert parse_error(await homeowner.get("/me")) == (401, "not_authenticated")


async def test_sign_out_keeps_other_logins(app, clock, homeowner):
    clock.shift(timedelta(seconds=30))
    second_login = await sign_in(app, homeowner.phone_number)

    parse_success(await homeowner.delete("/auth/session"))

    assert (await second_login.get_json("/me"))["id"] == homeowner.user_id


async def test_token_signed_with_other_secret_is_rejected(settings, homeowner):
    settings.jwt_secret = SecretStr("a-different-jwt-secret-0123456789abcdef")

    assert parse_error(await homeowner.get("/me")) == (401, "not_authenticated")


@pytest.mark.parametrize("header", [b"Bearer null", b"Bearer \xe9.\xe9.\xe9", b"Basic YTpi"])
async def test_malformed_authorization_header_is_rejected(anonymous_client, header):
    response = await anonymous_client.get("/me", headers={"Authorization": header})

    assert parse_error(response) == (401, "not_authenticated")
