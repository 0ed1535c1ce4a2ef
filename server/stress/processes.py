"""Servers that the stress tests start, restart and stop, all on loopback."""

import os
import signal
import socket
import subprocess
import time
from contextlib import contextmanager
from pathlib import Path

START_TIMEOUT_S = 120


def wait_until(condition, description, timeout_s=START_TIMEOUT_S):
    deadline = time.monotonic() + timeout_s
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{description}: not within {timeout_s} s")
        time.sleep(0.25)
    return result


def is_listening(port):
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


class ServerProcess:
    def __init__(self, command, log_path: Path, port=None, stop_signal=signal.SIGTERM, **options):
        self.command, self.log_path, self.port = [str(part) for part in command], log_path, port
        self.stop_signal, self.options = stop_signal, options

    def start(self):
        with self.log_path.open("ab") as log:
            self.process = subprocess.Popen(
                self.command, stdout=log, stderr=log, start_new_session=True, **self.options
            )
        if self.port:
            wait_until(lambda: is_listening(self.port), f"{self.log_path.stem} listening")
        return self

    def stop(self):
        self.process.send_signal(self.stop_signal)
        try:
            self.process.wait(30)
        except subprocess.TimeoutExpired:
            self.kill()

    def kill(self):
        """End the process and its children at once, as a machine failure would."""
        os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()

    @contextmanager
    def pause(self):
        self.process.send_signal(signal.SIGSTOP)
        try:
            yield
        finally:
            self.process.send_signal(signal.SIGCONT)

    def restart(self, downtime_s):
        self.stop()
        time.sleep(downtime_s)
        self.start()
