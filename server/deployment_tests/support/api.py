"""The production API as a child process, and clients that reach it over TCP."""

import json
import sys
from contextlib import contextmanager

import httpx
from prometheus_client.parser import text_string_to_metric_families

from deployment_tests.support.processes import HOST, ManagedProcess, reserve_port
from tests.support.clients import ApiClient
from tests.support.sockets import TIMEOUT_SECONDS, wait_until

SERVE_COMMAND = (sys.executable, "-m", "aangan.serve")
STARTUP_MESSAGE = "Application startup complete"


class TcpApiClient(ApiClient):
    def __init__(self, port):
        httpx.AsyncClient.__init__(
            self,
            base_url=f"http://{HOST}:{port}",
            timeout=TIMEOUT_SECONDS,
            # Each request opens a connection, which either API process can accept.
            limits=httpx.Limits(max_keepalive_connections=0),
            trust_env=False,
        )


class ApiServer(ManagedProcess):
    def __init__(self, directory, environment, *, process_count=1, command=SERVE_COMMAND):
        self.port = reserve_port()
        self.metrics_port = reserve_port()
        self.process_count = process_count
        environment = environment | {
            "PORT": str(self.port),
            "UVICORN_PORT": str(self.port),
            "METRICS_PORT": str(self.metrics_port),
            "API_PROCESS_COUNT": str(process_count),
        }
        super().__init__(command, directory / "api.log", environment=environment, ports=[self.port])

    async def start(self):
        await super().start()
        await wait_until(lambda: self.count_startups() >= self.process_count)

    def count_startups(self):
        return self.read_log().count(STARTUP_MESSAGE)

    def create_client(self, user=None):
        """Return a client of this server, with the token of `user` if one is given."""
        client = TcpApiClient(self.port)
        if user:
            client.headers["Authorization"] = user.headers["Authorization"]
        return client

    def list_api_processes(self):
        children = self.process.children()
        return [child for child in children if "--multiprocessing-fork" in child.cmdline()]

    @contextmanager
    def suspend_process(self, index):
        """Make the other API process accept every new connection."""
        process = self.list_api_processes()[index]
        process.suspend()
        try:
            yield
        finally:
            process.resume()

    async def scrape_metric(self, name, **labels):
        """Return the sum of the samples of `name` that have `labels`."""
        response = await TcpApiClient(self.metrics_port).get("/metrics")
        return sum(
            sample.value
            for family in text_string_to_metric_families(response.raise_for_status().text)
            for sample in family.samples
            if sample.name == name and labels.items() <= sample.labels.items()
        )


def parse_log_records(process, offset=0):
    # The text after the last newline is empty or still being written.
    return [json.loads(line) for line in process.read_log()[offset:].split("\n")[:-1]]
