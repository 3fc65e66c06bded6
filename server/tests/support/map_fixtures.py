"""Fixtures that the tests of maps, buildings and walking routes share."""

import pytest

from campus_guide.campuses.models import Campus
from campus_guide.database import db
from campus_guide.routing.router_cache import RouterCache
from tests.support.osm_files import OsmBuilder
from tests.support.records import create_campus


@pytest.fixture(autouse=True)
def reset_router_cache(migrated_app):
    migrated_app.extensions["router_cache"] = RouterCache()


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
