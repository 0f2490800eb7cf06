"""gunicorn and Celery workers as real processes with the production settings, on the test database."""

import os
import signal
import socket
import subprocess
import sys
import time
from contextlib import ExitStack, suppress
from urllib.parse import quote, urlsplit
from uuid import uuid4

import redis
import requests
from django.conf import settings
from django.db import connection

from accounts.sign_in import create_session
from tests.faults.tcp_proxy import TcpProxy

TIMEOUT_SECONDS = 60
API_MEMORY_LIMIT_KIB = 400 * 1024


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := condition()):
        assert time.monotonic() < deadline, f"condition was not met within {TIMEOUT_SECONDS} s"
        time.sleep(0.1)
    return result


def kill_process_group(process):
    if process.poll() is None:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()


class Deployment(ExitStack):
    def __init__(self, data_directory):
        super().__init__()
        self.data_directory = data_directory
        database, redis_url = connection.settings_dict, urlsplit(settings.REDIS_URL)
        self.postgres_proxy = TcpProxy((database["HOST"] or "localhost", database["PORT"] or 5432))
        self.redis_proxy = TcpProxy((redis_url.hostname, redis_url.port or 6379))
        self.callback(self.delete_redis_keys)
        self.callback(self.postgres_proxy.close)
        self.callback(self.redis_proxy.close)
        database_credentials = f"{quote(database['USER'], safe='')}:{quote(database['PASSWORD'], safe='')}"
        redis_credentials, separator, _ = redis_url.netloc.rpartition("@")
        self.environment = {
            **os.environ,
            "DJANGO_SETTINGS_MODULE": "config.settings",
            "SECRET_KEY": settings.SECRET_KEY,
            "DATA_DIRECTORY": str(data_directory),
            "DATABASE_URL": f"postgres://{database_credentials}@127.0.0.1:{self.postgres_proxy.port}/{database['NAME']}",
            "REDIS_URL": f"redis://{redis_credentials}{separator}127.0.0.1:{self.redis_proxy.port}{redis_url.path}",
            "REDIS_KEY_PREFIX": f"rollbell-test-{uuid4()}",
            "EMAIL_URL": f"filemail:///{data_directory}/mail",
            # The test's own proxy. No device is registered, so the task is enqueued but posts nothing.
            "PUSH_RELAY_URL": f"http://127.0.0.1:{self.redis_proxy.port}",
        }

    def run_command(self, *arguments, **environment):
        options = {"cwd": settings.BASE_DIR, "env": {**self.environment, **environment}}
        return subprocess.run([sys.executable, "manage.py", *arguments], capture_output=True, text=True, **options)

    def start_process(self, command, pass_fds=(), **environment):
        options = {"cwd": settings.BASE_DIR, "env": {**self.environment, **environment}}
        process = subprocess.Popen(command, start_new_session=True, pass_fds=pass_fds, **options)
        self.callback(kill_process_group, process)
        return process

    def start_api(self):
        with socket.create_server(("127.0.0.1", 0)) as listener:
            self.api_port = listener.getsockname()[1]
            script = f'ulimit -d {API_MEMORY_LIMIT_KIB}; exec "$0" -m gunicorn --bind fd://{listener.fileno()}'
            self.start_process(["sh", "-c", script, sys.executable], pass_fds=[listener.fileno()])

    def start_worker(self, queue_name, **environment):
        options = ["--queues", queue_name, "--concurrency", "1", "--without-mingle", "--without-gossip"]
        return self.start_process(
            [sys.executable, "-m", "celery", "--app", "config", "worker", *options], **environment
        )

    def send_request(self, method, path, user=None, **options):
        headers = {"Authorization": f"Bearer {create_session(user).access_token}"} if user else {}
        url = f"http://127.0.0.1:{self.api_port}{path}"
        with requests.Session() as session:
            session.trust_env = False
            return session.request(method, url, headers=headers, timeout=TIMEOUT_SECONDS, **options)

    def delete_redis_keys(self):
        with redis.Redis.from_url(settings.REDIS_URL) as client:
            for key in client.scan_iter(f"{self.environment['REDIS_KEY_PREFIX']}:*", count=1000):
                client.delete(key)
