"""Keyset paging over (timestamp, id), which stays stable while rows are added."""

import base64
from datetime import datetime
from typing import Generic, TypeVar

from pydantic import Field, TypeAdapter
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from campus_guide.api_model import ApiModel, CampusFilter, Timestamp
from campus_guide.database import db
from campus_guide.errors import InvalidInputError

PAGE_SIZE = 20

ItemT = TypeVar("ItemT")
_cursor_adapter = TypeAdapter(tuple[Timestamp, str])


class PageQuery(CampusFilter):
    cursor: str | None = Field(default=None, description="The previous page's nextCursor.")


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def _decode_cursor(cursor: str) -> tuple[datetime, str]:
    try:
        return _cursor_adapter.validate_json(base64.urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidInputError("cursor", "must be a nextCursor from this list") from None


def fetch_page(
    statement: Select[ItemT],
    sort_columns: tuple[InstrumentedAttribute[datetime], InstrumentedAttribute[str]],
    cursor: str | None,
    *,
    is_descending: bool = False,
) -> dict[str, object]:
    """Return the fields of the Page that follows cursor."""
    if cursor:
        sort_key, last_key = tuple_(*sort_columns), _decode_cursor(cursor)
        statement = statement.where(sort_key < last_key if is_descending else sort_key > last_key)
    ordering = [column.desc() if is_descending else column.asc() for column in sort_columns]
    rows = db.session.scalars(statement.order_by(*ordering).limit(PAGE_SIZE + 1)).all()
    items, next_cursor = rows[:PAGE_SIZE], None
    if len(rows) > PAGE_SIZE:
        timestamp, item_id = (getattr(items[-1], column.key) for column in sort_columns)
        cursor_json = _cursor_adapter.dump_json((timestamp, item_id))
        next_cursor = base64.urlsafe_b64encode(cursor_json).decode()
    return {"items": items, "next_cursor": next_cursor}
