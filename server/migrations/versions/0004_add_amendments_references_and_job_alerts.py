"""Add amendments, references and job alerts"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"

# Minute 0 is Monday 00:00. Each shift also appears one week earlier, so that the part of a Sunday
# night shift after midnight overlaps Monday morning.
CREATE_FUNCTION_SQL = """
CREATE FUNCTION compute_week_minutes(schedule jsonb) RETURNS int4multirange
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE AS $$
    SELECT range_agg(int4range(
        ((midnight_hour + start_hour) * 60)::int,
        ((midnight_hour + end_hour + CASE WHEN end_hour < start_hour THEN 24 ELSE 0 END) * 60)::int
    ))
    FROM jsonb_array_elements(schedule -> 'days') AS weekday,
        jsonb_to_recordset(schedule -> 'shifts') AS shift(start_hour float, end_hour float),
        unnest(ARRAY[(weekday::int - 1) * 24, (weekday::int - 8) * 24]) AS midnight_hour
$$
"""
BACKFILL_HIRES_SQL = """
UPDATE agreements SET
    hire_id = coalesce(application_id, id),
    hire_start_date = CASE WHEN status = 'accepted' THEN start_date END
"""
BACKFILL_SCHEDULES_SQL = """
UPDATE agreements SET schedule = jsonb_build_object(
    'days', CASE
        WHEN agreements.pay_period = 'visit' THEN ARRAY[extract(isodow FROM start_date)::smallint]
        ELSE working_days
    END,
    'shifts', jobs.schedule -> 'shifts'
)
FROM jobs WHERE jobs.id = agreements.job_id AND agreements.status <> 'draft'
"""
DELETE_NEW_NOTIFICATIONS_SQL = """
DELETE FROM notifications
WHERE kind IN ('agreement_ended', 'agreement_reference', 'agreement_reference_visible', 'job_alert')
"""


def upgrade() -> None:
    op.execute(CREATE_FUNCTION_SQL)
    op.create_table(
        "hire_references",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("hire_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column(
            "tags",
            postgresql.ARRAY(
                sa.Enum(
                    "punctual",
                    "skilled",
                    "honest",
                    "polite",
                    "tidy",
                    "caring",
                    "pays_on_time",
                    "respectful",
                    "fair_hours",
                    "gives_leave",
                    "safe_home",
                    "clear_instructions",
                    name="referencetag",
                    native_enum=False,
                    length=32,
                )
            ),
            nullable=False,
        ),
        sa.Column("would_work_again", sa.Boolean(), nullable=False),
        sa.Column("visible_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_hire_references_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["subject_id"], ["users.id"], name=op.f("fk_hire_references_subject_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hire_references")),
        sa.UniqueConstraint(
            "author_id", "hire_id", name=op.f("uq_hire_references_author_id_hire_id")
        ),
    )
    op.create_index(
        op.f("ix_hire_references_subject_id_hire_id"),
        "hire_references",
        ["subject_id", "hire_id"],
        unique=False,
    )
    op.add_column("agreements", sa.Column("hire_id", sa.Uuid(), nullable=True))
    op.add_column(
        "agreements",
        sa.Column("duties", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
    )
    op.add_column(
        "agreements",
        sa.Column(
            "shifts", postgresql.JSONB(astext_type=sa.Text()), server_default="[]", nullable=False
        ),
    )
    op.add_column("agreements", sa.Column("pay_day", sa.Integer(), nullable=True))
    op.add_column(
        "agreements", sa.Column("trial_days", sa.Integer(), server_default="0", nullable=False)
    )
    op.add_column(
        "agreements", sa.Column("notice_days", sa.Integer(), server_default="0", nullable=False)
    )
    op.add_column(
        "agreements", sa.Column("has_meals", sa.Boolean(), server_default="false", nullable=False)
    )
    op.add_column(
        "agreements", sa.Column("has_lodging", sa.Boolean(), server_default="false", nullable=False)
    )
    op.add_column(
        "agreements",
        sa.Column(
            "schedule", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
    )
    op.add_column("agreements", sa.Column("hire_start_date", sa.Date(), nullable=True))
    op.add_column(
        "agreements",
        sa.Column("is_amendment", sa.Boolean(), server_default="false", nullable=False),
    )
    op.add_column("agreements", sa.Column("end_date", sa.Date(), nullable=True))
    op.add_column(
        "agreements",
        sa.Column(
            "end_reason",
            sa.Enum(
                "work_done",
                "moving",
                "no_longer_needed",
                "pay",
                "hours",
                "personal",
                "other",
                name="endreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
    )
    op.add_column("agreements", sa.Column("ended_by_id", sa.Uuid(), nullable=True))
    op.add_column(
        "agreements",
        sa.Column(
            "week_minutes",
            postgresql.INT4MULTIRANGE(),
            sa.Computed("compute_week_minutes(schedule)", persisted=True),
            nullable=True,
        ),
    )
    op.create_index(
        op.f("ix_agreements_end_date"),
        "agreements",
        ["end_date"],
        unique=False,
        postgresql_where="status = 'accepted'",
    )
    op.create_index(op.f("ix_agreements_hire_id"), "agreements", ["hire_id"], unique=False)
    op.create_foreign_key(
        op.f("fk_agreements_ended_by_id"), "agreements", "users", ["ended_by_id"], ["id"]
    )
    op.add_column(
        "jobs", sa.Column("is_alert_pending", sa.Boolean(), server_default="false", nullable=False)
    )
    op.add_column(
        "jobs",
        sa.Column(
            "week_minutes",
            postgresql.INT4MULTIRANGE(),
            sa.Computed("compute_week_minutes(schedule)", persisted=True),
            nullable=True,
        ),
    )
    op.create_index(
        "ix_jobs_alert_pending",
        "jobs",
        ["created_at"],
        unique=False,
        postgresql_where="is_alert_pending",
    )
    op.add_column(
        "notifications",
        sa.Column("is_push_deferred", sa.Boolean(), server_default="false", nullable=False),
    )
    op.create_index(
        "ix_notifications_push_deferred",
        "notifications",
        ["created_at"],
        unique=False,
        postgresql_where="is_push_deferred",
    )
    op.create_index(
        "uq_notifications_job_alert",
        "notifications",
        ["user_id", "job_id"],
        unique=True,
        postgresql_where="kind = 'job_alert'",
    )
    op.add_column(
        "professional_profiles",
        sa.Column("is_looking_for_work", sa.Boolean(), server_default="true", nullable=False),
    )
    op.add_column(
        "professional_profiles",
        sa.Column("has_job_alerts", sa.Boolean(), server_default="true", nullable=False),
    )
    op.execute(BACKFILL_HIRES_SQL)
    op.execute(BACKFILL_SCHEDULES_SQL)
    op.alter_column("agreements", "hire_id", nullable=False)


def downgrade() -> None:
    op.execute(DELETE_NEW_NOTIFICATIONS_SQL)
    op.execute("UPDATE agreements SET status = 'accepted' WHERE status = 'ended'")
    op.drop_column("professional_profiles", "has_job_alerts")
    op.drop_column("professional_profiles", "is_looking_for_work")
    op.drop_index(
        "uq_notifications_job_alert",
        table_name="notifications",
        postgresql_where="kind = 'job_alert'",
    )
    op.drop_index(
        "ix_notifications_push_deferred",
        table_name="notifications",
        postgresql_where="is_push_deferred",
    )
    op.drop_column("notifications", "is_push_deferred")
    op.drop_index("ix_jobs_alert_pending", table_name="jobs", postgresql_where="is_alert_pending")
    op.drop_column("jobs", "week_minutes")
    op.drop_column("jobs", "is_alert_pending")
    op.drop_constraint(op.f("fk_agreements_ended_by_id"), "agreements", type_="foreignkey")
    op.drop_index(op.f("ix_agreements_hire_id"), table_name="agreements")
    op.drop_index(
        op.f("ix_agreements_end_date"),
        table_name="agreements",
        postgresql_where="status = 'accepted'",
    )
    op.drop_column("agreements", "week_minutes")
    op.drop_column("agreements", "ended_by_id")
    op.drop_column("agreements", "end_reason")
    op.drop_column("agreements", "end_date")
    op.drop_column("agreements", "is_amendment")
    op.drop_column("agreements", "hire_start_date")
    op.drop_column("agreements", "schedule")
    op.drop_column("agreements", "has_lodging")
    op.drop_column("agreements", "has_meals")
    op.drop_column("agreements", "notice_days")
    op.drop_column("agreements", "trial_days")
    op.drop_column("agreements", "pay_day")
    op.drop_column("agreements", "shifts")
    op.drop_column("agreements", "duties")
    op.drop_column("agreements", "hire_id")
    op.drop_index(op.f("ix_hire_references_subject_id_hire_id"), table_name="hire_references")
    op.drop_table("hire_references")
    op.execute("DROP FUNCTION compute_week_minutes")
