import uuid
from enum import StrEnum

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from peglight.common.models import CreationTime, Model, UuidPrimaryKey


class ImageState(StrEnum):
    UNATTACHED = "unattached"
    PRIVATE = "private"
    """Attached to content that is not approved. Only the owner and moderators can read it."""
    PUBLIC = "public"
    DELETED = "deleted"
    """Never served. The row remains until its files are deleted."""


class Image(Model):
    __tablename__ = "images"
    __table_args__ = (
        Index(
            "ix_images_cleanup",
            "state",
            "created_at",
            postgresql_where=text("state IN ('unattached', 'deleted')"),
        ),
    )

    key: Mapped[UuidPrimaryKey]
    # No foreign key: the row outlives a deleted account until the files are gone.
    owner_id: Mapped[uuid.UUID] = mapped_column(index=True)
    state: Mapped[ImageState] = mapped_column(default=ImageState.UNATTACHED)
    width: Mapped[int]
    height: Mapped[int]
    created_at: Mapped[CreationTime]
