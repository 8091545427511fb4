"""The conditions that the job feed and the timetable share."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select

from aangan.models import Agreement, AgreementStatus, Job


def build_week_entry_condition(
    professional_id: UUID | SQLColumnExpression[UUID],
) -> ColumnElement[bool]:
    """Match the agreements that make up a professional's week."""
    return (
        (Agreement.professional_id == professional_id)
        & (Agreement.effective_status == AgreementStatus.ACCEPTED)
        & Agreement.schedule.is_not(None)
    )


def build_overlap_condition(
    week_minutes: SQLColumnExpression[Any], other_week_minutes: SQLColumnExpression[Any]
) -> ColumnElement[bool]:
    return week_minutes.bool_op("&&")(other_week_minutes)


def build_job_fits_condition(professional_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Match the jobs without a clash. PostgreSQL reads the week once, not once per job."""
    occupied_minutes = select(
        func.coalesce(func.range_agg(Agreement.week_minutes), func.int4multirange())
    ).where(build_week_entry_condition(professional_id), ~Agreement.is_single_visit)
    return ~build_overlap_condition(Job.week_minutes, occupied_minutes.scalar_subquery())
