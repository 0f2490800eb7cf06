from argparse import ArgumentParser
from typing import Any
from urllib.parse import urlsplit

import psycopg
import redis
from django.conf import settings
from django.core.management import BaseCommand, CommandError, call_command
from django.db import connection
from psycopg import sql


def connect_to_postgresql() -> psycopg.Connection[Any]:
    parameters = {**connection.get_connection_params(), "dbname": "postgres"}
    try:
        return psycopg.connect(**parameters, autocommit=True)
    except psycopg.OperationalError as error:
        address = f"{parameters.get('host', 'the default socket')}:{parameters.get('port', 5432)}"
        raise CommandError(
            f"Cannot connect to PostgreSQL at {address}. Start it or set DATABASE_URL.\n{error}"
        ) from error


def require_redis() -> None:
    try:
        redis.Redis.from_url(settings.REDIS_URL, socket_connect_timeout=5).ping()
    except redis.RedisError as error:
        address = urlsplit(settings.REDIS_URL).netloc.rpartition("@")[2]
        raise CommandError(f"Cannot connect to Redis at {address}. Start it or set REDIS_URL.\n{error}") from error


class Command(BaseCommand):
    help = "Checks that PostgreSQL and Redis are reachable, creates the database if it is missing and migrates it."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--recreate", action="store_true", help="Drop the database first.")

    def handle(self, *args: object, recreate: bool, **options: object) -> None:
        database_name = connection.settings_dict["NAME"]
        identifier = sql.Identifier(database_name)
        require_redis()
        with connect_to_postgresql() as server:
            if recreate:
                server.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier))
            if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name]).fetchone():
                server.execute(sql.SQL("CREATE DATABASE {}").format(identifier))
        call_command("migrate", verbosity=0)
