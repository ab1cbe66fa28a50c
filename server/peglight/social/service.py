"""Saves, follows and blocks. Each function is idempotent, and changes counts under a row lock."""

import uuid

from sqlalchemy import delete, update

from peglight.accounts.locks import lock_active_member
from peglight.accounts.models import Member
from peglight.common.errors import ApiError, ErrorCode
from peglight.extensions import db
from peglight.posts.models import Post
from peglight.posts.queries import is_public_to
from peglight.posts.service import lock_post, lock_posts
from peglight.social.models import Block, Follow, Save


def save_post(member_id: uuid.UUID, post_id: uuid.UUID) -> None:
    lock_active_member(member_id)
    post = lock_post(post_id, is_public_to(member_id))
    if db.session.get(Save, (post_id, member_id)) is None:
        db.session.add(Save(post_id=post_id, member_id=member_id))
        post.save_count += 1
    db.session.commit()


def unsave_post(member_id: uuid.UUID, post_id: uuid.UUID) -> None:
    lock_active_member(member_id)
    posts = lock_posts(Post.id == post_id)
    save = db.session.get(Save, (post_id, member_id))
    if save is not None:
        db.session.delete(save)
        posts[0].save_count -= 1
    db.session.commit()


def follow_artist(follower_id: uuid.UUID, artist_id: uuid.UUID) -> None:
    artist = lock_target_member(follower_id, artist_id)
    if artist.banned_at is not None:
        raise ApiError(ErrorCode.NOT_FOUND)
    if is_blocking(follower_id, artist_id) or is_blocking(artist_id, follower_id):
        raise ApiError(ErrorCode.FOLLOW_NOT_ALLOWED)
    if db.session.get(Follow, (follower_id, artist_id)) is None:
        db.session.add(Follow(follower_id=follower_id, artist_id=artist_id))
        artist.follower_count += 1
    db.session.commit()


def unfollow_artist(follower_id: uuid.UUID, artist_id: uuid.UUID) -> None:
    lock_active_member(follower_id, artist_id)
    remove_follow(follower_id, artist_id)
    db.session.commit()


def block_member(blocker_id: uuid.UUID, blocked_id: uuid.UUID) -> None:
    lock_target_member(blocker_id, blocked_id)
    if not is_blocking(blocker_id, blocked_id):
        db.session.add(Block(blocker_id=blocker_id, blocked_id=blocked_id))
    remove_follow(blocker_id, blocked_id)
    remove_follow(blocked_id, blocker_id)
    db.session.commit()


def unblock_member(blocker_id: uuid.UUID, blocked_id: uuid.UUID) -> None:
    db.session.execute(delete(Block).filter_by(blocker_id=blocker_id, blocked_id=blocked_id))
    db.session.commit()


def lock_target_member(caller_id: uuid.UUID, target_id: uuid.UUID) -> Member:
    """Lock both members and return the target, who must exist and differ from the caller."""
    if caller_id == target_id:
        raise ApiError(ErrorCode.OWN_CONTENT)
    lock_active_member(caller_id, target_id)
    target = db.session.get(Member, target_id)
    if target is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return target


def is_blocking(blocker_id: uuid.UUID, blocked_id: uuid.UUID) -> bool:
    return db.session.get(Block, (blocker_id, blocked_id)) is not None


def remove_follow(follower_id: uuid.UUID, artist_id: uuid.UUID) -> None:
    follow = db.session.get(Follow, (follower_id, artist_id))
    if follow is not None:
        db.session.delete(follow)
        db.session.execute(
            update(Member).filter_by(id=artist_id).values(follower_count=Member.follower_count - 1)
        )
