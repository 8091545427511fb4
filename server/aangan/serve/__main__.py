"""Runs `aangan.main:app` in several processes, with their metrics: `python -m aangan.serve`."""

import os
from tempfile import TemporaryDirectory

from prometheus_client import start_http_server
from uvicorn.supervisors import Multiprocess

from aangan.main import settings
from aangan.production.metrics import create_metrics_registry
from aangan.server_config import create_server_config

SHUTDOWN_TIMEOUT_SECONDS = 30
# uvicorn replaces a process that is silent for this long. Its default is too short under load.
PROCESS_HEALTH_CHECK_TIMEOUT_SECONDS = 15


def main() -> None:
    config = create_server_config(
        "aangan.main:app",
        host=settings.api_host,
        port=settings.port,
        workers=settings.api_process_count,
        log_config=None,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=PROCESS_HEALTH_CHECK_TIMEOUT_SECONDS,
    )
    with config.bind_socket() as listener, TemporaryDirectory(prefix="aangan-") as directory:
        # prometheus_client reads this variable when a child process imports it.
        os.environ["PROMETHEUS_MULTIPROC_DIR"] = directory
        registry = create_metrics_registry(directory, settings.database_url)
        start_http_server(settings.metrics_port, settings.metrics_host, registry)
        Multiprocess(config, sockets=[listener]).run()


if __name__ == "__main__":
    main()
