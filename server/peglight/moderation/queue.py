"""The moderation queue: pending posts, pending profile changes and open reports."""

import hashlib
import uuid
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from typing import Any

from sqlalchemy import Select, func, select
from sqlalchemy.orm import joinedload

from peglight.accounts.models import Member, ProfileChange, ProfileChangeState
from peglight.common.models import get_current_time
from peglight.extensions import db
from peglight.moderation.models import ItemKind
from peglight.posts.models import Post, PostState
from peglight.reports.models import Report, ReportState

HIGHLIGHT_AGE = timedelta(hours=20)
MAX_VISIBLE_ITEMS = 100

QueueRow = Post | ProfileChange | Report

OPEN_ROWS: dict[ItemKind, Select[Any]] = {
    ItemKind.POST: select(Post).filter_by(state=PostState.PENDING).options(joinedload(Post.author)),
    ItemKind.PROFILE: select(ProfileChange)
    .filter_by(state=ProfileChangeState.PENDING)
    .options(joinedload(ProfileChange.member)),
    ItemKind.REPORT: select(Report)
    .filter_by(state=ReportState.OPEN)
    .options(
        joinedload(Report.reporter),
        joinedload(Report.reported_user),
        joinedload(Report.post).joinedload(Post.author),
    ),
}


class Urgency(StrEnum):
    NORMAL = "normal"
    HIGHLIGHTED = "highlighted"
    ESCALATED = "escalated"


@dataclass(frozen=True)
class QueueItem:
    kind: ItemKind
    row: QueueRow

    @property
    def post(self) -> Post | None:
        """The post under review or reported."""
        if isinstance(self.row, Report):
            return self.row.post
        return self.row if isinstance(self.row, Post) else None

    @property
    def member(self) -> Member:
        """The member whose content this is."""
        if isinstance(self.row, Post):
            return self.row.author
        if isinstance(self.row, ProfileChange):
            return self.row.member
        member = self.row.post.author if self.row.post else self.row.reported_user
        assert member is not None, "ck_reports_one_target guarantees a post or a member"
        return member

    def get_urgency(self, now: datetime) -> Urgency:
        if isinstance(self.row, Report) and now > self.row.due_at:
            return Urgency.ESCALATED
        return Urgency.HIGHLIGHTED if now - self.row.created_at > HIGHLIGHT_AGE else Urgency.NORMAL


@dataclass(frozen=True)
class QueueSummary:
    counts: dict[ItemKind, int]
    version: str
    """Changes when an item enters or leaves the queue, and every minute."""


def list_queue(kinds: list[ItemKind]) -> list[QueueItem]:
    """List the oldest items. Escalated reports come first, so a backlog cannot hide them."""
    items = [
        QueueItem(kind, row)
        for kind in kinds
        for row in db.session.scalars(
            OPEN_ROWS[kind]
            .order_by(OPEN_ROWS[kind].selected_columns.created_at)
            .limit(MAX_VISIBLE_ITEMS)
        )
    ]
    now = get_current_time()
    items.sort(key=lambda item: (item.get_urgency(now) != Urgency.ESCALATED, item.row.created_at))
    return items[:MAX_VISIBLE_ITEMS]


def summarize_queue() -> QueueSummary:
    counts: dict[ItemKind, int] = {}
    newest_times: list[datetime | None] = []
    for kind, statement in OPEN_ROWS.items():
        created_at = statement.subquery().c.created_at
        count, newest_time = db.session.execute(select(func.count(), func.max(created_at))).one()
        counts[kind] = count
        newest_times.append(newest_time)
    # The current minute is included because the page shows waiting times.
    state = f"{counts} {newest_times} {get_current_time():%F %R}"
    return QueueSummary(counts, hashlib.sha256(state.encode()).hexdigest())


def find_item(kind: ItemKind, rows: Select[Any], item_id: uuid.UUID) -> QueueItem | None:
    row = db.session.scalar(rows.filter_by(id=item_id).execution_options(populate_existing=True))
    return None if row is None else QueueItem(kind, row)
