import pytest

from peglight.extensions import socketio
from peglight.live.events import emit_executor


def wait_for_emits():
    emit_executor.submit(int).result()


def list_events(socket):
    wait_for_emits()
    return [(event["name"], *event["args"]) for event in socket.get_received()]


@pytest.fixture
def connect_socket(app):
    def connect(**options):
        wait_for_emits()
        return socketio.test_client(app, **options)

    return connect


@pytest.mark.parametrize(
    ("action", "state", "reason"),
    [("approve", "approved", None), ("reject", "rejected", "Not bead art")],
)
def test_author_receives_the_decision(
    connect_socket, author, moderator, pending_post, action, state, reason
):
    socket = connect_socket(auth={"token": author.token})
    moderator.decide_item("post", pending_post["id"], action)
    expected_payload = {"postId": pending_post["id"], "state": state, "rejectReason": reason}
    assert list_events(socket) == [("postDecided", expected_payload)]


def test_another_member_receives_nothing(connect_socket, member, moderator, pending_post):
    socket = connect_socket(auth={"token": member.token})
    moderator.decide_item("post", pending_post["id"], "approve")
    assert list_events(socket) == []


def test_signed_out_socket_receives_nothing(connect_socket, author, moderator, pending_post):
    socket = connect_socket(auth={"token": author.token})
    author.delete("/auth/session")
    moderator.decide_item("post", pending_post["id"], "approve")
    assert list_events(socket) == []


@pytest.mark.parametrize("auth", [None, "text", {"token": 1}, {"token": "invalid"}])
def test_connection_needs_a_valid_token(connect_socket, auth):
    assert not connect_socket(auth=auth).is_connected()


def test_ended_session_cannot_connect(connect_socket, member):
    member.delete("/auth/session")
    assert not connect_socket(auth={"token": member.token}).is_connected()
