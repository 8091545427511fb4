"""Create the hiring tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "otp_failures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone_hash", sa.Text(), nullable=False),
        sa.Column("is_cleared", sa.Boolean(), nullable=False),
        sa.Column("attempt_number", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_otp_failures")),
    )
    op.create_index(
        op.f("ix_otp_failures_phone_hash"), "otp_failures", ["phone_hash"], unique=False
    )
    op.create_table(
        "otp_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone_hash", sa.Text(), nullable=False),
        sa.Column("ip_address_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_otp_requests")),
    )
    op.create_index(
        op.f("ix_otp_requests_ip_address_hash_created_at"),
        "otp_requests",
        ["ip_address_hash", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_otp_requests_phone_hash"), "otp_requests", ["phone_hash"], unique=False
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone_hash", sa.Text(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("homeowner", "professional", name="role", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column(
            "language",
            sa.Enum(
                "en",
                "as",
                "bn",
                "brx",
                "doi",
                "gu",
                "hi",
                "kn",
                "ks",
                "kok",
                "mai",
                "ml",
                "mni",
                "mr",
                "ne",
                "or",
                "pa",
                "sat",
                "sd",
                "ta",
                "te",
                "ur",
                name="language",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("area_label", sa.Text(), nullable=True),
        sa.Column("address_line", sa.Text(), nullable=False),
        sa.Column("terms_accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "role IS NULL OR num_nulls(display_name, lat, lng, area_label, terms_accepted_at) = 0",
            name=op.f("ck_users_onboarding_complete"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("phone_hash", name=op.f("uq_users_phone_hash")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "cook",
                "cleaner",
                "nanny",
                "elder_care",
                "driver",
                "plumber",
                "electrician",
                "maintenance",
                name="category",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("skills", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("budget_min", sa.Integer(), nullable=False),
        sa.Column("budget_max", sa.Integer(), nullable=False),
        sa.Column(
            "pay_period",
            sa.Enum("month", "visit", "hour", name="payperiod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "schedule", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("area_label", sa.Text(), nullable=False),
        sa.Column("address_line", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open", "hired", "closed", "expired", name="jobstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("hired_user_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_expiry_reminder_sent", sa.Boolean(), nullable=False),
        sa.Column("geohash", sa.Text(collation="C"), nullable=False),
        sa.Column("cell_lat", sa.Double(), nullable=False),
        sa.Column("cell_lng", sa.Double(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "budget_min BETWEEN 1 AND budget_max", name=op.f("ck_jobs_budget_order")
        ),
        sa.ForeignKeyConstraint(
            ["hired_user_id"], ["users.id"], name=op.f("fk_jobs_hired_user_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_jobs_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_jobs")),
    )
    op.create_index(
        op.f("ix_jobs_expires_at"),
        "jobs",
        ["expires_at"],
        unique=False,
        postgresql_where="status = 'open'",
    )
    op.create_index(
        op.f("ix_jobs_hired_user_id"),
        "jobs",
        ["hired_user_id"],
        unique=False,
        postgresql_where="hired_user_id IS NOT NULL",
    )
    op.create_index(
        "ix_jobs_nearby",
        "jobs",
        [
            "geohash",
            "category",
            "pay_period",
            "budget_max",
            "expires_at",
            "cell_lat",
            "cell_lng",
            "owner_id",
            "id",
        ],
        unique=False,
        postgresql_where="status = 'open'",
    )
    op.create_index(
        op.f("ix_jobs_owner_id_created_at_id"),
        "jobs",
        ["owner_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "professional_profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "categories",
            postgresql.ARRAY(
                sa.Enum(
                    "cook",
                    "cleaner",
                    "nanny",
                    "elder_care",
                    "driver",
                    "plumber",
                    "electrician",
                    "maintenance",
                    name="category",
                    native_enum=False,
                    length=32,
                )
            ),
            nullable=False,
        ),
        sa.Column("skills", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("experience_years", sa.Integer(), nullable=False),
        sa.Column(
            "spoken_languages",
            postgresql.ARRAY(
                sa.Enum(
                    "en",
                    "as",
                    "bn",
                    "brx",
                    "doi",
                    "gu",
                    "hi",
                    "kn",
                    "ks",
                    "kok",
                    "mai",
                    "ml",
                    "mni",
                    "mr",
                    "ne",
                    "or",
                    "pa",
                    "sat",
                    "sd",
                    "ta",
                    "te",
                    "ur",
                    name="language",
                    native_enum=False,
                    length=32,
                )
            ),
            nullable=False,
        ),
        sa.Column(
            "availability",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("expected_pay", sa.Integer(), nullable=True),
        sa.Column(
            "pay_period",
            sa.Enum("month", "visit", "hour", name="payperiod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("radius_km", sa.Integer(), nullable=False),
        sa.Column(
            "kyc_status",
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
        sa.Column("is_searchable", sa.Boolean(), nullable=False),
        sa.Column("geohash", sa.Text(collation="C"), nullable=False),
        sa.Column("cell_lat", sa.Double(), nullable=False),
        sa.Column("cell_lng", sa.Double(), nullable=False),
        sa.CheckConstraint(
            "radius_km BETWEEN 1 AND 50", name=op.f("ck_professional_profiles_radius_range")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_professional_profiles_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_professional_profiles")),
    )
    op.create_index(
        "ix_professional_profiles_nearby",
        "professional_profiles",
        ["geohash", "radius_km", "categories", "cell_lat", "cell_lng", "user_id"],
        unique=False,
        postgresql_where="is_searchable",
    )
    op.create_table(
        "applications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("professional_id", sa.Uuid(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "applied",
                "shortlisted",
                "rejected",
                "withdrawn",
                "hired",
                name="applicationstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status_reason",
            sa.Enum(
                "position_filled",
                "job_closed",
                "job_expired",
                name="rejectionreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("distance_km", sa.Double(), nullable=False),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["job_id"], ["jobs.id"], name=op.f("fk_applications_job_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["professional_id"],
            ["professional_profiles.user_id"],
            name=op.f("fk_applications_professional_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_applications")),
        sa.UniqueConstraint(
            "job_id", "professional_id", name=op.f("uq_applications_job_id_professional_id")
        ),
    )
    op.create_index(
        op.f("ix_applications_job_id_created_at_id"),
        "applications",
        ["job_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_applications_professional_id_created_at_id"),
        "applications",
        ["professional_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "device_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("android", "ios", name="deviceplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_device_tokens_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_device_tokens")),
        sa.UniqueConstraint("auth_session_id", name=op.f("uq_device_tokens_auth_session_id")),
        sa.UniqueConstraint("token", name=op.f("uq_device_tokens_token")),
    )
    op.create_table(
        "job_invitations",
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("professional_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["job_id"], ["jobs.id"], name=op.f("fk_job_invitations_job_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["professional_id"],
            ["professional_profiles.user_id"],
            name=op.f("fk_job_invitations_professional_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("job_id", "professional_id", name=op.f("pk_job_invitations")),
    )
    op.create_index(
        op.f("ix_job_invitations_professional_id"),
        "job_invitations",
        ["professional_id"],
        unique=False,
    )
    op.create_table(
        "agreements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("application_id", sa.Uuid(), nullable=True),
        sa.Column("job_id", sa.Uuid(), nullable=True),
        sa.Column("homeowner_id", sa.Uuid(), nullable=False),
        sa.Column("professional_id", sa.Uuid(), nullable=False),
        sa.Column("job_title", sa.Text(), nullable=False),
        sa.Column(
            "job_category",
            sa.Enum(
                "cook",
                "cleaner",
                "nanny",
                "elder_care",
                "driver",
                "plumber",
                "electrician",
                "maintenance",
                name="category",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("area_label", sa.Text(), nullable=True),
        sa.Column("address_line", sa.Text(), nullable=True),
        sa.Column("salary", sa.Integer(), nullable=False),
        sa.Column(
            "pay_period",
            sa.Enum("month", "visit", "hour", name="payperiod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("working_days", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("daily_hours", sa.Double(), nullable=False),
        sa.Column("weekly_offs", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("paid_holidays_per_year", sa.Integer(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("special_terms", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "sent",
                "accepted",
                "declined",
                "withdrawn",
                "superseded",
                name="agreementstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=True),
        sa.Column("homeowner_signed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("professional_signed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("decline_reason", sa.Text(), nullable=True),
        sa.Column("decline_note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'draft') = (version IS NULL)", name=op.f("ck_agreements_version_when_sent")
        ),
        sa.CheckConstraint(
            "NOT working_days && weekly_offs", name=op.f("ck_agreements_days_disjoint")
        ),
        sa.CheckConstraint("salary > 0", name=op.f("ck_agreements_salary_positive")),
        sa.ForeignKeyConstraint(
            ["application_id"],
            ["applications.id"],
            name=op.f("fk_agreements_application_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["homeowner_id"], ["users.id"], name=op.f("fk_agreements_homeowner_id")
        ),
        sa.ForeignKeyConstraint(
            ["job_id"], ["jobs.id"], name=op.f("fk_agreements_job_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["professional_id"], ["users.id"], name=op.f("fk_agreements_professional_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_agreements")),
        sa.UniqueConstraint(
            "application_id", "version", name=op.f("uq_agreements_application_id_version")
        ),
    )
    op.create_index(
        op.f("ix_agreements_homeowner_id_created_at_id"),
        "agreements",
        ["homeowner_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_agreements_job_id"), "agreements", ["job_id"], unique=False)
    op.create_index(
        op.f("ix_agreements_professional_id_created_at_id"),
        "agreements",
        ["professional_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "uq_agreements_accepted",
        "agreements",
        ["job_id"],
        unique=True,
        postgresql_where="status = 'accepted'",
    )
    op.create_index(
        "uq_agreements_sent",
        "agreements",
        ["application_id"],
        unique=True,
        postgresql_where="status = 'sent'",
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "application",
                "application_shortlisted",
                "application_rejected",
                "agreement_sent",
                "agreement_accepted",
                "agreement_declined",
                "agreement_withdrawn",
                "job_invitation",
                "job_expiring",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("job_id", sa.Uuid(), nullable=True),
        sa.Column("agreement_id", sa.Uuid(), nullable=True),
        sa.Column(
            "rejection_reason",
            sa.Enum(
                "position_filled",
                "job_closed",
                "job_expired",
                name="rejectionreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["agreement_id"],
            ["agreements.id"],
            name=op.f("fk_notifications_agreement_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["job_id"], ["jobs.id"], name=op.f("fk_notifications_job_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_agreement_id"), "notifications", ["agreement_id"], unique=False
    )
    op.create_index(op.f("ix_notifications_job_id"), "notifications", ["job_id"], unique=False)
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where="NOT is_read",
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "outbox_pushes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("notification_id", sa.Uuid(), nullable=False),
        sa.Column("device_token_id", sa.Uuid(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_token_id"],
            ["device_tokens.id"],
            name=op.f("fk_outbox_pushes_device_token_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["notification_id"],
            ["notifications.id"],
            name=op.f("fk_outbox_pushes_notification_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_pushes")),
    )
    op.create_index(
        op.f("ix_outbox_pushes_device_token_id"), "outbox_pushes", ["device_token_id"], unique=False
    )
    op.create_index(
        op.f("ix_outbox_pushes_next_attempt_at"), "outbox_pushes", ["next_attempt_at"], unique=False
    )
    op.create_index(
        op.f("ix_outbox_pushes_notification_id"), "outbox_pushes", ["notification_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_outbox_pushes_notification_id"), table_name="outbox_pushes")
    op.drop_index(op.f("ix_outbox_pushes_next_attempt_at"), table_name="outbox_pushes")
    op.drop_index(op.f("ix_outbox_pushes_device_token_id"), table_name="outbox_pushes")
    op.drop_table("outbox_pushes")
    op.drop_index(op.f("ix_notifications_user_id_created_at_id"), table_name="notifications")
    op.drop_index(
        "ix_notifications_unread", table_name="notifications", postgresql_where="NOT is_read"
    )
    op.drop_index(op.f("ix_notifications_job_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_agreement_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index("uq_agreements_sent", table_name="agreements", postgresql_where="status = 'sent'")
    op.drop_index(
        "uq_agreements_accepted", table_name="agreements", postgresql_where="status = 'accepted'"
    )
    op.drop_index(op.f("ix_agreements_professional_id_created_at_id"), table_name="agreements")
    op.drop_index(op.f("ix_agreements_job_id"), table_name="agreements")
    op.drop_index(op.f("ix_agreements_homeowner_id_created_at_id"), table_name="agreements")
    op.drop_table("agreements")
    op.drop_index(op.f("ix_job_invitations_professional_id"), table_name="job_invitations")
    op.drop_table("job_invitations")
    op.drop_table("device_tokens")
    op.drop_index(op.f("ix_applications_professional_id_created_at_id"), table_name="applications")
    op.drop_index(op.f("ix_applications_job_id_created_at_id"), table_name="applications")
    op.drop_table("applications")
    op.drop_index(
        "ix_professional_profiles_nearby",
        table_name="professional_profiles",
        postgresql_where="is_searchable",
    )
    op.drop_table("professional_profiles")
    op.drop_index(op.f("ix_jobs_owner_id_created_at_id"), table_name="jobs")
    op.drop_index("ix_jobs_nearby", table_name="jobs", postgresql_where="status = 'open'")
    op.drop_index(
        op.f("ix_jobs_hired_user_id"),
        table_name="jobs",
        postgresql_where="hired_user_id IS NOT NULL",
    )
    op.drop_index(op.f("ix_jobs_expires_at"), table_name="jobs", postgresql_where="status = 'open'")
    op.drop_table("jobs")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("users")
    op.drop_index(op.f("ix_otp_requests_phone_hash"), table_name="otp_requests")
    op.drop_index(op.f("ix_otp_requests_ip_address_hash_created_at"), table_name="otp_requests")
    op.drop_table("otp_requests")
    op.drop_index(op.f("ix_otp_failures_phone_hash"), table_name="otp_failures")
    op.drop_table("otp_failures")
