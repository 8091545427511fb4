"""Add moderation and account activity"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

BACKFILL_PHONE_HASHES_SQL = """
UPDATE reports SET target_phone_hash = users.phone_hash FROM users WHERE users.id = target_user_id
"""


def upgrade() -> None:
    op.create_table(
        "operator_sign_in_failures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("username_hash", sa.Text(), nullable=False),
        sa.Column("ip_address_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_operator_sign_in_failures")),
    )
    op.create_index(
        op.f("ix_operator_sign_in_failures_ip_address_hash"),
        "operator_sign_in_failures",
        ["ip_address_hash"],
        unique=False,
    )
    op.create_index(
        op.f("ix_operator_sign_in_failures_username_hash"),
        "operator_sign_in_failures",
        ["username_hash"],
        unique=False,
    )
    op.create_table(
        "operators",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("username", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_operators")),
        sa.UniqueConstraint("username", name=op.f("uq_operators_username")),
    )
    op.create_table(
        "operator_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_operator_sessions_operator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_operator_sessions")),
    )
    op.create_index(
        op.f("ix_operator_sessions_operator_id"), "operator_sessions", ["operator_id"], unique=False
    )
    op.create_table(
        "moderation_actions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("operator_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "report_dismissed",
                "job_removed",
                "user_suspended",
                "user_restored",
                name="moderationactionkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_user_id", sa.Uuid(), nullable=True),
        sa.Column("report_id", sa.Uuid(), nullable=True),
        sa.Column("job_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["operator_id"], ["operators.id"], name=op.f("fk_moderation_actions_operator_id")
        ),
        sa.ForeignKeyConstraint(
            ["target_user_id"], ["users.id"], name=op.f("fk_moderation_actions_target_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_actions")),
    )
    op.create_index(
        op.f("ix_moderation_actions_target_user_id"),
        "moderation_actions",
        ["target_user_id"],
        unique=False,
    )
    op.create_table(
        "suspensions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_suspensions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_suspensions")),
        sa.UniqueConstraint("phone_hash", name=op.f("uq_suspensions_phone_hash")),
    )
    op.create_index(op.f("ix_suspensions_user_id"), "suspensions", ["user_id"], unique=False)
    op.add_column("jobs", sa.Column("removed_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("reports", sa.Column("target_phone_hash", sa.Text(), nullable=True))
    op.add_column(
        "reports",
        sa.Column(
            "resolution",
            sa.Enum(
                "report_dismissed",
                "job_removed",
                "user_suspended",
                "user_restored",
                name="moderationactionkind",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
    )
    op.create_index(
        "ix_reports_open",
        "reports",
        ["created_at"],
        unique=False,
        postgresql_where="resolution IS NULL",
    )
    # The default counts every existing account as active at the time of the migration.
    op.add_column(
        "users",
        sa.Column(
            "last_active_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
    )
    op.add_column("users", sa.Column("detached_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column(
        "users", sa.Column("is_suspended", sa.Boolean(), server_default="false", nullable=False)
    )
    op.create_index(
        op.f("ix_users_detached_at"),
        "users",
        ["detached_at"],
        unique=False,
        postgresql_where="detached_at IS NOT NULL",
    )
    op.execute(BACKFILL_PHONE_HASHES_SQL)


def downgrade() -> None:
    op.execute("DELETE FROM notifications WHERE kind = 'job_removed'")
    op.drop_index(
        op.f("ix_users_detached_at"), table_name="users", postgresql_where="detached_at IS NOT NULL"
    )
    op.drop_column("users", "is_suspended")
    op.drop_column("users", "detached_at")
    op.drop_column("users", "last_active_at")
    op.drop_index("ix_reports_open", table_name="reports", postgresql_where="resolution IS NULL")
    op.drop_column("reports", "resolution")
    op.drop_column("reports", "target_phone_hash")
    op.drop_column("jobs", "removed_at")
    op.drop_index(op.f("ix_suspensions_user_id"), table_name="suspensions")
    op.drop_table("suspensions")
    op.drop_index(op.f("ix_moderation_actions_target_user_id"), table_name="moderation_actions")
    op.drop_table("moderation_actions")
    op.drop_index(op.f("ix_operator_sessions_operator_id"), table_name="operator_sessions")
    op.drop_table("operator_sessions")
    op.drop_table("operators")
    op.drop_index(
        op.f("ix_operator_sign_in_failures_username_hash"), table_name="operator_sign_in_failures"
    )
    op.drop_index(
        op.f("ix_operator_sign_in_failures_ip_address_hash"), table_name="operator_sign_in_failures"
    )
    op.drop_table("operator_sign_in_failures")
