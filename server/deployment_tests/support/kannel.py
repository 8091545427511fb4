"""Kannel's two daemons and its fake SMSC, from Debian's `kannel` and `kannel-extras`."""

import re
import secrets
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from string import Template

import httpx

from deployment_tests.support.processes import HOST, ManagedProcess, reserve_port
from tests.support.sockets import wait_until

CONFIG_TEMPLATE = Template(Path(__file__).with_name("kannel.conf").read_text())
FAKE_SMSC_PATH = "/usr/lib/kannel/test/fakesmsc"
ERROR_LOG_LEVEL = 3


@dataclass
class Kannel:
    environment: dict[str, str]
    bearerbox: ManagedProcess
    smsbox: ManagedProcess
    smsc: ManagedProcess

    async def receive_code(self, phone_number):
        """Return the code in the SMS that the fake SMSC received for `phone_number`."""
        pattern = re.compile(
            rf"<AANGAN {re.escape(phone_number)} text (\d{{6}}) is your Aangan code\.>"
        )
        await wait_until(lambda: pattern.search(self.smsc.read_log()))
        return pattern.search(self.smsc.read_log())[1]


class FakeSmsc(ManagedProcess):
    def __init__(self, log_path, smsc_port, status_url):
        # fakesmsc requires a message argument; `-m 0` sends it zero times.
        command = [FAKE_SMSC_PATH, "-H", HOST, "-r", smsc_port, "-m", 0, "1 2 text unused"]
        super().__init__(command, log_path)
        self.status_url = status_url

    async def start(self):
        await super().start()
        await wait_until(lambda: "(online" in httpx.get(self.status_url, trust_env=False).text)


@asynccontextmanager
async def run_kannel(directory):
    password = secrets.token_hex()
    ports = {f"{name}_port": reserve_port() for name in ("admin", "smsbox", "smsc", "sendsms")}
    config_path = directory / "kannel.conf"
    config_path.write_text(CONFIG_TEMPLATE.substitute(ports, password=password))
    status_url = f"http://{HOST}:{ports['admin_port']}/status.txt?password={password}"
    environment = {
        "KANNEL_URL": f"http://{HOST}:{ports['sendsms_port']}/cgi-bin/sendsms",
        "KANNEL_USERNAME": "aangan",
        "KANNEL_PASSWORD": password,
        "KANNEL_SENDER_ID": "AANGAN",
        "KANNEL_DLT_ENTITY_ID": "1101000000000000001",
        "KANNEL_DLT_TEMPLATE_ID": "1107000000000000002",
        "KANNEL_OTP_TEMPLATE": "{code} is your Aangan code.",
    }

    def create_daemon(name, *port_names):
        return ManagedProcess(
            [f"/usr/sbin/{name}", "--verbosity", ERROR_LOG_LEVEL, config_path],
            directory / f"{name}.log",
            ports=[ports[port_name] for port_name in port_names],
        )

    async with (
        create_daemon("bearerbox", "admin_port", "smsbox_port", "smsc_port") as bearerbox,
        create_daemon("smsbox", "sendsms_port") as smsbox,
        FakeSmsc(directory / "fakesmsc.log", ports["smsc_port"], status_url) as smsc,
    ):
        yield Kannel(environment, bearerbox, smsbox, smsc)
