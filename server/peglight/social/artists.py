"""Reads public profiles."""

import uuid
from typing import Any

from sqlalchemy import ColumnElement, exists, func, select
from sqlalchemy.orm import QueryableAttribute, aliased, with_expression

from peglight.accounts.models import Member
from peglight.common.errors import ApiError, ErrorCode
from peglight.common.pagination import Page, fetch_page
from peglight.extensions import db
from peglight.posts.models import Post, PostState
from peglight.social.models import Block, Follow

# Aliases keep the subqueries independent of the enclosing statement's posts and follows.
ArtistPost = aliased(Post)
ViewerFollow = aliased(Follow)


def is_blocked_by(
    viewer_id: uuid.UUID | None, member_id: QueryableAttribute[uuid.UUID]
) -> ColumnElement[bool]:
    return exists().where(Block.blocker_id == viewer_id, Block.blocked_id == member_id)


def build_artist_options(viewer_id: uuid.UUID | None) -> list[Any]:
    """Build the loader options for Member.is_following and Member.post_count."""
    is_following = exists().where(
        ViewerFollow.follower_id == viewer_id, ViewerFollow.artist_id == Member.id
    )
    post_count = select(func.count()).where(
        ArtistPost.author_id == Member.id, ArtistPost.state == PostState.APPROVED
    )
    return [
        with_expression(Member.is_following, is_following),
        with_expression(Member.post_count, post_count.scalar_subquery()),
    ]


def get_artist(artist_id: uuid.UUID, viewer_id: uuid.UUID | None) -> Member:
    artist = db.session.scalar(
        select(Member)
        .filter_by(id=artist_id, banned_at=None)
        .where(~is_blocked_by(viewer_id, Member.id))
        .options(*build_artist_options(viewer_id))
    )
    if artist is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return artist


def list_followed_artists(member_id: uuid.UUID, **page: Any) -> Page:
    statement = (
        select(Member)
        .join(Follow, Follow.artist_id == Member.id)
        .where(Follow.follower_id == member_id)
        .options(*build_artist_options(member_id))
    )
    return fetch_page(statement, (Follow.created_at, Follow.artist_id), **page)


def list_blocked_members(member_id: uuid.UUID, **page: Any) -> Page:
    statement = (
        select(Member)
        .join(Block, Block.blocked_id == Member.id)
        .where(Block.blocker_id == member_id)
    )
    return fetch_page(statement, (Block.created_at, Block.blocked_id), **page)
