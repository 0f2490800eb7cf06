from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Barrier, Event

from django.db import connection, transaction

TIMEOUT_SECONDS = 30


def run_concurrently(*actions):
    """Starts the actions together, each on its own PostgreSQL connection, and returns their results in order."""
    barrier = Barrier(len(actions))

    def run_action(action):
        try:
            connection.ensure_connection()
            barrier.wait(TIMEOUT_SECONDS)
            return action()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(actions)) as executor:
        return list(executor.map(run_action, actions))


@contextmanager
def hold_transaction_open(action):
    """Runs `action` on another connection, and commits it only when the block ends."""
    has_run, may_commit = Event(), Event()

    def run_action():
        try:
            with transaction.atomic():
                action()
                has_run.set()
                may_commit.wait(TIMEOUT_SECONDS)
        finally:
            has_run.set()
            connection.close()

    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(run_action)
        has_run.wait(TIMEOUT_SECONDS)
        try:
            yield
        finally:
            may_commit.set()
        future.result()
