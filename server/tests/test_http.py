import logging
import uuid
from unittest.mock import patch

import pytest

from peglight.common.logs import RedactingFormatter
from tests.support.clients import get_error


def test_health_is_ok(guest):
    assert guest.get("/health").json == {"status": "ok"}


@pytest.mark.parametrize(
    ("method", "path", "expected_error"),
    [
        ("GET", "/unknown", (404, "not_found")),
        ("GET", "/posts/not-a-uuid", (404, "not_found")),
        ("PATCH", "/posts", (405, "method_not_allowed")),
    ],
)
def test_routing_errors_have_the_error_shape(guest, method, path, expected_error):
    assert get_error(guest.send(method, path)) == expected_error


@pytest.mark.parametrize(
    "body",
    [b"{", b"\xff", b"[" * 100_000, b"9" * 5000],
    ids=["syntax", "encoding", "depth", "digits"],
)
def test_unparsable_json_is_400(guest, body):
    response = guest.send("POST", "/events", data=body, content_type="application/json")
    assert get_error(response) == (400, "malformed_request")


def test_oversized_json_is_413(guest):
    assert get_error(guest.post("/events", {"name": "x" * 2_000_000})) == (413, "payload_too_large")


def test_unexpected_exception_reveals_no_detail(guest):
    with patch("peglight.posts.queries.list_feed", side_effect=RuntimeError("detail")):
        response = guest.get("/posts")
    assert get_error(response) == (500, "internal_error")
    assert "detail" not in response.text


def test_event_stores_no_account_or_address(member, execute_sql):
    anonymous_id = uuid.uuid4()
    member.post("/events", {"anonymousId": str(anonymous_id), "name": "scan_saved"})
    (event,) = execute_sql("SELECT to_jsonb(usage_events) - 'id' - 'created_at' FROM usage_events")
    assert event == ({"anonymous_id": str(anonymous_id), "name": "scan_saved"},)


def test_event_name_cannot_be_free_text(guest):
    response = guest.post("/events", {"anonymousId": str(uuid.uuid4()), "name": "a@example.com"})
    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("page", ["terms", "privacy", "contact"])
def test_legal_page_shows_the_operators_details(app, guest, page):
    text = guest.get(f"/legal/{page}").text
    for name in ("OPERATOR_NAME", "OPERATOR_ADDRESS", "OPERATOR_EMAIL"):
        assert app.config[name] in text


@pytest.mark.parametrize("family", ["inter", "nunito"])
def test_fonts_are_served(guest, family):
    assert guest.get(f"/fonts/{family}.ttf").mimetype == "font/ttf"


def test_request_log_omits_the_query_string_and_address(guest, caplog):
    with caplog.at_level(logging.INFO, "peglight.requests"):
        guest.get("/moderation/confirm", token="secret")
    assert caplog.messages[0].startswith("GET '/moderation/confirm' 200 ")


@pytest.mark.parametrize(
    ("message", "expected_line"),
    [
        ("Authorization: Bearer abc", "Authorization: Bearer [redacted]"),
        ("/confirm?token=abc&x=1", "/confirm?token=[redacted]&x=1"),
        ("Invalid: eyJhbGciOi.eyJzdWIi.c2ln-_", "Invalid: [redacted]"),
    ],
)
def test_log_formatter_redacts_tokens(message, expected_line):
    assert RedactingFormatter().format(logging.makeLogRecord({"msg": message})) == expected_line
