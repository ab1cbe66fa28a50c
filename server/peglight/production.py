"""The production entry point of gunicorn, the Celery worker, beat and the Flask CLI."""

import logging
import os

from werkzeug.middleware.proxy_fix import ProxyFix

from peglight.app import create_app
from peglight.common.logs import configure_logging
from peglight.settings import build_config, build_identity_verifiers, load_settings

configure_logging(logging.INFO)
settings = load_settings(os.environ)

app = create_app(build_config(settings), build_identity_verifiers(settings))
proxy_count = settings["TRUSTED_PROXY_COUNT"]
app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=min(proxy_count, 1))  # type: ignore[method-assign]

celery_app = app.extensions["celery"]
