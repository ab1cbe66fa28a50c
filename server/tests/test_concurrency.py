from collections import Counter
from functools import partial
from random import Random

from tests.support.clients import build_post_body
from tests.support.concurrency import run_in_parallel
from tests.support.provider import build_sign_in_request

MISCOUNTED_ROWS = """
    SELECT id FROM posts WHERE save_count <> (SELECT count(*) FROM saves WHERE post_id = id)
    UNION SELECT id FROM members
    WHERE follower_count <> (SELECT count(*) FROM follows WHERE artist_id = id)
"""


def count_statuses(requests):
    return Counter(response.status_code for response in run_in_parallel(requests))


def test_parallel_publishes_stop_at_exactly_20(author):
    bodies = [build_post_body(author.upload_image()) for _ in range(40)]
    assert count_statuses([partial(author.post, "/posts", body) for body in bodies]) == {
        201: 20,
        429: 20,
    }


def test_parallel_retries_create_one_post(author):
    body = build_post_body(author.upload_image())
    assert count_statuses([partial(author.post, "/posts", body)] * 10) == {201: 10}
    assert len(author.list_ids("/account/posts")) == 1


def test_parallel_reports_open_one_report(member, approved_post):
    requests = [partial(member.file_report, postId=approved_post["id"])] * 10
    assert count_statuses(requests) == {201: 1, 409: 9}


def test_parallel_first_sign_ins_create_one_account(guest):
    body = build_sign_in_request("oidc") | {"displayName": "Ada"}
    responses = run_in_parallel([partial(guest.post, "/auth/session", body)] * 10)
    assert len({response.json["account"]["id"] for response in responses}) == 1


def test_parallel_saves_and_follows_count_each_member_once(guest, sign_in, author, approved_post):
    members = [sign_in() for _ in range(8)]
    paths = [f"/saves/{approved_post['id']}", f"/follows/{author.id}"] * 2
    assert count_statuses([partial(m.put, path) for m in members for path in paths]) == {204: 32}
    post = guest.get(f"/posts/{approved_post['id']}").json
    assert (post["saveCount"], post["author"]["followerCount"]) == (8, 8)


def test_counts_hold_when_members_interact_and_delete_accounts(
    sign_in, publish_approved, execute_sql
):
    members = [sign_in() for _ in range(6)]
    paths = [f"/saves/{publish_approved(member)['id']}" for member in members]
    paths += [f"/follows/{member.id}" for member in members]
    for member in members:
        for path in paths[::2]:
            member.put(path)
    paths += [f"/blocks/{member.id}" for member in members[:2]]
    random = Random(1)
    requests = [
        partial(random.choice(members).send, random.choice(["PUT", "DELETE"]), random.choice(paths))
        for _ in range(60)
    ]
    requests += [partial(member.delete, "/account") for member in members[2:5]]
    random.shuffle(requests)
    assert max(count_statuses(requests)) < 500
    assert execute_sql(MISCOUNTED_ROWS) == []


def test_two_moderators_cannot_both_decide_an_item(author, sign_in_moderator, execute_sql):
    first, second = sign_in_moderator("a@example.com"), sign_in_moderator("b@example.com")
    for _ in range(5):
        post_id = author.publish_post()["id"]
        run_in_parallel(
            [
                partial(first.decide_item, "post", post_id, "approve"),
                partial(second.decide_item, "post", post_id, "reject"),
            ]
        )
    assert execute_sql("SELECT count(*), count(DISTINCT item_id) FROM decisions") == [(5, 5)]


def test_deletion_wins_against_a_parallel_approval(author, moderator, execute_sql):
    for _ in range(5):
        post_id = author.publish_post()["id"]
        run_in_parallel(
            [
                partial(moderator.decide_item, "post", post_id, "approve"),
                partial(author.delete, f"/posts/{post_id}"),
            ]
        )
    assert execute_sql("SELECT DISTINCT state FROM posts") == [("deleted",)]
