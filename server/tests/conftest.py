from contextlib import AsyncExitStack
from datetime import UTC, datetime

import pytest
import time_machine
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from aangan.app import create_app
from aangan.models import Base
from aangan.providers import Providers
from dev.database import create_temporary_database
from dev.fakes import FakeMailSender, FakePushSender, FakeSmsSender
from dev.kyc.provider import FakeKycProvider
from dev.settings import DevSettings
from tests.support.admin import create_operator_client
from tests.support.chat import create_conversation
from tests.support.clients import ApiClient
from tests.support.factories import (
    accept_agreement,
    create_application,
    create_homeowner,
    create_job,
    create_professional,
    create_sent_agreement,
)
from tests.support.hires import end_agreement
from tests.support.sockets import open_socket, serve_app

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(autouse=True)
def isolated_environment(monkeypatch, tmp_path):
    """Keep every entry point that a test loads away from real media and mail."""
    monkeypatch.setenv("DATA_DIRECTORY", str(tmp_path))
    monkeypatch.setenv("GRIEVANCE_EMAIL", "grievance@aangan.example")
    monkeypatch.setenv("SMTP_HOST", "smtp.invalid")
    monkeypatch.setenv("SMTP_FROM_ADDRESS", "reports@aangan.example")


@pytest.fixture
def settings(database_url, tmp_path):
    return DevSettings(database_url=database_url, data_directory=tmp_path)


@pytest.fixture
def providers():
    return Providers(
        sms_sender=FakeSmsSender(),
        push_sender=FakePushSender(),
        mail_sender=FakeMailSender(),
        kyc_provider=FakeKycProvider(),
    )


@pytest.fixture
async def app(settings, providers):
    """The application on an empty database. Requests commit, as they do in production."""
    app = create_app(settings, providers)
    async with app.router.lifespan_context(app):
        async with app.state.context.session_factory.begin() as session:
            for table in reversed(Base.metadata.sorted_tables):
                await session.execute(table.delete())
        yield app


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
def clock():
    """A running clock that a test advances with `clock.shift` or sets with `clock.move_to`."""
    with time_machine.travel(datetime.now(UTC)) as traveller:
        yield traveller


@pytest.fixture
def anonymous_client(app):
    return ApiClient(app)


@pytest.fixture
async def homeowner(app):
    return await create_homeowner(app)


@pytest.fixture
async def professional(app):
    return await create_professional(app)


@pytest.fixture
async def operator(app):
    return await create_operator_client(app)


@pytest.fixture
async def job(homeowner):
    return await create_job(homeowner)


@pytest.fixture
async def application(professional, job):
    return await create_application(professional, job)


@pytest.fixture
async def sent_agreement(homeowner, application):
    return await create_sent_agreement(homeowner, application)


@pytest.fixture
async def signed_agreement(professional, sent_agreement):
    return await accept_agreement(professional, sent_agreement)


@pytest.fixture
async def amendment(homeowner, application, signed_agreement):
    return await create_sent_agreement(homeowner, application, salary=13000)


@pytest.fixture
async def ended_agreement(homeowner, signed_agreement):
    return await end_agreement(homeowner, signed_agreement)


@pytest.fixture
async def conversation(homeowner, professional):
    return await create_conversation(homeowner, professional)


@pytest.fixture
async def server_port(app):
    """The loopback port on which uvicorn serves `app`."""
    async with serve_app(app) as port:
        yield port


@pytest.fixture
async def connect_socket(server_port):
    """A function that opens `/ws` with the token of an `ApiClient`."""
    async with AsyncExitStack() as stack:
        yield lambda client: stack.enter_async_context(open_socket(server_port, client))


@pytest.fixture
async def homeowner_socket(connect_socket, homeowner):
    return await connect_socket(homeowner)


@pytest.fixture
async def professional_socket(connect_socket, professional):
    return await connect_socket(professional)
