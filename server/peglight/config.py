"""Flask configuration that is the same in every environment."""

import re
from datetime import timedelta
from typing import Any

from sqlalchemy import URL, make_url

from peglight.media.processing import MAX_IMAGE_BYTES

DATABASE_URL_PATTERN = re.compile(r"postgres(ql)?(\+\w+)?://")
MULTIPART_OVERHEAD_BYTES = 16 * 1024

# Per gunicorn worker. An open socket holds a thread, so sockets get threads of their own.
REQUEST_THREAD_COUNT = 100
MAX_SOCKET_COUNT = 100

BEAT_INTERVALS = {
    "peglight.moderation.tasks.send_report_reminders": timedelta(minutes=5),
    "peglight.media.tasks.purge_deleted_images": timedelta(minutes=5),
    "peglight.media.tasks.expire_unattached_uploads": timedelta(hours=1),
    "peglight.accounts.tasks.revoke_provider_tokens": timedelta(minutes=15),
    "peglight.accounts.tasks.delete_expired_sessions": timedelta(hours=1),
}

BASE_CELERY_CONFIG: dict[str, Any] = {
    "task_ignore_result": True,
    "task_acks_late": True,
    "task_time_limit": 300,
    "broker_connection_max_retries": None,
    "worker_hijack_root_logger": False,
    "beat_schedule": {
        task: {"task": task, "schedule": interval} for task, interval in BEAT_INTERVALS.items()
    },
}

BASE_SOCKETIO_OPTIONS: dict[str, Any] = {
    "async_mode": "threading",
    # Long polling would need sticky sessions when there are several workers.
    "transports": ["websocket"],
    "max_http_buffer_size": 10_000,
}

BASE_CONFIG: dict[str, Any] = {
    "MAX_CONTENT_LENGTH": MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES,
    "MAX_FORM_PARTS": 10,
    "SQLALCHEMY_ENGINE_OPTIONS": {
        "pool_size": 10,
        "max_overflow": 0,
        "pool_timeout": 10,
        "pool_pre_ping": True,
        "hide_parameters": True,
        "connect_args": {
            "connect_timeout": 5,
            "tcp_user_timeout": 10_000,
            # A prepared statement's generic plan cannot use the feed's partial indexes.
            "prepare_threshold": None,
        },
    },
    "RATELIMIT_DEFAULT": "1200 per minute",
    "RATELIMIT_STORAGE_URI": "memory://",
    "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
    # Only the first thread to find Redis down retries in memory. The others would return a 500.
    "RATELIMIT_SWALLOW_ERRORS": True,
    "PERMANENT_SESSION_LIFETIME": timedelta(hours=12),
    "SESSION_COOKIE_SAMESITE": "Lax",
    "SESSION_REFRESH_EACH_REQUEST": False,
    "WTF_CSRF_TIME_LIMIT": None,
    "SOCKETIO_OPTIONS": {},
}


def parse_database_url(database_url: str) -> URL:
    """Select the psycopg driver for a postgres:// or postgresql:// URL."""
    if not DATABASE_URL_PATTERN.match(database_url):
        raise ValueError("DATABASE_URL must start with postgresql://")
    return make_url(database_url).set(drivername="postgresql+psycopg")
