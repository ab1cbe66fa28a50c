"""Index titles by n-grams"""

from alembic import op

revision = "0002"
down_revision = "0001"

# Drops accents and emoji variation selectors, and unifies letter case, full-width forms, the
# curly quotes that phone keyboards type, and the Greek final sigma.
CREATE_FOLD_TEXT = r"""
    CREATE FUNCTION fold_text(source text) RETURNS text IMMUTABLE PARALLEL SAFE
    RETURN translate(
        lower(normalize(
            regexp_replace(normalize(source, NFKD), '[\u0300-\u036f\ufe0e\ufe0f]', '', 'g'), NFC
        )),
        U&'\2018\2019\201c\201d\03c2',
        U&'\0027\0027\0022\0022\03c3'
    )
"""
# The cost keeps the planner from calling it for every row instead of reading the index.
CREATE_LIST_NGRAMS = """
    CREATE FUNCTION list_ngrams(source text, size integer) RETURNS text[]
    IMMUTABLE PARALLEL SAFE COST 1000
    RETURN ARRAY(
        SELECT substr(source, start, size) FROM generate_series(1, length(source) - size + 1) start
    )
"""


def upgrade() -> None:
    op.execute(CREATE_FOLD_TEXT)
    op.execute(CREATE_LIST_NGRAMS)
    op.execute("DROP INDEX ix_posts_title_search, ix_posts_title_characters")
    op.execute(
        "ALTER TABLE posts"
        " ADD COLUMN folded_title text NOT NULL GENERATED ALWAYS AS (fold_text(title)) STORED"
    )
    op.execute(
        "CREATE INDEX ix_posts_title_ngrams ON posts"
        " USING gin ((list_ngrams(folded_title, 1) || list_ngrams(folded_title, 2)))"
    )
    op.execute("ANALYZE posts")


def downgrade() -> None:
    op.execute(
        "CREATE INDEX ix_posts_title_characters ON posts"
        " USING gin (string_to_array(lower(title), NULL::text))"
    )
    op.execute(
        "CREATE INDEX ix_posts_title_search ON posts"
        " USING gin (title gin_trgm_ops) WHERE state = 'approved'"
    )
    op.execute("DROP INDEX ix_posts_title_ngrams")
    op.execute("ALTER TABLE posts DROP COLUMN folded_title")
    op.execute("DROP FUNCTION list_ngrams, fold_text")
