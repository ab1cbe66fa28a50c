"""Create the community schema"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "images",
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum("unattached", "private", "public", "deleted", name="imagestate"),
            nullable=False,
        ),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_images")),
    )
    op.create_index(
        "ix_images_cleanup",
        "images",
        ["state", "created_at"],
        unique=False,
        postgresql_where=sa.text("state IN ('unattached', 'deleted')"),
    )
    op.create_index(op.f("ix_images_owner_id"), "images", ["owner_id"], unique=False)
    op.create_table(
        "moderators",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("session_key", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderators")),
        sa.UniqueConstraint("email", name=op.f("uq_moderators_email")),
        sa.UniqueConstraint("session_key", name=op.f("uq_moderators_session_key")),
    )
    op.create_table(
        "token_revocations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("provider", sa.Enum("apple", "google", "oidc", name="provider"), nullable=False),
        sa.Column("refresh_token", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_token_revocations")),
    )
    op.create_table(
        "usage_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("anonymous_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_usage_events")),
    )
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("provider", sa.Enum("apple", "google", "oidc", name="provider"), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("refresh_token", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("avatar_key", sa.Uuid(), nullable=True),
        sa.Column("follower_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("banned_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("follower_count >= 0", name=op.f("ck_members_follower_count")),
        sa.ForeignKeyConstraint(["avatar_key"], ["images.key"], name=op.f("fk_members_avatar_key")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
        sa.UniqueConstraint("provider", "subject", name=op.f("uq_members_provider_subject")),
    )
    op.create_index(op.f("ix_members_avatar_key"), "members", ["avatar_key"], unique=False)
    op.create_table(
        "sign_in_links",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("moderator_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["moderator_id"], ["moderators.id"], name=op.f("fk_sign_in_links_moderator_id")
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_sign_in_links")),
    )
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["members.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["members.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "follows",
        sa.Column("follower_id", sa.Uuid(), nullable=False),
        sa.Column("artist_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["artist_id"], ["members.id"], name=op.f("fk_follows_artist_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["follower_id"], ["members.id"], name=op.f("fk_follows_follower_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("follower_id", "artist_id", name=op.f("pk_follows")),
    )
    op.create_index(op.f("ix_follows_artist_id"), "follows", ["artist_id"], unique=False)
    op.create_table(
        "member_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_member_sessions_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_member_sessions")),
    )
    op.create_index(
        op.f("ix_member_sessions_member_id"), "member_sessions", ["member_id"], unique=False
    )
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Enum("pattern", "finished", name="postkind"), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum("characters", "pets", "food", "scenery", "games", "ip", name="postcategory"),
            nullable=True,
        ),
        sa.Column("image_key", sa.Uuid(), nullable=True),
        sa.Column("pattern_data", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("bead_total", sa.Integer(), nullable=True),
        sa.Column(
            "state",
            sa.Enum("pending", "approved", "rejected", "removed", "deleted", name="poststate"),
            nullable=False,
        ),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("save_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reviewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("save_count >= 0", name=op.f("ck_posts_save_count")),
        sa.ForeignKeyConstraint(
            ["author_id"], ["members.id"], name=op.f("fk_posts_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["image_key"], ["images.key"], name=op.f("fk_posts_image_key")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
        sa.UniqueConstraint(
            "author_id", "idempotency_key", name=op.f("uq_posts_author_id_idempotency_key")
        ),
    )
    op.create_index(
        "ix_posts_author_feed",
        "posts",
        ["author_id", "reviewed_at", "id"],
        unique=False,
        postgresql_include=["kind", "category"],
        postgresql_where=sa.text("state = 'approved'"),
    )
    op.create_index(
        "ix_posts_category_feed",
        "posts",
        ["category", "reviewed_at", "id"],
        unique=False,
        postgresql_where=sa.text("state = 'approved'"),
    )
    op.create_index(
        "ix_posts_feed",
        "posts",
        ["reviewed_at", "id"],
        unique=False,
        postgresql_where=sa.text("state = 'approved'"),
    )
    op.create_index(op.f("ix_posts_image_key"), "posts", ["image_key"], unique=False)
    op.create_index(
        "ix_posts_kind_feed",
        "posts",
        ["kind", "reviewed_at", "id"],
        unique=False,
        postgresql_where=sa.text("state = 'approved'"),
    )
    op.create_index("ix_posts_own", "posts", ["author_id", "created_at", "id"], unique=False)
    op.create_index(
        "ix_posts_pending",
        "posts",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.create_index(
        "ix_posts_title_characters",
        "posts",
        [sa.literal_column("string_to_array(lower(title), NULL::text)")],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        "ix_posts_title_search",
        "posts",
        ["title"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"title": "gin_trgm_ops"},
        postgresql_where=sa.text("state = 'approved'"),
    )
    op.create_table(
        "profile_changes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column("avatar_key", sa.Uuid(), nullable=True),
        sa.Column(
            "state", sa.Enum("pending", "rejected", name="profilechangestate"), nullable=False
        ),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["avatar_key"], ["images.key"], name=op.f("fk_profile_changes_avatar_key")
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_profile_changes_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_profile_changes")),
        sa.UniqueConstraint("member_id", name=op.f("uq_profile_changes_member_id")),
    )
    op.create_index(
        op.f("ix_profile_changes_avatar_key"), "profile_changes", ["avatar_key"], unique=False
    )
    op.create_table(
        "decisions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("moderator_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum("approve", "reject", "remove", "dismiss", "ban", name="action"),
            nullable=False,
        ),
        sa.Column(
            "item_kind", sa.Enum("post", "profile", "report", name="itemkind"), nullable=False
        ),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("post_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_decisions_member_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["moderator_id"], ["moderators.id"], name=op.f("fk_decisions_moderator_id")
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_decisions_post_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_decisions")),
    )
    op.create_index(op.f("ix_decisions_created_at"), "decisions", ["created_at"], unique=False)
    op.create_index(op.f("ix_decisions_member_id"), "decisions", ["member_id"], unique=False)
    op.create_index(op.f("ix_decisions_post_id"), "decisions", ["post_id"], unique=False)
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column("post_id", sa.Uuid(), nullable=True),
        sa.Column("reported_user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum("spam", "offensive", "copyright", "other", name="reportreason"),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "state", sa.Enum("open", "actioned", "dismissed", name="reportstate"), nullable=False
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(post_id IS NULL) <> (reported_user_id IS NULL)", name=op.f("ck_reports_one_target")
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_reports_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reported_user_id"],
            ["members.id"],
            name=op.f("fk_reports_reported_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"],
            ["members.id"],
            name=op.f("fk_reports_reporter_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(
        "ix_reports_open",
        "reports",
        ["created_at"],
        unique=False,
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_index(op.f("ix_reports_post_id"), "reports", ["post_id"], unique=False)
    op.create_index(
        op.f("ix_reports_reported_user_id"), "reports", ["reported_user_id"], unique=False
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_table(
        "saves",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_saves_member_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_saves_post_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("post_id", "member_id", name=op.f("pk_saves")),
    )
    op.create_index(
        op.f("ix_saves_member_id_created_at_post_id"),
        "saves",
        ["member_id", "created_at", "post_id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_saves_member_id_created_at_post_id"), table_name="saves")
    op.drop_table("saves")
    op.drop_index(op.f("ix_reports_reporter_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_reported_user_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_post_id"), table_name="reports")
    op.drop_index(
        "ix_reports_open", table_name="reports", postgresql_where=sa.text("state = 'open'")
    )
    op.drop_table("reports")
    op.drop_index(op.f("ix_decisions_post_id"), table_name="decisions")
    op.drop_index(op.f("ix_decisions_member_id"), table_name="decisions")
    op.drop_index(op.f("ix_decisions_created_at"), table_name="decisions")
    op.drop_table("decisions")
    op.drop_index(op.f("ix_profile_changes_avatar_key"), table_name="profile_changes")
    op.drop_table("profile_changes")
    op.drop_index(
        "ix_posts_title_search",
        table_name="posts",
        postgresql_using="gin",
        postgresql_ops={"title": "gin_trgm_ops"},
        postgresql_where=sa.text("state = 'approved'"),
    )
    op.drop_index("ix_posts_title_characters", table_name="posts", postgresql_using="gin")
    op.drop_index(
        "ix_posts_pending", table_name="posts", postgresql_where=sa.text("state = 'pending'")
    )
    op.drop_index("ix_posts_own", table_name="posts")
    op.drop_index(
        "ix_posts_kind_feed", table_name="posts", postgresql_where=sa.text("state = 'approved'")
    )
    op.drop_index(op.f("ix_posts_image_key"), table_name="posts")
    op.drop_index(
        "ix_posts_feed", table_name="posts", postgresql_where=sa.text("state = 'approved'")
    )
    op.drop_index(
        "ix_posts_category_feed", table_name="posts", postgresql_where=sa.text("state = 'approved'")
    )
    op.drop_index(
        "ix_posts_author_feed",
        table_name="posts",
        postgresql_include=["kind", "category"],
        postgresql_where=sa.text("state = 'approved'"),
    )
    op.drop_table("posts")
    op.drop_index(op.f("ix_member_sessions_member_id"), table_name="member_sessions")
    op.drop_table("member_sessions")
    op.drop_index(op.f("ix_follows_artist_id"), table_name="follows")
    op.drop_table("follows")
    op.drop_index(op.f("ix_blocks_blocked_id"), table_name="blocks")
    op.drop_table("blocks")
    op.drop_table("sign_in_links")
    op.drop_index(op.f("ix_members_avatar_key"), table_name="members")
    op.drop_table("members")
    op.drop_table("usage_events")
    op.drop_table("token_revocations")
    op.drop_table("moderators")
    op.drop_index(op.f("ix_images_owner_id"), table_name="images")
    op.drop_index(
        "ix_images_cleanup",
        table_name="images",
        postgresql_where=sa.text("state IN ('unattached', 'deleted')"),
    )
    op.drop_table("images")
    for enum_name in (
        "action",
        "imagestate",
        "itemkind",
        "postcategory",
        "postkind",
        "poststate",
        "profilechangestate",
        "provider",
        "reportreason",
        "reportstate",
    ):
        sa.Enum(name=enum_name).drop(op.get_bind())
