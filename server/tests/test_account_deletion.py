from unittest.mock import patch

from peglight.accounts.tasks import revoke_provider_tokens
from peglight.media.storage import write_image_files
from tests.support.clients import encode_image, get_error
from tests.support.concurrency import run_in_parallel


def test_deletion_ends_every_session(sign_in):
    phone, tablet = sign_in("same"), sign_in("same")
    assert phone.delete("/account").status_code == 204
    assert get_error(tablet.get("/account")) == (401, "unauthenticated")


def test_deletion_removes_the_profile_and_posts(guest, author, approved_post):
    author.delete("/account")
    paths = [f"/artists/{author.id}", f"/posts/{approved_post['id']}", approved_post["imageUrl"]]
    assert [guest.get(path).status_code for path in paths] == [404, 404, 404]


def test_deletion_removes_every_media_file(author, approved_post, moderator, list_media_files):
    author.update_account(avatarKey=author.upload_image())
    moderator.decide_profile_change("approve")
    author.update_account(avatarKey=author.upload_image())
    author.upload_image()
    author.delete("/account")
    assert list_media_files() == []


def test_deletion_during_an_upload_leaves_no_file(author, list_media_files):
    def delete_account_and_write_files(key, contents):
        run_in_parallel([lambda: author.delete("/account")])
        write_image_files(key, contents)

    with patch("peglight.media.service.write_image_files", delete_account_and_write_files):
        author.send_upload(encode_image())
    assert list_media_files() == []


def test_deletion_corrects_other_members_counts(guest, author, member, sign_in, approved_post):
    for client in (member, sign_in()):
        client.put(f"/saves/{approved_post['id']}")
        client.put(f"/follows/{author.id}")
    member.delete("/account")
    post = guest.get(f"/posts/{approved_post['id']}").json
    assert (post["saveCount"], post["author"]["followerCount"]) == (1, 1)


def test_deletion_empties_other_members_lists(author, member, sign_in, approved_post):
    blocker = sign_in()
    member.put(f"/saves/{approved_post['id']}")
    member.put(f"/follows/{author.id}")
    blocker.put(f"/blocks/{author.id}")
    author.delete("/account")
    assert member.list_ids("/saves") + member.list_ids("/follows") == []
    assert blocker.list_ids("/blocks") == []


def test_deletion_keeps_the_members_reports_open(member, approved_post, moderator):
    report = member.file_report(postId=approved_post["id"]).json
    member.delete("/account")
    assert moderator.list_item_ids() == [report["id"]]


def test_sign_in_after_deletion_creates_a_new_account(sign_in):
    member = sign_in("same")
    member.delete("/account")
    assert sign_in("same").id != member.id


def test_deletion_revokes_the_apple_token(sign_in, provider):
    sign_in(provider="apple").delete("/account")
    assert provider.revoked_tokens == ["apple-refresh-token"]


def test_failed_revocation_is_retried_until_it_succeeds(sign_in, provider):
    member = sign_in(provider="apple")
    provider.is_available = False
    assert member.delete("/account").status_code == 204
    provider.is_available = True
    revoke_provider_tokens.apply()
    revoke_provider_tokens.apply()
    assert provider.revoked_tokens == ["apple-refresh-token"]
