"""Keyset pagination, newest first. Inserts and deletes never shift a later page."""

import re
import uuid
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any, NamedTuple

from marshmallow import ValidationError, fields, pre_load, validate
from sqlalchemy import Select, SQLColumnExpression, tuple_

from peglight.common.schemas import ApiSchema, describe
from peglight.extensions import db

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 50
EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)
CURSOR_PATTERN = re.compile(r"([0-9]{1,17})-([0-9a-f]{32})")

SortColumns = tuple[SQLColumnExpression[Any], SQLColumnExpression[uuid.UUID]]
"""A timestamp column, and an id column that breaks its ties."""


class Cursor(NamedTuple):
    """The sort key of a page's last row."""

    timestamp: datetime
    row_id: uuid.UUID


@dataclass(frozen=True)
class Page:
    items: list[Any]
    next_cursor: str | None


def encode_cursor(cursor: Cursor) -> str:
    return f"{(cursor.timestamp - EPOCH) // MICROSECOND}-{cursor.row_id.hex}"


def decode_cursor(text: str) -> Cursor:
    match = CURSOR_PATTERN.fullmatch(text)
    if match is None:
        raise ValidationError("Must be the nextCursor of an earlier page.")
    return Cursor(EPOCH + int(match[1]) * MICROSECOND, uuid.UUID(match[2]))


class CursorField(fields.String):
    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> Any:
        return decode_cursor(super()._deserialize(value, attr, data, **kwargs))


class PageQuerySchema(ApiSchema):
    cursor = CursorField(metadata=describe("The previous page's `nextCursor`."))
    limit = fields.Integer(
        validate=validate.Range(1, MAX_PAGE_SIZE),
        metadata=describe(f"Page size. The default is {DEFAULT_PAGE_SIZE}."),
    )

    @pre_load
    def drop_empty_parameters(self, parameters: Any, **_: Any) -> dict[str, Any]:
        return {name: value for name, value in parameters.items() if value != ""}


class PageSchema(ApiSchema):
    next_cursor = fields.String(
        required=True, allow_none=True, metadata=describe("Null on the last page.")
    )


def restrict_to_page(
    statement: Select[*tuple[Any, ...]],
    sort_columns: SortColumns,
    cursor: Cursor | None = None,
    limit: int = DEFAULT_PAGE_SIZE,
) -> Select[*tuple[Any, ...]]:
    """Select `limit` rows after `cursor`, and one more that reveals whether a next page exists."""
    if cursor is not None:
        statement = statement.where(tuple_(*sort_columns) < tuple(cursor))
    return statement.order_by(*(column.desc() for column in sort_columns)).limit(limit + 1)


def fetch_page(
    statement: Select[*tuple[Any, ...]],
    sort_columns: SortColumns,
    cursor: Cursor | None = None,
    limit: int = DEFAULT_PAGE_SIZE,
) -> Page:
    statement = restrict_to_page(statement.add_columns(*sort_columns), sort_columns, cursor, limit)
    rows = db.session.execute(statement).all()
    next_cursor = encode_cursor(Cursor._make(rows[limit - 1][1:])) if len(rows) > limit else None
    return Page([row[0] for row in rows[:limit]], next_cursor)
