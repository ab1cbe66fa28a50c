import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import event

from peglight.common.pagination import EPOCH, Cursor, decode_cursor, encode_cursor
from tests.support.clients import get_error


@pytest.fixture
def post_ids(author, publish_approved):
    """Five approved posts, in feed order."""
    return [publish_approved(author)["id"] for _ in range(5)][::-1]


def test_feed_is_ordered_by_approval_time(guest, author, moderator):
    older_post, newer_post = author.publish_post(), author.publish_post()
    for post in (newer_post, older_post):
        moderator.decide_item("post", post["id"], "approve")
    assert guest.list_ids("/posts") == [older_post["id"], newer_post["id"]]


def test_pages_cover_posts_with_equal_timestamps(guest, post_ids, execute_sql):
    execute_sql("UPDATE posts SET reviewed_at = now()")
    assert guest.list_paged_ids("/posts") == sorted(post_ids, reverse=True)


def test_next_page_is_stable_under_inserts_and_deletes(guest, author, post_ids, publish_approved):
    cursor = guest.get("/posts", limit=2).json["nextCursor"]
    publish_approved(author)
    author.delete(f"/posts/{post_ids[1]}")
    assert guest.list_ids("/posts", cursor=cursor) == post_ids[2:]


def test_full_last_page_has_no_cursor(guest, post_ids):
    assert guest.get("/posts", limit=5).json["nextCursor"] is None


@pytest.mark.parametrize("path", ["/account/posts", "/artists/{id}/posts"])
def test_author_lists_are_paginated(author, post_ids, path):
    assert author.list_paged_ids(path.format(id=author.id)) == post_ids


def test_saves_are_paginated_by_save_time(member, post_ids):
    for post_id in post_ids:
        member.put(f"/saves/{post_id}")
    assert member.list_paged_ids("/saves") == post_ids[::-1]


@pytest.mark.parametrize("path", ["/follows", "/blocks"])
def test_member_lists_are_paginated(member, sign_in, path):
    member_ids = [sign_in().id for _ in range(3)]
    for member_id in member_ids:
        member.put(f"{path}/{member_id}")
    assert member.list_paged_ids(path) == member_ids[::-1]


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ({"kind": "finished"}, ["Cat magnet"]),
        ({"kind": "pattern"}, ["Burger", "Ginger cat"]),
        ({"category": "pets"}, ["Ginger cat"]),
        ({"kind": "pattern", "category": "", "cursor": ""}, ["Burger", "Ginger cat"]),
    ],
)
def test_feed_filters(guest, author, publish_approved, query, expected_titles):
    publish_approved(author, title="Ginger cat")
    publish_approved(author, title="Burger", category="food")
    publish_approved(author, title="Cat magnet", kind="finished", category=None, patternData=None)
    assert [post["title"] for post in guest.get("/posts", **query).json["items"]] == expected_titles


def test_following_feed_has_only_followed_artists(
    member, author, sign_in, approved_post, publish_approved
):
    publish_approved(sign_in())
    member.put(f"/follows/{author.id}")
    assert member.list_ids("/posts", following="true") == [approved_post["id"]]


def test_following_feed_is_paginated(member, author, post_ids):
    member.put(f"/follows/{author.id}")
    assert member.list_paged_ids("/posts", following="true") == post_ids


def test_following_feed_needs_a_member(guest):
    assert get_error(guest.get("/posts", following="true")) == (401, "unauthenticated")


@pytest.mark.parametrize(
    "query", [{"cursor": "x"}, {"cursor": f"{'9' * 30}-{'0' * 32}"}, {"limit": 51}, {"kind": "x"}]
)
def test_invalid_query_names_the_parameter(guest, query):
    assert list(guest.get("/posts", **query).json["fields"]) == list(query)


@pytest.mark.parametrize(
    "path", ["/posts", "/saves", "/follows", "/account/posts", "/artists/{id}/posts"]
)
def test_page_takes_at_most_three_statements(member, sign_in, publish_approved, engine, path):
    for artist in (sign_in(), sign_in(), sign_in()):
        publish_approved(member)
        member.put(f"/saves/{publish_approved(artist)['id']}")
        member.put(f"/follows/{artist.id}")
    statements = []

    def record_statement(statement, **_):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    item_ids = member.list_ids(path.format(id=member.id))
    event.remove(engine, "before_cursor_execute", record_statement)
    assert len(item_ids) >= 3
    assert len(statements) <= 3


@given(st.timedeltas(min_value=EPOCH - EPOCH, max_value=EPOCH.replace(2999) - EPOCH), st.uuids())
def test_cursor_round_trips(offset, row_id):
    cursor = Cursor(EPOCH + offset, row_id)
    assert decode_cursor(encode_cursor(cursor)) == cursor
