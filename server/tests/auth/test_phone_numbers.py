import hmac
from datetime import timedelta

import pytest
from sqlalchemy import select

from aangan.auth.phone import InvalidPhoneNumberError, normalize_phone_number
from aangan.models import User
from tests.support.clients import parse_error, parse_success
from tests.support.factories import sign_in
from tests.support.otp import PHONE_NUMBER, post_code, post_otp_request
from tests.support.records import count_rows, dump_database, execute_statement


@pytest.mark.parametrize(
    "text",
    [
        "9876543210",
        "91 98765 43210",
        "0091 9876543210",
        "(+91) 98765.43210",
        "+91 098765 43210",
        "\u202a+91\u00a098765\u201143210\u202c",
        "९८७६५ ४३२१०",
        "＋９１９８７６５４３２１０",
    ],
)
def test_normalize_phone_number_accepts_typed_formats(text):
    assert normalize_phone_number(text) == PHONE_NUMBER


def test_normalize_phone_number_keeps_leading_91_of_national_number():
    assert normalize_phone_number("91234 56789") == "+919123456789"


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("", id="empty"),
        pytest.param("987654321", id="too_short"),
        pytest.param("98765432101", id="too_long"),
        pytest.param("011 2345 6789", id="landline"),
        pytest.param("1800 123 4567", id="toll_free"),
        pytest.param("+44 7400 123456", id="foreign"),
        pytest.param("98765 4321O", id="letter"),
    ],
)
def test_normalize_phone_number_rejects_invalid_numbers(text):
    with pytest.raises(InvalidPhoneNumberError):
        normalize_phone_number(text)


async def test_request_otp_sends_no_sms_to_invalid_number(anonymous_client, providers):
    response = await post_otp_request(anonymous_client, "011 2345 6789")

    assert parse_error(response) == (422, "phone_invalid")
    assert providers.sms_sender.latest_codes == {}


async def test_phone_formats_share_one_account(anonymous_client, context, providers, clock):
    for phone in ["+91 98765 43210", "098765-43210", "০৯৮৭৬৫৪৩২১০"]:
        parse_success(await post_otp_request(anonymous_client, phone))
        code = providers.sms_sender.latest_codes[PHONE_NUMBER]
        parse_success(await post_code(anonymous_client, code, phone))
        clock.shift(timedelta(seconds=30))

    assert await count_rows(context, User) == 1


async def test_phone_hash_is_keyed_hmac(app, context, settings):
    await sign_in(app, PHONE_NUMBER)

    phone_hash = (await execute_statement(context, select(User.phone_hash))).scalar_one()

    key = settings.phone_hash_key.get_secret_value().encode()
    assert phone_hash == hmac.new(key, PHONE_NUMBER.encode(), "sha256").hexdigest()


async def test_phone_number_is_not_stored(app, context):
    await sign_in(app, PHONE_NUMBER)

    assert "9876543210" not in await dump_database(context)


async def test_phone_number_is_not_logged(app, caplog):
    caplog.set_level("DEBUG")

    await sign_in(app, PHONE_NUMBER)

    assert "9876543210" not in caplog.text


async def test_validation_error_omits_phone_number(anonymous_client):
    response = await anonymous_client.post("/auth/otp/verify", json={"phone": PHONE_NUMBER})

    assert response.status_code == 422
    assert "9876543210" not in response.text
