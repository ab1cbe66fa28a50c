import os
import shutil
import uuid

import pytest
from hypothesis import HealthCheck, settings
from sqlalchemy import text

from dev import database
from dev.app import build_local_config
from peglight.app import create_app
from peglight.extensions import db, limiter, mail
from tests.support.clients import ApiClient, ModeratorBrowser, extract_token
from tests.support.provider import LocalProvider, build_sign_in_request

settings.register_profile(
    "seeded", derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    url = database.get_database_url(f"_test_{os.getpid()}")
    database.create_database(url)
    database.execute_for_database(url, "ALTER DATABASE {name} SET synchronous_commit = off")
    yield url
    database.drop_database(url)


@pytest.fixture(scope="session")
def media_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("media")


@pytest.fixture(scope="session")
def provider():
    local_provider = LocalProvider()
    yield local_provider
    local_provider.server.shutdown()


@pytest.fixture(scope="session")
def app(database_url, media_directory, provider):
    config = build_local_config(database_url, media_directory, "https://peglight.example")
    config["CELERY"]["task_eager_propagates"] = True
    application = create_app(config, provider.create_verifiers())
    database.migrate_database(application)
    return application


@pytest.fixture(scope="session")
def engine(app):
    with app.app_context():
        return db.engine


@pytest.fixture(autouse=True)
def reset_state(app, engine, media_directory, provider):
    with engine.begin() as connection:
        for table in reversed(db.metadata.sorted_tables):
            connection.execute(table.delete())
    for directory in media_directory.iterdir():
        shutil.rmtree(directory)
    limiter.reset()
    provider.is_available = True
    provider.revoked_tokens.clear()


@pytest.fixture
def execute_sql(engine):
    def execute(statement, **parameters):
        with engine.begin() as connection:
            result = connection.execute(text(statement), parameters)
            return result.all() if result.returns_rows else None

    return execute


@pytest.fixture
def list_media_files(media_directory):
    return lambda: sorted(media_directory.rglob("*.jpg"))


@pytest.fixture
def outbox(app):
    with mail.record_messages() as messages:
        yield messages


@pytest.fixture
def guest(app):
    return ApiClient(app)


@pytest.fixture
def sign_in(app, guest):
    def create_client(subject=None, provider="oidc", **fields):
        body = build_sign_in_request(provider, sub=subject or str(uuid.uuid4())) | fields
        response = guest.post("/auth/session", body)
        assert response.status_code == 201, response.json
        return ApiClient(app, response.json)

    return create_client


@pytest.fixture
def author(sign_in):
    return sign_in("author")


@pytest.fixture
def member(sign_in):
    return sign_in("member")


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=arguments)


@pytest.fixture
def sign_in_moderator(app, run_command, outbox):
    def create_browser(email):
        run_command("moderators", "add", email)
        browser = ModeratorBrowser(app)
        browser.submit_form("/moderation/sign-in", email=email)
        browser.submit_form("/moderation/confirm", token=extract_token(outbox.pop().body))
        return browser

    return create_browser


@pytest.fixture
def moderator(sign_in_moderator):
    return sign_in_moderator("moderator@example.com")


@pytest.fixture
def publish_approved(moderator):
    def publish(client, **overrides):
        post = client.publish_post(**overrides)
        moderator.decide_item("post", post["id"], "approve")
        return post

    return publish


@pytest.fixture
def pending_post(author):
    return author.publish_post()


@pytest.fixture
def approved_post(author, publish_approved):
    return publish_approved(author)
