"""Reads posts. Each function applies the viewer's visibility rules."""

import uuid
from typing import Any

from sqlalchemy import ColumnElement, Select, and_, exists, or_, select
from sqlalchemy.orm import aliased, contains_eager, joinedload, undefer, with_expression

from peglight.common.errors import ApiError, ErrorCode
from peglight.common.pagination import Page, fetch_page, restrict_to_page
from peglight.extensions import db
from peglight.posts.models import FEED_ORDER, Post, PostCategory, PostKind, PostState
from peglight.posts.search import search_post_ids
from peglight.social.artists import build_artist_options, is_blocked_by
from peglight.social.models import Follow, Save

# An alias keeps the is_saved subquery independent of the join in select_saved_posts.
ViewerSave = aliased(Save)


def is_public_to(viewer_id: uuid.UUID | None) -> ColumnElement[bool]:
    return and_(Post.state == PostState.APPROVED, ~is_blocked_by(viewer_id, Post.author_id))


def is_owned_by(member_id: uuid.UUID | None) -> ColumnElement[bool]:
    return and_(Post.author_id == member_id, Post.state != PostState.DELETED)


def select_own_posts(member_id: uuid.UUID) -> Select[Post]:
    return select(Post).where(is_owned_by(member_id))


def select_saved_posts(member_id: uuid.UUID) -> Select[Post]:
    return select(Post).join(Save).where(Save.member_id == member_id, is_public_to(member_id))


def add_summary_fields(statement: Select[Post], viewer_id: uuid.UUID | None) -> Select[Post]:
    is_saved = exists().where(ViewerSave.member_id == viewer_id, ViewerSave.post_id == Post.id)
    return statement.join(Post.author).options(
        contains_eager(Post.author),
        joinedload(Post.image),
        with_expression(Post.is_saved, is_saved),
    )


def list_feed(
    viewer_id: uuid.UUID | None,
    *,
    kind: PostKind | None = None,
    category: PostCategory | None = None,
    search: str = "",
    following: bool = False,
    author_id: uuid.UUID | None = None,
    **page: Any,
) -> Page:
    statement = select(Post).where(is_public_to(viewer_id))
    if kind is not None:
        statement = statement.where(Post.kind == kind)
    if category is not None:
        statement = statement.where(Post.category == category)
    if author_id is not None:
        statement = statement.where(Post.author_id == author_id)
    if following:
        if viewer_id is None:
            raise ApiError(ErrorCode.UNAUTHENTICATED)
        followed_ids = select(Follow.artist_id).filter_by(follower_id=viewer_id)
        statement = statement.where(Post.author_id.in_(followed_ids))

    if search:
        post_ids = search_post_ids(statement, search.split(), **page)
        statement = select(Post).where(Post.id.in_(post_ids), is_public_to(viewer_id))
    elif following:
        # No index has this order, so the page is chosen from index entries before any join.
        page_ids = restrict_to_page(statement.with_only_columns(Post.id), FEED_ORDER, **page)
        statement = select(Post).where(Post.id.in_(page_ids))
    return fetch_page(add_summary_fields(statement, viewer_id), FEED_ORDER, **page)


def list_own_posts(member_id: uuid.UUID, **page: Any) -> Page:
    statement = add_summary_fields(select_own_posts(member_id), member_id)
    return fetch_page(statement, (Post.created_at, Post.id), **page)


def list_saved_posts(member_id: uuid.UUID, **page: Any) -> Page:
    statement = add_summary_fields(select_saved_posts(member_id), member_id)
    return fetch_page(statement, (Save.created_at, Save.post_id), **page)


def get_post_detail(post_id: uuid.UUID, viewer_id: uuid.UUID | None) -> Post:
    statement = select(Post).where(
        Post.id == post_id, or_(is_public_to(viewer_id), is_owned_by(viewer_id))
    )
    post = db.session.scalar(
        add_summary_fields(statement, viewer_id)
        .options(
            undefer(Post.pattern_data),
            contains_eager(Post.author).options(*build_artist_options(viewer_id)),
        )
        .execution_options(populate_existing=True)
    )
    if post is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return post
