"""Creates the development database, and refuses one that holds anyone else's data."""

import click
import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

OWNERSHIP_SCHEMA = "campus_guide_dev"


def prepare_database(database_url: str, *, should_reset: bool) -> None:
    try:
        _create_missing_database(database_url)
        with psycopg.connect(database_url) as connection:
            _claim_database(connection)
            if should_reset:
                connection.execute("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise click.ClickException(f"Start PostgreSQL or set DATABASE_URL ({reason})") from None


def _create_missing_database(database_url: str) -> None:
    name = conninfo_to_dict(database_url)["dbname"]
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=5
    ) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def _claim_database(connection: psycopg.Connection) -> None:
    """Mark an empty database with OWNERSHIP_SCHEMA; refuse an unmarked one that has tables."""
    query = "SELECT FROM pg_namespace WHERE nspname = %s"
    if connection.execute(query, [OWNERSHIP_SCHEMA]).rowcount:
        return
    if connection.execute("SELECT FROM pg_stat_user_tables").rowcount:
        raise click.ClickException(
            f"DATABASE_URL names {connection.info.dbname!r}, which the development server did not"
            " initialize; name a new database"
        )
    connection.execute(f"CREATE SCHEMA {OWNERSHIP_SCHEMA}")
