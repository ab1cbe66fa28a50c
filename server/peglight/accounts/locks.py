"""Row locks on members.

To avoid deadlocks, every transaction takes its locks in one order: members by id, then posts by
id, then anything else.
"""

import uuid

from sqlalchemy import select

from peglight.accounts.models import Member
from peglight.common.errors import ApiError, ErrorCode
from peglight.extensions import db


def lock_members(*member_ids: uuid.UUID) -> dict[uuid.UUID, Member]:
    """Lock and reload the members that exist among `member_ids`."""
    members = db.session.scalars(
        select(Member)
        .where(Member.id.in_(member_ids))
        .order_by(Member.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return {member.id: member for member in members}


def lock_active_member(member_id: uuid.UUID, *other_ids: uuid.UUID) -> Member:
    """Lock the caller, whom a parallel request may have banned or deleted, and `other_ids`."""
    member = lock_members(member_id, *other_ids).get(member_id)
    if member is None or member.banned_at is not None:
        raise ApiError(ErrorCode.UNAUTHENTICATED)
    return member
