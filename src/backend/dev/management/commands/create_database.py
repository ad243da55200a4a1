"""Prepares the development database."""

from typing import Any

from django.conf import settings
from django.core.cache import cache
from django.core.management import BaseCommand, CommandError
from django.db import connection

import psycopg
from psycopg import sql
from redis import RedisError


class Command(BaseCommand):
    help = "Check that PostgreSQL and Redis answer, and create the database if it is absent."
    requires_system_checks = ()

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            cache.get("health")
        except RedisError as error:
            raise CommandError(f"Redis does not answer at REDIS_URL: {error}") from error
        try:
            self._create_database(settings.DATABASES["default"]["NAME"])
        except psycopg.Error as error:
            reason = str(error).splitlines()[0]
            raise CommandError(f"PostgreSQL is not usable at DATABASE_URL: {reason}") from error

    def _create_database(self, name: str) -> None:
        parameters: dict[str, Any] = connection.get_connection_params() | {"dbname": "postgres"}
        with psycopg.connect(**parameters, autocommit=True) as server:
            if not server.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
                server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
                self.stdout.write(f"Created database {name}.")
