import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from peglight.accounts.models import Member
from peglight.common.models import CreationTime, Model, UuidPrimaryKey
from peglight.posts.models import Post


class Moderator(Model):
    __tablename__ = "moderators"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    is_active: Mapped[bool] = mapped_column(default=True)
    """A removed moderator keeps the row, because decisions refer to it."""
    session_key: Mapped[uuid.UUID] = mapped_column(default=uuid.uuid4, unique=True)
    """Stored in the session cookie. Replacing it ends all of the moderator's sessions."""


class SignInLink(Model):
    __tablename__ = "sign_in_links"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    moderator_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("moderators.id"))
    expires_at: Mapped[datetime]


class ItemKind(StrEnum):
    POST = "post"
    PROFILE = "profile"
    REPORT = "report"


class Action(StrEnum):
    APPROVE = "approve"
    REJECT = "reject"
    REMOVE = "remove"
    DISMISS = "dismiss"
    BAN = "ban"


class Decision(Model):
    """The audit log. It refers to content instead of copying it, so deletion is complete."""

    __tablename__ = "decisions"

    id: Mapped[UuidPrimaryKey]
    moderator_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("moderators.id"))
    action: Mapped[Action]
    item_kind: Mapped[ItemKind]
    item_id: Mapped[uuid.UUID]
    member_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("members.id", ondelete="SET NULL"), index=True
    )
    post_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("posts.id", ondelete="SET NULL"), index=True
    )
    reason: Mapped[str | None]
    created_at: Mapped[CreationTime] = mapped_column(index=True)

    moderator: Mapped[Moderator] = relationship(viewonly=True)
    member: Mapped[Member | None] = relationship(viewonly=True)
    post: Mapped[Post | None] = relationship(viewonly=True)
