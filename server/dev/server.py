"""Creates, migrates and seeds the development database, then serves the API."""

import logging
import shutil
import socket
import time
from pathlib import Path
from threading import Thread

import click
from flask import Flask
from sqlalchemy import URL
from sqlalchemy.exc import DBAPIError
from werkzeug.serving import make_server

from dev import database
from dev.app import create_dev_app
from dev.seed.community import seed_community
from peglight.common.logs import configure_logging
from peglight.config import BEAT_INTERVALS

MEDIA_ROOT = Path(__file__).parent / "media"
JOB_INTERVAL_SECONDS = 60


@click.command()
@click.option("--port", envvar="PORT", default=5050, show_default=True)
@click.option("--host", default="0.0.0.0", show_default=True, help="The default serves the LAN.")
@click.option("--e2e", is_flag=True, help="Recreate and use the database <name>_e2e_<port>.")
def run_server(port: int, host: str, e2e: bool) -> None:
    configure_logging(logging.WARNING)
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    with socket.socket() as probe:
        if probe.connect_ex(("127.0.0.1", port)) == 0:
            raise SystemExit(f"The server did not start: port {port} is in use. Set PORT.")

    public_url = f"http://localhost:{port}"
    try:
        database_url = database.get_database_url(f"_e2e_{port}" if e2e else "")
    except ValueError as error:
        raise SystemExit(f"The server did not start: {error}") from None
    try:
        app = prepare_app(database_url, public_url, recreate_database=e2e)
    except DBAPIError as error:
        raise SystemExit(
            f"The server did not start: PostgreSQL at {database_url} failed.\n{error.orig}\n"
            "Start PostgreSQL, or set DATABASE_URL to a server where you can create databases."
        ) from None

    server = make_server(host, port, app, threaded=True)
    Thread(target=run_scheduled_jobs, args=[app], daemon=True).start()
    print(f"API:        {public_url}")
    print(f"Moderation: {public_url}/dev/moderator (signs in the sample moderator)", flush=True)
    server.serve_forever()


def prepare_app(database_url: URL, public_url: str, *, recreate_database: bool) -> Flask:
    media_directory = MEDIA_ROOT / str(database_url.database)
    if recreate_database:
        database.drop_database(database_url)
        shutil.rmtree(media_directory, ignore_errors=True)
    if not database.can_connect(database_url):
        database.create_database(database_url)
    app = create_dev_app(database_url, media_directory, public_url)
    database.migrate_database(app)
    with app.app_context():
        seed_community()
    return app


def run_scheduled_jobs(app: Flask) -> None:
    """Stand in for Celery beat."""
    while True:
        time.sleep(JOB_INTERVAL_SECONDS)
        for task_name in BEAT_INTERVALS:
            app.extensions["celery"].tasks[task_name].apply()
