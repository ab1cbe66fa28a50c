import pytest

from tests.support.clients import get_error
from tests.support.provider import build_sign_in_request


def get_post(client, post):
    return client.get(f"/posts/{post['id']}").json


@pytest.fixture
def report_id(member, approved_post):
    return member.file_report(postId=approved_post["id"]).json["id"]


def test_rejection_gives_the_author_the_reason(author, moderator, pending_post):
    moderator.decide_item("post", pending_post["id"], "reject", "Too blurry")
    post = get_post(author, pending_post)
    assert (post["state"], post["rejectReason"]) == ("rejected", "Too blurry")


@pytest.mark.parametrize("reason", ["", "  ", "x" * 301])
def test_rejection_needs_a_valid_reason(author, moderator, pending_post, reason):
    page = moderator.decide_item("post", pending_post["id"], "reject", reason)
    assert "Give a reason" in page.text
    assert get_post(author, pending_post)["state"] == "pending"


def test_second_decision_changes_nothing(author, moderator, approved_post):
    page = moderator.decide_item("post", approved_post["id"], "reject")
    assert "already decided" in page.text
    assert get_post(author, approved_post)["state"] == "approved"


def test_deleted_post_cannot_be_approved(guest, author, moderator, pending_post):
    author.delete(f"/posts/{pending_post['id']}")
    assert "Nothing changed" in moderator.decide_item("post", pending_post["id"], "approve").text
    assert guest.list_ids("/posts") == []


def test_action_of_another_item_kind_is_404(moderator, report_id):
    assert moderator.decide_item("report", report_id, "approve").status_code == 404


def test_dismissal_keeps_the_post_public(guest, moderator, approved_post, report_id):
    moderator.decide_item("report", report_id, "dismiss")
    assert (guest.list_ids("/posts"), moderator.list_item_ids()) == ([approved_post["id"]], [])


def test_removal_unpublishes_the_post(author, member, moderator, approved_post, report_id):
    member.put(f"/saves/{approved_post['id']}")
    moderator.decide_item("report", report_id, "remove")
    post = get_post(author, approved_post)
    assert (post["state"], post["saveCount"]) == ("removed", 0)


def test_removal_closes_every_report_on_the_post(
    sign_in, moderator, approved_post, report_id, execute_sql
):
    sign_in().file_report(postId=approved_post["id"])
    moderator.decide_item("report", report_id, "remove")
    assert (
        execute_sql("SELECT state, resolved_at IS NULL FROM reports") == [("actioned", False)] * 2
    )


def test_removal_of_a_reported_profile_resets_name_and_avatar(guest, author, member, moderator):
    author.update_account(displayName="Rude", avatarKey=author.upload_image())
    moderator.decide_profile_change("approve")
    moderator.decide_item(
        "report", member.file_report(reportedUserId=author.id).json["id"], "remove"
    )
    profile = guest.get(f"/artists/{author.id}").json
    assert (profile["displayName"][:7], profile["avatarUrl"]) == ("Crafter", None)


def test_ban_ends_the_members_sessions(author, moderator, report_id):
    moderator.decide_item("report", report_id, "ban")
    assert get_error(author.get("/account")) == (401, "unauthenticated")


def test_banned_member_cannot_sign_in(guest, moderator, pending_post):
    moderator.decide_item("post", pending_post["id"], "ban")
    response = guest.post("/auth/session", build_sign_in_request("oidc", sub="author"))
    assert get_error(response) == (403, "account_banned")


def test_ban_hides_the_members_content(guest, author, moderator, approved_post, report_id):
    moderator.decide_item("report", report_id, "ban")
    paths = [f"/artists/{author.id}", f"/posts/{approved_post['id']}", approved_post["imageUrl"]]
    assert [guest.get(path).status_code for path in paths] == [404] * 3


def test_ban_closes_the_members_queue_items(author, member, moderator, pending_post, report_id):
    author.update_account(displayName="Rude")
    member.file_report(reportedUserId=author.id)
    moderator.decide_profile_change("ban")
    assert moderator.list_item_ids() == []


def test_ban_removes_the_members_follows_and_saves(
    author, member, moderator, pending_post, publish_approved
):
    post = publish_approved(member)
    author.put(f"/saves/{post['id']}")
    author.put(f"/follows/{member.id}")
    member.put(f"/follows/{author.id}")
    moderator.decide_item("post", pending_post["id"], "ban")
    post = get_post(member, post)
    assert (post["saveCount"], post["author"]["followerCount"]) == (0, 0)
    assert member.list_ids("/follows") == []


def test_banned_member_cannot_be_followed_or_reported(author, member, moderator, pending_post):
    moderator.decide_item("post", pending_post["id"], "ban")
    responses = [member.put(f"/follows/{author.id}"), member.file_report(reportedUserId=author.id)]
    assert [response.status_code for response in responses] == [404, 404]


def test_unban_command_restores_sign_in(author, sign_in, moderator, pending_post, run_command):
    moderator.decide_item("post", pending_post["id"], "ban")
    run_command("members", "unban", author.id)
    assert sign_in("author").id == author.id
