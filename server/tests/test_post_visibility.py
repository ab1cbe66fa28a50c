import pytest

from tests.support.clients import get_error


@pytest.fixture(params=["pending", "rejected", "removed"])
def private_post(request, pending_post, moderator):
    actions = {"pending": [], "rejected": ["reject"], "removed": ["approve", "remove"]}
    for action in actions[request.param]:
        moderator.decide_item("post", pending_post["id"], action)
    return pending_post | {"state": request.param}


def get_statuses(client, post):
    paths = [f"/posts/{post['id']}", post["imageUrl"], post["thumbnailUrl"]]
    return {client.get(path).status_code for path in paths}


def test_post_enters_the_feed_only_after_approval(guest, pending_post, moderator):
    """Acceptance check 8."""
    assert guest.list_ids("/posts") == []
    moderator.decide_item("post", pending_post["id"], "approve")
    assert guest.list_ids("/posts") == [pending_post["id"]]


def test_approved_post_is_readable_by_everyone(guest, member, author, approved_post):
    assert [get_statuses(client, approved_post) for client in (guest, member, author)] == [
        {200}
    ] * 3


def test_private_post_is_readable_only_by_its_author(guest, member, author, private_post):
    statuses = [get_statuses(client, private_post) for client in (guest, member, author)]
    assert statuses == [{404}, {404}, {200}]


def test_private_post_is_in_no_public_list(author, private_post):
    assert author.list_ids("/posts") + author.list_ids(f"/artists/{author.id}/posts") == []


def test_own_posts_show_the_state(author, private_post):
    (post,) = author.get("/account/posts").json["items"]
    assert post["state"] == private_post["state"]


def test_own_posts_exclude_other_members_posts(member, approved_post):
    assert member.list_ids("/account/posts") == []


def test_private_image_is_not_cached(author, pending_post):
    assert author.get(pending_post["imageUrl"]).headers["Cache-Control"] == "no-store"


def test_public_image_loads_with_an_ended_session(member, approved_post):
    member.delete("/auth/session")
    assert member.get(approved_post["thumbnailUrl"]).status_code == 200


def test_deleted_post_leaves_the_feed_and_its_image_is_404(guest, author, approved_post):
    """Acceptance check 10."""
    author.delete(f"/posts/{approved_post['id']}")
    assert guest.list_ids("/posts") == []
    assert get_statuses(guest, approved_post) | get_statuses(author, approved_post) == {404}


def test_deletion_erases_the_content(author, approved_post, list_media_files, execute_sql):
    author.delete(f"/posts/{approved_post['id']}")
    assert list_media_files() == []
    assert execute_sql("SELECT title, pattern_data FROM posts") == [("", None)]


def test_deletion_removes_saves(author, member, approved_post, execute_sql):
    member.put(f"/saves/{approved_post['id']}")
    author.delete(f"/posts/{approved_post['id']}")
    assert execute_sql("SELECT * FROM saves") == []


def test_deletion_is_idempotent(author, approved_post):
    path = f"/posts/{approved_post['id']}"
    assert [author.delete(path).status_code for _ in range(2)] == [204, 204]


def test_another_member_cannot_delete_a_post(guest, member, approved_post):
    assert get_error(member.delete(f"/posts/{approved_post['id']}")) == (404, "not_found")
    assert guest.list_ids("/posts") == [approved_post["id"]]
