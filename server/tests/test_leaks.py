"""Every GET operation in openapi.json is checked for content that the caller must not see."""

import json

import pytest

from scripts.write_openapi import OPENAPI_PATH

HIDDEN_TEXT = "Confidential"
GET_PATHS = [
    path for path, item in json.loads(OPENAPI_PATH.read_text())["paths"].items() if "get" in item
]
QUERIES = [{}, {"search": HIDDEN_TEXT}, {"following": "true"}]


def list_leaking_paths(client, post):
    ids = {
        "post_id": post["id"],
        "artist_id": post["author"]["id"],
        "image_key": post["imageUrl"].rpartition("/")[2],
    }
    markers = [text.encode() for text in (HIDDEN_TEXT, ids["post_id"], ids["image_key"])]
    return {
        path
        for path in GET_PATHS
        for response in (client.get(path.format(**ids), **query) for query in QUERIES)
        if response.mimetype == "image/jpeg" or any(marker in response.data for marker in markers)
    }


@pytest.fixture
def post(author, member):
    member.put(f"/follows/{author.id}")
    return author.publish_post(title=HIDDEN_TEXT)


@pytest.fixture
def saved_post(post, member, moderator):
    moderator.decide_item("post", post["id"], "approve")
    member.put(f"/saves/{post['id']}")
    return post


def test_check_detects_a_public_post(member, saved_post):
    assert {"/posts", "/saves", "/media/{image_key}"} <= list_leaking_paths(member, saved_post)


def test_pending_post_and_name_do_not_leak(guest, member, author, post):
    author.update_account(displayName=HIDDEN_TEXT)
    assert list_leaking_paths(guest, post) | list_leaking_paths(member, post) == set()


def test_rejected_post_and_name_do_not_leak(guest, member, author, moderator, post):
    author.update_account(displayName=HIDDEN_TEXT)
    moderator.decide_profile_change("reject")
    moderator.decide_item("post", post["id"], "reject", HIDDEN_TEXT)
    assert list_leaking_paths(guest, post) | list_leaking_paths(member, post) == set()


def test_removed_post_does_not_leak(guest, member, moderator, saved_post):
    moderator.decide_item("post", saved_post["id"], "remove", HIDDEN_TEXT)
    assert list_leaking_paths(guest, saved_post) | list_leaking_paths(member, saved_post) == set()


@pytest.mark.parametrize("path", ["/posts/{id}", "/account"])
def test_deleted_post_does_not_leak(member, author, saved_post, path):
    author.delete(path.format(**saved_post))
    assert list_leaking_paths(author, saved_post) | list_leaking_paths(member, saved_post) == set()


def test_banned_members_post_and_name_do_not_leak(member, author, moderator, saved_post):
    author.update_account(displayName=HIDDEN_TEXT)
    moderator.decide_profile_change("approve")
    moderator.decide_item("post", author.publish_post()["id"], "ban")
    assert list_leaking_paths(member, saved_post) == set()


def test_block_leaves_only_the_public_image_readable(member, author, saved_post):
    member.put(f"/blocks/{author.id}")
    expected_paths = {"/media/{image_key}", "/media/{image_key}/thumbnail"}
    assert list_leaking_paths(member, saved_post) == expected_paths
