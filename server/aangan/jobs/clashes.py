"""The conditions that the job feed and the timetable share."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression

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


def build_overlap_condition(week_minutes: SQLColumnExpression[Any]) -> ColumnElement[bool]:
    """Match the agreements that occupy any of `week_minutes`."""
    return Agreement.week_minutes.bool_op("&&")(week_minutes)


def build_job_clash_condition() -> ColumnElement[bool]:
    """Match the weekly agreements that overlap the `Job` of the enclosing statement."""
    return ~Agreement.is_single_visit & build_overlap_condition(Job.week_minutes)
