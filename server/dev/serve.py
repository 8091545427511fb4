"""Prepares the database, then runs the dev API and worker: `python -m dev.serve`."""

import argparse
import asyncio
import signal
import sys
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import uvicorn

from aangan.server_config import create_server_config
from dev.database import create_temporary_database, prepare_database
from dev.main import create_dev_app, run_worker_threads
from dev.seed import seed_database
from dev.settings import DevSettings


class DevServer(uvicorn.Server):
    def handle_exit(self, *_: object) -> None:
        """Never force the exit: under npm, one Ctrl-C arrives as several signals."""
        self.should_exit = True


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--temporary", action="store_true", help="use a new database and drop it on exit"
    )
    parser.add_argument("--seed", action=argparse.BooleanOptionalAction, default=True)
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    settings = DevSettings()
    # The default handler would skip the cleanup.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with ExitStack() as stack:
        if arguments.temporary:
            settings.database_url = stack.enter_context(create_temporary_database())
            settings.data_directory = Path(stack.enter_context(TemporaryDirectory()))
        else:
            prepare_database(settings.database_url)
        if arguments.seed:
            asyncio.run(seed_database(settings))

        app = create_dev_app(settings)
        stack.enter_context(run_worker_threads(app.state.context))
        config = create_server_config(app, host=settings.api_host, port=settings.port)
        # uvicorn restores these handlers when it stops, so no signal interrupts the cleanup.
        for signal_number in (signal.SIGINT, signal.SIGTERM):
            signal.signal(signal_number, signal.SIG_IGN)
        DevServer(config).run()


if __name__ == "__main__":
    main()
