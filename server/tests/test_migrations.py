from campus_guide.schema_migration import alembic


def test_migrations_build_schema_that_models_describe(app):
    assert alembic.compare_metadata() == []


def test_upgrade_succeeds_on_current_database(run_command):
    assert run_command("db", "upgrade").exit_code == 0
