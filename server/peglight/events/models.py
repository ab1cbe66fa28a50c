import uuid

from sqlalchemy import BigInteger, Identity
from sqlalchemy.orm import Mapped, mapped_column

from peglight.common.models import CreationTime, Model


class UsageEvent(Model):
    """Holds nothing that links to an account or a network address."""

    __tablename__ = "usage_events"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    anonymous_id: Mapped[uuid.UUID]
    name: Mapped[str]
    created_at: Mapped[CreationTime]
