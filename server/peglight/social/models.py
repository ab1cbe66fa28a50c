import uuid

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from peglight.common.models import CreationTime, MemberReference, Model


class Save(Model):
    __tablename__ = "saves"
    __table_args__ = (Index(None, "member_id", "created_at", "post_id"),)

    post_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("posts.id", ondelete="CASCADE"), primary_key=True
    )
    member_id: Mapped[MemberReference] = mapped_column(primary_key=True)
    created_at: Mapped[CreationTime]


class Follow(Model):
    __tablename__ = "follows"

    follower_id: Mapped[MemberReference] = mapped_column(primary_key=True)
    artist_id: Mapped[MemberReference] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreationTime]


class Block(Model):
    __tablename__ = "blocks"

    blocker_id: Mapped[MemberReference] = mapped_column(primary_key=True)
    blocked_id: Mapped[MemberReference] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreationTime]
