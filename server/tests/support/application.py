"""A migrated application on a temporary database, for tests and benchmarks."""

from contextlib import contextmanager

from campus_guide.app import create_app
from campus_guide.config import Config
from campus_guide.database import db
from campus_guide.schema_migration import upgrade_database
from campus_guide.services import Services
from tests.support.database import create_temporary_database

SECRET_KEY = "test-secret-key"


@contextmanager
def create_temporary_app():
    with create_temporary_database() as database_url:
        config = Config(database_url=database_url, secret_key=SECRET_KEY, trusted_proxy_count=0)
        app = create_app(config, Services())
        with app.app_context():
            upgrade_database()
        yield app
        with app.app_context():
            db.engine.dispose()
