"""Creates the databases for development, tests and benchmarks on the server at DATABASE_URL."""

import os

from flask import Flask
from flask_migrate import upgrade
from sqlalchemy import URL, NullPool, create_engine, text
from sqlalchemy.exc import OperationalError

from peglight.config import parse_database_url

DEFAULT_DATABASE_URL = "postgresql:///peglight"


def get_database_url(name_suffix: str = "") -> URL:
    url = parse_database_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    return url.set(database=f"{url.database or 'peglight'}{name_suffix}")


def execute_for_database(url: URL, statement: str) -> None:
    """Run `statement` outside a transaction, with {name} replaced by the quoted database name."""
    engine = create_engine(
        url.set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": 5},
    )
    name = engine.dialect.identifier_preparer.quote(str(url.database))
    with engine.connect() as connection:
        connection.execute(text(statement.format(name=name)))


def create_database(url: URL) -> None:
    execute_for_database(url, "CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0")


def drop_database(url: URL) -> None:
    execute_for_database(url, "DROP DATABASE IF EXISTS {name} WITH (FORCE)")


def can_connect(url: URL) -> bool:
    engine = create_engine(url, poolclass=NullPool, connect_args={"connect_timeout": 5})
    try:
        engine.connect().close()
    except OperationalError:
        return False
    return True


def migrate_database(app: Flask) -> None:
    with app.app_context():
        upgrade()
