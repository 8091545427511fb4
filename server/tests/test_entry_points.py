import logging
import runpy
import subprocess
import sys
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest
from uvicorn.config import STARTUP_FAILURE

from dev.main import create_dev_app
from dev.settings import SERVER_DIRECTORY
from tests.support.clients import ApiClient, parse_error
from tests.support.factories import generate_phone_number, request_code
from tests.support.production import PRODUCTION_VARIABLES
from tests.support.sockets import TIMEOUT_SECONDS


@pytest.fixture
def production_environment(monkeypatch, database_url):
    for name, value in PRODUCTION_VARIABLES.items():
        monkeypatch.setenv(name, value)
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("SMS_SENDER", "dev.fakes:FakeSmsSender")
    # configure_logging would remove pytest's log handlers.
    monkeypatch.setattr("aangan.production.logs.configure_logging", lambda: None)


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


async def test_production_log_omits_ids_of_operator_pages(production_environment, caplog):
    caplog.set_level(logging.INFO, "aangan.production.middleware")
    user_id = str(uuid4())

    await ApiClient(load_production_app()).get(f"/admin/user/details/{user_id}")

    [record] = [record for record in caplog.records if record.msg == "Request"]
    assert record.status == 302
    assert user_id not in record.route


@pytest.mark.parametrize(
    "command",
    ["aangan.serve", "uvicorn aangan.main:app", "celery --app aangan.main:worker worker"],
)
def test_missing_secret_stops_command_with_one_line(production_environment, monkeypatch, command):
    monkeypatch.delenv("JWT_SECRET")

    result = subprocess.run(
        [sys.executable, "-m", *command.split()],
        cwd=SERVER_DIRECTORY,
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )

    assert result.returncode == STARTUP_FAILURE
    assert result.stdout + result.stderr == "Invalid environment: JWT_SECRET: Field required\n"


@pytest.mark.parametrize("name", ["sms_sender", "push_sender", "kyc_provider"])
def test_provider_is_created_from_import_path(production_environment, monkeypatch, name):
    monkeypatch.setenv(name.upper(), "unittest.mock:AsyncMock")

    providers = load_production_app().state.context.providers

    assert isinstance(getattr(providers, name), AsyncMock)
