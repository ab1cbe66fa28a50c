import re

import pytest

from tests.support.clients import get_error


def get_public_profile(guest, member):
    return guest.get(f"/artists/{member.id}").json


def test_name_from_sign_in_is_not_public(guest, sign_in):
    member = sign_in(displayName="Ada")
    assert re.fullmatch(r"Crafter \d{4}", get_public_profile(guest, member)["displayName"])


def test_name_from_first_sign_in_is_submitted_for_review(sign_in):
    sign_in("same", displayName="Ada")
    change = sign_in("same", displayName="Other").get("/account").json["profileChange"]
    assert (change["displayName"], change["state"]) == ("Ada", "pending")


def test_blank_name_from_sign_in_is_ignored(sign_in):
    assert sign_in(displayName="\u3164").get("/account").json["profileChange"] is None


def test_pending_change_leaves_the_public_profile_unchanged(guest, member):
    expected_profile = get_public_profile(guest, member)
    member.update_account(displayName="Ada", avatarKey=member.upload_image())
    assert get_public_profile(guest, member) == expected_profile


def test_pending_avatar_is_readable_only_by_its_owner(guest, author, member):
    url = member.update_account(avatarKey=member.upload_image()).json["profileChange"]["avatarUrl"]
    assert [client.get(url).status_code for client in (member, author, guest)] == [200, 404, 404]


def test_approved_change_is_public(guest, member, moderator):
    member.update_account(displayName="Ada", avatarKey=member.upload_image())
    moderator.decide_profile_change("approve")
    profile = get_public_profile(guest, member)
    assert profile["displayName"] == "Ada"
    assert guest.get(profile["avatarUrl"]).status_code == 200


def test_rejected_change_shows_the_reason(member, moderator):
    member.update_account(displayName="Ada")
    moderator.decide_profile_change("reject")
    change = member.get("/account").json["profileChange"]
    assert (change["state"], change["rejectReason"]) == ("rejected", "Not bead art")


def test_rejected_avatar_is_deleted(member, moderator, list_media_files):
    member.update_account(avatarKey=member.upload_image())
    moderator.decide_profile_change("reject")
    assert list_media_files() == []


def test_rejected_name_is_not_resubmitted_with_a_new_avatar(member, moderator):
    member.update_account(displayName="Ada")
    moderator.decide_profile_change("reject")
    account = member.update_account(avatarKey=member.upload_image()).json
    assert account["profileChange"]["displayName"] is None


def test_name_edited_during_review_is_not_approved_unseen(guest, member, moderator):
    member.update_account(displayName="Reviewed")
    (reviewed_id,) = moderator.list_item_ids()
    member.update_account(displayName="Unreviewed")
    moderator.decide_item("profile", reviewed_id, "approve")
    assert get_public_profile(guest, member)["displayName"].startswith("Crafter")


def test_omitted_field_keeps_its_pending_value(member):
    member.update_account(avatarKey=member.upload_image())
    change = member.update_account(displayName="Ada").json["profileChange"]
    assert member.get(change["avatarUrl"]).status_code == 200


def test_retried_update_keeps_the_same_queue_item(member, moderator):
    body = {"displayName": "Ada", "avatarKey": member.upload_image()}
    member.update_account(**body)
    expected_ids = moderator.list_item_ids()
    assert member.update_account(**body).status_code == 200
    assert moderator.list_item_ids() == expected_ids


def test_public_name_withdraws_a_pending_name(member):
    public_name = member.update_account(displayName="Ada").json["displayName"]
    assert member.update_account(displayName=public_name).json["profileChange"] is None


def test_replaced_avatars_are_deleted(member, moderator, list_media_files):
    member.update_account(avatarKey=member.upload_image())
    moderator.decide_profile_change("approve")
    member.update_account(avatarKey=member.upload_image())
    final_key = member.upload_image()
    member.update_account(avatarKey=final_key)
    moderator.decide_profile_change("approve")
    assert {path.name[:32] for path in list_media_files()} == {final_key.replace("-", "")}


def test_avatar_removal_needs_no_review(guest, member, moderator):
    member.update_account(avatarKey=member.upload_image())
    moderator.decide_profile_change("approve")
    member.update_account(avatarKey=None)
    assert get_public_profile(guest, member)["avatarUrl"] is None


def test_another_members_upload_cannot_be_an_avatar(author, member):
    response = member.update_account(avatarKey=author.upload_image())
    assert get_error(response) == (409, "upload_unavailable")


@pytest.mark.parametrize("name", ["", "   ", "\u2800", "x" * 61])
def test_name_length_is_validated(member, name):
    assert list(member.update_account(displayName=name).json["fields"]) == ["displayName"]


def test_account_counts_each_list(member, author, sign_in, publish_approved, approved_post):
    publish_approved(member)
    member.publish_post()
    member.delete(f"/posts/{member.publish_post()['id']}")
    member.put(f"/saves/{approved_post['id']}")
    member.put(f"/follows/{author.id}")
    member.put(f"/blocks/{sign_in().id}")
    expected_counts = {"posts": 2, "pendingPosts": 1, "saved": 1, "following": 1, "blocked": 1}
    assert member.get("/account").json["counts"] == expected_counts
