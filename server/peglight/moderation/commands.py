"""Flask CLI commands for the operator."""

import uuid

import click
from flask.cli import AppGroup
from marshmallow import ValidationError
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from peglight.accounts.models import Member
from peglight.extensions import db
from peglight.moderation.forms import EmailFormSchema
from peglight.moderation.models import Moderator
from peglight.moderation.sign_in import end_sessions, find_moderator

moderators_command = AppGroup("moderators", help="Manage who can sign in to /moderation.")
members_command = AppGroup("members", help="Manage members.")


@moderators_command.command("add")
@click.argument("email")
def add_moderator(email: str) -> None:
    """Let EMAIL sign in."""
    try:
        email = EmailFormSchema().load({"email": email})["email"]
    except ValidationError as error:
        raise click.BadParameter(f"{email!r} is not an email address.") from error
    db.session.execute(
        insert(Moderator)
        .values(email=email)
        .on_conflict_do_update(index_elements=[Moderator.email], set_={"is_active": True})
    )
    db.session.commit()
    click.echo(f"Added {email}.")


@moderators_command.command("remove")
@click.argument("email")
def remove_moderator(email: str) -> None:
    """End EMAIL's access at once. Their decisions stay in the history."""
    moderator = find_moderator(email)
    if moderator is None:
        raise click.BadParameter(f"{email!r} is not a moderator.")
    moderator.is_active = False
    end_sessions(moderator)
    click.echo(f"Removed {moderator.email}.")


@moderators_command.command("list")
def list_moderators() -> None:
    """Print the moderators' addresses."""
    statement = select(Moderator.email).filter_by(is_active=True).order_by(Moderator.email)
    for email in db.session.scalars(statement):
        click.echo(email)


@members_command.command("unban")
@click.argument("member_id", type=click.UUID)
def unban_member(member_id: uuid.UUID) -> None:
    """Let MEMBER_ID sign in again. Their posts stay removed."""
    member = db.session.get(Member, member_id)
    if member is None:
        raise click.BadParameter(f"No member has the id {member_id}.")
    member.banned_at = None
    db.session.commit()
    click.echo(f"Unbanned {member.display_name}.")
