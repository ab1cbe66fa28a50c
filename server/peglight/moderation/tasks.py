from datetime import timedelta

from celery import shared_task
from flask import render_template
from sqlalchemy import select

from peglight.common.error_handlers import OUTAGE_EXCEPTIONS
from peglight.common.models import get_current_time
from peglight.extensions import db, mail
from peglight.moderation.models import Moderator
from peglight.moderation.sign_in import build_public_url, create_sign_in_path, find_moderator
from peglight.reports.models import Report, ReportState

REMINDER_LEAD_TIME = timedelta(hours=4)


@shared_task(autoretry_for=OUTAGE_EXCEPTIONS, retry_backoff=10)
def send_sign_in_link(email: str) -> None:
    """Create the token here, so that it never passes through the broker."""
    moderator = find_moderator(email)
    if moderator is None:
        return
    url = build_public_url(create_sign_in_path(moderator))
    mail.send_message(
        subject="Sign in to Peglight moderation",
        recipients=[moderator.email],
        body=render_template("mail/sign_in_link.txt", url=url),
    )


@shared_task
def send_report_reminders() -> None:
    """Mail the moderators once per report. A failed send leaves the reports for the next run."""
    now = get_current_time()
    reports = db.session.scalars(
        select(Report)
        .filter_by(state=ReportState.OPEN, reminded_at=None)
        .where(Report.due_at <= now + REMINDER_LEAD_TIME)
        .order_by(Report.due_at)
    ).all()
    emails = db.session.scalars(select(Moderator.email).filter_by(is_active=True)).all()
    if not reports or not emails:
        return
    url = build_public_url("/moderation?kind=report")
    mail.send_message(
        subject=f"Peglight reports due soon: {len(reports)}",
        recipients=list(emails),
        body=render_template("mail/report_reminder.txt", reports=reports, url=url),
    )
    for report in reports:
        report.reminded_at = now
    db.session.commit()
