from smtplib import SMTPException
from unittest.mock import patch

import pytest

from peglight.accounts.tasks import delete_expired_sessions
from peglight.config import BEAT_INTERVALS
from peglight.media.tasks import expire_unattached_uploads, purge_deleted_images
from peglight.moderation.tasks import send_report_reminders


@pytest.fixture
def report_due_soon(member, author, moderator, execute_sql):
    report = member.file_report(reportedUserId=author.id).json
    execute_sql("UPDATE reports SET due_at = now() + interval '3 hours 59 minutes'")
    return report


def test_every_scheduled_task_is_registered(app):
    assert set(BEAT_INTERVALS) <= set(app.extensions["celery"].tasks)


def test_moderators_are_reminded_once(report_due_soon, outbox):
    send_report_reminders.apply()
    send_report_reminders.apply()
    assert [message.recipients for message in outbox] == [["moderator@example.com"]]


def test_new_report_sends_no_reminder(member, author, moderator, outbox):
    member.file_report(reportedUserId=author.id)
    send_report_reminders.apply()
    assert outbox == []


def test_resolved_report_sends_no_reminder(report_due_soon, moderator, outbox):
    moderator.decide_item("report", report_due_soon["id"], "dismiss")
    send_report_reminders.apply()
    assert outbox == []


def test_failed_reminder_is_sent_by_the_next_run(report_due_soon, outbox):
    with (
        patch("flask_mail.Connection.send", side_effect=SMTPException),
        pytest.raises(SMTPException),
    ):
        send_report_reminders.apply()
    send_report_reminders.apply()
    assert len(outbox) == 1


def test_only_old_unattached_uploads_are_removed(
    author, pending_post, execute_sql, list_media_files
):
    old_key = author.upload_image()
    execute_sql("UPDATE images SET created_at = now() - interval '25 hours'")
    author.upload_image()
    expected_files = [path for path in list_media_files() if old_key[:8] not in path.name]
    expire_unattached_uploads.apply()
    purge_deleted_images.apply()
    assert list_media_files() == expected_files


def test_image_is_404_while_its_file_deletion_fails(guest, author, approved_post):
    with patch("pathlib.Path.unlink", side_effect=PermissionError):
        assert author.delete(f"/posts/{approved_post['id']}").status_code == 204
    assert guest.get(approved_post["imageUrl"]).status_code == 404


def test_failed_file_deletion_is_retried(author, pending_post, list_media_files):
    with patch("pathlib.Path.unlink", side_effect=PermissionError):
        author.delete(f"/posts/{pending_post['id']}")
    assert len(list_media_files()) == 2
    purge_deleted_images.apply()
    assert list_media_files() == []


def test_only_expired_sessions_are_deleted(sign_in, execute_sql):
    sign_in()
    execute_sql("UPDATE member_sessions SET expires_at = now()")
    member = sign_in()
    delete_expired_sessions.apply()
    assert execute_sql("SELECT member_id::text FROM member_sessions") == [(member.id,)]
