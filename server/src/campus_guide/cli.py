"""Production entry of the `campus-guide` command."""

import click
import psycopg
import sqlalchemy.exc
from flask import Flask
from flask.cli import ScriptInfo, pass_script_info

from campus_guide.command_groups import cli
from campus_guide.features import import_feature_modules
from campus_guide.production import create_production_app
from campus_guide.schema_migration import alembic, upgrade_database
from campus_guide.worker import run_worker

__all__ = ["cli", "main"]

import_feature_modules("commands")


@cli.group("db")
def database_group() -> None:
    """Manage the database schema."""


@database_group.command("upgrade")
def upgrade_command() -> None:
    """Apply all pending migrations."""
    upgrade_database()
    click.echo("The database is up to date.")


@database_group.command("revision")
@click.argument("message")
def create_revision_command(message: str) -> None:
    """Write a migration for the differences between the models and the database."""
    alembic.revision(message)


@cli.command("worker", with_appcontext=False)
@pass_script_info
def run_worker_command(script_info: ScriptInfo) -> None:
    """Deliver alerts, send mail, and poll weather and buses until stopped."""
    app: Flask = script_info.load_app()
    run_worker(app)


def main() -> None:
    try:
        cli(obj=ScriptInfo(create_app=create_production_app))
    except sqlalchemy.exc.OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        raise SystemExit(f"Error: the database at DATABASE_URL failed: {reason}") from None
    except sqlalchemy.exc.ProgrammingError as error:
        if not isinstance(error.orig, psycopg.errors.UndefinedTable):
            raise
        raise SystemExit("Error: a table is missing; run `campus-guide db upgrade`") from None
