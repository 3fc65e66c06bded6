"""The SQLAlchemy base class, session and engine options."""

from datetime import datetime
from typing import Any, cast

import psycopg
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Double, MetaData, Text, make_url
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase

from campus_guide.config import Config

POOL_SIZE = 8
POOL_TIMEOUT_S = 5


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012 (declared by DeclarativeBase)
        str: Text,
        float: Double,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
    }


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def build_connection_options(config: Config) -> dict[str, Any]:
    """Return the libpq options that bound connection attempts, statements and dead peers."""
    return {
        "connect_timeout": 3,
        "keepalives_idle": 10,
        "keepalives_interval": 5,
        "tcp_user_timeout": 20_000,
        "options": f"-c statement_timeout={config.statement_timeout_ms} -c timezone=UTC -c jit=off",
    }


def build_database_settings(config: Config) -> dict[str, Any]:
    """Return the Flask-SQLAlchemy settings for config."""
    database_url = make_url(config.database_url).set(drivername="postgresql+psycopg")
    return {
        "SQLALCHEMY_DATABASE_URI": database_url,
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "connect_args": build_connection_options(config),
            "pool_pre_ping": True,
            "pool_size": POOL_SIZE,
            "max_overflow": POOL_SIZE,
            "pool_timeout": POOL_TIMEOUT_S,
            # Parameters hold personal data, which must not reach a logged exception.
            "hide_parameters": True,
        },
    }


def get_driver_connection() -> psycopg.Connection[Any]:
    """Return the psycopg connection of the current db.session transaction."""
    return cast("psycopg.Connection[Any]", db.session.connection().connection.driver_connection)
