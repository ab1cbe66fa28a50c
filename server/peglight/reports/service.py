import uuid
from datetime import timedelta

from sqlalchemy import select

from peglight.accounts.locks import lock_active_member
from peglight.common.errors import ApiError, ErrorCode
from peglight.common.models import get_current_time
from peglight.extensions import db
from peglight.posts.models import Post, PostState
from peglight.posts.service import lock_post
from peglight.reports.models import Report, ReportReason, ReportState
from peglight.social.service import lock_target_member

REPORT_DEADLINE = timedelta(hours=24)


def file_report(
    reporter_id: uuid.UUID,
    *,
    reason: ReportReason,
    note: str = "",
    post_id: uuid.UUID | None = None,
    reported_user_id: uuid.UUID | None = None,
) -> Report:
    """Report exactly one of `post_id` and `reported_user_id`, even if the reporter blocks them."""
    # Both branches lock the reporter, which makes the duplicate check exact.
    if reported_user_id is not None:
        if lock_target_member(reporter_id, reported_user_id).banned_at is not None:
            raise ApiError(ErrorCode.NOT_FOUND)
    elif post_id is not None:
        lock_active_member(reporter_id)
        if lock_post(post_id, Post.state == PostState.APPROVED).author_id == reporter_id:
            raise ApiError(ErrorCode.OWN_CONTENT)

    parties = {"reporter_id": reporter_id, "post_id": post_id, "reported_user_id": reported_user_id}
    if db.session.scalar(select(Report.id).filter_by(state=ReportState.OPEN, **parties)):
        raise ApiError(ErrorCode.REPORT_ALREADY_OPEN)

    now = get_current_time()
    report = Report(
        reason=reason, note=note, created_at=now, due_at=now + REPORT_DEADLINE, **parties
    )
    db.session.add(report)
    db.session.commit()
    return report
