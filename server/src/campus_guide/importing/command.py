"""Gives every `campus-guide import` command its file argument, transaction and report."""

from collections.abc import Callable, Mapping
from functools import wraps
from pathlib import Path
from typing import Any

import click
from sqlalchemy import func, select, text

from campus_guide.command_groups import import_group
from campus_guide.database import db
from campus_guide.importing.errors import InvalidImportError
from campus_guide.importing.row_sync import ImportCounts

IMPORT_STATEMENT_TIMEOUT = "30min"
IMPORT_LOCK_ID = 1

ImportReport = Mapping[str, ImportCounts]
"""Counts by the plural name of the records, such as "buildings"."""

campus_option = click.option("--campus", "campus_id", required=True, help="The campus id.")
remove_missing_option = click.option(
    "--remove-missing",
    "should_remove_missing",
    is_flag=True,
    help="Remove the records within the file's scope that the file leaves out.",
)


def import_command(name: str) -> Callable[[Callable[..., ImportReport]], click.Command]:
    """Register `import <name> FILE`. The function receives `path` and must not commit."""

    def register_command(import_file: Callable[..., ImportReport]) -> click.Command:
        @wraps(import_file)
        def run_import(*, is_dry_run: bool, **arguments: Any) -> None:
            try:
                _begin_import()
                report = import_file(**arguments)
                if not is_dry_run:
                    db.session.commit()
            except InvalidImportError as error:
                raise click.ClickException(str(error)) from None
            finally:
                db.session.rollback()
            _print_report(report, is_dry_run=is_dry_run)

        file_type = click.Path(exists=True, dir_okay=False, path_type=Path)
        parameters = [
            click.Argument(["path"], metavar="FILE", type=file_type),
            click.Option(["--dry-run", "is_dry_run"], is_flag=True, help="Change nothing."),
        ]
        command: click.Command = import_group.command(name, params=parameters)(run_import)
        return command

    return register_command


def _begin_import() -> None:
    db.session.execute(text(f"SET LOCAL statement_timeout = '{IMPORT_STATEMENT_TIMEOUT}'"))
    # Imports check references to each other's records, so they run one at a time.
    db.session.execute(select(func.pg_advisory_xact_lock(IMPORT_LOCK_ID)))


def _print_report(report: ImportReport, *, is_dry_run: bool) -> None:
    for record_name, counts in report.items():
        click.echo(
            f"{record_name}: {counts.added_count} added, {counts.changed_count} changed,"
            f" {counts.removed_count} removed"
        )
    if is_dry_run:
        click.echo("Dry run: nothing was saved.")
