import sys

import pytest

from deployment_tests.support.api import ApiServer, parse_log_records
from tests.support.clients import parse_error, parse_success
from tests.support.database_faults import fail_inserts
from tests.support.factories import build_job_body, generate_phone_number
from tests.support.sockets import open_socket, wait_until

# From a range that is reserved for documentation. It is only ever sent as a header value.
FORWARDED_ADDRESS = "203.0.113.7"


@pytest.fixture(scope="module")
async def uvicorn_server(tmp_path_factory, environment):
    """The API under the uvicorn command, without any option."""
    command = [sys.executable, "-m", "uvicorn", "aangan.main:app"]
    async with ApiServer(tmp_path_factory.mktemp("api"), environment, command=command) as server:
        yield server


@pytest.fixture(params=["api", "uvicorn_server"])
def server(request):
    return request.getfixturevalue(request.param)


async def wait_for_log_records(server, response, expected_count=1):
    request_id = response.headers["X-Request-ID"]

    def list_records():
        return [item for item in parse_log_records(server) if item.get("request_id") == request_id]

    await wait_until(lambda: len(list_records()) >= expected_count)
    return list_records()


async def test_request_is_logged_with_id_and_route_template(server, homeowner, professional):
    response = await server.create_client(homeowner).get(f"/professionals/{professional.user_id}")

    [record] = await wait_for_log_records(server, response)
    assert (record["route"], record["status"]) == ("/professionals/{id}", 200)


async def test_logs_hold_no_personal_data(server, kannel, homeowner):
    phone_number = generate_phone_number()
    client = server.create_client(homeowner)
    client.headers["X-Forwarded-For"] = FORWARDED_ADDRESS

    parse_success(await client.post("/auth/otp/request", json={"phone": phone_number}))
    async with open_socket(server.port, client) as socket:
        socket_address = "{}:{}".format(*socket.connection.local_address)
    response = await client.get(f"/unknown/{phone_number}", params={"phone": phone_number})
    await wait_for_log_records(server, response)

    logs = server.read_log() + kannel.bearerbox.read_log() + kannel.smsbox.read_log()
    token = client.headers["Authorization"].removeprefix("Bearer ")
    for value in (phone_number.removeprefix("+91"), FORWARDED_ADDRESS, socket_address, token):
        assert value not in logs


async def test_unexpected_error_is_logged_without_row_contents(server, database_url, homeowner):
    body = build_job_body()
    async with fail_inserts(database_url, "jobs", "check_violation"):
        response = await server.create_client(homeowner).post("/jobs", json=body)

    _, error_record = await wait_for_log_records(server, response, expected_count=2)
    assert error_record["exception"][-1]["sqlstate"] == "23514"
    assert body["addressLine"] not in server.read_log()


async def test_api_port_serves_no_metrics(server):
    assert parse_error(await server.create_client().get("/metrics")) == (404, "not_found")


async def test_metrics_sum_requests_of_all_processes(api):
    for index in range(api.process_count):
        with api.suspend_process(index):
            await wait_for_log_records(api, await api.create_client().get("/health"))

    assert await api.scrape_metric("aangan_http_requests_total", route="/health") == 2


async def test_otp_limit_applies_to_forwarded_address(tmp_path, environment):
    async def request_otp(address):
        response = await server.create_client().post(
            "/auth/otp/request",
            json={"phone": generate_phone_number()},
            headers={"X-Forwarded-For": address},
        )
        return response.status_code

    async with ApiServer(tmp_path, environment | {"OTP_REQUESTS_PER_IP_PER_HOUR": "1"}) as server:
        addresses = ["203.0.113.1", "203.0.113.2", "203.0.113.1"]

        assert [await request_otp(address) for address in addresses] == [200, 200, 429]
