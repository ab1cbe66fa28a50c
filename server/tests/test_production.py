"""The production entry point: two gunicorn hosts and a Celery worker, on Redis and SMTP."""

import email.policy
import shutil
import signal
from contextlib import closing, suppress
from types import SimpleNamespace

import pytest
import requests
import socketio
import websocket
from aiosmtpd.controller import Controller
from werkzeug import Request, Response
from werkzeug.test import Client

from dev.production_stack import ProductionStack
from peglight.config import MAX_SOCKET_COUNT, REQUEST_THREAD_COUNT
from peglight.media.tasks import purge_deleted_images
from tests.support.clients import ApiClient, ModeratorBrowser, extract_token
from tests.support.concurrency import wait_until

pytestmark = pytest.mark.skipif(not shutil.which("redis-server"), reason="Needs redis-server")

APP_TIMEOUT_SECONDS = 15


class RemoteHost:
    """Has a Flask application's test_client, and forwards its requests over HTTP."""

    def __init__(self, url):
        self.url = url

    def test_client(self):
        return Client(self.forward_request)

    @Request.application
    def forward_request(self, request):
        response = requests.request(
            request.method,
            self.url + request.full_path,
            headers=dict(request.headers),
            data=request.get_data(),
            allow_redirects=False,
            timeout=APP_TIMEOUT_SECONDS,
        )
        return Response(response.content, response.status_code, list(response.headers.items()))

    def open_socket(self):
        """Return an unauthenticated WebSocket, or None if the server refuses the handshake."""
        url = f"{self.url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"
        with suppress(websocket.WebSocketBadStatusException):
            return websocket.create_connection(url, timeout=APP_TIMEOUT_SECONDS)

    def connect_member(self, member):
        return ApiClient(self, {"token": member.token, "account": {"id": member.id}})


@pytest.fixture(scope="module")
def stack(app, tmp_path_factory):
    with closing(ProductionStack(app.config, tmp_path_factory.mktemp("logs"))) as production_stack:
        yield production_stack


@pytest.fixture(scope="module")
def hosts(stack):
    stack.start_redis()
    remote_hosts = [RemoteHost(stack.start_api(name)) for name in ("first", "second")]
    for host in remote_hosts:
        wait_until(lambda host=host: host.test_client().get("/health").status_code == 200)
    return remote_hosts


@pytest.fixture
def worker(stack, hosts):
    stack.start_worker()
    yield
    stack.kill_process("worker")


@pytest.fixture
def smtp_messages(stack):
    messages = []

    async def receive_message(_server, _session, envelope):
        messages.append(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"

    port = int(stack.environment["MAIL_PORT"])
    server = Controller(SimpleNamespace(handle_DATA=receive_message), "127.0.0.1", port)
    server.start()
    yield messages
    server.stop()


@pytest.fixture(params=["stopped", "unresponsive"])
def redis_outage(request, stack, hosts):
    if request.param == "stopped":
        stack.kill_process("redis")
    else:
        stack.processes["redis"].send_signal(signal.SIGSTOP)
    yield
    if request.param == "unresponsive":
        stack.kill_process("redis")
    stack.start_redis()


@pytest.fixture
def idle_sockets(hosts):
    """The sockets that the first host accepts, of as many as it has threads."""
    attempts = [hosts[0].open_socket() for _ in range(REQUEST_THREAD_COUNT + MAX_SOCKET_COUNT)]
    sockets = [socket for socket in attempts if socket is not None]
    yield sockets
    for socket in sockets:
        socket.close()


def test_worker_mails_a_working_sign_in_link(hosts, worker, smtp_messages, run_command):
    run_command("moderators", "add", "moderator@example.com")
    browser = ModeratorBrowser(hosts[0])
    browser.submit_form("/moderation/sign-in", email="moderator@example.com")
    (message,) = wait_until(lambda: smtp_messages)
    page = browser.submit_form("/moderation/confirm", token=extract_token(message.get_content()))
    assert "All caught up" in page.text


def test_job_waits_for_a_stopped_worker(request, hosts, author, pending_post, list_media_files):
    hosts[0].connect_member(author).delete(f"/posts/{pending_post['id']}")
    assert len(list_media_files()) == 2
    request.getfixturevalue("worker")
    assert wait_until(lambda: list_media_files() == [])


def test_decision_reaches_a_socket_on_another_host(hosts, author, moderator, pending_post):
    browser = ModeratorBrowser(hosts[0])
    browser.client.set_cookie("session", moderator.client.get_cookie("session").value)
    with socketio.SimpleClient() as socket:
        socket.connect(hosts[1].url, auth={"token": author.token}, transports=["websocket"])
        browser.decide_item("post", pending_post["id"], "approve")
        event_name, payload = socket.receive(timeout=APP_TIMEOUT_SECONDS)
    assert (event_name, payload["postId"]) == ("postDecided", pending_post["id"])


def test_idle_sockets_leave_threads_for_requests(hosts, idle_sockets):
    assert ApiClient(hosts[0]).get("/posts").status_code == 200


def test_socket_over_the_limit_is_accepted_after_another_closes(hosts, idle_sockets):
    assert hosts[0].open_socket() is None
    idle_sockets.pop().close()
    idle_sockets.append(wait_until(hosts[0].open_socket))


def test_rate_limit_is_shared_between_hosts(hosts):
    responses = [ApiClient(hosts[index % 2]).post("/auth/session", {}) for index in range(31)]
    assert responses[-1].status_code == 429


def test_proxy_headers_give_https_image_urls(hosts, approved_post):
    page = hosts[0].test_client().get("/posts", headers={"X-Forwarded-Proto": "https"}).json
    assert page["items"][0]["imageUrl"].startswith("https://")


def test_session_cookie_is_secure(hosts):
    cookie = hosts[0].test_client().get("/moderation/sign-in").headers["Set-Cookie"]
    assert "Secure; HttpOnly" in cookie


def test_test_logins_are_absent(hosts):
    assert hosts[0].test_client().get("/dev/moderator").status_code == 404


def test_reading_works_without_redis(hosts, approved_post, redis_outage):
    assert ApiClient(hosts[0]).list_ids("/posts") == [approved_post["id"]]


def test_writes_without_redis_are_completed_by_the_next_sweep(
    hosts, author, redis_outage, list_media_files
):
    client = hosts[0].connect_member(author)
    assert client.delete(f"/posts/{client.publish_post()['id']}").status_code == 204
    purge_deleted_images.apply()
    assert list_media_files() == []


def test_moderator_sign_in_explains_a_redis_outage(hosts, redis_outage):
    page = ModeratorBrowser(hosts[0]).submit_form("/moderation/sign-in", email="a@example.com")
    assert (page.status_code, "send email right now" in page.text) == (503, True)
