"""Publishes and deletes posts."""

import uuid
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import ColumnElement, delete, func, select, update

from peglight.accounts.locks import lock_active_member
from peglight.common.errors import ApiError, ErrorCode
from peglight.common.jobs import enqueue_job
from peglight.common.models import get_current_time
from peglight.extensions import db
from peglight.media.models import ImageState
from peglight.media.service import attach_upload, set_image_state
from peglight.media.tasks import purge_deleted_images
from peglight.posts.models import PatternData, Post, PostCategory, PostKind, PostState
from peglight.reports.models import Report, ReportState
from peglight.social.models import Save

DAILY_POST_LIMIT = 20


@dataclass(frozen=True)
class PostDraft:
    idempotency_key: uuid.UUID
    kind: PostKind
    title: str
    image_key: uuid.UUID
    category: PostCategory | None = None
    pattern_data: PatternData | None = None


def publish_post(author_id: uuid.UUID, draft: PostDraft) -> uuid.UUID:
    """Create a pending post and return its id. A repeated idempotency_key returns the first id."""
    # The lock serializes the author's requests, which makes the two checks below exact.
    lock_active_member(author_id)
    existing_id = db.session.scalar(
        select(Post.id).filter_by(author_id=author_id, idempotency_key=draft.idempotency_key)
    )
    if existing_id is not None:
        return existing_id
    if count_recent_posts(author_id) >= DAILY_POST_LIMIT:
        raise ApiError(ErrorCode.DAILY_LIMIT_REACHED)

    attach_upload(draft.image_key, author_id)
    bead_total = None if draft.pattern_data is None else count_beads(draft.pattern_data)
    post = Post(author_id=author_id, bead_total=bead_total, **vars(draft))
    db.session.add(post)
    db.session.commit()
    return post.id


def count_beads(pattern_data: PatternData) -> int:
    return len(pattern_data["codes"]) - pattern_data["codes"].count(None)


def count_recent_posts(author_id: uuid.UUID) -> int:
    """Count the posts of the last 24 hours, deleted ones included."""
    window_start = get_current_time() - timedelta(hours=24)
    return db.session.scalars(
        select(func.count()).where(Post.author_id == author_id, Post.created_at > window_start)
    ).one()


def lock_posts(*conditions: ColumnElement[bool]) -> list[Post]:
    """Lock and reload the matching posts. See accounts.locks for the lock order."""
    return list(
        db.session.scalars(
            select(Post)
            .where(*conditions)
            .order_by(Post.id)
            .with_for_update(key_share=True)
            .execution_options(populate_existing=True)
        )
    )


def lock_post(post_id: uuid.UUID, *conditions: ColumnElement[bool]) -> Post:
    posts = lock_posts(Post.id == post_id, *conditions)
    if not posts:
        raise ApiError(ErrorCode.NOT_FOUND)
    return posts[0]


def delete_post(post_id: uuid.UUID, author_id: uuid.UUID) -> None:
    """Erase the content. The row remains, because it counts toward the daily limit."""
    lock_active_member(author_id)
    post = lock_post(post_id, Post.author_id == author_id)
    unpublish_post(post, PostState.DELETED)
    set_image_state(post.image_key, ImageState.DELETED)
    post.image_key = None
    post.pattern_data = None
    post.title = ""
    db.session.commit()
    enqueue_job(purge_deleted_images)


def unpublish_post(post: Post, state: PostState) -> None:
    """Move the locked `post` to a non-public `state`, drop its saves and close its reports."""
    post.state = state
    post.save_count = 0
    set_image_state(post.image_key, ImageState.PRIVATE)
    db.session.execute(delete(Save).filter_by(post_id=post.id))
    db.session.execute(
        update(Report)
        .filter_by(post_id=post.id, state=ReportState.OPEN)
        .values(state=ReportState.ACTIONED, resolved_at=get_current_time())
    )
