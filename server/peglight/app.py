"""The application factory."""

from collections.abc import Mapping
from contextlib import suppress
from pathlib import Path
from typing import Any

from flask import Flask, Response

from peglight.api import register_api
from peglight.common.error_handlers import OUTAGE_EXCEPTIONS, register_error_handlers
from peglight.common.fonts import blueprint as fonts_blueprint
from peglight.common.jobs import create_celery_app
from peglight.common.logs import register_request_logging
from peglight.config import BASE_CONFIG, BASE_SOCKETIO_OPTIONS
from peglight.extensions import csrf, db, jwt_manager, limiter, mail, migrate, socketio
from peglight.identity.verifier import IdentityVerifier, Provider
from peglight.legal.routes import blueprint as legal_blueprint
from peglight.live.handlers import connect_member
from peglight.live.socket_limit import SocketLimitMiddleware
from peglight.moderation.commands import members_command, moderators_command
from peglight.moderation.routes import blueprint as moderation_blueprint
from peglight.moderation.sign_in_routes import blueprint as moderator_sign_in_blueprint

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
HTML_BLUEPRINTS = (
    moderation_blueprint,
    moderator_sign_in_blueprint,
    legal_blueprint,
    fonts_blueprint,
)

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'self'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}


def create_app(
    config: Mapping[str, Any], identity_verifiers: Mapping[Provider, IdentityVerifier]
) -> Flask:
    """Build the application. The extensions are module-level, so call this once per process."""
    app = Flask("peglight")
    app.config.update(BASE_CONFIG)
    app.config.update(config)
    app.extensions["identity_verifiers"] = dict(identity_verifiers)
    app.extensions["celery"] = create_celery_app(app)

    register_request_logging(app)
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY), render_as_batch=False)
    jwt_manager.init_app(app)
    limiter.init_app(app)
    csrf.init_app(app)
    mail.init_app(app)
    socketio.init_app(app, **BASE_SOCKETIO_OPTIONS, **app.config["SOCKETIO_OPTIONS"])
    socketio.on_event("connect", connect_member)
    app.wsgi_app = SocketLimitMiddleware(app.wsgi_app)  # type: ignore[method-assign]

    register_api(app)
    for blueprint in HTML_BLUEPRINTS:
        app.register_blueprint(blueprint)
    app.cli.add_command(moderators_command)
    app.cli.add_command(members_command)
    register_error_handlers(app)
    app.after_request(add_default_headers)
    app.teardown_request(close_database_session)
    return app


def add_default_headers(response: Response) -> Response:
    response.headers.update(SECURITY_HEADERS)
    response.headers.setdefault("Cache-Control", "no-store")
    return response


def close_database_session(_error: BaseException | None) -> None:
    """Run before Flask-SQLAlchemy's teardown, where a lost connection discards the response."""
    with suppress(*OUTAGE_EXCEPTIONS):
        db.session.close()
