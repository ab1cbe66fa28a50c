import pytest

from peglight.posts import search


@pytest.fixture(autouse=True, params=[0, 1000], ids=["index", "scan"])
def set_scanned_post_count(request, monkeypatch):
    monkeypatch.setattr(search, "SCANNED_POST_COUNT", request.param)


@pytest.mark.parametrize(
    ("title", "text"),
    [
        ("Ginger cat", "CAT"),
        ("Ginger cat", " cat  ginger "),
        ("Ginger cat", "ING"),
        ("Ginger cat", "\uff43\uff41\uff54"),
        ("橘猫", "猫"),
        ("100% beads", "%"),
        ("snake_case", "e_c"),
        ("Café", "cafe"),
        ("Cafe", "CAFE\u0301"),
        ("Mother's Day", "mother\u2019s"),
        ("Mother\u2019s Day", "mother's"),
        ("ΚΌΣΜΟΣ", "κοσμος"),
        ("🐱🐱🐱 trio", "🐱🐱"),
        ("I \u2764 beads", "\u2764\ufe0f"),
    ],
)
def test_text_matches_the_title(guest, author, publish_approved, title, text):
    post = publish_approved(author, title=title)
    assert guest.list_ids("/posts", search=text) == [post["id"]]


@pytest.mark.parametrize(
    ("title", "text"),
    [
        ("Ginger cat", "ginger dog"),
        ("Ginger cat", "%"),
        ("Ginger cat", "c_t"),
        ("Ginger cat", "\\"),
        ("Cart at sea", "cat"),
        ("橘猫", "猫橘"),
        ("がか", "かか"),
    ],
)
def test_text_does_not_match_the_title(guest, author, publish_approved, title, text):
    publish_approved(author, title=title)
    assert guest.list_ids("/posts", search=text) == []


@pytest.mark.parametrize("text", ["   ", "\u200b", "\u0301"])
def test_blank_text_lists_every_post(guest, approved_post, text):
    assert guest.list_ids("/posts", search=text) == [approved_post["id"]]


def test_nul_is_refused(guest):
    assert list(guest.get("/posts", search="a\0").json["fields"]) == ["search"]


def test_results_are_paginated(guest, author, publish_approved):
    posts = [publish_approved(author, title=title) for title in ["Cat", "Dog"] * 5]
    expected_ids = [post["id"] for post in reversed(posts) if post["title"] == "Cat"]
    assert guest.list_paged_ids("/posts", search="cat") == expected_ids


def test_results_respect_the_other_filters(member, author, sign_in, publish_approved):
    expected_post = publish_approved(author, category="food")
    publish_approved(author, category="pets")
    publish_approved(sign_in(), category="food")
    member.put(f"/follows/{author.id}")
    post_ids = member.list_ids("/posts", search="cat", category="food", following="true")
    assert post_ids == [expected_post["id"]]
