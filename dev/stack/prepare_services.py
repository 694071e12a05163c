"""Checks that Redis and PostgreSQL answer, and creates the database of DATABASE_URL.

With --recreate, an existing database is dropped first.
"""

import os
import sys

import psycopg
import redis
from psycopg import conninfo, sql


def create_database(database_url: str, *, should_recreate: bool) -> None:
    name = str(conninfo.conninfo_to_dict(database_url)["dbname"])
    identifier = sql.Identifier(name)
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=5
    ) as connection:
        if should_recreate:
            connection.execute(
                sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier)
            )
        if connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount == 0:
            connection.execute(
                sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0").format(identifier)
            )


def format_failure(service_name: str, variable_name: str, error: Exception) -> str:
    return (
        f"Cannot use {service_name}: {str(error).splitlines()[0]}\n"
        f"Start {service_name}, or set {variable_name} in the environment or in .env."
    )


def prepare_services() -> None:
    failures = []
    try:
        create_database(os.environ["DATABASE_URL"], should_recreate="--recreate" in sys.argv)
    except psycopg.Error as error:
        failures.append(format_failure("PostgreSQL", "DATABASE_URL", error))
    try:
        redis.Redis.from_url(os.environ["REDIS_URL"], socket_timeout=5).ping()
    except (redis.RedisError, ValueError) as error:
        failures.append(format_failure("Redis", "REDIS_URL", error))
    if failures:
        sys.exit("\n\n".join(failures))


if __name__ == "__main__":
    prepare_services()
