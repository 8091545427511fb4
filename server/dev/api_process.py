"""Runs the dev API, without the worker, in a child process of a test or benchmark."""

import os
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from typing import NamedTuple

import uvicorn

from aangan.server_config import create_server_config
from dev.main import create_dev_app
from dev.settings import SERVER_DIRECTORY, DevSettings

HOST = "127.0.0.1"


class ApiProcess(NamedTuple):
    port: int
    process: subprocess.Popen[bytes]


@contextmanager
def run_api_process(settings: DevSettings, module_name: str = __name__) -> Iterator[ApiProcess]:
    """Yield at once. Connections wait in the socket's backlog until the API has started."""
    environment = {
        "DATABASE_URL": settings.database_url,
        "DATA_DIRECTORY": str(settings.data_directory),
        # These clients send as fast as the server acknowledges.
        "SOCKET_FRAMES_PER_SECOND": "100000",
    }
    with socket.create_server((HOST, 0)) as listener:
        port = listener.getsockname()[1]
        process = subprocess.Popen(
            [sys.executable, "-m", module_name, str(listener.fileno())],
            cwd=SERVER_DIRECTORY,
            env=os.environ | environment,
            pass_fds=[listener.fileno()],
        )
    with process:
        try:
            yield ApiProcess(port, process)
        finally:
            process.kill()


def main() -> None:
    listener = socket.socket(fileno=int(sys.argv[1]))
    config = create_server_config(create_dev_app(DevSettings()), log_level="warning")
    uvicorn.Server(config).run([listener])


if __name__ == "__main__":
    main()
