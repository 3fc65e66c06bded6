import pytest
from sqlalchemy import select

from campus_guide.campuses.models import Campus
from campus_guide.database import db
from campus_guide.importing.row_sync import ImportCounts, sync_rows
from tests.support.records import create_campus

pytestmark = pytest.mark.usefixtures("app")


def build_row(campus_id, name="New name"):
    return {"id": campus_id, "name": name, "lat": 1.0, "lng": 2.0, "timezone": "UTC"}


def list_campus_names():
    return db.session.scalars(select(Campus.name).order_by(Campus.id)).all()


def test_sync_rows_keeps_preserved_column():
    create_campus("north", name="Old name")

    sync_rows(Campus, [build_row("north")], preserved_columns={"name"})

    assert list_campus_names() == ["Old name"]


def test_sync_rows_removes_only_within_scope():
    create_campus("harbor", timezone="America/New_York")
    create_campus("north")

    counts = sync_rows(Campus, [], removal_scope=Campus.timezone == "America/Chicago")

    assert counts == ImportCounts(removed_count=1)
    assert list_campus_names() == ["Harbor Campus"]


def test_sync_rows_applies_removal_values_instead_of_deleting():
    create_campus("north")

    sync_rows(Campus, [], removal_scope=Campus.name != "Closed", removal_values={"name": "Closed"})

    assert list_campus_names() == ["Closed"]


def test_sync_rows_stores_copy_control_characters_as_text():
    name = "a\tb\\.\n\\N'; DROP TABLE campuses; --"

    sync_rows(Campus, [build_row("north", name)])

    assert list_campus_names() == [name]
