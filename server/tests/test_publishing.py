import pytest

from tests.support.clients import PATTERN_DATA, build_post_body, get_error

FINISHED_PIECE = {"kind": "finished", "category": None, "patternData": None}


def build_pattern(width, height, code="A1"):
    return {"width": width, "height": height, "codes": [code] * (width * height)}


INVALID_POSTS = {
    "blank title": ({"title": "  "}, "title"),
    "zero-width title": ({"title": "\u200b \u200d\ufeff"}, "title"),
    "Hangul filler title": ({"title": "\u3164"}, "title"),
    "title of combining marks": ({"title": "\u0301\ufe0f"}, "title"),
    "C1 control in title": ({"title": "a\x9bb"}, "title"),
    "long title": ({"title": "x" * 61}, "title"),
    "NUL in title": ({"title": "a\x00b"}, "title"),
    "lone surrogate in title": ({"title": "\ud83d"}, "title"),
    "pattern without category": ({"category": None}, "category"),
    "pattern without data": ({"patternData": None}, "patternData"),
    "finished piece with category": (FINISHED_PIECE | {"category": "pets"}, "category"),
    "finished piece with data": (FINISHED_PIECE | {"patternData": PATTERN_DATA}, "patternData"),
    "too narrow": ({"patternData": build_pattern(4, 5)}, "patternData.width"),
    "too tall": ({"patternData": build_pattern(5, 201)}, "patternData.height"),
    "unknown code": ({"patternData": build_pattern(5, 5, "Z99")}, "patternData.codes"),
    "non-string code": ({"patternData": build_pattern(5, 5, ["A1"])}, "patternData.codes"),
    "no beads": ({"patternData": build_pattern(5, 5, None)}, "patternData.codes"),
    "wrong cell count": ({"patternData": PATTERN_DATA | {"width": 6}}, "patternData.codes"),
}


@pytest.mark.parametrize(("overrides", "field"), INVALID_POSTS.values(), ids=INVALID_POSTS)
def test_invalid_post_names_the_field(author, overrides, field):
    response = author.send_post(**overrides)
    assert get_error(response) == (422, "invalid_request")
    assert list(response.json["fields"]) == [field]


def test_new_post_is_pending_whatever_the_client_sends(author):
    assert author.publish_post(state="approved")["state"] == "pending"


def test_server_computes_bead_total(author):
    assert author.publish_post(beadTotal=999)["beadTotal"] == 20


def test_finished_piece_has_no_pattern_fields(author):
    post = author.publish_post(**FINISHED_PIECE)
    assert (post["category"], post["patternData"], post["beadTotal"]) == (None, None, None)


def test_largest_pattern_is_returned_exactly(author):
    pattern = build_pattern(200, 200)
    pattern["codes"][1234:1236] = [None, "ZG8"]
    post = author.publish_post(patternData=pattern)
    assert author.get(f"/posts/{post['id']}").json["patternData"] == pattern


@pytest.mark.parametrize(
    ("title", "expected_title"),
    [(" Two \n words ", "Two words"), ("Cafe\u0301", "Café"), ("🐱" * 60, "🐱" * 60)],
)
def test_title_is_normalized(author, title, expected_title):
    assert author.publish_post(title=title)["title"] == expected_title


@pytest.mark.parametrize("title", ["👩\u200d👩\u200d👧", "\u2764\ufe0f", "मोती", "خرز", "50% off_"])
def test_title_is_stored_as_typed(author, title):
    assert author.publish_post(title=title)["title"] == title


def test_another_members_upload_cannot_be_attached(author, member):
    response = author.post("/posts", build_post_body(member.upload_image()))
    assert get_error(response) == (409, "upload_unavailable")


def test_upload_can_be_attached_once(author):
    image_key = author.upload_image()
    author.post("/posts", build_post_body(image_key))
    response = author.post("/posts", build_post_body(image_key))
    assert get_error(response) == (409, "upload_unavailable")


def test_retry_returns_the_first_post(author):
    body = build_post_body(author.upload_image())
    first_post = author.post("/posts", body).json
    assert author.post("/posts", body).json == first_post


def test_idempotency_key_is_scoped_to_the_author(author, member):
    body = build_post_body(author.upload_image())
    first_post = author.post("/posts", body).json
    assert member.publish_post(idempotencyKey=body["idempotencyKey"])["id"] != first_post["id"]


def test_deleted_posts_count_toward_the_daily_limit(author):
    for _ in range(20):
        author.delete(f"/posts/{author.publish_post()['id']}")
    assert get_error(author.send_post()) == (429, "daily_limit_reached")


def test_retry_of_the_twentieth_post_succeeds(author):
    bodies = [build_post_body(author.upload_image()) for _ in range(20)]
    for body in bodies:
        author.post("/posts", body)
    assert author.post("/posts", bodies[-1]).status_code == 201


def test_daily_limit_covers_the_last_24_hours(author, execute_sql):
    for _ in range(20):
        author.publish_post()
    execute_sql("UPDATE posts SET created_at = now() - interval '24 hours 1 minute'")
    assert author.send_post().status_code == 201


def test_publish_flood_is_limited_per_member(author, member):
    responses = [author.post("/posts", {}) for _ in range(101)]
    assert get_error(responses[-1]) == (429, "rate_limited")
    assert member.send_post().status_code == 201
