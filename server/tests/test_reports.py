from datetime import datetime, timedelta

import pytest

from tests.support.clients import get_error


@pytest.fixture(params=["post", "artist"])
def target(request, author, approved_post):
    targets = {"post": {"postId": approved_post["id"]}, "artist": {"reportedUserId": author.id}}
    return targets[request.param]


def test_report_is_queued_and_due_after_24_hours(member, moderator, target):
    """Acceptance check 12."""
    report = member.file_report(**target).json
    expected_due_at = datetime.fromisoformat(report["createdAt"]) + timedelta(hours=24)
    assert datetime.fromisoformat(report["dueAt"]) == expected_due_at
    assert f"{expected_due_at:%b %d, %H:%M} UTC" in moderator.get("/moderation").text


def test_second_open_report_is_409(member, target):
    member.file_report(**target)
    assert get_error(member.file_report(**target)) == (409, "report_already_open")


def test_another_member_can_report_the_same_target(member, sign_in, target):
    member.file_report(**target)
    assert sign_in().file_report(**target).status_code == 201


def test_target_can_be_reported_again_after_dismissal(member, moderator, target):
    moderator.decide_item("report", member.file_report(**target).json["id"], "dismiss")
    assert member.file_report(**target).status_code == 201


def test_blocked_artist_can_be_reported(member, author, target):
    member.put(f"/blocks/{author.id}")
    assert member.file_report(**target).status_code == 201


def test_own_content_cannot_be_reported(author, target):
    assert get_error(author.file_report(**target)) == (422, "own_content")


def test_pending_post_cannot_be_reported(member, pending_post):
    assert get_error(member.file_report(postId=pending_post["id"])) == (404, "not_found")


def test_report_needs_exactly_one_target(member, author, approved_post):
    responses = [
        member.file_report(),
        member.file_report(postId=approved_post["id"], reportedUserId=author.id),
    ]
    assert [get_error(response) for response in responses] == [(422, "invalid_request")] * 2


@pytest.mark.parametrize(("note_length", "expected_status"), [(300, 201), (301, 422)])
def test_note_is_limited_to_300_characters(member, author, note_length, expected_status):
    response = member.file_report(reportedUserId=author.id, note="x" * note_length)
    assert response.status_code == expected_status


def test_deleting_the_post_closes_its_reports(member, author, approved_post, moderator):
    member.file_report(postId=approved_post["id"])
    author.delete(f"/posts/{approved_post['id']}")
    assert moderator.list_item_ids() == []
