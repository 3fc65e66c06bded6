import pytest

from tests.support.records import create_campus


@pytest.fixture
def import_buildings(run_command, write_file):
    """Run `import buildings` on CSV text, with the campuses `north` and `harbor` stored."""
    create_campus("north")
    create_campus("harbor")

    def import_text(content, *options):
        return run_command("import", "buildings", write_file("buildings.csv", content), *options)

    return import_text
