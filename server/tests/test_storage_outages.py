"""PostgreSQL or the media directory fails during a request."""

import errno
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, contextmanager
from unittest.mock import patch

import pytest
from sqlalchemy import text

from dev.database import execute_for_database
from peglight.moderation.tasks import send_sign_in_link
from peglight.posts.queries import get_post_detail
from tests.support.clients import build_post_body, encode_image, get_error
from tests.support.concurrency import wait_until

TERMINATE_WAITING_BACKEND = """
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
"""


@pytest.fixture
def stop_database(database_url):
    @contextmanager
    def stop():
        execute_for_database(database_url, "ALTER DATABASE {name} ALLOW_CONNECTIONS false")
        execute_for_database(
            database_url,
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '{name}'",
        )
        try:
            yield
        finally:
            execute_for_database(database_url, "ALTER DATABASE {name} ALLOW_CONNECTIONS true")

    return stop


@pytest.fixture
def interrupt_request(engine, execute_sql):
    def interrupt(table_name, send_request):
        """Terminate the request's connection when it is about to write to `table_name`."""
        with ThreadPoolExecutor() as executor, engine.begin() as connection:
            connection.execute(text(f"LOCK TABLE {table_name} IN SHARE MODE"))
            response = executor.submit(send_request)
            wait_until(lambda: execute_sql(TERMINATE_WAITING_BACKEND))
        return response.result()

    return interrupt


@pytest.mark.parametrize("path", ["/health", "/posts", "/account"])
def test_database_outage_is_503_and_keeps_the_session(member, stop_database, path):
    with stop_database():
        assert get_error(member.get(path)) == (503, "service_unavailable")
    assert member.get(path).status_code == 200


def test_moderation_screen_explains_a_database_outage(moderator, stop_database):
    with stop_database():
        assert "Peglight is unavailable" in moderator.get("/moderation").text


def test_connection_loss_after_the_last_statement_keeps_the_response(
    author, stop_database, monkeypatch
):
    """The request's read-only transaction is rolled back after the response is built."""
    with ExitStack() as outage:

        def get_post_and_stop_database(*arguments):
            post = get_post_detail(*arguments)
            outage.enter_context(stop_database())
            return post

        monkeypatch.setattr("peglight.posts.queries.get_post_detail", get_post_and_stop_database)
        assert author.send_post().status_code == 201


def test_sign_in_link_is_mailed_after_a_database_outage(
    app, moderator, outbox, stop_database, monkeypatch
):
    # An eager task runs its retry at once, unless its exceptions propagate.
    monkeypatch.setitem(app.extensions["celery"].conf, "task_eager_propagates", False)
    with ExitStack() as outage:
        outage.enter_context(stop_database())
        monkeypatch.setattr(send_sign_in_link, "on_retry", lambda *_: outage.close())
        moderator.submit_form("/moderation/sign-in", email="moderator@example.com")
    assert len(outbox) == 1


def test_interrupted_publish_can_be_retried(author, interrupt_request):
    body = build_post_body(author.upload_image())
    response = interrupt_request("posts", lambda: author.post("/posts", body))
    assert get_error(response) == (503, "service_unavailable")
    post = author.post("/posts", body).json
    assert author.list_ids("/account/posts") == [post["id"]]


def test_interrupted_account_deletion_changes_nothing(author, approved_post, interrupt_request):
    response = interrupt_request("images", lambda: author.delete("/account"))
    assert get_error(response) == (503, "service_unavailable")
    assert author.list_ids("/account/posts") == [approved_post["id"]]
    assert author.get(approved_post["imageUrl"]).status_code == 200


def test_interrupted_decision_leaves_the_item_queued(moderator, pending_post, interrupt_request):
    post_id = pending_post["id"]
    response = interrupt_request(
        "images", lambda: moderator.decide_item("post", post_id, "approve")
    )
    assert response.status_code == 503
    assert moderator.list_item_ids() == [post_id]


def test_full_disk_is_503(member):
    with patch("os.fsync", side_effect=OSError(errno.ENOSPC, "No space left on device")):
        assert get_error(member.send_upload(encode_image())) == (503, "service_unavailable")
