"""Applies the migrations of this package and of the job queue."""

import logging

from flask import Flask
from flask_alembic import Alembic
from sqlalchemy import text

alembic = Alembic(run_mkdir=False, command_name="")
# Flask-Alembic lowers this level, which prints a line for each of about 50 migrations.
logging.getLogger("alembic").setLevel(logging.WARNING)


def _is_application_object(name: str | None, _type: str, _parent_names: object) -> bool:
    return not (name or "").startswith("procrastinate_")


def register_migrations(app: Flask) -> None:
    app.config["ALEMBIC"] = {
        "path_separator": "newline",
        "version_locations": [("procrastinate", "procrastinate.contrib.alembic:versions")],
    }
    app.config["ALEMBIC_CONTEXT"] = {"include_name": _is_application_object}
    alembic.init_app(app)


def upgrade_database() -> None:
    """Apply every pending migration, with no statement timeout."""
    connection = alembic.migration_context.connection
    assert connection is not None
    connection.execute(text("SET statement_timeout = 0"))
    connection.commit()
    try:
        alembic.upgrade("heads")
    finally:
        # Keeps the changed setting out of the connection pool.
        connection.invalidate()
