"""Removes a deleted or banned member's saves and follows, and corrects other members' counts."""

import uuid

from sqlalchemy import delete, or_, select, update

from peglight.accounts.models import Member
from peglight.extensions import db
from peglight.posts.models import Post
from peglight.posts.service import lock_posts
from peglight.social.models import Follow, Save


def list_followed_ids(member_id: uuid.UUID) -> list[uuid.UUID]:
    return list(db.session.scalars(select(Follow.artist_id).filter_by(follower_id=member_id)))


def remove_member_relations(member_id: uuid.UUID) -> None:
    """The caller must have locked `member_id` together with list_followed_ids(member_id)."""
    followed_ids = select(Follow.artist_id).filter_by(follower_id=member_id)
    db.session.execute(
        update(Member)
        .where(Member.id.in_(followed_ids))
        .values(follower_count=Member.follower_count - 1)
    )
    db.session.execute(update(Member).filter_by(id=member_id).values(follower_count=0))
    db.session.execute(
        delete(Follow).where(or_(Follow.follower_id == member_id, Follow.artist_id == member_id))
    )

    saved_ids = select(Save.post_id).filter_by(member_id=member_id)
    own_ids = select(Post.id).filter_by(author_id=member_id)
    # The caller changes the member's own posts next, so both sets are locked in one ordered pass.
    lock_posts(Post.id.in_(saved_ids.union(own_ids)))
    db.session.execute(
        update(Post).where(Post.id.in_(saved_ids)).values(save_count=Post.save_count - 1)
    )
    db.session.execute(delete(Save).filter_by(member_id=member_id))
