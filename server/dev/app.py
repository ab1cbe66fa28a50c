"""The application with its stand-ins: it needs PostgreSQL and nothing else."""

from pathlib import Path
from typing import Any

from flask import Flask
from flask_cors import CORS
from flask_mail import email_dispatched
from sqlalchemy import URL

from dev import logins
from peglight.app import create_app
from peglight.config import BASE_CELERY_CONFIG
from peglight.identity.verifier import Provider


def build_local_config(database_url: URL, media_directory: Path, public_url: str) -> dict[str, Any]:
    """Build a configuration that runs jobs in-process and sends no mail."""
    return {
        "SQLALCHEMY_DATABASE_URI": database_url,
        "MEDIA_DIRECTORY": media_directory,
        "PUBLIC_URL": public_url,
        "SECRET_KEY": "development-only-cookie-secret-key",
        "JWT_SECRET_KEY": "development-only-session-secret-key",
        "CELERY": BASE_CELERY_CONFIG
        | {"task_always_eager": True, "broker_url": "memory://localhost"},
        "MAIL_SUPPRESS_SEND": True,
        "MAIL_DEFAULT_SENDER": "peglight@example.com",
        "OPERATOR_NAME": "Sample operator",
        "OPERATOR_ADDRESS": "1 Sample Street, Sample City",
        "OPERATOR_EMAIL": "support@example.com",
    }


def create_dev_app(database_url: URL, media_directory: Path, public_url: str) -> Flask:
    config = build_local_config(database_url, media_directory, public_url) | {
        # All local clients share one address. The 20-a-day limit is in the database and applies.
        "RATELIMIT_ENABLED": False,
        "SOCKETIO_OPTIONS": {"cors_allowed_origins": "*"},
        "TEMPLATES_AUTO_RELOAD": True,
    }
    app = create_app(config, dict.fromkeys(Provider, logins.TestLoginVerifier()))
    app.register_blueprint(logins.blueprint)
    email_dispatched.connect(logins.print_message)
    # The app's browser preview has another origin. Phones do not apply CORS.
    CORS(app, resources=r"^/(?!dev/|moderation).*")
    return app
