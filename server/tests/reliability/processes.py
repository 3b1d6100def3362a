"""Service processes on loopback that a test starts, kills and restarts."""

import os
import shutil
import signal
import socket
import subprocess
import sys
import time
from dataclasses import dataclass
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]


def wait_until(condition, timeout_seconds=90):
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition} was false for timeout_seconds={timeout_seconds}")
        time.sleep(0.05)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_listening(port):
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


@dataclass
class Service:
    command: list
    port: int | None = None
    environment: dict | None = None
    directory: Path = SERVER_DIRECTORY
    user: str | None = None
    stop_signal: int = signal.SIGKILL

    def start(self):
        self.process = subprocess.Popen(
            [str(argument) for argument in self.command],
            cwd=self.directory,
            env=self.environment,
            user=self.user,
        )
        if self.port:
            wait_until(lambda: is_listening(self.port))
        return self

    def kill(self):
        self.process.send_signal(self.stop_signal)
        self.process.wait()


def build_production_environment(**variables):
    return {
        "PATH": os.environ["PATH"],
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "SECRET_KEY": "test-only-0123456789-abcdefghijklmnopqrstuvwxyz-ABCDEFGHIJ",
        "DATABASE_URL": f"postgres://posy@127.0.0.1:{find_free_port()}/postgres",
        "REDIS_URL": f"redis://127.0.0.1:{find_free_port()}/0",
        "ALLOWED_HOSTS": "127.0.0.1",
        "PYTHONWARNINGS": "ignore:No directory at",
        **variables,
    }


def run_manage(environment, *arguments):
    return subprocess.run(
        [sys.executable, "manage.py", *arguments],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
    )


def build_server(environment):
    port = find_free_port()
    return Service([sys.executable, "-m", "config.server", "--port", port], port, environment)


def build_worker(environment):
    command = [sys.executable, "-m", "celery", "-A", "config", "-q", "worker", "--pool", "solo"]
    return Service(command, environment=environment)


def build_redis():
    port = find_free_port()
    options = ["--bind", "127.0.0.1", "--port", port, "--save", "", "--loglevel", "warning"]
    return Service(["redis-server", *options], port)


def build_postgresql(data_directory):
    binary_directory = Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
    # PostgreSQL refuses to run as root.
    user = "postgres" if os.geteuid() == 0 else None
    if user:
        shutil.chown(data_directory, user)
    subprocess.run(
        [binary_directory / "initdb", "-U", "posy", "-A", "trust", "-E", "UTF8", "--no-sync", "."],
        cwd=data_directory,
        user=user,
        check=True,
    )
    port = find_free_port()
    command = [binary_directory / "postgres", "-D", ".", "-h", "127.0.0.1", "-p", port, "-k", ""]
    # SIGQUIT is an immediate shutdown: no checkpoint, and crash recovery at the next start.
    return Service(command, port, directory=data_directory, user=user, stop_signal=signal.SIGQUIT)
