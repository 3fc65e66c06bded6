from contextlib import contextmanager

import pytest
from flask.testing import FlaskClient
from hypothesis import HealthCheck, settings
from sqlalchemy import event, text

from campus_guide.campuses.models import Campus
from campus_guide.cli import cli
from campus_guide.database import Base, db
from campus_guide.routing.router_cache import RouterCache
from campus_guide.services import Services
from tests.support.application import create_temporary_app
from tests.support.osm_files import OsmBuilder
from tests.support.records import create_campus

settings.register_profile(
    "seeded", derandomize=True, deadline=None, suppress_health_check=[HealthCheck.too_slow]
)
settings.load_profile("seeded")

JOB_TABLE_NAMES = ["procrastinate_jobs", "procrastinate_periodic_defers", "procrastinate_workers"]


class IsolatedClient(FlaskClient):
    """Gives each request its own session and an empty response cache."""

    def open(self, *arguments, **options):
        self.application.extensions["response_cache"].clear()
        with self.application.app_context():
            return super().open(*arguments, **options)


@pytest.fixture(scope="session")
def migrated_app():
    with create_temporary_app() as app:
        yield app


@pytest.fixture
def app(migrated_app):
    """The application in an app context, with empty tables and no integration configured."""
    original_config = migrated_app.extensions["config"]
    migrated_app.extensions.update(
        services=Services(), config=original_config.model_copy(), router_cache=RouterCache()
    )
    migrated_app.extensions["response_cache"].clear()
    with migrated_app.app_context():
        yield migrated_app
        db.session.rollback()
        table_names = [table.name for table in reversed(Base.metadata.sorted_tables)]
        statements = [f'DELETE FROM "{name}"' for name in table_names + JOB_TABLE_NAMES]
        db.session.execute(text(";".join(statements)))
        db.session.commit()
    migrated_app.extensions["config"] = original_config


@pytest.fixture
def services(app):
    return app.extensions["services"]


@pytest.fixture
def config(app):
    return app.extensions["config"]


@pytest.fixture
def client(app):
    return IsolatedClient(app, app.response_class, use_cookies=False)


@pytest.fixture
def run_command(app):
    """Run `campus-guide` with the given arguments, and return the click result."""

    def invoke_command(*arguments):
        with app.app_context():
            runner = app.test_cli_runner()
            return runner.invoke(cli, [str(value) for value in arguments], catch_exceptions=False)

    return invoke_command


@pytest.fixture
def write_file(tmp_path):
    def write_content(file_name, content):
        path = tmp_path / file_name
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        return path

    return write_content


@pytest.fixture
def record_queries(app):
    """A context manager that yields the list of SQL statements executed inside it."""

    @contextmanager
    def record_statements():
        statements = []

        def append_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        event.listen(db.engine, "before_cursor_execute", append_statement)
        try:
            yield statements
        finally:
            event.remove(db.engine, "before_cursor_execute", append_statement)

    return record_statements


@pytest.fixture
def osm():
    return OsmBuilder()


@pytest.fixture
def import_osm(run_command, tmp_path):
    """Run `import osm` on an OsmBuilder, creating the campus if needed."""

    def import_builder(builder, *options, campus_id="north"):
        if db.session.get(Campus, campus_id) is None:
            create_campus(campus_id)
        path = builder.write_file(tmp_path / f"{campus_id}.osm")
        return run_command("import", "osm", "--campus", campus_id, path, *options)

    return import_builder
