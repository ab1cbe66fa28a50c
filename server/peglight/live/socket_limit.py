"""Limits a process's open sockets, so that they cannot take the threads of HTTP requests."""

import logging
from collections.abc import Iterable
from threading import BoundedSemaphore
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from werkzeug.exceptions import ServiceUnavailable

from peglight.config import MAX_SOCKET_COUNT

logger = logging.getLogger(__name__)


class SocketLimitMiddleware:
    """Counts from the handshake on: a socket holds its thread before it is authenticated."""

    def __init__(self, wsgi_app: WSGIApplication) -> None:
        self.wsgi_app = wsgi_app
        self.semaphore = BoundedSemaphore(MAX_SOCKET_COUNT)

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if not environ["PATH_INFO"].startswith("/socket.io"):
            return self.wsgi_app(environ, start_response)
        if not self.semaphore.acquire(blocking=False):
            logger.warning("Refused a socket: MAX_SOCKET_COUNT=%d are open", MAX_SOCKET_COUNT)
            return ServiceUnavailable()(environ, start_response)
        try:
            # Engine.IO returns from this call only when the socket has closed.
            return self.wsgi_app(environ, start_response)
        finally:
            self.semaphore.release()
