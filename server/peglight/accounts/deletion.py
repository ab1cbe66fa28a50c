"""Account deletion."""

import uuid

from sqlalchemy import delete, select, update

from peglight.accounts.locks import lock_active_member
from peglight.accounts.models import Member, TokenRevocation
from peglight.accounts.tasks import revoke_provider_tokens
from peglight.common.jobs import enqueue_job
from peglight.extensions import db
from peglight.media.models import Image, ImageState
from peglight.media.tasks import purge_deleted_images
from peglight.social.cleanup import list_followed_ids, remove_member_relations


def delete_account(member_id: uuid.UUID) -> None:
    """Delete the member. Foreign keys cascade to the sessions, posts, blocks and profile change."""
    member = lock_active_member(member_id, *list_followed_ids(member_id))
    remove_member_relations(member_id)
    refresh_token = db.session.scalar(select(Member.refresh_token).filter_by(id=member_id))
    if refresh_token is not None:
        db.session.add(TokenRevocation(provider=member.provider, refresh_token=refresh_token))
    db.session.execute(delete(Member).filter_by(id=member_id))
    db.session.execute(update(Image).filter_by(owner_id=member_id).values(state=ImageState.DELETED))
    db.session.commit()
    enqueue_job(purge_deleted_images)
    enqueue_job(revoke_provider_tokens)
