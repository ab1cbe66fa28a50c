import html
import re
from datetime import UTC, datetime, timedelta
from io import BytesIO

import pytest
from PIL import Image

from peglight.moderation import queue


def list_urgencies(moderator):
    return re.findall(r'data-urgency="(\w+)"', moderator.get("/moderation").text)


def get_updates_url(moderator):
    return html.unescape(re.search(r'updates-url="([^"]+)"', moderator.get("/moderation").text)[1])


@pytest.fixture
def frozen_time(monkeypatch):
    now = datetime.now(UTC)
    monkeypatch.setattr(queue, "get_current_time", lambda: now)
    return now


def test_queue_mixes_all_kinds_oldest_first(member, author, moderator):
    report_id = member.file_report(reportedUserId=author.id).json["id"]
    member.update_account(displayName="Ada")
    post_id = author.publish_post()["id"]
    assert moderator.list_item_ids() == [report_id, *moderator.list_item_ids("profile"), post_id]


@pytest.mark.parametrize(
    ("age", "expected_urgency"),
    [("19:59:00", "normal"), ("20:01:00", "highlighted"), ("30:00:00", "highlighted")],
)
def test_post_is_highlighted_after_20_hours(
    moderator, pending_post, execute_sql, age, expected_urgency
):
    execute_sql("UPDATE posts SET created_at = now() - CAST(:age AS interval)", age=age)
    assert list_urgencies(moderator) == [expected_urgency]


def test_overdue_report_is_escalated_above_older_items(
    member, author, moderator, pending_post, execute_sql
):
    member.file_report(reportedUserId=author.id)
    execute_sql("UPDATE posts SET created_at = now() - interval '3 days'")
    execute_sql("UPDATE reports SET due_at = now() - interval '1 minute'")
    assert list_urgencies(moderator) == ["escalated", "highlighted"]


def test_long_queue_shows_the_oldest_items_and_the_total(author, moderator, monkeypatch):
    monkeypatch.setattr(queue, "MAX_VISIBLE_ITEMS", 2)
    post_ids = [author.publish_post()["id"] for _ in range(3)]
    assert moderator.list_item_ids() == post_ids[:2]
    assert "3 waiting" in moderator.get("/moderation").text


def test_unchanged_queue_has_no_update(moderator, pending_post, frozen_time):
    assert moderator.get(get_updates_url(moderator)).status_code == 204


def test_update_has_a_new_report(member, author, moderator, frozen_time):
    url = get_updates_url(moderator)
    report = member.file_report(reportedUserId=author.id).json
    assert report["id"] in moderator.get(url).text


def test_update_has_an_item_that_replaced_another(member, moderator, frozen_time):
    member.update_account(displayName="Ada")
    url = get_updates_url(moderator)
    member.update_account(displayName="Grace")
    assert "Grace" in moderator.get(url).text


def test_update_omits_a_deleted_post(author, moderator, pending_post, frozen_time):
    url = get_updates_url(moderator)
    author.delete(f"/posts/{pending_post['id']}")
    assert "Nothing is waiting" in moderator.get(url).text


def test_waiting_times_are_updated_every_minute(moderator, pending_post, frozen_time, monkeypatch):
    url = get_updates_url(moderator)
    monkeypatch.setattr(queue, "get_current_time", lambda: frozen_time + timedelta(minutes=1))
    assert "Waiting" in moderator.get(url).text


def test_moderator_can_load_the_pending_image_and_pattern(moderator, pending_post):
    urls = re.findall(r'class="art" src="([^"]+)"', moderator.get("/moderation").text)
    assert [moderator.get(url).mimetype for url in urls] == ["image/jpeg", "image/png"]


def test_pattern_is_drawn_from_pattern_data(author, moderator):
    codes = [None] * 50
    codes[12] = "A4"
    post = author.publish_post(patternData={"width": 10, "height": 5, "codes": codes})
    image = Image.open(BytesIO(moderator.get(f"/moderation/patterns/{post['id']}").data))
    assert image.size == (1200, 700)
    assert image.getpixel((325, 250)) == (0xFB, 0xED, 0x56)  # Row 1, column 2.
    assert image.getpixel((425, 250)) == (0xF5, 0xF0, 0xE8)


def test_members_text_stays_text(author, member, moderator, publish_approved):
    markup = '"><b>bold</b>'
    author.update_account(displayName=markup)
    moderator.decide_profile_change("approve")
    member.update_account(displayName=markup)
    member.file_report(postId=publish_approved(author, title=markup)["id"], note=markup)
    moderator.decide_item("post", author.publish_post()["id"], "reject", markup)
    pages = moderator.get("/moderation").text + moderator.get("/moderation/history").text
    assert "&lt;b&gt;bold" in pages
    assert "<b>" not in pages


def test_history_shows_who_decided_what_and_when(moderator, pending_post, execute_sql):
    moderator.decide_item("post", pending_post["id"], "reject", "Too blurry")
    execute_sql("UPDATE decisions SET created_at = '2027-01-02 03:04+00'")
    history = moderator.get("/moderation/history").text.partition("<ol")[2]
    for expected_text in ("Ginger cat", "Too blurry", "moderator@example.com", "Jan 02, 03:04 UTC"):
        assert expected_text in history


@pytest.mark.parametrize("path", ["/posts/{id}", "/account"])
def test_history_does_not_keep_deleted_content(author, approved_post, moderator, path):
    author.delete(path.format(id=approved_post["id"]))
    history = moderator.get("/moderation/history").text
    assert "Approved" in history
    assert "Ginger cat" not in history
