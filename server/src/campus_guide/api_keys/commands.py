from typing import get_args

import click
from flask.cli import AppGroup
from sqlalchemy import select

from campus_guide.api_keys.keys import ApiKeyNameError, Scope, create_api_key, revoke_api_key
from campus_guide.api_keys.models import ApiKey, AuditRecord
from campus_guide.command_groups import cli
from campus_guide.database import db

TIME_FORMAT = "%Y-%m-%dT%H:%M:%SZ"

api_key_group = AppGroup("api-key", help="Manage the keys of the publishing API.")
cli.add_command(api_key_group)


def _parse_scopes(arguments: tuple[str, ...]) -> list[Scope]:
    scope_type = click.Choice(get_args(Scope))
    names = " ".join(arguments).replace(",", " ").split()
    if not names:
        raise click.UsageError("--scope must name alerts, content or both")
    return [scope_type(name) for name in names]


@api_key_group.command("create")
@click.argument("name")
@click.option("--scope", "scopes", multiple=True, required=True, help="alerts, content or both.")
# A click option takes one value, so the rest of `--scope alerts content` arrives as arguments.
@click.argument("extra_scopes", nargs=-1, metavar="")
def create_key_command(name: str, scopes: tuple[str, ...], extra_scopes: tuple[str, ...]) -> None:
    """Create a key and print it, once, as the last line."""
    try:
        key = create_api_key(name, _parse_scopes(scopes + extra_scopes))
    except ApiKeyNameError as error:
        raise click.ClickException(str(error)) from None
    db.session.commit()
    click.echo(f"Created the API key {name!r}. Store it now; it cannot be shown again.", err=True)
    click.echo(key)


@api_key_group.command("list")
def list_keys_command() -> None:
    """List every key's name, scopes and status."""
    for api_key in db.session.scalars(select(ApiKey).order_by(ApiKey.id)):
        status = f"revoked {api_key.revoked_at:{TIME_FORMAT}}" if api_key.revoked_at else "active"
        created = f"created {api_key.created_at:{TIME_FORMAT}}"
        click.echo("\t".join([api_key.name, ",".join(api_key.scopes), created, status]))


@api_key_group.command("revoke")
@click.argument("name")
def revoke_key_command(name: str) -> None:
    """Revoke a key. Its next request is refused."""
    try:
        revoke_api_key(name)
    except ApiKeyNameError as error:
        raise click.ClickException(str(error)) from None
    db.session.commit()
    click.echo(f"Revoked the API key {name!r}.")


@api_key_group.command("audit")
@click.option("--limit", type=click.IntRange(min=1), default=100, show_default=True)
def list_audit_records_command(limit: int) -> None:
    """List the latest writes to the publishing API, newest first."""
    statement = select(AuditRecord, ApiKey.name).join(ApiKey).order_by(AuditRecord.id.desc())
    for record, key_name in db.session.execute(statement.limit(limit)):
        click.echo(f"{record.created_at:{TIME_FORMAT}}\t{key_name}\t{record.method} {record.path}")
