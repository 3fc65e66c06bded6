"""Temporary PostgreSQL databases for tests and benchmarks."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url

SERVER_URL = os.environ.get("TEST_DATABASE_URL", "postgresql://postgres@127.0.0.1:5432/postgres")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, empty database on the server at TEST_DATABASE_URL."""
    database_name = f"campus_guide_test_{secrets.token_hex(6)}"
    _execute_on_server("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0", database_name)
    try:
        yield make_url(SERVER_URL).set(database=database_name).render_as_string(hide_password=False)
    finally:
        _execute_on_server("DROP DATABASE {} WITH (FORCE)", database_name)


def _execute_on_server(statement: str, database_name: str) -> None:
    with psycopg.connect(SERVER_URL, autocommit=True) as connection:
        connection.execute(sql.SQL(statement).format(sql.Identifier(database_name)))
