import re
import uuid

import pytest

from tests.support.clients import ModeratorBrowser, extract_token

EMAIL = "moderator@example.com"


@pytest.fixture
def browser(app):
    return ModeratorBrowser(app)


@pytest.fixture
def token(browser, run_command, outbox):
    run_command("moderators", "add", EMAIL)
    browser.submit_form("/moderation/sign-in", email=" Moderator@Example.com ")
    return extract_token(outbox[0].body)


def is_signed_in(browser):
    return browser.get("/moderation").request.path == "/moderation"


def test_link_signs_in(browser, token):
    browser.submit_form("/moderation/confirm", token=token)
    assert is_signed_in(browser)


def test_link_uses_the_configured_public_url(token, outbox):
    assert f"https://peglight.example/moderation/confirm?token={token}" in outbox[0].body


def test_link_works_once(app, browser, token):
    ModeratorBrowser(app).submit_form("/moderation/confirm", token=token)
    assert "already used" in browser.submit_form("/moderation/confirm", token=token).text
    assert not is_signed_in(browser)


def test_opening_the_link_does_not_consume_it(app, browser, token):
    ModeratorBrowser(app).get(f"/moderation/confirm?token={token}")
    browser.submit_form("/moderation/confirm", token=token)
    assert is_signed_in(browser)


def test_link_expires_after_15_minutes(browser, token, execute_sql):
    execute_sql("UPDATE sign_in_links SET expires_at = expires_at - interval '15 minutes'")
    browser.submit_form("/moderation/confirm", token=token)
    assert not is_signed_in(browser)


def test_database_does_not_hold_the_token(token, execute_sql):
    assert token not in str(execute_sql("SELECT * FROM sign_in_links"))


def test_unknown_address_gets_the_same_page_and_no_mail(browser, outbox):
    assert "Check your email" in browser.submit_form("/moderation/sign-in", email=EMAIL).text
    assert outbox == []


@pytest.mark.parametrize("email", ["", "name", "a@example.com\nBcc: b@example.com", "a\0@b.co"])
def test_invalid_address_is_explained(browser, email):
    assert "Enter an email address" in browser.submit_form("/moderation/sign-in", email=email).text


def test_link_requests_are_limited(browser):
    responses = [browser.submit_form("/moderation/sign-in", email=EMAIL) for _ in range(11)]
    assert responses[-1].status_code == 429


def test_sign_out_invalidates_a_copied_cookie(browser, moderator):
    browser.client.set_cookie("session", moderator.client.get_cookie("session").value)
    assert is_signed_in(browser)
    moderator.submit_form("/moderation/sign-out")
    assert not is_signed_in(browser)


def test_removed_moderator_loses_access(moderator, run_command):
    run_command("moderators", "remove", EMAIL)
    assert not is_signed_in(moderator)


def test_command_lists_active_moderators(run_command):
    for email in ("B@example.com", "a@example.com", "c@example.com", "b@example.com"):
        run_command("moderators", "add", email)
    run_command("moderators", "remove", "c@example.com")
    assert run_command("moderators", "list").output == "a@example.com\nb@example.com\n"


def test_command_refuses_an_invalid_address(run_command):
    assert "not an email address" in run_command("moderators", "add", "name").output


@pytest.mark.parametrize(
    "path",
    [
        "",
        "/updates",
        "/history",
        f"/images/{uuid.UUID(int=1)}/full",
        f"/patterns/{uuid.UUID(int=1)}",
    ],
)
def test_pages_redirect_guests_and_members_to_sign_in(guest, member, path):
    locations = [client.get(f"/moderation{path}").location for client in (guest, member)]
    assert locations == ["/moderation/sign-in"] * 2


def test_decision_needs_a_moderator(guest, browser, pending_post):
    browser.decide_item("post", pending_post["id"], "approve")
    assert guest.list_ids("/posts") == []


def test_every_form_needs_a_csrf_token(moderator, pending_post):
    paths = re.findall(r'action="([^"]+/[^"]+)"', moderator.get("/moderation").text)
    paths += ["/moderation/sign-in", "/moderation/confirm"]
    statuses = [moderator.client.post(path, data={"reason": "x"}).status_code for path in paths]
    assert statuses == [400] * 6
