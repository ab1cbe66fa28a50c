"""Runs the production processes on loopback, with their own Redis, for tests and benchmarks."""

import os
import signal
import socket
import subprocess
import sys
import time
from contextlib import suppress
from pathlib import Path
from typing import Any

from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec

SERVER_DIRECTORY = Path(__file__).parent.parent
START_TIMEOUT_SECONDS = 60
SHARED_CONFIG_NAMES = (
    "MEDIA_DIRECTORY",
    "SECRET_KEY",
    "JWT_SECRET_KEY",
    "MAIL_DEFAULT_SENDER",
    "OPERATOR_NAME",
    "OPERATOR_ADDRESS",
    "OPERATOR_EMAIL",
)


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


def generate_apple_private_key() -> str:
    key_bytes = ec.generate_private_key(ec.SECP256R1()).private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    return key_bytes.decode()


def build_environment(local_config: dict[str, Any]) -> dict[str, str]:
    """Share the data and secrets of `local_config`, so its sessions are valid in production."""
    return {name: str(local_config[name]) for name in SHARED_CONFIG_NAMES} | {
        "DATABASE_URL": local_config["SQLALCHEMY_DATABASE_URI"].render_as_string(False),
        "REDIS_URL": f"redis://127.0.0.1:{find_free_port()}/0",
        "PUBLIC_URL": "https://peglight.example",
        "APPLE_BUNDLE_ID": "com.example.peglight",
        "APPLE_TEAM_ID": "TEAM",
        "APPLE_KEY_ID": "KEY",
        "APPLE_PRIVATE_KEY": generate_apple_private_key(),
        "GOOGLE_CLIENT_IDS": "google-client",
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_PORT": str(find_free_port()),
        "MAIL_USE_TLS": "false",
    }


class ProductionStack:
    def __init__(self, local_config: dict[str, Any], log_directory: Path) -> None:
        self.environment = build_environment(local_config)
        self.log_directory = log_directory
        self.processes: dict[str, subprocess.Popen[bytes]] = {}

    def start_redis(self) -> None:
        port = self.environment["REDIS_URL"].rpartition(":")[2].removesuffix("/0")
        options = ["--bind", "127.0.0.1", "--port", port, "--save", ""]
        self.start_process("redis", ["redis-server", *options], "Ready to accept connections")

    def start_api(self, name: str, worker_count: int = 1) -> str:
        """Start gunicorn and return its URL."""
        address = f"127.0.0.1:{find_free_port()}"
        options = ["--bind", address, "--workers", str(worker_count)]
        self.start_process(name, [sys.executable, "-m", "gunicorn", *options], "Listening at")
        return f"http://{address}"

    def start_worker(self) -> None:
        command = [sys.executable, "-m", "celery", "--app", "peglight.production.celery_app"]
        options = ["--pool", "solo", "--without-mingle", "--loglevel", "INFO"]
        self.start_process("worker", [*command, "worker", *options], " ready.")

    def start_process(self, name: str, command: list[str], ready_text: str) -> None:
        log_path = self.log_directory / f"{name}.log"
        with log_path.open("wb") as log_file:
            process = self.processes[name] = subprocess.Popen(
                command,
                cwd=SERVER_DIRECTORY,
                env=os.environ | self.environment,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        while ready_text not in log_path.read_text():
            if process.poll() is not None or time.monotonic() > deadline:
                raise RuntimeError(f"Process {name} did not start:\n{log_path.read_text()}")
            time.sleep(0.05)

    def kill_process(self, name: str) -> None:
        """Kill the process and its children without warning, as a crash would."""
        process = self.processes.pop(name)
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()

    def close(self) -> None:
        for name in list(self.processes):
            self.kill_process(name)
