"""One deployment on loopback, shared by all tests. A test undoes each fault that it injects."""

import asyncio
import getpass
import os
import secrets
import sys

import pytest
from aiosmtpd.smtp import SMTP

from deployment_tests.support.api import ApiServer
from deployment_tests.support.kannel import run_kannel
from deployment_tests.support.processes import HOST, ManagedProcess, reserve_port
from deployment_tests.support.smtp import SmtpInbox
from dev.database import create_temporary_database
from tests.support.clients import parse_success
from tests.support.factories import build_onboarding_body, build_profile_body, generate_phone_number
from tests.support.requests import list_ids, register_device_token
from tests.support.sockets import wait_until

WORKER_ARGUMENTS = "--quiet --app aangan.main:worker worker --beat --concurrency 4"


@pytest.fixture(scope="session")
def directory(tmp_path_factory):
    """Holds the deployment's data and the log of each process."""
    return tmp_path_factory.mktemp("deployment")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
async def kannel(directory):
    async with run_kannel(directory) as kannel:
        yield kannel


@pytest.fixture(scope="session")
async def broker(directory):
    port = reserve_port()
    command = ["redis-server", "--bind", HOST, "--port", port, "--dir", directory, "--save", ""]
    async with ManagedProcess(command, directory / "redis.log", ports=[port]) as process:
        yield process


@pytest.fixture(scope="session")
def inbox():
    return SmtpInbox()


@pytest.fixture(scope="session")
async def smtp_port(inbox):
    loop = asyncio.get_running_loop()
    async with await loop.create_server(lambda: SMTP(inbox, hostname=HOST), HOST, 0) as server:
        yield server.sockets[0].getsockname()[1]


@pytest.fixture(scope="session")
def push_log_path(directory):
    path = directory / "pushes.log"
    path.touch()
    return path


@pytest.fixture(scope="session")
def environment(tmp_path_factory, database_url, kannel, broker, smtp_port, push_log_path):
    """The complete environment of the API and worker. Only libpq's variables are inherited."""
    [broker_port] = broker.ports
    return {
        **{name: value for name, value in os.environ.items() if name.startswith("PG")},
        **kannel.environment,
        "USER": getpass.getuser(),
        "TMPDIR": str(tmp_path_factory.mktemp("temporary")),
        "DATABASE_URL": database_url,
        "BROKER_URL": f"redis://{HOST}:{broker_port}/0",
        "JWT_SECRET": secrets.token_hex(),
        "PHONE_HASH_KEY": secrets.token_hex(),
        "DATA_DIRECTORY": str(tmp_path_factory.mktemp("data")),
        "GRIEVANCE_EMAIL": "grievance@aangan.example",
        "SMTP_HOST": HOST,
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "SMTP_FROM_ADDRESS": "reports@aangan.example",
        "PUSH_SENDER": "deployment_tests.support.push:FilePushSender",
        "PUSH_LOG_PATH": str(push_log_path),
    }


@pytest.fixture(scope="session")
async def api(directory, environment):
    async with ApiServer(directory, environment, process_count=2) as server:
        yield server


@pytest.fixture(scope="session", autouse=True)
async def worker(directory, environment):
    command = [sys.executable, "-m", "celery", *WORKER_ARGUMENTS.split()]
    async with ManagedProcess(command, directory / "worker.log", environment=environment) as worker:
        yield worker


async def create_user(api, kannel, **overrides):
    """Sign in with the code from the SMS, onboard, and register the user's id as a device token."""
    client = api.create_client()
    client.phone_number = generate_phone_number()
    parse_success(await client.post("/auth/otp/request", json={"phone": client.phone_number}))
    body = {"phone": client.phone_number, "code": await kannel.receive_code(client.phone_number)}
    token = parse_success(await client.post("/auth/otp/verify", json=body))["token"]
    client.headers["Authorization"] = f"Bearer {token}"
    response = await client.put("/me/onboarding", json=build_onboarding_body(**overrides))
    client.user_id = parse_success(response)["id"]
    await register_device_token(client, client.user_id)
    return client


@pytest.fixture
async def homeowner(api, kannel):
    return await create_user(api, kannel, role="homeowner")


@pytest.fixture
async def professional(api, kannel):
    client = await create_user(api, kannel, role="professional", displayName="Lakshmi Gowda")
    parse_success(await client.put("/me/professional-profile", json=build_profile_body()))
    return client


@pytest.fixture
def wait_for_pushes(push_log_path):
    """A function that waits until each notification of a user is pushed, and counts the pushes."""

    async def wait_for_pushes(user):
        lines = [f"{user.user_id} {id}" for id in await list_ids(user, "/notifications")]
        await wait_until(lambda: all(line in push_log_path.read_text() for line in lines))
        return push_log_path.read_text().count(user.user_id)

    return wait_for_pushes
