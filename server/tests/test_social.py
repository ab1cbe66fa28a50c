import uuid

import pytest

from tests.support.clients import get_error


def test_repeated_save_counts_once(member, approved_post):
    statuses = [member.put(f"/saves/{approved_post['id']}").status_code for _ in range(2)]
    assert statuses == [204, 204]
    assert member.get(f"/posts/{approved_post['id']}").json["saveCount"] == 1


def test_repeated_unsave_counts_once(member, author, approved_post):
    path = f"/saves/{approved_post['id']}"
    author.put(path)
    member.put(path)
    assert [member.delete(path).status_code for _ in range(2)] == [204, 204]
    assert member.get(f"/posts/{approved_post['id']}").json["saveCount"] == 1


def test_is_saved_is_per_viewer(guest, member, author, approved_post):
    member.put(f"/saves/{approved_post['id']}")
    flags = [client.get("/posts").json["items"][0]["isSaved"] for client in (member, author, guest)]
    assert flags == [True, False, False]


def test_pending_post_cannot_be_saved(member, author, pending_post):
    statuses = [
        client.put(f"/saves/{pending_post['id']}").status_code for client in (member, author)
    ]
    assert statuses == [404, 404]


def test_repeated_follow_counts_once(member, author):
    assert [member.put(f"/follows/{author.id}").status_code for _ in range(2)] == [204, 204]
    assert author.get("/account").json["followerCount"] == 1


def test_repeated_unfollow_counts_once(member, author, sign_in):
    path = f"/follows/{author.id}"
    sign_in().put(path)
    member.put(path)
    assert [member.delete(path).status_code for _ in range(2)] == [204, 204]
    assert author.get("/account").json["followerCount"] == 1


def test_is_following_is_per_viewer(guest, member, author, approved_post):
    member.put(f"/follows/{author.id}")
    path = f"/posts/{approved_post['id']}"
    flags = [client.get(path).json["author"]["isFollowing"] for client in (member, author, guest)]
    assert flags == [True, False, False]


def test_artist_post_count_is_approved_posts_only(guest, author, approved_post, pending_post):
    assert guest.get(f"/artists/{author.id}").json["postCount"] == 1


def test_artist_posts_exclude_other_artists(guest, member, approved_post):
    assert guest.list_ids(f"/artists/{member.id}/posts") == []


@pytest.mark.parametrize("path", ["/saves", "/follows", "/blocks"])
def test_lists_are_private(member, author, sign_in, approved_post, path):
    member.put(f"/saves/{approved_post['id']}")
    member.put(f"/follows/{author.id}")
    member.put(f"/blocks/{sign_in().id}")
    assert (len(member.list_ids(path)), author.list_ids(path)) == (1, [])


@pytest.mark.parametrize("path", ["/follows", "/blocks"])
def test_member_cannot_target_themselves(member, path):
    assert get_error(member.put(f"{path}/{member.id}")) == (422, "own_content")


@pytest.mark.parametrize("path", ["/saves", "/follows", "/blocks"])
def test_adding_an_unknown_target_is_404(member, path):
    assert get_error(member.put(f"{path}/{uuid.uuid4()}")) == (404, "not_found")


@pytest.mark.parametrize("path", ["/saves", "/follows", "/blocks"])
def test_removing_an_unknown_target_succeeds(member, path):
    assert member.delete(f"{path}/{uuid.uuid4()}").status_code == 204


def test_block_removes_the_artist_from_the_feed_and_following(member, author, approved_post):
    """Acceptance check 9."""
    member.put(f"/follows/{author.id}")
    member.put(f"/blocks/{author.id}")
    assert (member.list_ids("/posts"), member.list_ids("/follows")) == ([], [])


def test_block_hides_the_profile_and_post_from_the_blocker_only(
    guest, member, author, approved_post
):
    member.put(f"/blocks/{author.id}")
    paths = [
        f"/artists/{author.id}",
        f"/artists/{author.id}/posts",
        f"/posts/{approved_post['id']}",
    ]
    assert [member.get(path).status_code for path in paths] == [404] * 3
    assert [guest.get(path).status_code for path in paths] == [200] * 3


def test_block_hides_saved_posts_until_unblocked(member, author, approved_post):
    member.put(f"/saves/{approved_post['id']}")
    member.put(f"/blocks/{author.id}")
    assert member.list_ids("/saves") == []
    member.delete(f"/blocks/{author.id}")
    assert member.list_ids("/saves") == [approved_post["id"]]


def test_block_removes_follows_in_both_directions(member, author):
    member.put(f"/follows/{author.id}")
    author.put(f"/follows/{member.id}")
    member.put(f"/blocks/{author.id}")
    assert [client.get("/account").json["followerCount"] for client in (member, author)] == [0, 0]


def test_block_prevents_follows_in_both_directions(member, author):
    member.put(f"/blocks/{author.id}")
    responses = [author.put(f"/follows/{member.id}"), member.put(f"/follows/{author.id}")]
    assert [get_error(response) for response in responses] == [(403, "follow_not_allowed")] * 2


def test_block_is_idempotent(member, author):
    assert [member.put(f"/blocks/{author.id}").status_code for _ in range(2)] == [204, 204]


def test_blocked_member_cannot_remove_the_block(member, author):
    member.put(f"/blocks/{author.id}")
    author.delete(f"/blocks/{member.id}")
    assert member.list_ids("/blocks") == [author.id]
