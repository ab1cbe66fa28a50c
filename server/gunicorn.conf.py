"""Read by `gunicorn` when it starts in this directory. PORT and WEB_CONCURRENCY also apply."""

import os

from peglight.config import MAX_SOCKET_COUNT, REQUEST_THREAD_COUNT
from peglight.settings import load_settings

wsgi_app = "peglight.production:app"
worker_class = "gthread"
threads = REQUEST_THREAD_COUNT + MAX_SOCKET_COUNT
# Seconds. It outlasts the 60 s for which proxies reuse an idle connection. With the default of 2,
# a request can arrive on a connection that gunicorn is closing, and be reset.
keepalive = 75
control_socket_disable = True


def on_starting(_arbiter: object) -> None:
    """Exit on invalid settings here, because gunicorn restarts a worker that exits."""
    load_settings(os.environ)
