"""Add eKYC and push toggles"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "kyc_rejections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone_hash", sa.Text(), nullable=False),
        sa.Column("is_lock_start", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_kyc_rejections")),
    )
    op.create_index(
        op.f("ix_kyc_rejections_phone_hash"), "kyc_rejections", ["phone_hash"], unique=False
    )
    op.create_table(
        "kyc_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("provider_ref", sa.Text(), nullable=False),
        sa.Column("consent_url", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "none",
                "pending",
                "verified",
                "failed",
                name="kycstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "fail_reason",
            sa.Enum(
                "id_invalid",
                "otp_incorrect",
                "details_mismatch",
                "consent_declined",
                "expired",
                "provider_error",
                name="kycfailreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("next_poll_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_kyc_attempts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_kyc_attempts")),
    )
    op.create_index(
        op.f("ix_kyc_attempts_next_poll_at"),
        "kyc_attempts",
        ["next_poll_at"],
        unique=False,
        postgresql_where="status = 'pending'",
    )
    op.create_index(
        op.f("ix_kyc_attempts_user_id_created_at"),
        "kyc_attempts",
        ["user_id", "created_at"],
        unique=False,
    )
    op.create_index(
        "uq_kyc_attempts_pending",
        "kyc_attempts",
        ["user_id"],
        unique=True,
        postgresql_where="status = 'pending'",
    )
    op.add_column("notifications", sa.Column("kyc_attempt_id", sa.Uuid(), nullable=True))
    op.create_index(
        op.f("ix_notifications_kyc_attempt_id"),
        "notifications",
        ["kyc_attempt_id"],
        unique=False,
        postgresql_where="kyc_attempt_id IS NOT NULL",
    )
    op.create_foreign_key(
        op.f("fk_notifications_kyc_attempt_id"),
        "notifications",
        "kyc_attempts",
        ["kyc_attempt_id"],
        ["id"],
        ondelete="CASCADE",
    )
    op.add_column(
        "professional_profiles",
        sa.Column("kyc_verified_at", sa.DateTime(timezone=True), nullable=True),
    )
    op.add_column(
        "professional_profiles", sa.Column("id_last4", sa.String(length=4), nullable=True)
    )
    op.add_column(
        "users",
        sa.Column(
            "disabled_push_topics",
            postgresql.ARRAY(
                sa.Enum(
                    "messages",
                    "applications",
                    "agreements",
                    "jobs",
                    name="pushtopic",
                    native_enum=False,
                    length=32,
                )
            ),
            server_default="{}",
            nullable=False,
        ),
    )


def downgrade() -> None:
    op.drop_column("users", "disabled_push_topics")
    op.drop_column("professional_profiles", "id_last4")
    op.drop_column("professional_profiles", "kyc_verified_at")
    op.drop_constraint(op.f("fk_notifications_kyc_attempt_id"), "notifications", type_="foreignkey")
    op.drop_index(
        op.f("ix_notifications_kyc_attempt_id"),
        table_name="notifications",
        postgresql_where="kyc_attempt_id IS NOT NULL",
    )
    op.drop_column("notifications", "kyc_attempt_id")
    op.drop_index(
        "uq_kyc_attempts_pending", table_name="kyc_attempts", postgresql_where="status = 'pending'"
    )
    op.drop_index(op.f("ix_kyc_attempts_user_id_created_at"), table_name="kyc_attempts")
    op.drop_index(
        op.f("ix_kyc_attempts_next_poll_at"),
        table_name="kyc_attempts",
        postgresql_where="status = 'pending'",
    )
    op.drop_table("kyc_attempts")
    op.drop_index(op.f("ix_kyc_rejections_phone_hash"), table_name="kyc_rejections")
    op.drop_table("kyc_rejections")
