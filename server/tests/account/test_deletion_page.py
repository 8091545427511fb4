from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from aangan.models import User
from aangan.providers.sms import SmsDeliveryError
from tests.support.deletion_page import TOKEN_FIELD, DeletionPage
from tests.support.factories import sign_in
from tests.support.otp import PHONE_NUMBER, derive_incorrect_code
from tests.support.records import count_rows


@pytest.fixture
def page(app, clock, homeowner):
    # The homeowner's sign-in started the resend interval.
    clock.shift(timedelta(seconds=30))
    return DeletionPage(app)


async def is_signed_in(user):
    return (await user.get("/me")).is_success


async def test_confirmation_deletes_account(page, homeowner):
    await page.submit_all_steps(homeowner.phone_number)

    assert not await is_signed_in(homeowner)


async def test_code_without_confirmation_deletes_nothing(page, homeowner):
    await page.request_token(homeowner.phone_number)

    assert await is_signed_in(homeowner)


async def test_known_and_unknown_numbers_get_same_responses(page, homeowner):
    known_number_responses = await page.submit_all_steps(homeowner.phone_number)

    assert await page.submit_all_steps(PHONE_NUMBER) == known_number_responses


async def test_unknown_number_creates_no_account(context, page):
    await page.submit_all_steps(PHONE_NUMBER)

    assert await count_rows(context, User) == 1


async def test_page_accepts_indic_digits_and_spaces(page):
    await page.submit_phone("০৯৮৭৬৫ ৪৩২১০")
    code = page.latest_codes[PHONE_NUMBER].translate(str.maketrans("0123456789", "०१२३४५६७८९"))

    response = await page.submit_code("০৯৮৭৬৫ ৪৩২১০", f" {code[:3]} {code[3:]}")

    assert TOKEN_FIELD.search(response.text)


@pytest.mark.parametrize("phone", ["", "12345", "a\x00b", pytest.param("9" * 5000, id="long")])
async def test_invalid_phone_shows_error(page, phone):
    assert "Enter a 10-digit Indian mobile number." in (await page.submit_phone(phone)).text


async def test_typed_markup_is_escaped(page):
    response = await page.submit_phone('"><img src=x onerror=alert(1)>')

    assert 'value="&#34;&gt;&lt;img' in response.text


async def test_sms_failure_shows_error(providers, page):
    providers.sms_sender.send_otp = AsyncMock(side_effect=SmsDeliveryError)

    assert "We could not send the SMS." in (await page.submit_phone(PHONE_NUMBER)).text


async def test_repeated_phone_submission_shows_code_step(page):
    first_response = await page.submit_phone(PHONE_NUMBER)

    assert (await page.submit_phone(PHONE_NUMBER)).text == first_response.text


@pytest.mark.parametrize("code", ["", "123", "a\x00b"])
async def test_malformed_code_shows_error(page, code):
    await page.submit_phone(PHONE_NUMBER)

    assert "Wrong code." in (await page.submit_code(PHONE_NUMBER, code)).text


async def test_five_incorrect_codes_lock_number(page):
    await page.submit_phone(PHONE_NUMBER)
    code = page.latest_codes[PHONE_NUMBER]
    for _ in range(5):
        await page.submit_code(PHONE_NUMBER, derive_incorrect_code(code))

    assert "Try again in 15 min." in (await page.submit_code(PHONE_NUMBER, code)).text


async def test_expired_token_deletes_nothing(clock, page, homeowner):
    token = await page.request_token(homeowner.phone_number)
    clock.shift(timedelta(minutes=11))

    response = await page.submit_confirmation(token)

    assert "This code is too old." in response.text
    assert await is_signed_in(homeowner)


async def test_session_token_does_not_confirm_deletion(page, homeowner):
    await page.submit_confirmation(homeowner.headers["Authorization"].removeprefix("Bearer "))

    assert await is_signed_in(homeowner)


async def test_repeated_confirmation_keeps_new_account_of_number(app, clock, page, homeowner):
    token = await page.request_token(homeowner.phone_number)
    await page.submit_confirmation(token)
    clock.shift(timedelta(seconds=30))
    new_user = await sign_in(app, homeowner.phone_number)

    await page.submit_confirmation(token)

    assert await is_signed_in(new_user)


@pytest.mark.parametrize(("language", "direction"), [("hi", "ltr"), ("ur", "rtl"), ("ks", "rtl")])
async def test_language_sets_direction(anonymous_client, language, direction):
    response = await anonymous_client.get("/account/delete", params={"language": language})

    assert f'<html lang="{language}" dir="{direction}">' in response.text


async def test_next_step_keeps_language(anonymous_client):
    response = await anonymous_client.post(
        "/account/delete?language=ta", data={"phone": PHONE_NUMBER}
    )

    assert "உங்கள் கணக்கை நீக்குங்கள்" in response.text
    assert 'action="/account/delete/code?language=ta"' in response.text
