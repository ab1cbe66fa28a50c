import uuid
from datetime import datetime
from enum import StrEnum
from typing import TypedDict

from sqlalchemy import JSON, CheckConstraint, Computed, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from peglight.accounts.models import Member
from peglight.common.models import CreationTime, MemberReference, Model, UuidPrimaryKey
from peglight.media.models import Image

IS_APPROVED = text("state = 'approved'")
# Single characters and pairs. pg_trgm cannot serve emoji, punctuation or most Chinese words.
TITLE_NGRAMS = "(list_ngrams(folded_title, 1) || list_ngrams(folded_title, 2))"


class PostKind(StrEnum):
    PATTERN = "pattern"
    FINISHED = "finished"


class PostCategory(StrEnum):
    CHARACTERS = "characters"
    PETS = "pets"
    FOOD = "food"
    SCENERY = "scenery"
    GAMES = "games"
    IP = "ip"


class PostState(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    REMOVED = "removed"
    DELETED = "deleted"


class PatternData(TypedDict):
    width: int
    height: int
    codes: list[str | None]


class Post(Model):
    __tablename__ = "posts"
    __table_args__ = (
        UniqueConstraint("author_id", "idempotency_key"),
        CheckConstraint("save_count >= 0", name="save_count"),
        Index("ix_posts_feed", "reviewed_at", "id", postgresql_where=IS_APPROVED),
        Index("ix_posts_kind_feed", "kind", "reviewed_at", "id", postgresql_where=IS_APPROVED),
        Index(
            "ix_posts_category_feed", "category", "reviewed_at", "id", postgresql_where=IS_APPROVED
        ),
        Index(
            "ix_posts_author_feed",
            "author_id",
            "reviewed_at",
            "id",
            postgresql_include=["kind", "category"],
            postgresql_where=IS_APPROVED,
        ),
        # Not partial: the planner ignores the statistics of a partial index's expression.
        Index("ix_posts_title_ngrams", text(TITLE_NGRAMS), postgresql_using="gin"),
        Index("ix_posts_own", "author_id", "created_at", "id"),
        Index("ix_posts_pending", "created_at", postgresql_where=text("state = 'pending'")),
    )

    id: Mapped[UuidPrimaryKey]
    author_id: Mapped[MemberReference]
    idempotency_key: Mapped[uuid.UUID]
    kind: Mapped[PostKind]
    title: Mapped[str]
    folded_title: Mapped[str] = mapped_column(Computed("fold_text(title)"), deferred=True)
    category: Mapped[PostCategory | None]
    image_key: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("images.key"), index=True)
    """Null only in the DELETED state."""
    pattern_data: Mapped[PatternData | None] = mapped_column(JSON(none_as_null=True), deferred=True)
    bead_total: Mapped[int | None]
    state: Mapped[PostState] = mapped_column(default=PostState.PENDING)
    reject_reason: Mapped[str | None]
    save_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]
    reviewed_at: Mapped[datetime | None]

    author: Mapped[Member] = relationship(viewonly=True)
    image: Mapped[Image | None] = relationship(viewonly=True)
    # Loaded by posts.queries.add_summary_fields.
    is_saved: Mapped[bool] = query_expression()


FEED_ORDER = (Post.reviewed_at, Post.id)
