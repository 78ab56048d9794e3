from argparse import ArgumentParser
from typing import Any
from urllib.parse import urlsplit

import psycopg
import redis
from django.conf import settings
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError
from django.db import connection
from psycopg import sql


class Command(BaseCommand):
    help = "Checks that PostgreSQL and Redis are reachable, creates the database if it is missing, and migrates it."
    requires_system_checks = ()

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--recreate", action="store_true", help="Drop the database first.")
        parser.add_argument("--seed", action="store_true", help="Run seed_demo afterwards.")

    def handle(self, *args: Any, recreate: bool, seed: bool, **options: Any) -> None:
        create_database(recreate=recreate)
        check_redis()
        call_command("migrate", verbosity=0)
        call_command("compile_translations")
        if seed:
            call_command("seed_demo")


def create_database(*, recreate: bool) -> None:
    parameters = connection.get_connection_params()
    database_name = parameters["dbname"]
    parameters["dbname"] = "postgres"
    try:
        server = psycopg.connect(**parameters, autocommit=True)
    except psycopg.OperationalError as error:
        address = f"{parameters.get('host', 'localhost')}:{parameters.get('port', 5432)}"
        cause = str(error).splitlines()[0].rpartition(":")[2].strip()
        raise CommandError(f"Cannot connect to PostgreSQL at {address} ({cause}). Check DATABASE_URL.") from error

    with server:
        if recreate:
            server.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(database_name)))
        if server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name]).fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            server.execute(statement.format(sql.Identifier(database_name)))


def check_redis() -> None:
    try:
        redis.Redis.from_url(settings.REDIS_URL, socket_connect_timeout=3, socket_timeout=3).ping()
    except redis.RedisError as error:
        url = urlsplit(settings.REDIS_URL)
        raise CommandError(f"Cannot connect to Redis at {url.hostname}:{url.port or 6379}. Check REDIS_URL.") from error
