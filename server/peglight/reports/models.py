import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from peglight.accounts.models import Member
from peglight.common.models import CreationTime, Model, UuidPrimaryKey
from peglight.posts.models import Post


class ReportReason(StrEnum):
    SPAM = "spam"
    OFFENSIVE = "offensive"
    COPYRIGHT = "copyright"
    OTHER = "other"


class ReportState(StrEnum):
    OPEN = "open"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


class Report(Model):
    __tablename__ = "reports"
    __table_args__ = (
        CheckConstraint("(post_id IS NULL) <> (reported_user_id IS NULL)", name="one_target"),
        Index("ix_reports_open", "created_at", postgresql_where=text("state = 'open'")),
    )

    id: Mapped[UuidPrimaryKey]
    reporter_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("members.id", ondelete="SET NULL"), index=True
    )
    """Null once the reporter deletes their account. The report stays open."""
    post_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), index=True
    )
    reported_user_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), index=True
    )
    reason: Mapped[ReportReason]
    note: Mapped[str]
    state: Mapped[ReportState] = mapped_column(default=ReportState.OPEN)
    created_at: Mapped[CreationTime]
    due_at: Mapped[datetime]
    reminded_at: Mapped[datetime | None]
    resolved_at: Mapped[datetime | None]

    reporter: Mapped[Member | None] = relationship(foreign_keys=reporter_id, viewonly=True)
    post: Mapped[Post | None] = relationship(viewonly=True)
    reported_user: Mapped[Member | None] = relationship(
        foreign_keys=reported_user_id, viewonly=True
    )
