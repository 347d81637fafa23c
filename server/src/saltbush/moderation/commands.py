from typing import Annotated

import typer
from sqlalchemy import NullPool, create_engine, update

from saltbush.auth.models import User
from saltbush.database import parse_database_url
from saltbush.settings import DatabaseSettings

commands = typer.Typer()


@commands.command()
def grant_moderator(
    email: str,
    revoke: Annotated[bool, typer.Option("--revoke", help="Remove the flag instead.")] = False,
) -> None:
    """Give the moderator flag to the user who signs in with EMAIL."""
    email = email.strip().lower()
    engine = create_engine(parse_database_url(DatabaseSettings().database_url), poolclass=NullPool)
    with engine.begin() as connection:
        user_id = connection.scalar(
            update(User).filter_by(email=email).values(is_moderator=not revoke).returning(User.id)
        )
    if user_id is None:
        raise SystemExit(f"No user has email={email!r}. The user must sign in once first.")
    typer.echo(f"{email} is {'no longer' if revoke else 'now'} a moderator.")
