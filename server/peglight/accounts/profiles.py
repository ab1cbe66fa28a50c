"""A member's own profile. A new name or avatar waits for review as a ProfileChange."""

import uuid
from dataclasses import dataclass
from datetime import datetime
from typing import Any, TypedDict

from sqlalchemy import Select, func, select

from peglight.accounts.locks import lock_active_member
from peglight.accounts.models import Member, ProfileChange, ProfileChangeState
from peglight.common.errors import ApiError, ErrorCode
from peglight.common.jobs import enqueue_job
from peglight.extensions import db
from peglight.media.models import ImageState
from peglight.media.service import attach_upload, set_image_state
from peglight.media.tasks import purge_deleted_images
from peglight.posts.models import Post, PostState
from peglight.posts.queries import select_own_posts, select_saved_posts
from peglight.social.models import Block, Follow


@dataclass(frozen=True)
class Account:
    id: uuid.UUID
    display_name: str
    avatar_key: uuid.UUID | None
    follower_count: int
    created_at: datetime
    profile_change: ProfileChange | None
    counts: dict[str, int]


class ProfileUpdate(TypedDict, total=False):
    display_name: str
    avatar_key: uuid.UUID | None


def get_account(member_id: uuid.UUID) -> Account:
    member = db.session.get(Member, member_id)
    if member is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED)
    return Account(
        id=member.id,
        display_name=member.display_name,
        avatar_key=member.avatar_key,
        follower_count=member.follower_count,
        created_at=member.created_at,
        profile_change=find_profile_change(member_id),
        counts=count_account_lists(member_id),
    )


def count_account_lists(member_id: uuid.UUID) -> dict[str, int]:
    lists: dict[str, Select[Any]] = {
        "posts": select_own_posts(member_id),
        "pending_posts": select_own_posts(member_id).where(Post.state == PostState.PENDING),
        "saved": select_saved_posts(member_id),
        "following": select(Follow).filter_by(follower_id=member_id),
        "blocked": select(Block).filter_by(blocker_id=member_id),
    }
    count_columns = [
        select(func.count()).select_from(statement.subquery()).scalar_subquery().label(name)
        for name, statement in lists.items()
    ]
    return dict(zip(lists, db.session.execute(select(*count_columns)).one(), strict=True))


def find_profile_change(member_id: uuid.UUID) -> ProfileChange | None:
    return db.session.scalar(
        select(ProfileChange)
        .filter_by(member_id=member_id)
        .execution_options(populate_existing=True)
    )


def update_profile(member_id: uuid.UUID, update: ProfileUpdate) -> None:
    """Merge `update` into the pending change. Removing the avatar needs no review."""
    member = lock_active_member(member_id)
    previous_change = find_profile_change(member_id)
    previous_values: tuple[str | None, uuid.UUID | None] = (None, None)
    if previous_change is not None and previous_change.state is ProfileChangeState.PENDING:
        previous_values = (previous_change.display_name, previous_change.avatar_key)
    pending_name, pending_avatar_key = previous_values

    if "display_name" in update:
        is_public_name = update["display_name"] == member.display_name
        pending_name = None if is_public_name else update["display_name"]
    if "avatar_key" in update:
        new_avatar_key = update["avatar_key"]
        if new_avatar_key is None:
            replace_avatar(member, None)
        if new_avatar_key != pending_avatar_key:
            set_image_state(pending_avatar_key, ImageState.DELETED)
            if new_avatar_key is not None:
                attach_upload(new_avatar_key, member_id)
        pending_avatar_key = new_avatar_key

    # A retried request changes nothing, so the change keeps its position in the queue.
    is_retry = any(previous_values) and (pending_name, pending_avatar_key) == previous_values
    if not is_retry:
        if previous_change is not None:
            db.session.delete(previous_change)
            db.session.flush()
        if pending_name or pending_avatar_key:
            db.session.add(
                ProfileChange(
                    member_id=member_id, display_name=pending_name, avatar_key=pending_avatar_key
                )
            )
    db.session.commit()
    enqueue_job(purge_deleted_images)


def replace_avatar(member: Member, avatar_key: uuid.UUID | None) -> None:
    """Make `avatar_key` the public avatar and delete the previous image."""
    set_image_state(member.avatar_key, ImageState.DELETED)
    set_image_state(avatar_key, ImageState.PUBLIC)
    member.avatar_key = avatar_key
