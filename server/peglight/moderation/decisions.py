"""Applies a moderator's decision to one item, exactly once."""

import uuid

from sqlalchemy import delete, select, update

from peglight.accounts.locks import lock_members
from peglight.accounts.models import (
    Member,
    MemberSession,
    ProfileChange,
    ProfileChangeState,
    generate_display_name,
)
from peglight.accounts.profiles import find_profile_change, replace_avatar
from peglight.common.jobs import enqueue_job
from peglight.common.models import get_current_time
from peglight.extensions import db
from peglight.live.events import emit_post_decided
from peglight.media.models import ImageState
from peglight.media.service import set_image_state
from peglight.media.tasks import purge_deleted_images
from peglight.moderation.models import Action, Decision, ItemKind, Moderator
from peglight.moderation.queue import OPEN_ROWS, QueueItem, find_item
from peglight.posts.models import Post, PostState
from peglight.posts.service import lock_post, lock_posts, unpublish_post
from peglight.reports.models import Report, ReportState
from peglight.social.cleanup import list_followed_ids, remove_member_relations

ALLOWED_ACTIONS = {
    ItemKind.POST: {Action.APPROVE, Action.REJECT, Action.REMOVE, Action.BAN},
    ItemKind.PROFILE: {Action.APPROVE, Action.REJECT, Action.BAN},
    ItemKind.REPORT: {Action.REMOVE, Action.DISMISS, Action.BAN},
}
ACTIONS_WITH_REASON = {Action.REJECT, Action.REMOVE, Action.BAN}


class ItemClosedError(Exception):
    """Another moderator decided the item, or its author changed or deleted it."""


def decide_item(
    moderator: Moderator, kind: ItemKind, item_id: uuid.UUID, action: Action, reason: str | None
) -> None:
    item = lock_item(kind, item_id, action)
    db.session.add(
        Decision(
            moderator_id=moderator.id,
            action=action,
            item_kind=kind,
            item_id=item_id,
            member_id=item.member.id,
            post_id=None if item.post is None else item.post.id,
            reason=reason,
        )
    )
    apply_action(item, action, reason)
    db.session.commit()

    if item.post is not None and action is not Action.DISMISS:
        emit_post_decided(item.post)
    if item.post is None or action is Action.BAN:
        enqueue_job(purge_deleted_images)


def lock_item(kind: ItemKind, item_id: uuid.UUID, action: Action) -> QueueItem:
    """Lock the item's member, which every writer of an item does, then check it is still open."""
    rows = OPEN_ROWS[kind]
    if (kind, action) == (ItemKind.POST, Action.REMOVE):
        rows = select(Post).filter_by(state=PostState.APPROVED)

    item = find_item(kind, rows, item_id)
    if item is not None:
        member_id = item.member.id
        lock_members(member_id, *(list_followed_ids(member_id) if action is Action.BAN else ()))
        item = find_item(kind, rows, item_id)
    if item is None:
        raise ItemClosedError
    return item


def apply_action(item: QueueItem, action: Action, reason: str | None) -> None:
    match action, item.row:
        case Action.BAN, _:
            ban_member(item.member, reason)
        case Action.APPROVE, Post() as post:
            post.state = PostState.APPROVED
            post.reviewed_at = get_current_time()
            set_image_state(post.image_key, ImageState.PUBLIC)
        case Action.APPROVE, ProfileChange() as change:
            approve_profile_change(change)
        case Action.REJECT, ProfileChange() as change:
            reject_profile_change(change, reason)
        case Action.DISMISS, Report() as report:
            report.state = ReportState.DISMISSED
            report.resolved_at = get_current_time()
        case ((Action.REJECT | Action.REMOVE), _) if item.post is not None:
            refuse_post(lock_post(item.post.id), reason)
        case Action.REMOVE, Report():
            reset_profile(item.member)
        case _:
            raise ValueError(f"Action {action} does not apply to item kind {item.kind}")


def refuse_post(post: Post, reason: str | None) -> None:
    """Reject a pending post, or remove an approved one."""
    unpublish_post(
        post, PostState.REJECTED if post.state is PostState.PENDING else PostState.REMOVED
    )
    post.reject_reason = reason
    post.reviewed_at = get_current_time()


def approve_profile_change(change: ProfileChange) -> None:
    if change.display_name is not None:
        change.member.display_name = change.display_name
    if change.avatar_key is not None:
        replace_avatar(change.member, change.avatar_key)
    db.session.delete(change)


def reject_profile_change(change: ProfileChange, reason: str | None) -> None:
    set_image_state(change.avatar_key, ImageState.DELETED)
    change.avatar_key = None
    change.state = ProfileChangeState.REJECTED
    change.reject_reason = reason


def reset_profile(member: Member) -> None:
    """Remove the public name and avatar, and close the reports about the member."""
    member.display_name = generate_display_name()
    replace_avatar(member, None)
    db.session.execute(
        update(Report)
        .filter_by(reported_user_id=member.id, state=ReportState.OPEN)
        .values(state=ReportState.ACTIONED, resolved_at=get_current_time())
    )


def ban_member(member: Member, reason: str | None) -> None:
    member.banned_at = get_current_time()
    remove_member_relations(member.id)
    live_states = (PostState.PENDING, PostState.APPROVED)
    for post in lock_posts(Post.author_id == member.id, Post.state.in_(live_states)):
        refuse_post(post, reason)
    if (change := find_profile_change(member.id)) is not None:
        reject_profile_change(change, reason)
    reset_profile(member)
    db.session.execute(delete(MemberSession).filter_by(member_id=member.id))
