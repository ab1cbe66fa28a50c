"""Title search. Migration 0002 defines the SQL functions fold_text and list_ngrams."""

import uuid
from collections.abc import Sequence

from sqlalchemy import ColumnElement, FromClause, Select, case, func, literal_column, select

from peglight.common.pagination import DEFAULT_PAGE_SIZE, Cursor, restrict_to_page
from peglight.extensions import db
from peglight.posts.models import FEED_ORDER, TITLE_NGRAMS, Post

SCANNED_POST_COUNT = 5000


def search_post_ids(
    feed: Select[Post],
    words: list[str],
    cursor: Cursor | None = None,
    limit: int = DEFAULT_PAGE_SIZE,
) -> Sequence[uuid.UUID]:
    """Return the ids that restrict_to_page would select of the posts that contain all `words`.

    A scan in feed order is fast only for frequent matches, and the n-gram index only for rare
    ones. The planner cannot tell which applies, so a bounded scan runs first.
    """
    rows = feed.with_only_columns(Post.id, Post.reviewed_at, Post.folded_title)
    next_rows = restrict_to_page(rows, FEED_ORDER, cursor, SCANNED_POST_COUNT).subquery()
    post_ids = list_matching_ids(next_rows, words, cursor, limit)
    if len(post_ids) > limit:
        return post_ids
    # MATERIALIZED hides the order and the limit, for which the planner would scan the whole feed.
    indexed_rows = rows.where(*map(has_ngrams_of, words)).cte().prefix_with("MATERIALIZED")
    return list_matching_ids(indexed_rows, words, cursor, limit)


def has_ngrams_of(word: str) -> ColumnElement[bool]:
    folded_word = func.fold_text(word)
    ngram_size = case((func.length(folded_word) == 1, 1), else_=2)
    return literal_column(TITLE_NGRAMS).bool_op("@>")(func.list_ngrams(folded_word, ngram_size))


def list_matching_ids(
    rows: FromClause, words: list[str], cursor: Cursor | None, limit: int
) -> Sequence[uuid.UUID]:
    matches = select(rows.c.id).where(
        *(func.strpos(rows.c.folded_title, func.fold_text(word)) > 0 for word in words)
    )
    sort_columns = (rows.c.reviewed_at, rows.c.id)
    return db.session.scalars(restrict_to_page(matches, sort_columns, cursor, limit)).all()
