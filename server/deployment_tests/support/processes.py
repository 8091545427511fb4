"""Child processes that a test can stop, kill and start again."""

import os
import signal
import socket
import subprocess
from contextlib import asynccontextmanager, suppress

import psutil

from dev.settings import SERVER_DIRECTORY
from tests.support.sockets import wait_until

HOST = "127.0.0.1"

reserved_sockets = []


def reserve_port():
    """Return a port that the kernel assigns to no other socket, even while its server is down.

    A server with SO_REUSEADDR can still bind it, because the reserving socket does not listen.
    """
    reserved_socket = socket.socket()
    reserved_socket.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
    reserved_socket.bind((HOST, 0))
    reserved_sockets.append(reserved_socket)
    return reserved_socket.getsockname()[1]


class ManagedProcess:
    """A process group whose output is appended to `log_path`."""

    def __init__(self, command, log_path, *, environment=None, ports=()):
        self.command = [str(argument) for argument in command]
        self.log_path = log_path
        self.environment = environment
        self.ports = ports
        self.process = None

    async def __aenter__(self):
        try:
            await self.start()
        except BaseException:
            self.kill()
            raise
        return self

    async def __aexit__(self, *_):
        self.kill()

    async def start(self):
        """Return once the process listens on all of its `ports`."""
        self.spawn()
        await wait_until(self.is_listening)

    def spawn(self):
        with self.log_path.open("a") as log_file:
            self.process = psutil.Popen(
                self.command,
                cwd=SERVER_DIRECTORY,
                env=self.environment,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )

    def is_listening(self):
        assert self.process.poll() is None, self.read_log()
        connections = self.process.net_connections()
        addresses = {item.laddr for item in connections if item.status == psutil.CONN_LISTEN}
        return {(HOST, port) for port in self.ports} <= addresses

    async def wait_for_exit_status(self):
        await wait_until(lambda: self.process.poll() is not None)
        return self.process.returncode

    def kill(self):
        if self.process and self.process.returncode is None:
            with suppress(ProcessLookupError):
                os.killpg(self.process.pid, signal.SIGKILL)
            self.process.communicate()

    @asynccontextmanager
    async def simulate_crash(self):
        """Kill the process group, and start it again when the block ends."""
        self.kill()
        try:
            yield
        finally:
            await self.start()

    def read_log(self):
        return self.log_path.read_text(errors="replace")
