import secrets
import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from peglight.common.models import CreationTime, MemberReference, Model, UuidPrimaryKey
from peglight.identity.verifier import Provider


def generate_display_name() -> str:
    """Return the public name of a member who has no approved one."""
    return f"Crafter {secrets.randbelow(9000) + 1000}"


class Member(Model):
    """An account and its public profile. display_name and avatar_key hold approved values only."""

    __tablename__ = "members"
    __table_args__ = (
        UniqueConstraint("provider", "subject"),
        CheckConstraint("follower_count >= 0", name="follower_count"),
    )

    id: Mapped[UuidPrimaryKey]
    provider: Mapped[Provider]
    subject: Mapped[str]
    refresh_token: Mapped[str | None] = mapped_column(deferred=True)
    display_name: Mapped[str] = mapped_column(default=generate_display_name)
    avatar_key: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("images.key"), index=True)
    follower_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]
    banned_at: Mapped[datetime | None]

    profile_change: Mapped["ProfileChange | None"] = relationship(viewonly=True)
    # Loaded by social.artists.build_artist_options.
    is_following: Mapped[bool] = query_expression()
    post_count: Mapped[int] = query_expression()


class MemberSession(Model):
    """A signed-in device. A session token is valid only while its row exists."""

    __tablename__ = "member_sessions"

    id: Mapped[UuidPrimaryKey]
    member_id: Mapped[MemberReference] = mapped_column(index=True)
    expires_at: Mapped[datetime]


class ProfileChangeState(StrEnum):
    PENDING = "pending"
    REJECTED = "rejected"


class ProfileChange(Model):
    """A name or avatar under review. Null columns are unchanged.

    An edit replaces the row with one that has a new id, so a moderator can approve only the
    values that were on screen.
    """

    __tablename__ = "profile_changes"

    id: Mapped[UuidPrimaryKey]
    member_id: Mapped[MemberReference] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    avatar_key: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("images.key"), index=True)
    state: Mapped[ProfileChangeState] = mapped_column(default=ProfileChangeState.PENDING)
    reject_reason: Mapped[str | None]
    created_at: Mapped[CreationTime]

    member: Mapped[Member] = relationship(viewonly=True)


class TokenRevocation(Model):
    """A deleted account's refresh token, kept until the provider confirms its revocation."""

    __tablename__ = "token_revocations"

    id: Mapped[UuidPrimaryKey]
    provider: Mapped[Provider]
    refresh_token: Mapped[str]
