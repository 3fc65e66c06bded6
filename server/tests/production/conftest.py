import pytest

from benchmarks.import_files import write_import_files
from benchmarks.published_records import store_published_records
from campus_guide.routing.router_cache import RouterCache
from tests.support.transit_records import FEED_URL


@pytest.fixture
def load_university(app, run_command, tmp_path):
    def load_records(person_count, feed_url=FEED_URL):
        for arguments in write_import_files(tmp_path, person_count, feed_url):
            result = run_command(*arguments)
            assert result.exit_code == 0, result.output
        store_published_records(person_count)
        app.extensions["router_cache"] = RouterCache()

    return load_records
