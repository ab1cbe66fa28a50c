"""Logging. No line holds a token, a query string or a client address."""

import logging
import re
import time

from flask import Flask, Response, g, request

logger = logging.getLogger("peglight.requests")

TOKEN_PATTERN = re.compile(
    r"(?<=Bearer )\S+"  # An Authorization header.
    r"|(?<=token=)[^&\s]+"  # A URL or form parameter.
    r"|eyJ[\w-]+\.[\w-]+\.[\w-]*"  # A JSON Web Token.
)


class RedactingFormatter(logging.Formatter):
    """Redacts the formatted text, so tracebacks are covered too."""

    def format(self, record: logging.LogRecord) -> str:
        return TOKEN_PATTERN.sub("[redacted]", super().format(record))


def configure_logging(level: int) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter("%(asctime)s %(levelname)s %(name)s %(message)s"))
    logging.basicConfig(level=level, handlers=[handler])
    # Flask-Limiter logs the client address of a limited request at the INFO level.
    logging.getLogger("flask-limiter").setLevel(logging.WARNING)


def register_request_logging(app: Flask) -> None:
    @app.before_request
    def record_start_time() -> None:
        g.start_time = time.perf_counter()

    @app.after_request
    def log_request(response: Response) -> Response:
        duration_ms = (time.perf_counter() - g.start_time) * 1000
        logger.info(
            "%s %r %d %.0f ms", request.method, request.path, response.status_code, duration_ms
        )
        return response
