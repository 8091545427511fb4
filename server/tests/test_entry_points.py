import runpy

import pytest
from pydantic import ValidationError

from dev.main import create_dev_app
from tests.support.clients import ApiClient, parse_error
from tests.support.factories import generate_phone_number, request_code


@pytest.fixture
def production_environment(monkeypatch, database_url):
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("JWT_SECRET", "j" * 32)
    monkeypatch.setenv("PHONE_HASH_KEY", "p" * 32)
    monkeypatch.setenv("SMS_SENDER", "dev.fakes:FakeSmsSender")


def load_production_app():
    return runpy.run_module("aangan.main")["app"]


async def test_dev_app_exposes_latest_code(settings):
    app = create_dev_app(settings)
    phone_number = generate_phone_number()
    async with app.router.lifespan_context(app):
        code = await request_code(app, phone_number)

        assert await ApiClient(app).get_json(f"/dev/otp-codes/{phone_number}") == {"code": code}


@pytest.mark.parametrize("path_prefix", ["/dev/otp-codes", "/dev/pushes"])
async def test_production_app_has_no_dev_route(production_environment, path_prefix):
    app = load_production_app()
    phone_number = generate_phone_number()
    async with app.router.lifespan_context(app):
        await request_code(app, phone_number)

        response = await ApiClient(app).get(f"{path_prefix}/{phone_number}")

    assert parse_error(response) == (404, "not_found")


@pytest.mark.parametrize("name", ["DATABASE_URL", "JWT_SECRET", "PHONE_HASH_KEY", "SMS_SENDER"])
def test_production_setting_has_no_default(production_environment, monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        load_production_app()


def test_short_secret_is_rejected_without_being_printed(production_environment, monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "short-secret")

    with pytest.raises(ValidationError, match="jwt_secret") as error_info:
        load_production_app()

    assert "short-secret" not in str(error_info.value)
